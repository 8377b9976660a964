// What runs in the back office's thread: a platform of its own, on the same database.
import { parentPort, workerData } from 'node:worker_threads';
import { expose } from 'comlink';
import nodeEndpoint from 'comlink/dist/esm/node-adapter.mjs';
import { openPlatform } from '../platform.js';
import { openBackOffice } from './backOffice.js';

const platform = await openPlatform(workerData.settings, { writeQueue: workerData.writeQueue });
const backOffice = { ...openBackOffice(platform), close: platform.close };

async function perform(task, parameters) {
  try {
    return { result: await backOffice[task](...parameters) };
  } catch ({ name, message, stack, code, statusCode }) {
    // A thrown error would lose its code and status on the way.
    return { failure: { name, message, stack, code, statusCode } };
  }
}

expose(perform, nodeEndpoint(parentPort));
