import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { scratchFolder } from '../testing/scratchFiles.js';
import { testApi } from '../testing/testApi.js';

const asPage = (url) => ({ url, headers: { accept: 'text/html' } });

test('the published OpenAPI file is what the routes give (else: npm run openapi)', async (t) => {
  const { nobody } = await testApi(t);
  const published = readFileSync(new URL('../../docs/openapi.json', import.meta.url), 'utf8');
  assert.deepEqual((await nobody.get('/openapi.json')).body, JSON.parse(published));
});

test('the API is up, and uncached, where there is no web build', async (t) => {
  const { app, nobody } = await testApi(t, { settings: { webDir: 'not-built' } });
  const { status, headers } = await nobody.get('/ping');
  assert.deepEqual([status, headers['cache-control']], [204, 'no-store']);
  assert.match((await app.inject(asPage('/'))).json().message, /not been built/);
});

test('any page address opens the web app, and an unknown API address does not', async (t) => {
  const webDir = await scratchFolder(t);
  writeFileSync(path.join(webDir, 'index.html'), '<title>The app</title>');
  const { app } = await testApi(t, { settings: { webDir } });
  assert.match((await app.inject(asPage('/oauth?code=1'))).body, /The app/);
  const unknown = await app.inject(asPage('/api/nothing'));
  assert.deepEqual([unknown.statusCode, unknown.json().code], [404, 'not_found']);
});
