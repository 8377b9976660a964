import { seedSmallMarina } from '../server/testing/smallMarina.cjs';
import { expectAccessible } from './support/accessibility.js';
import { button, openTab, press } from './support/app.js';
import { expect, openInvitation, signIn, test } from './support/fixtures.js';
import { choosePassword, unlockWith } from './support/unlock.js';

const PASSWORD = 'harbour-light';

const site = (page) => button(page, /North Marina/).first();
const banner = (page) => page.getByText(/^Offline – data from \d\d:\d\d/).filter({ visible: true });
const refresh = (page) => press(page, 'Refresh');

// The cache is sealed, so only its size can tell that it has been written.
const storedLength = (page) =>
  page.evaluate(
    () => localStorage[Object.keys(localStorage).find((key) => /queries/.test(key))]?.length,
  );

async function openRun(page) {
  await openTab(page, 'Billing');
  await press(page, /February 2026/);
}

test('acceptance 10: offline cache', async ({ page, standIn }) => {
  const { run } = await seedSmallMarina(standIn);
  const operator = await standIn.apiAs('operator');
  const acknowledge = run.checks.map((check) => check.id);
  await operator.post(`/billing-runs/${run.id}/approve`, { version: run.version, acknowledge });
  await page.clock.install();
  await openInvitation(page, standIn, 'operator');
  await choosePassword(page, PASSWORD);
  await expect(site(page)).toBeVisible();
  await openRun(page);
  const publish = button(page, 'Publish');
  await expect(publish).toBeEnabled();
  await page.clock.fastForward(1000);
  await expect.poll(() => storedLength(page)).toBeGreaterThan(5000);

  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await page.reload();
  await unlockWith(page, PASSWORD);
  await expect(site(page)).toBeVisible();
  await expect(banner(page)).toBeVisible();
  await expectAccessible(page);
  await openTab(page, 'Billing');
  await expect(button(page, 'New run')).toBeDisabled();
  await openRun(page);
  await expect(publish).toBeDisabled();

  await page.unrouteAll();
  await page.clock.fastForward(3000);
  await expect(publish).toBeEnabled();
  await expect(banner(page)).toBeHidden();
});

test('the dashboard meets a 401, a 5xx, a timeout and a 403', async ({ page, standIn }) => {
  await seedSmallMarina(standIn);
  // Fifteen seconds pass in one and a half.
  await page.addInitScript(() => {
    const { set } = Object.getOwnPropertyDescriptor(XMLHttpRequest.prototype, 'timeout');
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', {
      set(ms) {
        set.call(this, window.hurry ? ms / 10 : ms);
      },
    });
  });
  const path = '/dashboard';
  await standIn.setFault({ path, status: 401, times: 1 });
  await signIn(page, standIn, 'operator');
  await expect(site(page)).toBeVisible();
  const renewals = (await standIn.requests()).filter((each) => each.path.endsWith('/auth/refresh'));
  expect(renewals).toHaveLength(1);

  await standIn.setFault({ path, status: 500, times: 1 });
  await refresh(page);
  await expect(page.getByText('The server had a problem. Try again.')).toBeVisible();
  await expect(site(page)).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Try again');
  await expect(page.getByText('Could not refresh')).toBeHidden();

  await standIn.setFault({ path, delayMs: 60_000 });
  await page.evaluate(() => (window.hurry = true));
  await refresh(page);
  await expect(banner(page)).toBeVisible();
  await expect(site(page)).toBeVisible();
  await page.evaluate(() => (window.hurry = false));
  await standIn.clearFaults();

  await standIn.setFault({ path, status: 403 });
  await refresh(page);
  await expect(page.getByText('No access assigned. Contact your site operator.')).toBeVisible();
  await expect(site(page)).toBeHidden();
  await expectAccessible(page);
});
