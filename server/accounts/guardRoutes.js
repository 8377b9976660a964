import { sql } from 'kysely';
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

/** Compiles a query once, since it runs for every request, and gives a function that runs it. */
function prepared(db, query) {
  const compiled = query.compile();
  return async (...parameters) => (await db.executeQuery({ ...compiled, parameters })).rows[0];
}

// Nothing is cached, so that signing out, or disabling a user from another process, holds at once.
function actorFinder({ db, now }) {
  const findUser = prepared(
    db,
    db
      .selectFrom('sessionTokens')
      .innerJoin('sessions', 'sessions.id', 'sessionId')
      .innerJoin('users', 'users.id', 'userId')
      .select(['userId', 'sessionId', 'name', 'role', 'orgId', 'tenantId'])
      .where('accessHash', '=', '')
      .where('issuedAt', '>', 0)
      .where('disabled', '=', sql.lit(0)),
  );
  const findGateway = prepared(
    db,
    db
      .selectFrom('gatewayKeys')
      .select([sql.lit('gateway').as('role'), 'orgId', 'siteId'])
      .where('hash', '=', ''),
  );
  return (token) =>
    token.startsWith(KEY_PREFIX)
      ? findGateway(hashSecret(token))
      : findUser(hashSecret(token), now() - ACCESS_LIFETIME);
}

function refusalOf({ role }, access) {
  if (role === 'gateway') return forbidden('A gateway key can only send readings.');
  if (access === 'gateway') return forbidden('Send readings with a gateway key, from "emc key".');
  if (role === null) return forbidden('No access assigned. Contact your site operator.', 'no_role');
  return forbidden();
}

/** Sets `request.actor`, or refuses before the body is read. A route that says nothing needs a session. */
export function guardRoutes(app, platform) {
  const findActor = actorFinder(platform);
  app.decorateRequest('actor', null);
  app.addHook('onRequest', async (request, reply) => {
    const { access = 'session' } = request.routeOptions.config;
    if (access === 'public') return;
    const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization) ?? [];
    const actor = token && (await findActor(token));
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
