import { beforeAll, expect, test } from 'vitest';
import { catalogApi } from '@respite/core/catalog/catalog-api';
import { staffApi } from '@respite/core/companies/staff-api';
import { editableApi, editorApi } from '@respite/core/editor/editor-api';
import { TINY_PNG, tinyMp4 } from '../catalog/test/media';
import { bytesOf, type Caller, useEmployers } from '../companies/test/employers';
import { storedFiles } from './test/stored';

const world = useEmployers();
let editor: Caller;
let member: Caller;

beforeAll(async () => {
  await world.operator.call(staffApi.invite, {
    body: { email: 'editor@staff.test', role: 'editor' },
  });
  editor = await world.join('editor@staff.test');
  const firm = await world.openCompany();
  await firm.list(['ana']);
  member = await world.join(firm.at('ana'));
});

test('a class is uploaded, previewed as a draft, published and unpublished', async () => {
  const media = await tinyMp4({ durationSec: 90 });
  const recording = await editor.call(editorApi.uploadRecording, { file: bytesOf(media) });
  expect(recording).toMatchObject({ mediaType: 'video', durationSec: 90 });
  const { key } = await editor.call(editorApi.uploadPicture, { file: bytesOf(TINY_PNG) });
  const captions = await editor.call(editorApi.readCaptions, {
    file: bytesOf('WEBVTT\n\n00:01.000 --> 00:03.000\nSit tall.'),
  });
  const expert = await editor.call(editableApi.expert.create, {
    body: { displayName: 'Test teacher', bio: '', photoKey: key },
  });
  await editor.call(editableApi.theme.create, {
    body: { topic: 'Hips', purpose: 'After sitting', coverKey: null },
  });
  const params = await editor.call(editableApi.session.create, {
    body: {
      ...{
        category: 'yoga',
        title: 'Open hips',
        description: '',
        topic: 'Hips',
        level: 'beginner',
      },
      ...{ objective: null, areas: [], traits: [], props: [], caution: null, notice: null },
      ...{ expertId: expert.id, mediaKey: recording.mediaKey, coverKey: key, published: false },
      chapters: [{ startSec: 0, title: 'Easy seat', easier: null, pictureKey: key }],
      captions: captions.items,
    },
  });

  const draft = await editor.call(editorApi.session, { params });
  expect(draft.captions).toEqual([{ startSec: 1, endSec: 3, text: 'Sit tall.' }]);
  expect(Buffer.from(await (await fetch(draft.mediaUrl)).arrayBuffer())).toEqual(media);
  const asMember = () => member.call(catalogApi.session, { params });
  await expect(asMember()).rejects.toMatchObject({ status: 404 });

  const publish = (published: boolean) =>
    editor.call(editableApi.session.update, { params, body: { ...draft, published } });
  await publish(true);
  expect(await asMember()).toMatchObject({
    title: 'Open hips',
    durationSec: 90,
    hasCaptions: true,
    chapters: [{ title: 'Easy seat' }],
  });
  await publish(false);
  await expect(asMember()).rejects.toMatchObject({ status: 404 });
  await expect(editor.call(editableApi.session.remove, { params })).rejects.toMatchObject({
    status: 409,
  });
});

test.each([
  ['text', async () => Buffer.from('Not a recording')],
  ['nothing', async () => Buffer.alloc(0)],
  ['half a recording', async () => (await tinyMp4({ durationSec: 90 })).subarray(0, -3000)],
])('%s is refused as a recording, and leaves nothing behind', async (_, make) => {
  const before = await storedFiles(world.services);
  await expect(
    editor.call(editorApi.uploadRecording, { file: bytesOf(await make()) }),
  ).rejects.toMatchObject({ status: 400 });
  expect(await storedFiles(world.services)).toEqual(before);
});
