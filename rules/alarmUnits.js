import { liveUnit } from './units.js';

/** One meter is either offline or not, so such a rule has nothing to compare. */
export const hasThreshold = ({ metric, scopeType }) => metric !== 'offline' || scopeType === 'site';

/** The unit of a rule's threshold. `meterUnit` is that of the meter it watches, if it watches one. */
export function thresholdUnit(metric, meterUnit = 'kWh') {
  if (metric === 'offline') return 'meters';
  return metric === 'power' ? liveUnit(meterUnit) : meterUnit;
}
