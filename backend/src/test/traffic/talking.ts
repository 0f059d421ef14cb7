import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns';
import { meApi } from '@respite/core/accounts/me-api';
import { callsApi } from '@respite/core/calls/calls-api';
import { callEvents } from '@respite/core/calls/signalling';
import { chatApi, type Conversation } from '@respite/core/chat/chat-api';
import { chatEvents, type Message } from '@respite/core/chat/message';
import { userRowOf } from '../../accounts/profile';
import { arrangeCall } from '../../calls/test/appointment';
import { wavOf } from '../../chat/test/wav';
import { CONNECTIONS } from './exchange';
import { inTurn, scenario, type World } from './world';

const ownThread = ({ member }: World) => ({ as: member, params: { id: member.id } });
const clip = () => wavOf(10);

async function voiceMessage(world: World) {
  const as = world.member;
  const { audioKey } = await world.call(chatApi.upload, { as, file: await world.shared(clip) });
  const body = { conversationId: as.id, clientId: randomUUID(), kind: 'voice' as const, audioKey };
  return { as, params: { id: ((await world.call(chatEvents.send, { as, body })) as Message).id } };
}

const arranged = async ({ server }: World) =>
  inTurn(await Promise.all(Array.from({ length: CONNECTIONS }, () => arrangeCall(server))));
const aCall = async (world: World) => (await world.shared(arranged))();

async function seated({ server, call }: World) {
  const { member, psychologist, params } = await arrangeCall(server);
  async function enter(as: typeof member) {
    const { seatId } = await call(callsApi.join, { as, params });
    const entering = { as, body: { appointmentId: params.id, seatId } };
    await call(callEvents.enter, entering);
    return entering;
  }
  await enter(psychologist);
  return enter(member);
}
const running = async (world: World) =>
  inTurn(await Promise.all(Array.from({ length: CONNECTIONS }, () => seated(world))));
const aSeat = async (world: World) => (await world.shared(running))();

async function inCall(world: World) {
  const { member, psychologist: as, params } = await aCall(world);
  for (const person of [member, as]) await world.call(callsApi.join, { as: person, params });
  return { as, params };
}

export const talkingScenarios = [
  scenario(chatApi.conversations, ({ therapist }) => ({ as: therapist })),
  scenario(chatApi.unread, ({ member }) => ({ as: member })),
  scenario(chatApi.conversation, ownThread),
  scenario(chatApi.messages, ownThread),
  scenario(chatApi.markRead, (world) => ({ ...ownThread(world), body: { seq: 5 } })),
  scenario(chatEvents.send, ({ member }) => ({
    as: member,
    body: {
      conversationId: member.id,
      clientId: randomUUID(),
      kind: 'text' as const,
      body: 'word '.repeat(40),
    },
  })),
  scenario(chatApi.upload, async (world) => ({ as: world.member, file: await world.shared(clip) })),
  scenario(chatApi.audio, (world) => world.shared(voiceMessage)),
  scenario(meApi.exportVoice, async (world) => {
    const { as, params } = await world.shared(voiceMessage);
    const expiresAt = addHours(world.server.clock.now(), 1);
    return {
      link: world.server.services.links.to(
        meApi.exportVoice,
        { id: as.signInId, messageId: params.id },
        expiresAt,
      ),
    };
  }),
  scenario(chatApi.replyHours, ({ therapist }) => ({ as: therapist })),
  scenario(chatApi.setReplyHours, ({ therapist }) => ({
    as: therapist,
    body: { timezone: 'Europe/Paris', weekdays: [1, 2], from: '09:00', to: '17:00' },
  })),
  scenario(chatApi.close, async ({ spare, call, server }) => {
    const [{ id, therapistId }] = (await call(chatApi.conversations, { as: await spare() }))
      .items as [Conversation];
    return {
      as: await server.signIn(await userRowOf(server.services.db, therapistId!)),
      params: { id },
    };
  }),
  scenario(chatEvents.presence, ({ member }) => ({
    as: member,
    body: { conversationId: member.id, online: true },
  })),

  scenario(callsApi.join, async (world) => {
    const { member, params } = await aCall(world);
    return { as: member, params };
  }),
  scenario(callsApi.waiting, ({ psychologist }) => ({ as: psychologist })),
  scenario(callsApi.suggest, async (world) => ({
    ...(await inCall(world)),
    body: { sessionId: world.sessionId },
  })),
  scenario(callsApi.suggested, inCall),
  scenario(callsApi.mySuggestion, ({ member }) => ({ as: member })),
  scenario(callsApi.dismissSuggestion, ({ member }) => ({ as: member })),
  scenario(callEvents.enter, aSeat),
  scenario(callEvents.send, async (world) => {
    const { as, body } = await aSeat(world);
    await world.call(callEvents.enter, { as, body });
    return {
      as,
      body: { ...body, signal: { type: 'offer' as const, link: 1, sdp: 'v=0\r\n'.repeat(1000) } },
    };
  }),
  scenario(callEvents.leave, async (world) => {
    const { as, body } = await aSeat(world);
    return { as, body: { seatId: body.seatId } };
  }),
];
