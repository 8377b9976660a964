import { harbour } from '../server/testing/harbour.js';
import { expectAccessible } from './support/accessibility.js';
import { openTab, press, takeStep } from './support/app.js';
import { expect, openInvitation, signIn, test } from './support/fixtures.js';
import { choosePassword, unlockWith } from './support/unlock.js';

const PASSWORD = 'tide-table';
const WELCOME = 'Accounts are created by your organisation.';

const dashboard = (page) => page.getByRole('tab', { name: 'Dashboard' });
const stored = (page) => page.evaluate(() => Object.entries(localStorage));

async function expectEntryAccessible(page) {
  await expect(page.getByTestId('entry-page')).toHaveCSS('opacity', '1');
  await expectAccessible(page);
}

async function signInWithLock(page, standIn) {
  await openInvitation(page, standIn, 'operator');
  await choosePassword(page, PASSWORD);
  await expect(dashboard(page)).toBeVisible();
}

async function fillHostedPage(page, { email, password }) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await press(page, 'Sign in');
}

const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

test.beforeEach(({ standIn }) => standIn.setUp(harbour()));
// These tests end on Welcome, while the rest of the app may still be loading from the stand-in.
test.afterEach(({ page }) => page.close());

test('acceptance 1: invitation sign-in', async ({ page, standIn }) => {
  await openInvitation(page, standIn, 'operator');
  await expect(page.getByRole('heading', { name: 'Set up unlock' })).toBeVisible();
  await expect(page.getByText('You are signed in to Harbour Estates')).toBeVisible();
  await expect(page.locator('input')).toHaveCount(0);
  await expect(page.getByText(/Face ID|biometric/i)).toHaveCount(0);
  expect(page.url()).toBe(`${standIn.url}/`);
  await expectEntryAccessible(page);

  await press(page, 'Skip for now');
  await expect(dashboard(page)).toBeVisible();
  expect(await stored(page)).toEqual([]);
  await page.reload();
  await expect(page.getByText(WELCOME)).toBeVisible();
  await expectEntryAccessible(page);
});

test('acceptance 2: expired invitation', async ({ page, standIn, request }) => {
  const { code } = await standIn.invite('tenant');
  await request.post(`${standIn.apiUrl}/auth/invite/exchange`, { data: { code } });
  await page.goto(`${standIn.url}/#invite=${code}`);
  await expect(
    page.getByText('This invitation has expired or has already been used.'),
  ).toBeVisible();
  await expectEntryAccessible(page);

  await press(page, 'Sign in normally');
  await fillHostedPage(page, await standIn.setPassword('tenant', 'a long password'));
  await expect(page.getByRole('heading', { name: 'Set up unlock' })).toBeVisible();
  expect(page.url()).toBe(`${standIn.url}/`);
});

test('acceptance 3: unlock lockout', async ({ page, standIn }) => {
  await signInWithLock(page, standIn);
  await page.reload();
  for (const left of ['4 attempts', '3 attempts', '2 attempts', '1 attempt']) {
    await unlockWith(page, 'wrong-one');
    await expect(page.getByText(`${left} left`)).toBeVisible();
    await expect(page.getByText('That password is not right.')).toBeVisible();
  }
  await expectEntryAccessible(page);
  await page.reload();
  await expect(page.getByText('1 attempt left')).toBeVisible();
  await unlockWith(page, 'wrong-one');

  await expect(page.getByText(WELCOME)).toBeVisible();
  expect(await stored(page)).toEqual([]);
});

test('someone with no role is told so, and is asked before an invitation replaces them', async ({
  page,
  standIn,
}) => {
  await openInvitation(page, standIn, { role: null });
  await expect(page.getByText('No access assigned. Contact your site operator.')).toBeVisible();
  await expectEntryAccessible(page);

  await openInvitation(page, standIn, 'operator');
  await expect(page.getByRole('heading', { name: 'Switch account?' })).toBeVisible();
  await expectEntryAccessible(page);
});

test('a tab hidden for five minutes locks, and unlocks offline', async ({ page, standIn }) => {
  await page.clock.install();
  await signInWithLock(page, standIn);
  await expect(page.getByText('North Marina', { exact: true })).toBeVisible();
  await setVisibility(page, 'hidden');
  await page.clock.fastForward('05:00');
  await expect(dashboard(page)).toHaveCount(0);
  await setVisibility(page, 'visible');
  expect(JSON.stringify(await stored(page))).not.toMatch(/Marina|harbour/i);

  await page.context().setOffline(true);
  await unlockWith(page, PASSWORD);
  await expect(dashboard(page)).toBeVisible();
});

test('two tabs share a session through its renewals', async ({ page, context, standIn }) => {
  await signInWithLock(page, standIn);
  const second = await context.newPage();
  for (let launches = 0; launches < 2; launches += 1) {
    const renewed = second.waitForResponse('**/api/dashboard*');
    await second.goto(standIn.url);
    await unlockWith(second, PASSWORD);
    await renewed;
  }

  await standIn.advanceClock(16 * 60_000);
  const renewal = page.waitForResponse('**/auth/refresh');
  await openTab(page, 'Billing');
  expect((await renewal).status()).toBe(200);
});

test('an organisation password set in the app works on the hosted page', async ({
  page,
  standIn,
}) => {
  const { email } = await standIn.invite('tenant');
  await signIn(page, standIn, 'tenant');
  await openTab(page, 'Account');
  await press(page, /^Organisation password/);
  await page.getByLabel('New password').fill('a long password');
  await page.getByLabel('Repeat password').fill('a long password');
  await expectAccessible(page);
  await press(page, 'Save password');
  await takeStep(page, 'Sign out');

  await press(page, 'Sign in');
  await page.getByLabel('Email').waitFor();
  await page.goBack();
  await press(page, 'Sign in');
  await fillHostedPage(page, { email, password: 'a long password' });
  await press(page, 'Skip for now');
  await expect(page.getByRole('tab', { name: 'Usage' })).toBeVisible();
});

test('a redirect that this tab did not ask for signs nobody in', async ({ page, standIn }) => {
  await page.goto(`${standIn.url}/oauth?code=abc&state=def`);
  await expect(page.getByText('Signing in did not finish. Try again.')).toBeVisible();
  expect(await standIn.requests()).toEqual([]);
});

test('the first screen waits for one script only', async ({ page, standIn }) => {
  const html = await (await page.request.get(standIn.url)).text();
  // A second means that mobile/src/app/sharedByBundles.web.js lacks a module.
  expect(html.match(/<script /g)).toHaveLength(1);
});
