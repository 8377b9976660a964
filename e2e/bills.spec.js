import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { draftJuly, IN_AUGUST } from '../server/testing/julyRun.cjs';
import { button, goBack, openTab, press, takeStep } from './support/app.js';
import { expect, openInvitation, signIn, test } from './support/fixtures.js';
import { choosePassword, unlockWith } from './support/unlock.js';

const { resolve } = createRequire(new URL('../mobile/src/shared/pdf/', import.meta.url));
const CHANDLERY = { tenant: 'chandlery' };
let july;

test.beforeEach(async ({ standIn }) => {
  await standIn.reset({ now: IN_AUGUST });
  july = await draftJuly(standIn);
});

async function publishedPdf() {
  await july.advance('approve', 'publish');
  const bill = (await july.bills()).find(({ tenantName }) => tenantName === 'The Chandlery');
  return july.colleague.get(`/bills/${bill.id}/pdf`);
}

/** The share of a drawn page that is not white. */
const inkOn = (canvas) =>
  canvas.evaluate((element) => {
    const { data } = element.getContext('2d').getImageData(0, 0, element.width, element.height);
    return data.filter((channel) => channel < 128).length / data.length;
  });

const firstPage = (page) => page.getByRole('img', { name: 'Page 1 of 1' });

async function openPdf(page) {
  await openTab(page, 'Bills');
  await press(page, /July 2024/);
  await press(page, 'View PDF');
  expect(await inkOn(firstPage(page))).toBeGreaterThan(0.003);
}

const keptFiles = (page) =>
  page.evaluate(async () => {
    const answer = (request) =>
      new Promise((done) => (request.onsuccess = () => done(request.result)));
    const database = await answer(indexedDB.open('files'));
    const kept = await answer(database.transaction('kept').objectStore('kept').getAll());
    database.close();
    return kept.map((bytes) => new TextDecoder().decode(bytes));
  });

test('acceptance 4: tenant scoping, on Bills', async ({ page, standIn }) => {
  await july.advance('approve');
  await signIn(page, standIn, CHANDLERY);
  await openTab(page, 'Bills');
  await expect(page.getByText('No bills yet.')).toBeVisible();

  await july.advance('publish');
  await press(page, 'Refresh');
  await expect(button(page, /July 2024/)).toHaveText([/Due 19 Aug 2024£35\.00/]);
  await expect(page.locator('body')).not.toContainText(/Café|87\.50/);
});

test('acceptance 11: bill arithmetic', async ({ page, standIn }) => {
  await july.advance('approve', 'publish');
  await signIn(page, standIn, CHANDLERY);
  await openTab(page, 'Bills');
  await press(page, /July 2024/);
  await expect(page.getByTestId('bill-total')).toHaveText('£35.00');
  await expect(page.getByText('100 kWh × £0.25')).toBeVisible();
  await expect(page.getByText('1 month × £10.00')).toBeVisible();
  await expect(page.getByText('Total mismatch')).toBeHidden();
});

test('a PDF is drawn, saved, kept sealed for offline use, and erased at sign-out', async ({
  page,
  standIn,
}) => {
  const pdf = await publishedPdf();
  await openInvitation(page, standIn, CHANDLERY);
  await choosePassword(page, 'secret1');
  await openPdf(page);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Share or save'),
  ]);
  expect(download.suggestedFilename()).toMatch(/^invoice-2024-07-INV-\d+\.pdf$/);
  expect(await readFile(await download.path())).toEqual(pdf);
  expect(await keptFiles(page)).toEqual([expect.not.stringContaining('%PDF')]);

  // After the reload, only the kept copy can supply the PDF.
  await page.route('**/api/bills/*/pdf', (route) => route.abort('internetdisconnected'));
  await page.reload();
  await unlockWith(page, 'secret1');
  await openPdf(page);

  await goBack(page, 2);
  await openTab(page, 'Account');
  await takeStep(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await keptFiles(page)).toEqual([]);
});

test('the page for Android’s WebView draws a PDF with no network, or says it failed', async ({
  page,
}) => {
  // Node would take the app's file for CommonJS.
  const source = await readFile(resolve('./rendererPage.js'), 'base64');
  const { rendererPage } = await import(`data:text/javascript;base64,${source}`);
  const scripts = await Promise.all(
    [
      'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
      'pdfjs-dist/legacy/build/pdf.min.mjs',
      './drawPdf.page.mjs',
    ].map((script) => readFile(resolve(script), 'utf8')),
  );
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));

  async function outcomeFor(bytes) {
    await page.goto('about:blank');
    await page.evaluate(() => {
      window.ReactNativeWebView = { postMessage: (outcome) => (window.outcome = outcome) };
    });
    await page.setContent(
      rendererPage({ scripts, base64: bytes.toString('base64'), background: '#e5e5e5' }),
    );
    await expect.poll(() => page.evaluate(() => window.outcome)).toBeDefined();
    return page.evaluate(() => window.outcome);
  }

  expect(await outcomeFor(await publishedPdf())).toBe('shown');
  expect(await inkOn(firstPage(page))).toBeGreaterThan(0.003);
  expect(await outcomeFor(Buffer.from('Not a PDF'))).toBe('failed');
  expect(requests).toEqual([]);
});
