import { formatQuantity } from '../../shared/format';
import { ListRow, StatusPill, Text } from '../../shared/ui';
import { describeConcern } from './concerns';
import { kindOf } from './meterKinds';
import { statusLook, usePresentMeter } from './presence';

const serialUnlessNamed = ({ name, serial }) => name !== serial && serial;

export function MeterRow({ meter: fetched, subtitle, onPress, children }) {
  const meter = usePresentMeter(fetched);
  const { icon, tone } = kindOf(meter);
  const status = statusLook(meter);
  const concern = describeConcern(meter);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={meter.name}
      subtitle={subtitle ?? [serialUnlessNamed(meter), meter.tenantName, meter.siteName]}
      value={meter.liveValue === null ? null : formatQuantity(meter.liveValue, meter.liveUnit)}
      right={<StatusPill tone={status.tone} label={status.label} />}
      onPress={onPress}
    >
      {concern && (
        <Text variant="secondary" tone={concern.tone}>
          {concern.text}
        </Text>
      )}
      {children}
    </ListRow>
  );
}
