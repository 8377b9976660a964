export function fixedCharge({ name, price, per = 'month' }, { dayCount, share }) {
  const quantity = per === 'day' ? dayCount : share;
  return [{ description: name, quantity, unit: per, unitPrice: price }];
}
