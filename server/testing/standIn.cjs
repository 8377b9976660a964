// The real server on an in-memory database, in a child process, with a switch for faults.
// CommonJS and free of `fetch`, so that Jest's phone presets can load it as well as Playwright.
const { fork } = require('node:child_process');
const { once } = require('node:events');
const http = require('node:http');
const path = require('node:path');
const { buffer } = require('node:stream/consumers');

const CONTROLS = [
  'setUp',
  'seedDemo',
  'storeReadings',
  'invite',
  'session',
  'key',
  'setPassword',
  'disable',
  'setFault',
  'clearFaults',
  'requests',
  'advanceClock',
];

function askerOf(child) {
  const waiting = new Map();
  let lastId = 0;
  child.on('message', ({ id, result, failure }) => {
    const { resolve, reject } = waiting.get(id);
    waiting.delete(id);
    if (failure) reject(new Error(`In the stand-in: ${failure}`));
    else resolve(result);
  });
  child.on('exit', () => {
    for (const { reject } of waiting.values()) reject(new Error('The stand-in has ended.'));
  });
  return (name, ...parameters) =>
    new Promise((resolve, reject) => {
      lastId += 1;
      waiting.set(lastId, { resolve, reject });
      child.send({ id: lastId, name, parameters }, (error) => error && reject(error));
    });
}

/** `get`, `post`, `put` and `delete` under /api, each giving the body or throwing the refusal. */
function apiCaller(apiUrl, token) {
  const call = (method) => async (address, payload) => {
    const headers = { authorization: `Bearer ${token}` };
    if (payload) headers['content-type'] = 'application/json';
    const request = http.request(apiUrl + address, { method, headers, agent: false });
    const [response] = await once(request.end(JSON.stringify(payload)), 'response');
    const body = await buffer(response);
    if (response.statusCode >= 400) {
      throw new Error(`${method} ${address} answered ${response.statusCode}: ${body}`);
    }
    return response.headers['content-type']?.includes('json') ? JSON.parse(body) : body;
  };
  return { get: call('GET'), post: call('POST'), put: call('PUT'), delete: call('DELETE') };
}

/** Options, here and for `reset`: `now`, an ISO time from which its clock runs, and `settings`. */
async function startStandIn(options) {
  const child = fork(path.join(__dirname, 'standInProcess.js'), { execArgv: [] });
  const exited = new Promise((resolve) => child.on('exit', resolve));
  const stop = () => {
    child.kill();
    return exited;
  };
  const ask = askerOf(child);
  const url = await ask('start', options).catch(async (error) => {
    await stop();
    throw error;
  });
  const apiUrl = `${url}/api`;
  return {
    url,
    apiUrl,
    ...Object.fromEntries(CONTROLS.map((name) => [name, (...given) => ask(name, ...given)])),
    apiAs: async (who) => apiCaller(apiUrl, (await ask('session', who)).access_token),
    reset: (newOptions = options) => ask('start', newOptions),
    stop,
  };
}

module.exports = { startStandIn };
