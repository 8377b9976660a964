import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useOnline } from '../../shared/api/connection';
import { confirm, showToast } from '../../shared/ui';
import { doubtRun, showRun } from './runCache';

/**
 * One change to a run, for a button: `<Button label="…" {...change} />`. It waits for the server,
 * is disabled offline, and ignores taps until the last one has ended. `question` is a dialog to
 * agree to first; `done` is the toast, given the run as it now stands.
 */
export function useRunChange(runId, { request, question, done, doneTone = 'good' }) {
  const online = useOnline();
  // State would change a render too late for a double tap.
  const underWay = useRef(false);
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (send) => send(),
    onSuccess: showRun,
    onError: () => doubtRun(runId),
  });

  async function onPress() {
    if (underWay.current) return;
    underWay.current = true;
    if (!question || (await confirm(question))) {
      // This render's `request` carries the version that was on screen when the dialog opened.
      // The query client reports a failure.
      await mutateAsync(request).then(
        (run) => showToast(done(run), { tone: doneTone }),
        () => {},
      );
    }
    underWay.current = false;
  }

  return { onPress, busy: isPending, disabled: !online };
}
