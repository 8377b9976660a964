import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { loadDayTotals } from '../metering/meterDays.js';
import { storeReadings } from '../metering/storeReadings.js';
import { dateOfDay } from '../support/calendar.js';
import { harbour } from '../testing/harbour.js';
import { testPlatform } from '../testing/testPlatform.js';
import { applySetup } from './applySetup.js';
import { stayView } from './stays.js';

const place = { site: 'north', building: 'Shed', floor: 'Ground', kind: 'electric', unit: 'kWh' };

async function harbourOn(t) {
  const platform = await testPlatform(t);
  const { orgId } = await applySetup(platform, harbour());
  const estate = () => platform.estates.get(orgId);
  const meter = async (serial) => (await estate()).metersBySerial.get(serial);
  const apply = (parts) => applySetup(platform, { organisation: { ref: 'harbour' }, ...parts });
  return {
    platform,
    estate,
    meter,
    apply,
    occupy: (...occupancy) => apply({ meters: [{ serial: 'E-1', occupancy }] }),
    stays: async () =>
      (await meter('E-1')).stays.map((stay) => stayView(stay, 0)).map(({ from, to }) => [from, to]),
    async read(registers) {
      const one = await meter('E-1');
      const readings = Object.entries(registers).map(([at, register]) => ({
        meter: one,
        at: Date.parse(at),
        register,
      }));
      await storeReadings(platform, readings);
    },
    async days() {
      const one = await meter('E-1');
      const rows = (await loadDayTotals(platform.db, [one], 0, 30_000)).get(one.id);
      return Object.fromEntries(rows.map(({ day, total }) => [dateOfDay(day), total / 1e6]));
    },
  };
}

const chandlery = (more) => ({ tenant: 'chandlery', from: '2020-01-01', ...more });

test('running the same document again changes nothing, also twice at once', async (t) => {
  const platform = await testPlatform(t);
  const results = await Promise.all([1, 2].map(() => applySetup(platform, harbour())));
  assert.equal(results[0].orgId, results[1].orgId);
  assert.deepEqual(results.map(({ created }) => created.meters).sort(), [2, undefined]);
  const again = await applySetup(platform, harbour());
  assert.deepEqual([again.created, again.updated, again.notes], [{}, {}, []]);
});

test('what is left out is kept, and a key with no value is cleared', async (t) => {
  const { apply, meter, estate } = await harbourOn(t);
  await apply({ meters: [{ serial: 'E-1', multiplier: '40', gateway: 'Hut', x: 0.5 }] });
  const { updated } = await apply({ meters: [{ serial: 'E-1', gateway: null }] });
  assert.deepEqual(updated, { meters: 1 });
  const { multiplier, gateway, x, stays } = await meter('E-1');
  assert.deepEqual([multiplier, gateway, x, stays.length], [40, null, 0.5, 1]);
  assert.equal((await estate()).meters.size, 2);
});

test("a stay's tariff is kept if left out, and cleared if given with no value", async (t) => {
  const { occupy, meter } = await harbourOn(t);
  const tariff = async () => (await meter('E-1')).stays[0].tariff;
  await occupy(chandlery());
  assert.equal((await tariff()).ref, 'standard');
  assert.deepEqual((await occupy(chandlery({ tariff: null }))).updated, { stays: 1 });
  assert.equal(await tariff(), null);
});

