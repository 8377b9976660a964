import { countOf } from '../../shared/format';
import { ListScreen, Text, useSearch } from '../../shared/ui';
import { MeterRow } from './MeterRow';
import { useMeters } from './queries';

const NO_METERS = {
  icon: 'speedometer',
  title: 'No meters yet.',
  message: 'Add them with “emc setup” or “emc import meters”.',
};
const NO_MATCH = {
  icon: 'search',
  title: 'No meter matches.',
  message: 'Try part of its name, its serial or its tenant.',
};

/** A page that searches the meters that pass `filters`. */
export function MeterFinder({ filters, empty = NO_METERS, autoFocus, onPick }) {
  const search = useSearch('Name, serial or tenant', { autoFocus });
  const query = useMeters({ ...filters, search: search.text });
  const total = query.data?.total;
  const header = total > 0 && (
    <Text variant="secondary" aria-live="polite">
      {countOf(total, 'meter')}
    </Text>
  );
  return (
    <ListScreen
      query={query}
      loading="Loading meters…"
      search={search}
      header={header}
      empty={search.text ? NO_MATCH : empty}
      renderItem={(meter) => <MeterRow meter={meter} onPress={() => onPick(meter)} />}
    />
  );
}
