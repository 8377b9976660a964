import { insertRows } from '../db/bulk.js';
import { inTransaction } from '../db/transactions.js';
import { recordEvents } from '../events/recordEvents.js';
import { chunksOf } from '../support/collections.js';
import { newId } from '../support/ids.js';

// Larger than any instant, so that the state sorts ahead of the time.
const RANKS = { active: 2e13, acknowledged: 1e13, cleared: 0 };

/**
 * Every write to an organisation's rules or alarms goes through here, one at a time. With
 * `ifRevision`, nothing is done if anything was changed since that revision was read.
 */
export const changeAlarms = ({ db, now }, orgId, work, { ifRevision } = {}) =>
  inTransaction(db, async (trx) => {
    const { numUpdatedRows } = await trx
      .updateTable('organisations')
      .set((row) => ({ watchRevision: row('watchRevision', '+', 1), watchChangedAt: now() }))
      .where((row) => row.and({ id: orgId, watchRevision: ifRevision }))
      .executeTakeFirst();
    return numUpdatedRows > 0 ? work(trx) : undefined;
  });

/** Tells the dashboards. Sites are locked in the order that metering locks them. */
export async function touchSites(trx, alarms) {
  for (const siteId of [...new Set(alarms.map((alarm) => alarm.siteId))].sort()) {
    await trx
      .updateTable('sites')
      .set((site) => ({ alarmsRevision: site('alarmsRevision', '+', 1) }))
      .where('id', '=', siteId)
      .execute();
  }
}

const eventOf = ({ meterId: id, siteId, orgId }, type, message, at) => ({
  meter: { id, siteId, orgId },
  type,
  message,
  at,
});

export const newAlarm = ({ meter, rule, kind, name, message, severity, raisedAt }) => ({
  id: newId(),
  orgId: meter.orgId,
  siteId: meter.siteId,
  meterId: meter.id,
  ruleId: rule?.id ?? null,
  openFor: (rule ?? meter).id,
  kind,
  name,
  message,
  severity,
  state: 'active',
  raisedAt,
  urgency: RANKS.active + raisedAt,
});

export async function insertAlarms(trx, alarms) {
  await insertRows(trx, 'alarms', alarms);
  const events = alarms.map((alarm) =>
    alarm.ruleId
      ? eventOf(alarm, 'alarm', `${alarm.name}: ${alarm.message}`, alarm.raisedAt)
      : eventOf(alarm, 'outage', alarm.message, alarm.raisedAt),
  );
  await recordEvents(trx, events);
}

export async function updateAlarms(trx, alarms, changes) {
  const allIds = alarms.map((alarm) => alarm.id);
  for (const ids of chunksOf(allIds, 500)) {
    await trx.updateTable('alarms').set(changes).where('id', 'in', ids).execute();
  }
}

const moveTo = (state, changes) => (row) => ({
  ...changes,
  state,
  urgency: row('raisedAt', '+', RANKS[state]),
});

/** Each alarm comes with `why`, the sentence for the event history. */
export async function clearAlarms(trx, alarms, at) {
  await updateAlarms(trx, alarms, moveTo('cleared', { openFor: null, clearedAt: at }));
  await recordEvents(
    trx,
    alarms.map((alarm) => eventOf(alarm, alarm.ruleId ? 'cleared' : 'recovered', alarm.why, at)),
  );
}

export async function markAcknowledged(trx, alarms, by, at) {
  await updateAlarms(trx, alarms, moveTo('acknowledged', { acknowledgedBy: by }));
  await recordEvents(
    trx,
    alarms.map((alarm) =>
      eventOf(alarm, 'acknowledged', `${by} acknowledged “${alarm.name}”.`, at),
    ),
  );
}
