import { sql } from 'kysely';
import { groupBy } from '../support/collections.js';

export const OUTCOMES = ['reached', 'sending', 'unopened', 'unreached'];

// Each says only what is known: a mail server or relay that accepts a message may still lose it.
const SENT = {
  app: 'Waiting in the app, not seen yet.',
  mail: 'Accepted by the mail server.',
  push: 'Handed to the push relay.',
};

function detailOf({ channel, state, reason }) {
  if (state === 'seen') return 'Shown in the app.';
  if (state === 'sent') return SENT[channel];
  if (state === 'pending') return reason ? `${reason} It will be tried again.` : 'Queued.';
  return reason;
}

const hasArrived = ({ channel, state }) =>
  state === 'seen' || (channel === 'mail' && state === 'sent');

function outcomeOf(deliveries) {
  if (deliveries.some(hasArrived)) return 'reached';
  if (deliveries.some(({ state }) => state === 'pending')) return 'sending';
  return deliveries.some(({ state }) => state === 'sent') ? 'unopened' : 'unreached';
}

function isRetryable(deliveries, outcome) {
  if (deliveries.some(({ channel, state }) => channel === 'mail' && state === 'failed'))
    return true;
  return outcome !== 'reached' && deliveries.some(({ reason }) => reason !== null);
}

/** A query of a batch's `tenantId` and `pattern`: its deliveries in short. Thousands share a few. */
export const deliveryPatterns = (db, orgId, batch) =>
  db
    .selectFrom('notices')
    .select('tenantId')
    .select(
      sql`(select string_agg(channel || ' ' || state || case when reason is null then '' else ' why' end, ',')
        from deliveries where "noticeId" = notices.id)`.as('pattern'),
    )
    .where('orgId', '=', orgId)
    .where('batch', '=', batch);

export function judgePattern(pattern) {
  const deliveries = pattern.split(',').map((each) => {
    const [channel, state, reason = null] = each.split(' ');
    return { channel, state, reason };
  });
  const outcome = outcomeOf(deliveries);
  return { outcome, retryable: isRetryable(deliveries, outcome) };
}

/** For a batch's notices, or those to `tenantIds`: who was reached and how, who was not and why. */
export async function deliveryReport(db, orgId, batch, tenantIds) {
  const rows = await db
    .selectFrom('notices')
    .innerJoin('deliveries', 'deliveries.noticeId', 'notices.id')
    .select(['noticeId', 'tenantId', 'data', 'channel', 'label', 'state', 'reason', 'changedAt'])
    .where('orgId', '=', orgId)
    .where('batch', '=', batch)
    .$if(Boolean(tenantIds), (query) => query.where('tenantId', 'in', tenantIds))
    .orderBy('channel')
    .orderBy('target')
    .execute();
  return [...groupBy(rows, (row) => row.noticeId).values()].map((deliveries) => {
    const outcome = outcomeOf(deliveries);
    return {
      tenantId: deliveries[0].tenantId,
      data: JSON.parse(deliveries[0].data),
      outcome,
      retryable: isRetryable(deliveries, outcome),
      deliveries: deliveries.map((delivery) => ({
        channel: delivery.channel,
        to: delivery.label,
        state: delivery.state,
        detail: detailOf(delivery),
        at: delivery.state === 'skipped' ? null : delivery.changedAt,
      })),
    };
  });
}
