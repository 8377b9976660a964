import { orderShownBy } from '../../estate/spelledTime.js';

/** "dmy" or "mdy" for `cells` (each `{row, text}`), refusing to guess where it would matter. */
export function dateOrderOf(table, cells, chosen) {
  if (chosen) return chosen;
  let doubtful;
  for (const cell of cells) {
    const order = orderShownBy(cell.text);
    if (order === 'either') doubtful ??= cell;
    else if (order) return order;
  }
  if (!doubtful) return 'dmy';
  const cause = `"${doubtful.text}" could be day first or month first. Add --date-order dmy or --date-order mdy.`;
  throw table.refuse(doubtful.row, cause);
}

export function notADate(text) {
  if (/^[3-7]\d{4}([.,]\d+)?$/.test(text)) {
    return `"${text}" looks like a spreadsheet's day number. Format the column as dates and save it again.`;
  }
  if (/:\d\d( [AP]M)? [A-Z]{2,3}T$/.test(text)) {
    return `"${text}" names its zone by letters, which can mean several. Replace them with an offset such as +01:00, or remove them.`;
  }
  return `"${text}" is not a date that can be read. Write it as 2024-06-30 or 2024-06-30 14:00.`;
}
