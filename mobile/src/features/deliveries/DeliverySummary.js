import { countOf, formatNumber } from '../../shared/format';
import { ListRow } from '../../shared/ui';
import { DELIVERY_LOOKS, outcomesIn } from './deliveryLooks';

export function DeliverySummary({ run: { delivery, billCount }, onPress }) {
  const outcomes = outcomesIn(delivery);
  const { icon, tone } = DELIVERY_LOOKS[outcomes[0] ?? 'reached'];
  const tally = (outcome) =>
    `${formatNumber(delivery[outcome])} ${DELIVERY_LOOKS[outcome].label.toLowerCase()}`;
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={`${formatNumber(delivery.reached)} of ${countOf(billCount, 'tenant')} reached`}
      subtitle={[
        ...outcomes.filter((outcome) => outcome !== 'reached').map(tally),
        delivery.retryable > delivery.unreached && `${formatNumber(delivery.retryable)} to retry`,
      ]}
      onPress={onPress}
    />
  );
}
