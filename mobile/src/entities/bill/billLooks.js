import dayjs from 'dayjs';
import { countOf } from '../../shared/format';
import { RUN_LOOKS } from '../billingRun/runLooks';
import { METER_KINDS } from '../meter/meterKinds';

/** The icon of the bill's utility, or a plain one where it has several or none. */
export const iconOf = ({ kinds }) => (kinds.length === 1 ? METER_KINDS[kinds[0]].icon : 'receipt');

export function operatorPillOf({ status, held }) {
  if (held) return { label: 'Held', tone: 'neutral' };
  const { label, tone } = RUN_LOOKS[status];
  return { label, tone };
}

/** The platform does not learn of payments, so a bill is never called paid or overdue. */
export function tenantPillOf({ total, dueOn }, today = dayjs()) {
  if (total < 0) return { label: 'In your favour', tone: 'good' };
  const days = dayjs(dueOn).diff(today.startOf('day'), 'day');
  if (total === 0 || days < 0) return { label: 'Issued', tone: 'neutral' };
  if (days === 0) return { label: 'Due today', tone: 'warning' };
  return { label: `Due in ${countOf(days, 'day')}`, tone: 'brand' };
}
