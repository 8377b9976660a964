// Android gives AsyncStorage 6 MB in all, sealing adds a third, and a write briefly holds two copies.
export const CACHE_BYTES = 1_500_000;
const LARGE_BYTES = 64_000;

/** Never less than the text's size in UTF-8. */
const bytesAtMost = (text) => text.length + 2 * text.replace(/[ -~]+/g, '').length;

/** A query is stored as its last success, whatever became of the refreshes since. */
const lastSuccess = ({ state, ...query }) => ({
  ...query,
  state: {
    ...state,
    status: 'success',
    fetchStatus: 'idle',
    error: null,
    fetchFailureCount: 0,
    fetchFailureReason: null,
  },
});

/**
 * The cache as JSON, newest queries first, for as many as fit. Long lists share half of the room,
 * so that they cannot crowd out the dashboard and the bills.
 */
export function packCache({ clientState, ...stamp }) {
  const newestFirst = [...clientState.queries].sort(
    (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const kept = [];
  let room = CACHE_BYTES;
  let roomForLarge = CACHE_BYTES / 2;
  for (const query of newestFirst) {
    const json = JSON.stringify(lastSuccess(query));
    const bytes = bytesAtMost(json) + 1;
    const isLarge = bytes > LARGE_BYTES;
    if (bytes > room || (isLarge && bytes > roomForLarge)) continue;
    room -= bytes;
    if (isLarge) roomForLarge -= bytes;
    kept.push(json);
  }
  const head = JSON.stringify(stamp).slice(0, -1);
  return `${head},"clientState":{"mutations":[],"queries":[${kept.join(',')}]}}`;
}
