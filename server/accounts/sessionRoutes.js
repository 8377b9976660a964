import { noContent, object } from '../http/schemas.js';
import { describeUser } from './accounts.js';
import { acceptInvitation } from './invitations.js';
import { secret, tokenAnswer, userRecord } from './schemas.js';
import { endSessionOf, renewSession } from './sessions.js';

const withRefreshToken = object({ refresh_token: secret }, ['refresh_token']);

export function sessionRoutes(app, platform) {
  app.post(
    '/auth/invite/exchange',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Spend an invitation and start a session',
        body: object({ code: secret }, ['code']),
        response: { 200: tokenAnswer },
      },
    },
    (request) => acceptInvitation(platform, request.body.code),
  );

  app.post(
    '/auth/refresh',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Exchange a refresh token for a new pair of tokens',
        body: withRefreshToken,
        response: { 200: tokenAnswer },
      },
    },
    (request) => renewSession(platform, request.body.refresh_token),
  );

  app.post(
    '/auth/sign-out',
    {
      // The refresh token is the proof, so signing out needs no renewal first.
      config: { access: 'public' },
      schema: {
        summary: 'End the session that a refresh token belongs to',
        body: withRefreshToken,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await endSessionOf(platform.db, request.body.refresh_token);
      return reply.code(204).send();
    },
  );

  app.get(
    '/me',
    {
      config: { access: 'session' },
      schema: { summary: 'The signed-in user', response: { 200: userRecord } },
    },
    (request) => describeUser(platform.db, request.actor.userId),
  );
}
