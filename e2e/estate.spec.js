import { harbour } from '../server/testing/harbour.js';
import { button, field, openTab, press } from './support/app.js';
import { expect, signIn, test } from './support/fixtures.js';

// Times are the site's, wherever the operator is.
test.use({ timezoneId: 'Pacific/Auckland', permissions: ['clipboard-read', 'clipboard-write'] });

async function openMeter(page, standIn) {
  await standIn.reset({ now: '2024-08-15T12:00:00Z' });
  const { meters } = await standIn.setUp(harbour());
  await standIn.storeReadings([{ serial: 'E-1', at: '2024-08-01T07:00:00Z', register: 100 }]);
  await signIn(page, standIn, 'operator');
  await press(page, 'Search meters');
  await press(page, /E-1/);
  return meters['E-1'];
}

test('a swap and a hand read give the right use', async ({ page, standIn }) => {
  const meterId = await openMeter(page, standIn);
  await press(page, 'Record a meter swap');
  await field(page, 'Swapped at').fill('2024-08-01');
  await press(page, 'Record swap');
  await expect(page.getByText('Add the time of day')).toBeVisible();
  await field(page, 'Swapped at').fill('2024-08-01 10:00');
  await field(page, "Old meter's last read").fill('110');
  await field(page, "New meter's first read").fill('9000');
  await press(page, 'Record swap');
  await expect(page.getByText('Swap recorded.')).toBeVisible();

  await press(page, 'Enter a hand read');
  await field(page, 'Meter shows').fill('9005,5');
  await expect(page.getByText('5.5 kWh above the last read.')).toBeVisible();
  await field(page, 'Read at').fill('2024-08-01 23:30');
  await press(page, 'Save read');
  await expect(page.getByText('Read saved for 1 Aug 2024, 23:30.')).toBeVisible();

  const operator = await standIn.apiAs('operator');
  const day = `/readings?meterId=${meterId}&interval=day&from=2024-08-01&to=2024-08-01`;
  expect((await operator.get(day)).total).toBe(15.5);
});

test('a berth changes hands, and the newcomer gets in by the link', async ({ page, standIn }) => {
  await openMeter(page, standIn);
  await press(page, 'Move a tenant in or out');
  await expect(page.getByText('From 1 Jan 2020')).toBeVisible();
  await press(page, 'Move the tenant out');
  await field(page, 'Last day').fill('2024-08-10');
  await press(page, /^Move out/);
  await expect(page.getByText('1 Jan 2020 – 10 Aug 2024')).toBeVisible();

  await press(page, /^Move a tenant in$/);
  await field(page, "New tenant's name").fill('Puffin');
  await field(page, 'Email for bills').fill('skipper@puffin.example');
  await field(page, 'First day').fill('2024-08-10');
  await press(page, /^Move in/);
  await expect(page.getByText(/overlaps The chandlery/)).toBeVisible();
  await press(page, 'Today for First day');
  await press(page, /^Move in/);

  await press(page, 'Make invitation link');
  await press(page, 'Copy link');
  await expect(page.getByText('Link copied.')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  await press(page, 'Done');
  await expect(button(page, /Puffin.*From 15 Aug 2024.*standard/)).toBeVisible();

  await page.goto(link);
  await page.getByRole('link', { name: /browser/i }).click();
  await press(page, 'Skip for now');
  await openTab(page, 'Account');
  await expect(page.getByText('E-1').filter({ visible: true }).first()).toBeVisible();
});
