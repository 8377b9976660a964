import { ensureAccount } from '../accounts/accounts.js';
import { createGatewayKey } from '../accounts/gatewayKeys.js';
import { startSession } from '../accounts/sessions.js';
import { openBackOffice } from '../backOffice/backOffice.js';
import { applySetup } from '../estate/applySetup.js';
import { buildServer } from '../http/buildServer.js';
import { testPlatform } from './testPlatform.js';

function parsed(response) {
  const isJson = response.headers['content-type']?.includes('json');
  const body = isJson ? response.json() : response.rawPayload;
  return { status: response.statusCode, headers: response.headers, body };
}

/** `get`, `post`, `put` and `delete` under /api, each giving `{status, headers, body}`. */
function caller(app, currentToken) {
  const call = (method) => async (path, payload) => {
    const token = await currentToken();
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    return parsed(await app.inject({ method, url: `/api${path}`, headers, payload }));
  };
  return { get: call('GET'), post: call('POST'), put: call('PUT'), delete: call('DELETE') };
}

const withRef = (records, ref) => [...records.values()].find((record) => record.ref === ref);

/** The real server on an empty database, and callers for the organisations that a test sets up. */
export async function testApi(t, options) {
  const platform = await testPlatform(t, options);
  const app = await buildServer(platform, { backOffice: openBackOffice(platform) });
  t.after(() => app.close());

  async function signIn(account) {
    const user = await ensureAccount(platform.db, account);
    let session;
    // Tests move the clock by months, so the caller signs in again whenever it has moved.
    const currentToken = async () => {
      if (session?.at !== platform.now()) {
        session = { at: platform.now(), tokens: startSession(platform, user) };
      }
      return (await session.tokens).access_token;
    };
    return { ...caller(app, currentToken), user, currentToken };
  }

  /** Applies a setup document (the setup file as an object). Call it again to change things. */
  async function setUp(document) {
    const { orgId } = await applySetup(platform, document);
    const estate = () => platform.estates.get(orgId);
    const domain = `${document.organisation.ref}.example`;
    return {
      orgId,
      estate,
      meter: async (serial) => (await estate()).metersBySerial.get(serial),
      operator: (name = 'operator') =>
        signIn({ orgId, email: `${name}@${domain}`, name, role: 'operator' }),
      async tenant(ref) {
        const tenantId = withRef((await estate()).tenants, ref).id;
        return signIn({ orgId, email: `${ref}@${domain}`, name: ref, role: 'tenant', tenantId });
      },
      async gateway(siteRef) {
        const key = await createGatewayKey(platform, withRef((await estate()).sites, siteRef));
        return { ...caller(app, () => key), key };
      },
    };
  }

  return { platform, app, setUp, nobody: caller(app, () => null) };
}
