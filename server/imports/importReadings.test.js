import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '../support/calendar.js';
import { testImports } from '../testing/testImports.js';

const csv = (...rows) => ['time,value', ...rows].join('\n');
const clock = (instant) => new Date(instant).toISOString().slice(0, 16).replace('T', ' ');
/** Rows from `start`, a fixed number of minutes apart on a clock that never changes. */
const steady = (start, minutes, values) =>
  values.map(
    (value, index) => `${clock(Date.parse(`${start}Z`) + index * minutes * MINUTE)},${value}`,
  );
const onDay = (date, text) => text.split(' ').map((row) => `${date} ${row}`);

/** Gives a function that imports text as a dry run, so that one database serves many files. */
async function trying(t, setting) {
  const { readings } = await testImports(t, setting);
  return (text, options) => readings(text, { ...options, dryRun: true });
}

test('repeated hour: both passes count, in any order that exports list them', async (t) => {
  const read = await trying(t);
  const inOrder = onDay('2020-10-25', '01:00,1 01:30,2 01:00,3 01:30,4');
  const adjacent = onDay('2020-10-25', '01:00,1 01:00,3 01:30,2 01:30,4');
  for (const rows of [inOrder, adjacent, inOrder.toReversed(), [...inOrder, ...inOrder]]) {
    const { total, from, to, gaps } = await read(csv(...rows));
    assert.deepEqual(
      [total, from, to, gaps],
      [10, '2020-10-25T01:00:00+01:00', '2020-10-25T02:00:00+00:00', []],
    );
  }
  const alike = onDay('2020-10-25', '01:00,1 01:30,1 01:00,1 01:30,1');
  assert.equal((await read(csv(...alike))).total, 4);
});

test('newest first, the first of a repeated time is the later one', async (t) => {
  const read = await trying(t);
  const rows = onDay('2020-10-25', '02:00,14 01:00,12 01:00,11 00:00,10');
  assert.equal((await read(csv(...rows), { as: 'register' })).total, 4);
});

test('end stamps cross a clock change by the new clock or the old', async (t) => {
  const read = await trying(t);
  for (const [date, rows, hours] of [
    ['2020-10-25', '00:30,1 01:00,1 01:30,1 01:00,1 01:30,1 02:00,1', 3],
    ['2020-10-25', '00:30,1 01:00,1 01:30,1 02:00,1 01:30,1 02:00,1', 3],
    ['2020-03-29', '00:30,1 02:00,1 02:30,1 03:00,1', 2],
    ['2020-03-29', '00:30,1 01:00,1 02:30,1 03:00,1', 2],
  ]) {
    const { total, gaps, from, to } = await read(csv(...onDay(date, rows)), { stamp: 'end' });
    assert.deepEqual(
      [total, gaps, Date.parse(to) - Date.parse(from)],
      [hours * 2, [], hours * HOUR],
    );
  }
});

test("an end of 00:00 closes the day, beside that day's date or the next", async (t) => {
  const read = await trying(t);
  for (const date of ['2024-01-31', '2024-02-01']) {
    const rows = [
      '2024-01-31,23:00,1',
      '2024-01-31,23:30,2',
      `${date},00:00,4`,
      '2024-02-01,00:30,8',
    ];
    const { months, gaps } = await read(rows.join('\n'), { stamp: 'end' });
    assert.deepEqual([months.map(({ total }) => total), gaps], [[7, 8], []]);
  }
});

test('short day: 23 and no gap; a time that never was asks for the zone', async (t) => {
  const read = await trying(t, { timeZone: 'Europe/Paris' });
  const rows = steady('2020-03-29T00:00', 30, Array(48).fill(0.5));
  const { total, gaps } = await read(csv(...rows.filter((row) => !row.includes(' 02:'))));
  assert.deepEqual([total, gaps], [23, []]);
  await assert.rejects(read(csv(...rows)), /row 6: 2020-03-29 02:00 did not occur.*--zone UTC/);
  assert.equal((await read(csv(...rows), { zone: 'UTC' })).total, 24);
});

test('units: 1451 Wh and 1537 Wh are 2.988 kWh, and the multiplier applies once', async (t) => {
  const text = csv(...steady('2024-01-01T00:00', 60, [1451, 1537]));
  const read = await trying(t);
  assert.equal((await read(text, { unit: 'Wh' })).total, 2.988);
  assert.equal((await read(text, { as: 'power', unit: 'W' })).total, 2.988);
  await assert.rejects(read(text, { unit: 'm3' }), /counts in kWh/);
  await assert.rejects(read(text, { unit: 'kW' }), /Use --as power/);
  await assert.rejects(read(text, { as: 'power' }), /needs --unit W or kW/);
  const multiplied = await trying(t, { meter: { multiplier: 40 } });
  assert.equal((await multiplied(text, { unit: 'Wh' })).total, 119.52);
});

