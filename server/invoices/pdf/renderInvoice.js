import { drawCharges } from './charges.js';
import { drawClosing, drawPageMarks } from './closing.js';
import { loadFontsFor } from './fonts.js';
import { drawHeading, titleOf } from './heading.js';
import { Sheet } from './sheet.js';
import { Typesetter } from './typesetter.js';

/** A bill document as PDF bytes. It reads no clock, so the same bill gives the same bytes. */
export async function renderInvoice(bill) {
  const typesetter = new Typesetter(await loadFontsFor(JSON.stringify(bill)));
  const sheet = new Sheet(typesetter, {
    Title: `${titleOf(bill)} ${bill.number ?? bill.period}`,
    Author: bill.issuer.name,
    Creator: 'Energy Monitoring Companion',
    CreationDate: new Date(bill.issuedOn ?? `${bill.period}-01`),
  });
  drawHeading(sheet, bill);
  await drawCharges(sheet, bill);
  drawClosing(sheet, bill);
  drawPageMarks(sheet, bill);
  return sheet.finish();
}
