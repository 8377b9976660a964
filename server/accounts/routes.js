import formbody from '@fastify/formbody';
import { describeFailure } from '../http/answerError.js';
import { sendPage } from './pages/layout.js';
import { problemPage } from './pages/signInPages.js';
import { ownPasswordRoute, passwordLinkRoutes } from './passwordRoutes.js';
import { sessionRoutes } from './sessionRoutes.js';
import { signInRoutes } from './signInRoutes.js';
import { tokenRoute } from './tokenRoute.js';

export { accountPages } from './pages/routes.js';

/** Routes that a person reads in a browser, so their failures are pages too. */
const hosted = (routes, platform) => async (scope) => {
  scope.setErrorHandler((error, request, reply) => {
    const { status, message } = describeFailure(platform, error, request);
    return sendPage(reply, problemPage(message), status);
  });
  routes(scope, platform);
};

export async function accountRoutes(app, platform) {
  await app.register(formbody);
  sessionRoutes(app, platform);
  tokenRoute(app, platform);
  ownPasswordRoute(app, platform);
  await app.register(hosted(signInRoutes, platform));
  await app.register(hosted(passwordLinkRoutes, platform));
}
