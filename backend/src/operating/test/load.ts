// People who keep working through faults as the app does: they repeat a write until it is answered.
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { ApiError } from '@respite/core/api/error';
import type { Acknowledgement } from '@respite/core/api/socket';
import { appointmentApi } from '@respite/core/booking/appointment-api';
import { chatApi } from '@respite/core/chat/chat-api';
import { chatEvents, type Message } from '@respite/core/chat/message';
import { practiceApi } from '@respite/core/practice/api';
import { rosterApi } from '@respite/core/roster/roster-api';
import type { Socket } from 'socket.io-client';
import type { TestAccount } from '../../test/people';
import { connectSocket } from '../../test/socket';

export const SAID = 'heliotrope';
const PAUSE_MS = 150;
/** However the drill goes, each person stops by themselves. */
const MOST_WRITES = 2000;
const MOST_TRIES = 600;

export function createLoad(url: string) {
  const acknowledged = {
    completions: [] as string[],
    messages: [] as string[],
    bookings: [] as string[],
    cancellations: [] as string[],
    invitations: [] as string[],
  };
  /** How often each refusal came, with `lost` for no answer. */
  const setbacks: Record<string, number> = {};
  const people: Promise<void>[] = [];
  let running = true;

  /** Resolves to undefined on a refusal that a repeat would not change. */
  async function insist<Result>(write: () => Promise<Result>): Promise<Result | undefined> {
    for (let tries = 0; tries < MOST_TRIES; tries += 1) {
      try {
        return await write();
      } catch (error) {
        const setback = error instanceof ApiError ? `${error.status} ${error.code}` : 'lost';
        setbacks[setback] = (setbacks[setback] ?? 0) + 1;
        if (error instanceof ApiError && error.status < 500) return undefined;
        await setTimeout(PAUSE_MS);
      }
    }
    throw new Error('The service did not recover.');
  }

  function repeat(write: (turn: number) => Promise<unknown>, pause = PAUSE_MS): void {
    async function work(): Promise<void> {
      for (let turn = 0; running && turn < MOST_WRITES; turn += 1) {
        await write(turn);
        await setTimeout(pause);
      }
    }
    people.push(work());
  }

  return {
    acknowledged,
    setbacks,

    practise(member: TestAccount, sessionId: string): void {
      repeat(async () => {
        const body = {
          sessionId,
          completedAt: new Date().toISOString(),
          timezone: 'UTC',
          minutes: 1,
        };
        const stored = await insist(() => member.call(practiceApi.complete, { body }));
        acknowledged.completions.push(stored!.id);
      });
    },

    /** Competes for the few `starts`, and holds each one won for a turn. */
    book(member: TestAccount, psychologistId: string, starts: string[]): void {
      let held: { id: string } | undefined;
      repeat(async (turn) => {
        const params = held;
        if (params) {
          await insist(() => member.call(appointmentApi.cancel, { params }));
          acknowledged.cancellations.push(params.id);
          return (held = undefined);
        }
        const body = { psychologistId, start: starts[turn % starts.length]! };
        const headers = { 'idempotency-key': randomUUID() };
        held = await insist(() => member.call(appointmentApi.book, { body, headers }));
        if (held) acknowledged.bookings.push(held.id);
      });
    },

    async chat(member: TestAccount): Promise<void> {
      const conversationId = (await member.call(chatApi.conversations)).items[0]!.id;
      let socket: Socket | undefined;
      async function send(message: object): Promise<Message> {
        if (!socket?.connected) socket = await connectSocket(url, await member.accessToken());
        const answer: Acknowledgement = await socket
          .timeout(20_000)
          .emitWithAck(chatEvents.send.name, message);
        if (answer.ok) return answer.result as Message;
        throw new ApiError(answer.refusal.status, answer.refusal.code, answer.refusal.message);
      }
      repeat(async () => {
        const message = { conversationId, clientId: randomUUID(), kind: 'text', body: SAID };
        acknowledged.messages.push((await insist(() => send(message)))!.id);
      });
      people.push(people.at(-1)!.finally(() => socket?.close()));
    },

    invite(admin: TestAccount): void {
      repeat(async (turn) => {
        const email = `newcomer${turn}@acme.test`;
        await insist(() => admin.call(rosterApi.save, { body: { people: [{ email }] } }));
        acknowledged.invitations.push(email);
      }, 1000);
    },

    async stop(): Promise<void> {
      running = false;
      await Promise.all(people);
    },
  };
}
