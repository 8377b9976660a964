import { indexBy } from '../support/collections.js';
import { digest } from './digest.js';
import { sumOfLines, toCents, withTax } from './pricing/lines.js';
import { rememberFor } from './remember.js';
import { figure, lengthIn, measure } from './wording.js';

const digestOfPrices = rememberFor((version) => digest(version.charges));

/** Adds a priced stay to `meters`: for each, the figures that explain a change. Money is in cents. */
export function addMakeUp(meters, { meter, spans }) {
  const { id, name, unit } = meter;
  // A meter's stays arrive together.
  if (meters.at(-1)?.id !== id) {
    meters.push({
      id,
      name,
      unit,
      days: 0,
      share: 0,
      used: 0,
      prices: '',
      day: 0,
      month: 0,
      use: 0,
    });
  }
  const makeUp = meters.at(-1);
  for (const { dayCount, share, used, version, lines } of spans) {
    makeUp.days += dayCount;
    makeUp.share += share;
    makeUp.used += used;
    const prices = version ? digestOfPrices(version) : '';
    if (!makeUp.prices.includes(prices)) makeUp.prices += prices;
    for (const line of lines)
      makeUp[line.kind === 'fixed' ? line.unit : 'use'] += toCents(line.amount);
  }
}

const centsOf = (makeUp) => (makeUp ? makeUp.day + makeUp.month + makeUp.use : 0);
const ratio = (now, before) => (before === 0 ? 1 : now / before);

// A cause is `[kind, cents, words]`; few need their words, so those are a function.
// Days first, at last time's use and prices; then use, at last time's prices; the rest is price.
function causesOnMeter(now, before) {
  const change = centsOf(now) - centsOf(before);
  if (!now) return [['meters', change, () => `${before.name} is no longer on the bill.`]];
  if (!before) return [['meters', change, () => `${now.name} was not on the last bill.`]];

  const length = ratio(now.share, before.share);
  const days = Math.round(
    (before.month + before.use) * (length - 1) + before.day * (ratio(now.days, before.days) - 1),
  );
  const useAtOldPrices =
    before.used === 0
      ? now.use - before.use * length
      : before.use * (now.used / before.used - length);
  const use = now.prices === before.prices ? change - days : Math.round(useAtOldPrices);

  const lengths = () => `${lengthIn(now.days, 'day')}, against ${figure(before.days)}`;
  const isJustRounding = now.prices === before.prices && days !== 0 && Math.abs(use) <= 1;
  return [
    ['days', isJustRounding ? change : days, () => `${now.name} is billed for ${lengths()}.`],
    ['use', isJustRounding ? 0 : use, () => `${now.name} ${howUseDiffers(now, before)}.`],
    ['price', change - days - use, () => `The prices for ${now.name} changed.`],
  ];
}

function howUseDiffers(now, before) {
  if (Math.abs(now.share - before.share) > 0.001 && now.days > 0 && before.days > 0) {
    const daily = measure(now.used / now.days, now.unit);
    return `measured ${daily} a day, against ${figure(before.used / before.days)}`;
  }
  if (now.used === before.used) return 'measured the same, at other times';
  return `measured ${measure(now.used, now.unit)}, against ${figure(before.used)}`;
}

function reasonsFor(now, before) {
  const [meters, earlier] = [now, before].map((each) => indexBy(each.meters, ({ id }) => id));
  const causes = [
    ...now.meters.flatMap((meter) => causesOnMeter(meter, earlier.get(meter.id))),
    ...before.meters.flatMap((meter) => (meters.has(meter.id) ? [] : causesOnMeter(null, meter))),
    [
      'adjustments',
      now.other - before.other,
      () => 'Adjustments, credits and one-off charges differ.',
    ],
    ['tax', now.tax - before.tax, () => `There is ${now.tax > before.tax ? 'more' : 'less'} tax.`],
  ];
  const reasons = new Map();
  for (const [kind, cents, words] of causes.sort((a, b) => Math.abs(b[1]) - Math.abs(a[1]))) {
    if (cents === 0) break;
    const largest = reasons.get(kind);
    if (largest) Object.assign(largest, { cents: largest.cents + cents, others: true });
    else reasons.set(kind, { kind, cents, message: words() });
  }
  return [...reasons.values()]
    .filter(({ cents }) => cents !== 0)
    .sort((a, b) => Math.abs(b.cents) - Math.abs(a.cents))
    .map(({ kind, cents, message, others }) => ({
      kind,
      amount: cents / 100,
      message: others ? `${message} Other meters changed too.` : message,
    }));
}

/**
 * Totals a bill's untaxed lines and sets it beside `previous`, the row of the tenant's last
 * issued bill. The reasons add up to the change exactly.
 */
export function totalAndCompare({ lines: untaxed, meters, currency, previous }) {
  const lines = withTax(untaxed, currency);
  const totalCents = toCents(sumOfLines(lines));
  const makeUp = {
    meters,
    other: toCents(sumOfLines(untaxed.filter((line) => line.stayIndex === null))),
    tax: totalCents - toCents(sumOfLines(untaxed)),
  };
  const comparison = previous && {
    billId: previous.id,
    period: previous.period,
    total: previous.totalCents / 100,
    change: (totalCents - previous.totalCents) / 100,
    reasons: reasonsFor(makeUp, JSON.parse(previous.makeUp)),
  };
  return { lines, totalCents, makeUp: JSON.stringify(makeUp), comparison: comparison ?? null };
}
