import { indexBy } from '../../support/collections.js';
import { invalid } from '../../support/errors.js';
import { endIn, instantIn } from '../localTime.js';
import { describeStay, formerDatesOf, redated } from '../stayRules.js';
import { at, checkEach } from './problems.js';

/** A file that would put back an end which has since been brought forward is an old file. */
const wouldReopen = (stay, endsAt) =>
  stay.endsAt !== null && endsAt > stay.endsAt && formerDatesOf(stay).ends.includes(endsAt);

function updateStay(draft, stay, { tenant, tariffId, endsAt }) {
  draft.update('stays', stay, { tenantId: tenant.id, tariffId });
  stay.tenant = tenant;
  if (endsAt !== null && !wouldReopen(stay, endsAt)) {
    draft.update('stays', stay, redated(stay, { endsAt }));
  } else if (stay.endsAt !== null) {
    draft.notes.push(`Kept a stay that has since been ended: ${describeStay(stay)}.`);
  }
}

/** Each stay that the file gives is marked with its `path`, so that a clash can be placed. */
export function mergeStays(draft, meter, occupancy, meterPath) {
  const byStart = indexBy(meter.stays, (stay) => stay.startsAt);
  const byFormerStart = new Map(
    meter.stays.flatMap((stay) =>
      formerDatesOf(stay).starts.map((start) => [`${stay.tenantId} ${start}`, stay]),
    ),
  );
  checkEach(occupancy, [...meterPath, 'occupancy'], (given, path) => {
    const read = (key, how) => given[key] && at([...path, key], () => how(given[key]));
    const tenant = read('tenant', (ref) => draft.find('tenants', ref));
    const tariffId = read('tariff', (ref) => draft.find('tariffs', ref).id);
    const startsAt = read('from', (text) => instantIn(meter.site, text));
    const endsAt = read('to', (text) => endIn(meter.site, text)) ?? null;

    const sameStart = byStart.get(startsAt);
    const corrected = byFormerStart.get(`${tenant.id} ${startsAt}`);
    let stay = sameStart?.tenantId === tenant.id ? sameStart : (corrected ?? sameStart);
    if (stay?.path) throw invalid(`${meter.serial} has two stays from ${given.from}. Keep one.`);
    if (stay) {
      updateStay(draft, stay, { tenant, tariffId, endsAt });
    } else {
      const ids = { meterId: meter.id, tenantId: tenant.id, tariffId };
      stay = draft.create('stays', { ...ids, startsAt, endsAt, meter, tenant });
      meter.stays.push(stay);
      byStart.set(startsAt, stay);
    }
    stay.path = path;
  });
  meter.stays.sort((a, b) => a.startsAt - b.startsAt);
}
