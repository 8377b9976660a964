import { TOPIC_SETTINGS } from '#rules/noticeTopics';
import { insertRows } from '../db/bulk.js';
import { inTransaction } from '../db/transactions.js';

const SETTINGS = Object.entries(TOPIC_SETTINGS);

/** Everything is on until switched off. */
export async function loadPreferences({ db, settings }, userId) {
  const rows = await db
    .selectFrom('mutedTopics')
    .select('topic')
    .where('userId', '=', userId)
    .execute();
  const isOn = (topic) => !rows.some((row) => row.topic === topic);
  return {
    ...Object.fromEntries(SETTINGS.map(([topic, setting]) => [setting, isOn(topic)])),
    hasPushRelay: Boolean(settings.pushRelayUrl),
  };
}

/** A setting that `changes` leaves out stays as it is. */
export const savePreferences = (db, userId, changes) =>
  inTransaction(db, async (trx) => {
    for (const [topic, setting] of SETTINGS) {
      if (changes[setting] === false) {
        const ignoreOn = ['userId', 'topic'];
        await insertRows(trx, 'mutedTopics', [{ userId, topic }], { ignoreOn });
      } else if (changes[setting]) {
        await trx
          .deleteFrom('mutedTopics')
          .where((row) => row.and({ userId, topic }))
          .execute();
      }
    }
  });
