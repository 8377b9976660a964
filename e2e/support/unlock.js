import { press } from './app.js';
import { expect } from './fixtures.js';

/** On Unlock setup, chooses an app password, so that the session outlives a reload. */
export async function choosePassword(page, password) {
  await press(page, /^Use a password/);
  await page.getByLabel('App password').fill(password);
  await page.getByLabel('Repeat password').fill(password);
  await press(page, 'Save password');
  await expect(page.getByLabel('Repeat password')).toBeHidden();
}

export async function unlockWith(page, password) {
  await page.getByLabel('App password').fill(password);
  await press(page, 'Unlock');
}
