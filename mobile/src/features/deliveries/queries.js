import { keepPreviousData } from '@tanstack/react-query';
import { runKeys } from '../../entities/billingRun/runCache';
import { useRunChange } from '../../entities/billingRun/useRunChange';
import { usePagedQuery, useWhileVisible } from '../../shared/api/queryHelpers';
import { fetchDeliveries, retryDeliveries } from './requests';

/** `counts` are the run's. Whenever they move, the list is fetched again to agree with them. */
export const useDeliveries = (runId, { outcome, counts }) =>
  usePagedQuery({
    queryKey: [...runKeys.deliveries(runId), { outcome, counts }],
    fetchPage: (cursor, signal) => fetchDeliveries(runId, { outcome, cursor }, signal),
    placeholderData: keepPreviousData,
    ...useWhileVisible(),
  });

export const useRetryDeliveries = (runId, billIds) =>
  useRunChange(runId, {
    request: () => retryDeliveries(runId, billIds),
    done: ({ delivery }) =>
      delivery.sending > 0
        ? 'Sending again.'
        : 'Tried again. The list shows where each one stands.',
    doneTone: 'brand',
  });
