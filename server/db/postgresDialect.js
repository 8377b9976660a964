import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { QUERY_TIMED_OUT } from './outages.js';

// `pg` gives bigint and sums as text. Ours are all within JavaScript's exact integers.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/**
 * After a timeout `pg` would pool the connection again, with its transaction still open, and later
 * writes would be answered without ever being committed. Closing it rolls the transaction back.
 */
class ClosedOnTimeout extends pg.Client {
  async query(...statement) {
    try {
      return await super.query(...statement);
    } catch (error) {
      if (error.message === QUERY_TIMED_OUT) this.end();
      throw error;
    }
  }
}

/** A `queryTimeoutMs` of 0 waits for ever. The address's own `query_timeout` overrides it. */
export function postgresDialect(connectionString, queryTimeoutMs = 30_000) {
  const pool = new pg.Pool({
    Client: ClosedOnTimeout,
    connectionString,
    connectionTimeoutMillis: 10_000,
    query_timeout: queryTimeoutMs,
    // A server that is cut off in a transaction would otherwise hold its locks for hours.
    onConnect: (client) =>
      client.query(`set idle_in_transaction_session_timeout = ${2 * queryTimeoutMs}`),
    // Notices a database that has gone without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A command that has failed should not linger until its connections time out.
    allowExitOnIdle: true,
  });
  // A dropped connection fails the query that uses it; unheard, it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
