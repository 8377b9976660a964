import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, MINUTE } from '../support/calendar.js';
import { harbour } from '../testing/harbour.js';
import { testApi } from '../testing/testApi.js';
import { ensureAccount, setDisabled, setRole } from './accounts.js';
import { createInvitation } from './invitations.js';
import { forgetExpired } from './jobs.js';
import { startSession } from './sessions.js';

async function arrange(t) {
  const { platform, app, nobody, setUp } = await testApi(t);
  const organisation = await setUp(harbour());
  const { user } = await organisation.operator();
  const me = ({ access_token }) =>
    app.inject({ url: '/api/me', headers: { authorization: `Bearer ${access_token}` } });
  return {
    platform,
    app,
    nobody,
    organisation,
    user,
    signIn: () => startSession(platform, user),
    exchange: (code) => nobody.post('/auth/invite/exchange', { code }),
    renew: ({ refresh_token }) => nobody.post('/auth/refresh', { refresh_token }),
    works: async (tokens) => (await me(tokens)).statusCode === 200,
  };
}

test('an invitation signs in once, even when opened several times at the same moment', async (t) => {
  const { platform, user, exchange, works } = await arrange(t);
  const { code, link } = await createInvitation(platform, user);
  assert.equal(link, `https://energy.example/invite#code=${code}`);

  const answers = await Promise.all([code, code, code].map(exchange));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 400, 400]);
  const { body } = answers.find(({ status }) => status === 200);
  assert.equal(body.expires_in, 900);
  assert.deepEqual(body.user, {
    id: user.id,
    name: 'operator',
    email: 'operator@harbour.example',
    role: 'operator',
    orgId: user.orgId,
    tenantId: null,
    hasPassword: false,
    organisation: { name: 'Harbour Estates', currency: 'GBP', simulated: false },
  });
  assert.ok(await works(body));
});

test('an expired invitation is answered like one that never existed', async (t) => {
  const { platform, user, exchange } = await arrange(t);
  const { code } = await createInvitation(platform, user);
  platform.clock.advance(7 * DAY);
  const [expired, unknown] = [await exchange(code), await exchange('made-up')];
  assert.equal(expired.body.code, 'invitation_expired');
  assert.deepEqual([expired.status, expired.body], [unknown.status, unknown.body]);
});

test('fetching the landing page, as a mail scanner does, spends nothing', async (t) => {
  const { platform, app, user, exchange } = await arrange(t);
  const { code } = await createInvitation(platform, user);
  const page = await app.inject(`/invite?code=${code}`);
  assert.match(page.body, /app:\/\/invite\?code=\{code\}&#38;server=https%3A%2F%2Fenergy\.example/);
  assert.ok(!page.body.includes(code));
  assert.equal((await exchange(code)).status, 200);
});

test('an access token lasts 15 minutes, and a refresh token 180 days', async (t) => {
  const { platform, signIn, renew, works } = await arrange(t);
  const first = await signIn();
  platform.clock.advance(15 * MINUTE);
  assert.equal(await works(first), false);
  platform.clock.advance(179 * DAY);
  const { body: second } = await renew(first);
  assert.ok(await works(second));
  platform.clock.advance(180 * DAY);
  assert.equal((await renew(second)).status, 401);

  await forgetExpired(platform);
  assert.deepEqual(await platform.db.selectFrom('sessionTokens').selectAll().execute(), []);
});

test('a lost reply may be asked for again, until the newer token has been used', async (t) => {
  const { platform, signIn, renew, works } = await arrange(t);
  const [first, otherPhone] = [await signIn(), await signIn()];
  await renew(first);
  platform.clock.advance(7 * DAY);
  const { body: second } = await renew(first);
  const { body: third } = await renew(second);
  assert.ok(await works(third));

  assert.equal((await renew(first)).body.code, 'session_ended');
  assert.equal(await works(third), false);
  assert.equal((await renew(third)).status, 401);
  assert.equal((await renew(otherPhone)).status, 200);
});

test('of two branches from one token, using the second ends the session', async (t) => {
  const { signIn, renew, works } = await arrange(t);
  const first = await signIn();
  const [{ body: owner }, { body: copy }] = await Promise.all([renew(first), renew(first)]);
  const answers = await Promise.all([renew(owner), renew(copy)]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 401]);
  assert.equal(await works(answers.find(({ status }) => status === 200).body), false);
});

