import { countOf } from '#rules/formatNumbers';
import { unitFamily } from '#rules/units';
import { DEVICES } from '../../mqtt/devices.js';
import { newIdIn } from '../../support/ids.js';
import { instantIn } from '../localTime.js';
import { clashOn } from '../stayRules.js';
import { requireKeys } from './EstateDraft.js';
import { mergeStays } from './mergeStays.js';
import { at, checkEach, problemAt, SetupRefusal } from './problems.js';

const MOST_LEVELS = 20;
const WRONG_FAMILY = { electric: 'volume', water: 'energy' };

function createMeter(draft, given) {
  const { serial } = given;
  requireKeys(given, ['site', 'building', 'floor', 'kind', 'unit'], `Meter "${serial}"`);
  const defaults = { name: serial, direction: 'import', multiplier: 1, stays: [], swaps: [] };
  return draft.add('meters', serial, { id: newIdIn(given.site), serial, ...defaults });
}

/** Stored readings are in the meter's unit and its site's days, so those cannot change under them. */
function refuseReinterpreting(meter, given, path) {
  const fixed = { unit: meter.unit, kind: meter.kind, site: meter.site.ref };
  for (const [key, value] of Object.entries(fixed)) {
    if (given[key] !== undefined && given[key] !== value) {
      const message = `${meter.serial} already has readings, so its ${key} must stay "${value}". Add it under a new serial instead.`;
      throw problemAt([...path, key], message);
    }
  }
}

function refuseWrongUnit({ serial, kind, unit, mqtt }, path) {
  if (unitFamily(unit) === WRONG_FAMILY[kind]) {
    throw problemAt([...path, 'unit'], `${kind} meters cannot count in ${unit}.`);
  }
  const sent = mqtt && DEVICES[mqtt.device].units(mqtt).register;
  if (sent && unitFamily(sent) !== unitFamily(unit)) {
    throw problemAt(
      [...path, 'mqtt'],
      `${serial} counts in ${unit}, but its device sends ${sent}.`,
    );
  }
}

function mergeSwap(draft, meter, { at: time, closing, opening }) {
  const instant = instantIn(meter.site, time);
  const swap = meter.swaps.find((other) => other.at === instant);
  if (swap && draft.update('meterSwaps', swap, { closing, opening }).length === 0) return;
  if (!swap) {
    const fields = { meterId: meter.id, at: instant, closing, opening };
    meter.swaps.push(draft.create('meterSwaps', fields));
  }
  draft.recounted.add(meter.id);
}

/** Stays and swaps are also made in the app, and bills rest on them, so a file removes none. */
function noteKept(draft, meter, given, stored, noun) {
  if (given?.length !== 0 || stored.length === 0) return;
  const kept = `${countOf(stored.length, noun)} of ${meter.serial}`;
  draft.notes.push(`Kept ${kept}. A file cannot remove one; the app can.`);
}

function mergeMeter(draft, given, path, withReadings) {
  const { serial, site, building, floor, parent, swaps, occupancy, ...columns } = given;
  const meter = draft.meters.get(serial) ?? createMeter(draft, given);
  if (withReadings.has(meter.id)) refuseReinterpreting(meter, given, path);
  meter.path = path;
  if (site) meter.site = at([...path, 'site'], () => draft.find('sites', site));
  meter.floor = draft.floorOf(
    meter.site,
    building ?? meter.floor.building.name,
    floor ?? meter.floor.name,
  );
  const place = { siteId: meter.site.id, floorId: meter.floor.id };
  if (draft.update('meters', meter, { ...columns, ...place }).includes('wrapsAt')) {
    draft.recounted.add(meter.id);
  }
  refuseWrongUnit(meter, path);
  noteKept(draft, meter, swaps, meter.swaps, 'swap');
  noteKept(draft, meter, occupancy, meter.stays, 'stay');
  checkEach(swaps, [...path, 'swaps'], (swap) => mergeSwap(draft, meter, swap));
  mergeStays(draft, meter, occupancy, path);
}

function linkParent(draft, { serial, parent }, path) {
  if (parent === undefined) return;
  const meter = draft.meters.get(serial);
  meter.parent = parent && at([...path, 'parent'], () => draft.find('meters', parent));
  draft.update('meters', meter, { parentId: meter.parent?.id ?? null });
}

function faultUpstreamOf(meter) {
  const { serial, parent } = meter;
  if (!parent) return null;
  const pair = `${serial} and its parent ${parent.serial}`;
  if (parent.site !== meter.site) return `${pair} must be at the same site.`;
  if (parent.kind !== meter.kind) return `${pair} must be of the same kind.`;
  if (unitFamily(parent.unit) !== unitFamily(meter.unit)) {
    return `${pair} must both count energy, or both volume.`;
  }
  for (let upstream = parent, level = 1; upstream; upstream = upstream.parent, level += 1) {
    if (upstream === meter) return `${serial} would be upstream of itself. Check each "parent".`;
    if (level > MOST_LEVELS) return `${serial} has more than ${MOST_LEVELS} meters upstream.`;
  }
  return null;
}

/** A change to one meter can break a rule for another that the file leaves out, so all are checked. */
function refuseAny(draft, problemOf) {
  const problems = [...draft.meters.values()].map(problemOf).filter(Boolean);
  if (problems.length > 0) throw new SetupRefusal(problems);
}

/** `withReadings` has the ids of the meters that hold readings. */
export function mergeMeters(draft, meters, withReadings) {
  checkEach(meters, ['meters'], (given, path) => mergeMeter(draft, given, path, withReadings));
  checkEach(meters, ['meters'], (given, path) => linkParent(draft, given, path));
  refuseAny(draft, (meter) => {
    const message = faultUpstreamOf(meter);
    return message && { path: [...(meter.path ?? meter.parent.path ?? []), 'parent'], message };
  });
  refuseAny(draft, (meter) => {
    const clash = clashOn(meter);
    const path = clash?.stays.find((stay) => stay.path)?.path ?? meter.path ?? [];
    return clash && { path, message: clash.message };
  });
}
