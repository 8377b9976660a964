import { StyleSheet } from 'react-native';
import { Button, Divider, Icon, ListRow, Row, Stack, StatusPill, Text } from '../../shared/ui';
import { DELIVERY_LOOKS } from './deliveryLooks';
import { useRetryDeliveries } from './queries';

const CHANNELS = { app: 'In the app', mail: 'By mail' };

const OUTCOMES = {
  delivered: { name: 'checkmark-circle', tone: 'good' },
  pending: { name: 'time-outline', tone: 'brand' },
  failed: { name: 'close-circle', tone: 'danger' },
  skipped: { name: 'remove-circle-outline', tone: 'neutral' },
};

/** Who was reached and how, or why not, in the server's words. */
export function DeliveryCard({ runId, delivery }) {
  const { billId, tenantName, number, state, channels } = delivery;
  const retry = useRetryDeliveries(runId, [billId]);
  const { label, tone } = DELIVERY_LOOKS[state];
  return (
    <ListRow title={tenantName} subtitle={number} right={<StatusPill tone={tone} label={label} />}>
      <Divider />
      {channels.map(({ channel, to, state: outcome, detail }, index) => (
        <Row key={index} accessible style={styles.channel}>
          <Icon {...OUTCOMES[outcome]} />
          <Stack gap={2} style={styles.words}>
            <Text variant="label">{[CHANNELS[channel], to].filter(Boolean).join(' • ')}</Text>
            <Text variant="secondary">{detail}</Text>
          </Stack>
        </Row>
      ))}
      {channels.some((channel) => channel.state === 'failed') && (
        <Button
          compact
          variant="outline"
          icon="refresh"
          label="Retry"
          aria-label={`Retry ${tenantName}`}
          {...retry}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ channel: { alignItems: 'flex-start' }, words: { flex: 1 } });
