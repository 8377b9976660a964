const GROUPING = /(?<=\d)[ '’\u00a0\u202f](?=\d{3}(?!\d))/g;
const THOUSANDS_OR_DECIMAL = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const SHAPES = {
  '.': /^[+-]?(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?(e[+-]?\d+)?$/i,
  ',': /^[+-]?(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?(e[+-]?\d+)?$/i,
};

/** The number that `text` spells with this decimal mark, else NaN. */
export function readNumber(text, mark) {
  const bare = text.replace(GROUPING, '');
  if (!bare || !SHAPES[mark].test(bare)) return NaN;
  return Number(
    mark === '.' ? bare.replaceAll(',', '') : bare.replaceAll('.', '').replace(',', '.'),
  );
}

export const looksLikeNumber = (text) =>
  Number.isFinite(readNumber(text, '.')) || Number.isFinite(readNumber(text, ','));

/**
 * The decimal mark of `cells` (each `{row, text}`): the one chosen, or that a cell proves. Where
 * all could be either, as 1,234 can, it is the one that goes with the table's separator.
 */
export function decimalMarkOf(table, cells, chosen) {
  if (chosen) return chosen === 'comma' ? ',' : '.';
  for (const { text } of cells) {
    const [asPoint, asComma] = ['.', ','].map((mark) => Number.isFinite(readNumber(text, mark)));
    if (asPoint !== asComma) return asPoint ? '.' : ',';
  }
  const usual = table.separator === ';' ? ',' : '.';
  const doubtful = cells.find(
    ({ text }) => THOUSANDS_OR_DECIMAL.test(text) && !text.includes(usual),
  );
  if (!doubtful) return usual;
  const cause = `"${doubtful.text}" could have thousands or decimals. Add --decimal point or --decimal comma.`;
  throw table.refuse(doubtful.row, cause);
}
