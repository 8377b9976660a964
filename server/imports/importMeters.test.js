import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeStay } from '../estate/stayRules.js';
import { testImports } from '../testing/testImports.js';

const HEADER = 'serial,building,floor,kind,unit,multiplier,tenant,tariff,from,to';
const sheet = (...rows) => [HEADER, ...rows].join('\n');
const berth = (serial, stay = ',,,') => `${serial},Quay,Deck,electric,kWh,,${stay}`;

const SAME_METER = {
  plain: sheet(
    '007,Quay,Deck,electric,kWh,1.5,Puffin,standard,2024-06-01,2024-06-14',
    '007,,,,,,cafe,standard,2024-06-15,',
  ),
  'a European spreadsheet': [
    '\ufeffMeters at the marina;;',
    ';;',
    'Serial No.;Site;Building;Floor;Type;Unit;Multiplier;Tenant;Tariff;Move in;Move out;Notes',
    '="007";North Marina;Quay;Deck;Electricity;KWH;1,5;Puffin;Standard;01.06.2024;14.06.2024;x',
    ';;;;',
    '007;NORTH;quay;Deck;electricity;kwh;1,5;The Cafe;standard;15.06.2024;-;',
    'Total;;;;;;3',
  ].join('\r\n'),
  'dates with midnight added': sheet(
    '007,Quay,Deck,electric,kWh,1.5,Puffin,standard,6/1/2024 0:00,6/14/2024 0:00',
    '007,,,,,,CAFE,standard,6/15/2024 0:00,',
  ),
};

for (const [form, text] of Object.entries(SAME_METER)) {
  test(`a meter and its stays are read from ${form}`, async (t) => {
    const { meters, estate } = await testImports(t);
    const { created } = await meters(text);
    assert.deepEqual(created, { buildings: 1, floors: 1, tenants: 1, meters: 1, stays: 2 });
    const { kind, unit, multiplier, stays } = (await estate()).metersBySerial.get('007');
    assert.deepEqual([kind, unit, multiplier], ['electric', 'kWh', 1.5]);
    assert.deepEqual(stays.map(describeStay), [
      'Puffin on 007 from 2024-06-01 to 2024-06-14',
      'The cafe on 007 from 2024-06-15 with no end',
    ]);
    assert.ok(stays.every(({ tariff }) => tariff.ref === 'standard'));
    const again = await meters(text);
    assert.deepEqual([again.created, again.updated], [{}, {}]);
  });
}

test('a sheet of a few columns updates known meters, and says what it did not use', async (t) => {
  const { meters, estate } = await testImports(t);
  const result = await meters('serial,name,colour\nE-1,"Shop, east",red\nPrinted on Monday');
  assert.deepEqual(
    [result.updated, result.ignoredColumns, result.skipped],
    [{ meters: 1 }, ['colour'], { text: 1 }],
  );
  assert.equal((await estate()).metersBySerial.get('E-1').name, 'Shop, east');
});

test('2,000 meters and their tenants', async (t) => {
  const { meters } = await testImports(t);
  const rows = Array.from({ length: 2000 }, (_, n) =>
    berth(`B-${n}`, `Boat ${n},standard,2024-01-01,`),
  );
  const { created } = await meters(sheet(...rows));
  assert.deepEqual([created.meters, created.tenants, created.stays], [2000, 2000, 2000]);
});

test('bad input names its row and cause, and changes nothing', async (t) => {
  const { meters, estate } = await testImports(t);
  const before = await estate();
  const after = (row) => sheet(berth('A', 'Puffin,standard,2024-01-01,'), row);
  for (const [text, message] of [
    [after(berth('A', 'cafe,standard,2024-03-01,')), /in\.csv, row 3: Two stays overlap/],
    [after(berth('B', 'cafe,gold,2024-03-01,')), /row 3: There is no tariff "gold"/],
    [after(berth('B', 'cafe,standard,,')), /row 3: "from" needs a value/],
    [after(berth('B', ',,2024-03-01,')), /row 3: it has dates but no tenant/],
    [after(berth('B', 'cafe,,01/02/2024,')), /row 3: .*--date-order/],
    [after(berth('B', 'cafe,,45292,')), /row 3: .*day number/],
    [after(berth('B', 'cafe,,2024-03-01,Jun-24')), /row 3: to "Jun-24" needs its day/],
    [after(berth('')), /row 3: it has no serial/],
    [after(berth('1.23457E+11')), /row 3: the spreadsheet shortened a serial/],
    [after('A,Quay,Deck,water,m3'), /row 3: the kind of A is "water" here/],
    [after('B,Quay,Deck,steam,kWh'), /row 3: "kind" must be one of/],
    [after('B,Quay,Deck,electric,kWh,x40'), /row 3: multiplier "x40" is not a number/],
    [
      Buffer.from(after(berth('B', 'Café,,2024-01-01,')), 'latin1'),
      /row 3: .*Save the file as UTF-8/,
    ],
    ['serial,multipler\nE-1,40', /row 1: the column "multipler" should be headed "multiplier"/],
    ['name,floor\nShop,1', /no column is headed "serial"/],
    [sheet(), /no meters under the header/],
  ]) {
    await assert.rejects(meters(text), { statusCode: 400, message });
  }
  assert.equal(await estate(), before);
});
