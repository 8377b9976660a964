import { expect } from './fixtures.js';

/** On Unlock setup, chooses an app password, so that the session outlives a reload. */
export async function choosePassword(page, password) {
  await page.getByRole('button', { name: 'Use a password' }).click();
  await page.getByLabel('App password').fill(password);
  await page.getByLabel('Repeat password').fill(password);
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByLabel('Repeat password')).toBeHidden();
}

export async function unlockWith(page, password) {
  await page.getByLabel('App password').fill(password);
  await page.getByRole('button', { name: 'Unlock', exact: true }).click();
}
