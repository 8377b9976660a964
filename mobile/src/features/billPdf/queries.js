import { pdfFileName } from '@emc/rules/billWording';
import { isIssued } from '@emc/rules/runStates';
import { useQuery } from '@tanstack/react-query';
import { billKeys } from '../../entities/bill/billKeys';
import { keptOrFetched } from '../../shared/files/keptFiles';
import { fetchPdf } from './requests';

/** The PDF as `{name, type, bytes}`. A published bill's is kept; a draft's is always made afresh. */
export function useBillPdf(bill) {
  const isFinal = isIssued(bill.status);
  return useQuery({
    queryKey: billKeys.pdf(bill.id, isFinal),
    async queryFn({ signal }) {
      const fetchBytes = () => fetchPdf(bill.id, signal);
      const bytes = await (isFinal ? keptOrFetched(`${bill.id}.pdf`, fetchBytes) : fetchBytes());
      return { name: pdfFileName(bill), type: 'application/pdf', bytes };
    },
    staleTime: Infinity,
    gcTime: isFinal ? Infinity : 0,
    meta: { persist: false },
  });
}
