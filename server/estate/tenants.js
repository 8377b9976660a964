import { ensureAccount } from '../accounts/accounts.js';
import { createInvitation } from '../accounts/invitations.js';
import { inTransaction } from '../db/transactions.js';
import { conflict } from '../support/errors.js';
import { newId } from '../support/ids.js';
import { found } from './editEstate.js';

/** Those whose name, ref or address has every word of `search`. */
export function searchTenants(estate, search = '') {
  const words = search.toLowerCase().split(/\s+/);
  return [...estate.tenants.values()].filter(({ name, ref, email }) => {
    const text = `${name} ${ref} ${email ?? ''}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
}

/** A ref that files and commands can name the tenant by: "the-sail-loft", then "the-sail-loft-2". */
function freeRef(tenants, name) {
  const words = name.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? ['tenant'];
  const stem = [...words.join('-')].slice(0, 40).join('');
  const taken = new Set(tenants.map(({ ref }) => ref.toLowerCase()));
  let ref = stem;
  for (let number = 2; taken.has(ref); number += 1) ref = `${stem}-${number}`;
  return ref;
}

export async function addTenant(trx, estate, { name, email = null }) {
  const tenants = [...estate.tenants.values()];
  const namesake = tenants.find((other) => other.name.toLowerCase() === name.toLowerCase());
  if (namesake) {
    const wayOut = 'Choose that tenant, or give a name that tells the two apart.';
    throw conflict(`There is already a tenant called ${namesake.name}. ${wayOut}`, 'tenant_exists');
  }
  const ref = freeRef(tenants, name);
  const tenant = { id: newId(), orgId: estate.organisation.id, ref, name, email };
  await trx.insertInto('tenants').values(tenant).execute();
  return tenant;
}

const hasSession = (db, user) =>
  db.selectFrom('sessions').select('id').where('userId', '=', user.id).executeTakeFirst();

/** Whoever opens the link becomes that user, so none is given for an account that someone uses. */
export async function inviteTenant(platform, { orgId }, tenantId, { email }) {
  const { name } = found((await platform.estates.get(orgId)).tenants, tenantId, 'Tenant');
  return inTransaction(platform.db, async (trx) => {
    const user = await ensureAccount(trx, { orgId, email, name, role: 'tenant', tenantId });
    if (user.passwordHash || (await hasSession(trx, user))) {
      const message = `${user.email} already uses the app and needs no invitation. If they are locked out, run "emc invite".`;
      throw conflict(message, 'account_in_use');
    }
    return { email: user.email, ...(await createInvitation(platform, user, trx)) };
  });
}
