import { recordEvents } from '../events/recordEvents.js';
import { notFound } from '../support/errors.js';
import { changeEstate } from './changeEstate.js';
import { loadEstate } from './loadEstate.js';

export function found(records, id, subject) {
  if (!records.has(id)) throw notFound(subject);
  return records.get(id);
}

/**
 * An operator's change. `work` gets the transaction, a private copy of the estate as it is under
 * the lock, and `record(meter, type, deed)`, which notes in the event history who did what.
 */
export const editEstate = (platform, actor, work) =>
  changeEstate(platform.db, actor.orgId, async (trx) => {
    const record = (meter, type, deed) =>
      recordEvents(trx, [{ meter, type, message: `${actor.name} ${deed}.`, at: platform.now() }]);
    return work({ trx, estate: await loadEstate(trx, actor.orgId), record });
  });
