import { formatDate, formatMoney, formatPeriod } from '../../shared/format';
import { ListRow, StatusPill } from '../../shared/ui';
import { iconOf, tenantPillOf } from './billLooks';
import { checkedTotal, MismatchPill } from './TotalMismatch';

export function OwnBillRow({ bill, onPress }) {
  const { shown, mismatch } = checkedTotal(bill);
  return (
    <ListRow
      icon={iconOf(bill)}
      title={formatPeriod(bill.period)}
      subtitle={bill.total > 0 ? `Due ${formatDate(bill.dueOn)}` : 'Nothing to pay'}
      value={formatMoney(shown, bill.currency)}
      right={mismatch ? <MismatchPill /> : <StatusPill {...tenantPillOf(bill)} />}
      onPress={onPress}
    />
  );
}
