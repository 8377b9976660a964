import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupMeters, summariseUsage, upToTime } from './summariseUsage.js';

const meter = (id, more) => ({ id, kind: 'electric', unit: 'kWh', direction: 'import', ...more });
const slot = (time, value, offset = 'Z') => ({ start: `2026-10-25T${time}:00${offset}`, value });

test('meters are grouped only with those they can be added to', () => {
  const groups = groupMeters([
    meter('main'),
    meter('small', { unit: 'Wh' }),
    meter('solar', { direction: 'export' }),
    meter('gas', { kind: 'gas' }),
    meter('water', { kind: 'water', unit: 'l' }),
  ]);
  const ids = groups.map((group) => group.map(({ id }) => id));
  assert.deepEqual(ids, [['solar'], ['main', 'small'], ['gas'], ['water']]);
});

test('the earlier day is cut at the same minute', () => {
  const day = [slot('09:45', 3), slot('10:00', 3), slot('10:15', 3)];
  assert.deepEqual(
    upToTime(day, '2026-10-26T10:05:00Z').map(({ value }) => value),
    [3, 1],
  );
});

test('a repeated hour loses nothing, and a gap is not a zero', () => {
  const shown = [
    slot('01:00', 1, '+01:00'),
    slot('01:00', 2),
    slot('02:00', null),
    slot('03:00', 0),
  ];
  const use = { meter: meter('main'), shown, current: shown, previous: [slot('01:00', 2)] };
  const { bars, total, previousTotal, comparable } = summariseUsage([use], 'day');
  assert.deepEqual(
    bars.map(({ value }) => value),
    [3, null, 0],
  );
  assert.deepEqual([total, previousTotal, comparable], [3, 2, false]);
});
