import { writeFileSync } from 'node:fs';
import { openBackOffice } from '../server/backOffice/backOffice.js';
import { buildServer } from '../server/http/buildServer.js';
import { openPlatform } from '../server/platform.js';
import { settingsFrom } from '../server/settings.js';

const platform = await openPlatform({ ...settingsFrom({}), dataDir: null });
const app = await buildServer(platform, { backOffice: openBackOffice(platform) });
await app.ready();
const file = new URL('../docs/openapi.json', import.meta.url);
writeFileSync(file, `${JSON.stringify(app.swagger(), null, 2)}\n`);
await app.close();
await platform.close();
