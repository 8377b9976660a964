import { fetchMeter } from '../../entities/meter/requests';
import { addToDate, includesDate, shiftPeriod } from '../../entities/period/periods';
import { fetchReadings } from '../../entities/reading/requests';
import { upToTime } from './summariseUsage';

/**
 * A meter's buckets for a period (`shown`), and the two stretches to compare (`current` and
 * `previous`). While the period is unfinished, both stretches end where the meter's readings do.
 */
export async function fetchMeterUse(meterId, period, signal) {
  // Asked afresh, since a cached `lastSeen` would cut the comparison short.
  const meter = await fetchMeter(meterId, signal);
  async function read(interval, from, to) {
    if (to < from) return [];
    return (await fetchReadings({ meterId, interval, from, to }, signal)).items;
  }
  const interval = period.span === 'day' ? '15m' : 'day';
  const before = shiftPeriod(period, -1);
  const { lastSeen } = meter;
  const lastDate = lastSeen?.slice(0, 10);

  async function readPreviousSoFar() {
    if (!lastDate || lastDate < period.from) return [];
    const sameDate = addToDate(lastDate, -1, period.span);
    // February has no 30th: by then the whole of it has passed.
    if (addToDate(sameDate, 1, period.span) !== lastDate) {
      return read('day', before.from, sameDate);
    }
    const [wholeDays, lastDay] = await Promise.all([
      read('day', before.from, addToDate(sameDate, -1, 'day')),
      read('15m', sameDate, sameDate),
    ]);
    return [...wholeDays, ...upToTime(lastDay, lastSeen)];
  }

  const unfinished = includesDate(period, meter.today) && meter.stay.current;
  const [shown, previous] = await Promise.all([
    read(interval, period.from, period.to),
    unfinished ? readPreviousSoFar() : read(interval, before.from, before.to),
  ]);
  const hasBegun = ({ start }) => Date.parse(start) < Date.parse(lastSeen);
  return { meter, shown, current: unfinished ? shown.filter(hasBegun) : shown, previous };
}
