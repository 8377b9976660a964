import { useRunChange } from '../../entities/billingRun/useRunChange';
import { questionBefore, toastAfter } from './steps';
import { takeStep } from './takeStep';

export const useStep = (step, run) =>
  useRunChange(run.id, {
    question: questionBefore(step, run),
    request: () => takeStep(step, run),
    done: (latest) => toastAfter(step, latest),
  });
