// A bill's document is `{recipient, lines, stays, comparison}`. Field names would be half of its
// stored size, so each record is a list of values in the order given here. Add fields at the end.

const record = (fields) => {
  const blank = Object.fromEntries(fields.map((field) => [field, null]));
  return {
    pack: (item) => fields.map((field) => item[field]),
    unpack(values) {
      const item = { ...blank };
      for (let index = 0; index < values.length; index += 1) item[fields[index]] = values[index];
      return item;
    },
  };
};

const RECIPIENT = record(['name', 'ref', 'address', 'taxId', 'email']);

const LINE = record([
  ...['kind', 'description', 'quantity', 'unit', 'unitPrice', 'amount', 'taxRate'],
  ...['stayIndex', 'meterId', 'note', 'entryId'],
]);

const STAY = record([
  ...['meterId', 'serial', 'name', 'kind', 'unit', 'direction', 'siteName', 'place'],
  ...['from', 'to', 'firstDay', 'lastDay', 'days'],
  ...['multiplier', 'opening', 'closing', 'swaps', 'reset', 'wrappedAt'],
  ...['used', 'estimated', 'missingHours', 'daily', 'estimatedDays'],
]);

export const packDocument = ({ recipient, lines, stays, comparison }) =>
  JSON.stringify([
    RECIPIENT.pack(recipient),
    lines.map(LINE.pack),
    stays.map(STAY.pack),
    comparison,
  ]);

export function unpackDocument(stored) {
  const [recipient, lines, stays, comparison] = JSON.parse(stored);
  return {
    recipient: RECIPIENT.unpack(recipient),
    lines: lines.map(LINE.unpack),
    stays: stays.map(STAY.unpack),
    comparison,
  };
}
