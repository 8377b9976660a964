import { fetchRun } from '../billingRuns/requests';
import { STEP_REQUESTS } from './requests';
import { STEPS } from './steps';

const mayHaveArrived = (error) => error.kind === 'offline' || error.kind === 'server';

function alreadyTaken(step, run) {
  const { done } = STEPS[step];
  const by = run.history.find((entry) => entry.action === done)?.by;
  return `This run was already ${done}${by ? ` by ${by}` : ''}.`;
}

const reworded = (error, message) => Object.assign(error, { message });

/**
 * Asks for the step once. If the answer is lost or is a refusal for being out of order, it reads
 * the run to learn what happened, and never asks again by itself.
 */
export async function takeStep(step, run) {
  try {
    return await STEP_REQUESTS[step](run);
  } catch (error) {
    if (!mayHaveArrived(error) && error.code !== 'wrong_status') throw error;
    const latest = await fetchRun(run.id).catch(() => null);
    if (!mayHaveArrived(error)) throw latest ? reworded(error, alreadyTaken(step, latest)) : error;
    if (latest && latest.status !== run.status) return latest;
    // The server may still be working on it, so an unchanged run proves nothing.
    throw reworded(
      error,
      `${STEPS[step].label} was not confirmed. Check where the run stands, then try again: it cannot happen twice.`,
    );
  }
}
