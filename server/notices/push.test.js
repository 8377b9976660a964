import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startSession } from '../accounts/sessions.js';
import { DAY, MINUTE } from '../support/calendar.js';
import { startPushRelay } from '../testing/pushRelay.js';
import { watchedMarina } from '../testing/watchedMarina.js';
import { deliverDue } from './deliverDue.js';
import { forgetOldNotices } from './jobs.js';

async function marinaWithRelay(t) {
  const relay = await startPushRelay(t);
  const marina = await watchedMarina(t, { settings: { pushRelayUrl: relay.url } });
  const { platform, addRule, after } = marina;
  await after(0, { power: 60 });
  return {
    ...marina,
    relay,
    register: (person, pushToken, system = 'ios') =>
      person.post('/devices', { pushToken, platform: system }),
    raiseAlarm: () => addRule().then(() => after(0)),
    async pushedTokens() {
      await deliverDue(platform);
      return relay.pushes
        .splice(0)
        .map((push) => push.tokens.join())
        .sort();
    },
  };
}

test("an alarm goes to each operator's phone in gorush's format", async (t) => {
  const { platform, org, operator, relay, register, raiseAlarm, noticesOf } =
    await marinaWithRelay(t);
  await register(operator, 'iphone');
  await register(operator, 'iphone');
  await register(await org.operator('colleague'), 'pixel', 'android');
  await register(await org.tenant('ann'), 'tenant');
  await raiseAlarm();
  await Promise.all([deliverDue(platform), deliverDue(platform)]);

  const { id: meterId, siteId } = await org.meter('A');
  const [{ id: noticeId }] = await noticesOf(operator);
  const common = {
    title: 'High load',
    message: 'A at North Marina was at 60 kW, above 50 kW.',
    priority: 'high',
    data: { body: { siteId, meterId, noticeId } },
  };
  const [ios, android, ...others] = relay.pushes.sort((a, b) => a.platform - b.platform);
  const topic = platform.settings.pushIosTopic;
  assert.deepEqual(ios, {
    ...common,
    notif_id: ios.notif_id,
    tokens: ['iphone'],
    platform: 1,
    topic,
  });
  assert.deepEqual(android, {
    ...common,
    notif_id: android.notif_id,
    tokens: ['pixel'],
    platform: 2,
  });
  assert.deepEqual(others, []);
});

test('the toggles silence both the push and the notice in the app', async (t) => {
  const { operator, register, raiseAlarm, pushedTokens, noticesOf } = await marinaWithRelay(t);
  await register(operator, 'iphone');
  const { body } = await operator.put('/notification-settings', { notifyAlarms: false });
  assert.deepEqual([body.notifyAlarms, body.notifyOutages], [false, true]);
  await raiseAlarm();
  assert.deepEqual([await pushedTokens(), await noticesOf(operator)], [[], []]);

  await operator.put('/notification-settings', { notifyAlarms: true });
  await raiseAlarm();
  assert.deepEqual(await pushedTokens(), ['iphone']);
});

test('a push already queued does not follow a sign-out, a disabling or a new owner', async (t) => {
  const { platform, app, nobody, org, operator, register, raiseAlarm, pushedTokens } =
    await marinaWithRelay(t);
  const [disabled, removed] = [await org.operator('disabled'), await org.operator('removed')];
  const leaving = await startSession(platform, operator.user);
  await app.inject({
    method: 'POST',
    url: '/api/devices',
    headers: { authorization: `Bearer ${leaving.access_token}` },
    payload: { pushToken: 'signed-out', platform: 'ios' },
  });
  await register(operator, 'kept');
  await register(operator, 'handed-on');
  await register(disabled, 'disabled');
  await register(removed, 'removed');
  await raiseAlarm();

  await nobody.post('/auth/sign-out', { refresh_token: leaving.refresh_token });
  await register(await org.tenant('ann'), 'handed-on');
  await removed.delete('/devices');
  const { id } = disabled.user;
  await platform.db.updateTable('users').set({ disabled: 1 }).where('id', '=', id).execute();
  assert.deepEqual(await pushedTokens(), ['kept']);
});

test('a dead token is dropped, and other failures are tried again', async (t) => {
  const { platform, operator, relay, register, raiseAlarm, pushedTokens } =
    await marinaWithRelay(t);
  const errors = {
    apple: 'Unregistered',
    google: 'Requested entity was not found.',
    busy: 'TooManyRequests',
  };
  for (const [token, error] of Object.entries(errors)) {
    await register(operator, token);
    relay.fail(token, error);
  }
  await raiseAlarm();
  assert.deepEqual(await pushedTokens(), []);
  for (const token of Object.keys(errors)) relay.fail(token, null);
  platform.clock.advance(MINUTE);
  await raiseAlarm();
  assert.deepEqual(await pushedTokens(), ['busy', 'busy']);
});

test('pushes wait for a relay that has gone away, and go in batches it accepts', async (t) => {
  const { platform, operator, relay, register, addRule, raiseAlarm, pushedTokens } =
    await marinaWithRelay(t);
  for (let index = 0; index < 7; index += 1) await register(operator, `phone-${index}`);
  for (let index = 0; index < 24; index += 1) await addRule();
  await relay.stop();
  await raiseAlarm();
  assert.deepEqual(await pushedTokens(), []);
  assert.match(platform.logged.join(), /The push relay could not be reached/);

  await relay.start();
  platform.clock.advance(MINUTE);
  // A session keeps five tokens.
  assert.equal((await pushedTokens()).length, 25 * 5);
});

test('with no relay an open app still gets the notice, while it is news', async (t) => {
  const { platform, operator, addRule, after, noticesOf } = await watchedMarina(t);
  await operator.post('/devices', { pushToken: 'iphone', platform: 'ios' });
  await addRule();
  await after(0, { power: 60 });
  const channels = () => platform.db.selectFrom('deliveries').select('channel').execute();
  assert.deepEqual(await channels(), [{ channel: 'app' }]);
  assert.equal((await noticesOf(operator)).length, 1);

  platform.clock.advance(31 * DAY);
  assert.deepEqual(await noticesOf(operator), []);
  await forgetOldNotices(platform);
  assert.deepEqual(await channels(), []);
});
