import { fileURLToPath } from 'node:url';

/** Holds a busy harbour as each released format stored it, named after its last migration. */
export const STORED_FOLDER = fileURLToPath(new URL('stored', import.meta.url));

export const STORED_PASSWORD = 'only a test password';
