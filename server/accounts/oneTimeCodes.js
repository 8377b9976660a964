import { DAY, HOUR, MINUTE } from '../support/calendar.js';
import { hashSecret, newSecret } from '../support/ids.js';

export const INVITATION = { purpose: 'invitation', lifetime: 7 * DAY };
export const PASSWORD_LINK = { purpose: 'password', lifetime: HOUR };
export const AUTHORIZATION = { purpose: 'authorization', lifetime: 2 * MINUTE };
export const ORGANISATION_CHOICE = { purpose: 'choice', lifetime: 5 * MINUTE };

export async function issueCode(platform, kind, { userId, details = null }, db = platform.db) {
  const code = newSecret();
  const expiresAt = platform.now() + kind.lifetime;
  await db
    .insertInto('oneTimeCodes')
    .values({
      hash: hashSecret(code),
      purpose: kind.purpose,
      userId,
      expiresAt,
      details: JSON.stringify(details),
    })
    .execute();
  return { code, expiresAt };
}

async function firstLive(query, platform, kind, code) {
  const row = await query
    .where('hash', '=', hashSecret(code))
    .where('purpose', '=', kind.purpose)
    .where('expiresAt', '>', platform.now())
    .executeTakeFirst();
  return row ? { userId: row.userId, details: JSON.parse(row.details) } : null;
}

/** `{userId, details}` of a code that could still be spent, else null. */
export const peekAtCode = (platform, kind, code) =>
  firstLive(platform.db.selectFrom('oneTimeCodes').selectAll(), platform, kind, code);

/** The same, for the one caller who gets to spend it. */
export const spendCode = (platform, kind, code, db = platform.db) =>
  firstLive(db.deleteFrom('oneTimeCodes').returningAll(), platform, kind, code);
