import { randomUUID } from 'node:crypto';
import { pathOf } from '@respite/core/api/client';
import { chatApi } from '@respite/core/chat/chat-api';
import { chatEvents, type Message } from '@respite/core/chat/message';
import { openLine } from '../../calls/test/line';
import type { TestAccount } from '../../test/people';
import type { TestServer } from '../../test/server';
import { wavOf } from './wav';

/** One person's side of a thread, on a socket of their own. */
export async function sideOf(server: TestServer, person: TestAccount, conversationId: string) {
  const line = await openLine(server, person);
  const send = (content: object) =>
    line.ask(chatEvents.send, {
      conversationId,
      clientId: randomUUID(),
      ...content,
    } as never) as Promise<Message>;
  return {
    ...person,
    ...line,
    send,
    say: (body: string) => send({ kind: 'text', body }),
    async speak(content?: string) {
      const { audioKey } = await person.call(chatApi.upload, { file: await wavOf(2, content) });
      return send({ kind: 'voice', audioKey });
    },
    fetchClip: async ({ id }: Message) =>
      fetch(server.url + pathOf(chatApi.audio, { id }), {
        headers: { authorization: `Bearer ${await person.accessToken()}` },
      }),
  };
}

/** A member opens the chat, on a server whose lightest caseload is `therapist`'s. */
export async function openThread(server: TestServer, therapist: TestAccount, member?: TestAccount) {
  member ??= await server.addAccount('member');
  const { id } = (await member.call(chatApi.conversations)).items[0]!;
  return {
    params: { id },
    member: await sideOf(server, member, id),
    therapist: await sideOf(server, therapist, id),
  };
}
