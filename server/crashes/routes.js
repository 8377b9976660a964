import rateLimit from '@fastify/rate-limit';
import { noContent, object, oneOf, typed } from '../http/schemas.js';
import { recordCrash } from './crashReports.js';

export const REPORTS_A_MINUTE = 10;
const BODY_LIMIT = 16 * 1024;

const report = object(
  {
    message: typed(2000),
    stack: typed(12_000, 0),
    platform: { ...oneOf(['ios', 'android', 'web', 'unknown']), default: 'unknown' },
    appVersion: { type: 'string', pattern: '^[\\w.+-]{1,20}$', default: 'unknown' },
  },
  ['message'],
);

export async function crashRoutes(app, platform) {
  await app.register(rateLimit, { max: REPORTS_A_MINUTE, timeWindow: 60_000 });
  app.post(
    '/crash',
    {
      // The app can crash before anyone has signed in, and a report must not name its sender.
      config: { access: 'public' },
      bodyLimit: BODY_LIMIT,
      schema: {
        summary: `Report a crash of the app: up to 16 KB, ${REPORTS_A_MINUTE} a minute from an address`,
        body: report,
        response: { 204: noContent },
      },
    },
    async ({ body }, reply) => {
      await recordCrash(platform, body);
      return reply.code(204).send();
    },
  );
}
