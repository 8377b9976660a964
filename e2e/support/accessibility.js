import AxeBuilder from '@axe-core/playwright';
import { expect } from './fixtures.js';

async function seriousFindings(axe) {
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

async function showIn(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // The app hears of the change in one frame, and has drawn it by the next.
  await page.evaluate(
    () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
  );
}

/** Fails on anything that axe rates serious or critical on the page as it stands, light or dark. */
export async function expectAccessible(page) {
  // A sheet gets its role once it has slid in.
  await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
  const axe = () => new AxeBuilder({ page }).options({ resultTypes: ['violations'] });
  expect(await seriousFindings(axe()), 'In the light').toEqual([]);
  await showIn(page, 'dark');
  // Only colours differ between the two.
  expect(await seriousFindings(axe().withRules('color-contrast')), 'In the dark').toEqual([]);
  await showIn(page, 'light');
}

/** Fails on a control under 44 pixels either way, or on text that runs off the side of the page. */
export async function expectFitsThumbAndPage(page) {
  const misfits = await page.evaluate(() => {
    const inView = (selector) =>
      [...document.querySelectorAll(selector)].filter(
        (element) => element.offsetParent && !element.closest('[aria-hidden=true]'),
      );
    // A switch is also worked by its row of words, and chips scroll sideways.
    const controls = inView('button, select, input:not([role=switch]), [role=radio], [role=tab]');
    const texts = inView('[dir=auto]').filter((text) => !text.closest('[role=radiogroup]'));
    const isSmall = ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44;
    const runsOff = (text) => text.getBoundingClientRect().right > window.innerWidth + 1;
    return [...controls.filter(isSmall), ...texts.filter(runsOff)].map((each) => each.outerHTML);
  });
  expect(misfits).toEqual([]);
}
