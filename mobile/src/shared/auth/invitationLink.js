import { defaultServer } from '../config/server';

// app://invite?…, its triple-slash form, Expo Go's exp://host/--/invite?… and the web's #invite=…
const APP_LINK = /^(?:[a-z.]+:\/\/\/?|exps?:\/\/[^/]+\/--\/)invite\/?(?:\?([^#]*))?(?:#.*)?$/i;
const WEB_LINK = /^https?:\/\/[^#]*#invite=([^&]*)/;
const CODE = /^[\w-]{1,200}$/;
// Strict, since the host is shown for the user to judge: no "name@", no look-alike letters.
const SERVER = /^(https?):\/\/([a-z\d.-]{1,253}(?::\d{1,5})?)((?:\/[\w.~-]+){0,8})\/?$/i;

export const hostOf = (server) => server.split('/')[2];

function serverNamed(text) {
  const [, scheme, host, path] = SERVER.exec(text) ?? [];
  if (!host) return null;
  const server = `${scheme}://${host}`.toLowerCase() + path;
  // Plain HTTP is for a development build that reaches the demo over a LAN.
  return server.startsWith('https:') || server === defaultServer || __DEV__ ? server : null;
}

function invitationOf(code, named) {
  const server = named ? serverNamed(named) : defaultServer;
  const problem = !CODE.test(code) ? 'invitationBroken' : !server && 'invitationServer';
  // One that cannot be used is never sent anywhere, so there is no server to ask about.
  if (problem) return { code, problem, ownServer: true };
  return { code, server, ownServer: server === defaultServer };
}

/** The invitation in a link, or null for any other link, such as the hosted page's redirect. */
export function invitationIn(url) {
  const onWeb = WEB_LINK.exec(url);
  if (onWeb) return invitationOf(onWeb[1]);
  const inApp = APP_LINK.exec(url);
  if (!inApp) return null;
  const query = new URLSearchParams(inApp[1] ?? '');
  return invitationOf(query.get('code') ?? '', query.get('server'));
}
