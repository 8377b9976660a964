import { isIssued } from '@emc/rules/runStates';

/** The server decides this too. The app checks again, so that one fault cannot leak a bill. */
export const maySee = (user, bill) =>
  user.role === 'operator' || (bill.tenantId === user.tenantId && isIssued(bill.status));
