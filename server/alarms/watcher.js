import { setImmediate as letOthersRun } from 'node:timers/promises';
import { enqueueNotices } from '../notices/outbox.js';
import { MINUTE } from '../support/calendar.js';
import { chunksOf, groupBy, indexBy } from '../support/collections.js';
import {
  changeAlarms,
  clearAlarms,
  insertAlarms,
  newAlarm,
  touchSites,
  updateAlarms,
} from './alarmChanges.js';
import { judgeRule } from './judgeRule.js';
import { MeterView } from './meterView.js';
import { loadOpenAlarms } from './openAlarms.js';
import { judgeOutages } from './outages.js';
import { loadRules, scopeOf } from './ruleStore.js';
import { Subject } from './subject.js';
import { breachMessage, endMessage } from './wording.js';

const SUBJECTS_PER_TURN = 100;

async function judgeSubject({ subject, rules }, { view, openAlarms, changes }) {
  const reading = subject.read(view);
  for (const rule of rules) {
    const open = openAlarms.get(rule.id);
    const verdict = await judgeRule(rule, { subject, reading, view, isRaised: Boolean(open) });
    const { holds, heldSince, isDue } = verdict;
    if (heldSince !== rule.heldSince) changes.held.push({ id: rule.id, heldSince });
    if (open && !holds) changes.cleared.push({ ...open, why: endMessage(rule, subject, reading) });
    if (!isDue) continue;
    const { name, severity, metric: kind } = rule;
    const message = breachMessage(rule, subject, reading);
    const { meter } = reading;
    changes.raised.push(
      newAlarm({ meter, rule, kind, name, message, severity, raisedAt: view.now }),
    );
  }
}

const noticeOf = ({ id, name, message, siteId, meterId }) => ({
  key: `alarm:${id}`,
  topic: 'alarms',
  title: name,
  body: message,
  data: { siteId, meterId },
});

async function store(platform, trx, orgId, { held, raised, cleared, announced }, now) {
  await touchSites(trx, [...raised, ...cleared]);
  for (const [heldSince, rules] of groupBy(held, (rule) => rule.heldSince)) {
    const ids = rules.map((rule) => rule.id);
    await trx.updateTable('alarmRules').set({ heldSince }).where('id', 'in', ids).execute();
  }
  for (const alarms of chunksOf(cleared, 200)) {
    await clearAlarms(trx, alarms, now);
    await letOthersRun();
  }
  for (const alarms of chunksOf(raised, 200)) {
    await insertAlarms(trx, alarms);
    await letOthersRun();
  }
  for (const { alarms, incident } of announced) await updateAlarms(trx, alarms, { incident });
  await enqueueNotices(platform, trx, orgId, [
    ...raised.filter((alarm) => alarm.ruleId).map(noticeOf),
    ...announced.flatMap(({ notices }) => notices),
  ]);
}

/**
 * Judges one organisation's rules and outages, round after round. What it remembers is only a
 * cache: any number of servers can run one, and a round that another overtook stores nothing.
 */
export class Watcher {
  #view;
  #revision;
  #watched;
  #openAlarms;

  constructor(platform, orgId) {
    this.platform = platform;
    this.orgId = orgId;
  }

  async #catchUp(revision) {
    const { db, estates } = this.platform;
    const estate = await estates.get(this.orgId);
    if (estate === this.#view?.estate && revision === this.#revision) return;
    const rules = (await loadRules(db, this.orgId)).filter((rule) => rule.enabled);
    await letOthersRun();
    const open = await loadOpenAlarms(db, { orgId: this.orgId });
    // Read again, so that it has the meter of a rule that was made a moment ago.
    const latest = await estates.get(this.orgId);
    if (latest !== this.#view?.estate) this.#view = new MeterView(db, latest);
    this.#watched = [...groupBy(rules, (rule) => `${rule.metric} ${rule.scopeId}`).values()].map(
      (same) => ({ subject: new Subject(same[0], scopeOf(latest, same[0])), rules: same }),
    );
    this.#openAlarms = indexBy(open, (alarm) => alarm.openFor);
    this.#revision = revision;
  }

  async #judge(now) {
    const view = this.#view;
    await view.refresh(now);
    const counting = this.#watched.filter(({ subject }) => subject.metric === 'consumption');
    await view.refreshToday([...new Set(counting.flatMap(({ subject }) => subject.meters))]);

    const changes = { held: [], raised: [], cleared: [], announced: [] };
    const round = { view, openAlarms: this.#openAlarms, changes };
    for (const turn of chunksOf(this.#watched, SUBJECTS_PER_TURN)) {
      for (const watched of turn) await judgeSubject(watched, round);
      await letOthersRun();
    }
    for (const site of view.estate.sites.values()) judgeOutages(site, round);
    return changes;
  }

  async runRound({ watchRevision: ifRevision, watchChangedAt }) {
    const { platform, orgId } = this;
    const now = platform.now();
    // A server whose clock is behind would undo what another has just decided.
    if (now < watchChangedAt && watchChangedAt - now < MINUTE) return;
    await this.#catchUp(ifRevision);
    const changes = await this.#judge(now);
    if (Object.values(changes).every((list) => list.length === 0)) return;
    const work = (trx) => store(platform, trx, orgId, changes, now);
    await changeAlarms(platform, orgId, work, { ifRevision });
  }
}
