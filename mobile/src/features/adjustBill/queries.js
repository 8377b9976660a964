import { useMutation } from '@tanstack/react-query';
import { getRandomValues } from 'expo-crypto';
import { useState } from 'react';
import { doubtRun, showRun } from '../../entities/billingRun/runCache';
import { useRunChange } from '../../entities/billingRun/useRunChange';
import { addEntry, holdBill, releaseBill, removeEntry } from './requests';

export const useHoldBill = ({ runId, id, tenantName }) =>
  useRunChange(runId, {
    question: {
      title: 'Hold this bill?',
      message: `${tenantName} gets no bill in this run, and the amount is carried to a later one. You can release it until you approve.`,
      confirmLabel: 'Hold',
      tone: 'warning',
    },
    request: () => holdBill(runId, id),
    done: () => 'Bill held.',
  });

export const useReleaseBill = ({ runId, id }) =>
  useRunChange(runId, {
    request: () => releaseBill(runId, id),
    done: () => 'The bill is back in the run.',
  });

export const useRemoveEntry = ({ runId, id }, line) =>
  useRunChange(runId, {
    question: {
      title: `Remove this ${line.kind}?`,
      message: line.description,
      confirmLabel: 'Remove',
      tone: 'danger',
    },
    request: () => removeEntry(runId, id, line.entryId),
    done: () => 'Removed from the bill.',
  });

export function useAddEntry({ runId, id }) {
  // The server adds one entry for a key, so saving again after a lost reply cannot credit twice.
  const [key] = useState(() => getRandomValues(new Uint8Array(16)).join('-'));
  return useMutation({
    mutationFn: (entry) => addEntry(runId, id, { ...entry, key }),
    onSuccess: showRun,
    onError: () => doubtRun(runId),
    meta: { silent: true },
  });
}
