import { Toast } from './Toast';
import { useToast } from './toastStore';

// Apart from Toast, so that the web build loads Animated for the first toast and not at launch.
export function ToastHost() {
  const toast = useToast((state) => state.toast);
  return toast && <Toast toast={toast} />;
}
