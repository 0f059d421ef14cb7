import type { Socket } from 'socket.io';
import type * as z from 'zod';
import { ROLES } from '@respite/core/accounts/user';
import { ApiError } from '@respite/core/api/error';
import { type Acknowledgement, refused, type SocketEvent } from '@respite/core/api/socket';
import { type Access, checkAccess } from './access';
import type { Account, Gate } from './account';
import { refusalFor } from './errors';
import { tooOften } from './limits';
import { rooms } from './live';
import type { Services } from './services';

export interface Connection {
  socket: Socket;
  /** As it was on connecting. Handlers get a fresh one. */
  account: Account;
  /**
   * Handles an event as a route would: sign-in, rate, role and payload are checked first. One
   * socket's events are handled in the order sent. The result goes to the client's callback.
   */
  on: <Payload extends z.ZodType>(
    event: SocketEvent<Payload>,
    access: Access,
    handle: (payload: z.output<Payload>, account: Account) => unknown,
  ) => void;
  /** Runs `work` in turn with this socket's events, and logs its failure. For connect and disconnect. */
  inTurn: (work: () => unknown) => void;
}

const MAX_WAITING_EVENTS = 1000;
const REVIEW_EVERY_MS = 15_000;

function connectionOf(socket: Socket, services: Services, gate: Gate): Connection {
  const account = socket.data.account as Account;
  let turn: Promise<unknown> = Promise.resolve();
  let waiting = 0;

  const inTurn: Connection['inTurn'] = (work) => {
    waiting += 1;
    turn = turn
      .then(work)
      .catch((error: unknown) => refusalFor(error, services.log))
      .finally(() => (waiting -= 1));
  };

  const on: Connection['on'] = (event, access, handle) => {
    socket.on(event.name, (...input: unknown[]) => {
      const callback = input.findLast((part) => typeof part === 'function');
      const refuse = (error: unknown): void => {
        const refusal = refusalFor(error, services.log);
        if (callback) callback({ ok: false, refusal } satisfies Acknowledgement);
        else socket.emit(refused.name, { ...refusal, event: event.name });
      };
      if (waiting >= MAX_WAITING_EVENTS) return refuse(tooOften());
      inTurn(async () => {
        try {
          const current = await gate.readmit(account.signInId);
          await checkAccess(services, current, access);
          const payload = event.payload.parse(input[0] === callback ? undefined : input[0]);
          const result = await handle(payload, current);
          callback?.({ ok: true, result } satisfies Acknowledgement);
        } catch (error) {
          refuse(error);
        }
      });
    });
  };

  return { socket, account, on, inTurn };
}

/** Admits signed-in sockets and hands each to every subject. Returns a function that stops its timer. */
export function serveSockets(services: Services, gate: Gate): () => void {
  const { live, log, subjects } = services;

  async function admit(token: string | undefined): Promise<Account> {
    const account = await gate.admit(token);
    // Connecting counts as a request.
    await checkAccess(services, account, { access: ROLES });
    return account;
  }

  live.io.use((socket, next) => {
    const { token } = socket.handshake.auth;
    admit(typeof token === 'string' ? token : undefined).then(
      (account) => {
        socket.data.account = account;
        next();
      },
      (error: unknown) => {
        const data = refusalFor(error, log);
        next(Object.assign(new Error(data.message), { data }));
      },
    );
  });

  live.io.on('connection', (socket) => {
    const connection = connectionOf(socket, services, gate);
    const { id, role, companyId, signInId } = connection.account;
    void socket.join([rooms.user(id), rooms.role(role), rooms.signIn(signInId)]);
    if (companyId) void socket.join(rooms.company(companyId));
    for (const subject of subjects) subject.socket?.(connection, services);
  });

  // Ending access closes sockets at once. This catches those that the message missed.
  const review = setInterval(() => {
    for (const socket of live.io.sockets.sockets.values()) {
      gate.readmit((socket.data.account as Account).signInId).catch((error: unknown) => {
        // While the database is away nobody is known to have lost access.
        if (error instanceof ApiError) socket.disconnect(true);
      });
    }
  }, REVIEW_EVERY_MS);
  return () => clearInterval(review);
}
