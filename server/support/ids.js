import { createHash, randomBytes, randomUUID } from 'node:crypto';

export const newId = () => randomUUID();

/** base64url, because link parsers decode query values twice. */
export const newSecret = () => randomBytes(32).toString('base64url');

/** Secrets are 256 random bits, so a fast hash is enough to store them. */
export const hashSecret = (secret) => createHash('sha256').update(secret).digest('base64url');
