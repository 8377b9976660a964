import { setImmediate as letOthersRun } from 'node:timers/promises';
import { convertUnit } from '#rules/units';
import { isConsumption, upstreamOf } from '../metering/totals.js';
import { METRIC_READERS } from './metrics.js';
import { RunningTotal } from './runningTotal.js';

const CHANGES_PER_TURN = 2000;

/** One metric of one site or meter. Rules that watch the same thing share it. */
export class Subject {
  #reader;
  #above;

  constructor({ scopeType, metric }, scope) {
    this.scope = scope;
    this.metric = metric;
    this.isSite = scopeType === 'site';
    this.#reader = METRIC_READERS[metric];
    const adds = metric !== 'offline';
    this.meters = this.isSite ? scope.meters.filter(adds ? isConsumption : Boolean) : [scope];
    const members = new Set(this.meters);
    this.#above = (meter) => (adds && upstreamOf(meter, (each) => members.has(each))) || null;
  }

  /** A site's use is added up in kWh, whatever its meters count in. */
  #inOwnUnit(meter, value) {
    const converts = value !== null && this.isSite && this.metric === 'consumption';
    return converts ? convertUnit(value, meter.unit, 'kWh') : value;
  }

  /** The value now (null if unknown), the meter that adds most to it, and how far it is known. */
  read(view) {
    const total = new RunningTotal(this.#above);
    let meter = null;
    let largest = -Infinity;
    let until = -Infinity;
    for (const each of this.meters) {
      const value = this.#inOwnUnit(each, this.#reader.valueOf(each, view));
      if (value === null) continue;
      total.set(each, value);
      if (value > largest) [meter, largest] = [each, value];
      until = Math.max(until, this.#reader.knownUntil(each, view));
    }
    return { value: total.value, meter, until };
  }

  /** Replays the readings since `from`: when `test` last failed, and since when it has passed. */
  async replay(view, from, test) {
    const changes = [];
    for (const meter of this.meters.filter(({ id }) => view.states.has(id))) {
      for (const { at, value } of await this.#reader.historyOf(meter, view, from)) {
        changes.push({ at, meter, value: this.#inOwnUnit(meter, value) });
      }
      await letOthersRun();
    }
    changes.sort((a, b) => a.at - b.at);
    const total = new RunningTotal(this.#above);
    const run = { failedAt: -Infinity, since: null };
    for (const [index, { at, meter, value }] of changes.entries()) {
      total.set(meter, value);
      if (index % CHANGES_PER_TURN === CHANGES_PER_TURN - 1) await letOthersRun();
      // What stood at `from` matters, but not how it came about.
      if (changes[index + 1]?.at <= Math.max(at, from)) continue;
      if (test(total.value)) run.since ??= at;
      else Object.assign(run, { failedAt: at, since: null });
    }
    return run;
  }
}
