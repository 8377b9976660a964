import { createHash, randomBytes, randomUUID } from 'node:crypto';

const COUNTS_A_MILLISECOND = 0x1000;
let [time, count] = [0, 0];

/**
 * A UUID of version 7, which sorts after those made before it. Rows made together are then
 * neighbours in every index, so a large estate reads and writes no more pages a row than a small one.
 */
export function newId() {
  const now = Date.now();
  count += 1;
  if (now > time || count === COUNTS_A_MILLISECOND) [time, count] = [Math.max(now, time + 1), 0];
  const hex = time.toString(16).padStart(12, '0');
  return `${hex.slice(0, 8)}-${hex.slice(8)}-${(0x7000 + count).toString(16)}${randomUUID().slice(18)}`;
}

/** An id that sorts beside the others of its `group`, so that their rows share index pages. */
export const newIdIn = (group) =>
  createHash('sha256').update(group).digest('hex').slice(0, 8) + newId().slice(8);

/** base64url, because link parsers decode query values twice. */
export const newSecret = () => randomBytes(32).toString('base64url');

/** Secrets are 256 random bits, so a fast hash is enough to store them. */
export const hashSecret = (secret) => createHash('sha256').update(secret).digest('base64url');
