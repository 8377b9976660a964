import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as openid from 'openid-client';
import { MINUTE } from '../support/calendar.js';
import { harbour } from '../testing/harbour.js';
import { hostedSignIn } from '../testing/hostedSignIn.js';
import { testApi } from '../testing/testApi.js';
import { ensureAccount, setDisabled } from './accounts.js';
import { attemptCounter } from './attempts.js';
import { setPassword } from './passwords.js';

const SAM = { email: 'sam@harbour.example', password: 'tide tables at dawn' };
const KIM = { email: 'kim@harbour.example', password: 'fenders and warps' };
const wrong = ({ email }) => ({ email, password: 'not the password' });

async function arrange(t) {
  const { platform, app, setUp } = await testApi(t);
  async function addAccount({ orgId }, { email, password }) {
    const user = await ensureAccount(platform.db, { orgId, email, name: 'Sam', role: 'operator' });
    if (password) await setPassword(platform, user, password);
    return user;
  }
  const organisation = await setUp(harbour());
  const user = await addAccount(organisation, SAM);
  return { platform, app, setUp, organisation, user, addAccount, ...hostedSignIn(app) };
}

test('an independent OAuth client signs in with PKCE, calls the API and renews', async (t) => {
  const { app, user } = await arrange(t);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const server = {
    issuer: url,
    authorization_endpoint: `${url}/api/auth/authorize`,
    token_endpoint: `${url}/api/auth/token`,
  };
  const client = new openid.Configuration(server, 'emc-app', undefined, openid.None());
  openid.allowInsecureRequests(client);
  const checks = {
    pkceCodeVerifier: openid.randomPKCECodeVerifier(),
    expectedState: openid.randomState(),
  };
  const page = await fetch(
    openid.buildAuthorizationUrl(client, {
      redirect_uri: 'org.energycompanion.app://oauth',
      code_challenge: await openid.calculatePKCECodeChallenge(checks.pkceCodeVerifier),
      code_challenge_method: 'S256',
      state: checks.expectedState,
    }),
  );
  const action = /action="([^"]+)"/.exec(await page.text())[1].replaceAll('&#38;', '&');
  const form = { method: 'POST', body: new URLSearchParams(SAM), redirect: 'manual' };
  const redirect = await fetch(url + action, form);
  assert.deepEqual([...page.headers.getSetCookie(), ...redirect.headers.getSetCookie()], []);

  const callback = new URL(redirect.headers.get('location'));
  const first = await openid.authorizationCodeGrant(client, callback, checks);
  const { access_token } = await openid.refreshTokenGrant(client, first.refresh_token);
  const me = await openid.fetchProtectedResource(
    client,
    access_token,
    new URL('/api/me', url),
    'GET',
  );
  assert.equal((await me.json()).id, user.id);
  await assert.rejects(openid.authorizationCodeGrant(client, callback, checks), {
    error: 'invalid_grant',
  });
});

test('only the exact redirect addresses are followed', async (t) => {
  const { open, submit } = await arrange(t);
  assert.equal((await open({ redirect_uri: 'https://energy.example/oauth' })).statusCode, 200);
  const strangers = [
    { client_id: 'another-app' },
    ...[
      'app://oauth',
      'org.energycompanion.app://oauth/',
      'org.energycompanion.app://oauth?next=1',
      'https://energy.example/oauth/..',
      'https://energy.example.elsewhere.example/oauth',
      'http://energy.example/oauth',
    ].map((redirect_uri) => ({ redirect_uri })),
  ];
  for (const changes of strangers) {
    for (const answer of [await open(changes), await submit(SAM, { changes })]) {
      assert.deepEqual([answer.statusCode, answer.headers.location], [400, undefined]);
    }
  }
});

test('a request without S256 PKCE or state goes back to the app as an error', async (t) => {
  const { submit } = await arrange(t);
  for (const changes of [
    { code_challenge: undefined },
    { code_challenge_method: 'plain' },
    { state: undefined },
    { response_type: 'token' },
  ]) {
    const { searchParams } = new URL((await submit(SAM, { changes })).headers.location);
    assert.deepEqual([searchParams.has('error'), searchParams.has('code')], [true, false]);
  }
});

