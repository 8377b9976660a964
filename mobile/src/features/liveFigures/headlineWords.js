import { isOffline } from '@emc/rules/presence';
import { isSameDayThere } from '../../entities/meter/presence';
import {
  countOf,
  describeChange,
  formatAgo,
  formatDay,
  formatNumber,
  formatQuantity,
} from '../../shared/format';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

function coverageOf({ counted, missed, covered }) {
  const meters = countOf(counted, 'electricity meter');
  if (missed > 0) return `Misses ${formatNumber(missed)} of ${meters}`;
  const whole = `Covers ${counted > 1 ? 'all ' : ''}${meters}`;
  return covered > 0 ? `${whole}, ${formatNumber(covered)} by a main meter` : whole;
}

/** What the headline card says, which never passes stored figures off as live or as today's. */
export function headlineWords(place, phoneNow) {
  const { asOf, clockLead, counts, curve, liveKw, todayKwh, lastWeekKwh, newestReadingAt } = place;
  const serverNow = phoneNow - clockLead;
  const isToday = isSameDayThere(asOf, serverNow);
  const weekday = WEEKDAYS[new Date(curve.date).getUTCDay()];
  const isUnheard = counts.missed === counts.counted;
  const isMeasured = counts.measured > 0;
  const when = isToday ? 'today' : `on ${formatDay(curve.date)}`;
  const pastUse = formatQuantity(lastWeekKwh, 'kWh');
  const past = isToday
    ? { name: 'Last week', phrase: `last ${weekday}`, time: 'this time' }
    : { name: 'Week before', phrase: 'a week before', time: 'that time' };
  return {
    loadLabel: isOffline(Date.parse(asOf), serverNow) ? 'Last known load' : 'Live load',
    load: isUnheard ? null : liveKw,
    age: newestReadingAt ? `Latest reading ${formatAgo(newestReadingAt, serverNow)}` : null,
    use: `${isMeasured ? formatQuantity(todayKwh, 'kWh') : 'No use measured'} ${when}`,
    change: isMeasured ? describeChange(todayKwh, lastWeekKwh) : null,
    comparison:
      lastWeekKwh === null
        ? `Nothing from ${past.phrase} to compare with`
        : `${pastUse} by ${past.time} ${past.phrase}`,
    dayName: isToday ? 'Today' : formatDay(curve.date),
    pastName: past.name,
    coverage: coverageOf(counts),
  };
}
