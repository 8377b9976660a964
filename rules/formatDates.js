// The server writes times with the site's offset, so a site-local label is a slice of the text.
// Hermes cannot be trusted to convert between zones.
const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

const yearOf = (iso) => iso.slice(0, 4);
const monthOf = (iso) => MONTHS[Number(iso.slice(5, 7)) - 1];

export const formatMonth = (iso) => monthOf(iso).slice(0, 3);
export const formatDay = (iso) => `${Number(iso.slice(8, 10))} ${formatMonth(iso)}`;
export const formatDate = (iso) => `${formatDay(iso)} ${yearOf(iso)}`;
export const formatTime = (iso) => iso.slice(11, 16);
export const formatDateTime = (iso) => `${formatDate(iso)}, ${formatTime(iso)}`;
export const formatPeriod = (period) => `${monthOf(period)} ${yearOf(period)}`;

export function formatDateRange(first, last) {
  if (first.slice(0, 10) === last.slice(0, 10)) return formatDate(first);
  const start = yearOf(first) === yearOf(last) ? formatDay(first) : formatDate(first);
  return `${start} – ${formatDate(last)}`;
}
