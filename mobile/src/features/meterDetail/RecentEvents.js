import { EventRow } from '../../entities/event/EventRow';
import { Card, Text } from '../../shared/ui';

export function RecentEvents({ events }) {
  if (events.length > 0) return events.map((event) => <EventRow key={event.id} event={event} />);
  return (
    <Card>
      <Text variant="secondary">No events for this meter.</Text>
    </Card>
  );
}
