import { inspect } from 'node:util';
import fc from 'fast-check';
import { errorBody } from '@respite/core/api/error';
import { nameOf } from './exchange';
import { scenarios } from './scenarios';
import { breadthOf, spoil } from './spoil';
import type { World } from './world';

/** Sends spoilt requests to every route and event. Returns those that got neither an answer nor a clear refusal. */
export async function fuzz(world: World, cases: number, seed: number): Promise<string[]> {
  const faults: string[] = [];
  const total = scenarios.reduce((sum, { target }) => sum + breadthOf(target), 0);
  for (const [index, { target, prepare }] of scenarios.entries()) {
    const property = fc.asyncProperty(fc.gen(), async (draw) => {
      const { as, ...sending } = spoil(draw, target, await prepare(world));
      const { status, text } = await (await world.ready(target, { as, ...sending }))();
      if (status < 400 || (status < 500 && errorBody.safeParse(JSON.parse(text)).success)) return;
      faults.push(
        `${nameOf(target)} answered ${status} to ${inspect(sending, { depth: 4, maxStringLength: 60, maxArrayLength: 3, breakLength: Infinity })}`,
      );
    });
    await fc.assert(property, {
      numRuns: Math.ceil((cases * breadthOf(target)) / total),
      seed: seed + index,
      endOnFailure: true,
      unbiased: true,
    });
  }
  return faults;
}
