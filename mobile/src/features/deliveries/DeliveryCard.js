import { StyleSheet } from 'react-native';
import { Button, Divider, Icon, ListRow, Row, Stack, StatusPill, Text } from '../../shared/ui';
import { DELIVERY_LOOKS } from './deliveryLooks';
import { useRetryDeliveries } from './queries';

const CHANNELS = { app: 'App', mail: 'Mail', push: 'Push' };

const ARRIVED = { name: 'checkmark-circle', tone: 'good' };

const STATE_ICONS = {
  seen: ARRIVED,
  sent: { name: 'ellipsis-horizontal-circle', tone: 'brand' },
  pending: { name: 'time-outline', tone: 'brand' },
  failed: { name: 'close-circle', tone: 'danger' },
  skipped: { name: 'remove-circle-outline', tone: 'neutral' },
};

// A notice that waits in the app, or sits with the push relay, has not reached anyone yet.
const iconOf = ({ channel, state }) =>
  channel === 'mail' && state === 'sent' ? ARRIVED : STATE_ICONS[state];

/** Who was reached and how, or why not, in the server's words. */
export function DeliveryCard({ runId, delivery, onInvite }) {
  const { billId, tenantName, number, outcome, retryable, deliveries } = delivery;
  const retry = useRetryDeliveries(runId, [billId]);
  const { label, tone } = DELIVERY_LOOKS[outcome];
  const hasNoAccount = deliveries.some(({ channel, to }) => channel === 'app' && to === null);
  const action = (verb, props) => (
    <Button
      compact
      variant="outline"
      label={verb}
      aria-label={`${verb} ${tenantName}`}
      grows
      {...props}
    />
  );
  return (
    <ListRow title={tenantName} subtitle={number} right={<StatusPill tone={tone} label={label} />}>
      <Divider />
      {deliveries.map(({ channel, to, state, detail }, index) => (
        <Row key={index} accessible style={styles.channel}>
          <Icon {...iconOf({ channel, state })} />
          <Stack gap={2} style={styles.words}>
            <Text variant="label">{[CHANNELS[channel], to].filter(Boolean).join(' • ')}</Text>
            <Text variant="secondary">{detail}</Text>
          </Stack>
        </Row>
      ))}
      {retryable && (
        <Row wrap>
          {hasNoAccount && action('Invite', { icon: 'person-add-outline', onPress: onInvite })}
          {action('Retry', { icon: 'refresh', ...retry })}
        </Row>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  channel: { alignItems: 'flex-start' },
  words: { flex: 1 },
});
