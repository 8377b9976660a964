import { createHash } from 'node:crypto';

const VERIFIER = 'a-verifier-that-is-long-enough-for-the-pkce-rules';
const REDIRECT = 'org.energycompanion.app://oauth';

const AUTHORIZATION = {
  response_type: 'code',
  client_id: 'emc-app',
  redirect_uri: REDIRECT,
  state: 'state-1',
  code_challenge: createHash('sha256').update(VERIFIER).digest('base64url'),
  code_challenge_method: 'S256',
};

const encoded = (fields) =>
  `${new URLSearchParams(Object.entries(fields).filter(([, value]) => value !== undefined))}`;

/** The hosted pages as a browser uses them. Each step's `changes` alter or drop its parameters. */
export function hostedSignIn(app) {
  const postForm = (url, fields, remoteAddress) =>
    app.inject({
      method: 'POST',
      url,
      remoteAddress,
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      payload: encoded(fields),
    });
  const pageUrl = (changes) => `/api/auth/authorize?${encoded({ ...AUTHORIZATION, ...changes })}`;
  const exchange = (redirected, changes) =>
    postForm('/api/auth/token', {
      grant_type: 'authorization_code',
      client_id: 'emc-app',
      redirect_uri: REDIRECT,
      code: new URL(redirected.headers.location).searchParams.get('code'),
      code_verifier: VERIFIER,
      ...changes,
    });
  return {
    postForm,
    exchange,
    open: (changes) => app.inject(pageUrl(changes)),
    submit: (fields, { from, changes } = {}) => postForm(pageUrl(changes), fields, from),
  };
}
