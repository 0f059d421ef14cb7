import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SetupError } from '../setup-error';

export interface Listener {
  server: Server;
  port: number;
  /** Starts answering, beginning with the requests that arrived while the server was starting. */
  answerWith: (handle: RequestListener) => void;
  /** Stops accepting, and gives requests under way some time to finish. */
  drain: () => Promise<void>;
}

const DRAIN_MS = 15_000;

export async function listen(host: string, port: number): Promise<Listener> {
  // Keep-alive outlasts nginx's 60 seconds, and an hour is enough for the largest upload.
  const server = createServer({ keepAliveTimeout: 72_000, requestTimeout: 3_600_000 });
  const early: Parameters<RequestListener>[] = [];
  const hold: RequestListener = (...exchange) => early.push(exchange);
  server.on('request', hold).listen({ host, port, backlog: 4096 });
  await once(server, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new SetupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is already in use on ${host}. Stop what is using it, or choose another port.`
        : `Cannot listen on ${host}, port ${port} (${code}).`,
    );
  });
  return {
    server,
    port: (server.address() as AddressInfo).port,
    answerWith(handle) {
      server.off('request', hold).on('request', handle);
      for (const exchange of early.splice(0)) handle(...exchange);
    },
    async drain() {
      for (const [request] of early) request.destroy();
      const closing = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await new Promise((closed) => server.close(closed));
      clearInterval(closing);
      clearTimeout(deadline);
    },
  };
}
