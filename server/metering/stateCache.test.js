import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEstateCache } from '../estate/estateCache.js';
import { loadStates } from './meterStates.js';
import { storeReadings } from './storeReadings.js';
import { meteredSite } from './testing/meteredSite.js';

/** The register of a meter after a read of 10, what `meanwhile` does with one of 25, and a power. */
async function registerAfter(t, meanwhile) {
  const { platform, org, send } = await meteredSite(t);
  await send([{ at: '2024-08-01T00:00:00Z', register: 10 }]);
  const { id } = await org.meter('M');
  await meanwhile(platform, async (writer, options) => {
    const meter = (await writer.estates.get(org.orgId, options?.trx)).meters.get(id);
    const read = { meter, at: Date.parse('2024-08-03T00:00:00Z'), register: 25 };
    await storeReadings(writer, [read], options);
  });
  await send([{ at: '2024-08-01T00:05:00Z', power: 1 }]);
  return (await loadStates(platform.db, { meterIds: [id] })).get(id).register;
}

const fail = () => Promise.reject(new Error('Undone.'));

test('an ingest builds on what another process wrote since the last', async (t) => {
  const asAnotherProcess = (platform, store) =>
    store({ ...platform, estates: createEstateCache(platform.db) });
  assert.equal(await registerAfter(t, asAnotherProcess), 25);
});

test('a write that fails leaves nothing for the next to build on', async (t) => {
  const failing = (platform, store) =>
    assert.rejects(store(platform, { alongside: fail }), /Undone/);
  assert.equal(await registerAfter(t, failing), 10);
});

test('nor does one that its caller undoes, when another process takes that revision', async (t) => {
  async function undoneThenOvertaken(platform, store) {
    const undone = platform.db.transaction().execute((trx) => store(platform, { trx }).then(fail));
    await assert.rejects(undone, /Undone/);
    await platform.db
      .updateTable('sites')
      .set((site) => ({ readingsRevision: site('readingsRevision', '+', 1) }))
      .execute();
  }
  assert.equal(await registerAfter(t, undoneThenOvertaken), 10);
});
