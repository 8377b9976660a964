import { expect } from './fixtures.js';

export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export async function goBack(page, screens = 1) {
  const arrow = page.getByLabel(/back/i).filter({ visible: true });
  for (let left = screens; left > 0; left -= 1) await arrow.click();
}

/** Presses a button, then the one of the same name in the dialog that it opens. */
export async function takeStep(page, name, sentence = '') {
  await button(page, name).click();
  const dialog = page.getByRole('alertdialog');
  await expect(dialog).toContainText(sentence);
  await button(dialog, name).click();
}

/** The share of a drawn page that is not white. */
export const inkOn = (canvas) =>
  canvas.evaluate((element) => {
    const { data } = element.getContext('2d').getImageData(0, 0, element.width, element.height);
    return data.filter((channel) => channel < 128).length / data.length;
  });
