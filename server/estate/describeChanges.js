import { countOf } from '#rules/formatNumbers';

const MOST_NOTES = 10;

const listed = (counts) =>
  Object.entries(counts)
    .map(([table, count]) => countOf(count, table === 'meterSwaps' ? 'swap' : table.slice(0, -1)))
    .join(', ');

/** What `applySetup` did, as lines for a person. */
export function describeChanges({ created, updated, notes }) {
  const lines = [];
  if (listed(created)) lines.push(`Added ${listed(created)}.`);
  if (listed(updated)) lines.push(`Updated ${listed(updated)}.`);
  if (lines.length === 0) lines.push('Nothing needed changing.');
  lines.push(...notes.slice(0, MOST_NOTES));
  if (notes.length > MOST_NOTES) lines.push(`And ${notes.length - MOST_NOTES} more like these.`);
  return lines.join('\n');
}
