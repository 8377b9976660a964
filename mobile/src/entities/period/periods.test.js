import { nameOfPeriod, periodAround, shiftPeriod } from './periods';

test.each([
  ['2024-03-31', 'month', 'February 2024', '2024-02-29'],
  ['2026-03-29', 'week', '16 Mar – 22 Mar 2026', '2026-03-22'],
  ['2026-01-01', 'day', 'Wed 31 Dec 2025', '2025-12-31'],
  ['2024-02-29', 'year', '2023', '2023-12-31'],
])('from %s, the %s before is %s', (date, span, name, lastDay) => {
  const before = shiftPeriod(periodAround(date, span), -1);
  expect([nameOfPeriod(before), before.to]).toEqual([name, lastDay]);
});
