import { indexBy } from '../support/collections.js';

const GORUSH_PLATFORMS = { ios: 1, android: 2 };
export const PUSH_PLATFORMS = Object.keys(GORUSH_PLATFORMS);

const TIMEOUT_MS = 30_000;
const DEAD_TOKEN = /unregistered|BadDeviceToken|NotRegistered|entity was not found/i;

const toGorush = (settings, delivery, device) => ({
  // The relay masks tokens in its failures, so each notification has one token and our id.
  notif_id: delivery.id,
  tokens: [device.token],
  platform: GORUSH_PLATFORMS[device.platform],
  title: delivery.title,
  message: delivery.body,
  priority: 'high',
  // expo-notifications hands the app only what is under `body`.
  data: { body: { ...JSON.parse(delivery.data), noticeId: delivery.noticeId } },
  // On Android a topic would broadcast to everyone subscribed to it.
  ...(device.platform === 'ios' && { topic: settings.pushIosTopic }),
});

async function postToRelay(settings, notifications) {
  const url = new URL(settings.pushRelayUrl);
  if (url.pathname === '/') url.pathname = '/api/push';
  const headers = { 'content-type': 'application/json' };
  if (url.username) {
    const login = [url.username, url.password].map(decodeURIComponent).join(':');
    headers.authorization = `Basic ${Buffer.from(login).toString('base64')}`;
    Object.assign(url, { username: '', password: '' });
  }
  const response = await fetch(url, {
    method: 'POST',
    headers,
    body: JSON.stringify({ notifications }),
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const answer = await response.json().catch(() => null);
  if (!response.ok || answer?.success !== 'ok') {
    throw new Error(`It answered ${response.status} without accepting the notifications.`);
  }
  const failures = (answer.logs ?? []).filter((entry) => entry.type === 'failed-push');
  return indexBy(failures, (entry) => entry.notif_id);
}

async function loadDevices(db, deliveries) {
  const ids = deliveries.map((delivery) => delivery.target);
  const rows = await db
    .selectFrom('pushTokens')
    .innerJoin('users', 'users.id', 'pushTokens.userId')
    .select(['pushTokens.id', 'token', 'platform'])
    .where('pushTokens.id', 'in', ids)
    .where('disabled', '=', 0)
    .execute();
  return indexBy(rows, (row) => row.id);
}

async function postAll({ db, settings }, deliveries) {
  const devices = await loadDevices(db, deliveries);
  const notifications = deliveries
    .filter((delivery) => devices.has(delivery.target))
    .map((delivery) => toGorush(settings, delivery, devices.get(delivery.target)));
  if (notifications.length === 0) return { devices };
  return postToRelay(settings, notifications).then(
    (failures) => ({ devices, failures }),
    (serverDown) => ({ devices, serverDown }),
  );
}

async function resultOf(db, delivery, { devices, failures, serverDown }) {
  if (!devices.has(delivery.target)) {
    return { state: 'skipped', reason: 'They have signed out on that phone.' };
  }
  if (serverDown) {
    return { state: 'pending', reason: 'The push relay could not be reached.', serverDown };
  }
  const failure = failures.get(delivery.id);
  if (!failure) return { state: 'sent' };
  if (!DEAD_TOKEN.test(failure.error)) {
    const said = String(failure.error).slice(0, 200);
    return { state: 'pending', reason: `The push relay could not pass it on (${said}).` };
  }
  await db.deleteFrom('pushTokens').where('id', '=', delivery.target).execute();
  return { state: 'failed', reason: 'That phone no longer takes notifications.' };
}

export const pushChannel = {
  name: 'push',
  // gorush's default limit for one request.
  batchSize: 100,
  isSetUp: (platform) => Boolean(platform.settings.pushRelayUrl),
  open: (platform) => ({
    send(deliveries) {
      const posted = postAll(platform, deliveries);
      return deliveries.map(async (delivery) => resultOf(platform.db, delivery, await posted));
    },
    close() {},
  }),
};
