import { setTimeout as sleep } from 'node:timers/promises';

const STATUS_BODIES = {
  401: { code: 'unauthorised', message: 'Sign in to continue.' },
  403: { code: 'forbidden', message: 'Your role does not allow this.' },
};
const SERVER_FAILED = { code: 'server_error', message: 'The server failed. Try again.' };

function applies(fault, request, path) {
  if (fault.times === 0 || (fault.method && fault.method !== request.method)) return false;
  if (fault.path) return path.startsWith(fault.path);
  // A real server never answers 401 or 403 for want of a session where none is needed.
  return !(fault.status in STATUS_BODIES && request.routeOptions.config.access === 'public');
}

/**
 * The stand-in's switch. A fault is `{delayMs}`, `{status}`, `{drop: true}` or `{loseReply: true}`
 * (the work is done, then the connection drops), narrowed by `path` (a prefix under /api), `method`
 * and `times`. The newest fault that applies wins.
 */
export function createFaultSwitch() {
  let faults = [];
  let delays = new AbortController();
  const requests = [];
  const losingReply = new WeakSet();

  async function beforeRoute(request, reply) {
    if (!request.url.startsWith('/api/')) return;
    const path = request.url.slice('/api'.length);
    requests.push({ method: request.method, path });
    const fault = faults.findLast((candidate) => applies(candidate, request, path));
    if (!fault) return;
    fault.times -= 1;
    if (fault.delayMs) await sleep(fault.delayMs, null, { signal: delays.signal }).catch(() => {});
    if (fault.loseReply) losingReply.add(request);
    if (fault.drop) {
      reply.hijack();
      request.socket.destroy();
    } else if (fault.status) {
      return reply.code(fault.status).send(STATUS_BODIES[fault.status] ?? SERVER_FAILED);
    }
  }

  return {
    requests,
    attachTo(app) {
      app.addHook('onRequest', beforeRoute);
      app.addHook('onSend', async (request, reply) => {
        // Browsers quietly repeat a request that a reused connection drops, which would hide a fault.
        if (request.url.startsWith('/api/')) reply.header('connection', 'close');
        if (losingReply.has(request)) request.socket.destroy();
      });
      // A request that a fault is delaying would otherwise hold the server open.
      app.addHook('preClose', async () => app.server.closeAllConnections());
    },
    add(fault) {
      faults.push({ times: Infinity, ...fault });
    },
    /** Also lets delayed requests go on. */
    clear() {
      faults = [];
      delays.abort();
      delays = new AbortController();
    },
  };
}
