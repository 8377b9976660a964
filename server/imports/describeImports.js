import { countOf, formatNumber } from '#rules/formatNumbers';
import { describeChanges } from '../estate/describeChanges.js';

const MOST_GAPS = 5;
const SKIPPED = {
  text: (count) => countOf(count, 'title or footer row'),
  empty: (count) => `${countOf(count, 'row')} with an empty cell`,
  filtered: (count) => `${countOf(count, 'row')} outside --where`,
  repeated: (count) => countOf(count, 'repeated row'),
  zeros: (count) => `${countOf(count, 'zero')} taken as "no reading" (--zeros keep counts them)`,
};

const label = (iso) => iso.slice(0, 16).replace('T', ' ');
const span = ({ from, to }) => `${label(from)} to ${label(to)}`;

function describeGaps(gaps) {
  if (gaps.length === 0) return ['Gaps: none'];
  const more = gaps.length > MOST_GAPS ? ['  … (--json lists them all)'] : [];
  const first = gaps.slice(0, MOST_GAPS).map((gap) => `  ${span(gap)}`);
  return [`Gaps: ${formatNumber(gaps.length)}`, ...first, ...more];
}

function describeSkipped(skipped) {
  const parts = Object.entries(skipped).filter(([, count]) => count > 0);
  return `Skipped: ${parts.map(([why, count]) => SKIPPED[why](count)).join(', ') || 'nothing'}`;
}

export function describeReadings(result) {
  const { meter, dryRun, accepted, duplicates, total, unit, multiplier, months } = result;
  const verb = dryRun ? 'Dry run: would store' : 'Stored';
  const known = duplicates > 0 ? ` (${formatNumber(duplicates)} more were there already)` : '';
  const multiplied = multiplier === 1 ? '' : `, after the multiplier of ${multiplier}`;
  return [
    `${verb} ${countOf(accepted, 'reading')} for ${meter}${known}.`,
    `Range: ${span(result)}, site time`,
    `Total: ${formatNumber(total, 6)} ${unit}${multiplied}`,
    ...(months.length > 1 ? months : []).map(
      (one) => `  ${one.period}  ${formatNumber(one.total, 6)}`,
    ),
    ...describeGaps(result.gaps),
    describeSkipped(result.skipped),
    ...result.notes,
  ].join('\n');
}

export function describeMeters(result) {
  const { rows, skipped, ignoredColumns } = result;
  return [
    `Read ${countOf(rows, 'row')}.`,
    describeChanges(result),
    describeSkipped(skipped),
    ...(ignoredColumns.length > 0 ? [`Columns not used: ${ignoredColumns.join(', ')}`] : []),
  ].join('\n');
}