test('a phone is never thrown out, whichever of its replies are lost', async (t) => {
  const { signIn, renew } = await arrange(t);
  const staysIn = fc.asyncProperty(fc.array(fc.boolean(), { maxLength: 8 }), async (arrivals) => {
    let held = await signIn();
    for (const arrives of arrivals) {
      const { status, body } = await renew(held);
      assert.equal(status, 200);
      if (arrives) held = body;
    }
  });
  await fc.assert(staysIn, { seed: 5, numRuns: 15 });
});

test('signing out ends that session at once, and no other', async (t) => {
  const { nobody, signIn, renew, works } = await arrange(t);
  const [phone, tablet] = [await signIn(), await signIn()];
  const signOut = () => nobody.post('/auth/sign-out', { refresh_token: phone.refresh_token });
  assert.equal((await signOut()).status, 204);
  assert.equal(await works(phone), false);
  assert.equal((await renew(phone)).status, 401);
  assert.ok(await works(tablet));
  assert.equal((await signOut()).status, 204);
});

test('disabling ends sessions and invitations, and enabling does not bring them back', async (t) => {
  const { platform, user, signIn, exchange, renew, works } = await arrange(t);
  const [tokens, { code }] = [await signIn(), await createInvitation(platform, user)];
  const disabled = await setDisabled(platform.db, user, true);
  assert.equal(await works(tokens), false);
  await assert.rejects(ensureAccount(platform.db, user), { code: 'account_disabled' });
  await setDisabled(platform.db, disabled, false);
  assert.equal((await renew(tokens)).status, 401);
  assert.equal((await exchange(code)).status, 400);
});

test('a user with no role can sign in, and is told that they have no access', async (t) => {
  const { platform, app, user, signIn, works } = await arrange(t);
  const asOperator = await signIn();
  await setRole(platform.db, user, { role: null });
  assert.equal(await works(asOperator), false);
  const tokens = await signIn();
  assert.equal(tokens.user.role, null);
  const headers = { authorization: `Bearer ${tokens.access_token}` };
  const answer = await app.inject({ url: '/api/events', headers });
  assert.equal(answer.statusCode, 403);
  assert.equal(answer.json().message, 'No access assigned. Contact your site operator.');
});

test('inviting an address again never changes what its account may see', async (t) => {
  const { platform, organisation, user } = await arrange(t);
  const again = await ensureAccount(platform.db, { ...user, email: ' Operator@Harbour.example ' });
  assert.equal(again.id, user.id);
  const { user: tenant } = await organisation.tenant('cafe');
  await assert.rejects(
    ensureAccount(platform.db, { ...tenant, role: 'operator', tenantId: null }),
    {
      code: 'account_differs',
    },
  );
  for (const email of ['nobody', 'a@x.example, b@x.example', 'a@x.example\nBcc: b']) {
    await assert.rejects(ensureAccount(platform.db, { ...user, email }), { statusCode: 400 });
  }
});

test('no token, code or key is stored or logged', async (t) => {
  const { platform, organisation, user, signIn } = await arrange(t);
  const { access_token, refresh_token } = await signIn();
  const { code } = await createInvitation(platform, user);
  const { key } = await organisation.gateway('north');
  let everything = platform.logged.join();
  for (const { name } of await platform.db.introspection.getTables()) {
    everything += JSON.stringify(await platform.db.selectFrom(name).selectAll().execute());
  }
  assert.ok(everything.includes(user.email));
  for (const secret of [access_token, refresh_token, code, key]) {
    assert.ok(!everything.includes(secret.slice(-20)));
  }
});
