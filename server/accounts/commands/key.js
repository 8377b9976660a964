import { chosenEstate } from '../../cli/command.js';
import { toIso } from '../../support/calendar.js';
import { invalid } from '../../support/errors.js';
import { createGatewayKey, idOfKey, listGatewayKeys, revokeGatewayKey } from '../gatewayKeys.js';
import { withRef } from './refs.js';
import { table } from './table.js';

async function create(platform, estate, options) {
  if (!options.site) throw invalid('Give --site REF: a key sends the readings of one site.');
  const site = withRef(estate.sites, options.site, 'site');
  const key = await createGatewayKey(platform, site, options.name);
  process.stderr.write(`This key for ${site.name} is shown only once.\n`);
  return { value: { key, id: idOfKey(key), site: site.ref }, text: key };
}

async function list(platform, estate, options) {
  const only = options.site && withRef(estate.sites, options.site, 'site');
  const items = (await listGatewayKeys(platform.db, estate.organisation.id))
    .filter(({ siteId }) => !only || siteId === only.id)
    .map(({ id, siteId, name, createdAt }) => ({
      id,
      site: estate.sites.get(siteId).ref,
      name,
      createdAt: toIso(createdAt),
    }));
  const rows = items.map(({ id, site, name, createdAt }) => [
    id,
    site,
    name,
    createdAt.slice(0, 10),
  ]);
  const text = items.length > 0 ? table(['ID', 'SITE', 'NAME', 'MADE'], rows) : 'No keys yet.';
  return { value: { items }, text };
}

async function revoke(platform, estate, options, idOrKey = '') {
  const id = idOfKey(idOrKey) ?? idOrKey;
  if (!(await revokeGatewayKey(platform.db, estate.organisation.id, id))) {
    throw invalid('Give the id of a key to revoke. "emc key list" shows them.');
  }
  return { value: { id, revoked: true }, text: `Key ${id} no longer works.` };
}

const ACTIONS = { create, list, revoke };

export const key = async (platform, options, action, id) =>
  ACTIONS[action](platform, await chosenEstate(platform, options), options, id);
