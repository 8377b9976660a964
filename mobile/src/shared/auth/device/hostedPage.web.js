// The page is opened in this same tab: a popup is often blocked, above all on a phone's browser.
import { newAuthRequest, unfinishedSignIn } from '../authRequest';

const PENDING = 'emc.signIn';

export async function openHostedPage(server) {
  if (!isSecureContext)
    throw new Error('Signing in needs an https address. Ask your site operator.');
  const redirectUri = `${location.origin}/oauth`;
  const { request, url } = await newAuthRequest(server, redirectUri);
  const { state, codeVerifier } = request;
  sessionStorage.setItem(PENDING, JSON.stringify({ state, codeVerifier, redirectUri }));
  location.assign(url);
  // Settles only if Back brings this page out of the browser's cache, which is a cancel.
  return new Promise((resolve) =>
    addEventListener('pageshow', () => resolve(null), { once: true }),
  );
}

/** Where the hosted page launched the app, a function that gives the grant; otherwise null. */
export function returnFromHostedPage(launchLink) {
  const { pathname, searchParams } = new URL(launchLink);
  if (pathname !== '/oauth') return null;
  const { state, ...pending } = JSON.parse(sessionStorage.getItem(PENDING)) ?? {};
  sessionStorage.removeItem(PENDING);
  return () => {
    const code = searchParams.get('code');
    if (!code || !state || searchParams.get('state') !== state) throw unfinishedSignIn();
    return { code, ...pending };
  };
}
