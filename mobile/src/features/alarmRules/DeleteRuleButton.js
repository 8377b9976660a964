import { useOnline } from '../../shared/api/connection';
import { Button, confirm } from '../../shared/ui';
import { useDeleteRule } from './queries';

export function DeleteRuleButton({ rule, onDeleted }) {
  const online = useOnline();
  const deletion = useDeleteRule(rule.id);

  async function askAndDelete() {
    const agreed = await confirm({
      title: `Delete “${rule.name}”?`,
      message: 'Any alarm it has raised is cleared. Its events stay in the history.',
      confirmLabel: 'Delete',
      tone: 'danger',
    });
    if (agreed) deletion.mutate(undefined, { onSuccess: onDeleted });
  }

  return (
    <Button
      variant="outline"
      tone="danger"
      icon="trash"
      label="Delete rule"
      busy={deletion.isPending}
      disabled={!online}
      onPress={askAndDelete}
    />
  );
}
