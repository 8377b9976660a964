import {
  addHighLoadRule,
  causeOutage,
  noticeQueued,
  sendPower,
} from '../server/testing/alarmScenes.cjs';
import { publishRun, seedSmallMarina } from '../server/testing/smallMarina.cjs';
import { expectAccessible } from './support/accessibility.js';
import { button, choose, expectText, field, goBack, openTab, press } from './support/app.js';
import { expect, signIn, test } from './support/fixtures.js';

const rulesOn = async (standIn) =>
  (await (await standIn.apiAs('operator')).get('/alarm-rules')).items;

test('acceptance 5: rule creation', async ({ page, standIn }) => {
  const { meters } = await seedSmallMarina(standIn);
  await signIn(page, standIn, 'operator');
  await openTab(page, 'Alarms');
  await expectText(page, 'No rules yet.');
  await press(page, 'New rule');
  await field(page, 'Name').fill('High load');
  await field(page, 'Threshold').fill('abc');
  await press(page, 'Save rule');
  await expectText(page, 'The threshold must be a number');
  expect(await rulesOn(standIn)).toEqual([]);

  await field(page, 'Threshold').fill('50');
  await press(page, 'Save rule');
  await press(page, /High load.*North Marina Above 50 kW for 5 min/);

  await choose(page, 'Meter');
  await press(page, 'Choose a meter');
  await press(page, /Cafe water/);
  await choose(page, 'Consumption');
  await field(page, 'Threshold').fill('12,5');
  await press(page, 'Save rule');
  await expectText(page, 'Cafe water Above 12.5 m³ in a day for 5 min');
  expect(await rulesOn(standIn)).toMatchObject([{ scopeId: meters['W-1'], threshold: 12.5 }]);
});

test('acceptance 6: rule deletion', async ({ page, context, standIn }) => {
  const { meters } = await seedSmallMarina(standIn);
  await addHighLoadRule(standIn, meters['E-1']);
  await signIn(page, standIn, 'operator');
  await openTab(page, 'Alarms');
  await press(page, /High load/);
  await expect(button(page, 'Delete rule')).toBeEnabled();

  await context.setOffline(true);
  await expect(button(page, 'Delete rule')).toBeDisabled();
  await expect(button(page, 'Save rule')).toBeDisabled();
  await context.setOffline(false);

  await press(page, 'Delete rule');
  await expect(page.getByRole('alertdialog')).toContainText('Delete “High load”?');
  expect(await rulesOn(standIn)).toHaveLength(1);
  await press(page, 'Delete');
  await page.getByTestId('toast').click();
  await press(page, 'Refresh');
  await expectText(page, 'No rules yet.');
  expect(await rulesOn(standIn)).toEqual([]);
});

test('acceptance 8: push deep link', async ({ page, standIn }) => {
  const { meters } = await seedSmallMarina(standIn);
  await addHighLoadRule(standIn, meters['E-2']);
  await page.clock.install();
  await signIn(page, standIn, 'operator');
  await expectText(page, 'North Marina');
  await sendPower(standIn, 'E-2', 60);
  await noticeQueued(standIn, 'operator');
  await page.clock.fastForward(10_000);

  await press(page, /Cafe kitchen at North Marina was at 60 kW/);
  await expectText(page, 'E-2');
  await expectText(page, 'Alarm raised');
});

test('an alarm is acknowledged, and shows in health and history', async ({ page, standIn }) => {
  await seedSmallMarina(standIn);
  await causeOutage(standIn, 'E-1');
  await signIn(page, standIn, 'operator');
  await openTab(page, 'Alarms');
  await press(page, 'Acknowledge Chandlery power is offline');
  await expectText(page, /Acknowledged by/);
  await expectAccessible(page);

  await openTab(page, 'More');
  await press(page, /System health/);
  await expectText(page, 'Fully online: 0 of 1');
  await expectText(page, '16 min');
  await goBack(page);

  await press(page, /Event history/);
  await expectText(page, 'Alarm acknowledged');
  await page.getByLabel('Type', { exact: true }).selectOption({ label: 'Outage' });
  await expect(button(page, /North Marina/)).toHaveText([/has not reported/]);
  await page.getByLabel('Type', { exact: true }).selectOption({ label: 'Meter swap' });
  await press(page, 'Clear filters');
  await expect(button(page, /North Marina/)).toHaveCount(2);
});

test("a tenant's outage notice opens Usage on that meter", async ({ page, standIn }) => {
  await seedSmallMarina(standIn);
  await standIn.session({ tenant: 'cafe' });
  await causeOutage(standIn, 'E-3');
  await signIn(page, standIn, { tenant: 'cafe' });
  await press(page, /Cafe terrace is offline/);
  await expect(page.getByRole('radio', { name: 'Cafe terrace' })).toBeChecked();

  await openTab(page, 'Account');
  await page.getByRole('switch', { name: 'Outages' }).click();
  const tenant = await standIn.apiAs({ tenant: 'cafe' });
  await expect
    .poll(() => tenant.get('/notification-settings'))
    .toMatchObject({ notifyOutages: false, notifyBills: true });
});

test('a crash is reported with nothing personal, and has a way back', async ({
  page,
  standIn,
  expectedErrors,
}) => {
  expectedErrors.push(/Cannot read properties/);
  await seedSmallMarina(standIn);
  await signIn(page, standIn, 'operator');
  await page.route('**/api/system-health', (route) =>
    route.fulfill({ json: { items: [{ id: '1' }] } }),
  );
  await openTab(page, 'More');
  const reported = page.waitForResponse('**/api/crash');
  await press(page, /System health/);

  await expectText(page, 'Something went wrong');
  await expectAccessible(page);
  const response = await reported;
  expect(response.status()).toBe(204);
  expect(await response.request().headerValue('authorization')).toBeNull();
  expect(response.request().postDataJSON()).toEqual({
    message: expect.stringMatching(/^TypeError: Cannot read properties/),
    stack: expect.stringMatching(/^(at [\w$.]+ \([\w.-]+:\d+:\d+\)\n?)+$/),
    platform: 'web',
    appVersion: expect.any(String),
  });
  await press(page, 'Back to the start');
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test.describe(() => {
  // The page's own policy would block a stray call before the test could see it.
  test.use({ bypassCSP: true });

  test('the app calls no host but its own', async ({ page, context, standIn }) => {
    const origins = new Set();
    await context.route(/^https?:/, (route) => {
      const { origin } = new URL(route.request().url());
      origins.add(origin);
      return origin === standIn.url ? route.continue() : route.abort();
    });
    page.on('websocket', (socket) => origins.add(socket.url()));
    const { run } = await seedSmallMarina(standIn);
    await publishRun(standIn, run);

    await signIn(page, standIn, 'operator');
    for (const name of ['Compare', 'Billing', 'Alarms', 'More']) {
      await openTab(page, name);
      await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    }
    await page.goto('about:blank');
    await signIn(page, standIn, { tenant: 'cafe' });
    await expectText(page, '1,008 kWh');
    await openTab(page, 'Bills');
    await press(page, /February 2026/);
    const pdf = page.waitForResponse(/\/pdf$/);
    await press(page, 'View PDF');
    await pdf;
    await page.waitForLoadState('networkidle');
    expect([...origins]).toEqual([standIn.url]);
  });
});
