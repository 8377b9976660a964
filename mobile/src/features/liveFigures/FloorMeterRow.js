import { kindOf } from '../../entities/meter/meterKinds';
import { MeterRow } from '../../entities/meter/MeterRow';
import { countOf, formatQuantity } from '../../shared/format';
import { Text } from '../../shared/ui';

function shareInWords({ share, subMeters }) {
  const amounts = [
    share.liveKw !== null && formatQuantity(share.liveKw, 'kW'),
    formatQuantity(share.todayKwh, 'kWh'),
  ];
  return `Adds ${amounts.filter(Boolean).join(' and ')} here, after its ${countOf(subMeters, 'sub-meter')}.`;
}

/** Says why a meter's own reading is not what it adds to the floor, where the two differ. */
export function FloorMeterRow({ meter, onPress }) {
  return (
    <MeterRow
      meter={meter}
      subtitle={[meter.tenantName, !meter.share && kindOf(meter).label]}
      lesser={meter.todayUse !== null && formatQuantity(meter.todayUse, meter.unit)}
      onPress={onPress}
    >
      {meter.share && meter.subMeters > 0 && <Text variant="caption">{shareInWords(meter)}</Text>}
    </MeterRow>
  );
}
