import { DAY, MINUTE } from '../support/calendar.js';
import { newId } from '../support/ids.js';

// A server that dies holds its deliveries this long. A live one keeps renewing.
export const LEASE_MS = 20_000;
const GIVE_UP_AFTER_MS = DAY;

const backOff = (attempts) => Math.min(2 ** attempts * 1000, 5 * MINUTE);

const isDue = (channel, now) => (row) =>
  row.and([row('state', '=', 'pending'), row('channel', '=', channel), row('dueAt', '<=', now)]);

/** Takes up to `limit` due deliveries for this server alone, each with its notice's fields. */
export async function claimDue({ db, now }, channel, limit) {
  const due = await db
    .selectFrom('deliveries')
    .select('id')
    .where(isDue(channel, now()))
    .orderBy('dueAt')
    .limit(limit)
    .execute();
  if (due.length === 0) return [];
  const ids = due.map((row) => row.id);
  const claim = newId();
  // Of two servers that chose the same row, only the first still finds it due.
  await db
    .updateTable('deliveries')
    .set({ claim, dueAt: now() + LEASE_MS })
    .where('id', 'in', ids)
    .where(isDue(channel, now()))
    .execute();
  return db
    .selectFrom('deliveries')
    .innerJoin('notices', 'notices.id', 'deliveries.noticeId')
    .selectAll('deliveries')
    .select(['orgId', 'topic', 'tenantId', 'title', 'body', 'data', 'mail'])
    .where('deliveries.id', 'in', ids)
    .where('claim', '=', claim)
    .execute();
}

/** Runs `work`, renewing the claim meanwhile so that a slow send is not taken for a dead server. */
export async function whileClaimed({ db, now, log }, deliveries, work) {
  const ids = deliveries.map((delivery) => delivery.id);
  const renew = () =>
    db
      .updateTable('deliveries')
      .set({ dueAt: now() + LEASE_MS })
      .where('id', 'in', ids)
      .where('claim', '=', deliveries[0].claim)
      .execute()
      .catch((error) => log(`Could not renew a claim on deliveries: ${error.message}`));
  const timer = setInterval(renew, LEASE_MS / 4);
  try {
    return await work();
  } finally {
    clearInterval(timer);
  }
}

/** Records an attempt's `{state, reason}`. Pending means "try again", until the delivery is old. */
export function settle({ db, now }, delivery, { state, reason = null }) {
  const attempts = delivery.attempts + 1;
  const tooOld = state === 'pending' && now() - delivery.queuedAt >= GIVE_UP_AFTER_MS;
  const update = db
    .updateTable('deliveries')
    .set({
      state: tooOld ? 'failed' : state,
      reason,
      attempts,
      claim: null,
      changedAt: now(),
      dueAt: now() + backOff(attempts),
    })
    .where('id', '=', delivery.id);
  // What was sent was sent, even if the claim ran out meanwhile.
  return (state === 'sent' ? update : update.where('claim', '=', delivery.claim)).execute();
}

/** The channel's server is down, so the rest of its queue waits with the one that found out. */
export async function postponeChannel({ db, now }, { channel, attempts }, reason) {
  const waiting = db.updateTable('deliveries').where(isDue(channel, now()));
  const common = { reason, claim: null, changedAt: now(), attempts: attempts + 1 };
  await waiting
    .set({ ...common, state: 'failed' })
    .where('queuedAt', '<=', now() - GIVE_UP_AFTER_MS)
    .execute();
  await waiting.set({ ...common, dueAt: now() + backOff(attempts + 1) }).execute();
}
