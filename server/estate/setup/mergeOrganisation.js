import { newId } from '../../support/ids.js';
import { folded } from '../folded.js';
import { refuseLookalike, requireKeys } from './EstateDraft.js';
import { at, problemAt } from './problems.js';

/** Later bills adjust earlier ones by their amounts, which only works within one currency. */
async function refuseNewCurrency(trx, stored) {
  const approved = await trx
    .selectFrom('billingRuns')
    .select('id')
    .where('orgId', '=', stored.id)
    .where('status', '!=', 'draft')
    .executeTakeFirst();
  if (!approved) return;
  const message = `Bills have been approved in ${stored.currency}, so the currency must stay. Set up a new organisation for another.`;
  throw problemAt(['organisation', 'currency'], message);
}

/** Gives its id, and whether it was "created" or "updated" if either. */
export async function mergeOrganisation(trx, given) {
  const fields = { ...given, ...(given.numberPrefix === null && { numberPrefix: '' }) };
  const stored = await trx
    .selectFrom('organisations')
    .selectAll()
    .where('ref', '=', given.ref)
    .executeTakeFirst();
  if (!stored) {
    const others = await trx.selectFrom('organisations').select('ref').execute();
    const lookalike = others.find(({ ref }) => folded(ref) === folded(given.ref));
    at(['organisation', 'ref'], () => refuseLookalike(given.ref, lookalike?.ref));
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
  if (given.currency && given.currency !== stored.currency) await refuseNewCurrency(trx, stored);
  await trx.updateTable('organisations').set(fields).where('id', '=', stored.id).execute();
  return { orgId: stored.id, change: 'updated' };
}
