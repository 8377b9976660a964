import { harbour } from '../server/testing/harbour.js';
import { startMailServer } from '../server/testing/mailServer.js';
import { expectAccessible } from './support/accessibility.js';
import { button, press } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const PASSWORD = 'tide tables at dawn';

// The pages fade in, and axe would measure their contrast halfway.
test.use({ reducedMotion: 'reduce' });

function signInAddress({ url, apiUrl }) {
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: 'emc-app',
    redirect_uri: `${url}/oauth`,
    state: 'state-1',
    code_challenge: 'x'.repeat(43),
    code_challenge_method: 'S256',
  });
  return `${apiUrl}/auth/authorize?${query}`;
}

test('someone with no password sets one by mail and signs in', async ({ page, standIn }) => {
  const cleanUps = [];
  const smtp = await startMailServer({ after: (stop) => cleanUps.push(stop) });
  await standIn.reset({ settings: { smtpUrl: smtp.url } });
  await standIn.setUp(harbour());
  const { email } = await standIn.invite('tenant');
  async function signIn() {
    await page.goto(signInAddress(standIn));
    await page.getByLabel('Email').fill(email);
    await page.getByLabel('Password').fill(PASSWORD);
    await press(page, 'Sign in');
  }

  await signIn();
  await expect(page.getByRole('alert')).toHaveText('The email or password is not right.');
  await expect(page.getByLabel('Email')).toHaveValue(email);
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Forgotten it, or never set one?' }).click();
  await page.getByLabel('Email').fill(email);
  await press(page, 'Send me a link');
  await expect.poll(() => smtp.mails.length).toBe(1);
  await Promise.all(cleanUps.map((stop) => stop()));

  await page.goto(/http\S+/.exec(smtp.mails[0].text)[0]);
  await expectAccessible(page);
  await page.getByLabel('New password').fill(PASSWORD);
  await page.getByLabel('Repeat password').fill(PASSWORD);
  await press(page, 'Save password');
  await expect(page.getByRole('heading')).toHaveText('Password saved');

  const redirect = page.waitForRequest(/\/oauth\?code=[\w-]+&state=state-1$/);
  await signIn();
  await redirect;
  expect(await page.context().cookies()).toEqual([]);
});

test('the landing page hands an invitation to the app or the web build', async ({
  page,
  standIn,
}) => {
  await standIn.setUp(harbour());
  const { code, link } = await standIn.invite();
  await page.goto(`${standIn.url}/invite`);
  await expect(page.getByRole('alert')).toContainText('This link is incomplete');

  await page.goto(link);
  const toApp = page.getByRole('link', { name: 'Open in the app' });
  await expect(toApp).toHaveAttribute('href', `app://invite?code=${code}`);
  await expectAccessible(page);
  expect(await standIn.requests()).toEqual([]);

  await page.getByRole('link', { name: 'Continue in this browser' }).click();
  await expect(button(page, 'Skip for now')).toBeVisible();
});
