import { readFile } from 'node:fs/promises';
import { draftJuly, IN_AUGUST } from '../server/testing/julyRun.cjs';
import { startMailServer } from '../server/testing/mailServer.js';
import { button, goBack, openTab, takeStep } from './support/billing.js';
import { expect, expectAccessible, signIn, test } from './support/fixtures.js';

test.beforeEach(({ standIn }) => standIn.reset({ now: IN_AUGUST }));

async function openJuly(page) {
  await openTab(page, 'Billing');
  await button(page, /July 2024/).click();
  await expect(page.getByTestId('run-total')).toBeVisible();
}

test('acceptance 7: billing flow', async ({ page, standIn }) => {
  await draftJuly(standIn);
  await signIn(page, standIn, 'operator');
  await openJuly(page);
  await expectAccessible(page);

  await takeStep(page, 'Approve');
  await takeStep(page, 'Publish');
  await takeStep(page, 'Send', '2 bills totalling £122.50');
  await expect(page.getByRole('img', { name: 'Step 4 of 4: Sent' })).toBeVisible();

  await goBack(page);
  await page.getByRole('radio', { name: 'Draft' }).click();
  await expect(page.getByText('No draft runs.')).toBeVisible();
  await page.getByRole('radio', { name: 'Sent' }).click();
  await expect(button(page, /July 2024/)).toContainText('Sent');
  await expectAccessible(page);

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
  await button(page, 'Review checks').click();
  await button(page, 'Put right').first().click();
  await expectAccessible(page);
  for (const [at, register] of [
    ['2024-07-01 00:00', '500'],
    ['2024-08-01 00:00', '540'],
  ]) {
    await button(page, 'Enter a hand read').click();
    await page.getByLabel('Meter shows').fill(register);
    await page.getByLabel('Read at', { exact: true }).fill(at);
    await button(page, 'Save read').click();
  }
  await button(page, 'Recalculate now').click();
  await expect(page.getByText(/^Recalculated\./)).toBeVisible();

  await button(page, 'Acknowledge all 2').click();
  await button(page.getByRole('alertdialog'), 'Acknowledge').click();
  await button(page, 'Next: Estimated use').click();
  await button(page, 'Acknowledge it').click();
  await button(page, 'Back to the run').click();
  await expect(page.getByTestId('run-total')).toHaveText('£162.50');
  await expect(button(page, 'Approve')).toBeEnabled();
});

test('a long run is searched, sorted, adjusted and exported', async ({ page, standIn }) => {
  await draftJuly(standIn, { silent: 298 });
  await signIn(page, standIn, 'operator');
  await openJuly(page);
  await button(page, 'See all 300').click();
  const rows = button(page, /Standing charge/);
  await expect(button(page, /Kiosk 5 /)).toBeVisible();
  expect(await rows.count()).toBeLessThan(60);

  await page.getByRole('radio', { name: 'Amount' }).click();
  await expect(rows.nth(1)).toContainText('The Chandlery');
  await page.getByLabel('Tenant, meter or number').fill('kiosk 297');
  await expect(rows).toHaveCount(1);
  await expectAccessible(page);

  await rows.click();
  await button(page, 'Add a credit or charge').click();
  await page.getByLabel('Amount', { exact: true }).fill('2.50');
  await page.getByLabel('Reason').fill('Late opening');
  await expectAccessible(page);
  await button(page, 'Add credit').click();
  await expect(page.getByTestId('bill-total')).toHaveText('£7.50');
  await button(page, 'Remove Late opening').click();
  await button(page.getByRole('alertdialog'), 'Remove').click();
  await expect(page.getByTestId('bill-total')).toHaveText('£10.00');
  await button(page, 'Preview PDF').click();
  await expect(page.getByRole('document', { name: 'draft-2024-07.pdf' })).toBeVisible();

  await goBack(page, 3);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export CSV').click(),
  ]);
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
    await button(page, /1 of 2 tenants reached.*1 not reached/).click();
    await expect(page.getByText(/550 Mailbox unavailable/)).toBeVisible();
    await expectAccessible(page);

    mail.refuse('cafe@harbour.example');
    await button(page, 'Retry Harbour Café').click();
    await expect(page.getByText('Accepted by the mail server.')).toHaveCount(2);
    expect(mail.mails.map(({ attachments }) => attachments[0].contentType)).toEqual([
      'application/pdf',
      'application/pdf',
    ]);
  } finally {
    await mail.stop();
  }
});
