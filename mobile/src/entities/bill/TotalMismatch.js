import { totalOfLines, totalsMismatch } from '@emc/rules/money';
import { formatMoney } from '../../shared/format';
import { Notice, StatusPill } from '../../shared/ui';

const TITLE = 'Total mismatch';

/** The app shows the total that it works out from the lines, and flags a server that disagrees. */
export function checkedTotal(bill) {
  const shown = totalOfLines(bill.lines);
  return { shown, mismatch: totalsMismatch(shown, bill.total) };
}

export const MismatchPill = () => <StatusPill tone="danger" label={TITLE} />;

export function MismatchNotice({ parts, shown, stated, currency, advice }) {
  if (!totalsMismatch(shown, stated)) return null;
  const money = (amount) => formatMoney(amount, currency);
  return (
    <Notice
      tone="danger"
      title={TITLE}
      message={`The ${parts} add up to ${money(shown)}, but the server’s total is ${money(stated)}. ${advice}`}
    />
  );
}
