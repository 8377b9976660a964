import { startAccountJobs } from '../accounts/jobs.js';
import { startAlarmJobs } from '../alarms/jobs.js';
import { approveRun } from '../billing/approveRun.js';
import { retryRun } from '../billing/deliveries.js';
import { ensureRun, recalculateRun } from '../billing/drafts.js';
import { exportRun } from '../billing/exportRun.js';
import { startBillingJobs } from '../billing/jobs.js';
import { publishRun } from '../billing/publishRun.js';
import { sendRun } from '../billing/sendRun.js';
import { billPdf } from '../invoices/billPdf.js';
import { ingest } from '../metering/ingest.js';
import { startMqttJobs } from '../mqtt/jobs.js';
import { startNoticeJobs } from '../notices/jobs.js';

// What they take and give is plain data, since it may be copied between threads.
const TASKS = {
  ingest,
  ensureRun,
  recalculateRun,
  approveRun,
  publishRun,
  sendRun,
  retryRun,
  exportRun,
  billPdf,
};

// Each starts its background work and gives a function that stops it.
const JOBS = [startAccountJobs, startAlarmJobs, startBillingJobs, startMqttJobs, startNoticeJobs];

/** The work that is too long to keep other requests waiting: routes' heavy tasks, and the jobs. */
export function openBackOffice(platform) {
  const tasks = Object.entries(TASKS).map(([name, task]) => [name, task.bind(null, platform)]);
  let stops = [];
  return {
    ...Object.fromEntries(tasks),
    async startJobs(publicUrl) {
      platform.settings.publicUrl = publicUrl;
      stops = await Promise.all(JOBS.map((start) => start(platform)));
    },
    async stopJobs() {
      await Promise.all(stops.map((stop) => stop()));
    },
    close() {},
  };
}
