import { MICRO } from '../metering/amounts.js';
import { hasFallen, placeHealth, worstMeterFirst } from './health.js';

const ATTENTION_SHOWN = 3;

const emptySums = () => ({
  live: 0,
  today: 0,
  lastWeek: null,
  newestAt: null,
  knownUntil: Infinity,
  worst: [],
  counts: {
    meters: 0,
    offline: 0,
    alarms: 0,
    critical: 0,
    fallen: 0,
    attention: 0,
    counted: 0,
    measured: 0,
    missed: 0,
    covered: 0,
  },
});

function addShare(sums, { live, today, lastWeek, knownUntil }) {
  sums.live += live ?? 0;
  sums.today += today ?? 0;
  if (lastWeek !== null) sums.lastWeek += lastWeek;
  sums.knownUntil = Math.min(sums.knownUntil, knownUntil);
}

function noteNewest(sums, at) {
  if (at > sums.newestAt) sums.newestAt = at;
}

const mostUrgent = (entries) => entries.sort(worstMeterFirst).slice(0, ATTENTION_SHOWN);

export function sumOfMeters(entries) {
  const sums = emptySums();
  const { counts } = sums;
  const members = new Set(entries.map((entry) => entry.meter));
  for (const { state, status, alarms, share } of entries) {
    counts.offline += Number(status === 'offline');
    counts.fallen += Number(hasFallen(state));
    counts.alarms += alarms.length;
    for (const alarm of alarms) counts.critical += Number(alarm.severity === 'critical');
    noteNewest(sums, state?.lastSeenAt);
    if (!share) continue;
    addShare(sums, share);
    counts.counted += 1;
    counts.measured += Number(share.today !== null);
    // A silent meter is not missed while one upstream of it, in the same place, measures its load.
    if (share.live === null) counts[members.has(share.coveredBy) ? 'covered' : 'missed'] += 1;
  }
  const concerning = entries.filter((entry) => entry.concern);
  counts.meters = entries.length;
  counts.attention = concerning.length;
  sums.worst = mostUrgent(concerning);
  return sums;
}

export function sumOfSites(tallies) {
  const sums = emptySums();
  for (const { sums: site } of tallies) {
    addShare(sums, site);
    noteNewest(sums, site.newestAt);
    for (const key in sums.counts) sums.counts[key] += site.counts[key];
  }
  sums.worst = mostUrgent(tallies.flatMap((tally) => tally.sums.worst));
  return sums;
}

/** The figures that every level of the dashboard has. */
export const figuresOf = ({ live, today, lastWeek, counts }) => ({
  liveKw: live / MICRO,
  todayKwh: today / MICRO,
  lastWeekKwh: lastWeek === null ? null : lastWeek / MICRO,
  counts,
  ...placeHealth(counts),
});