test('every optional key of the organisation, a tenant and a meter can be cleared', async (t) => {
  const { apply, estate } = await harbourOn(t);
  const optional = {
    organisation: { address: 'Quay', taxId: '1', contact: 'Sam', howToPay: 'Cash' },
    tenant: { email: 'a@cafe.example', address: 'Quay', taxId: '2' },
    meter: {
      x: 1,
      y: 1,
      gateway: 'Hut',
      wrapsAt: 9,
      parent: 'M',
      mqtt: { device: 'tasmota', topic: 'a' },
    },
  };
  const mapped = (fields, valueOf) =>
    Object.fromEntries(Object.keys(fields).map((key) => [key, valueOf(key, fields)]));
  async function areSetAfter(valueOf) {
    await apply({
      organisation: { ref: 'harbour', ...mapped(optional.organisation, valueOf) },
      tenants: [{ ref: 'cafe', ...mapped(optional.tenant, valueOf) }],
      meters: [
        { serial: 'M', ...place },
        { serial: 'E-2', ...mapped(optional.meter, valueOf) },
      ],
    });
    const { organisation, metersBySerial } = await estate();
    const meter = metersBySerial.get('E-2');
    const stored = { organisation, meter, tenant: meter.stays[0].tenant };
    return new Set(
      Object.entries(optional).flatMap(([name, fields]) =>
        Object.keys(fields).map((key) => stored[name][key] !== null),
      ),
    );
  }
  assert.deepEqual(await areSetAfter((key, fields) => fields[key]), new Set([true]));
  assert.deepEqual(await areSetAfter(() => null), new Set([false]));
});

test('an empty list of stays or swaps keeps them, and says so', async (t) => {
  const { apply } = await harbourOn(t);
  await apply(meters({ serial: 'E-1', swaps: { at: '2024-01-01', closing: 5, opening: 0 } }));
  const { updated, notes } = await apply(meters({ serial: 'E-1', swaps: [], occupancy: null }));
  assert.deepEqual(updated, {});
  assert.match(notes.join(), /Kept 1 swap of E-1.*Kept 1 stay of E-1/);
});

test('in a tariff version, a key with no value is one left out', async (t) => {
  const { apply } = await harbourOn(t);
  const tiers = (last) => [
    { upTo: 9, price: 1 },
    { price: 2, ...last },
  ];
  await apply(charge({ type: 'tiered', tiers: tiers() }));
  const spelledOut = { type: 'tiered', name: null, tiers: tiers({ upTo: null }) };
  assert.deepEqual((await apply(charge(spelledOut, { taxRate: null }))).updated, {});
});

test('tariff versions are merged by date, in order', async (t) => {
  const { apply, estate } = await harbourOn(t);
  const version = (from, price) => ({ from, charges: [{ type: 'Energy', price }] });
  const versions = [version('2024-06-16', '0.30'), version('2019-01-01', -0.1)];
  await apply({ tariffs: [{ ref: 'standard', versions }] });
  const [tariff] = (await estate()).tariffs.values();
  assert.deepEqual(
    tariff.versions.map(({ from, charges: [{ type, price }] }) => `${from} ${type} ${price}`),
    ['2019-01-01 energy -0.1', '2020-01-01 energy 0.25', '2024-06-16 energy 0.3'],
  );
});

test('a plain "to" is the last day occupied, and a time is that instant', async (t) => {
  const { occupy, meter } = await harbourOn(t);
  await occupy(chandlery({ to: '2024-06-10' }), {
    tenant: 'cafe',
    from: '2024-06-11 09:30',
    to: '2024-07-01T12:00:00+02:00',
  });
  const edges = (await meter('E-1')).stays.flatMap(({ startsAt, endsAt }) => [startsAt, endsAt]);
  const expected = ['2020-01-01T00:00', '2024-06-10T23:00', '2024-06-11T08:30', '2024-07-01T10:00'];
  assert.deepEqual(
    edges,
    expected.map((time) => Date.parse(`${time}Z`)),
  );
});

test('a date may be spelled in any way that can mean only one day', async (t) => {
  const { occupy, stays } = await harbourOn(t);
  for (const to of ['2024/06/13', '13.06.2024', '13/06/2024', '6/13/2024', 'Thu 13 June 2024']) {
    await occupy(chandlery({ from: '1/1/2020', to }));
    assert.deepEqual(await stays(), [['2020-01-01', '2024-06-13']], to);
  }
});

