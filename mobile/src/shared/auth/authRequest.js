import { CLIENT_ID, hostedPageOf } from './requests';

/** A request with PKCE and a state of its own. The library is loaded only when it is needed. */
export async function newAuthRequest(server, redirectUri) {
  const { AuthRequest } = await import('expo-auth-session');
  const request = new AuthRequest({ clientId: CLIENT_ID, redirectUri });
  const page = { authorizationEndpoint: hostedPageOf(server) };
  return { request, page, url: await request.makeAuthUrlAsync(page) };
}

export const unfinishedSignIn = () => new Error('Signing in did not finish. Try again.');
