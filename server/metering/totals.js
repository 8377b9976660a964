/** Whether a meter counts towards kW and kWh. */
export const isConsumption = (meter) => meter.kind === 'electric' && meter.direction !== 'export';

/** The nearest meter upstream that passes `test`. */
export function upstreamOf(meter, test) {
  let upstream = meter.parent;
  while (upstream && !test(upstream)) upstream = upstream.parent;
  return upstream;
}

/**
 * For each meter whose value is known, that value less what its sub-meters measured. Any grouping
 * of these adds up, and a parent that is silent leaves its sub-meters to count in its place.
 */
export function ownShares(meters, valueOf) {
  const values = new Map();
  for (const meter of meters) {
    const value = valueOf(meter);
    if (value != null) values.set(meter, value);
  }
  const shares = new Map(values);
  for (const [meter, value] of values) {
    const upstream = upstreamOf(meter, (each) => values.has(each));
    if (upstream) shares.set(upstream, shares.get(upstream) - value);
  }
  return shares;
}
