import { Temporal } from 'temporal-polyfill';
import { readingSeries } from '../metering/readingSeries.js';
import { upToTime } from './summariseUsage.js';

const addTo = (date, count, unit) =>
  Temporal.PlainDate.from(date)
    .add({ [`${unit}s`]: count })
    .toString();

const periodFrom = (from, span) => ({ from, to: addTo(addTo(from, 1, span), -1, 'day') });

const START_OF = {
  day: (date) => date,
  month: (date) => `${date.slice(0, 7)}-01`,
  year: (date) => `${date.slice(0, 4)}-01-01`,
};

/**
 * A meter's buckets for a period (`shown`), and the two stretches to compare (`current` and
 * `previous`). While the period is unfinished, both stretches end where the meter's readings do.
 */
export async function meterUse(platform, actor, meter, { span, date }) {
  async function read(interval, { from, to }) {
    if (to < from) return [];
    return (await readingSeries(platform, actor, { meterId: meter.id, interval, from, to })).items;
  }
  const interval = span === 'day' ? '15m' : 'day';
  const period = periodFrom(START_OF[span](date), span);
  const before = periodFrom(addTo(period.from, -1, span), span);
  const { lastSeen, today, stay } = meter;
  const lastDate = lastSeen?.slice(0, 10);

  async function readPreviousSoFar() {
    if (!lastDate || lastDate < period.from) return [];
    const sameDate = addTo(lastDate, -1, span);
    // February has no 30th: by then the whole of it has passed.
    if (addTo(sameDate, 1, span) !== lastDate) return read('day', { ...before, to: sameDate });
    const wholeDays = await read('day', { ...before, to: addTo(sameDate, -1, 'day') });
    const lastDay = await read('15m', { from: sameDate, to: sameDate });
    return [...wholeDays, ...upToTime(lastDay, lastSeen)];
  }

  const unfinished = period.from <= today && today <= period.to && stay.current;
  const shown = await read(interval, period);
  const previous = await (unfinished ? readPreviousSoFar() : read(interval, before));
  const hasBegun = ({ start }) => Date.parse(start) < Date.parse(lastSeen);
  return { meter, shown, current: unfinished ? shown.filter(hasBegun) : shown, previous };
}
