export function watchUncaughtErrors(report) {
  const listener = (event) => report(event.error ?? event.reason);
  const types = ['error', 'unhandledrejection'];
  types.forEach((type) => window.addEventListener(type, listener));
  return () => types.forEach((type) => window.removeEventListener(type, listener));
}
