import { expectAccessible, expectFitsThumbAndPage } from './support/accessibility.js';
import { expect, signIn, test } from './support/fixtures.js';
import { TOURS, walk } from './support/tour.js';

test.use({ viewport: { width: 320, height: 640 } });
test.describe.configure({ mode: 'parallel', timeout: 180_000 });

for (const [part, { who, stops }] of Object.entries(TOURS)) {
  test(`on a small phone, ${part} screens are accessible`, async ({ page, standIn }) => {
    await standIn.reset({ now: '2026-05-13T13:20:00Z' });
    await standIn.seedDemo({ months: 2 });
    // Toasts would cover the way back. Other tests check them.
    await page.route('**/api/notices*', (route) => route.fulfill({ json: { items: [] } }));
    await signIn(page, standIn, who);

    await walk(page, stops, (stop) =>
      test.step(stop.name, async () => {
        await stop.open(page);
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        await expectFitsThumbAndPage(page);
        await expectAccessible(page);
      }),
    );
  });
}
