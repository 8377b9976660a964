import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';

const QUERY_TIMEOUT_MS = 3000;

/** A way to the test database that can be cut and mended, or stalled and resumed. */
export async function cableTo(t, databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let isStalled = false;
  const relay = net.createServer((socket) => {
    sockets.add(socket);
    if (isStalled) socket.cork();
    pipeline(socket, net.connect(target), socket, () => sockets.delete(socket));
  });
  const listen = (port) => once(relay.listen(port, '127.0.0.1'), 'listening');
  function cut() {
    relay.close();
    for (const socket of sockets) socket.destroy();
  }
  await listen(0);
  t.after(cut);
  url.host = `127.0.0.1:${relay.address().port}`;
  url.searchParams.set('query_timeout', QUERY_TIMEOUT_MS);
  return {
    url: url.href,
    cut,
    mend: () => listen(Number(url.port)),
    /** Connections stay open, and the database's answers are held back. */
    stall() {
      isStalled = true;
      for (const socket of sockets) socket.cork();
    },
    resume() {
      isStalled = false;
      for (const socket of sockets) socket.uncork();
    },
  };
}
