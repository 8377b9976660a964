// Pages and days are keyed by day and then meter, so that one ingest writes few neighbouring rows
// however long the history is. A query therefore names each day: given a range, the database would
// scan every meter's rows.

// Keeps statements small enough to stay prepared.
const MOST_DAYS = 400;

/** The days from `firstDay` up to `endDay`, in order, as lists that each suit one `in`. */
export function* dayLists(firstDay, endDay) {
  for (let first = firstDay; first < endDay; first += MOST_DAYS) {
    yield Array.from({ length: Math.min(MOST_DAYS, endDay - first) }, (_, index) => first + index);
  }
}
