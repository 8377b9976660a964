import { useReducer } from 'react';
import { useSites } from '../../entities/site/queries';
import { NO_SITES } from '../../entities/site/siteLooks';
import { AddSeries } from '../../features/compare/AddSeries';
import {
  changeComparison,
  FEWEST_SERIES,
  firstComparison,
  MOST_SERIES,
} from '../../features/compare/comparison';
import { ComparisonResult } from '../../features/compare/ComparisonResult';
import { useLines } from '../../features/compare/queries';
import { RangeControls } from '../../features/compare/RangeControls';
import { SeriesList } from '../../features/compare/SeriesList';
import { EmptyState, QueryScreen, QueryView, Screen } from '../../shared/ui';
import { hasDataToShow } from '../../shared/ui/QueryView';

const PROMPTS = [
  {
    title: 'Compare side by side',
    message: `Add ${FEWEST_SERIES} to ${MOST_SERIES} meters, sites or periods.`,
  },
  {
    title: 'Add one more',
    message: 'Another meter or site, or an earlier period of this one.',
  },
];

function Comparison({ sites }) {
  const today = sites.data
    .map((site) => site.today)
    .sort()
    .at(-1);
  const [comparison, change] = useReducer(changeComparison, today, firstComparison);
  const { series, range } = comparison;
  const lines = useLines(comparison);
  const ready = series.length >= FEWEST_SERIES;
  return (
    <Screen query={ready ? lines : sites}>
      {series.length > 0 && <SeriesList comparison={comparison} today={today} onChange={change} />}
      {series.length < MOST_SERIES && (
        <AddSeries
          sites={sites}
          lastSource={series.at(-1)?.source}
          onAdd={(source) => change({ type: 'add', source })}
        />
      )}
      <RangeControls
        range={range}
        today={today}
        onChange={(chosen) => change({ type: 'range', range: chosen })}
      />
      {ready ? (
        <QueryView query={lines} loading="Comparing…">
          {(data) => (
            <ComparisonResult
              comparison={comparison}
              lines={data}
              today={today}
              onInterval={(interval) => change({ type: 'interval', interval })}
            />
          )}
        </QueryView>
      ) : (
        <EmptyState icon="analytics" {...PROMPTS[series.length]} />
      )}
    </Screen>
  );
}

export function CompareScreen() {
  const sites = useSites();
  if (hasDataToShow(sites) && sites.data.length > 0) return <Comparison sites={sites} />;
  return (
    <QueryScreen query={sites} loading="Loading your sites…">
      {() => <EmptyState {...NO_SITES} />}
    </QueryScreen>
  );
}
