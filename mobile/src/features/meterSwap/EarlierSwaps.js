import { formatDateTime, formatQuantity } from '../../shared/format';
import { RemoveButton } from '../../shared/forms';
import { ListRow, Section, showToast } from '../../shared/ui';
import { useRemoveSwap, useSwaps } from './queries';

function SwapRow({ meter, swap }) {
  const when = formatDateTime(swap.at);
  const read = (value) => formatQuantity(value, meter.unit, 3);
  return (
    <ListRow
      title={when}
      subtitle={[`Old ${read(swap.closing)}`, `New ${read(swap.opening)}`]}
      right={
        <RemoveButton
          compact
          label="Remove"
          aria-label={`Remove the swap of ${when}`}
          question={{
            title: 'Remove this swap?',
            message: `Use around ${when} is worked out again as if the meter had not changed.`,
          }}
          removal={useRemoveSwap(meter.id, swap.id)}
          onRemoved={() => showToast('Swap removed.')}
        />
      }
    />
  );
}

export function EarlierSwaps({ meter }) {
  const swaps = useSwaps(meter.id).data?.items ?? [];
  if (swaps.length === 0) return null;
  return (
    <Section title="Already recorded">
      {swaps.map((swap) => (
        <SwapRow key={swap.id} meter={meter} swap={swap} />
      ))}
    </Section>
  );
}
