import { useState } from 'react';
import { PeriodStepper } from '../../entities/period/PeriodStepper';
import { periodAround, shiftPeriod } from '../../entities/period/periods';
import { SegmentedControl, Stack } from '../../shared/ui';
import { DatesSheet } from './DatesSheet';

const SPANS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
  { value: 'dates', label: 'Dates' },
];

export function RangeControls({ range, today, onChange }) {
  const [choosingDates, setChoosingDates] = useState(false);

  function chooseSpan(span) {
    if (span === 'dates') setChoosingDates(true);
    else onChange(periodAround(range.to < today ? range.to : today, span));
  }

  function chooseDates(dates) {
    setChoosingDates(false);
    onChange(dates);
  }

  return (
    <Stack gap={4}>
      <SegmentedControl label="Range" options={SPANS} value={range.span} onChange={chooseSpan} />
      <PeriodStepper
        noun="range"
        period={range}
        today={today}
        onStep={(steps) => onChange(shiftPeriod(range, steps))}
      />
      {choosingDates && (
        <DatesSheet range={range} onChoose={chooseDates} onClose={() => setChoosingDates(false)} />
      )}
    </Stack>
  );
}
