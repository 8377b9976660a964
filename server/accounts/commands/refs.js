import { invalid } from '../../support/errors.js';

const MOST_NAMED = 10;

/** The site or tenant with this ref, or a refusal that names some that exist. */
export function withRef(records, ref, noun) {
  const all = [...records.values()];
  const found = all.find((record) => record.ref === ref);
  if (found) return found;
  const refs = all.slice(0, MOST_NAMED).map((record) => record.ref);
  if (all.length > MOST_NAMED) refs.push('…');
  const known = all.length > 0 ? `Give one of: ${refs.join(', ')}.` : 'Add it with "emc setup".';
  throw invalid(`No ${noun} has the ref "${ref}". ${known}`);
}

/** `{role, tenantId}` from the options --role and --tenant. */
export function accessFrom(estate, { role, tenant }) {
  if (role === 'tenant' && !tenant) throw invalid('Give --tenant REF with --role tenant.');
  if (role !== 'tenant' && tenant) throw invalid('--tenant goes only with --role tenant.');
  return {
    role: role === 'none' ? null : role,
    tenantId: tenant ? withRef(estate.tenants, tenant, 'tenant').id : null,
  };
}
