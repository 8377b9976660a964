import { seedSmallMarina } from '../server/testing/smallMarina.cjs';
import { button, choose, openTab, press } from './support/app.js';
import { expect, signIn, test } from './support/fixtures.js';

const chart = (page) => page.getByRole('img', { name: /^Comparison/ });

async function add(page, what, name) {
  await press(page, `Add a ${what}`);
  await press(page.getByRole('dialog'), new RegExp(name));
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.beforeEach(async ({ page, standIn }) => {
  await seedSmallMarina(standIn);
  await signIn(page, standIn, 'operator');
  await openTab(page, 'Compare');
});

test('acceptance 9: compare units', async ({ page }) => {
  await add(page, 'meter', 'Cafe kitchen');
  await add(page, 'meter', 'Cafe water');
  await expect(page.getByText('Units differ.')).toBeVisible();
  await expect(chart(page)).toHaveCount(0);

  await press(page, /Remove .*Cafe water/);
  await add(page, 'site', 'North Marina');
  await expect(chart(page)).toBeVisible();
  await expect(page.getByRole('row')).toHaveText([/kitchen.*756 kWh/, /Marina.*1,386 kWh/]);
});

test('periods are compared from their starts, over any dates', async ({ page }) => {
  await add(page, 'meter', 'Chandlery power');
  await press(page, 'Add a period');
  await expect(page.getByRole('row')).toHaveText([/March 2026378 kWh/, /February 2026672 kWh/]);
  await expect(chart(page)).toContainText('Day 1');

  await choose(page, 'Dates');
  await page.getByLabel('Last day').fill('2026-02-30');
  await press(page, 'Use these dates');
  await expect(page.getByText('Enter a date such as 2026-03-31.')).toBeVisible();
  await page.getByLabel('Last day').fill('2026-03-02');
  await press(page, 'Use these dates');
  await expect(page.getByRole('row')).toHaveText([/1 Mar.*72 kWh/, /27 Feb.*48 kWh/]);

  await press(page, 'Add a period');
  await press(page, 'Add a period');
  await expect(page.getByRole('row')).toHaveCount(4);
  await expect(button(page, 'Add a meter')).toBeHidden();
});
