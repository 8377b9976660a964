import { sumAmounts } from '@emc/rules/money';
import { checkedTotal, MismatchNotice } from '../../entities/bill/TotalMismatch';

/** Compares the run's total with its bills, once `bills` holds all of them and is up to date. */
export function RunMismatch({ run, bills }) {
  if (!bills.data || bills.hasNextPage || bills.isPlaceholderData || bills.isFetching) return null;
  const counted = bills.data.items.filter((bill) => !bill.held);
  return (
    <MismatchNotice
      parts="bills"
      shown={sumAmounts(counted.map((bill) => checkedTotal(bill).shown))}
      stated={run.total}
      currency={run.currency}
      advice="Refresh, and check the bills if it stays."
    />
  );
}
