import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/** A bad network between a client and a loopback port. */
export async function startRelay(port: number, { bitsPerSec = Infinity } = {}) {
  const sockets = new Set<Socket>();
  const silenced = new Set<Socket>();

  async function forward(from: Socket, to: Socket) {
    sockets.add(from);
    from.on('error', () => undefined);
    try {
      for await (const chunk of from.iterator({ destroyOnReturn: false })) {
        if (bitsPerSec < Infinity) await sleep((chunk.length * 8 * 1000) / bitsPerSec);
        if (!silenced.has(from)) to.write(chunk);
      }
    } catch {
      // A reset is passed on as an ordinary end.
    }
    if (!silenced.has(from)) to.end();
  }

  const server = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect({ port, host: '127.0.0.1', allowHalfOpen: true });
    void forward(near, far);
    void forward(far, near);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    /** As in a failover: the open connections carry nothing more, not even their end. New ones work. */
    silence: () => sockets.forEach((socket) => silenced.add(socket)),
    close() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}
