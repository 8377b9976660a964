import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { insertRows } from '../db/bulk.js';
import { withLock } from '../db/transactions.js';
import { chunksOf, groupBy } from '../support/collections.js';
import { newId } from '../support/ids.js';
import { loadAudiences } from './audiences.js';
import { planDeliveries } from './planDeliveries.js';

const CHUNK = 250;

const withOutboxLock = (db, orgId, work) => withLock(db, `outbox:${orgId}`, work);

async function notYetQueued(trx, orgId, notices) {
  const keys = notices.map((notice) => notice.key);
  const stored = await trx
    .selectFrom('notices')
    .select('key')
    .where('orgId', '=', orgId)
    .where('key', 'in', keys)
    .execute();
  const taken = new Set(stored.map((row) => row.key));
  return notices.filter(({ key }) => !taken.has(key) && taken.add(key));
}

/**
 * Queues `{key, topic, title, body, data, tenantId?, batch?, mail?: {subject, text}}` notices in
 * the caller's transaction. One with no tenant goes to the operators; a known key is ignored.
 */
export async function enqueueNotices(platform, db, orgId, notices) {
  if (notices.length === 0) return;
  await withOutboxLock(db, orgId, async (trx) => {
    for (const chunk of chunksOf(notices, CHUNK)) {
      const rows = (await notYetQueued(trx, orgId, chunk)).map((notice) => ({
        id: newId(),
        orgId,
        key: notice.key,
        batch: notice.batch,
        topic: notice.topic,
        tenantId: notice.tenantId,
        title: notice.title,
        body: notice.body,
        data: JSON.stringify(notice.data),
        mail: notice.mail && JSON.stringify(notice.mail),
        createdAt: platform.now(),
      }));
      const audienceOf = await loadAudiences(trx, orgId, rows);
      const deliveries = rows.flatMap((row) => planDeliveries(platform, row, audienceOf(row)));
      await insertRows(trx, 'notices', rows);
      await insertRows(trx, 'deliveries', deliveries);
      await yieldToOthers();
    }
  });
}

const isStuck = ({ state, claim, attempts }) =>
  state === 'failed' || state === 'skipped' || (state === 'pending' && attempts > 0 && !claim);

async function planAfresh(platform, trx, orgId, notices) {
  const ids = notices.map((notice) => notice.id);
  const ofNotices = trx.selectFrom('deliveries').selectAll().where('noticeId', 'in', ids);
  const stuckIds = (await ofNotices.execute()).filter(isStuck).map((delivery) => delivery.id);
  if (stuckIds.length > 0) {
    // A sender may have taken one since it was read.
    await trx
      .deleteFrom('deliveries')
      .where('id', 'in', stuckIds)
      .where('claim', 'is', null)
      .where('state', 'in', ['failed', 'skipped', 'pending'])
      .execute();
  }
  const kept = groupBy(await ofNotices.execute(), (delivery) => delivery.noticeId);
  const audienceOf = await loadAudiences(trx, orgId, notices);
  const isKept = ({ noticeId, channel, target }) =>
    kept.get(noticeId)?.some((row) => row.channel === channel && row.target === target);
  const fresh = notices
    .flatMap((notice) => planDeliveries(platform, notice, audienceOf(notice)))
    .filter((delivery) => !isKept(delivery));
  await insertRows(trx, 'deliveries', fresh);
  return fresh.filter((delivery) => delivery.state !== 'skipped').length;
}

/**
 * Plans a batch again from today's addresses, accounts and settings, leaving out whatever has
 * already gone or is on its way. Gives the number of deliveries queued.
 */
export const retryDeliveries = (platform, orgId, batch, { tenantIds } = {}) =>
  withOutboxLock(platform.db, orgId, async (trx) => {
    const wanted = tenantIds && new Set(tenantIds);
    const all = await trx
      .selectFrom('notices')
      .select(['id', 'topic', 'tenantId', 'mail'])
      .where('orgId', '=', orgId)
      .where('batch', '=', batch)
      .execute();
    const notices = all.filter((notice) => !wanted || wanted.has(notice.tenantId));
    let queued = 0;
    for (const chunk of chunksOf(notices, CHUNK)) {
      queued += await planAfresh(platform, trx, orgId, chunk);
      await yieldToOthers();
    }
    return queued;
  });
