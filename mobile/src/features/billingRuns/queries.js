import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { billKeys } from '../../entities/bill/billKeys';
import { runKeys, showRun } from '../../entities/billingRun/runCache';
import { useRunChange } from '../../entities/billingRun/useRunChange';
import { usePagedQuery, useWhileVisible } from '../../shared/api/queryHelpers';
import { formatMoney } from '../../shared/format';
import { createRun, fetchRun, fetchRunBills, fetchRuns, recalculateRun } from './requests';

const WHILE_SENDING_MS = 3000;

/** There are twelve a year, so all are fetched and the status filter works offline. */
export const useRuns = () =>
  useQuery({
    queryKey: runKeys.list,
    queryFn: ({ signal }) => fetchRuns(signal),
    ...useWhileVisible(),
  });

/** Kept fresh, since another operator may move it on; closely while bills are going out. */
export function useRun(runId) {
  const { refetchInterval, ...whileVisible } = useWhileVisible();
  return useQuery({
    queryKey: runKeys.one(runId),
    queryFn: ({ signal }) => fetchRun(runId, signal),
    ...whileVisible,
    refetchInterval: ({ state }) =>
      refetchInterval && state.data?.delivery?.sending > 0 ? WHILE_SENDING_MS : refetchInterval,
  });
}

/** Each version and status of a run has its own list, so bills never lag the run above them. */
export function useRunBills(run, params) {
  return usePagedQuery({
    queryKey: billKeys.ofRun(run.id, { ...params, version: run.version, status: run.status }),
    fetchPage: (cursor, signal) => fetchRunBills(run.id, { ...params, cursor }, signal),
    placeholderData: keepPreviousData,
    meta: { persist: !params.search },
  });
}

export const useCreateRun = () =>
  useMutation({ mutationFn: createRun, onSuccess: showRun, meta: { silent: true } });

export const useRecalculate = (runId) =>
  useRunChange(runId, {
    request: () => recalculateRun(runId),
    done: (run) => `Recalculated. The total is ${formatMoney(run.total, run.currency)}.`,
  });