test('a missing or empty interval is a gap, and power is not stretched over it', async (t) => {
  const read = await trying(t);
  const rows = steady('2024-01-01T00:00', 30, [2, 2, '', 2, 2, 2, 2]).toSpliced(5, 1);
  const { total, gaps, skipped } = await read(csv(...rows), { as: 'power', unit: 'kW' });
  assert.deepEqual([total, skipped.empty], [5, 1]);
  assert.deepEqual(
    gaps.map(({ from, to }) => `${from.slice(11, 16)}-${to.slice(11, 16)}`),
    ['01:00-01:30', '02:30-03:00'],
  );
});

test('intervals may change length midway, or be days or months', async (t) => {
  const read = await trying(t);
  const power = { as: 'power', unit: 'kW' };
  const hourly = steady('2024-01-01T00:00', 60, Array(24).fill(1));
  const mixed = await read(
    csv(...hourly, ...steady('2024-01-02T00:00', 10, Array(144).fill(1))),
    power,
  );
  assert.deepEqual([Math.round(mixed.total), mixed.gaps], [48, []]);
  const days = await read(csv('2024-10-25,1', '2024-10-26,1', '2024-10-27,1'), power);
  assert.deepEqual([days.total, days.to], [73, '2024-10-28T00:00:00+00:00']);
  const { months, gaps } = await read(csv('2024-01,31', '2024-02,29', '2024-03,31', '2024-05,5'));
  assert.deepEqual([months.map(({ total }) => total), gaps.length], [[31, 29, 31, 5], 1]);
  await assert.rejects(read(csv(hourly[0])), /Add --minutes/);
  assert.equal((await read(csv(hourly[0]), { ...power, minutes: 30 })).total, 0.5);
});

test('months may be spelled as spreadsheets do', async (t) => {
  const read = await trying(t);
  for (const names of [
    ['Jan 2024', 'February 2024'],
    ['Jan-24', 'Feb-24'],
    ['01/2024', '2/2024'],
  ]) {
    const { months } = await read(csv(`${names[0]},31`, `${names[1]},29`));
    assert.deepEqual(months, [
      { period: '2024-01', total: 31 },
      { period: '2024-02', total: 29 },
    ]);
  }
});

test("zeros before a logger started are not reads, but a new meter's are", async (t) => {
  const read = await trying(t);
  const totalOf = async (values, zeros) =>
    (await read(csv(...steady('2024-01-01T00:00', 60, values)), { as: 'register', zeros })).total;
  assert.equal(await totalOf([0, 0, 3, 5, 9]), 9);
  assert.equal(await totalOf([0, 0, 42255, 42257, 42260]), 5);
  assert.equal(await totalOf([0, 0, 10, 15, 0, 16]), 6);
  assert.equal(await totalOf([0, 10, 15, 0]), 5);
  assert.equal(await totalOf([100, 105, 0, 2, 4]), 9);
  assert.equal(await totalOf([0, 0, 10, 15, 0, 16], 'keep'), 16);
  assert.equal(await totalOf([0, 3, 5], 'skip'), 2);
});

const SAME_READINGS = {
  semicolons: 'Zeit;Wert\r\n13.01.2024 13:00;1.200,5\r\n13.01.2024 14:00;2\r\n',
  'tabs, columns reversed': 'kWh\tWhen\n1200.5\t2024/01/13 13:00:00\n2\t2024/01/13 14:00:00',
  'title, totals and empty rows':
    'sep=,\nUse report\nExported,2024-02-01\n,,\nTime,Use\n,kWh\n2024-01-13T13:00,1200.5\n\n2024-01-13T14:00,2\nTotal,1202.5\n',
  'month first, 12 hours': 'Date,Time,Use\n1/13/24,1:00 PM,"1,200.5"\n1/13/24,2:00 pm,2\n',
  'month names, units beside':
    'When,Use\n13 Jan 2024 13:00,1200.5 kWh\n"Jan 13, 2024 14:00",2kwh\n',
  'no header, offsets': '2024-01-13 14:00:00+01:00, 1.2005e3\r2024-01-13T14:00:00.000Z, 2\r',
  weekdays: 'When,Use\nSat 13 Jan 2024 13:00,1200.5\n"Saturday, 13/01/2024 14:00",2\n',
  'both ends in one cell':
    'Zeitraum;kWh\n13.01.2024 13:00 - 13.01.2024 14:00;1200,5\n13.01.2024 14:00 - 13.01.2024 15:00;2\n',
  'both ends beside the date':
    'Day,Hour,Use\n2024-01-13,13:00-14:00,1200.5\n2024-01-13,14:00-15:00,2\n',
  'a start and an end beside the date':
    'DATE,START TIME,END TIME,USAGE\n2024-01-13,13:00,13:59,1200.5\n2024-01-13,14:00,14:59,2\n',
  'offsets that look like ends': 'at,v\n2024-01-13 08:00-05:00,1200.5\n2024-01-13 09:00-05:00,2\n',
  'epoch milliseconds': '1705150800000|1200.5\n1705154400000|2\n',
  'digits only': 'at,v\n202401131300,1200.5\n202401131400,2\n',
  'from and to':
    'To,From,Use\n2024-01-13 14:00,2024-01-13 13:00,1200.5\n2024-01-13 15:00,2024-01-13 14:00,2',
  'UTF-16': Buffer.from(
    '\ufeffTime\tUse\r\n2024-01-13 13:00\t1200.5\r\n2024-01-13 14:00\t2\r\n',
    'utf16le',
  ),
};

