import { buffer } from 'node:stream/consumers';
import { editableApi, editorApi } from '@respite/core/editor/editor-api';
import { readCaptions } from '../catalog/captions';
import * as editing from '../catalog/editing';
import type { Subject } from '../infra/subject';
import { readLibrary, readSession, uploadPicture, uploadRecording } from './library';

const { expert, theme, program, session } = editableApi;

export const editor: Subject = {
  routes(route, services) {
    route(editorApi.library, () => readLibrary(services));
    route(editorApi.session, ({ params }) => readSession(services, params.id));
    route(editorApi.publishStarter, ({ body }) =>
      editing.setStarterPublished(services, body.published),
    );

    route(editorApi.uploadRecording, ({ file }) => uploadRecording(services, file));
    route(editorApi.uploadPicture, ({ file }) => uploadPicture(services, file));
    route(editorApi.readCaptions, async ({ file }) => ({
      items: readCaptions(await buffer(file)),
    }));

    route(expert.create, ({ body }) => editing.saveExpert(services, body));
    route(expert.update, ({ body, params }) => editing.saveExpert(services, body, params.id));
    route(expert.remove, ({ params }) => editing.removeExpert(services, params.id));
    route(theme.create, ({ body }) => editing.saveTheme(services, body));
    route(theme.update, ({ body, params }) => editing.saveTheme(services, body, params.id));
    route(theme.remove, ({ params }) => editing.removeTheme(services, params.id));
    route(program.create, ({ body }) => editing.saveProgram(services, body));
    route(program.update, ({ body, params }) => editing.saveProgram(services, body, params.id));
    route(program.remove, ({ params }) => editing.removeProgram(services, params.id));
    route(session.create, ({ body }) => editing.saveSession(services, body));
    route(session.update, ({ body, params }) => editing.saveSession(services, body, params.id));
    route(session.remove, ({ params }) => editing.removeSession(services, params.id));
  },
};
