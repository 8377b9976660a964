const idIn = (value) => (typeof value === 'string' && value ? value : null);

/** The `[screen, params]` that a notice leads to for this role, or null. */
export function destinationOf(data, role) {
  const [billId, meterId] = [idIn(data.billId), idIn(data.meterId)];
  if (billId) return ['Bill', { billId }];
  if (meterId) return [role === 'operator' ? 'Device' : 'Usage', { meterId }];
  return null;
}
