import { expect } from './fixtures.js';

// Controls are found by their accessible name: a string is the whole name, a pattern a part of it.
const control = (role) => (scope, name) =>
  scope.getByRole(role, { name, exact: typeof name === 'string' });

export const button = control('button');
export const field = control('textbox');

export const press = (scope, name) => button(scope, name).click();
export const choose = (scope, name) => control('radio')(scope, name).click();
export const openTab = (page, name) => control('tab')(page, name).click();

/** Screens further down the stack stay in the page, hidden. */
export const shown = (locator) => locator.filter({ visible: true });

export const expectText = (page, text) => expect(shown(page.getByText(text)).first()).toBeVisible();

export async function goBack(page, screens = 1) {
  for (let left = screens; left > 0; left -= 1) await press(page, 'Go back');
}

/** Presses a button, then the one of the same name in the dialog that it opens. */
export async function takeStep(page, name, sentence = '') {
  await press(page, name);
  const dialog = page.getByRole('alertdialog');
  await expect(dialog).toContainText(sentence);
  await press(dialog, name);
}
