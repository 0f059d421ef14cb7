import { eq, inArray } from 'drizzle-orm';
import { catalogApi } from '@respite/core/catalog/catalog-api';
import { challengeApi } from '@respite/core/challenges/api';
import { users } from '../../accounts/tables';
import type { TestAccount } from '../people';
import type { TestServer } from '../server';
import { addCrowd, IN_CARE, REGULARS } from './crowd';
import { type Exchange, exchangeWith, type Sending, type SendingTo, type Target } from './exchange';

/** A service in use, and people to act in it. Each getter gives the next of its kind. */
export interface World extends Exchange {
  server: TestServer;
  operator: TestAccount;
  editor: TestAccount;
  /** Of the members' company. */
  admin: TestAccount;
  companyId: string;
  challengeId: string;
  /** With a history, a past appointment, and a thread whose id is their own. */
  readonly member: TestAccount;
  readonly therapist: TestAccount;
  readonly psychologist: TestAccount;
  readonly sessionId: string;
  /** A member who has not used Support, and is given out only once. */
  spare: () => Promise<TestAccount>;
  /** Something that many requests can share, made on first use. */
  shared: <Thing>(make: (world: World) => Promise<Thing>) => Promise<Thing>;
}

/** How to make one request that the server accepts, with whatever must happen before it. */
export interface Scenario {
  target: Target;
  prepare: (world: World) => Promise<Sending> | Sending;
}

export function scenario<T extends Target>(
  target: T,
  prepare: (world: World) => Promise<SendingTo<T>> | SendingTo<T>,
): Scenario {
  return { target, prepare: prepare as Scenario['prepare'] };
}

export function inTurn<Item>(items: Item[]): () => Item {
  let turn = 0;
  return () => items[turn++ % items.length]!;
}

/** Requests go to `url`, which may be another process on `server`'s database. */
export async function worldOf(
  server: TestServer,
  members: number,
  url = server.url,
): Promise<World> {
  const { db } = server.services;
  const operator = await server.addAccount('operator');
  await addCrowd(server.services, members, operator.passwordHash);
  const exchange = exchangeWith(url);

  const emailOf = (n: number) => `member-${n}@crowd.test`;
  const signedIn = async (which: ReturnType<typeof eq>, count: number) =>
    inTurn(
      await Promise.all(
        (await db.select().from(users).where(which).limit(count)).map(server.signIn),
      ),
    );
  const regulars = Array.from({ length: REGULARS }, (_, n) => emailOf(n * IN_CARE));
  const member = await signedIn(inArray(users.email, regulars), regulars.length);
  const therapist = await signedIn(eq(users.role, 'therapist'), 20);
  const psychologist = await signedIn(eq(users.role, 'psychologist'), 50);
  const companyId = member().companyId!;
  const { items: challenges } = await exchange.call(challengeApi.list, { as: member() });
  const { items: sessions } = await exchange.call(catalogApi.sessions, { as: member() });
  const session = inTurn(sessions);
  const made = new Map<unknown, Promise<never>>();
  let spares = 0;

  const world: World = {
    ...exchange,
    server,
    operator,
    companyId,
    editor: await server.addAccount('editor'),
    admin: await server.addAccount('admin', { companyId }),
    challengeId: challenges[0]!.id,
    get member() {
      return member();
    },
    get therapist() {
      return therapist();
    },
    get psychologist() {
      return psychologist();
    },
    get sessionId() {
      return session().id;
    },
    async spare() {
      spares += (spares + 1) % IN_CARE === 0 ? 2 : 1;
      const [user] = await db
        .select()
        .from(users)
        .where(eq(users.email, emailOf(spares)));
      return user ? server.signIn(user) : server.addAccount('member', { companyId });
    },
    shared(make) {
      if (!made.has(make)) made.set(make, make(world) as Promise<never>);
      return made.get(make)!;
    },
  };
  return world;
}
