import { useState } from 'react';
import { useMeter } from '../../entities/meter/queries';
import { includesDate, periodAround, shiftPeriod } from '../../entities/period/periods';

function lastKnownDate({ lastSeen, stay }) {
  if (lastSeen) return lastSeen.slice(0, 10);
  // The end of a stay is the first instant after it.
  return (stay.current ? stay.from : new Date(Date.parse(stay.to) - 1).toISOString()).slice(0, 10);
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
