import assert from 'node:assert/strict';
import { groupBy } from '../../support/collections.js';
import { eventually } from '../../testing/eventually.js';

async function waitForOutbox(db) {
  const pending = async () =>
    (await db.selectFrom('deliveries').select('id').where('state', '=', 'pending').execute())
      .length;
  // However long the queue is, it must keep getting shorter.
  for (let left = await pending(); left > 0; left = await pending()) {
    await eventually(async () => assert.ok((await pending()) < left, 'Mail has stopped going out'));
  }
}

/** Every numbered bill must reach its tenant with its PDF. Gives `{mailed, repeats}`. */
export async function checkMailedBills(db, mails) {
  await waitForOutbox(db);
  const bills = await db
    .selectFrom('bills')
    .innerJoin('tenants', 'tenants.id', 'bills.tenantId')
    .select(['sequence', 'email'])
    .where('sequence', 'is not', null)
    .execute();
  const byNumber = groupBy(mails, ({ subject }) => Number(/INV-(\d+)/.exec(subject)[1]));
  for (const { sequence, email } of bills) {
    const copies = byNumber.get(sequence);
    assert.ok(copies, `Bill ${sequence} was never mailed`);
    for (const { to, attachments, messageId } of copies) {
      assert.equal(to.text, email);
      assert.equal(attachments[0].content.toString('latin1', 0, 4), '%PDF');
      assert.equal(messageId, copies[0].messageId, `Bill ${sequence} went as two messages`);
    }
  }
  return { mailed: byNumber.size, repeats: mails.length - byNumber.size };
}
