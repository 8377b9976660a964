import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { ensureRun } from '../billing/drafts.js';
import { loadRun } from '../billing/runView.js';
import { testInstallation } from '../testing/installation.js';

const example = (name) => fileURLToPath(new URL(`../../examples/${name}`, import.meta.url));

test('the examples go through the real commands as the manual says', async (t) => {
  const { emc, platform } = await testInstallation(t);
  const setup = await emc('setup', example('setup.yaml'));
  assert.match(setup.stdout, /^Added 1 organisation, 1 site, .* 3 tariffs, 1 meter, 1 stay\.\n$/);

  const meters = await emc('import', 'meters', example('meters.csv'), '--json');
  assert.deepEqual(meters.json.created, { tenants: 2, meters: 4, stays: 3 });

  const readings = ['import', 'readings', example('readings.csv'), '--meter', 'E-100'];
  const stored = await emc(...readings, '--as', 'register', '--unit', 'kWh');
  assert.deepEqual(stored.stdout.split('\n'), [
    'Stored 31 readings for E-100.',
    'Range: 2024-06-01 00:00 to 2024-07-01 00:00, site time',
    'Total: 410 kWh',
    'Gaps: none',
    'Skipped: nothing',
    '',
  ]);

  const [{ id: orgId }] = await platform.db.selectFrom('organisations').select('id').execute();
  const actor = { orgId, name: 'Sam Example' };
  const run = await loadRun(platform, actor, await ensureRun(platform, actor, '2024-06'));
  assert.equal(run.total, 115.5);

  const refused = await emc(
    ...readings,
    '--as=register',
    '--unit=kWh',
    '--where=Tariff=Day',
    '--json',
  );
  assert.equal(refused.status, 1);
  assert.match(refused.json.message, /readings\.csv, row 1: there is no column "Tariff"/);
});
