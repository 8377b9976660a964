// The system's browser, with a user in it who fills in the real hosted page.
import axios from 'axios';
import { Platform } from 'react-native';
import { openLink } from './linking';

const IOS = Platform.OS === 'ios';

/** For tests: what the user types (nobody closes the browser), and each visit that was made. */
export const browser = { credentials: null, visits: [], alterRedirect: null };

export function resetBrowser() {
  Object.assign(browser, { credentials: null, visits: [], alterRedirect: (url) => url });
}

async function submit(url) {
  await axios.get(url);
  const { headers } = await axios.post(url, new URLSearchParams(browser.credentials).toString(), {
    maxRedirects: 0,
    validateStatus: null,
  });
  return headers.location;
}

export async function openAuthSessionAsync(url, redirectUrl, options) {
  browser.visits.push({ url, options });
  const location = browser.credentials && (await submit(url));
  if (!location?.startsWith(redirectUrl)) return { type: IOS ? 'cancel' : 'dismiss' };
  const redirect = browser.alterRedirect(location);
  // Android delivers the redirect to every link listener as well.
  if (!IOS) openLink(redirect);
  return { type: 'success', url: redirect };
}
