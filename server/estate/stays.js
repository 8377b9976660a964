import { conflict, invalid } from '../support/errors.js';
import { newId } from '../support/ids.js';
import { editEstate, found } from './editEstate.js';
import { endIn, instantIn, typedEnd, typedInstant } from './localTime.js';
import { clashOn, describeStay, redated } from './stayRules.js';
import { addTenant } from './tenants.js';

function stateOf({ startsAt, endsAt }, now) {
  if (now < startsAt) return 'future';
  return now < (endsAt ?? Infinity) ? 'current' : 'past';
}

export function stayView(stay, now) {
  const { id, meter, tenant, tariff, startsAt, endsAt } = stay;
  const { site } = meter;
  return {
    id,
    meterId: meter.id,
    tenantId: tenant.id,
    tenantName: tenant.name,
    tariffId: tariff?.id ?? null,
    tariffRef: tariff?.ref ?? null,
    state: stateOf(stay, now),
    from: typedInstant(site, startsAt),
    to: endsAt && typedEnd(site, endsAt),
    startsAt: site.calendar.isoAt(startsAt),
    endsAt: endsAt && site.calendar.isoAt(endsAt),
  };
}

const withDownstream = (meter) => [meter, ...meter.children.flatMap(withDownstream)];

function refuseClash(stay) {
  if (stay.endsAt !== null && stay.endsAt <= stay.startsAt) {
    throw invalid('The last day is before the first. Check the dates.');
  }
  stay.meter.stays.sort((a, b) => a.startsAt - b.startsAt);
  const clash = withDownstream(stay.meter).map(clashOn).find(Boolean);
  if (!clash) return;
  const other = clash.stays.find((one) => one !== stay);
  const why = other.meter === stay.meter ? '' : ', which measures the same use';
  throw conflict(`This overlaps ${describeStay(other)}${why}. End that stay first.`, 'stay_clash');
}

const tariffIn = (estate, id) => (id ? found(estate.tariffs, id, 'Tariff') : null);

/** Lets a meter to the tenant `tenantId`, or else to a new one called `tenantName`. */
export const moveIn = (platform, actor, meterId, given) =>
  editEstate(platform, actor, async ({ trx, estate, record }) => {
    const meter = found(estate.meters, meterId, 'Meter');
    const tariff = tariffIn(estate, given.tariffId);
    const tenant = given.tenantId
      ? found(estate.tenants, given.tenantId, 'Tenant')
      : await addTenant(trx, estate, { name: given.tenantName, email: given.email });
    const row = {
      id: newId(),
      orgId: meter.orgId,
      meterId,
      tenantId: tenant.id,
      tariffId: tariff?.id ?? null,
      startsAt: instantIn(meter.site, given.from),
      endsAt: given.to ? endIn(meter.site, given.to) : null,
    };
    const stay = { ...row, meter, tenant, tariff };
    meter.stays.push(stay);
    refuseClash(stay);
    await trx.insertInto('stays').values(row).execute();
    await record(meter, 'stay', `moved in ${describeStay(stay)}`);
    return stayView(stay, platform.now());
  });

/** Changes whichever of `from`, `to` and `tariffId` are given. Moving out is giving `to`. */
export const changeStay = (platform, actor, stayId, { from, to, tariffId }) =>
  editEstate(platform, actor, async ({ trx, estate, record }) => {
    const stay = found(estate.stays, stayId, 'Stay');
    const { meter } = stay;
    const dates = redated(stay, {
      startsAt: from && instantIn(meter.site, from),
      endsAt: to && endIn(meter.site, to),
    });
    const tariff = tariffId === undefined ? stay.tariff : tariffIn(estate, tariffId);
    const columns = { ...dates, tariffId: tariff?.id ?? null };
    refuseClash(Object.assign(stay, columns, { tariff }));
    await trx.updateTable('stays').set(columns).where('id', '=', stayId).execute();
    const terms = tariff ? `on the tariff ${tariff.ref}` : 'with no tariff';
    await record(meter, 'stay', `changed a stay to ${describeStay(stay)}, ${terms}`);
    return stayView(stay, platform.now());
  });

/** For a stay entered by mistake. Billing credits whatever was charged for it. */
export const removeStay = (platform, actor, stayId) =>
  editEstate(platform, actor, async ({ trx, estate, record }) => {
    const stay = found(estate.stays, stayId, 'Stay');
    await trx.deleteFrom('stays').where('id', '=', stayId).execute();
    await record(stay.meter, 'stay', `removed the stay of ${describeStay(stay)}`);
  });
