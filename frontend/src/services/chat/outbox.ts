import { ApiError, UnreachableError } from '@respite/core/api/error';
import { chatApi } from '@respite/core/chat/chat-api';
import { chatEvents, type Message, type Outgoing } from '@respite/core/chat/message';
import { reportCrash } from '../../device/crashReports';
import { voice } from '../../device/voice';
import { persistor, store } from '../../store';
import { dequeued, queued, refused, type Unsent } from '../../store/chat';
import { api } from '../api';
import { messageOf } from '../errors';
import { socket } from '../socket';
import { request } from '../socketRequest';
import { noteArrival, refreshSummaries } from './queries';

let sending = false;

/** Whether trying again, unchanged, can succeed. */
function mayPass(error: unknown): boolean {
  if (!(error instanceof ApiError)) return error instanceof UnreachableError;
  return error.status >= 500 || [401, 403, 429].includes(error.status);
}

/** An upload has no time limit, so one into a dead network would hold up the queue for ever. */
async function upload(file: ArrayBuffer): Promise<{ audioKey: string }> {
  const attempt = new AbortController();
  const giveUp = () => attempt.abort();
  socket.on('disconnect', giveUp);
  try {
    return await api.call(chatApi.upload, { file, signal: attempt.signal });
  } catch (error) {
    throw attempt.signal.aborted ? new UnreachableError() : error;
  } finally {
    socket.off('disconnect', giveUp);
  }
}

async function outgoingOf(unsent: Unsent): Promise<Outgoing> {
  const { conversationId, clientId } = unsent;
  if (unsent.kind === 'text') return { conversationId, clientId, kind: 'text', body: unsent.body };
  const { audioKey } = await upload(await voice.read(clientId));
  return { conversationId, clientId, kind: 'voice', audioKey };
}

export function dequeue({ clientId, kind }: Unsent): void {
  store.dispatch(dequeued(clientId));
  if (kind === 'voice') voice.remove(clientId).catch(reportCrash);
}

const isQueued = ({ clientId }: Unsent): boolean =>
  store.getState().chat.outbox.some((unsent) => unsent.clientId === clientId);

const nextUnsent = (): Unsent | undefined =>
  store.getState().chat.outbox.find(({ refusal }) => !refusal);

/** One at a time, each after the last one's acknowledgement, so they are stored in the order written. */
export async function sendUnsent(): Promise<void> {
  if (sending) return;
  sending = true;
  for (let unsent = nextUnsent(); unsent && socket.connected; unsent = nextUnsent()) {
    try {
      const outgoing = await outgoingOf(unsent);
      // Its author may have signed out during the upload.
      if (!isQueued(unsent)) continue;
      noteArrival(await request<Message>(chatEvents.send, outgoing));
      dequeue(unsent);
    } catch (error) {
      if (mayPass(error)) break;
      store.dispatch(refused({ clientId: unsent.clientId, refusal: messageOf(error) }));
      // The thread may have ended, and the message can then be resent in the next one.
      void refreshSummaries();
    }
  }
  sending = false;
}

export function enqueue(unsent: Unsent): void {
  store.dispatch(queued(unsent));
  void persistor.flush().then(sendUnsent);
}
