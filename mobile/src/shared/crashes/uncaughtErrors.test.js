import { watchUncaughtErrors } from './uncaughtErrors';

test("a fatal error is reported before the system's handler ends the app", async () => {
  const steps = [];
  const original = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => steps.push(['system', error.message, isFatal]));
  const stop = watchUncaughtErrors(async (error) => steps.push(['reported', await error.message]));

  await ErrorUtils.getGlobalHandler()(new Error('Broken'), true);
  stop();
  ErrorUtils.setGlobalHandler(original);
  expect(steps).toEqual([
    ['reported', 'Broken'],
    ['system', 'Broken', true],
  ]);
});
