export const OPEN_STATES = ['active', 'acknowledged'];

/** The alarms not yet cleared, newest first, within `{orgId}`, `{siteId}` or `{meterId}`. */
export const loadOpenAlarms = (db, scope) =>
  db
    .selectFrom('alarms')
    .selectAll()
    .where((row) => row.and(scope))
    .where('state', 'in', OPEN_STATES)
    .orderBy('raisedAt', 'desc')
    .orderBy('id')
    .execute();
