import { setTimeout } from 'node:timers/promises';
import { availabilityApi } from '@respite/core/booking/availability-api';
import { addDays, addHours, startOfHour } from 'date-fns';
import { sql, sum } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { appointments } from '../booking/tables';
import { addSession } from '../catalog/test/catalog';
import { messages } from '../chat/tables';
import { rowsOf } from '../infra/database/db';
import { mails } from '../infra/tables';
import { completions, practiceTotals } from '../practice/tables';
import { until } from '../test/until';
import { clusterForSuite, through } from './test/cluster';
import { createLoad, SAID } from './test/load';

const MEMBERS = 8;
const OUTAGE_MS = 10_000;
const starts = [0, 1, 2].map((hour) => addHours(startOfHour(addDays(new Date(), 3)), hour));

const { cast, first, second, nginx, postgres, redis, smtp, onDatabase, logs } =
  await clusterForSuite(async (server) => {
    await server.addAccount('therapist');
    const psychologist = await server.addAccount('psychologist');
    const body = { start: starts[0].toISOString(), end: addHours(starts[0], 3).toISOString() };
    await psychologist.call(availabilityApi.addExtra, { body });
    const members = Array.from({ length: MEMBERS }, () => server.addAccount('member'));
    return {
      psychologist,
      members: await Promise.all(members),
      admin: await server.addAccount('admin'),
      session: await addSession(server.services),
    };
  });

test('every acknowledged write is there exactly once after each service has failed', async () => {
  // A booking that overlapped another for a moment, and was then cancelled, leaves a row here.
  await onDatabase((db) =>
    db.execute(sql`
      create table clashes (id uuid);
      create function note_clash() returns trigger language plpgsql as $$ begin
        insert into clashes select id from appointments where id <> new.id and status = 'booked'
          and (member_id = new.member_id or start = new.start);
        return null;
      end $$;
      create trigger note_clash after insert on appointments for each row execute function note_clash()`),
  );
  const load = createLoad(nginx.url);
  const { acknowledged, setbacks } = load;
  load.invite(through(nginx, cast.admin));
  for (const member of cast.members.map((account) => through(nginx, account))) {
    await load.chat(member);
    load.practise(member, cast.session.id);
    load.book(
      member,
      cast.psychologist.id,
      starts.map((start) => start.toISOString()),
    );
  }
  async function writesGoOn() {
    const kinds = Object.values(acknowledged);
    const before = kinds.map(({ length }) => length);
    await until(() => kinds.every(({ length }, kind) => length >= before[kind] + 3), 120_000);
  }
  const healthOf = async ({ url }) => (await fetch(`${url}/api/health`)).status;
  await writesGoOn();

  await first.stop('SIGKILL');
  await writesGoOn();
  await first.start();
  await writesGoOn();

  // A clean shutdown, then a crash that PostgreSQL must recover from.
  for (const signal of ['SIGINT', 'SIGQUIT'] as const) {
    await postgres.stop(signal);
    expect([await healthOf(first), await healthOf(second)]).toEqual([503, 503]);
    expect(await first.metrics()).toContain('respite_service_up{service="database"} 0');
    await postgres.start();
    await writesGoOn();
  }

  await Promise.all([redis.stop(), smtp.stop()]);
  await Promise.all([writesGoOn(), setTimeout(OUTAGE_MS)]);
  expect(await second.metrics()).toContain('respite_service_up{service="redis"} 0');
  expect(await second.metrics()).toMatch(/respite_mails\{status="queued"\} [1-9]/);
  await Promise.all([redis.start(), smtp.start()]);
  await writesGoOn();

  // A rolling restart, as for an upgrade.
  for (const instance of [second, first]) {
    expect(await instance.stop('SIGTERM')).toBe(0);
    await instance.start();
    await writesGoOn();
  }
  await load.stop();

  await onDatabase(async (db) => {
    const idsIn = async (table) => (await db.select().from(table)).map(({ id }) => id).sort();
    expect(await idsIn(completions)).toEqual(acknowledged.completions.sort());
    expect(await idsIn(messages)).toEqual(acknowledged.messages.sort());
    expect(await idsIn(appointments)).toEqual(acknowledged.bookings.sort());
    const cancelled = (await db.select().from(appointments)).filter(
      (row) => row.status !== 'booked',
    );
    expect(cancelled.map(({ id }) => id).sort()).toEqual(acknowledged.cancellations.sort());
    expect(await rowsOf(db, sql`select * from clashes`)).toEqual([]);
    expect(await db.select({ minutes: sum(practiceTotals.minutes) }).from(practiceTotals)).toEqual([
      { minutes: String(acknowledged.completions.length) },
    ]);
    await until(async () => (await db.$count(mails)) === 0, 300_000);
  });
  const mailed = new Set(smtp.received.map(({ to }) => to));
  expect(acknowledged.invitations.filter((email) => !mailed.has(email))).toEqual([]);

  expect(Object.keys(setbacks).filter((each) => !/^(lost|503 |409 )/.test(each))).toEqual([]);
  expect(Object.keys(setbacks)).toEqual(
    expect.arrayContaining(['503 unavailable', '409 slot_taken']),
  );
  expect([await healthOf(first), await healthOf(second)]).toEqual([200, 200]);
  expect(logs()).not.toMatch(new RegExp(`${SAID}|@acme|eyJ|${cast.members[0].id}|"level":60`));
  const counts = Object.entries(acknowledged).map(([kind, { length }]) => [kind, length]);
  console.log({ ...Object.fromEntries(counts), setbacks });
});
