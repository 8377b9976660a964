import { hash } from 'node:crypto';

/** A short fingerprint of plain data. */
export const digest = (value) => hash('sha256', JSON.stringify(value)).slice(0, 20);
