import { BillingRunScreen } from '../../screens/billing/BillingRunScreen';
import { NewRunScreen } from '../../screens/billing/NewRunScreen';
import { RunBillsScreen } from '../../screens/billing/RunBillsScreen';
import { RunChecksScreen } from '../../screens/billing/RunChecksScreen';
import { RunDeliveriesScreen } from '../../screens/billing/RunDeliveriesScreen';
import { BillEntryScreen } from '../../screens/bills/BillEntryScreen';
import { BillPdfScreen } from '../../screens/bills/BillPdfScreen';
import { BillScreen } from '../../screens/bills/BillScreen';

const BOTH_ROLES = ['operator', 'tenant'];

export const billingScreens = [
  { name: 'NewRun', title: 'New run', component: NewRunScreen },
  { name: 'BillingRun', title: 'Billing run', component: BillingRunScreen },
  { name: 'RunChecks', title: 'Checks', component: RunChecksScreen },
  { name: 'RunBills', title: 'Bills', component: RunBillsScreen },
  { name: 'RunDeliveries', title: 'Deliveries', component: RunDeliveriesScreen },
  { name: 'BillEntry', title: 'Credit or charge', component: BillEntryScreen },
  { name: 'Bill', title: 'Bill', component: BillScreen, roles: BOTH_ROLES },
  { name: 'BillPdf', title: 'PDF', component: BillPdfScreen, roles: BOTH_ROLES },
];
