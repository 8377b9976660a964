import {
  addCommand,
  openPlatform,
  parseOrigin,
  parsePort,
  printResult,
  settingsFor,
} from './command.js';

export const withListenOptions = (command) =>
  command
    .option('--port <n>', 'the port to listen on', parsePort, 8080)
    .option('--host <host>', 'the address to listen on', '127.0.0.1')
    .option('--public-url <url>', 'the address that people use, for links', parseOrigin);

/** Finishes the requests and jobs in hand before the process ends. */
export function stopOnSignal(stop) {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => stop().finally(() => process.exit()));
  }
}

export function addServeCommand(program) {
  withListenOptions(addCommand(program, 'serve', 'run the platform')).action(async (options) => {
    const { serve } = await import('../serve.js');
    const platform = await openPlatform(settingsFor(options));
    const { address, stop } = await serve(platform, { host: options.host, port: options.port });
    stopOnSignal(() => stop().then(platform.close));
    printResult(options, { value: { address }, text: `Listening on ${address}` });
  });
}
