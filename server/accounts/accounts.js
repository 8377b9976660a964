import { inTransaction } from '../db/transactions.js';
import { conflict, invalid } from '../support/errors.js';
import { newId } from '../support/ids.js';

// One plain address: nothing that a mail header would read as a second one or as a name.
const EMAIL = /^[^\s\p{Cc}@,;:<>()[\]"\\]{1,64}@[^\s\p{Cc}@,;:<>()[\]"\\]{1,189}$/u;
const NAME = /^[^\0]{1,200}$/;

export const normalEmail = (email) => email.trim().toLowerCase();

export const findAccount = (db, orgId, email) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('email', '=', normalEmail(email))
    .executeTakeFirst();

/** The enabled accounts with this address, one for each organisation that knows it. */
export const accountsWithEmail = (db, email) =>
  db
    .selectFrom('users')
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .selectAll('users')
    .select('organisations.name as organisationName')
    .where('email', '=', normalEmail(email))
    .where('disabled', '=', 0)
    .orderBy('organisations.name')
    .execute();

function checkRole({ role, tenantId }) {
  if (role === 'tenant' && !tenantId) throw invalid('Say which tenant this account is for.');
  if (role !== 'tenant' && tenantId) throw invalid('Only the tenant role takes a tenant.');
}

/** The account with this address, made if it is new. It never changes what an account may see. */
export async function ensureAccount(db, { orgId, email, name, role = null, tenantId = null }) {
  if (!EMAIL.test(normalEmail(email))) throw invalid(`"${email}" is not an email address.`);
  if (!NAME.test(name.trim())) throw invalid('Give a name of 1 to 200 characters.');
  checkRole({ role, tenantId });
  await db
    .insertInto('users')
    .values({ id: newId(), orgId, email: normalEmail(email), name: name.trim(), role, tenantId })
    .onConflict((clash) => clash.columns(['email', 'orgId']).doNothing())
    .execute();
  const user = await findAccount(db, orgId, email);
  if (user.disabled) {
    throw conflict(
      `The account ${user.email} is disabled. Use another address, or run "emc user enable".`,
      'account_disabled',
    );
  }
  if (user.role !== role || user.tenantId !== tenantId) {
    throw conflict(
      `${user.email} already has an account with other access. Use another address, or run "emc user role".`,
      'account_differs',
    );
  }
  return user;
}

/** Changes an account, and ends its sessions and unused links, which were given on other terms. */
const changeAccess = (db, user, changes) =>
  inTransaction(db, async (trx) => {
    await trx.updateTable('users').set(changes).where('id', '=', user.id).execute();
    await trx.deleteFrom('sessions').where('userId', '=', user.id).execute();
    await trx.deleteFrom('oneTimeCodes').where('userId', '=', user.id).execute();
    return { ...user, ...changes };
  });

export async function setDisabled(db, user, disabled) {
  if (Boolean(user.disabled) === disabled) return user;
  return changeAccess(db, user, { disabled: Number(disabled) });
}

export async function setRole(db, user, { role, tenantId = null }) {
  checkRole({ role, tenantId });
  if (user.role === role && user.tenantId === tenantId) return user;
  return changeAccess(db, user, { role, tenantId });
}

/** For a lost phone or a forgotten password. The person comes back by invitation or password link. */
export const clearPassword = (db, user) => changeAccess(db, user, { passwordHash: null });

/** The record that the app keeps of whoever is signed in. Null once the account is disabled. */
export async function describeUser(db, userId) {
  const row = await db
    .selectFrom('users')
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .selectAll('users')
    .select(['organisations.name as organisationName', 'currency', 'simulated'])
    .where('users.id', '=', userId)
    .where('disabled', '=', 0)
    .executeTakeFirst();
  if (!row) return null;
  const { id, name, email, role, orgId, tenantId, currency } = row;
  return {
    id,
    name,
    email,
    role,
    orgId,
    tenantId,
    hasPassword: row.passwordHash !== null,
    organisation: { name: row.organisationName, currency, simulated: Boolean(row.simulated) },
  };
}
