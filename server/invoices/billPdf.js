import { pdfFileName } from '#rules/billWording';
import { isIssued } from '#rules/runStates';
import { loadBill } from '../billing/bills.js';

// pdfkit and the fonts are loaded with the first PDF, not with every command.
const render = async (bill) => (await import('./pdf/renderInvoice.js')).renderInvoice(bill);

async function storedPdf(db, billId) {
  const row = await db
    .selectFrom('billPdfs')
    .select('content')
    .where('billId', '=', billId)
    .executeTakeFirst();
  return row?.content;
}

/**
 * The first PDF made of a published bill is stored, so no later release can change what someone
 * has seen. Reading it back gives the winner's bytes if two servers made one at once.
 */
async function issuedPdf(db, bill) {
  const stored = await storedPdf(db, bill.id);
  if (stored) return stored;
  await db
    .insertInto('billPdfs')
    .values({ billId: bill.id, content: await render(bill) })
    .onConflict((clash) => clash.column('billId').doNothing())
    .execute();
  return storedPdf(db, bill.id);
}

/** `{filename, content}`. With a tenant's `role` and `tenantId`, any bill not theirs is 404. */
export async function billPdf(platform, { billId, ...actor }) {
  const bill = await loadBill(platform, actor, billId);
  const content = await (isIssued(bill.status) ? issuedPdf(platform.db, bill) : render(bill));
  return { filename: pdfFileName(bill), content };
}
