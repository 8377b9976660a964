import { StyleSheet } from 'react-native';
import { Button } from '../../shared/ui';
import { useHoldBill, useReleaseBill, useRemoveEntry } from './queries';

/** `bill` needs only its `id`, `runId`, `tenantName` and `held`. */
export function HoldButton({ bill, ...look }) {
  const hold = useHoldBill(bill);
  const release = useReleaseBill(bill);
  const action = bill.held
    ? { icon: 'play-circle-outline', label: 'Release bill', ...release }
    : { icon: 'pause-circle-outline', label: 'Hold bill', tone: 'warning', ...hold };
  return <Button variant="outline" {...look} {...action} />;
}

export function RemoveEntryButton({ bill, line }) {
  return (
    <Button
      compact
      variant="outline"
      tone="danger"
      label="Remove"
      aria-label={`Remove ${line.description}`}
      style={styles.start}
      {...useRemoveEntry(bill, line)}
    />
  );
}

const styles = StyleSheet.create({ start: { alignSelf: 'flex-start' } });
