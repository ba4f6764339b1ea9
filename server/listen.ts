import { getRequestListener } from '@hono/node-server';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

/** How long requests under way may take to finish. The app gives up on them after as long. */
const DRAIN_MS = 8000;
/** Longer than callers and proxies keep an idle connection. One closed as they reuse it would fail that request. */
const KEEP_ALIVE_MS = 65_000;

export async function listen(fetch: Parameters<typeof getRequestListener>[0], host: string, port: number) {
  const respond = getRequestListener(fetch);
  const server = createServer((request, response) => void respond(request, response)).listen(port, host);
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close(drainMs = DRAIN_MS): Promise<void> {
      const deadline = setTimeout(() => server.closeAllConnections(), drainMs);
      await new Promise((resolve) => server.close(resolve));
      clearTimeout(deadline);
    },
  };
}
