import { insertRows } from '../db/bulk.js';
import { newId } from '../support/ids.js';

/** Adds `{meter, type, message, at}` entries to the event history. */
export const recordEvents = (trx, events) =>
  insertRows(
    trx,
    'events',
    events.map(({ meter, type, message, at }) => ({
      id: newId(),
      orgId: meter.orgId,
      siteId: meter.siteId,
      meterId: meter.id,
      type,
      message,
      at,
    })),
  );
