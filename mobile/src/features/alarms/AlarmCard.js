import { severityLook } from '../../entities/alarm/severities';
import { useOnline } from '../../shared/api/connection';
import { formatDateTime } from '../../shared/format';
import { Button, ListRow, Row, StatusPill, Text } from '../../shared/ui';
import { useAcknowledge } from './queries';

export function AlarmCard({ alarm, onOpenMeter }) {
  const online = useOnline();
  const acknowledge = useAcknowledge();
  const { label, icon, tone } = severityLook(alarm.severity);
  const isActive = alarm.state === 'active';
  const isOutage = alarm.kind === 'outage';
  return (
    <ListRow
      icon={isOutage ? 'cloud-offline' : icon}
      tone={isActive ? tone : 'neutral'}
      title={alarm.name}
      subtitle={formatDateTime(alarm.raisedAt)}
      right={<StatusPill tone={tone} label={isOutage ? 'Outage' : label} />}
    >
      <Text variant="secondary">
        {alarm.message}
        {isActive ? '' : ` Acknowledged by ${alarm.acknowledgedBy}.`}
      </Text>
      <Row wrap>
        <Button
          compact
          variant="outline"
          label="View meter"
          aria-label={`View meter ${alarm.meterName}`}
          grows
          onPress={onOpenMeter}
        />
        {isActive && (
          <Button
            compact
            label="Acknowledge"
            aria-label={`Acknowledge ${alarm.name}`}
            busy={acknowledge.isPending}
            disabled={!online}
            grows
            onPress={() => acknowledge.mutate([alarm])}
          />
        )}
      </Row>
    </ListRow>
  );
}
