import { repeat } from '../support/repeat.js';
import { Watcher } from './watcher.js';

const ROUND_EVERY_MS = 1500;

/** Gives a function that runs one round for every organisation. */
export function createEvaluator(platform) {
  const watchers = new Map();
  return async () => {
    const organisations = await platform.db
      .selectFrom('organisations')
      .select(['id', 'watchRevision', 'watchChangedAt'])
      .execute();
    let failure;
    for (const { id, ...progress } of organisations) {
      if (!watchers.has(id)) watchers.set(id, new Watcher(platform, id));
      // One organisation's trouble must not silence the alarms of the next.
      await watchers
        .get(id)
        .runRound(progress)
        .catch((error) => (failure = error));
    }
    if (failure) throw failure;
  };
}

export const startAlarmJobs = (platform) =>
  repeat(platform, { name: 'Judging alarms', everyMs: ROUND_EVERY_MS }, createEvaluator(platform));
