import { formatDate, formatPeriod } from '#rules/formatDates';
import { formatMoney } from '#rules/formatNumbers';
import { isIssued } from '#rules/runStates';
import { COLOURS, FULL_WIDTH, LEFT_HALF, PAGE, RIGHT_HALF, TYPE } from './style.js';

const PADDING = 14;

export function titleOf(bill) {
  if (!isIssued(bill.status)) return 'Draft invoice';
  return bill.total < 0 ? 'Credit note' : 'Invoice';
}

const party = (label, { name, address, taxId }) => [
  [label, TYPE.label],
  [name, TYPE.strong],
  [address, TYPE.body],
  [taxId && `Tax ID ${taxId}`, TYPE.body],
];

function drawKeyFacts(sheet, bill) {
  const dateOrPending = (date) => (date ? formatDate(date) : 'Set when published');
  const isOwed = bill.total >= 0;
  const fact = (x, label, value) => ({
    x: PAGE.left + PADDING + x,
    width: 100,
    texts: [
      [label, TYPE.label],
      [value, TYPE.strong],
    ],
  });
  const facts = sheet.layOut([
    fact(0, 'Period', formatPeriod(bill.period)),
    fact(108, 'Issued', dateOrPending(bill.issuedOn)),
    fact(216, 'Due', isOwed ? dateOrPending(bill.dueOn) : 'Nothing to pay'),
    {
      x: PAGE.right - PADDING - 150,
      width: 150,
      right: true,
      texts: [
        [isOwed ? 'Amount due' : 'In your favour', TYPE.label],
        [formatMoney(Math.abs(bill.total), bill.currency), { ...TYPE.lead, colour: COLOURS.brand }],
      ],
    },
  ]);
  const height = facts.height + 2 * PADDING - 4;
  sheet.keepTogether(height);
  sheet.doc.roundedRect(PAGE.left, sheet.y, PAGE.width, height, 8).fill(COLOURS.tint);
  sheet.place(facts, sheet.y + PADDING - 1);
  sheet.skip(height);
}

/** The title, both parties, and the dates and amount that a reader looks for first. */
export function drawHeading(sheet, bill) {
  sheet.row([
    {
      ...LEFT_HALF,
      texts: [
        [titleOf(bill), TYPE.title],
        [bill.number, TYPE.strong],
      ],
    },
    { ...RIGHT_HALF, right: true, texts: [[bill.issuer.name, TYPE.lead]] },
  ]);
  if (!isIssued(bill.status)) {
    const warning = 'A preview, not a request for payment. It has no number and may still change.';
    sheet.row([{ ...FULL_WIDTH, texts: [[warning, TYPE.warning]] }]);
  }
  sheet.skip(20);
  sheet.row([
    { ...LEFT_HALF, texts: party('Bill to', bill.recipient) },
    { ...RIGHT_HALF, right: true, texts: party('From', bill.issuer) },
  ]);
  sheet.skip(18);
  drawKeyFacts(sheet, bill);
}
