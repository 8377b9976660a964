import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../support/calendar.js';
import { harbour } from '../testing/harbour.js';
import { hostedSignIn } from '../testing/hostedSignIn.js';
import { startMailServer } from '../testing/mailServer.js';
import { testApi } from '../testing/testApi.js';
import { findAccount } from './accounts.js';
import { sendPasswordLinks } from './passwordLinks.js';
import { startSession } from './sessions.js';

const PASSWORD = 'café by the slipway';

async function arrange(t, settings) {
  const api = await testApi(t, { settings });
  const operator = await (await api.setUp(harbour())).operator();
  const pages = hostedSignIn(api.app);
  const { email } = operator.user;
  const signsIn = async (password) => (await pages.submit({ email, password })).statusCode === 303;
  return { ...api, ...pages, operator, email, signsIn };
}

const codeIn = (mail) => /https:\/\/energy\.example\/password#code=([\w-]+)/.exec(mail.text)[1];

test('an invited person sets a password while signed in, and it is kept as Argon2id', async (t) => {
  const { platform, operator, email, signsIn } = await arrange(t);
  assert.equal(
    (await operator.put('/auth/password', { password: 'short' })).body.code,
    'weak_password',
  );
  assert.equal((await operator.put('/auth/password', { password: PASSWORD })).status, 204);
  assert.equal((await operator.get('/me')).body.hasPassword, true);
  assert.ok(await signsIn(PASSWORD.normalize('NFD')));
  const { passwordHash } = await findAccount(platform.db, operator.user.orgId, email);
  assert.match(passwordHash, /^\$argon2id\$/);
});

test('replacing a password needs the current one, and signs the other phones out', async (t) => {
  const { platform, nobody, operator, signsIn } = await arrange(t);
  await operator.put('/auth/password', { password: PASSWORD });
  const { refresh_token } = await startSession(platform, operator.user);
  const change = (currentPassword) =>
    operator.put('/auth/password', { password: 'a brand new one', currentPassword });
  assert.equal((await change()).body.code, 'wrong_password');
  assert.equal((await change(PASSWORD)).status, 204);
  assert.equal((await operator.get('/me')).status, 200);
  assert.equal((await nobody.post('/auth/refresh', { refresh_token })).status, 401);
  assert.deepEqual([await signsIn(PASSWORD), await signsIn('a brand new one')], [false, true]);
});

test('asking for a link is answered alike for anyone, and mails only an account', async (t) => {
  const smtp = await startMailServer(t);
  const { app, postForm, email } = await arrange(t, { smtpUrl: smtp.url });
  const known = await postForm('/api/auth/password-link', { email });
  const unknown = await postForm('/api/auth/password-link', { email: 'who@harbour.example' });
  assert.deepEqual([known.statusCode, known.body], [200, unknown.body]);
  await app.close();
  assert.deepEqual(
    smtp.mails.map((mail) => mail.to.text),
    [email],
  );
});

test('a mailed link sets a password once, survives a slip and lifts a lockout', async (t) => {
  const smtp = await startMailServer(t);
  const { platform, nobody, postForm, email, signsIn } = await arrange(t, { smtpUrl: smtp.url });
  for (let guess = 0; guess < 11; guess += 1) await signsIn('a guess');
  await sendPasswordLinks(platform, email);
  const code = codeIn(smtp.mails[0]);
  const save = (password, repeat = password) =>
    postForm('/api/auth/set-password', { code, password, repeat });

  assert.equal((await nobody.post('/auth/invite/exchange', { code })).status, 400);
  assert.match((await save(PASSWORD, 'a slip')).body, /The two passwords differ/);
  assert.match((await save('short')).body, /8 to 200 characters/);
  assert.match((await save(PASSWORD)).body, /Password saved/);
  assert.match((await save('another password')).body, /This link has expired/);
  assert.ok(await signsIn(PASSWORD));
});

test('an account gets three links an hour, and each lasts an hour', async (t) => {
  const smtp = await startMailServer(t);
  const { platform, postForm, email } = await arrange(t, { smtpUrl: smtp.url });
  for (let asked = 0; asked < 5; asked += 1) await sendPasswordLinks(platform, email);
  assert.equal(smtp.mails.length, 3);
  platform.clock.advance(HOUR);
  const form = { code: codeIn(smtp.mails[2]), password: PASSWORD, repeat: PASSWORD };
  assert.equal((await postForm('/api/auth/set-password', form)).statusCode, 400);
});

test('with no mail server the page says to ask for an invitation', async (t) => {
  const { app } = await arrange(t);
  assert.match((await app.inject('/api/auth/password-link')).body, /Ask your site operator/);
});
