import type { CallState } from '../../services/call/session';

/** Why the other person cannot be seen. */
export type Situation =
  'connecting' | 'waiting' | 'reconnecting' | 'left' | 'audioOnly' | 'cameraOff';

export function situationOf(
  { phase, theirStatus }: CallState,
  audioOnly: boolean,
): Situation | undefined {
  if (phase === 'over' || phase === 'replaced') return 'left';
  if (phase !== 'connected') return phase;
  if (audioOnly) return 'audioOnly';
  return theirStatus?.cameraOn === false ? 'cameraOff' : undefined;
}
