import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { findChromium } from '../e2e/support/chromium.js';
import { installIfNeeded, ROOT, run } from './support.js';

const testsIn = (folder) =>
  readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => path.join(folder, file));

const workers = Math.min(availableParallelism(), 4);

function testInBrowser() {
  if (!findChromium()) {
    console.log('No Chromium is on the PATH, and EMC_CHROMIUM names none: skipping browser tests.');
    if (process.env.CI) process.exit(1);
    return;
  }
  run(process.execPath, ['scripts/buildWeb.js']);
  run('npx', ['playwright', 'test']);
}

const SUITES = {
  server: () =>
    run(process.execPath, [
      '--test',
      '--test-reporter=spec',
      `--test-concurrency=${workers}`,
      ...['rules', 'server'].flatMap(testsIn),
    ]),
  app: () => run('npx', ['jest', `--maxWorkers=${workers}`], { cwd: path.join(ROOT, 'mobile') }),
  browser: testInBrowser,
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
if (chosen.some((name) => !Object.hasOwn(SUITES, name))) {
  console.error(`Name any of these suites, or none for all: ${Object.keys(SUITES).join(', ')}.`);
  process.exit(1);
}
installIfNeeded();
for (const name of chosen) {
  console.log(`\n## ${name} tests\n`);
  SUITES[name]();
}
