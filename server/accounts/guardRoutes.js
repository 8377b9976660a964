import { sql } from 'kysely';
import { prepared } from '../db/prepared.js';
import { forbidden, unauthorised } from '../support/errors.js';
import { hashSecret } from '../support/ids.js';
import { KEY_PREFIX } from './gatewayKeys.js';
import { ACCESS_LIFETIME } from './sessions.js';

/** The roles that each `config.access` lets in, besides 'public'. Null is a user with no role. */
const ROLES_BY_ACCESS = {
  session: ['operator', 'tenant', null],
  member: ['operator', 'tenant'],
  operator: ['operator'],
  tenant: ['tenant'],
  gateway: ['gateway'],
};

const usersWith = prepared((db) =>
  db
    .selectFrom('sessionTokens')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'sessionId', 'name', 'role', 'orgId', 'tenantId'])
    .where('accessHash', '=', '')
    .where('issuedAt', '>', 0)
    .where('disabled', '=', sql.lit(0)),
);

const gatewaysWith = prepared((db) =>
  db
    .selectFrom('gatewayKeys')
    .select([sql.lit('gateway').as('role'), 'orgId', 'siteId'])
    .where('hash', '=', ''),
);

// No answer is cached, so that signing out, or disabling a user from another process, holds at once.
async function findActor({ db, now }, token) {
  const [actor] = token.startsWith(KEY_PREFIX)
    ? await gatewaysWith(db, [hashSecret(token)])
    : await usersWith(db, [hashSecret(token), now() - ACCESS_LIFETIME]);
  return actor;
}

function refusalOf({ role }, access) {
  if (role === 'gateway') return forbidden('A gateway key can only send readings.');
  if (access === 'gateway') return forbidden('Send readings with a gateway key, from "emc key".');
  if (role === null) return forbidden('No access assigned. Contact your site operator.', 'no_role');
  return forbidden();
}

/** Sets `request.actor`, or refuses before the body is read. A route that says nothing needs a session. */
export function guardRoutes(app, platform) {
  app.decorateRequest('actor', null);
  app.addHook('onRequest', async (request, reply) => {
    const { access = 'session' } = request.routeOptions.config;
    if (access === 'public') return;
    const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization) ?? [];
    const actor = token && (await findActor(platform, token));
    if (!actor) {
      reply.header('www-authenticate', 'Bearer');
      throw access === 'gateway'
        ? unauthorised('Send a gateway key as the bearer token. "emc key" makes one.')
        : unauthorised();
    }
    if (!ROLES_BY_ACCESS[access].includes(actor.role)) throw refusalOf(actor, access);
    request.actor = actor;
  });
}
