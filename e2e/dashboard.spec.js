import { addMeters, seedDashboard } from '../server/testing/dashboardScene.cjs';
import { expectAccessible } from './support/accessibility.js';
import { button, choose, goBack, press, shown } from './support/app.js';
import { expect, signIn, test } from './support/fixtures.js';

const load = (page) => shown(page.getByTestId('live-load'));

async function openDashboard(page, standIn) {
  await signIn(page, standIn, 'operator');
  await expect(load(page)).toHaveText('30 kW');
}

async function openDeck(page) {
  for (const name of [/^North Marina/, /^Pontoon A/, /^Deck/]) await press(page, name);
}

test.beforeEach(({ standIn }) => seedDashboard(standIn));

test('each level shows the same figures, down to a meter and its chart', async ({
  page,
  standIn,
}) => {
  await openDashboard(page, standIn);
  await page.getByTestId('chart-plot').click({ position: { x: 60, y: 40 } });
  await expect(page.getByTestId('chart-readout')).toContainText(/Today32 kWLast week25.3 kW/);
  await expectAccessible(page);

  for (const [name, kw, kwh] of [
    [/^North Marina/, '10 kW', '140 kWh today'],
    [/^Pontoon A/, '4 kW', '68 kWh today'],
    [/^Deck/, '4 kW', '68 kWh today'],
  ]) {
    await press(page, name);
    await expect(load(page)).toHaveText(kw);
    await expect(shown(page.getByText(kwh))).toBeVisible();
  }
  const meters = page.getByTestId('meter-row');
  await expect(meters).toHaveText([/Berth 2.*Offline for 2 h20 kWh/, /Berth 14 kW.*Online48 kWh/]);

  await meters.first().click();
  await expect(page.getByText('No reading for 2 h')).toBeVisible();
  await expect(shown(page.getByTestId('chart-marks'))).toBeVisible();
  await shown(page.getByTestId('chart-plot')).click({ position: { x: 5, y: 40 } });
  await expect(shown(page.getByTestId('chart-readout'))).toContainText('No data');
});

test('it refreshes every 30 s while in view, and nothing moves', async ({ page, standIn }) => {
  await page.setViewportSize({ width: 390, height: 600 });
  await page.clock.install();
  let asked = 0;
  page.on('request', (request) => (asked += request.url().endsWith('/api/dashboard') ? 1 : 0));
  await openDashboard(page, standIn);
  const row = button(page, /^East Arcade/);
  await row.scrollIntoViewIfNeeded();
  const [element, before] = [await row.elementHandle(), await row.boundingBox()];

  await standIn.storeReadings([{ serial: 'E-4', at: '2024-08-15T12:00:30Z', power: 27 }]);
  await page.clock.fastForward(30_000);
  await expect(row).toContainText('27 kW');
  expect(await element.boundingBox()).toEqual(before);

  await row.click();
  await expect(load(page)).toHaveText('27 kW');
  const askedWhileInView = asked;
  const siteRefreshed = page.waitForResponse(/\/api\/sites\//);
  await page.clock.fastForward(90_000);
  await siteRefreshed;
  expect(asked).toBe(askedWhileInView);
});

test('a meter turns offline after 15 minutes without news', async ({ page, context, standIn }) => {
  await page.clock.install();
  await openDashboard(page, standIn);
  await press(page, 'Search meters');
  await page.getByLabel('Name, serial or tenant').fill('e-3');
  const found = page.getByTestId('meter-row');
  await expect(found).toHaveText([/Boat shed6 kW.*Online/]);
  await context.setOffline(true);
  await page.clock.fastForward(16 * 60_000);
  await expect(found).toHaveText([/Boat shedE-3.*Offline$/]);
});

test('pins keep their place on the plan at any size', async ({ page, standIn }) => {
  await openDashboard(page, standIn);
  await openDeck(page);
  await press(page, 'Floor plan');
  const pin = button(page, 'Berth 1, Online');
  const plan = page.getByRole('img', { name: 'Plan of Deck' });
  async function geometry() {
    const [spot, frame] = [await pin.boundingBox(), await plan.boundingBox()];
    const across = (spot.x + spot.width / 2 - frame.x) / frame.width;
    const down = (spot.y + spot.height / 2 - frame.y) / frame.height;
    const shape = frame.width / frame.height;
    return [spot.width, Math.round(frame.width), ...[across, down, shape].map((n) => n.toFixed(2))];
  }
  for (const [width, zoom, planWidth] of [
    [320, 'Fit', 234],
    [700, 'Fit', 614],
    [390, '2×', 608],
  ]) {
    await page.setViewportSize({ width, height: 844 });
    await choose(page, zoom);
    await expect.poll(geometry).toEqual([44, planWidth, '0.25', '0.50', '2.00']);
  }
  await press(page, 'Berth 2, Offline');
  await expect(page.getByText('No reading for 2 h')).toBeVisible();
});

test('a long list draws only the rows nearby, wherever it comes to rest', async ({
  page,
  standIn,
}) => {
  await addMeters(standIn, 2000);
  await openDashboard(page, standIn);
  await openDeck(page);
  const rows = page.getByTestId('meter-row');
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    expect(await rows.last().evaluate((row) => row.parentElement.offsetTop)).toBeGreaterThan(
      20_000,
    );
  }).toPass({ intervals: [100] });

  // Steps smaller than the space between rows, so that the screen's edge comes to lie in it.
  for (let step = 0; step < 32; step += 1) {
    await page.mouse.wheel(0, -8);
    await page.waitForTimeout(250);
    expect(await rows.count()).toBeLessThan(80);
  }
});

test('2,000 meters are listed a screenful at a time', async ({ page, standIn }) => {
  await addMeters(standIn, 2000);
  await openDashboard(page, standIn);
  await openDeck(page);
  await expect(page.getByTestId('meter-row').first()).toBeVisible();
  expect(await page.getByTestId('meter-row').count()).toBeLessThan(150);

  await goBack(page);
  await press(page, 'See all 2,001');
  await expect(page.getByText('2,001 meters', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Name, serial or tenant').fill('pedestal 1999');
  await expect(page.getByTestId('meter-row')).toHaveText([/Pedestal 1999.*No readings yet/]);
});
