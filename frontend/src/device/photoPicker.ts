import type { PickPhoto } from './photoPicker.types';

/** Only psychologists need one, once: not worth asking every member's phone for its photo library. */
export const pickPhoto: PickPhoto = null;
