/** The button for each form that corrects a meter's records, by the form's screen. */
export const CORRECTIONS = {
  HandRead: { label: 'Enter a hand read', icon: 'create-outline' },
  MeterSwap: { label: 'Record a meter swap', icon: 'swap-horizontal' },
  Occupancy: { label: 'Move a tenant in or out', icon: 'people-outline' },
};
