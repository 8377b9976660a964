// How a bill is arranged and worded, so that the app and the PDF say the same.
import { formatDate, formatDateRange, formatDay, formatPeriod, formatTime } from './formatDates.js';
import { countOf, formatMoney, formatNumber, formatQuantity, formatRate } from './formatNumbers.js';
import { isIssued } from './runStates.js';

function withRateNoted(line) {
  const rate = line.taxRate ? `Taxed at ${formatRate(line.taxRate)}` : 'Not taxed';
  return { ...line, note: line.note ? `${line.note}. ${rate}` : rate };
}

/**
 * Every line once: under its stay, among the taxes, or with the adjustments and credits. Where
 * tax rates differ, each line's note says which covers it.
 */
export function sectionsOf({ stays, lines }) {
  const sections = { stays: stays.map((stay) => ({ stay, lines: [] })), others: [], taxes: [] };
  const rates = new Set(lines.filter(({ kind }) => kind !== 'tax').map(({ taxRate }) => taxRate));
  for (const line of lines) {
    if (line.kind === 'tax') sections.taxes.push(line);
    else
      (sections.stays[line.stayIndex]?.lines ?? sections.others).push(
        rates.size > 1 ? withRateNoted(line) : line,
      );
  }
  return sections;
}

/** A line's quantity with every decimal, so that quantity × price can be checked by hand. */
export const lineQuantity = ({ quantity, unit }) => {
  if (!unit) return formatNumber(quantity, 6);
  const isCount = unit === 'day' || unit === 'month';
  return formatQuantity(quantity, isCount && quantity !== 1 ? `${unit}s` : unit, 6);
};

export const taxLabel = (line, currency) =>
  `${line.description} of ${formatMoney(line.quantity, currency)}`;

const isMidnight = (iso) => formatTime(iso) === '00:00';

/** "1 Jul – 31 Jul 2024", with the times of a move that fell within a day. */
export function stayDates({ from, to, firstDay, lastDay }) {
  const moves = [
    !isMidnight(from) && `from ${formatTime(from)}`,
    !isMidnight(to) && `until ${formatTime(to)}`,
  ].filter(Boolean);
  const dates = formatDateRange(firstDay, lastDay);
  return moves.length > 0 ? `${dates} (${moves.join(', ')})` : dates;
}

/** The steps from the meter's dial to the quantity billed, as `{label, value}`. */
export function stayReads(stay) {
  const read = (label, register) =>
    register === null ? [] : [{ label, value: formatNumber(register, 3) }];
  const hasRegister = stay.opening !== null || stay.closing !== null;
  return [
    ...read('Opening read', stay.opening),
    ...stay.swaps.flatMap((swap) => [
      ...read(`Old meter, ${formatDay(swap.at)}`, swap.closing),
      ...read(`New meter, ${formatDay(swap.at)}`, swap.opening),
    ]),
    ...read('Closing read', stay.closing),
    ...(hasRegister || stay.multiplier !== 1
      ? [{ label: 'Multiplier', value: `× ${formatNumber(stay.multiplier, 6)}` }]
      : []),
    {
      label: stay.direction === 'export' ? 'Exported' : 'Used',
      value: formatQuantity(stay.used, stay.unit, 3),
    },
  ];
}

/** Sentences on what was not measured directly. */
export function stayCaveats({ estimated, missingHours, reset, wrappedAt, unit }) {
  const hours = Math.ceil(missingHours);
  const missing = hours < 48 ? countOf(hours, 'hour') : countOf(Math.round(hours / 24), 'day');
  return [
    estimated > 0 &&
      `${formatQuantity(estimated, unit, 3)} of this is estimated, by spreading use evenly between two reads.`,
    hours > 0 && `There are no readings for ${missing}. No use is charged for that time.`,
    reset && 'The meter’s count restarted, so use is not closing read less opening read.',
    wrappedAt && `The meter’s count reached ${formatNumber(wrappedAt, 3)} and went on from zero.`,
  ].filter(Boolean);
}

export function changeSentence({ period, change }, currency) {
  if (change === 0) return `The same as ${formatPeriod(period)}`;
  const direction = change > 0 ? 'more' : 'less';
  return `${formatMoney(Math.abs(change), currency)} ${direction} than ${formatPeriod(period)}`;
}

export const signedMoney = (amount, currency) =>
  `${amount > 0 ? '+' : ''}${formatMoney(amount, currency)}`;

export function paymentSentence({ total, currency, dueOn, number, issuer }) {
  if (total <= 0) return 'There is nothing to pay.';
  const amount = formatMoney(total, currency);
  if (!dueOn) return `${amount} will be due ${countOf(issuer.paymentDays, 'day')} after issue.`;
  return `Pay ${amount} by ${formatDate(dueOn)}, quoting ${number}.`;
}

/** Only letters, digits and dashes, so that it is safe in a header and on any disk. */
export function pdfFileName({ status, number, period }) {
  const name = isIssued(status) ? `invoice-${period}-${number}` : `draft-${period}`;
  return `${name.replace(/[^A-Za-z0-9]+/g, '-')}.pdf`;
}
