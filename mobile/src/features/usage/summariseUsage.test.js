import { nameOfPeriod, periodAround, shiftPeriod } from '../../entities/period/periods';
import { groupMeters, summariseUsage, upToTime } from './summariseUsage';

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
  expect(ids).toEqual([['solar'], ['main', 'small'], ['gas'], ['water']]);
});

test('the earlier day is cut at the same minute', () => {
  const day = [slot('09:45', 3), slot('10:00', 3), slot('10:15', 3)];
  expect(upToTime(day, '2026-10-26T10:05:00Z').map(({ value }) => value)).toEqual([3, 1]);
});

test('a repeated hour loses nothing, and a gap is not a zero', () => {
  const shown = [
    slot('01:00', 1, '+01:00'),
    slot('01:00', 2),
    slot('02:00', null),
    slot('03:00', 0),
  ];
  const use = { meter: meter('main'), shown, current: shown, previous: [slot('01:00', 2)] };
  expect(summariseUsage([use], 'day')).toMatchObject({
    bars: [{ value: 3 }, { value: null }, { value: 0 }],
    total: 3,
    previousTotal: 2,
    comparable: false,
  });
});

test.each([
  ['2024-03-31', 'month', 'February 2024', '2024-02-29'],
  ['2026-03-29', 'week', '16 Mar – 22 Mar 2026', '2026-03-22'],
  ['2026-01-01', 'day', 'Wed 31 Dec 2025', '2025-12-31'],
  ['2024-02-29', 'year', '2023', '2023-12-31'],
])('from %s, the %s before is %s', (date, span, name, lastDay) => {
  const before = shiftPeriod(periodAround(date, span), -1);
  expect([nameOfPeriod(before), before.to]).toEqual([name, lastDay]);
});
