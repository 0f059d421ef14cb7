import { accountScenarios } from './accounts';
import { bookingScenarios } from './booking';
import { classScenarios } from './classes';
import { employerScenarios } from './employers';
import { talkingScenarios } from './talking';

/** One for each route and each event that a client sends. The benchmark times them, and the fuzzer spoils them. */
export const scenarios = [
  ...accountScenarios,
  ...bookingScenarios,
  ...talkingScenarios,
  ...classScenarios,
  ...employerScenarios,
];
