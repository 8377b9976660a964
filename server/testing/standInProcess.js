// The child process behind standIn.cjs. Its parent steers it over IPC, so the server gains no routes.
import { openBackOffice } from '../backOffice/backOffice.js';
import { openPlatform } from '../platform.js';
import { serve } from '../serve.js';
import { settingsFrom } from '../settings.js';
import { platformControls } from './standInControls.js';
import { createFaultSwitch } from './standInFaults.js';

let port = 0;
let controls = {};

/** Serves an empty database, in place of any earlier one and on the same port. */
async function start({ now, settings } = {}) {
  await controls.stop?.();
  let clockOffset = now ? Date.parse(now) - Date.now() : 0;
  const platform = await openPlatform(
    { ...settingsFrom({ EMC_WEB_DIR: process.env.EMC_WEB_DIR }), dataDir: null, ...settings },
    { now: () => Date.now() + clockOffset },
  );
  const faults = createFaultSwitch();
  // Another thread would share neither the database in memory nor the clock.
  const backOffice = openBackOffice(platform);
  const server = await serve(platform, {
    host: '127.0.0.1',
    port,
    backOffice,
    prepare: faults.attachTo,
  });
  port = Number(new URL(server.address).port);
  controls = {
    ...platformControls(platform),
    setFault: faults.add,
    clearFaults: faults.clear,
    requests: () => faults.requests,
    advanceClock: (ms) => (clockOffset += ms),
    async stop() {
      faults.clear();
      await server.stop();
      await platform.close();
    },
  };
  return server.address;
}

process.on('message', async ({ id, name, parameters }) => {
  try {
    const control = name === 'start' ? start : controls[name];
    // JSON has turned arguments that were left out into null.
    process.send({ id, result: await control(...parameters.map((value) => value ?? undefined)) });
  } catch (error) {
    process.send({ id, failure: error.stack });
  }
});
process.on('disconnect', () => process.exit());
