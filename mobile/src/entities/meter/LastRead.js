import { formatDateTime, formatQuantity } from '../../shared/format';
import { DetailRows } from '../../shared/ui';

export function LastRead({ meter: { register, registerAt, unit, multiplier } }) {
  const rows = [
    {
      label: 'Last read',
      value: register === null ? 'None yet' : formatQuantity(register, unit, 3),
    },
    registerAt && { label: 'Taken', value: formatDateTime(registerAt) },
    multiplier !== 1 && { label: 'Multiplier, applied for you', value: `× ${multiplier}` },
  ];
  return <DetailRows rows={rows} />;
}
