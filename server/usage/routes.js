import * as s from '../http/schemas.js';
import { ownUsage } from './ownUsage.js';

const amount = s.nullable(s.number);

const summary = s.object({
  id: s.text,
  kind: s.text,
  direction: s.text,
  meters: s.arrayOf(s.object({ id: s.text, name: s.text, tenantId: s.text })),
  unit: s.text,
  bars: s.arrayOf(s.object({ start: s.timestamp, value: amount, estimated: s.boolean })),
  total: amount,
  previousTotal: { ...amount, description: 'Up to the same point, while the period is unfinished' },
  comparable: s.boolean,
});

const usageRoute = {
  config: { access: 'tenant' },
  schema: {
    summary: "A tenant's use in the day, month or year around a date, against the one before",
    querystring: s.object(
      {
        span: s.oneOf(['day', 'month', 'year']),
        date: s.date,
        meterId: { ...s.id, description: 'Default: all of their meters' },
      },
      ['span', 'date'],
    ),
    response: { 200: s.object({ items: s.arrayOf(summary) }) },
  },
};

export function usageRoutes(app, platform) {
  app.get('/usage', usageRoute, ({ actor, query }) => ownUsage(platform, actor, query));
}
