export const DELIVERY_LOOKS = {
  unreached: { label: 'Not reached', tone: 'danger', icon: 'alert-circle' },
  sending: { label: 'Sending', tone: 'brand', icon: 'time' },
  unopened: { label: 'Not seen yet', tone: 'warning', icon: 'mail-unread' },
  reached: { label: 'Reached', tone: 'good', icon: 'checkmark-done' },
};

/** The outcomes that some bill of the run has, the worst first. */
export const outcomesIn = (counts) =>
  Object.keys(DELIVERY_LOOKS).filter((outcome) => counts[outcome] > 0);