test('a file gives the same result however it was saved', async (t) => {
  const read = await trying(t);
  for (const [form, text] of Object.entries(SAME_READINGS)) {
    const { total, from, to } = await read(text);
    const expected = [1202.5, '2024-01-13T13:00:00+00:00', '2024-01-13T15:00:00+00:00'];
    assert.deepEqual([total, from, to], expected, form);
  }
});

test('what could be read in two ways is asked about, and an option settles it', async (t) => {
  const read = await trying(t);
  const hours = (...values) => steady('2024-01-01T00:00', 60, values);
  const series = `time,use,way\n${[...hours('1,In', '2,In'), ...hours('5,Out', '5,Out')].join('\n')}`;
  for (const [text, question, options, total] of [
    [
      csv('01/02/2024,1', '01/03/2024,2'),
      /row 2: "01\/02\/2024".*--date-order/,
      { dateOrder: 'mdy' },
      3,
    ],
    [csv(...hours('"1,200"', 5)), /row 2: "1,200".*--decimal/, { decimal: 'point' }, 1205],
    [
      `t,A+,A-\n${hours('1,7', '2,7').join('\n')}`,
      /--value 2 \(A\+\) or --value 3/,
      { value: 'a-' },
      14,
    ],
    [
      series,
      /row 4: it gives 5 .* row 2 gives 1.*--where "3=In"/,
      { where: [{ column: '3', text: 'in' }] },
      3,
    ],
  ]) {
    await assert.rejects(read(text), question);
    assert.equal((await read(text, options)).total, total);
  }
});

test('a heading that disagrees with the options gives a warning', async (t) => {
  const read = await trying(t);
  const { notes } = await read('Time UTC,Use (Wh)\n2024-07-01 00:00,1\n2024-07-01 01:00,1');
  assert.match(notes.join('\n'), /Check --unit\.\n.*Check --zone/);
});

test('bad input names its row and cause, and nothing is stored', async (t) => {
  const { readings, readingsFile, hasReadings } = await testImports(t);
  const around = (row) =>
    csv('2024-01-01 00:00,1', '2024-01-01 01:00,1', row, '2024-01-01 03:00,1');
  const hours = Array.from({ length: 24 }, (_, index) => `2024-06-01;${index + 1};0,${index}`);
  const numberedHours = ['date;hour;use', ...hours].join('\n');
  for (const [text, message, options] of [
    [around('2024-01-01 02:00,abc'), /in\.csv, row 4: "abc" is not a number/],
    [around('2024-01-01 02:00,5 Wh'), /row 4: "5 Wh" is not a number of kWh/],
    [around('2024-01-01 02:00,-1'), /row 4: value is negative/],
    [around('2024-01-01 02:00,1,5'), /row 4: it has more cells than the header/, { value: '2' }],
    [around('2024-02-30 02:00,1'), /row 4: "2024-02-30 02:00" is not a date/],
    [around('later,1'), /row 4: "later" is not a date/],
    [around('2031-01-01 02:00,1'), /row 4: .*in the future/],
    [around('2024-01-01 02:00,"1'), /row 4: .*quote mark/],
    [around(''), /no column "use". The columns are: time, value/, { value: 'use' }],
    [
      around(''),
      /no row matches --where. Column 1 \(time\) has "2024/,
      { where: [{ column: 'time', text: 'x' }] },
    ],
    [around(''), /no meter "E-9"/, { meter: 'E-9' }],
    [csv('45292,1', '45293,1'), /day numbers/],
    ['1\n'.repeat(600_001), /over 600,000 lines/],
    [csv('2024-01-13 00:00 CET,1', '2024-01-13 01:00,1'), /row 2: .*zone by letters/],
    [numberedHours, /row 2: column 2 \(hour\) numbers the hours/, { value: 'use' }],
    [numberedHours, /numbers the hours/, { time: 'date,hour', value: 'use' }],
    [csv(), /holds no readings/],
    ['', /it is empty/],
  ]) {
    await assert.rejects(readings(text, options), { statusCode: 400, message });
  }
  await assert.rejects(readingsFile('absent.csv'), /no such file/);
  assert.equal(await hasReadings(), false);
});

test('a dry run stores nothing, and importing twice counts once', async (t) => {
  const { readings, hasReadings } = await testImports(t);
  const text = csv(...steady('2024-01-01T00:00', 60, [5, 5]));
  const dry = await readings(text, { dryRun: true });
  assert.equal(await hasReadings(), false);
  assert.deepEqual(await readings(text), { ...dry, dryRun: false });
  const { accepted, duplicates, total } = await readings(text);
  assert.deepEqual([accepted, duplicates, total], [0, 2, 10]);
});
