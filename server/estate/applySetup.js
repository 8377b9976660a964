import { withLock } from '../db/transactions.js';
import { lockSites } from '../metering/meteringWrites.js';
import { loadStates } from '../metering/meterStates.js';
import { changeEstate } from './changeEstate.js';
import { loadEstate } from './loadEstate.js';
import { recountMeters } from './recountMeters.js';
import { EstateDraft } from './setup/EstateDraft.js';
import { mergePlans, readPlans } from './setup/floorPlans.js';
import { mergeMeters } from './setup/mergeMeters.js';
import { mergeOrganisation } from './setup/mergeOrganisation.js';
import { mergeSite, mergeTariff, mergeTenant } from './setup/mergeRecords.js';
import { checkEach } from './setup/problems.js';
import { checkedSetup } from './setup/setupSchema.js';

async function mergeEstate(trx, orgId, setup, plans) {
  const draft = new EstateDraft(await loadEstate(trx, orgId));
  checkEach(setup.sites, ['sites'], (site) => mergeSite(draft, site));
  checkEach(setup.tenants, ['tenants'], (tenant) => mergeTenant(draft, tenant));
  checkEach(setup.tariffs, ['tariffs'], (tariff) => mergeTariff(draft, tariff));
  // A meter's first readings must not land between this look and a change of its site or unit.
  await lockSites(trx, [...draft.meters.values()]);
  const withReadings = new Set((await loadStates(trx, { orgId })).keys());
  mergeMeters(draft, setup.meters, withReadings);
  const savePlans = mergePlans(draft, setup.sites, plans);

  const counts = await draft.save(trx);
  await savePlans(trx);
  const recounted = [...draft.recounted].filter((id) => withReadings.has(id));
  await recountMeters(trx, orgId, recounted);
  return { ...counts, notes: draft.notes };
}

/**
 * Creates or updates an organisation from a setup document, wholly or not at all. Plans' paths
 * start from `baseDir`. Gives `{orgId, created, updated, notes}`, with counts by kind of record.
 */
export async function applySetup(platform, document, { baseDir = '.' } = {}) {
  const setup = checkedSetup(document);
  const plans = await readPlans(setup.sites, baseDir);
  return withLock(platform.db, `setup:${setup.organisation.ref}`, async (trx) => {
    const { orgId, change } = await mergeOrganisation(trx, setup.organisation);
    const result = await changeEstate(trx, orgId, () => mergeEstate(trx, orgId, setup, plans));
    if (change) result[change] = { organisations: 1, ...result[change] };
    return { orgId, ...result };
  });
}
