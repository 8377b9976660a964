import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scrubCrash } from '#rules/crashReport';
import { testApi } from '../testing/testApi.js';
import { loadCrashes, recordCrash, REPORTS_KEPT } from './crashReports.js';
import { REPORTS_A_MINUTE } from './routes.js';

test('a report keeps what locates the fault', () => {
  const message = "TypeError: Cannot read properties of undefined (reading 'total')";
  const stack = [
    message,
    '    at BillRow (https://energy.example/static/index-3f2a.js?v=1:12:345)',
    '    at anonymous (address at /data/user/0/ann/index.android.bundle:1:678)',
    'draw@https://energy.example/#invite=abc:9:1',
  ].join('\n');
  assert.deepEqual(scrubCrash({ message, stack }), {
    message,
    stack: [
      'at BillRow (index-3f2a.js:12:345)',
      'at anonymous (index.android.bundle:1:678)',
      'at draw (unknown:9:1)',
    ].join('\n'),
  });
});

test('a report loses addresses, links, tokens, codes, names and figures', () => {
  const secrets = {
    'ann@tenants.example': 'No account for ann@tenants.example',
    s3cret: 'Cannot open app://invite?code=s3cret',
    opensesame: 'Refused: Authorization: Bearer opensesame',
    hunter: 'Bad body password=hunter',
    Chandlery: 'Unexpected {"tenantName":"The Chandlery"}',
    Smith: "Can't find 'Bob Smith'",
    jdoe: 'ENOENT /Users/jdoe/bill.pdf',
    Zk3: 'Lost Zk3_aQ9-xLm0pQrStUvWxYz0123456789AbCdEfGhI',
    7700: 'Call +44 7700 900123',
    Ann: 'Ann has no bill',
  };
  for (const [secret, message] of Object.entries(secrets)) {
    const report = scrubCrash({ message, stack: message }, ['Ann']);
    assert.doesNotMatch(JSON.stringify(report), new RegExp(secret));
  }
});

test('the server scrubs again, counts repeats, and limits size and rate', async (t) => {
  const { platform, nobody } = await testApi(t);
  const report = (more) => nobody.post('/crash', { message: 'No ann@tenants.example', ...more });
  assert.equal((await report({ padding: 'x'.repeat(17_000) })).status, 413);
  for (let sent = 1; sent < REPORTS_A_MINUTE; sent += 1) {
    assert.equal((await report({ platform: 'ios', userId: 'ann' })).status, 204);
  }
  assert.equal((await report()).status, 429);
  assert.equal((await nobody.get('/ping')).status, 204);
  assert.deepEqual(await loadCrashes(platform.db), [
    {
      message: 'No [address]',
      stack: '',
      platform: 'ios',
      appVersion: 'unknown',
      count: REPORTS_A_MINUTE - 1,
      lastAt: platform.now(),
    },
  ]);
});

test('only the newest reports are kept', async (t) => {
  const { platform } = await testApi(t);
  for (let index = 0; index <= REPORTS_KEPT; index += 1) {
    platform.clock.advance(1);
    await recordCrash(platform, { message: `Fault ${index}`, platform: 'web', appVersion: '1' });
  }
  const kept = await loadCrashes(platform.db);
  assert.deepEqual([kept.length, kept.at(-1).message], [REPORTS_KEPT, 'Fault 1']);
});
