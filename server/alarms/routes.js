import { pageOf, pageQuery } from '../http/paging.js';
import { arrayOf, byId, id, object, oneOf, timestamp } from '../http/schemas.js';
import { acknowledgeAlarm, acknowledgeAlarms, listAlarms } from './alarmList.js';
import { ruleRoutes } from './ruleRoutes.js';
import { alarm, ALARM_STATES, gateway } from './schemas.js';
import { systemHealth } from './systemHealth.js';

const config = { access: 'operator' };

export function alarmRoutes(app, platform) {
  ruleRoutes(app, platform);

  app.get(
    '/alarms',
    {
      config,
      schema: {
        summary: 'Alarms: active, then acknowledged, then cleared; newest first within each',
        querystring: object({
          state: oneOf(['open', ...ALARM_STATES]),
          siteId: id,
          meterId: id,
          ruleId: id,
          ...pageQuery,
        }),
        response: { 200: pageOf(alarm) },
      },
    },
    ({ actor, query }) => listAlarms(platform, actor.orgId, query),
  );

  app.post(
    '/alarms/:id/acknowledge',
    { config, schema: { summary: 'Acknowledge an alarm', params: byId, response: { 200: alarm } } },
    ({ actor, params }) => acknowledgeAlarm(platform, actor, params.id),
  );

  app.post(
    '/alarms/acknowledge',
    {
      config,
      schema: {
        summary: 'Acknowledge those of several alarms that are still active',
        body: object({ ids: arrayOf(id, { minItems: 1, maxItems: 500 }) }, ['ids']),
        response: { 200: pageOf(alarm) },
      },
    },
    async ({ actor, body }) => ({
      items: await acknowledgeAlarms(platform, actor, body.ids),
      next: null,
    }),
  );

  app.get(
    '/system-health',
    {
      config,
      schema: {
        summary: "Each gateway's status and the age of its newest reading, worst first",
        response: { 200: pageOf(gateway, { asOf: timestamp }) },
      },
    },
    ({ actor }) => systemHealth(platform, actor.orgId),
  );
}
