import { MINUTE } from '../support/calendar.js';
import { repeat } from '../support/repeat.js';
import { recordPublicUrl } from './publicUrl.js';
import { REFRESH_LIFETIME } from './sessions.js';

export async function forgetExpired({ db, now }) {
  const tooOld = now() - REFRESH_LIFETIME;
  await db.deleteFrom('oneTimeCodes').where('expiresAt', '<=', now()).execute();
  await db.deleteFrom('attempts').where('resetsAt', '<=', now()).execute();
  await db.deleteFrom('sessions').where('renewedAt', '<=', tooOld).execute();
  await db.deleteFrom('sessionTokens').where('issuedAt', '<=', tooOld).execute();
}

export async function startAccountJobs(platform) {
  // A server on a full disk should still start, and answer what it can.
  await recordPublicUrl(platform).catch((error) =>
    platform.log(`Public address: ${error.message}`),
  );
  return repeat(platform, { name: 'Expired sign-ins', everyMs: 30 * MINUTE }, forgetExpired);
}
