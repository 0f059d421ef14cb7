import { tabs } from './tabs';

/** Returns what runs work one at a time, in order, across all tabs. A failure holds nothing up. */
export function takingTurns(
  name: string,
): <Result>(work: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const turn = () => tabs.exclusively(name, work);
    const result = last.then(turn, turn);
    last = result;
    return result;
  };
}
