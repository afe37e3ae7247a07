import { ZONES } from '@/lib/rules/logbook/zones';
import { caseLog, logOf, pump } from '@/test/support/logs';

import { expect, test } from './app';

for (const width of [360, 375])
  test(`at ${width} points, three chips can all be read`, async ({ app, page }) => {
    await page.setViewportSize({ width, height: 667 });
    await app.open(caseLog('set-then-pod'));
    const chips = page.getByTestId(/^device-/);
    await expect(chips).toHaveCount(3);
    for (const text of await chips.locator('[dir=auto]').all())
      await expect(text).toBeInViewport({ ratio: 1 });
  });

const SIZES = [
  [667, 375],
  [375, 333],
  [375, 667],
  [360, 640],
  [360, 800],
  [390, 844],
];

for (const fontSize of [16, 18])
  for (const [name, log] of [
    ['a shortage', caseLog('child-none-ready')],
    ['a question and every zone', logOf([[pump, 'arm-left', 9]], { only: ZONES.map(({ id }) => id) })],
  ])
    test(`with ${name} and text at ${fontSize / 16}×, the Front and Back switch covers nothing`, async ({
      app,
      page,
      context,
    }) => {
      await (
        await context.newCDPSession(page)
      ).send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
      await app.open(log);
      for (const [width, height] of SIZES) {
        await page.setViewportSize({ width, height });
        await page.reload();
        await app.zone('chest-left').waitFor({ state: 'attached' });
        const covered = await page.getByRole('radiogroup', { name: 'View' }).evaluate((control) => {
          const own = control.getBoundingClientRect();
          return [...document.querySelectorAll('[role=button], [dir=auto]')]
            .filter((other) => !control.contains(other) && !other.closest('[role=tablist]'))
            .filter((other) => {
              const { left, right, top, bottom } = other.getBoundingClientRect();
              return left < own.right && right > own.left + 1 && top < own.bottom && bottom > own.top;
            })
            .map((other) => other.ariaLabel ?? other.textContent);
        });
        expect.soft(covered, `${width}×${height}`).toEqual([]);
      }
    });
