const BOTH_ROLES = ['operator', 'tenant'];

export const billingScreens = [
  {
    name: 'NewRun',
    title: 'New run',
    load: () => require('../../screens/billing/NewRunScreen').NewRunScreen,
  },
  {
    name: 'BillingRun',
    title: 'Billing run',
    load: () => require('../../screens/billing/BillingRunScreen').BillingRunScreen,
  },
  {
    name: 'RunChecks',
    title: 'Checks',
    load: () => require('../../screens/billing/RunChecksScreen').RunChecksScreen,
  },
  {
    name: 'RunBills',
    title: 'Bills',
    load: () => require('../../screens/billing/RunBillsScreen').RunBillsScreen,
  },
  {
    name: 'RunDeliveries',
    title: 'Deliveries',
    load: () => require('../../screens/billing/RunDeliveriesScreen').RunDeliveriesScreen,
  },
  {
    name: 'BillEntry',
    title: 'Credit or charge',
    load: () => require('../../screens/bills/BillEntryScreen').BillEntryScreen,
  },
  {
    name: 'Bill',
    title: 'Bill',
    load: () => require('../../screens/bills/BillScreen').BillScreen,
    roles: BOTH_ROLES,
  },
  {
    name: 'BillPdf',
    title: 'PDF',
    load: () => require('../../screens/bills/BillPdfScreen').BillPdfScreen,
    roles: BOTH_ROLES,
  },
];
