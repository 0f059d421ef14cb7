import { randomUUID } from 'node:crypto';
import { serviceApi } from '@respite/core/api/service-api';
import { catalogApi } from '@respite/core/catalog/catalog-api';
import { editableApi, editorApi, type Kind } from '@respite/core/editor/editor-api';
import { practiceApi } from '@respite/core/practice/api';
import { draftOf } from '../../catalog/test/catalog';
import { TINY_PNG, tinyMp4 } from '../../catalog/test/media';
import { today } from './employers';
import { type Scenario, scenario, type World } from './world';

const CAPTIONS = new TextEncoder().encode(
  'WEBVTT\n\n00:01.000 --> 00:02.000\nBreathe in.\n',
).buffer;

const ofSession = ({ member, sessionId: id }: World) => ({ as: member, params: { id } });
const recording = async () => new Uint8Array(await tinyMp4({ durationSec: 60 })).buffer;
const sessionDraft = ({ server }: World) =>
  draftOf(server.services, {
    published: false,
    chapters: [{ startSec: 0, title: 'Rest', easier: null, pictureKey: null }],
    captions: [{ startSec: 1, endSec: 2, text: 'Breathe in.' }],
  });
const mediaLink = async (world: World) =>
  (await world.call(catalogApi.media, ofSession(world))).url;

const DRAFTS: Record<Kind, (world: World) => unknown> = {
  expert: () => ({ displayName: 'Sample Teacher', bio: '', photoKey: null }),
  theme: () => ({ topic: randomUUID(), purpose: 'For the back', coverKey: null }),
  session: (world) => world.shared(sessionDraft),
  program: async (world) => ({ ...(await world.shared(sessionDraft)), sessionIds: [] }),
};

function editingScenarios(kind: Kind): Scenario[] {
  const { create, update, remove } = editableApi[kind];
  const draft = async (world: World) => ({
    as: world.editor,
    body: (await DRAFTS[kind](world)) as never,
  });
  const saved = async (world: World) => ({
    as: world.editor,
    params: await world.call(create, await draft(world)),
  });
  return [
    scenario(create, draft),
    scenario(update, async (world) => ({ ...(await saved(world)), ...(await draft(world)) })),
    scenario(remove, saved),
  ];
}

let earlier = 0;

export const classScenarios = [
  scenario(catalogApi.whole, ({ member }) => ({ as: member })),
  scenario(catalogApi.programs, ({ member }) => ({ as: member })),
  scenario(catalogApi.sessions, ({ member }) => ({
    as: member,
    query: { category: 'yoga' as const },
  })),
  scenario(catalogApi.session, ofSession),
  scenario(catalogApi.media, ofSession),
  scenario(serviceApi.file, async (world) => ({ link: await world.shared(mediaLink) })),
  scenario(catalogApi.captions, ofSession),
  scenario(catalogApi.marks, ({ member }) => ({ as: member })),
  scenario(catalogApi.setFavourite, (world) => ({
    ...ofSession(world),
    body: { favourite: true },
  })),
  scenario(catalogApi.giveFeedback, (world) => ({
    ...ofSession(world),
    body: { feel: 'right' as const, givenAt: world.server.clock.now().toISOString() },
  })),

  scenario(practiceApi.progress, ({ member }) => ({ as: member })),
  scenario(practiceApi.history, ({ member }) => ({ as: member })),
  scenario(practiceApi.completionsOn, (world) => ({
    as: world.member,
    params: { date: today(world) },
  })),
  scenario(practiceApi.position, ofSession),
  scenario(practiceApi.savePosition, (world) => ({
    ...ofSession(world),
    body: {
      positionSec: 20,
      played: [{ from: 0, to: 20 }],
      updatedAt: world.server.clock.now().toISOString(),
    },
  })),
  scenario(practiceApi.complete, ({ member, sessionId, server }) => {
    const completedAt = new Date(+server.clock.now() - ++earlier).toISOString();
    return { as: member, body: { sessionId, completedAt, timezone: 'Europe/Paris', minutes: 1 } };
  }),

  scenario(editorApi.library, ({ editor }) => ({ as: editor })),
  scenario(editorApi.session, ({ editor, sessionId: id }) => ({ as: editor, params: { id } })),
  scenario(editorApi.publishStarter, ({ editor }) => ({ as: editor, body: { published: true } })),
  scenario(editorApi.uploadRecording, async (world) => ({
    as: world.editor,
    file: await world.shared(recording),
  })),
  scenario(editorApi.uploadPicture, ({ editor }) => ({
    as: editor,
    file: new Uint8Array(TINY_PNG).buffer,
  })),
  scenario(editorApi.readCaptions, ({ editor }) => ({ as: editor, file: CAPTIONS })),
  ...(Object.keys(DRAFTS) as Kind[]).flatMap(editingScenarios),
];
