/** Rows of text under their headings, in aligned columns. */
export function table(headings, rows) {
  // A name could otherwise break a line or steer the terminal.
  const lines = [headings, ...rows].map((row) =>
    row.map((cell) => (cell ?? '').replace(/\p{Cc}/gu, ' ')),
  );
  const widths = headings.map((_, column) => Math.max(...lines.map((row) => row[column].length)));
  const aligned = (row) => row.map((cell, column) => cell.padEnd(widths[column])).join('  ');
  return lines.map((row) => aligned(row).trimEnd()).join('\n');
}
