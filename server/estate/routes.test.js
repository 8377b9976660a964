import assert from 'node:assert/strict';
import { test } from 'node:test';
import { harbour, meterAt } from '../testing/harbour.js';
import { testApi } from '../testing/testApi.js';

/** E-1 and E-2 are let from 2020-01-01. V-1 is vacant, and so is MAIN, upstream of E-2. */
async function marina(t) {
  const api = await testApi(t);
  const document = harbour();
  document.meters[1].parent = 'MAIN';
  document.meters.push(meterAt('V-1'), meterAt('MAIN'));
  const org = await api.setUp(document);
  const operator = await org.operator();
  const at = async (serial, tail) => `/meters/${(await org.meter(serial)).id}/${tail}`;
  const itemsAt = async (path) => (await operator.get(path)).body.items;
  const staysOn = async (serial) => itemsAt(await at(serial, 'stays'));
  const moveIn = async (serial, body) => operator.post(await at(serial, 'stays'), body);
  return { ...api, document, org, operator, at, itemsAt, staysOn, moveIn };
}

test('tenants are listed by name and can be searched; tariffs are listed', async (t) => {
  const { itemsAt } = await marina(t);
  const names = async (path) => (await itemsAt(path)).map(({ name }) => name);
  assert.deepEqual(await names('/tenants'), ['The cafe', 'The chandlery']);
  assert.deepEqual(await names('/tenants?search=CHAND%20the'), ['The chandlery']);
  assert.deepEqual(Object.keys((await itemsAt('/tenants'))[0]), ['id', 'ref', 'name', 'email']);
  assert.equal((await itemsAt('/tariffs'))[0].ref, 'standard');
});

test("one tenant moves out and a new one in, on the site's clocks", async (t) => {
  const { operator, itemsAt, staysOn, moveIn } = await marina(t);
  const [{ id, tariffId }] = await staysOn('E-1');
  const out = await operator.put(`/stays/${id}`, { to: '2024-06-10' });
  assert.equal(out.body.endsAt, '2024-06-11T00:00:00+01:00');

  const moved = await moveIn('E-1', {
    tenantName: ' Sea Légs ',
    tariffId,
    from: '2024-06-11 14:30',
  });
  assert.equal(moved.body.startsAt, '2024-06-11T14:30:00+01:00');
  assert.deepEqual(
    (await staysOn('E-1')).map((one) => [
      one.tenantName,
      one.state,
      one.from,
      one.to,
      one.tariffRef,
    ]),
    [
      ['Sea Légs', 'current', '2024-06-11 14:30', null, 'standard'],
      ['The chandlery', 'past', '2020-01-01', '2024-06-10', 'standard'],
    ],
  );
  assert.equal((await itemsAt('/tenants?search=sea'))[0].ref, 'sea-légs');
  const history = (await itemsAt('/events')).map(({ message }) => message).join('\n');
  assert.match(history, /operator moved in Sea Légs on E-1 from 2024-06-11 14:30/);
});

test('a refused move leaves no stay and no new tenant', async (t) => {
  const { itemsAt, staysOn, moveIn } = await marina(t);
  const from = '2024-06-01';
  for (const [serial, body, status, message] of [
    ['E-1', { from }, 409, /overlaps The chandlery on E-1/],
    ['MAIN', { from }, 409, /The cafe on E-2 .* measures the same use/],
    ['V-1', { from, to: '2024-05-30' }, 400, /last day is before the first/],
    ['V-1', { from: '2024-02-30' }, 400, /Write it as/],
    ['V-1', { from: '2024-03-31 01:30' }, 400, /did not occur in Europe\/London/],
    ['V-1', { from, tenantName: 'the CAFE' }, 409, /already a tenant called The cafe/],
    ['V-1', { from, tenantName: ' ' }, 400, /Enter the name/],
    ['V-1', { from, email: 'nobody' }, 400, /Enter an address/],
    ['V-1', { from, tariffId: 'none' }, 404, /Tariff not found/],
  ]) {
    const answer = await moveIn(serial, { tenantName: 'Newcomer', ...body });
    assert.equal(answer.status, status, answer.body.message);
    assert.match(answer.body.message, message);
  }
  assert.equal((await itemsAt('/tenants')).length, 2);
  assert.deepEqual(await staysOn('V-1'), []);
});

