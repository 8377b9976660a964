import { keepPreviousData } from '@tanstack/react-query';
import { runKeys } from '../../entities/billingRun/runCache';
import { useRunChange } from '../../entities/billingRun/useRunChange';
import { usePagedQuery, useWhileVisible } from '../../shared/api/queryHelpers';
import { countOf } from '../../shared/format';
import { fetchDeliveries, retryDeliveries } from './requests';

const EVERY_MS = 5000;

export const useDeliveries = (runId, state) =>
  usePagedQuery({
    queryKey: [...runKeys.deliveries(runId), { state }],
    fetchPage: (cursor, signal) => fetchDeliveries(runId, { state, cursor }, signal),
    placeholderData: keepPreviousData,
    ...useWhileVisible(EVERY_MS),
  });

function outcomeOfRetry({ delivery: { pending, failed, unreachable } }) {
  if (pending > 0) return `Trying ${countOf(pending, 'tenant')} again.`;
  const left = failed + unreachable;
  return left > 0 ? `Tried again. ${countOf(left, 'tenant')} not reached.` : 'Tried again.';
}

export const useRetryDeliveries = (runId, billIds) =>
  useRunChange(runId, { request: () => retryDeliveries(runId, billIds), done: outcomeOfRetry });
