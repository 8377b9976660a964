import { countOf, formatNumber } from '../../shared/format';
import { ListRow } from '../../shared/ui';
import { DELIVERY_LOOKS, statesIn } from './deliveryLooks';

const UNREACHED = { failed: 'failed', unreachable: 'with no contact', pending: 'still sending' };

export function DeliverySummary({ run: { delivery, billCount }, onPress }) {
  const states = statesIn(delivery);
  const { icon, tone } = DELIVERY_LOOKS[states[0] ?? 'reached'];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={`${formatNumber(delivery.reached)} of ${countOf(billCount, 'tenant')} reached`}
      subtitle={states.map(
        (state) => UNREACHED[state] && `${formatNumber(delivery[state])} ${UNREACHED[state]}`,
      )}
      onPress={onPress}
    />
  );
}
