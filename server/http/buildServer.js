import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { guardRoutes } from '../accounts/guardRoutes.js';
import { accountPages, accountRoutes } from '../accounts/routes.js';
import { alarmRoutes } from '../alarms/routes.js';
import { billingRoutes } from '../billing/routes.js';
import { crashRoutes } from '../crashes/routes.js';
import { prepareOnIngest } from '../dashboard/prepareOnIngest.js';
import { dashboardRoutes } from '../dashboard/routes.js';
import { estateRoutes } from '../estate/routes.js';
import { eventRoutes } from '../events/routes.js';
import { invoiceRoutes } from '../invoices/routes.js';
import { meteringRoutes } from '../metering/routes.js';
import { noticeRoutes } from '../notices/routes.js';
import { usageRoutes } from '../usage/routes.js';
import { answerError } from './answerError.js';
import { buildValidator, parseJsonBodies } from './jsonBodies.js';
import { noContent } from './schemas.js';
import { stopPromptly } from './stopPromptly.js';
import { serveWebApp } from './webApp.js';

const SUBJECTS = [
  accountRoutes,
  estateRoutes,
  meteringRoutes,
  dashboardRoutes,
  usageRoutes,
  billingRoutes,
  invoiceRoutes,
  alarmRoutes,
  eventRoutes,
  noticeRoutes,
  crashRoutes,
];

const OPENAPI = {
  openapi: {
    info: { title: 'Energy Monitoring Companion', version: '1' },
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    security: [{ bearer: [] }],
  },
  transform: ({ schema, url, route }) => {
    const access = route.config?.access;
    return {
      url,
      schema: { ...schema, 'x-access': access, ...(access === 'public' && { security: [] }) },
    };
  },
};

const SECURITY_HEADERS = {
  // Hosted sign-in answers the window that opened it.
  crossOriginOpenerPolicy: false,
  contentSecurityPolicy: {
    directives: {
      'font-src': ["'self'", 'data:', 'blob:'],
      'img-src': ["'self'", 'data:', 'blob:'],
      'style-src': ["'self'", "'unsafe-inline'"],
      'worker-src': ["'self'", 'blob:'],
      // Sign-in ends in a redirect to the app's own scheme, and the demo runs on plain HTTP.
      'form-action': null,
      'upgrade-insecure-requests': null,
    },
  },
};

async function api(app, platform, backOffice) {
  guardRoutes(app, platform);
  prepareOnIngest(app, platform);
  app.addHook('onRequest', (request, reply, done) => {
    // Android would otherwise keep answers in a disk cache that outlives the account.
    reply.header('cache-control', 'no-store');
    done();
  });
  app.get(
    '/ping',
    {
      config: { access: 'public' },
      schema: { summary: 'Whether the server can be reached', response: { 204: noContent } },
    },
    (request, reply) => reply.code(204).send(),
  );
  app.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { summary: 'This API as OpenAPI 3' } },
    async () => app.swagger(),
  );
  for (const routes of SUBJECTS) {
    await app.register(async (scope) => routes(scope, platform, backOffice));
  }
}

/** The HTTP server, not yet listening. `prepare` may add hooks ahead of every route. */
export async function buildServer(platform, { backOffice, prepare }) {
  const app = Fastify({
    trustProxy: platform.settings.trustProxy,
    bodyLimit: 256 * 1024,
    schemaController: { compilersFactory: { buildValidator } },
  });
  parseJsonBodies(app);
  stopPromptly(app);
  await prepare?.(app);
  app.setErrorHandler(answerError(platform));
  await app.register(helmet, SECURITY_HEADERS);
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(swagger, OPENAPI);
  await app.register((scope) => api(scope, platform, backOffice), { prefix: '/api' });
  await app.register(async (scope) => accountPages(scope, platform));
  await serveWebApp(app, platform);
  return app;
}
