export type AudioUser = 'player' | 'recorder' | 'call';

let owner: { user: AudioUser; onLost: () => void } | undefined;

/**
 * Takes the device's audio session and returns the way to give it back. Even a paused player can
 * reset the iOS session, so the previous owner's `onLost` must let go of it completely.
 * Nothing interrupts a call: during one the answer is `null`.
 */
export function claimAudio(user: AudioUser, onLost: () => void): (() => void) | null {
  const previous = owner;
  if (previous?.user === 'call') return null;
  const claim = { user, onLost };
  owner = claim;
  previous?.onLost();
  return () => {
    if (owner === claim) owner = undefined;
  };
}
