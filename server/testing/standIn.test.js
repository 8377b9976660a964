import assert from 'node:assert/strict';
import { test } from 'node:test';
import { harbour } from './harbour.js';
import { callApi } from './installation.js';
import { startStandIn } from './standIn.cjs';

test("the stand-in's switch", async (t) => {
  const standIn = await startStandIn();
  t.after(standIn.stop);
  await standIn.setUp(harbour());
  const { access_token } = await standIn.session({ tenant: 'cafe' });
  const statusOf = async (...call) => (await callApi(standIn, access_token, ...call)).status;

  await t.test('answers with a status, by path and for a number of times', async () => {
    await standIn.setFault({ status: 503, path: '/me', times: 1 });
    assert.deepEqual(
      [await statusOf('/ping'), await statusOf('/me'), await statusOf('/me')],
      [204, 503, 200],
    );
    await standIn.setFault({ status: 401 });
    assert.deepEqual([await statusOf('/ping'), await statusOf('/me')], [204, 401]);
    await standIn.clearFaults();
  });

  await t.test('drops a connection before the work, or after it', async () => {
    const exchange = ['/auth/invite/exchange', await standIn.invite()];
    await standIn.setFault({ drop: true, times: 1 });
    await assert.rejects(statusOf(...exchange));
    await standIn.setFault({ loseReply: true, times: 1 });
    await assert.rejects(statusOf(...exchange));
    assert.equal(await statusOf(...exchange), 400);
  });

  await t.test('holds a request until the delay is cleared', async () => {
    await standIn.setFault({ delayMs: 600_000, path: '/me' });
    const held = statusOf('/me');
    assert.equal(await Promise.race([held, statusOf('/ping')]), 204);
    await standIn.clearFaults();
    assert.equal(await held, 200);
  });

  await t.test('starts again empty at the same address', async () => {
    assert.equal(await standIn.reset(), standIn.url);
    assert.equal(await statusOf('/me'), 401);
  });
});
