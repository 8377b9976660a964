import { DAY, toIso } from '../support/calendar.js';

export const FEED_SIZE = 50;

// An alarm or outage older than this is history, not news. A bill waits until it is seen.
const NEWS_FOR_MS = DAY;

const unseenBy = (userId) => (row) => row.and({ target: userId, state: 'sent', channel: 'app' });

/** The notices that this person's app has not shown yet, newest first. */
export async function unseenNotices({ db, now }, { userId, role, tenantId }) {
  const rows = await db
    .selectFrom('deliveries')
    .innerJoin('notices', 'notices.id', 'deliveries.noticeId')
    .select(['notices.id', 'topic', 'title', 'body', 'data', 'createdAt'])
    .where(unseenBy(userId))
    // Their role may have changed since the notice was queued.
    .where('tenantId', role === 'tenant' ? '=' : 'is', role === 'tenant' ? tenantId : null)
    .where((row) => row('topic', '=', 'bills').or('queuedAt', '>', now() - NEWS_FOR_MS))
    .orderBy('queuedAt', 'desc')
    .limit(FEED_SIZE)
    .execute();
  return rows.map((row) => ({ ...row, data: JSON.parse(row.data), at: toIso(row.createdAt) }));
}

export const markSeen = ({ db, now }, userId, noticeIds) =>
  db
    .updateTable('deliveries')
    .set({ state: 'seen', changedAt: now() })
    .where(unseenBy(userId))
    .where('noticeId', 'in', noticeIds)
    .execute();
