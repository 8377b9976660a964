import { create } from 'zustand';

export const useQuestion = create(() => ({ question: null }));

export function answerQuestion(agreed) {
  const { question } = useQuestion.getState();
  useQuestion.setState({ question: null });
  question?.resolve(agreed);
}

/** Asks before something final. A question that is still open counts as declined. */
export function confirm(wording) {
  answerQuestion(false);
  return new Promise((resolve) => useQuestion.setState({ question: { ...wording, resolve } }));
}
