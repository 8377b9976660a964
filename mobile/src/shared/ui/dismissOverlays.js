import { answerQuestion } from './questionStore';
import { hideToast } from './toastStore';

/** Hides the toast and declines an open question, so that neither stays over the lock screen. */
export function dismissOverlays() {
  hideToast();
  answerQuestion(false);
}
