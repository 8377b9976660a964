const listeners = new Set();

export const AppState = {
  currentState: 'active',
  addEventListener(type, listener) {
    const entry = { type, listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  },
};

/** For tests: 'active', 'background' or, on iOS, 'inactive'. */
export function setAppState(state) {
  if (state === AppState.currentState) return;
  AppState.currentState = state;
  for (const { type, listener } of [...listeners]) if (type === 'change') listener(state);
}
