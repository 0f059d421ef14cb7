import type { haptics as phone } from './haptics';

/** A browser can only buzz, which is no light tap. */
export const haptics: typeof phone = { tap: () => {}, success: () => {} };
