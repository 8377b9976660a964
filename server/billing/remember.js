/** `make`, called once for each object. Thousands of bills share a few tariffs and zones. */
export function rememberFor(make) {
  const known = new WeakMap();
  return (key) => known.get(key) ?? known.set(key, make(key)).get(key);
}
