export const DELIVERY_LOOKS = {
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-circle' },
  unreachable: { label: 'No contact', tone: 'warning', icon: 'person-remove' },
  pending: { label: 'Sending', tone: 'brand', icon: 'time' },
  reached: { label: 'Reached', tone: 'good', icon: 'checkmark-done' },
};

/** The states that some bill of the run is in, the worst first. */
export const statesIn = (delivery) =>
  Object.keys(DELIVERY_LOOKS).filter((state) => delivery[state] > 0);
