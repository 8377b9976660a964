import { Worker } from 'node:worker_threads';
import { transfer, wrap } from 'comlink';
import nodeEndpoint from 'comlink/dist/esm/node-adapter.mjs';
import { Refusal } from '../support/errors.js';

const asError = (failure) =>
  failure.name === 'Refusal'
    ? new Refusal(failure.statusCode, failure.code, failure.message)
    : Object.assign(new Error(), failure);

/** The memory of large bodies, which is handed over instead of copied. Small ones share theirs. */
const movable = (parameters) =>
  parameters
    .filter((each) => Buffer.isBuffer(each) && each.length >= Buffer.poolSize)
    .map((bytes) => bytes.buffer);

/**
 * The back office in a thread of its own, so that no request waits behind its work. An uncaught
 * error there ends the process, as it would here.
 */
export function openBackOfficeInThread({ settings, writeQueue }) {
  const worker = new Worker(new URL('./thread.js', import.meta.url), {
    workerData: { settings, writeQueue },
  });
  // Each call in hand listens for its own answer.
  worker.setMaxListeners(0);
  const perform = wrap(nodeEndpoint(worker));
  async function call(task, ...parameters) {
    const { result, failure } = await perform(task, transfer(parameters, movable(parameters)));
    if (failure) throw asError(failure);
    return result;
  }
  const close = () => call('close').finally(() => worker.terminate());
  return new Proxy({ close }, { get: (own, task) => own[task] ?? call.bind(null, task) });
}
