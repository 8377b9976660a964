import { pageOf, pageQuery } from '../http/paging.js';
import { date, id, object, typed } from '../http/schemas.js';
import { eventSchema, listEvents } from './listEvents.js';

export function eventRoutes(app, platform) {
  app.get(
    '/events',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Event history, newest first',
        querystring: object({
          siteId: id,
          meterId: id,
          type: typed(40),
          from: date,
          to: date,
          ...pageQuery,
        }),
        response: { 200: pageOf(eventSchema) },
      },
    },
    ({ actor, query }) => listEvents(platform, actor.orgId, query),
  );
}
