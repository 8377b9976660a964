import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applySetup } from '../estate/applySetup.js';
import { harbour } from '../testing/harbour.js';
import { callApi, testInstallation } from '../testing/installation.js';
import { startMailServer } from '../testing/mailServer.js';

test('the account commands, beside a running server', async (t) => {
  const smtp = await startMailServer(t);
  const { platform, emc, serve } = await testInstallation(t, { env: { SMTP_URL: smtp.url } });
  await applySetup(platform, harbour());
  const server = await serve();
  const invite = (email, ...options) => emc('invite', email, '--name', 'Kim', ...options);

  await t.test('emc invite mails a link to that server, and emc user ends access', async () => {
    const asTenant = ['--role', 'tenant', '--tenant', 'cafe', '--json'];
    const { code, link } = (await invite('kim@cafe.example', ...asTenant)).json;
    assert.equal(link, `${server.url}/invite#code=${code}`);
    assert.ok(smtp.mails[0].text.includes(link));
    const { body: tokens } = await callApi(server, null, '/auth/invite/exchange', { code });
    assert.equal((await callApi(server, tokens.access_token, '/me')).body.role, 'tenant');

    await emc('user', 'disable', 'kim@cafe.example');
    assert.equal((await callApi(server, tokens.access_token, '/me')).status, 401);
    await emc('user', 'role', 'kim@cafe.example', '--role', 'operator');
    assert.match((await emc('user')).stdout, /kim@cafe.example +Kim +operator +not set +disabled/);
  });

  await t.test('a refused mail still gives the link and its QR code', async () => {
    smtp.refuse('gone@cafe.example', 550);
    const { status, stdout, stderr } = await invite('gone@cafe.example', '--role', 'operator');
    assert.equal(status, 0);
    assert.match(stdout, /█.*Give this link to gone@cafe.example/s);
    assert.match(stderr, /not mailed/);
  });

  await t.test('bad input names its cause and makes no account', async () => {
    const answer = await invite('lee@cafe.example', '--role', 'tenant', '--tenant', 'bakery');
    assert.equal(answer.status, 1);
    assert.match(answer.stderr, /No tenant has the ref "bakery". Give one of: cafe, chandlery/);
    const accounts = platform.db.selectFrom('users').select('id');
    assert.deepEqual(await accounts.where('email', '=', 'lee@cafe.example').execute(), []);
  });

  await t.test('a key sends readings until it is revoked', async () => {
    const { key, id } = (await emc('key', '--site', 'north', '--json')).json;
    const readings = [{ serial: 'E-1', at: '2024-05-01T00:00:00Z', register: 1 }];
    assert.equal((await callApi(server, key, '/ingest', { readings })).body.accepted, 1);
    assert.match((await emc('key', 'list')).stdout, new RegExp(`${id} +north`));
    await emc('key', 'revoke', id);
    assert.equal((await callApi(server, key, '/ingest', { readings })).status, 401);
  });
});
