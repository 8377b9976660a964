import { useQuery } from '@tanstack/react-query';
import { billKeys } from '../../entities/bill/billKeys';
import { ApiError } from '../../shared/api/errors';
import { usePagedQuery, useWhileVisible } from '../../shared/api/queryHelpers';
import { useUser } from '../../shared/auth';
import { maySee } from './maySee';
import { fetchBill, fetchOwnBills } from './requests';

// Bills are filtered as they arrive, so that another's is neither shown nor stored.

export function useOwnBills() {
  const user = useUser();
  return usePagedQuery({
    queryKey: billKeys.own,
    async fetchPage(cursor, signal) {
      const page = await fetchOwnBills(cursor, signal);
      return { ...page, items: page.items.filter((bill) => maySee(user, bill)) };
    },
    ...useWhileVisible(),
  });
}

export function useBill(billId) {
  const user = useUser();
  return useQuery({
    queryKey: billKeys.one(billId),
    async queryFn({ signal }) {
      const bill = await fetchBill(billId, signal);
      if (!maySee(user, bill)) throw new ApiError({ status: 404 });
      return bill;
    },
    ...useWhileVisible(false),
  });
}
