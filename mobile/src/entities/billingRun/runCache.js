import { queryClient } from '../../shared/api/queryClient';
import { billKeys } from '../bill/billKeys';

export const runKeys = {
  list: ['billingRuns', 'list'],
  one: (runId) => ['billingRuns', 'one', runId],
  deliveries: (runId) => ['billingRuns', 'deliveries', runId],
};

const followersOf = (runId) => [runKeys.list, runKeys.deliveries(runId), billKeys.all];

const refresh = (keys) => keys.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));

/** Every change to a run answers with the run. That answer is shown, never a guess at it. */
export async function showRun(run) {
  // An older request still under way would put the previous state back.
  await queryClient.cancelQueries({ queryKey: runKeys.one(run.id) });
  queryClient.setQueryData(runKeys.one(run.id), run);
  refresh(followersOf(run.id));
}

/** After a refusal or a lost reply, what is on screen may no longer be the run. */
export const doubtRun = (runId) => refresh([runKeys.one(runId), ...followersOf(runId)]);
