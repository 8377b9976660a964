import { CHECK_KINDS, isOpenCheck } from '@emc/rules/checkKinds';

/** For each kind: what it means for the bill, and the forms that can put it right. */
const GUIDES = {
  month_open: {
    icon: 'calendar',
    advice: 'This is a preview. Recalculate and approve it once the month has ended at every site.',
  },
  no_tariff: {
    icon: 'pricetag',
    advice: 'Occupied time has no price. Give the stay a tariff and recalculate, or hold the bill.',
    fixes: ['Occupancy'],
  },
  jump: {
    icon: 'trending-up',
    advice: 'Far more than the meter usually measures. It is billed unless you correct it.',
    fixes: ['HandRead', 'MeterSwap'],
  },
  fall: {
    icon: 'arrow-down-circle',
    advice: 'Nothing is counted until a fall is explained. Was the meter replaced?',
    fixes: ['MeterSwap', 'HandRead'],
  },
  reset: {
    icon: 'refresh-circle',
    advice: 'The count started again, and use on both sides is billed. Was the meter replaced?',
    fixes: ['MeterSwap'],
  },
  no_readings: {
    icon: 'cloud-offline',
    advice: 'No use is billed without readings. Any that arrive later go on a later bill.',
    fixes: ['HandRead', 'Occupancy'],
  },
  gap: {
    icon: 'analytics',
    advice: 'Missing time is not billed. Readings that arrive later go on a later bill.',
    fixes: ['HandRead'],
  },
  estimate: {
    icon: 'calculator',
    advice: 'Use was spread evenly between two reads, and the bill says so.',
    fixes: ['HandRead'],
  },
  zero_use: {
    icon: 'remove-circle',
    advice: 'The tenant may be away or have left, or the meter may have stopped.',
    fixes: ['Occupancy', 'HandRead'],
  },
  large_change: {
    icon: 'swap-vertical',
    advice: 'A tenant is likely to ask about this. The bill shows what changed.',
    fixes: ['HandRead'],
  },
  vacant_use: {
    icon: 'person-remove',
    advice: 'Nobody pays for this use. Has someone moved in?',
    fixes: ['Occupancy'],
  },
  sub_meters: {
    icon: 'git-network',
    advice: 'A meter may be faulty, or have the wrong multiplier or parent.',
    fixes: ['HandRead'],
  },
};

/** The checks of one kind, in the server's order, with how many still stand in the way. */
export function groupOf(run, kind) {
  const checks = run.checks.filter((check) => check.kind === kind);
  const open = checks.filter(isOpenCheck).length;
  const { severity } = CHECK_KINDS[kind];
  const openTone = severity === 'blocker' ? 'danger' : 'warning';
  const tone = open > 0 ? openTone : 'neutral';
  return { kind, fixes: [], ...CHECK_KINDS[kind], ...GUIDES[kind], checks, open, tone };
}

export const groupsOf = (run) =>
  Object.keys(CHECK_KINDS)
    .map((kind) => groupOf(run, kind))
    .filter((group) => group.checks.length > 0);

export const firstOpenGroup = (run) => groupsOf(run).find((group) => group.open > 0);
