import { installIfNeeded, run } from './support.js';

installIfNeeded();
run(process.execPath, ['scripts/buildWeb.js']);
process.argv.splice(2, 0, 'demo');
await import('../server/cli/emc.js');
