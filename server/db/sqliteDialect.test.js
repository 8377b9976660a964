import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { openDatabase } from './openDatabase.js';

const add = (db, name) => db.insertInto('locks').values({ name }).execute();
const names = async (db) =>
  (await db.selectFrom('locks').select('name').orderBy('name').execute()).map(({ name }) => name);

async function twoOnOneFile(t) {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'emc-test-'));
  const both = [await openDatabase({ dataDir }), await openDatabase({ dataDir })];
  t.after(async () => {
    await Promise.all(both.map((db) => db.destroy()));
    rmSync(dataDir, { recursive: true });
  });
  return both;
}

test('reads go on beside a transaction, and see none of it until it commits', async (t) => {
  const [db] = await twoOnOneFile(t);
  await db.transaction().execute(async (trx) => {
    await add(trx, 'inside');
    assert.deepEqual(await names(trx), ['inside']);
    assert.deepEqual(await names(db), []);
  });
  assert.deepEqual(await names(db), ['inside']);
});

test("writers wait their turn, and outlive another's rollback", async (t) => {
  const [db, otherProcess] = await twoOnOneFile(t);
  let waiting;
  const failed = db.transaction().execute(async (trx) => {
    await add(trx, 'undone');
    waiting = Promise.all([add(db, 'here'), add(otherProcess, 'there')]);
    await sleep(20);
    throw new Error('Changed its mind.');
  });
  await assert.rejects(failed, /its mind/);
  await waiting;
  assert.deepEqual(await names(db), ['here', 'there']);
});
