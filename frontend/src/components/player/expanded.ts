import { createSignal } from '../signal';

/** True while the Player route is on top, and the player therefore fills the screen. */
export const expanded = createSignal<boolean>();
