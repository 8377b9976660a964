import { hashSecret } from '../support/ids.js';

/**
 * A count within a fixed window, kept in the database so that it holds across servers and restarts.
 * `subject` is a list of strings, stored only as a hash.
 */
export function attemptCounter({ db, now }, windowMs, subject) {
  const subjectHash = hashSecret(JSON.stringify(subject));
  const own = (query) => query.where('subjectHash', '=', subjectHash);
  return {
    /** Counts one more, and gives the count. */
    async add() {
      const lapsed = (row) => row.case().when('attempts.resetsAt', '<=', now());
      const { count } = await db
        .insertInto('attempts')
        .values({ subjectHash, count: 1, resetsAt: now() + windowMs })
        .onConflict((clash) =>
          clash.column('subjectHash').doUpdateSet((row) => ({
            count: lapsed(row)
              .then(1)
              .else(row('attempts.count', '+', 1))
              .end(),
            resetsAt: lapsed(row)
              .then(row.ref('excluded.resetsAt'))
              .else(row.ref('attempts.resetsAt'))
              .end(),
          })),
        )
        .returning('count')
        .executeTakeFirstOrThrow();
      return count;
    },
    async read() {
      const query = db.selectFrom('attempts').select('count').where('resetsAt', '>', now());
      return (await own(query).executeTakeFirst())?.count ?? 0;
    },
    clear: () => own(db.deleteFrom('attempts')).execute(),
  };
}
