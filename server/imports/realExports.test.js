import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { testImports } from '../testing/testImports.js';

// Published exports of real meters, which are not ours to ship. The totals were worked out apart
// from this code, with decimal arithmetic.
const FOLDER = fileURLToPath(new URL('../../../shared/meter-data/', import.meta.url));
const skip = !existsSync(FOLDER) && 'the published meter exports are not beside this checkout';

const cambridge = { site: 'Europe/London', options: { zone: 'UTC' }, first: '2019-01' };
// Each day of these is rounded to a millionth of a kWh.
const german = { site: 'Europe/Berlin', options: { as: 'power', unit: 'W' }, within: 1e-5 };
const fluvius = (text) => ({
  file: 'fluvius_electricity_15min.csv',
  site: 'Europe/Brussels',
  options: { where: [{ column: 'Register', text }] },
  first: '2023-10',
});
const numbers = (text) => text.split(' ').map(Number);

const EXPORTS = [
  {
    ...cambridge,
    file: 'cambridge_b0_electricity_2019_hourly.csv',
    totals:
      '23073.2 20830.8 20840.9 18069.8 20107.6 16838.1 15460.7 14785.9 15031.7 20212.4 22019.7 19700.9',
  },
  {
    ...cambridge,
    file: 'cambridge_b1_electricity_2019_hourly.csv',
    totals: '4940.1 8352.8 4962.4 3993.5 4461.6 4170.1 3895.2 4198.3 4352.8 4446.6 4245.2 3718.6',
  },
  {
    ...cambridge,
    file: 'cambridge_b0_gas_2019_hourly.csv',
    meter: { kind: 'gas' },
    totals: '5716.1 4075.9 3850.1 3048.9 1953.8 0 0 0 0 2964.6 4506.4 4806',
  },
  {
    ...german,
    file: 'de_furniture_shop_15min.csv',
    first: '2015-01',
    totals:
      '73.602961 71.138966 79.81608625 74.8783765 74.48485675 95.624444 105.90590975 103.33232625 83.852075 87.21138325 76.612905 73.53989475',
  },
  {
    ...german,
    file: 'de_office_small_15min.csv',
    first: '2015-09',
    totals: '73.5582545 106.03689875 101.94346875',
  },
  {
    file: 'toon_solar_register_reset.csv',
    site: 'Europe/Amsterdam',
    options: { as: 'register', unit: 'Wh' },
    first: '2019-12',
    totals: '64.584 59.417 107.909 304.763 501.549',
    gaps: 2,
  },
  {
    file: 'homewizard_water_register_15min.csv',
    site: 'Europe/Amsterdam',
    meter: { kind: 'water', unit: 'm3' },
    options: { as: 'register', unit: 'dl' },
    first: '2025-03',
    totals: '1.447 14.2994 10.1646 9.6324 4.786',
    gaps: 8,
  },
  {
    file: 'shelly_3em_duplicates_10min.csv',
    site: 'UTC',
    options: { unit: 'Wh', value: 'Active energy Wh (A)' },
    first: '2024-05',
    totals: '5.4604 185.9679 194.5544',
    skipped: { repeated: 1440 },
  },
  {
    file: 'enedis_load_curve_30min.csv',
    site: 'Europe/Paris',
    options: { as: 'power', unit: 'W', stamp: 'end' },
    first: '2022-10',
    totals: '534.746 711.893',
    skipped: { text: 2 },
  },
  {
    ...fluvius('Offtake'),
    totals: '210.958 594.133 657.23',
    skipped: { empty: 1, filtered: 6820 },
  },
  { ...fluvius('Injection'), totals: '30.011 73.906 21.013' },
  { ...fluvius('Offtake Night'), totals: '111.016 295.611 332.202', gaps: 50 },
];

for (const {
  file,
  site,
  meter,
  options,
  first,
  totals,
  within = 0,
  gaps = 0,
  skipped,
} of EXPORTS) {
  test(`the monthly totals of ${file} ${options.where?.[0].text ?? ''}`, { skip }, async (t) => {
    const { readingsFile } = await testImports(t, { timeZone: site, meter });
    const result = await readingsFile(FOLDER + file, options);
    const expected = numbers(totals);
    assert.deepEqual([result.months[0].period, result.months.length], [first, expected.length]);
    for (const [index, { period, total }] of result.months.entries()) {
      assert.ok(Math.abs(total - expected[index]) <= within, `${period}: ${total}`);
    }
    assert.equal(result.gaps.length, gaps);
    assert.deepEqual(result.skipped, { ...result.skipped, ...skipped });
  });
}
