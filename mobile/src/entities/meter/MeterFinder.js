import { useState } from 'react';
import { countOf } from '../../shared/format';
import { ListScreen, SearchField, Text } from '../../shared/ui';
import { useSettled } from '../../shared/ui/useSettled';
import { MeterRow } from './MeterRow';
import { useMeters } from './queries';

const NO_METERS = { icon: 'speedometer-outline', title: 'No meters yet.' };
const NO_MATCH = {
  icon: 'search',
  title: 'No meter matches.',
  message: 'Try part of its name, its serial or its tenant.',
};

/** A page that searches the meters that pass `filters`. */
export function MeterFinder({ filters, empty = NO_METERS, autoFocus, onPick }) {
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim()) || undefined;
  const query = useMeters({ ...filters, search });
  const total = query.data?.total;
  const header = (
    <>
      <SearchField
        label="Name, serial or tenant"
        value={typed}
        onChange={setTyped}
        autoFocus={autoFocus}
      />
      {total > 0 && (
        <Text variant="secondary" aria-live="polite">
          {countOf(total, 'meter')}
        </Text>
      )}
    </>
  );
  return (
    <ListScreen
      query={query}
      loading="Loading meters…"
      header={header}
      empty={search ? NO_MATCH : empty}
      renderItem={(meter) => <MeterRow meter={meter} onPress={() => onPick(meter)} />}
    />
  );
}
