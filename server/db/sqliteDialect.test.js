import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { scratchFolder } from '../testing/scratchFiles.js';
import { openDatabase } from './openDatabase.js';
import { newWriteQueue, takeTurn } from './writeQueue.js';

const add = (db, name) => db.insertInto('locks').values({ name }).execute();
const names = async (db) =>
  (await db.selectFrom('locks').select('name').orderBy('name').execute()).map(({ name }) => name);

async function twoOnOneFile(t) {
  const dataDir = await scratchFolder(t);
  const both = [await openDatabase({ dataDir }), await openDatabase({ dataDir })];
  t.after(() => Promise.all(both.map((db) => db.destroy())));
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

test('a thread that writes without pause lets another in after one transaction', async (t) => {
  const [dataDir, queue] = [await scratchFolder(t), newWriteQueue()];
  const [busy, other] = [
    await openDatabase({ dataDir }, queue),
    await openDatabase({ dataDir }, queue),
  ];
  const written = [];
  const write = (db, name) =>
    db.transaction().execute(async () => written.push(await sleep(1, name)));
  async function writeOnAndOn() {
    for (let count = 0; count < 4; count += 1) await write(busy, 'busy');
  }
  await Promise.all([writeOnAndOn(), write(other, 'other')]);
  await Promise.all([busy.destroy(), other.destroy()]);
  assert.deepEqual(written, ['busy', 'other', 'busy', 'busy', 'busy']);
});

test('hundreds of waiting writers each get their turn, in order', async () => {
  const queue = newWriteQueue();
  const served = [];
  const writers = Array.from({ length: 700 }, (_, index) => index);
  await Promise.all(
    writers.map(async (writer) => {
      const endTurn = await takeTurn(queue);
      served.push(writer);
      endTurn();
    }),
  );
  assert.deepEqual(served, writers);
});
