import { instantsOfClock } from '../../estate/localTime.js';
import { DAY, HOUR } from '../../support/calendar.js';
import { groupBy } from '../../support/collections.js';

function runsBackwards(entries) {
  let balance = 0;
  for (let index = 1; index < entries.length; index += 1) {
    balance += Math.sign(entries[index].clock - entries[index - 1].clock);
  }
  return balance < 0;
}

/** A day's last interval may end at 00:00 beside the date on which it began. That means 24:00. */
function closeDays(entries) {
  for (const [index, entry] of entries.entries()) {
    const midnight = entry.clock + DAY;
    const sinceLast = midnight - entries[index - 1]?.clock;
    const endsItsDay =
      sinceLast > 0 && sinceLast <= HOUR && !(entries[index + 1]?.clock <= midnight);
    if (entry.clock % DAY === 0 && endsItsDay) entry.clock = midnight;
  }
}

/** Which of the two instants of a repeated hour each row of that clock time belongs to. */
function shareOut(rows, [earlier, later]) {
  const firstValue = rows[0].value;
  const allAlike = rows.every(({ value }) => value === firstValue);
  for (const [index, entry] of rows.entries()) {
    // More than two rows means that the file also repeats itself, so the values must tell.
    const isLater = allAlike ? index > 0 : entry.value !== firstValue;
    entry.at = isLater ? later : earlier;
  }
}

/** The instants that `count` rows with this clock time can mean. */
function instantsFor(clock, count, { calendar, stamp }) {
  const instants = instantsOfClock(calendar, clock);
  if (stamp !== 'end' || instants.length >= count) return instants;
  // An interval that ends as the clocks change may be stamped by the old clock.
  const byOldClock = instantsOfClock(calendar, clock - 1).map((at) => at + 1);
  return byOldClock.length > instants.length ? byOldClock : instants;
}

/** Gives each entry its instant, `at`, where it has one. Entries are taken oldest first. */
function resolveClocks(table, entries, options) {
  for (const entry of entries) {
    const { clock, offset } = entry;
    const instants = offset === null ? instantsFor(clock, 2, options) : [clock - offset];
    if (instants.length === 1) [entry.at] = instants;
  }
  const doubtful = entries.filter(({ at }) => at === null);
  const sameClock = groupBy(doubtful, ({ clock }) => clock);
  let previous = -Infinity;
  for (const entry of entries) {
    if (entry.at === null) {
      const rows = sameClock.get(entry.clock);
      const instants = instantsFor(entry.clock, rows.length, options);
      if (instants.length === 0 && entry.value !== null) {
        const cause = `${entry.text} did not occur in ${options.calendar.timeZone}, where the clocks went forward. If the file's clock never changes, give its zone, such as --zone UTC.`;
        throw table.refuse(entry.row, cause);
      }
      if (instants.length === 2 && rows.length > 1) shareOut(rows, instants);
      else entry.at = instants.find((at) => at > previous) ?? instants[0] ?? null;
    }
    previous = entry.at ?? previous;
  }
}

function disagreement(table, columns, kept, entry) {
  const index = entry.row.cells.findIndex(
    (text, column) => text !== kept.row.cells[column] && /^\p{L}/u.test(text),
  );
  const wayOut =
    index < 0
      ? 'Remove the wrong row. If the file holds several series, choose one with --where; if the clocks went back then, give --zone.'
      : `They differ in column ${columns.headings.nameOf([index])}, so choose one series, such as --where "${index + 1}=${kept.row.cells[index].split(' ')[0]}".`;
  const cause = `it gives ${entry.value} for ${entry.text}, but row ${kept.row.number} gives ${kept.value}. ${wayOut}`;
  return table.refuse(entry.row, cause);
}

/** The entries in time order, one for each instant. */
export function placeInTime(table, columns, entries, options, skipped) {
  const oldestFirst = runsBackwards(entries) ? entries.toReversed() : entries;
  if (options.stamp === 'end' && columns.time.length > 1) closeDays(oldestFirst);
  resolveClocks(table, oldestFirst, options);
  const placed = [];
  for (const entry of oldestFirst.filter(({ at }) => at !== null).sort((a, b) => a.at - b.at)) {
    const kept = placed.at(-1);
    if (kept?.at !== entry.at) placed.push(entry);
    else if (kept.value === null) placed[placed.length - 1] = entry;
    else if (entry.value === kept.value) skipped.repeated += 1;
    else if (entry.value !== null) throw disagreement(table, columns, kept, entry);
  }
  return placed;
}
