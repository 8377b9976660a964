import { calendarOf } from '../../support/calendar.js';
import { indexBy } from '../../support/collections.js';
import { isMidnight } from '../localTime.js';
import { requireKeys } from './EstateDraft.js';

/** Stays that were given as dates keep those dates in the site's new zone. */
function moveToZone(draft, site) {
  const calendar = calendarOf(site.timeZone);
  const moved = (instant) =>
    instant !== null && isMidnight(site, instant)
      ? calendar.startOfDay(site.calendar.dayOf(instant))
      : instant;
  for (const meter of site.meters) {
    for (const stay of meter.stays) {
      draft.update('stays', stay, { startsAt: moved(stay.startsAt), endsAt: moved(stay.endsAt) });
    }
    draft.recounted.add(meter.id);
  }
  site.calendar = calendar;
}

export function mergeSite(draft, given) {
  const { ref, name, type, timeZone } = given;
  const site = draft.sites.get(ref);
  if (!site) {
    requireKeys(given, ['name', 'type', 'timeZone'], `Site "${ref}"`);
    const calendar = calendarOf(timeZone);
    draft.add('sites', ref, { ref, name, type, timeZone, calendar });
  } else if (draft.update('sites', site, { name, type, timeZone }).includes('timeZone')) {
    moveToZone(draft, site);
  }
}

export function mergeTenant(draft, given) {
  const tenant = draft.tenants.get(given.ref);
  if (tenant) {
    draft.update('tenants', tenant, given);
  } else {
    requireKeys(given, ['name'], `Tenant "${given.ref}"`);
    draft.add('tenants', given.ref, given);
  }
}

export function mergeTariff(draft, given) {
  const tariff = draft.tariffs.get(given.ref);
  const byDate = indexBy([...(tariff?.versions ?? []), ...(given.versions ?? [])], (v) => v.from);
  const versions = [...byDate.keys()].sort().map((from) => byDate.get(from));
  if (tariff) {
    draft.update('tariffs', tariff, { versions });
  } else {
    requireKeys(given, ['versions'], `Tariff "${given.ref}"`);
    draft.add('tariffs', given.ref, { ref: given.ref, versions });
  }
}
