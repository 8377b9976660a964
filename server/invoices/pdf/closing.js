import { paymentSentence } from '#rules/billWording';
import { formatPeriod } from '#rules/formatDates';
import { isIssued } from '#rules/runStates';
import { COLOURS, FULL_WIDTH, LEFT_HALF, PAGE, RIGHT_HALF, TYPE } from './style.js';
import { UNPRINTABLE_MARK } from './typesetter.js';

/** How to pay and whom to ask. */
export function drawClosing(sheet, bill) {
  const { issuer } = bill;
  sheet.skip(18);
  sheet.row([
    {
      ...LEFT_HALF,
      texts: [
        ['How to pay', TYPE.strong],
        [paymentSentence(bill), TYPE.body],
        [bill.total > 0 ? issuer.howToPay : null, TYPE.body],
      ],
    },
    {
      ...RIGHT_HALF,
      texts: [
        ['Questions', TYPE.strong],
        [issuer.contact ?? `Ask ${issuer.name}.`, TYPE.body],
      ],
    },
  ]);
  if (sheet.typesetter.metUnprintable) {
    const note = `${UNPRINTABLE_MARK} stands for a character that this invoice has no font for. The app shows the text in full.`;
    sheet.skip(12);
    sheet.row([{ ...FULL_WIDTH, texts: [[note, TYPE.note]] }]);
  }
}

function stampDraft(sheet) {
  const style = { size: 130, bold: true, colour: COLOURS.warning };
  const stamp = sheet.layOut([{ x: 80, width: PAGE.width, texts: [['DRAFT', style]] }]);
  sheet.doc
    .save()
    .fillOpacity(0.08)
    .rotate(-35, { origin: [298, 421] });
  sheet.place(stamp, 325);
  sheet.doc.restore();
}

/** Every page says which invoice it belongs to, and a draft's every page says that it is one. */
export function drawPageMarks(sheet, bill) {
  const reference = `${bill.number ?? 'Draft'} • ${formatPeriod(bill.period)}`;
  sheet.onEveryPage((page, pageCount) => {
    if (!isIssued(bill.status)) stampDraft(sheet);
    const footer = sheet.layOut([
      { x: PAGE.left, width: 400, texts: [[reference, TYPE.tiny]] },
      { ...RIGHT_HALF, right: true, texts: [[`Page ${page} of ${pageCount}`, TYPE.tiny]] },
    ]);
    sheet.place(footer, PAGE.footer);
  });
}
