import { groupBy, indexBy } from '../support/collections.js';

/** Gives a function from one of `notices` to its `{people, email}`, as they stand now. */
export async function loadAudiences(db, orgId, notices) {
  if (notices.length === 0) return null;
  const tenantIds = notices.map((notice) => notice.tenantId).filter(Boolean);
  const isAddressed = (row) =>
    row.or([
      row('role', '=', 'operator'),
      ...(tenantIds.length ? [row('role', '=', 'tenant').and('tenantId', 'in', tenantIds)] : []),
    ]);
  const addressed = db
    .selectFrom('users')
    .where('users.orgId', '=', orgId)
    .where('disabled', '=', 0)
    .where(isAddressed);
  const byUser = async (table, column) => {
    const rows = await addressed
      .innerJoin(table, `${table}.userId`, 'users.id')
      .select(['userId', `${table}.${column} as value`])
      .execute();
    const groups = groupBy(rows, (row) => row.userId);
    return (user) => (groups.get(user.id) ?? []).map((row) => row.value);
  };

  const users = await addressed.select(['id', 'name', 'email', 'role', 'tenantId']).execute();
  const mutedBy = await byUser('mutedTopics', 'topic');
  const tokensOf = await byUser('pushTokens', 'id');
  const people = groupBy(
    users.map((user) => ({ ...user, muted: new Set(mutedBy(user)), tokenIds: tokensOf(user) })),
    (user) => (user.role === 'tenant' ? user.tenantId : null),
  );
  const tenants = indexBy(
    tenantIds.length
      ? await db
          .selectFrom('tenants')
          .select(['id', 'email'])
          .where('id', 'in', tenantIds)
          .execute()
      : [],
    (tenant) => tenant.id,
  );
  return ({ tenantId = null }) => ({
    people: people.get(tenantId) ?? [],
    email: tenants.get(tenantId)?.email,
  });
}
