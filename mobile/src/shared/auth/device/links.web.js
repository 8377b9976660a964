// Codes are taken out of the address at once, so that a reload or a bookmark does not replay them.
function takeLink() {
  const { href, hash, pathname } = location;
  if (pathname.endsWith('/oauth')) history.replaceState(null, '', './');
  else if (hash.startsWith('#invite=')) history.replaceState(null, '', pathname);
  return href;
}

export const takeLaunchLink = async () => takeLink();

export function watchLinks(onLink) {
  const listener = () => onLink(takeLink());
  addEventListener('hashchange', listener);
  return () => removeEventListener('hashchange', listener);
}
