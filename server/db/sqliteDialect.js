import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';
import { unavailable } from '../support/errors.js';
import { newWriteQueue, takeTurn } from './writeQueue.js';

// Kysely's own SQLite driver has one connection, prepares every statement anew, and blocks the
// event loop while another process writes. Here reads go on beside a transaction, and writers queue.

const LOCK_PATIENCE_MS = 30_000;
const LOCK_POLL_MS = 4;

/** Rows take half the time to build here that they take in the native module. */
function rowBuilder(statement) {
  const names = statement.columns().map((column) => column.name);
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  return (values) => {
    const row = { ...blank };
    for (let index = 0; index < names.length; index += 1) row[names[index]] = values[index];
    return row;
  };
}

class Handle {
  #statements = new LRUCache({ max: 400, memoMethod: (text) => this.#prepare(text) });

  constructor(file) {
    this.database = new Database(file);
    // Measured on bulk ingest: fewer, larger writes, and a checkpoint for every 16 MB of them.
    this.database.pragma('page_size = 8192');
    this.database.pragma('journal_mode = WAL');
    this.database.pragma('wal_autocheckpoint = 2000');
    this.database.pragma('synchronous = FULL');
    this.database.pragma('foreign_keys = ON');
    // Otherwise each insert of many rows keeps its undo log in a temporary file.
    this.database.pragma('temp_store = MEMORY');
  }

  #prepare(text) {
    const statement = this.database.prepare(text);
    return { statement, toRow: statement.reader ? rowBuilder(statement.raw()) : null };
  }

  isReadOnly(text) {
    return this.#statements.memo(text).statement.readonly;
  }

  run(text, parameters = []) {
    const { statement, toRow } = this.#statements.memo(text);
    // The native module reads arguments much faster than it reads an array.
    if (toRow) return { rows: statement.all(...parameters).map(toRow) };
    // What `select *` gives is about to change.
    if (text.startsWith('alter table')) this.#statements.clear();
    return { rows: [], numAffectedRows: BigInt(statement.run(...parameters).changes) };
  }
}

class Connection {
  endTurn = null;

  constructor(driver) {
    this.driver = driver;
  }

  async executeQuery({ sql, parameters }) {
    const { reader, writer } = this.driver;
    if (this.endTurn) return writer.run(sql, parameters);
    if (reader?.isReadOnly(sql)) return reader.run(sql, parameters);
    const endTurn = await takeTurn(this.driver.writeQueue);
    try {
      return await this.driver.whenUnlocked(sql, parameters);
    } finally {
      endTurn();
    }
  }
}

class Driver {
  constructor(file, writeQueue) {
    this.file = file;
    this.writeQueue = writeQueue;
  }

  async init() {
    this.writer = new Handle(this.file);
    this.writer.database.pragma('busy_timeout = 0');
    this.reader = this.writer.database.memory ? null : new Handle(this.file);
    // Every commit empties a reader's cache, so a large one would only hold memory.
    this.reader?.database.pragma('cache_size = -2000');
  }

  async whenUnlocked(text, parameters) {
    const deadline = Date.now() + LOCK_PATIENCE_MS;
    while (Date.now() < deadline) {
      try {
        return this.writer.run(text, parameters);
      } catch (error) {
        if (!error.code?.startsWith('SQLITE_BUSY')) throw error;
        await sleep(LOCK_POLL_MS);
      }
    }
    throw unavailable('Another process is holding the database. Try again.', 'database_busy');
  }

  async acquireConnection() {
    return new Connection(this);
  }

  async beginTransaction(connection) {
    connection.endTurn = await takeTurn(this.writeQueue);
    await this.whenUnlocked('begin immediate');
  }

  async commitTransaction() {
    this.writer.run('commit');
  }

  async rollbackTransaction() {
    // SQLite has already rolled back after some errors, such as a full disk.
    if (this.writer.database.inTransaction) this.writer.run('rollback');
  }

  async releaseConnection(connection) {
    connection.endTurn?.();
    connection.endTurn = null;
  }

  async destroy() {
    const endTurn = await takeTurn(this.writeQueue);
    this.reader?.database.close();
    this.writer?.database.close();
    endTurn();
  }
}

export const sqliteDialect = (file, writeQueue = newWriteQueue()) => ({
  createDriver: () => new Driver(file, writeQueue),
  createAdapter: () => new SqliteAdapter(),
  createIntrospector: (db) => new SqliteIntrospector(db),
  createQueryCompiler: () => new SqliteQueryCompiler(),
});
