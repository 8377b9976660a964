import { estateRevision, loadEstate } from './loadEstate.js';

/** Keeps each organisation's estate until its revision moves. Treat what it gives as read-only. */
export function createEstateCache(db) {
  const copies = new Map();
  return {
    /** Inside a transaction pass it as `executor`, and only before changing the estate in it. */
    async get(orgId, executor = db) {
      const revision = await estateRevision(executor, orgId);
      if (copies.get(orgId)?.organisation.revision === revision) return copies.get(orgId);
      const estate = await loadEstate(executor, orgId);
      copies.set(orgId, estate);
      return estate;
    },
  };
}
