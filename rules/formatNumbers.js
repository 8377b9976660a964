import Big from 'big.js';

const UNKNOWN = '–';
const formatters = new Map();

// Not Intl, whose first use holds up the first screen while it loads its locales.
function plainDigits(size, maxDecimals) {
  if (!Number.isFinite(size)) return UNKNOWN;
  const rounded = new Big(size).round(maxDecimals, Big.roundHalfUp).toFixed();
  return rounded.replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

// Only plain `format` with digit options: Hermes on iOS lacks formatToParts and signDisplay.
function moneyDigits(size, maximumFractionDigits, currency) {
  const key = `${maximumFractionDigits} ${currency}`;
  if (!formatters.has(key)) {
    const style = currency && { style: 'currency', currency };
    const options = { minimumFractionDigits: 2, maximumFractionDigits, ...style };
    formatters.set(key, new Intl.NumberFormat('en', options));
  }
  return formatters.get(key).format(size);
}

function signed(value, digitsOf, ...options) {
  if (value == null) return UNKNOWN;
  const digits = digitsOf(Math.abs(value), ...options);
  return value < 0 && /[1-9]/.test(digits) ? `-${digits}` : digits;
}

export const formatNumber = (value, maxDecimals = 1) => signed(value, plainDigits, maxDecimals);

export const formatMoney = (amount, currency) => signed(amount, moneyDigits, 2, currency);

/** A unit price keeps its decimals, so that a reader can check quantity × price. */
export function formatPrice(price, currency) {
  const decimals = price == null ? 0 : (new Big(price).toFixed().split('.')[1]?.length ?? 0);
  return signed(price, moneyDigits, Math.min(Math.max(decimals, 2), 20), currency);
}

export const formatRate = (rate) => `${new Big(rate).times(100).toFixed()}%`;

export const formatUnit = (unit) => unit.replace('m3', 'm³');

function decimalsFor(value) {
  const size = Math.abs(value);
  if (size < 1) return 3;
  return size < 10 ? 2 : 1;
}

export function formatQuantity(value, unit, maxDecimals = decimalsFor(value)) {
  if (value == null) return UNKNOWN;
  return `${formatNumber(value, maxDecimals)} ${formatUnit(unit ?? '')}`.trim();
}

/** "+12%", or null where there is nothing to compare with. */
export function formatChange(now, before) {
  if (now == null || !before) return null;
  const percent = Math.round(((now - before) / Math.abs(before)) * 100);
  return `${percent > 0 ? '+' : ''}${formatNumber(percent, 0)}%`;
}

export const countOf = (count, one, many = `${one}s`) =>
  `${formatNumber(count, 0)} ${count === 1 ? one : many}`;
