import { pageNewestFirst } from '../http/paging.js';
import { conflict, notFound } from '../support/errors.js';
import { changeAlarms, markAcknowledged, touchSites } from './alarmChanges.js';
import { OPEN_STATES } from './openAlarms.js';

const alarmsOf = (db, orgId) => db.selectFrom('alarms').selectAll().where('orgId', '=', orgId);

async function present(platform, orgId, alarms) {
  const { sites, meters } = await platform.estates.get(orgId);
  return alarms.map((alarm) => {
    const { name: siteName, calendar } = sites.get(alarm.siteId);
    return {
      ...alarm,
      siteName,
      meterName: meters.get(alarm.meterId).name,
      raisedAt: calendar.isoAt(alarm.raisedAt),
      clearedAt: alarm.clearedAt && calendar.isoAt(alarm.clearedAt),
    };
  });
}

/** Active alarms, then acknowledged, then cleared; the newest first within each. */
export async function listAlarms(platform, orgId, { state, siteId, meterId, ruleId, ...page }) {
  let query = alarmsOf(platform.db, orgId).where((row) => row.and({ siteId, meterId, ruleId }));
  if (state) query = query.where('state', 'in', state === 'open' ? OPEN_STATES : [state]);
  const { items, next } = await pageNewestFirst(query, 'urgency', page);
  return { items: await present(platform, orgId, items), next };
}

/** Those already acknowledged or cleared stay as they are. Gives all of them as they now stand. */
export async function acknowledgeAlarms(platform, { orgId, name }, ids, { refusesCleared } = {}) {
  const alarms = await changeAlarms(platform, orgId, async (trx) => {
    const chosen = alarmsOf(trx, orgId).where('id', 'in', ids);
    const found = await chosen.execute();
    if (found.length < new Set(ids).size) throw notFound('Alarm');
    if (refusesCleared && found.some((alarm) => alarm.state === 'cleared')) {
      throw conflict('This alarm has already cleared.', 'alarm_cleared');
    }
    const active = found.filter((alarm) => alarm.state === 'active');
    await touchSites(trx, active);
    await markAcknowledged(trx, active, name, platform.now());
    return chosen.execute();
  });
  return present(platform, orgId, alarms);
}

export const acknowledgeAlarm = async (platform, actor, id) =>
  (await acknowledgeAlarms(platform, actor, [id], { refusesCleared: true }))[0];
