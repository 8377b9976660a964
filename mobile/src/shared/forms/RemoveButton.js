import { useOnline } from '../api/connection';
import { Button, confirm } from '../ui';

/** Asks the `question`, then runs the `removal`, a mutation. It needs a connection. */
export function RemoveButton({ question, removal, onRemoved, ...button }) {
  const online = useOnline();
  async function askAndRemove() {
    const agreed = await confirm({ confirmLabel: 'Remove', tone: 'danger', ...question });
    if (agreed) removal.mutate(undefined, { onSuccess: onRemoved });
  }
  return (
    <Button
      variant="outline"
      tone="danger"
      busy={removal.isPending}
      disabled={!online}
      onPress={askAndRemove}
      {...button}
    />
  );
}
