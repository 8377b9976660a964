import { IconBadge } from '../../shared/ui';
import { METER_KINDS } from './meterKinds';

export function MeterBadge({ kind, size }) {
  return <IconBadge icon={METER_KINDS[kind].icon} tone={METER_KINDS[kind].tone} size={size} />;
}
