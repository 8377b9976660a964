import { newId } from '../../support/ids.js';
import { requireKeys } from './EstateDraft.js';
import { at } from './problems.js';

/** Gives its id, and whether it was "created" or "updated" if either. */
export async function mergeOrganisation(trx, given) {
  const fields = { ...given, ...(given.numberPrefix === null && { numberPrefix: '' }) };
  const stored = await trx
    .selectFrom('organisations')
    .selectAll()
    .where('ref', '=', given.ref)
    .executeTakeFirst();
  if (!stored) {
    const subject = `Organisation "${given.ref}"`;
    at(['organisation'], () => requireKeys(given, ['name', 'currency'], subject));
    const orgId = newId();
    await trx
      .insertInto('organisations')
      .values({ id: orgId, ...fields })
      .execute();
    return { orgId, change: 'created' };
  }
  if (Object.keys(fields).every((key) => fields[key] === stored[key])) return { orgId: stored.id };
  await trx.updateTable('organisations').set(fields).where('id', '=', stored.id).execute();
  return { orgId: stored.id, change: 'updated' };
}
