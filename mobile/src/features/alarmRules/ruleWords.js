import { hasThreshold, thresholdUnit } from '@emc/rules/alarmUnits';
import { formatQuantity } from '../../shared/format';

export const SCOPE_LABELS = { site: 'Site', meter: 'Meter' };
export const METRIC_LABELS = { power: 'Power', consumption: 'Consumption', offline: 'Offline' };
export const OPERATOR_LABELS = { gt: 'Above', lt: 'Below' };

export const METRIC_ICONS = { power: 'flash', consumption: 'bar-chart', offline: 'cloud-offline' };

export const METRIC_HINTS = {
  site: {
    power: 'The live electric load of the whole site.',
    consumption: 'Electricity used at the site since midnight.',
    offline: 'How many of the site’s meters are offline.',
  },
  meter: {
    power: 'The live load, or the flow of a water or gas meter.',
    consumption: 'Used since midnight at the meter’s site.',
    offline: 'A meter is offline after 15 minutes without a reading.',
  },
};

export const optionsOf = (labels) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

/** Such as "Above 50 kW for 5 min". */
export function describeCondition(rule) {
  const { metric, op, threshold, meterUnit, durationMin } = rule;
  const unit = thresholdUnit(metric, meterUnit);
  const suffix = { power: '', consumption: ' in a day', offline: ' offline' }[metric];
  const condition = hasThreshold(rule)
    ? `${OPERATOR_LABELS[op]} ${formatQuantity(threshold, unit, 3)}${suffix}`
    : 'Offline';
  return durationMin > 0 ? `${condition} for ${durationMin} min` : condition;
}
