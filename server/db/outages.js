import { unavailable } from '../support/errors.js';

export const QUERY_TIMED_OUT = 'Query read timeout';

const FULL = /^(SQLITE_FULL|SQLITE_IOERR|ENOSPC|EDQUOT|53100)/;
// PostgreSQL's classes for a broken connection (08), a shutdown (57P) and no resources (53), and
// its code for a transaction that it gave up on (25P03).
const AWAY =
  /^(08...|57P0.|25P03|53[^1]..|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)$/;
// What `pg` says, without a code, of a connection that has gone.
const AWAY_MESSAGE =
  /^Connection terminated|^timeout exceeded when trying to connect|not queryable/;
// A deadlock between two servers: one of them has been rolled back.
const CLASH = /^40(001|P01)$/;

/** A 503 that explains `error`, where it means that storage is full or away. Otherwise null. */
export function asOutage({ code, message }) {
  if (FULL.test(code)) {
    return unavailable(
      "The server's disk is full or failing, so nothing was saved. Try again once it has room.",
      'storage_full',
    );
  }
  if (AWAY.test(code) || AWAY_MESSAGE.test(message) || message === QUERY_TIMED_OUT) {
    return unavailable(
      'The database cannot be reached. Try again shortly.',
      'database_unavailable',
    );
  }
  if (CLASH.test(code)) {
    return unavailable(
      'Another change got in the way, so nothing was saved. Try again.',
      'database_busy',
    );
  }
  return null;
}
