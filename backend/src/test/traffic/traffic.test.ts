import { afterAll, expect, test } from 'vitest';
import { operationsOf } from '../openapi';
import { serverForSuite } from '../suite';
import { nameOf } from './exchange';
import { fuzz } from './fuzz';
import { scenarios } from './scenarios';
import { worldOf } from './world';

const server = await serverForSuite({ now: '2027-02-01T12:00Z' });
const world = await worldOf(server, 50);
afterAll(world.close);

test('every route and socket event has a scenario', async () => {
  const routes = (await operationsOf(server.url)).map(
    ({ method, path }) => `${method} ${path.slice('/api'.length).replace(/\{(\w+)\}/g, ':$1')}`,
  );
  const socket = await server.connect(world.member);
  const listened = server.services.live.io.sockets.sockets.get(socket.id!)!.eventNames();
  socket.disconnect();
  const events = listened.filter((name) => !/^(error|disconnect)/.test(String(name)));
  expect(scenarios.map(({ target }) => nameOf(target)).sort()).toEqual(
    [...routes, ...events].sort(),
  );
});

test('the server accepts every scenario', async () => {
  const refusals = [];
  for (const { target, prepare } of scenarios) {
    const { status, text } = await (await world.ready(target, await prepare(world)))();
    if (status >= 300) refusals.push(`${nameOf(target)}: ${text}`);
  }
  expect(refusals).toEqual([]);
});

test('spoilt requests and events give no 500', async () => {
  expect(await fuzz(world, 400, 1)).toEqual([]);
});
