import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testApi } from '../testing/testApi.js';
import { meterAt } from '../testing/harbour.js';
import { marinaWith } from '../testing/watchedMarina.js';
import { recordEvents } from './recordEvents.js';

test("events are filtered by site, meter, type and each site's own dates, and paged", async (t) => {
  const { platform, setUp } = await testApi(t);
  const document = marinaWith([meterAt('A'), meterAt('B'), meterAt('T', { site: 'tokyo' })]);
  document.sites.push({ ref: 'tokyo', name: 'Tokyo', type: 'mall', timeZone: 'Asia/Tokyo' });
  const org = await setUp(document);
  const [a, b, far] = await Promise.all(['A', 'B', 'T'].map(org.meter));
  const entries = [
    [a, 'outage', '2024-08-10T22:59:00Z'],
    [a, 'recovered', '2024-08-10T23:00:00Z'],
    [b, 'outage', '2024-08-11T15:00:00Z'],
    [far, 'outage', '2024-08-11T15:01:00Z'],
  ].map(([meter, type, at], index) => ({ meter, type, at: Date.parse(at), message: `${index}` }));
  await platform.db.transaction().execute((trx) => recordEvents(trx, entries));

  const operator = await org.operator();
  const page = async (query) => (await operator.get(`/events?${query}`)).body;
  const found = async (query) => (await page(query)).items.map((event) => event.message).join('');
  assert.equal(await found(''), '3210');
  assert.equal(await found(`siteId=${a.siteId}&type=outage`), '20');
  assert.equal(await found(`meterId=${a.id}`), '10');
  assert.equal(await found('from=2024-08-11&to=2024-08-11'), '21');
  assert.equal(await found('from=2024-08-12'), '3');

  const first = await page('limit=3');
  assert.equal(first.items[0].at, '2024-08-12T00:01:00+09:00');
  assert.equal(await found(`limit=3&cursor=${first.next}`), '0');
  assert.equal((await operator.get('/events?from=2024-08-12&to=2024-08-11')).status, 400);
});
