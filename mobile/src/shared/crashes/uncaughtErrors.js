const LAST_WORDS_MS = 1000;

/** Calls `report` with errors that nothing caught. Gives a function that stops it. */
export function watchUncaughtErrors(report) {
  const systemHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    // The system's handler ends the app after a fatal error, so the report gets a head start.
    const patience = new Promise((resolve) => setTimeout(resolve, LAST_WORDS_MS));
    await Promise.race([report(error), patience]);
    systemHandler(error, isFatal);
  });
  return () => ErrorUtils.setGlobalHandler(systemHandler);
}
