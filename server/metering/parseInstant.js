import { dateOfDay, dayOfDate } from '../support/calendar.js';

const ISO_WITH_OFFSET =
  /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(?::\d\d(?:\.\d{1,9})?)?(?:Z|[+-]\d\d:?\d\d)$/i;

/** Epoch milliseconds, or NaN. */
export function parseInstant(text) {
  if (typeof text !== 'string' || !ISO_WITH_OFFSET.test(text)) return NaN;
  const instant = Date.parse(text);
  if (Number.isNaN(instant) || text.slice(8, 10) < '29') return instant;
  // Date.parse takes 30 February for a day in March.
  const date = text.slice(0, 10);
  return dateOfDay(dayOfDate(date)) === date ? instant : NaN;
}

/** The meters in a call mostly share their times, and often one after another. */
export function rememberingParser() {
  const known = new Map();
  let lastText;
  let instant = NaN;
  return (text) => {
    if (text === lastText) return instant;
    lastText = text;
    instant = known.get(text);
    if (instant === undefined) known.set(text, (instant = parseInstant(text)));
    return instant;
  };
}
