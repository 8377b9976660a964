import { METER_KINDS } from '#rules/units';
import { leaveJsonUnparsed } from '../http/jsonBodies.js';
import * as s from '../http/schemas.js';
import { notFound } from '../support/errors.js';
import { recordHandRead } from './handRead.js';
import { MOST_READINGS } from './checkReading.js';
import { readingSeries } from './readingSeries.js';

const ingestRoute = {
  config: { access: 'gateway' },
  bodyLimit: 16 * 1024 * 1024,
  // The back office parses and checks the body, so the schema only documents it.
  validatorCompiler: () => () => true,
  schema: {
    summary: "Store readings of the key's site",
    description: `Answers once they are stored durably. At most ${MOST_READINGS} readings and 16 MiB a call.`,
    body: s.object(
      {
        readings: s.arrayOf({
          description:
            '`{serial, at, register, power}` with either value or both, or `{serial, start, minutes, value}`. ' +
            'A block holds many, `minutes` apart: `{serial, at, minutes, registers}` or `{serial, start, minutes, values}`. ' +
            "Times are ISO 8601 with an offset. Values are in the meter's unit and kW, before its multiplier.",
        }),
      },
      ['readings'],
    ),
    response: {
      200: s.object({
        accepted: s.integer,
        duplicates: s.integer,
        rejected: s.arrayOf(s.object({ index: s.integer, reason: s.text })),
      }),
    },
  },
};

const readingsRoute = {
  config: { access: 'member' },
  schema: {
    summary: 'Use of a meter or a site, in buckets of site-local time',
    querystring: s.object(
      {
        meterId: s.id,
        siteId: s.id,
        kind: { ...s.oneOf(METER_KINDS), default: 'electric', description: 'For a site' },
        interval: s.oneOf(['15m', 'day', 'month', 'year']),
        from: s.date,
        to: s.date,
      },
      ['interval', 'from', 'to'],
    ),
    response: {
      200: s.object({
        unit: s.text,
        total: s.number,
        items: s.arrayOf(
          s.object({ start: s.timestamp, value: s.nullable(s.number), estimated: s.boolean }),
        ),
      }),
    },
  },
};

const handReadRoute = {
  config: { access: 'operator' },
  schema: {
    summary: 'Enter a register read taken by hand',
    params: s.byId,
    body: s.object(
      {
        at: { ...s.typed(40), description: 'A site-local date or time. Default: now' },
        register: s.number,
      },
      ['register'],
    ),
    response: { 200: s.object({ at: s.timestamp, register: s.number }) },
  },
};

export function meteringRoutes(app, platform, backOffice) {
  app.register(async (scope) => {
    leaveJsonUnparsed(scope);
    scope.post('/ingest', ingestRoute, ({ actor, body }) => backOffice.ingest(actor, body));
  });

  app.get('/readings', readingsRoute, ({ actor, query }) => readingSeries(platform, actor, query));

  app.post('/meters/:id/reads', handReadRoute, async ({ actor, params, body }) => {
    const meter = (await platform.estates.get(actor.orgId)).meters.get(params.id);
    if (!meter) throw notFound('Meter');
    return recordHandRead(platform, actor, meter, body);
  });
}
