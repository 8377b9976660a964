import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { shiftPeriod } from '../../support/calendar.js';
import { chunksOf } from '../../support/collections.js';
import { startMailServer } from '../../testing/mailServer.js';
import { checkMailedBills } from './checkMailedBills.js';
import {
  approvalOf,
  bodyOf,
  FIRST_PERIOD,
  oneTo,
  steadyHarbour,
  steadyReadings,
  steadyTotal,
} from './steadyHarbour.js';

const STEPS = [
  { name: 'approve', from: 'draft', to: 'reviewed' },
  { name: 'publish', from: 'reviewed', to: 'published' },
  { name: 'send', from: 'published', to: 'sent' },
];
const GATEWAYS = 4;
const METERS_A_BATCH = 10;

/**
 * Bills month after month, killing the server once in each of ingest, Approve, Publish and Send. A
 * kill that came too early makes the next one for that step later, and the reverse, so that on any
 * machine they gather around the moment of the commit. Each month's mail goes out under the next kills.
 */
class KillRounds {
  waitsMs = { ingest: 100, approve: 25, publish: 25, send: 25 };
  outcomes = [];
  numbered = 0;

  constructor(db, harbour, serve, { kills, report }) {
    Object.assign(this, { db, harbour, serve, kills, report });
  }

  get killsLeft() {
    return this.kills - this.outcomes.length;
  }

  call(path, payload) {
    return bodyOf(this.harbour.call(this.server, path, payload));
  }

  async killAndRestart(step) {
    await sleep(this.waitsMs[step]);
    await this.server.stop('SIGKILL');
    this.server = await this.serve();
  }

  record(step, outcome, wasEarly) {
    this.report?.(
      `${this.outcomes.length + 1}. ${step}, after ${Math.round(this.waitsMs[step])} ms: ${outcome}`,
    );
    this.outcomes.push({ step, outcome });
    this.waitsMs[step] *= wasEarly ? 1.4 : 0.75;
  }

  async ingest(period) {
    const { server, harbour } = this;
    const batches = [...chunksOf(harbour.serials, METERS_A_BATCH)].map((serials) =>
      serials.flatMap((serial) => steadyReadings(serial, period)),
    );
    const acknowledged = new Set();
    const unsent = batches.values();
    async function gateway() {
      for (const batch of unsent) {
        const answer = await harbour.ingest(server, batch).catch(() => null);
        if (!answer) return;
        assert.equal(answer.body.accepted, batch.length);
        acknowledged.add(batch);
      }
    }
    await Promise.all([this.killAndRestart('ingest'), ...oneTo(GATEWAYS).map(gateway)]);

    // Sending again tells what was stored: the server counts those readings as duplicates.
    for (const batch of batches) {
      const { duplicates } = await bodyOf(harbour.ingest(this.server, batch));
      if (acknowledged.has(batch)) assert.equal(duplicates, batch.length, 'Readings were lost');
      else assert.ok([0, batch.length].includes(duplicates), 'A batch was half stored');
    }
    const outcome = `${acknowledged.size} of ${batches.length} batches acknowledged, none lost`;
    this.record('ingest', outcome, acknowledged.size < batches.length / 2);
  }

  /** Every trace of a step must agree with the run's status. */
  async checkWhole({ id, status, history, period }) {
    const taken = STEPS.slice(0, STEPS.findIndex((step) => step.to === status) + 1);
    const allOrNone = (stepCount) => (taken.length >= stepCount ? this.harbour.serials.length : 0);
    const column = async (table, name, where) => {
      const rows = this.db
        .selectFrom(table)
        .select(name)
        .where((row) => row.and(where));
      return (await rows.orderBy(name).execute()).map((row) => row[name]);
    };
    const billed = await column('claims', 'cents', { runId: id, period, state: 'billed' });
    assert.equal(billed.length, allOrNone(1), 'The run is half approved');
    const numbers = (await column('bills', 'sequence', {})).filter((number) => number !== null);
    assert.deepEqual(numbers, oneTo(this.numbered + allOrNone(2)), 'Numbers are missing');
    const notices = await column('notices', 'key', { batch: id });
    assert.equal(notices.length, allOrNone(3), 'The run is half sent');
    const logged = history.filter(({ action }) => /^(approved|published|sent)$/.test(action));
    assert.equal(logged.length, taken.length, 'The history disagrees with the status');
  }

  async takeStep(before, { name, from, to }) {
    const path = `/billing-runs/${before.id}`;
    const request = [`${path}/${name}`, name === 'approve' ? approvalOf(before) : {}];
    if (this.killsLeft === 0) return this.call(...request);
    const [answer] = await Promise.all([
      this.harbour.call(this.server, ...request).catch(() => null),
      this.killAndRestart(name),
    ]);
    const run = await this.call(path);
    if (answer) assert.deepEqual([answer.status, run.status], [200, to]);
    assert.ok([from, to].includes(run.status));
    await this.checkWhole(run);
    const isDone = run.status === to;
    const done = answer ? 'done and answered' : 'done, the answer lost';
    this.record(name, isDone ? done : 'not done at all', !isDone);
    return isDone ? run : this.call(...request);
  }

  async billMonth(period) {
    this.server ??= await this.serve();
    await this.harbour.signIn();
    await this.ingest(period);
    let run = await this.call('/billing-runs', { period });
    for (const step of STEPS) run = await this.takeStep(run, step);
    await this.checkWhole(run);
    assert.equal(run.total, steadyTotal(period) * this.harbour.serials.length);
    this.numbered += run.billCount;
  }
}

/** Throws at the first thing lost or half done. Gives `{outcomes, bills, mailed, repeats}`. */
export async function killRepeatedly({ platform, serve }, { kills, tenants, report }) {
  const harbour = await steadyHarbour(platform, tenants);
  const smtp = await startMailServer();
  try {
    const serveWithMail = () => serve({ env: { SMTP_URL: smtp.url } });
    const rounds = new KillRounds(platform.db, harbour, serveWithMail, { kills, report });
    for (let period = FIRST_PERIOD; rounds.killsLeft > 0; period = shiftPeriod(period, 1)) {
      await rounds.billMonth(period);
    }
    const mail = await checkMailedBills(platform.db, smtp.mails);
    return { outcomes: rounds.outcomes, bills: rounds.numbered, ...mail };
  } finally {
    await smtp.stop();
  }
}
