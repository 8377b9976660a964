import { kindOf } from '../../entities/meter/meterKinds';
import {
  formatAgo,
  formatDate,
  formatDateTime,
  formatNumber,
  formatQuantity,
} from '../../shared/format';
import { Card, DetailRows } from '../../shared/ui';

export function MeterFacts({ meter }) {
  const { lastSeen, stay, register, multiplier, gateway, parent, subMeters } = meter;
  const seen = lastSeen && `${formatDateTime(lastSeen)} (${formatAgo(lastSeen, meter.serverNow)})`;
  return (
    <Card>
      <DetailRows
        rows={[
          { label: 'Meter ID', value: meter.serial },
          { label: 'Type', value: kindOf(meter).label },
          { label: 'Last seen', value: seen ?? 'Never' },
          register !== null && {
            label: 'Register',
            value: formatQuantity(register, meter.unit, 3),
          },
          multiplier !== 1 && { label: 'Multiplier', value: `× ${formatNumber(multiplier, 6)}` },
          { label: 'Tenant', value: meter.tenantName ?? 'None' },
          stay && { label: 'Moved in', value: formatDate(stay.from) },
          parent && { label: 'Fed by', value: parent.name },
          subMeters > 0 && { label: 'Sub-meters', value: formatNumber(subMeters) },
          gateway && { label: 'Gateway', value: gateway },
        ]}
      />
    </Card>
  );
}
