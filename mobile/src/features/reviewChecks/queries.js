import { useRunChange } from '../../entities/billingRun/useRunChange';
import { countOf } from '../../shared/format';
import { acknowledgeChecks } from './requests';

export const useAcknowledgeCheck = (run, check) =>
  useRunChange(run.id, {
    request: () => acknowledgeChecks(run, { checkIds: [check.id] }),
    done: () => 'Warning acknowledged.',
  });

export function useAcknowledgeGroup(run, { kind, title, open }) {
  const warnings = countOf(open, 'warning');
  return useRunChange(run.id, {
    question: open > 1 && {
      title: `Acknowledge ${warnings}?`,
      message: `Your name is recorded against every open warning under “${title}”.`,
      confirmLabel: 'Acknowledge',
    },
    request: () => acknowledgeChecks(run, { kind }),
    done: () => `${warnings} acknowledged.`,
  });
}
