import { formatQuantity } from '../../shared/format';
import { FigureRow } from '../../shared/ui/FigureRow';
import { describeStatus } from './concerns';
import { kindOf } from './meterKinds';
import { usePresentMeter } from './presence';

export const serialUnlessNamed = ({ name, serial }) => name !== serial && serial;

export function MeterRow({ meter: fetched, subtitle, ...row }) {
  const meter = usePresentMeter(fetched);
  return (
    <FigureRow
      testID="meter-row"
      icon={kindOf(meter).icon}
      title={meter.name}
      subtitle={subtitle ?? [serialUnlessNamed(meter), meter.tenantName, meter.siteName]}
      status={describeStatus(meter)}
      figure={meter.liveValue !== null && formatQuantity(meter.liveValue, meter.liveUnit)}
      {...row}
    />
  );
}
