/** For each period, by meter id, a number that changes whenever that month's use may have. */
export async function loadMonthRevisions(db, orgId, periods) {
  const revisions = new Map();
  for (const period of periods) {
    const rows = await db
      .selectFrom('meterMonths')
      .select(['meterId', 'revision'])
      .where('orgId', '=', orgId)
      .where('period', '=', period)
      .execute();
    revisions.set(period, new Map(rows.map((row) => [row.meterId, row.revision])));
  }
  return revisions;
}
