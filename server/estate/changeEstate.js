import { inTransaction } from '../db/transactions.js';

/** Every write to the estate goes through here: it queues writers and outdates cached copies. */
export const changeEstate = (db, orgId, work) =>
  inTransaction(db, async (trx) => {
    await trx
      .updateTable('organisations')
      .set((row) => ({ revision: row('revision', '+', 1) }))
      .where('id', '=', orgId)
      .execute();
    return work(trx);
  });
