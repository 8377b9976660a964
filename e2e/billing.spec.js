import { readFile } from 'node:fs/promises';
import { draftJuly, IN_AUGUST } from '../server/testing/julyRun.cjs';
import { startMailServer } from '../server/testing/mailServer.js';
import { button, choose, expectText, goBack, openTab, press, takeStep } from './support/app.js';
import { expect, signIn, test } from './support/fixtures.js';

test.beforeEach(({ standIn }) => standIn.reset({ now: IN_AUGUST }));

async function openJuly(page) {
  await openTab(page, 'Billing');
  await press(page, /July 2024/);
  await expect(page.getByTestId('run-total')).toBeVisible();
}

test('acceptance 7: billing flow', async ({ page, standIn }) => {
  await draftJuly(standIn);
  await signIn(page, standIn, 'operator');
  await openJuly(page);

  await takeStep(page, 'Approve');
  await takeStep(page, 'Publish');
  await takeStep(page, 'Send', '2 bills totalling £122.50');
  await expect(page.getByRole('img', { name: 'Step 4 of 4: Sent' })).toBeVisible();

  await goBack(page);
  await choose(page, 'Draft');
  await expect(page.getByText('No draft runs.')).toBeVisible();
  await choose(page, 'Sent');
  await expect(button(page, /July 2024/)).toContainText('Sent');

  const tenant = await page.context().newPage();
  await signIn(tenant, standIn, { tenant: 'chandlery' });
  await openTab(tenant, 'Bills');
  await expect(button(tenant, /July 2024/)).toContainText('£35.00');
});

test('a check is put right with hand reads, and the rest acknowledged together', async ({
  page,
  standIn,
}) => {
  await draftJuly(standIn, { silent: 3 });
  await signIn(page, standIn, 'operator');
  await openJuly(page);
  await expect(button(page, 'Approve')).toBeDisabled();
  await press(page, 'Review checks');
  await button(page, 'Put right').first().click();
  for (const [at, register] of [
    ['2024-07-01 00:00', '500'],
    ['2024-08-01 00:00', '540'],
  ]) {
    await press(page, 'Enter a hand read');
    await page.getByLabel('Meter shows').fill(register);
    await page.getByLabel('Read at', { exact: true }).fill(at);
    await press(page, 'Save read');
  }
  await press(page, 'Recalculate now');
  await expect(page.getByText(/^Recalculated\./)).toBeVisible();

  await press(page, 'Acknowledge all 2');
  await press(page.getByRole('alertdialog'), 'Acknowledge');
  await press(page, 'Next: Estimated use');
  await press(page, 'Acknowledge it');
  await press(page, 'Back to the run');
  await expect(page.getByTestId('run-total')).toHaveText('£162.50');
  await expect(button(page, 'Approve')).toBeEnabled();
});

test('2,000 bills are listed a screenful at a time, sorted and searched', async ({
  page,
  standIn,
}) => {
  const july = await draftJuly(standIn, { silent: 1998 });
  const [held] = (await july.colleague.get(`${july.path}/bills?search=kiosk+1500`)).items;
  await july.colleague.post(`${july.path}/bills/${held.id}/hold`);
  await signIn(page, standIn, 'operator');
  await openJuly(page);
  const rows = button(page, /Standing charge/);
  const search = page.getByLabel('Tenant, meter or number');

  await press(page, 'Review checks');
  await expect(button(page, 'Acknowledge all 1,997')).toBeVisible();
  expect(await button(page, 'Put right').count()).toBeLessThan(60);
  await goBack(page);

  await press(page, /^1 bill held/);
  await expect(rows).toHaveText([/Kiosk 1500.*Held/]);
  await goBack(page);

  await press(page, 'See all 2,000');
  await expect(rows.nth(1)).toContainText('The Chandlery');
  await choose(page, 'Name');
  await expect(rows.nth(1)).toContainText('Kiosk 1');
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    expect((await standIn.requests()).some(({ path }) => path.includes('cursor=200'))).toBe(true);
  }).toPass({ intervals: [100] });
  expect(await rows.count()).toBeLessThan(100);
  await expect(search).toBeInViewport();

  await search.fill('kiosk 1997');
  await expect(rows).toHaveText([/Kiosk 1997/]);
  await expect(rows).toBeInViewport();
  await search.fill('nobody');
  await expectText(page, 'No bill matches.');
});

test('a draft bill is adjusted and previewed, and its run exported', async ({ page, standIn }) => {
  await draftJuly(standIn, { silent: 1 });
  await signIn(page, standIn, 'operator');
  await openJuly(page);
  await press(page, /^Kiosk 1.*Standing charge/);
  await press(page, 'Add a credit or charge');
  await page.getByLabel('Amount', { exact: true }).fill('2.50');
  await page.getByLabel('Reason').fill('Late opening');
  await press(page, 'Add credit');
  await expect(page.getByTestId('bill-total')).toHaveText('£7.50');
  await press(page, 'Remove Late opening');
  await press(page.getByRole('alertdialog'), 'Remove');
  await expect(page.getByTestId('bill-total')).toHaveText('£10.00');
  await press(page, 'Preview PDF');
  await expect(page.getByRole('document', { name: 'draft-2024-07.pdf' })).toBeVisible();

  await goBack(page, 2);
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export CSV')]);
  expect(download.suggestedFilename()).toBe('bills-2024-07-draft.csv');
  expect(await readFile(await download.path(), 'utf8')).toContain('Harbour Café');
});

test('a refused mail is shown as not reached, and a retry delivers it', async ({
  page,
  standIn,
}) => {
  const mail = await startMailServer({ after() {} });
  try {
    const settings = { smtpUrl: mail.url, mailFrom: 'bills@harbour.example' };
    await standIn.reset({ now: IN_AUGUST, settings });
    const july = await draftJuly(standIn);
    const tenants = ['chandlery', 'cafe'].map((ref) => ({ ref, email: `${ref}@harbour.example` }));
    await standIn.setUp({ organisation: { ref: 'harbour' }, tenants });
    mail.refuse('cafe@harbour.example', 550);
    await july.advance('recalculate', 'approve', 'publish', 'send');

    await signIn(page, standIn, 'operator');
    await openJuly(page);
    await press(page, /1 of 2 tenants reached.*1 not reached/);
    await expect(page.getByText(/550 Mailbox unavailable/)).toBeVisible();

    mail.refuse('cafe@harbour.example');
    await press(page, 'Retry Harbour Café');
    await expect(page.getByText('Accepted by the mail server.')).toHaveCount(2);
    expect(mail.mails.map(({ attachments }) => attachments[0].contentType)).toEqual([
      'application/pdf',
      'application/pdf',
    ]);
  } finally {
    await mail.stop();
  }
});
