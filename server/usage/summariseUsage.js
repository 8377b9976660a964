import { convertUnit, totalUnit } from '#rules/units';
import { groupBy } from '../support/collections.js';

const SLOT_MINUTES = 15;
// How much of an ISO time names a bar: its hour, its day or its month.
const BAR_KEY_LENGTH = { day: 13, month: 10, year: 7 };

const minuteOfDay = (iso) => Number(iso.slice(11, 13)) * 60 + Number(iso.slice(14, 16));
const isKnown = ({ value }) => value !== null;

/** A day's 15-minute buckets up to the clock time of `iso`, the last one in proportion. */
export function upToTime(items, iso) {
  return items.flatMap((item) => {
    const share = Math.min(1, (minuteOfDay(iso) - minuteOfDay(item.start)) / SLOT_MINUTES);
    return share > 0 ? [{ ...item, value: item.value && item.value * share }] : [];
  });
}

/** Meters that may be added up: one kind, one family of unit and one direction. */
export function groupMeters(meters) {
  const groups = groupBy(
    meters,
    ({ kind, direction, unit }) => `${kind} ${direction} ${totalUnit(unit)}`,
  );
  return [...groups.keys()].sort().map((key) => groups.get(key));
}

function sum(items) {
  const known = items.filter(isKnown);
  return known.length > 0 ? known.reduce((total, { value }) => total + value, 0) : null;
}

function barsOf(items, span) {
  const bars = groupBy(items, ({ start }) => start.slice(0, BAR_KEY_LENGTH[span]));
  return [...bars.keys()].sort().map((key) => ({
    start: bars.get(key)[0].start,
    value: sum(bars.get(key)),
    estimated: bars.get(key).some((item) => item.estimated),
  }));
}

/** A meter with gaps, or with readings in only one of the stretches, would skew a percentage. */
function isComparable({ current, previous }) {
  const both = [...current, ...previous];
  return both.every(isKnown) || !both.some(isKnown);
}

/** One group's card, from what `meterUse` gave for each of its meters. */
export function summariseUsage(uses, span) {
  const [{ meter: first }] = uses;
  const unit = uses.every(({ meter }) => meter.unit === first.unit)
    ? first.unit
    : totalUnit(first.unit);
  const itemsOf = (stretch) =>
    uses.flatMap((use) =>
      use[stretch].map((item) => ({
        ...item,
        value: item.value && convertUnit(item.value, use.meter.unit, unit),
      })),
    );
  const bars = barsOf(itemsOf('shown'), span);
  return {
    id: first.id,
    kind: first.kind,
    direction: first.direction,
    meters: uses.map(({ meter: { id, name, tenantId } }) => ({ id, name, tenantId })),
    unit,
    bars,
    total: sum(bars),
    previousTotal: sum(itemsOf('previous')),
    comparable: uses.every(isComparable),
  };
}
