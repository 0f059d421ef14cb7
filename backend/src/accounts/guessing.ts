import { type Limit, tooOften } from '../infra/limits';
import type { Services } from '../infra/services';
import { digestOf } from './secrets';

const WINDOW_SECONDS = 15 * 60;
const PER_TARGET: Limit = { name: 'guesses', points: 10, seconds: WINDOW_SECONDS };
/** Generous, since a whole office shares one address. */
const PER_ADDRESS: Limit = { name: 'guesses-by-address', points: 1000, seconds: WINDOW_SECONDS };

export interface Guess {
  secret: 'invitation' | 'password' | 'recovery-code';
  email: string;
  /** The caller's network address, when they are not signed in. */
  address?: string;
}

const keyOf = ({ secret, email }: Guess): string => `${secret}:${digestOf(email)}`;

/** Runs `attempt` unless too many have failed. A falsy result is a failure, and only failures count. */
export async function limitGuesses<Result>(
  { limits }: Services,
  guess: Guess,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const counters: [Limit, string][] = [[PER_TARGET, keyOf(guess)]];
  if (guess.address) counters.push([PER_ADDRESS, guess.address]);
  async function refuseIfSpent(): Promise<void> {
    const spent = await Promise.all(counters.map(([limit, key]) => limits.isSpent(limit, key)));
    if (spent.includes(true)) throw tooOften();
  }

  await refuseIfSpent();
  const result = await attempt();
  // Guesses made side by side all passed the first check.
  await refuseIfSpent();
  if (!result) await Promise.all(counters.map(([limit, key]) => limits.take(limit, key)));
  return result;
}

export async function forgiveGuesses({ limits }: Services, guess: Guess): Promise<void> {
  await limits.forget(PER_TARGET, keyOf(guess));
}
