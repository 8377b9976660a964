import { countOf } from '#rules/formatNumbers';
import { totalUnit } from '#rules/units';
import { upstreamOf } from '../../metering/totals.js';
import { isLetWithin, measured, totalOfDays } from '../pricing/spans.js';
import { measure, nameOfMeter, nameOfSpan } from '../wording.js';
import {
  inCommonUnit,
  reaches,
  SUB_METERS_OVER,
  SUB_METERS_UNDER,
  threshold,
} from './thresholds.js';

const isLetBelow = (meter, span) =>
  meter.children.some((child) => isLetWithin(child, span) || isLetBelow(child, span));

/** Use that nobody pays for, through this meter or one above or below it. */
export function vacantUseChecks(meter, spans) {
  const isSupply = meter.children.length > 0 && meter.stays.length === 0;
  if (isSupply || meter.direction === 'export') return [];
  const unpaid = spans.filter(
    (span) =>
      !span.stay &&
      totalOfDays(span.days) !== 0 &&
      !upstreamOf(meter, (upstream) => isLetWithin(upstream, span)) &&
      !isLetBelow(meter, span),
  );
  const total = totalOfDays(unpaid.flatMap((span) => span.days));
  if (total === 0 || !reaches('noticeable', meter, total)) return [];
  const used = measure(measured(meter, total), meter.unit);
  const message = `${nameOfMeter(meter)} measured ${used} while vacant (${unpaid.map(nameOfSpan).join(', ')}). Nobody is billed for it.`;
  return [{ kind: 'vacant_use', meterId: meter.id, message }];
}

/** `totals` holds the month's stored total of each meter that has readings. */
export function subMeterChecks(totals) {
  const checks = [];
  for (const [parent, total] of totals) {
    const children = parent.children.filter((child) => child.direction === parent.direction);
    if (!children.some((child) => totals.has(child))) continue;
    const own = inCommonUnit(parent, total);
    const below = children.reduce(
      (sum, child) => sum + inCommonUnit(child, totals.get(child) ?? 0),
      0,
    );
    const agrees = below <= own * (1 + SUB_METERS_OVER) && below >= own * (1 - SUB_METERS_UNDER);
    if (agrees || Math.abs(below - own) < threshold('noticeable', parent)) continue;
    const unit = totalUnit(parent.unit);
    checks.push({
      kind: 'sub_meters',
      meterId: parent.id,
      message: `${nameOfMeter(parent)} measured ${measure(own, unit)}, but its ${countOf(children.length, 'sub-meter')} measured ${measure(below, unit)}.`,
    });
  }
  return checks;
}
