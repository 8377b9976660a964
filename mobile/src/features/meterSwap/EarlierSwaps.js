import { useOnline } from '../../shared/api/connection';
import { formatDateTime, formatQuantity } from '../../shared/format';
import { Button, confirm, ListRow, Section, showToast } from '../../shared/ui';
import { useRemoveSwap, useSwaps } from './queries';

export function EarlierSwaps({ meter }) {
  const online = useOnline();
  const swaps = useSwaps(meter.id).data?.items ?? [];
  const remove = useRemoveSwap(meter.id);
  const read = (value) => formatQuantity(value, meter.unit, 3);

  async function askToRemove({ id, at }) {
    const agreed = await confirm({
      title: 'Remove this swap?',
      message: `Use around ${formatDateTime(at)} is worked out again as if the meter had not changed.`,
      confirmLabel: 'Remove',
      tone: 'danger',
    });
    if (agreed) remove.mutate(id, { onSuccess: () => showToast('Swap removed.') });
  }

  if (swaps.length === 0) return null;
  return (
    <Section title="Already recorded">
      {swaps.map((swap) => (
        <ListRow
          key={swap.id}
          title={formatDateTime(swap.at)}
          subtitle={[`Old ${read(swap.closing)}`, `New ${read(swap.opening)}`]}
          right={
            <Button
              compact
              variant="outline"
              tone="danger"
              label="Remove"
              aria-label={`Remove the swap of ${formatDateTime(swap.at)}`}
              disabled={!online || remove.isPending}
              onPress={() => askToRemove(swap)}
            />
          }
        />
      ))}
    </Section>
  );
}
