import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bodyOf, steadyHarbour, steadyReadings } from '../operations/testing/steadyHarbour.js';
import { testInstallation } from '../testing/installation.js';

test('emc serve, whose heavy work is in another thread', async (t) => {
  const { platform, serve, emc } = await testInstallation(t);
  const { call, ingest, key } = await steadyHarbour(platform, 1);
  const server = await serve();

  await t.test('shows an ingest to the very next request', async () => {
    for (const power of [4, 9, 2]) {
      await bodyOf(ingest(server, [{ serial: 'E-1', at: new Date().toISOString(), power }]));
      assert.equal((await bodyOf(call(server, '/dashboard'))).liveKw, power);
    }
  });

  await t.test('answers a refusal with its own status and words', async () => {
    await bodyOf(ingest(server, steadyReadings('E-1', '2020-01')));
    const run = await bodyOf(call(server, '/billing-runs', { period: '2020-01' }));
    const early = await call(server, `/billing-runs/${run.id}/publish`, {});
    assert.equal(early.status, 409);
    assert.match(early.body.message, /draft/);
    assert.equal((await call(server, '/billing-runs/none/send', {})).status, 404);
  });

  await t.test('says what is wrong with the body of an ingest', async () => {
    const headers = { authorization: `Bearer ${key}`, 'content-type': 'application/json' };
    for (const [body, status, words] of [
      ['{"readings": [', 400, /not JSON/],
      ['', 400, /not JSON/],
      ['{"readings": {}}', 400, /list named/],
      ['null', 400, /list named/],
      ['\uFEFF{"readings": []}', 200, /"accepted":0/],
    ]) {
      const answer = await fetch(`${server.url}/api/ingest`, { method: 'POST', headers, body });
      assert.equal(answer.status, status);
      assert.match(await answer.text(), words);
    }
  });

  await t.test('ends when its port is taken', async () => {
    const { status, stderr } = await emc('serve', '--port', new URL(server.url).port);
    assert.equal(status, 1);
    assert.match(stderr, /in use/);
  });

  await t.test('stops cleanly, having logged nothing', async () => {
    assert.deepEqual(await server.stop('SIGTERM'), [0, null]);
    assert.equal(server.log(), '');
  });
});
