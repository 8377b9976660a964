/** Runs `work` in a transaction, joining the caller's if `db` already is one. */
export const inTransaction = (db, work) =>
  db.isTransaction ? work(db) : db.transaction().execute(work);

/** A transaction that waits for every other one of the same name, on any server. */
export const withLock = (db, name, work) =>
  inTransaction(db, async (trx) => {
    await trx
      .insertInto('locks')
      .values({ name })
      .onConflict((clash) => clash.column('name').doUpdateSet({ name }))
      .execute();
    return work(trx);
  });
