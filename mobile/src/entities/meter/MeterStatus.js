import { StatusPill } from '../../shared/ui';
import { statusLook, usePresentMeter } from './presence';

export function MeterStatus({ meter }) {
  const { tone, label } = statusLook(usePresentMeter(meter));
  return <StatusPill tone={tone} label={label} />;
}
