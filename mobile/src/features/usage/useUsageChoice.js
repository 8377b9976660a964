import { useState } from 'react';
import { useMeter } from '../../entities/meter/queries';
import { addToDate, includesDate, periodAround, shiftPeriod } from '../../entities/period/periods';

/** The site's date on which a stretch of time ends. One that ends at midnight has none of the new day. */
const dateEndingAt = (iso) =>
  addToDate(iso.slice(0, 10), iso.slice(11, 19) === '00:00:00' ? -1 : 0, 'day');

function lastKnownDate({ lastSeen, stay }) {
  if (lastSeen) return dateEndingAt(lastSeen);
  return stay.current ? stay.from.slice(0, 10) : dateEndingAt(stay.to);
}

/** The period on show. Until one is chosen it follows the newest readings. */
export function useUsageChoice(meters) {
  const [span, setSpan] = useState('month');
  const [chosenDate, setChosenDate] = useState(null);
  const newest = meters.map(lastKnownDate).sort().at(-1);
  // The site's date, which the phone's need not be.
  const today = useMeter(meters[0].id).data?.today ?? newest;
  const period = periodAround(chosenDate ?? newest, span);

  function step(steps) {
    const next = shiftPeriod(period, steps);
    setChosenDate(includesDate(next, newest) ? null : next.from);
  }

  return { period, today, setSpan, step };
}
