import { ListRow } from '../../shared/ui';
import { kindOf } from './meterKinds';
import { serialUnlessNamed } from './MeterRow';

/** Says which meter a form is about. */
export function MeterHeading({ meter, children }) {
  const { icon, tone } = kindOf(meter);
  const subtitle = [serialUnlessNamed(meter), meter.siteName, meter.buildingName];
  return (
    <ListRow icon={icon} tone={tone} title={meter.name} subtitle={subtitle}>
      {children}
    </ListRow>
  );
}
