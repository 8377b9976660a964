import { randomBytes } from 'node:crypto';
import { hashSecret, newSecret } from '../support/ids.js';

// The dot is not in a session token's alphabet, so the two can never be confused.
export const KEY_PREFIX = 'emc.';

/** What `emc key` lists and revokes a key by. It is part of the key, but not the secret part. */
export const idOfKey = (key) => key.split('.')[1];

/** A key that can only send this site's readings. Only its hash is kept. */
export async function createGatewayKey(platform, site, name = null) {
  const id = randomBytes(6).toString('hex');
  const key = `${KEY_PREFIX}${id}.${newSecret()}`;
  await platform.db
    .insertInto('gatewayKeys')
    .values({
      id,
      orgId: site.orgId,
      siteId: site.id,
      hash: hashSecret(key),
      name,
      createdAt: platform.now(),
    })
    .execute();
  return key;
}

export const listGatewayKeys = (db, orgId) =>
  db
    .selectFrom('gatewayKeys')
    .select(['id', 'siteId', 'name', 'createdAt'])
    .where('orgId', '=', orgId)
    .orderBy('createdAt')
    .execute();

/** Whether there was such a key. */
export async function revokeGatewayKey(db, orgId, id) {
  const { numDeletedRows } = await db
    .deleteFrom('gatewayKeys')
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirst();
  return numDeletedRows > 0;
}
