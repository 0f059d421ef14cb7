import { chatApi } from '@respite/core/chat/chat-api';
import { sendBytes } from '../infra/http/send-bytes';
import type { Subject } from '../infra/subject';
import { readClip, storeClip, sweepClips } from './clips';
import { listConversations, showConversation } from './conversations';
import { setUpDemo } from './demo';
import { closeThreadsOf, eraseChats, exportChats } from './departures';
import { listMessages } from './messages';
import { closeConversation, countUnread, markRead } from './reading';
import { replyHoursOf, saveReplyHours } from './reply-hours';
import { serveChat } from './socket';

export const chat: Subject = {
  routes(route, services) {
    const { db } = services;
    route(chatApi.conversations, ({ account, query }) =>
      listConversations(services, account, Number(query.cursor ?? 0)),
    );
    route(chatApi.conversation, ({ account, params }) =>
      showConversation(services, account, params.id),
    );
    route(chatApi.unread, ({ account }) => countUnread(db, account));
    route(chatApi.messages, ({ account, params, query }) =>
      listMessages(services, account, params.id, Number(query.cursor ?? 0)),
    );
    route(chatApi.markRead, ({ account, params, body }) =>
      markRead(db, account, params.id, body.seq),
    );
    route(chatApi.close, ({ account, params }) => closeConversation(db, account, params.id));
    route(chatApi.upload, ({ account, file }) => storeClip(services, account.id, file));
    route(chatApi.audio, async ({ account, params, reply }) =>
      sendBytes(reply, await readClip(services, account, params.id)),
    );
    route(chatApi.replyHours, ({ account }) => replyHoursOf(db, account.id));
    route(chatApi.setReplyHours, ({ account, body }) => saveReplyHours(db, account.id, body));
  },
  socket: serveChat,
  jobs: [{ name: 'unsent-voice-clips', cron: '41 * * * *', run: sweepClips }],
  demo: setUpDemo,
  onAccountClosed: closeThreadsOf,
  purge: eraseChats,
  eraseCare: eraseChats,
  exportData: exportChats,
};
