import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

const MOST_NOTIFICATIONS = 100;

/**
 * Answers on loopback as gorush does with `core.sync` on: 200 and "ok" even when a push fails, the
 * failure in `logs` under a masked token. What it passes on to phones is in `pushes`.
 */
export async function startPushRelay(t) {
  const pushes = [];
  const errors = new Map();
  let port = 0;

  function answerTo({ notifications = [] }) {
    if (notifications.length === 0 || notifications.length > MOST_NOTIFICATIONS) {
      return [400, { code: 400, message: 'Bad number of notifications' }];
    }
    const logs = [];
    for (const notification of notifications) {
      const { tokens, platform, notif_id } = notification;
      const error = errors.get(tokens[0]);
      const system = platform === 1 ? 'ios' : 'android';
      if (error)
        logs.push({ type: 'failed-push', platform: system, token: '***', error, notif_id });
      else pushes.push(notification);
    }
    return [200, { success: 'ok', counts: notifications.length, logs }];
  }

  const server = createServer(async (request, response) => {
    const isPush = request.method === 'POST' && request.url === '/api/push';
    const [status, body] = isPush ? answerTo(await json(request)) : [404, {}];
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });

  async function start() {
    await once(server.listen(port, '127.0.0.1'), 'listening');
    ({ port } = server.address());
  }

  const stop = () => new Promise((closed) => server.close(closed).closeAllConnections());

  await start();
  t.after(stop);
  return {
    url: `http://127.0.0.1:${port}`,
    pushes,
    /** Pushes to this token fail from now on, with Apple's or Google's `error`. */
    fail: (token, error) => errors.set(token, error),
    start,
    stop,
  };
}
