import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { openPlatform } from '../platform.js';
import { settingsFrom } from '../settings.js';
import { createTestDatabase } from './testPlatform.js';

const EMC = fileURLToPath(new URL('../cli/emc.js', import.meta.url));

/** None of the caller's own settings is passed on, so a test cannot reach real data or mail. */
const spawnEmc = (commandLine, env) =>
  spawn(process.execPath, [EMC, ...commandLine], { env: { PATH: process.env.PATH, ...env } });

async function runEmc(commandLine, env) {
  const child = spawnEmc(commandLine, env);
  const [stdout, stderr, [status]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return {
    status,
    stdout,
    stderr,
    json: commandLine.includes('--json') ? JSON.parse(stdout) : null,
  };
}

async function startServe(env) {
  const child = spawnEmc(['serve', '--port', '0', '--json'], env);
  const closed = once(child, 'close');
  let log = '';
  child.stderr.on('data', (chunk) => (log += chunk));
  const [line] = await Promise.race([once(createInterface(child.stdout), 'line'), closed]);
  const url = JSON.parse(line)?.address;
  if (!url) throw new Error(`emc serve did not start: ${line} ${log}`);
  return {
    url,
    pid: child.pid,
    log: () => log,
    stop(signal) {
      child.kill(signal);
      return closed;
    },
  };
}

/**
 * A database that several processes can share: PostgreSQL where TEST_DATABASE_URL is set (unless
 * `sqlite`), else a data folder. `emc` runs a command on it, `serve` starts `emc serve`, and
 * `platform` is open in this process. `remove` ends and deletes it all.
 */
export async function createInstallation({ sqlite = false, env: extraEnv } = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'emc-'));
  const database = sqlite ? null : await createTestDatabase();
  const env = {
    EMC_DATA: path.join(folder, 'data'),
    DATABASE_URL: database?.location.databaseUrl ?? '',
    ...extraEnv,
  };
  const platform = await openPlatform(settingsFrom(env));
  const servers = [];
  return {
    folder,
    env,
    platform,
    emc: (...commandLine) => runEmc(commandLine, env),
    async serve({ env: changes } = {}) {
      const server = await startServe({ ...env, ...changes });
      servers.push(server);
      return server;
    },
    async remove() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      await platform.close();
      await database?.drop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}

/** The same, removed with the test. */
export async function testInstallation(t, options) {
  const installation = await createInstallation(options);
  t.after(installation.remove);
  return installation;
}

/** Calls a listening server's API, giving `{status, body}`. A body makes it a POST. */
export async function callApi({ url }, token, address, payload) {
  const response = await fetch(`${url}/api${address}`, {
    method: payload ? 'POST' : 'GET',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify(payload),
  });
  const body = await response.text();
  return { status: response.status, body: body ? JSON.parse(body) : null };
}
