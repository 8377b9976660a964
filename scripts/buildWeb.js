import { readdirSync } from 'node:fs';
import path from 'node:path';
import { fingerprintOf, ROOT, run, unlessCurrent } from './support.js';

const SKIPPED = /^(node_modules|\.expo|dist|ios|android|testing)$|\.test\.js$/;

const sourcesIn = (folder) =>
  readdirSync(path.join(ROOT, folder), { withFileTypes: true })
    .filter((entry) => !SKIPPED.test(entry.name))
    .flatMap((entry) =>
      entry.isDirectory() ? sourcesIn(`${folder}/${entry.name}`) : `${folder}/${entry.name}`,
    );

const output = path.resolve(process.argv[2] ?? path.join(ROOT, 'web'));
const sources = [...sourcesIn('mobile'), ...sourcesIn('rules'), 'package-lock.json'].sort();

unlessCurrent(path.join(output, '.built-from'), fingerprintOf(sources), () => {
  console.error('Building the web app.');
  run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', output], {
    cwd: path.join(ROOT, 'mobile'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    // `npm pack --json` and the like keep standard output for themselves.
    stdio: ['ignore', process.stderr, 'inherit'],
  });
});
