import { PLACE_STATUSES } from '../../entities/site/siteLooks';
import { formatQuantity } from '../../shared/format';
import { FigureRow } from '../../shared/ui/FigureRow';

/** A site, building or floor: its status with the reason, its live load and its use today. */
export function PlaceRow({ place, icon, onPress }) {
  const { name, reason, counts, liveKw, todayKwh } = place;
  const { tone, label } = PLACE_STATUSES[place.status];
  const isLive = counts.missed < counts.counted;
  const load = counts.counted > 0 && formatQuantity(isLive ? liveKw : null, 'kW');
  const use = counts.measured > 0 && formatQuantity(todayKwh, 'kWh');
  const spoken = [name, `${label}: ${reason}`, isLive && `${load} now`, use && `${use} today`];
  return (
    <FigureRow
      testID="place-row"
      aria-label={spoken.filter(Boolean).join(', ')}
      icon={icon}
      title={name}
      status={{ tone, label: reason }}
      figure={load}
      lesser={use}
      onPress={onPress}
    />
  );
}
