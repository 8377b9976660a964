import assert from 'node:assert/strict';
import { test } from 'node:test';
import { liveSite, steady } from '../dashboard/testing/liveSite.js';

const stayOf = (tenant, from = '2024-01-01', to) => ({ tenant, from, to });

/** Every meter has used 1 kWh a quarter hour since the year began. */
async function siteAt(t, now, meters) {
  const site = await liveSite(t, { now, meters });
  for (const { serial } of meters) await site.send(steady(serial, 1, '2024-01-01T00:00Z', now));
  const tenant = await site.org.tenant('a');
  async function totals(query) {
    const { items } = await site.read(`/usage?${query}`, tenant);
    return items.map(({ total, previousTotal }) => [total, previousTotal]);
  }
  return { ...site, tenant, totals };
}

test('an unfinished period is compared up to the same point, and a finished one whole', async (t) => {
  const meters = ['E-1', 'E-2'].map((serial) => ({ serial, occupancy: [stayOf('a')] }));
  const { totals } = await siteAt(t, '2024-03-10T12:00:00Z', meters);
  assert.deepEqual(await totals('span=day&date=2024-03-10'), [[96, 96]]);
  assert.deepEqual(await totals('span=month&date=2024-03-31'), [[2 * 9.5 * 96, 2 * 9.5 * 96]]);
  assert.deepEqual(await totals('span=month&date=2024-02-15'), [[2 * 29 * 96, 2 * 31 * 96]]);
  assert.deepEqual(await totals('span=year&date=2024-03-01'), [[2 * 69.5 * 96, null]]);
});

test('the 30th of March is compared with the whole of February', async (t) => {
  const meters = [{ serial: 'E-1', occupancy: [stayOf('a')] }];
  const { totals } = await siteAt(t, '2024-03-30T12:00:00Z', meters);
  assert.deepEqual(await totals('span=month&date=2024-03-01'), [[29.5 * 96, 29 * 96]]);
});

test('usage holds nothing of another tenant', async (t) => {
  const { totals, tenant, operator, read } = await siteAt(t, '2024-03-10T12:00:00Z', [
    {
      serial: 'E-1',
      occupancy: [stayOf('a', '2024-01-01', '2024-02-02'), stayOf('b', '2024-02-03')],
    },
    { serial: 'E-2', occupancy: [stayOf('b')] },
  ]);
  const february = 'span=month&date=2024-02-01';
  const [former, other] = (await read('/meters')).items;
  assert.deepEqual(await totals(february), [[2 * 96, 31 * 96]]);
  assert.deepEqual(await totals(`${february}&meterId=${former.id}`), [[2 * 96, 31 * 96]]);
  assert.equal((await tenant.get(`/usage?${february}&meterId=${other.id}`)).status, 404);
  assert.equal((await operator.get(`/usage?${february}`)).status, 403);
});
