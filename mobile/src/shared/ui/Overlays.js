import { ConfirmDialog } from './ConfirmDialog';
import { useQuestion } from './questionStore';
import { Toast } from './Toast';
import { useToast } from './toastStore';

// Apart from what it shows, so that the web build runs Animated and Modal at their first use.
export function Overlays() {
  const toast = useToast((state) => state.toast);
  const question = useQuestion((state) => state.question);
  return (
    <>
      {toast && <Toast toast={toast} />}
      {question && <ConfirmDialog question={question} />}
    </>
  );
}
