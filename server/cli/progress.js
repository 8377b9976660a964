const LONG_WORK = 5000;

/** Names a step on standard error, if it has enough rows or records to keep someone waiting. */
export function showProgress(step, size) {
  if (size >= LONG_WORK) process.stderr.write(`${step}…\n`);
}
