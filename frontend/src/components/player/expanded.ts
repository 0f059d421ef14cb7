import { createSignal } from '../signal';

/** True while the Player route is on top, and the player therefore fills the screen. */
export const expanded = createSignal<boolean>();

/** The member asked for landscape, which their rotation lock might otherwise prevent. */
export const heldLandscape = createSignal<boolean>();
