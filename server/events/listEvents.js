import { pageNewestFirst } from '../http/paging.js';
import { nullable, object, text, timestamp } from '../http/schemas.js';
import { dayOfDate } from '../support/calendar.js';
import { groupBy } from '../support/collections.js';
import { invalid, notFound } from '../support/errors.js';

export const eventSchema = object({
  id: text,
  siteId: text,
  siteName: text,
  meterId: nullable(text),
  meterName: nullable(text),
  type: text,
  message: text,
  at: timestamp,
});

/** A date starts at a different instant in each zone, so each zone's sites get their own span. */
function withinDates(query, sites, { from, to }) {
  if (from > to) throw invalid('"from" must not be later than "to".');
  const spans = [...groupBy(sites, (site) => site.calendar)].map(([calendar, members]) => ({
    siteIds: members.map((site) => site.id),
    start: from ? calendar.startOfDay(dayOfDate(from)) : 0,
    end: to ? calendar.startOfDay(dayOfDate(to) + 1) : Number.MAX_SAFE_INTEGER,
  }));
  const inAnyZone = query
    .where('at', '>=', Math.min(...spans.map((span) => span.start)))
    .where('at', '<', Math.max(...spans.map((span) => span.end)));
  if (spans.length === 1) return inAnyZone;
  return inAnyZone.where((row) =>
    row.or(
      spans.map(({ siteIds, start, end }) =>
        row('siteId', 'in', siteIds).and('at', '>=', start).and('at', '<', end),
      ),
    ),
  );
}

/** A page of an organisation's events, newest first. `from` and `to` are site-local dates. */
export async function listEvents(platform, orgId, { siteId, meterId, type, from, to, ...page }) {
  const { sites, meters } = await platform.estates.get(orgId);
  if (siteId && !sites.has(siteId)) throw notFound('Site');
  if (meterId && !meters.has(meterId)) throw notFound('Meter');

  // A site or meter already implies the organisation, and alone it leads to the narrower index.
  const filters = { orgId: siteId || meterId ? undefined : orgId, siteId, meterId, type };
  let query = platform.db
    .selectFrom('events')
    .selectAll()
    .where((row) => row.and(filters));
  if ((from || to) && sites.size > 0) query = withinDates(query, sites.values(), { from, to });

  const { items, next } = await pageNewestFirst(query, 'at', page);
  const present = (event) => ({
    ...event,
    siteName: sites.get(event.siteId).name,
    meterName: meters.get(event.meterId)?.name ?? null,
    at: sites.get(event.siteId).calendar.isoAt(event.at),
  });
  // A site made since the estate was read has its events on the next request.
  return { items: items.filter((event) => sites.has(event.siteId)).map(present), next };
}
