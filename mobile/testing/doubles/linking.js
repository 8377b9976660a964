const listeners = new Set();
let launchLink = null;

export const getInitialURL = async () => launchLink;

export function addEventListener(type, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** For tests: the link that the next launch is started by, or null. */
export function launchByLink(url) {
  launchLink = url;
}

/** For tests: a link tapped while the app is running. */
export const openLink = (url) => [...listeners].forEach((listener) => listener({ url }));
