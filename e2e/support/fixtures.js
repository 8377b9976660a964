import { test as base, expect } from '@playwright/test';
import { startStandIn } from '../../server/testing/standIn.cjs';

// Chromium logs every refused or failed request, and tests cause those on purpose.
const FAILED_REQUEST = /^Failed to load resource/;

export const test = base.extend({
  workerStandIn: [
    // Playwright reads a fixture's needs from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const standIn = await startStandIn();
      await use(standIn);
      await standIn.stop();
    },
    { scope: 'worker' },
  ],

  /** An empty server for this test alone. */
  async standIn({ workerStandIn }, use) {
    // Beforehand, since afterwards a page that is still loading would lose its server.
    await workerStandIn.reset();
    await use(workerStandIn);
  },

  /** Fails the test on an uncaught error or a console error, unless it matches a pattern pushed here. */
  expectedErrors: [
    async ({ context }, use) => {
      const [expected, errors] = [[FAILED_REQUEST], []];
      context.on('weberror', (event) => errors.push(event.error().message));
      context.on('console', (entry) => entry.type() === 'error' && errors.push(entry.text()));
      await use(expected);
      expect(errors.filter((text) => !expected.some((pattern) => pattern.test(text)))).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

/** Opens a real invitation in the web app, which then shows Unlock setup. */
export async function openInvitation(page, standIn, who) {
  const { code } = await standIn.invite(who);
  await page.goto(`${standIn.url}/#invite=${code}`);
}

/** Signs in by invitation and skips Unlock setup, so the session lasts until the page reloads. */
export async function signIn(page, standIn, who) {
  await openInvitation(page, standIn, who);
  await page.getByRole('button', { name: 'Skip for now' }).click();
}
