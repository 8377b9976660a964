import { createHash } from 'node:crypto';
import path from 'node:path';
import { insertRows } from '../../db/bulk.js';
import { readInputFile } from '../../support/readInputFile.js';
import { problemAt } from './problems.js';

const LARGEST_MB = 5;

// Each type by how its first bytes read as Latin-1.
const SIGNATURES = {
  'image/png': /^\x89PNG/,
  'image/jpeg': /^\xff\xd8\xff/,
  'image/webp': /^RIFF.{4}WEBP/s,
  'image/svg+xml': /<svg[\s>]/,
};

async function readImage(file, refuse) {
  const image = await readInputFile(file, LARGEST_MB).catch((error) => {
    throw refuse(error.message);
  });
  const start = image.toString('latin1', 0, 4096);
  const contentType = Object.keys(SIGNATURES).find((type) => SIGNATURES[type].test(start));
  if (!contentType) throw refuse(`${file} is not a PNG, JPEG, WebP or SVG image.`);
  return { image, contentType, hash: createHash('sha256').update(image).digest('base64url') };
}

export async function readPlans(sites = [], baseDir) {
  const read = [];
  for (const [siteIndex, { ref, plans = [] }] of sites.entries()) {
    for (const [index, plan] of plans.entries()) {
      const refuse = (why) => problemAt(['sites', siteIndex, 'plans', index, 'image'], why);
      const image = await readImage(path.resolve(baseDir, plan.image), refuse);
      read.push({ ...plan, ...image, site: ref });
    }
  }
  return read;
}

/** The floors whose plans go, because their site's `plans` is given with none in it. */
function clearPlans(draft, sites = []) {
  return sites
    .filter(({ plans }) => plans?.length === 0)
    .flatMap(({ ref }) => draft.sites.get(ref).buildings ?? [])
    .flatMap((building) => building.floors)
    .filter((floor) => draft.update('floors', floor, { planHash: null }).length > 0);
}

/** Marks the floors whose plan is new or gone, and gives a function that stores the change. */
export function mergePlans(draft, sites, plans) {
  const cleared = clearPlans(draft, sites);
  const rows = new Map();
  for (const { site, building, floor: name, image, contentType, hash } of plans) {
    const floor = draft.floorOf(draft.sites.get(site), building, name);
    if (draft.update('floors', floor, { planHash: hash }).length > 0) {
      rows.set(floor, { floorId: floor.id, contentType, image });
    }
  }
  return async (trx) => {
    for (const { id } of cleared)
      await trx.deleteFrom('floorPlans').where('floorId', '=', id).execute();
    await insertRows(trx, 'floorPlans', [...rows.values()], { replaceOn: ['floorId'] });
  };
}
