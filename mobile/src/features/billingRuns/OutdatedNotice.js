import { Notice } from '../../shared/ui';
import { useRecalculate } from './queries';

export function OutdatedNotice({ run }) {
  const recalculate = useRecalculate(run.id);
  if (run.status !== 'draft' || !(run.stale || run.outdated)) return null;
  return (
    <Notice
      tone="warning"
      title="This draft is out of date"
      message={
        run.stale
          ? 'Another run has billed an adjustment that it carries. Recalculate before you approve.'
          : 'Readings, stays or prices have changed since it was calculated.'
      }
      action={{ label: 'Recalculate now', ...recalculate }}
    />
  );
}
