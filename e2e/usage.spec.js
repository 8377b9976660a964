import { draftJuly, IN_AUGUST } from '../server/testing/julyRun.cjs';
import { publishRun, seedSmallMarina } from '../server/testing/smallMarina.cjs';
import { button, choose, openTab, press } from './support/app.js';
import { expect, signIn, test } from './support/fixtures.js';

test('acceptance 4: tenant scoping', async ({ page, standIn }) => {
  const { run } = await seedSmallMarina(standIn);
  await publishRun(standIn, run);
  await signIn(page, standIn, { tenant: 'chandlery' });

  await expect(page.getByText('Chandlery power')).toBeVisible();
  await expect(page.getByText('378 kWh', { exact: true })).toBeVisible();
  await expect(page.getByText('252 kWh by this point in February 2026.')).toBeVisible();
  await expect(page.getByText('50% more')).toBeVisible();

  await openTab(page, 'Bills');
  await expect(button(page, /February 2026/)).toHaveText([/£168\.00/]);

  await openTab(page, 'Account');
  await expect(button(page, /North Marina/)).toHaveText([/Chandlery power/]);
  await expect(page.getByText(/Cafe/)).toHaveCount(0);
});

test('usage adds up like with like, by period and by meter', async ({ page, standIn }) => {
  await seedSmallMarina(standIn);
  await signIn(page, standIn, { tenant: 'cafe' });
  const figure = (text) => expect(page.getByText(text, { exact: true })).toBeVisible();

  // The kitchen's 756 kWh and the terrace's 252,000 Wh.
  await figure('1,008 kWh');
  await figure('25.2 m³');
  await expect(button(page, 'Later period')).toBeDisabled();

  await choose(page, 'Day');
  await figure('48 kWh by this point on Tue 10 Mar 2026.');
  await choose(page, 'Year');
  await figure('4,368 kWh');
  await choose(page, 'Month');
  await press(page, 'Earlier period');
  await figure('3,360 kWh');
  await expect(page.getByText('No readings in January 2026 to compare with.')).toHaveCount(2);

  await openTab(page, 'Account');
  await press(page, /Cafe kitchen/);
  await figure('2,688 kWh');
  await expect(page.getByRole('heading', { name: 'Water' })).toBeHidden();
});

test('readings that end with a month open on that month', async ({ page, standIn }) => {
  await standIn.reset({ now: IN_AUGUST });
  await draftJuly(standIn);
  await signIn(page, standIn, { tenant: 'chandlery' });
  await expect(page.getByText('July 2024', { exact: true })).toBeVisible();
  await expect(page.getByText('100 kWh', { exact: true })).toBeVisible();
});

test('a tenant with no meters is told so', async ({ page, standIn }) => {
  await seedSmallMarina(standIn);
  await signIn(page, standIn, { tenant: 'newcomer' });
  await expect(page.getByText('No meters linked to your account.')).toBeVisible();
});
