import { formatDateTime } from '../../shared/format';
import { ListRow, Text } from '../../shared/ui';
import { eventLook } from './eventLooks';

export function EventRow({ event, showsSite, onPress }) {
  const { label, icon, tone } = eventLook(event.type);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={label}
      subtitle={`${formatDateTime(event.at)}${showsSite ? `\n${event.siteName}` : ''}`}
      onPress={onPress}
    >
      <Text variant="secondary">{event.message}</Text>
    </ListRow>
  );
}
