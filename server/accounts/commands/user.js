import { chosenEstate } from '../../cli/command.js';
import { invalid } from '../../support/errors.js';
import { clearPassword, findAccount, setDisabled, setRole } from '../accounts.js';
import { accessFrom } from './refs.js';
import { table } from './table.js';

const CHANGES = {
  disable: (db, account) => setDisabled(db, account, true),
  enable: (db, account) => setDisabled(db, account, false),
  reset: clearPassword,
  role(db, account, estate, options) {
    if (!options.role) throw invalid('Give --role operator, tenant or none.');
    return setRole(db, account, accessFrom(estate, options));
  },
};

const described = (estate, { id, email, name, role, tenantId, disabled, passwordHash }) => ({
  id,
  email,
  name,
  role,
  tenant: estate.tenants.get(tenantId)?.ref ?? null,
  disabled: Boolean(disabled),
  hasPassword: passwordHash !== null,
});

const asTable = (items) =>
  table(
    ['EMAIL', 'NAME', 'ROLE', 'TENANT', 'PASSWORD', 'STATE'],
    items.map((item) => [
      item.email,
      item.name,
      item.role ?? 'none',
      item.tenant,
      item.hasPassword ? 'set' : 'not set',
      item.disabled ? 'disabled' : 'enabled',
    ]),
  );

async function list(db, estate) {
  const accounts = await db
    .selectFrom('users')
    .selectAll()
    .where('orgId', '=', estate.organisation.id)
    .orderBy('email')
    .execute();
  const items = accounts.map((account) => described(estate, account));
  const text = items.length > 0 ? asTable(items) : 'No accounts yet. "emc invite" makes one.';
  return { value: { items }, text };
}

export async function user(platform, options, action, email) {
  const estate = await chosenEstate(platform, options);
  if (action === 'list') return list(platform.db, estate);
  if (!email) throw invalid(`Say whose account: emc user ${action} EMAIL.`);
  const account = await findAccount(platform.db, estate.organisation.id, email);
  if (!account) throw invalid(`No account has the email ${email}. "emc user" lists them.`);
  const value = described(estate, await CHANGES[action](platform.db, account, estate, options));
  return { value, text: asTable([value]) };
}