test('a code needs its own verifier and redirect address, within two minutes', async (t) => {
  const { platform, submit, exchange } = await arrange(t);
  for (const [changes, error] of [
    [{ code_verifier: 'x'.repeat(43) }, 'invalid_grant'],
    [{ code_verifier: undefined }, 'invalid_grant'],
    [{ redirect_uri: 'https://energy.example/oauth' }, 'invalid_request'],
    [{ grant_type: 'password', username: SAM.email, ...SAM }, 'invalid_client'],
    [{ code: 'x'.repeat(500) }, 'invalid_request'],
  ]) {
    const answer = await exchange(await submit(SAM), changes);
    assert.equal(answer.statusCode, 400);
    assert.equal(answer.json().error, error);
  }
  const redirected = await submit(SAM);
  platform.clock.advance(2 * MINUTE);
  assert.equal((await exchange(redirected)).json().error, 'invalid_grant');
});

test('no answer shows whether an account exists', async (t) => {
  const { platform, organisation, addAccount, submit } = await arrange(t);
  const invited = await addAccount(organisation, { email: 'new@harbour.example' });
  await setDisabled(platform.db, await addAccount(organisation, KIM), true);
  const answers = new Set();
  for (const fields of [wrong(SAM), wrong(invited), KIM, wrong({ email: 'who@harbour.example' })]) {
    const { statusCode, body } = await submit(fields);
    answers.add(`${statusCode} ${body.replace(fields.email, '')}`);
  }
  assert.equal(answers.size, 1);
  assert.match([...answers][0], /^401 .*The email or password is not right/s);
});

test('guesses at one account are stopped, and neighbours behind its address are not', async (t) => {
  const { platform, organisation, addAccount, submit } = await arrange(t);
  await addAccount(organisation, KIM);
  for (const email of [SAM.email, 'who@harbour.example']) {
    const guesses = await Promise.all(Array.from({ length: 12 }, () => submit(wrong({ email }))));
    const statuses = guesses.map(({ statusCode }) => statusCode).sort();
    assert.deepEqual(statuses, [...Array(10).fill(401), 429, 429]);
  }
  assert.equal((await submit(SAM)).statusCode, 429);
  assert.equal((await submit(KIM)).statusCode, 303);
  assert.equal((await submit(SAM, { from: '192.0.2.7' })).statusCode, 303);
  platform.clock.advance(15 * MINUTE);
  assert.equal((await submit(SAM)).statusCode, 303);
});

test('an address that fails often gets fewer tries, yet a right password still works', async (t) => {
  const { platform, submit } = await arrange(t);
  const failures = attemptCounter(platform, 15 * MINUTE, ['address', '127.0.0.1']);
  await Promise.all(Array.from({ length: 99 }, failures.add));
  const statuses = [];
  for (const fields of [wrong(KIM), wrong(KIM), wrong(KIM), SAM]) {
    statuses.push((await submit(fields)).statusCode);
  }
  assert.deepEqual(statuses, [401, 401, 429, 303]);
});

test('an email in two organisations opens the one that its password fits, or asks', async (t) => {
  const { platform, setUp, addAccount, submit, exchange } = await arrange(t);
  const mall = await setUp(harbour({ ref: 'mall', name: 'Mall <b>& Co' }));
  const atMall = await addAccount(mall, { ...SAM, password: KIM.password });
  const signedInAs = async (fields) => (await exchange(await submit(fields))).json().user.id;
  assert.equal(await signedInAs({ ...SAM, password: KIM.password }), atMall.id);

  await setPassword(platform, atMall, SAM.password);
  const { body } = await submit(SAM);
  const [, choice] = /value="([\w-]+)">\s*Mall &#60;b&#62;&#38; Co/.exec(body);
  assert.equal(await signedInAs({ choice }), atMall.id);
  assert.equal((await submit({ choice })).statusCode, 401);
});

test('what is typed comes back as text', async (t) => {
  const { submit } = await arrange(t);
  const markup = '"><script>alert(1)</script>';
  const { statusCode, body } = await submit(wrong({ email: markup }), {
    changes: { state: markup },
  });
  assert.equal(statusCode, 401);
  assert.ok(!body.includes('<script>alert'));
});
