import { PostgresDialect } from 'kysely';
import pg from 'pg';

// `pg` gives bigint and sums as text. Ours are all within JavaScript's exact integers.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function postgresDialect(connectionString) {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
    // Notices a database that has gone without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // A dropped connection fails the query that uses it; unheard, it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
