import { afterAll, expect, test } from 'vitest';
import { serverForSuite } from '../suite';
import { fuzz } from './fuzz';
import { worldOf } from './world';

const server = await serverForSuite({ now: '2027-02-01T12:00Z' });
const world = await worldOf(server, 2000);
afterAll(world.close);

test('10,000 spoilt requests and events give no 500', async () => {
  const seed = Number(process.env.SEED ?? 1000);
  expect(await fuzz(world, 10_000, seed)).toEqual([]);
});