test('two operators letting one meter at once make one stay', async (t) => {
  const { staysOn, moveIn } = await marina(t);
  const answers = await Promise.all([
    moveIn('V-1', { tenantName: 'First', from: '2024-06-01' }),
    moveIn('V-1', { tenantName: 'Second', from: '2024-06-02' }),
  ]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
  assert.equal((await staysOn('V-1')).length, 1);
});

test('a correction changes only what it gives, and a stay can be reopened or removed', async (t) => {
  const { operator, staysOn } = await marina(t);
  const [{ id, tariffId }] = await staysOn('E-1');
  const change = async (body) => {
    const { from, to, tariffRef } = (await operator.put(`/stays/${id}`, body)).body;
    return [from, to, tariffRef];
  };
  assert.deepEqual(await change({ to: '2024-06-10', tariffId: null }), [
    '2020-01-01',
    '2024-06-10',
    null,
  ]);
  assert.deepEqual(await change({ from: '2024-01-05', tariffId }), [
    '2024-01-05',
    '2024-06-10',
    'standard',
  ]);
  assert.deepEqual(await change({ to: null }), ['2024-01-05', null, 'standard']);
  assert.equal((await operator.put(`/stays/${id}`, { from: null })).status, 400);
  assert.equal((await operator.delete(`/stays/${id}`)).status, 204);
  assert.deepEqual(await staysOn('E-1'), []);
});

test('the old setup file does not undo dates that were corrected in the app', async (t) => {
  const { document, setUp, operator, staysOn } = await marina(t);
  const [{ id }] = await staysOn('E-1');
  await operator.put(`/stays/${id}`, { from: '2024-01-05', to: '2024-06-10' });
  await setUp(document);
  const stays = (await staysOn('E-1')).map(({ from, to }) => [from, to]);
  assert.deepEqual(stays, [['2024-01-05', '2024-06-10']]);
});

test('a recorded swap joins two registers, and can be corrected or removed', async (t) => {
  const { org, operator, at, itemsAt } = await marina(t);
  const reads = { '08:00': 100, '09:00': 110, '11:00': 9000, '12:00': 9005 };
  for (const [time, register] of Object.entries(reads)) {
    await operator.post(await at('E-1', 'reads'), { at: `2024-08-01 ${time}`, register });
  }
  const day = `/readings?meterId=${(await org.meter('E-1')).id}&interval=day&from=2024-08-01&to=2024-08-01`;
  const total = async () => (await operator.get(day)).body.total;
  const swaps = await at('E-1', 'swaps');
  const swap = { at: '2024-08-01 10:00', closing: 112, opening: 9000 };

  assert.equal((await operator.post(swaps, swap)).body.at, '2024-08-01T10:00:00+01:00');
  assert.equal(await total(), 17);
  await operator.post(swaps, { ...swap, closing: 110 });
  assert.equal(await total(), 15);

  for (const wrong of [{ at: '2024-08-01' }, { at: '2024-09-01 10:00' }, { closing: -1 }]) {
    assert.equal((await operator.post(swaps, { ...swap, ...wrong })).status, 400);
  }
  const [only, ...others] = await itemsAt(swaps);
  assert.deepEqual(others, []);
  assert.equal((await operator.delete(`${swaps}/${only.id}`)).status, 204);
  assert.equal(await total(), 8905);
});

test("an invitation signs a newcomer in, and never opens somebody's account", async (t) => {
  const { org, operator, nobody, moveIn } = await marina(t);
  const { tenantId } = (await moveIn('V-1', { tenantName: 'Puffin', from: '2024-06-01' })).body;
  const invite = (email) => operator.post(`/tenants/${tenantId}/invitations`, { email });

  const { code, link } = (await invite('Skipper@puffin.example')).body;
  assert.equal(link, `https://energy.example/invite#code=${code}`);
  const { user } = (await nobody.post('/auth/invite/exchange', { code })).body;
  assert.deepEqual([user.role, user.tenantId], ['tenant', tenantId]);

  const otherTenant = await org.tenant('cafe');
  for (const { email } of [user, operator.user, otherTenant.user]) {
    const refused = await invite(email);
    assert.equal(refused.status, 409);
    assert.equal(refused.body.link, undefined);
  }
});

test("another organisation's records are not found, and a tenant may change nothing", async (t) => {
  const { setUp, org, at, staysOn, moveIn } = await marina(t);
  const other = await setUp(harbour({ ref: 'other' }));
  const [stay] = await staysOn('E-1');
  const theirs = (await other.meter('E-1')).stays[0];
  for (const [caller, status] of [
    [await other.operator(), 404],
    [await org.tenant('chandlery'), 403],
  ]) {
    assert.equal((await caller.get(await at('E-1', 'stays'))).status, status);
    assert.equal((await caller.get(`/tenants/${stay.tenantId}`)).status, status);
    assert.equal((await caller.put(`/stays/${stay.id}`, { to: '2024-02-01' })).status, status);
    assert.equal((await caller.delete(`/stays/${stay.id}`)).status, status);
  }
  const from = '2024-06-01';
  assert.equal((await moveIn('V-1', { from, tenantId: theirs.tenantId })).status, 404);
  const onTheirTariff = { from, tenantId: stay.tenantId, tariffId: theirs.tariffId };
  assert.equal((await moveIn('V-1', onTheirTariff)).status, 404);
});

test('a removed stay is credited, and the currency stays once a month is approved', async (t) => {
  const { document, setUp, operator, at, itemsAt, staysOn } = await marina(t);
  await operator.post(await at('E-1', 'reads'), { at: '2024-06-01', register: 0 });
  await operator.post(await at('E-1', 'reads'), { at: '2024-07-01', register: 100 });
  const draft = async (period) => (await operator.post('/billing-runs', { period })).body;
  const { id, version, checks } = await draft('2024-06');
  const acknowledge = checks.map((check) => check.id);
  await operator.post(`/billing-runs/${id}/approve`, { version, acknowledge });

  await operator.delete(`/stays/${(await staysOn('E-1'))[0].id}`);
  const bills = await itemsAt(`/billing-runs/${(await draft('2024-07')).id}/bills`);
  assert.equal(bills.find(({ tenantName }) => tenantName === 'The chandlery').total, -25);

  document.organisation.currency = 'EUR';
  await assert.rejects(setUp(document), /approved in GBP, so the currency must stay/);
});
