import { endpoints } from '../api/endpoints';
import { bareApi } from '../api/http';
import { apiUrlOf } from '../config/server';

export const CLIENT_ID = 'emc-app';

const post = (server, path, body, config) =>
  bareApi.post(path, body, { baseURL: apiUrlOf(server), ...config });

// A Wi-Fi portal or a mistyped address can answer 200 with anything at all.
async function askForTokens(...request) {
  const answer = await post(...request);
  if (answer?.access_token && answer.refresh_token && answer.user?.id) return answer;
  throw new Error('The server’s answer made no sense. Check your connection and try again.');
}

export const hostedPageOf = (server) => apiUrlOf(server) + endpoints.authorize;

export function exchangeCode(server, { code, codeVerifier, redirectUri }) {
  const form = new URLSearchParams({
    grant_type: 'authorization_code',
    client_id: CLIENT_ID,
    code,
    code_verifier: codeVerifier,
    redirect_uri: redirectUri,
  });
  const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
  return askForTokens(server, endpoints.token, form.toString(), { headers });
}

export const exchangeInvitation = ({ server, code }) =>
  askForTokens(server, endpoints.inviteExchange, { code });

export const exchangeRefreshToken = (server, refreshToken) =>
  askForTokens(server, endpoints.refresh, { refresh_token: refreshToken });

export const revokeSession = ({ server, refreshToken }) =>
  post(server, endpoints.signOut, { refresh_token: refreshToken });
