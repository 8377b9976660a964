import { RemoveButton } from '../../shared/forms';
import { useDeleteRule } from './queries';

export function DeleteRuleButton({ rule, onDeleted }) {
  return (
    <RemoveButton
      icon="trash"
      label="Delete rule"
      question={{
        title: `Delete “${rule.name}”?`,
        message: 'Any alarm it has raised is cleared. Its events stay in the history.',
        confirmLabel: 'Delete',
      }}
      removal={useDeleteRule(rule.id)}
      onRemoved={onDeleted}
    />
  );
}
