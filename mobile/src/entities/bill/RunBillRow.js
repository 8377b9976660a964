import { lineQuantity, signedMoney } from '@emc/rules/billWording';
import { StyleSheet } from 'react-native';
import { countOf, formatChange, formatMoney } from '../../shared/format';
import { Divider, ListRow, Row, Stack, StatusPill, tabular, Text } from '../../shared/ui';
import { useCramped } from '../../shared/ui/useCramped';
import { iconOf, operatorPillOf } from './billLooks';
import { checkedTotal, MismatchPill } from './TotalMismatch';

const MOST_LINES = 4;

function changeOf({ total, previousTotal, change, currency }) {
  if (change === null) return 'First bill';
  if (change === 0) return 'No change';
  const share = formatChange(total, previousTotal);
  return `${signedMoney(change, currency)}${share ? `\u00a0(${share})` : ''}`;
}

function LineDigest({ lines, currency }) {
  const cramped = useCramped();
  const shown = lines.length > MOST_LINES ? lines.slice(0, MOST_LINES - 1) : lines;
  return (
    <Stack gap={2}>
      {shown.map((line, index) => (
        <Row key={index} gap="between" style={styles.line}>
          <Text variant="secondary" style={styles.description}>
            {line.description}
            {!cramped &&
              line.stayIndex !== null &&
              line.kind !== 'fixed' &&
              ` • ${lineQuantity(line)}`}
          </Text>
          <Text variant="secondary" style={tabular}>
            {formatMoney(line.amount, currency)}
          </Text>
        </Row>
      ))}
      {shown.length < lines.length && (
        <Text variant="secondary">and {countOf(lines.length - shown.length, 'more line')}</Text>
      )}
    </Stack>
  );
}

/** One tenant's total, its change from last month, and its lines. */
export function RunBillRow({ bill, onPress }) {
  const { shown, mismatch } = checkedTotal(bill);
  return (
    <ListRow
      icon={iconOf(bill)}
      title={bill.tenantName}
      subtitle={[bill.number, changeOf(bill)]}
      value={formatMoney(shown, bill.currency)}
      right={mismatch ? <MismatchPill /> : bill.held && <StatusPill {...operatorPillOf(bill)} />}
      onPress={onPress}
    >
      {bill.lines.length > 0 && (
        <>
          <Divider />
          <LineDigest lines={bill.lines} currency={bill.currency} />
        </>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' }, description: { flex: 1 } });
