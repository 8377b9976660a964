import assert from 'node:assert/strict';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { connect } from 'node:net';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { bodyOf, steadyHarbour } from '../operations/testing/steadyHarbour.js';
import { eventually } from '../testing/eventually.js';
import { testInstallation } from '../testing/installation.js';

// Far below the time for which a client may keep a connection, and not a measure of speed.
const SOON = { timeout: 25_000 };

async function openUnusedConnection(t, { url }) {
  const { hostname, port } = new URL(url);
  const socket = connect(port, hostname).on('error', () => {});
  t.after(() => socket.destroy());
  await once(socket, 'connect');
}

test('emc serve stops though a browser holds a connection open', SOON, async (t) => {
  const server = await (await testInstallation(t)).serve();
  await openUnusedConnection(t, server);
  // Connections are accepted in order, so the server now has the unused one.
  await fetch(`${server.url}/api/ping`);
  assert.deepEqual(await server.stop('SIGTERM'), [0, null]);
});

test('emc serve stores and answers an ingest in hand before it stops', SOON, async (t) => {
  const { platform, serve } = await testInstallation(t);
  const { call, key } = await steadyHarbour(platform, 1);
  const server = await serve();
  await openUnusedConnection(t, server);
  const ingest = request(`${server.url}/api/ingest`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${key}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(ingest, 'continue');

  const stopped = server.stop('SIGTERM');
  await eventually(() => assert.rejects(fetch(`${server.url}/api/ping`)));
  ingest.end(JSON.stringify({ readings: [{ serial: 'E-1', at: new Date(), power: 7 }] }));
  const [answer] = await once(ingest, 'response');

  assert.equal((await json(answer)).accepted, 1);
  assert.deepEqual(await stopped, [0, null]);
  assert.equal((await bodyOf(call(await serve(), '/dashboard'))).liveKw, 7);
});
