import { ListRow } from '../../shared/ui';
import { kindOf } from './meterKinds';
import { serialUnlessNamed } from './MeterRow';

/** Says which meter a form is about. */
export function MeterHeading({ meter, children }) {
  const subtitle = [serialUnlessNamed(meter), meter.siteName, meter.buildingName];
  return (
    <ListRow icon={kindOf(meter).icon} title={meter.name} subtitle={subtitle}>
      {children}
    </ListRow>
  );
}
