import { useState } from 'react';
import { EventRow } from '../../entities/event/EventRow';
import { EventFilters } from '../../features/eventHistory/EventFilters';
import { useEvents } from '../../features/eventHistory/queries';
import { ListScreen } from '../../shared/ui';

const NO_EVENTS = {
  icon: 'time',
  title: 'No events yet.',
  message: 'Alarms, outages and changes to meters are recorded here.',
};

export function EventHistoryScreen({ navigation }) {
  const [filters, setFilters] = useState({});
  const events = useEvents(filters);
  const noMatch = {
    icon: 'funnel',
    title: 'No events match.',
    action: { label: 'Clear filters', onPress: () => setFilters({}) },
  };
  const openMeter = ({ meterId }) =>
    meterId ? () => navigation.navigate('Device', { meterId }) : undefined;
  return (
    <ListScreen
      query={events}
      loading="Loading events…"
      header={<EventFilters filters={filters} onChange={setFilters} />}
      empty={Object.values(filters).some(Boolean) ? noMatch : NO_EVENTS}
      renderItem={(event) => <EventRow showsSite event={event} onPress={openMeter(event)} />}
    />
  );
}
