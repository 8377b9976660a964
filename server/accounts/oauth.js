import OAuth2Server from '@node-oauth/oauth2-server';
import { invalid, Refusal } from '../support/errors.js';
import { AUTHORIZATION, issueCode, spendCode } from './oneTimeCodes.js';
import { publicUrlOf } from './publicUrl.js';
import { renewSession, startSession } from './sessions.js';

const { InvalidGrantError, OAuthError, Request, Response, ServerError } = OAuth2Server;

const CLIENT_ID = 'emc-app';
const APP_REDIRECT = 'org.energycompanion.app://oauth';
const FORM_HEADERS = { 'content-type': 'application/x-www-form-urlencoded', 'content-length': '1' };

async function redirectUris(platform) {
  const web = `${await publicUrlOf(platform)}/oauth`;
  const sameOnLocalhost = web.replace(/^http:\/\/127\.0\.0\.1(?=[:/])/, 'http://localhost');
  return [APP_REDIRECT, web, sameOnLocalhost, ...(platform.settings.extraRedirectUris ?? [])];
}

function oauthServer(platform, model) {
  const getClient = async (id) =>
    id === CLIENT_ID && {
      id,
      grants: ['authorization_code'],
      redirectUris: await redirectUris(platform),
    };
  return new OAuth2Server({
    model: { getClient, ...model },
    requirePKCE: true,
    requireClientAuthentication: { authorization_code: false },
  });
}

/** Gives the address to send the browser to, which carries either a code or an OAuth error. */
async function runAuthorization(platform, query, user, saveAuthorizationCode) {
  const response = new Response();
  try {
    await oauthServer(platform, { saveAuthorizationCode }).authorize(
      new Request({ method: 'GET', headers: {}, query }),
      response,
      { authenticateHandler: { handle: () => user } },
    );
    return { location: response.get('location'), refused: false };
  } catch (error) {
    if (error instanceof ServerError || !(error instanceof OAuthError)) throw error.inner ?? error;
    // The library redirects only to an address that it has checked.
    if (response.get('location')) return { location: response.get('location'), refused: true };
    throw invalid(
      `Start signing in from the app, or from ${await publicUrlOf(platform)} in a browser.`,
      error.name,
    );
  }
}

/** Tries an authorization request before a password is asked for, storing nothing. */
export const checkAuthorization = (platform, query) =>
  runAuthorization(platform, query, {}, (code) => code);

export const authorize = (platform, query, userId) =>
  runAuthorization(platform, query, { id: userId }, async (grant) => {
    const { redirectUri, codeChallenge, codeChallengeMethod } = grant;
    const details = { redirectUri, codeChallenge, codeChallengeMethod };
    const { code } = await issueCode(platform, AUTHORIZATION, { userId, details });
    return { authorizationCode: code };
  });

const codeExchangeModel = (platform) => ({
  // One step finds the code, checks its age on the platform's clock and spends it.
  async getAuthorizationCode(code) {
    const grant = await spendCode(platform, AUTHORIZATION, code);
    return (
      grant && {
        ...grant.details,
        client: { id: CLIENT_ID },
        user: { id: grant.userId },
        expiresAt: new Date(Date.now() + AUTHORIZATION.lifetime),
      }
    );
  },
  revokeAuthorizationCode: () => true,
  async saveToken(token, client, user) {
    const answer = await startSession(platform, user);
    return { accessToken: answer.access_token, client, user, answer };
  },
});

/** The token endpoint. A refusal is thrown as one of the library's OAuth errors. */
export async function grantTokens(platform, body) {
  try {
    if (body.grant_type === 'refresh_token') {
      return await renewSession(platform, body.refresh_token ?? '');
    }
    const request = new Request({ method: 'POST', headers: FORM_HEADERS, query: {}, body });
    const server = oauthServer(platform, codeExchangeModel(platform));
    return (await server.token(request, new Response())).answer;
  } catch (error) {
    const cause = error instanceof ServerError ? (error.inner ?? error) : error;
    const sessionRefused = cause instanceof Refusal && cause.statusCode === 401;
    throw sessionRefused ? new InvalidGrantError(cause.message) : cause;
  }
}

/** `{status, body}` in OAuth's own form, or null for a failure of the server itself. */
export function asOAuthRefusal(error) {
  const isOAuth = error instanceof OAuthError;
  const status = isOAuth ? error.code : error.statusCode;
  if (!(status >= 400 && status < 500)) return null;
  const name = isOAuth ? error.name : 'invalid_request';
  return { status, body: { error: name, error_description: error.message } };
}
