import { startAccountJobs } from './accounts/jobs.js';
import { startAlarmJobs } from './alarms/jobs.js';
import { startBillingJobs } from './billing/jobs.js';
import { buildServer } from './http/buildServer.js';
import { startMqttJobs } from './mqtt/jobs.js';
import { startNoticeJobs } from './notices/jobs.js';

// Each starts its background work and gives a function that stops it.
const JOBS = [startAccountJobs, startAlarmJobs, startBillingJobs, startMqttJobs, startNoticeJobs];

// A log on a full disk cannot be written, which would otherwise end the process.
process.stderr.on('error', () => {});

/** Listens and starts the background work. */
export async function serve(platform, { host, port, prepare, jobs = JOBS }) {
  const app = await buildServer(platform, { prepare });
  const address = await app.listen({ host, port });
  platform.settings.publicUrl ??= address;
  const stops = await Promise.all(jobs.map((start) => start(platform)));
  return {
    address,
    async stop() {
      await Promise.all([app.close(), ...stops.map((stop) => stop())]);
    },
  };
}
