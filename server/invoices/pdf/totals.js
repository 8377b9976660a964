import { changeSentence, signedMoney, taxLabel } from '#rules/billWording';
import { formatMoney } from '#rules/formatNumbers';
import { heightOf } from './sheet.js';
import { COLOURS, PAGE, TYPE } from './style.js';

const SUMS = { x: 330, width: PAGE.right - 330, amountWidth: 95 };
const REASONS = { x: PAGE.left, width: 255, amountWidth: 62 };
const GAP = 4;

const labelled = ({ x, width, amountWidth }, label, amount, style) => [
  { x, width: width - amountWidth - GAP, texts: [[label, style]] },
  {
    x: x + width - amountWidth,
    width: amountWidth,
    right: true,
    texts: [[amount, { ...style, figures: true }]],
  },
];

function comparisonRows({ comparison, currency }) {
  if (!comparison) return [];
  return [
    [
      {
        ...REASONS,
        texts: [[changeSentence(comparison, currency), { ...TYPE.small, bold: true }]],
      },
    ],
    ...comparison.reasons.map(({ message, amount }) =>
      labelled(REASONS, message, signedMoney(amount, currency), TYPE.note),
    ),
  ];
}

/** Subtotal, tax and total, and beside them why the total differs from the last bill's. */
export function drawTotals(sheet, bill, taxes) {
  const { currency } = bill;
  const sum = (label, amount, style = TYPE.body) =>
    sheet.layOut(labelled(SUMS, label, formatMoney(amount, currency), style));
  const parts = taxes.map((line) => sum(taxLabel(line, currency), line.amount));
  if (parts.length > 0) parts.unshift(sum('Subtotal', bill.subtotal));
  const total = sum(`Total (${currency})`, bill.total, { size: 11, bold: true });
  const reasons = comparisonRows(bill).map((cells) => sheet.layOut(cells));

  sheet.keepTogether(Math.max(heightOf([...parts, total], GAP), heightOf(reasons)));
  let reasonsEnd = sheet.y + 1;
  for (const row of reasons) {
    sheet.place(row, reasonsEnd);
    reasonsEnd += row.height;
  }
  for (const part of parts) {
    sheet.flow(part);
    sheet.skip(GAP);
  }
  if (parts.length > 0) {
    sheet.rule({ from: SUMS.x, colour: COLOURS.secondary });
    sheet.skip(GAP);
  }
  sheet.flow(total);
  sheet.skip(Math.max(0, reasonsEnd - sheet.y));
}