test('an old file never reopens a stay, whether it gave no end or a later one', async (t) => {
  const { occupy, stays } = await harbourOn(t);
  await occupy(chandlery({ to: '2024-12-31' }));
  await occupy(chandlery({ to: '2024-06-10' }));
  for (const old of [chandlery(), chandlery({ to: null }), chandlery({ to: '2024-12-31' })]) {
    assert.match((await occupy(old)).notes[0], /has since been ended/);
    assert.deepEqual(await stays(), [['2020-01-01', '2024-06-10']]);
  }
  await occupy(chandlery({ to: '2024-06-20' }));
  assert.deepEqual(await stays(), [['2020-01-01', '2024-06-20']]);
});

const meters = (...list) => ({ meters: list });
const charge = (one, version) => ({
  tariffs: [{ ref: 't', versions: [{ from: '2020-01-01', charges: [one], ...version }] }],
});
const peak = (when) =>
  charge({
    type: 'timeOfUse',
    bands: [
      { name: 'Peak', price: 1, when },
      { name: 'Rest', price: 1 },
    ],
  });

const REFUSALS = [
  [{ metres: [] }, /"metres" is not a key here/],
  [meters({ serial: 'E-1', multipler: 40 }), /meters\.0\.multipler: "multipler" is not a key/],
  [meters({ serial: 'E-1', multiplier: '4 0' }), /"multiplier" must be a number.*not "4 0"/],
  [meters({ serial: 'E-1', multiplier: 0 }), /more than 0/],
  [meters({ serial: 'E-1', mqtt: { device: 'tasmota', topic: 'a', chanel: 1 } }), /chanel/],
  [meters({ serial: 'E-1', multiplier: null }), /"multiplier" needs a value/],
  [meters({ serial: 'E-1', mqtt: { device: 'json', topic: 'a' } }), /needs "register" or "power"/],
  [
    meters({ serial: 'E-1', mqtt: { device: 'tasmota', topic: 'a', time: 't' } }),
    /takes no "time"/,
  ],
  [meters({ serial: 'E-1', mqtt: { device: 'tasmota', topic: 'a/#' } }), /no # or \+/],
  [meters({ serial: 'E-1' }, { serial: 'E-1' }), /given twice/],
  [meters({ serial: 'e-1', ...place }), /differ only in case/],
  [
    meters({
      serial: 'W',
      ...place,
      kind: 'water',
      unit: 'l',
      mqtt: { device: 'tasmota', topic: 'a' },
    }),
    /sends kWh/,
  ],
  [meters({ serial: 'N', site: 'north' }), /is new, so it needs: building, floor, kind, unit/],
  [meters({ serial: 'N', ...place, site: 'south' }), /no site "south". The sites are: north/],
  [meters({ serial: 'N', ...place, unit: 'm3' }), /electric meters cannot count in m3/],
  [meters({ serial: 'E-1', parent: 'E-1' }), /upstream of itself/],
  [
    meters({ serial: 'A', ...place, parent: 'B' }, { serial: 'B', ...place, parent: 'A' }),
    /itself/,
  ],
  [meters({ serial: 'G', ...place, kind: 'gas', parent: 'E-1' }), /same kind/],
  [
    meters({ serial: 'A', ...place, parent: 'E-1' }, { serial: 'E-2', parent: 'A' }),
    /billed twice/,
  ],
  [
    {
      sites: [{ ref: 'south', name: 'South', type: 'mall', timeZone: 'UTC' }],
      ...meters({ serial: 'A', ...place, site: 'south', parent: 'E-1' }),
    },
    /same site/,
  ],
  [meters({ serial: 'E-1', occupancy: [{ tenant: 'cafe', from: '2024-06-01' }] }), /overlap/],
  [meters({ serial: 'E-1', occupancy: [chandlery(), chandlery()] }), /two stays from 2020-01-01/],
  [
    meters({ serial: 'E-1', occupancy: [chandlery({ to: '2019-01-01' })] }),
    /ends before it starts/,
  ],
  [meters({ serial: 'E-1', occupancy: [chandlery({ tariff: 'gold' })] }), /no tariff "gold"/],
  [meters({ serial: 'E-1', occupancy: [chandlery({ to: '2024-02-30' })] }), /must be a date/],
  [meters({ serial: 'E-1', occupancy: [chandlery({ to: '01/06/2024' })] }), /day first or month/],
  [meters({ serial: 'E-1', occupancy: [chandlery({ to: 'June 2024' })] }), /must be a date/],
  [{ organisation: { ref: 'Harbour', name: 'Twin', currency: 'GBP' } }, /differ only in case/],
  [{ sites: [{ ref: 'north', timeZone: 'London' }] }, /time zone such as/],
  [{ organisation: { ref: 'harbour', currency: '£' } }, /currency code/],
  [charge({ type: 'flat', price: 1 }), /"type" must be one of energy/],
  [charge({ type: 'energy', price: '0,25' }), /"price" must be a number/],
  [charge({ type: 'energy', price: 1 }, { taxRate: 20 }), /0.05 for 5%/],
  [charge({ type: 'tiered', tiers: [{ upTo: 9, price: 1 }] }), /the last none/],
  [
    charge({ type: 'tiered', tiers: [{ upTo: 9, price: 1 }, { upTo: 5, price: 1 }, { price: 1 }] }),
    /higher/,
  ],
  [peak(undefined), /each have a "when"/],
  [peak([{ from: '16:10' }]), /quarter hour/],
  [peak([{ days: ['funday'] }]), /"days" must be one of mon/],
];

test('a document with anything wrong is refused with the cause, and changes nothing', async (t) => {
  const { apply, estate } = await harbourOn(t);
  const before = await estate();
  for (const [parts, message] of REFUSALS) {
    const tenants = [{ ref: 'newcomer', name: 'Newcomer' }];
    await assert.rejects(apply({ tenants, ...parts }), { statusCode: 400, message });
  }
  assert.equal(await estate(), before);
});

test('a unit can be corrected only until the meter has readings', async (t) => {
  const { apply, read } = await harbourOn(t);
  await apply(meters({ serial: 'E-1', unit: 'Wh' }));
  await read({ '2024-08-01T00:00Z': 1 });
  await assert.rejects(apply(meters({ serial: 'E-1', unit: 'kWh' })), /its unit must stay "Wh"/);
});

test('readings are worked out again when wrapsAt or a swap is added', async (t) => {
  const { apply, read, days } = await harbourOn(t);
  await read({ '2024-08-01T10:00Z': 65530, '2024-08-01T11:00Z': 65535, '2024-08-01T12:00Z': 4 });
  assert.deepEqual(await days(), { '2024-08-01': 5 });
  await apply(meters({ serial: 'E-1', wrapsAt: 65536 }));
  assert.deepEqual(await days(), { '2024-08-01': 10 });
  const swaps = [{ at: '2024-08-01 12:30', closing: 65535, opening: 2 }];
  await apply(meters({ serial: 'E-1', swaps }));
  assert.deepEqual(await days(), { '2024-08-01': 7 });
});

test("correcting a site's zone moves its days, and its stays keep their dates", async (t) => {
  const { platform, read, days, stays } = await harbourOn(t);
  await read({ '2024-08-01T20:00Z': 0, '2024-08-01T21:00Z': 3 });
  const document = harbour();
  document.sites[0].timeZone = 'Asia/Tokyo';
  await applySetup(platform, document);
  assert.deepEqual(await days(), { '2024-08-02': 3 });
  assert.deepEqual(await stays(), [['2020-01-01', null]]);
});

test('a meter cannot change its unit while its first readings are being stored', async (t) => {
  const { platform, meter, apply } = await harbourOn(t);
  await apply({ meters: [{ serial: 'NEW', ...place }] });
  const reading = { meter: await meter('NEW'), at: Date.parse('2024-08-01'), register: 5 };
  let refused;
  const alongside = () => {
    refused = assert.rejects(apply({ meters: [{ serial: 'NEW', unit: 'Wh' }] }), /must stay "kWh"/);
    return sleep(300);
  };
  await storeReadings(platform, [reading], { alongside });
  await refused;
  assert.equal((await meter('NEW')).unit, 'kWh');
});
