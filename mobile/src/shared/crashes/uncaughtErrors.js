import { waitAtMost } from '../time/waitAtMost';

const LAST_WORDS_MS = 1000;

/** Calls `report` with errors that nothing caught. Gives a function that stops it. */
export function watchUncaughtErrors(report) {
  const systemHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    // The system's handler ends the app after a fatal error, so the report gets a head start.
    await waitAtMost(LAST_WORDS_MS, report(error));
    systemHandler(error, isFatal);
  });
  return () => ErrorUtils.setGlobalHandler(systemHandler);
}
