import { IconBadge } from '../../shared/ui';
import { SITE_ICONS } from './siteLooks';

export function SiteBadge({ type, size }) {
  return <IconBadge icon={SITE_ICONS[type]} size={size} />;
}
