import { rebuildMeters } from '../metering/rebuildMeters.js';
import { loadEstate } from './loadEstate.js';

/** Works out these meters' use again under the estate as `trx` has just left it. */
export async function recountMeters(trx, orgId, meterIds) {
  if (meterIds.length === 0) return;
  const { meters } = await loadEstate(trx, orgId);
  await rebuildMeters(
    trx,
    meterIds.map((id) => meters.get(id)),
  );
}
