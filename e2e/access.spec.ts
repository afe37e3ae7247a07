import { AxeBuilder } from '@axe-core/playwright';

import { logOf, pump } from '@/test/support/logs';

import { expect, test } from './app';
import { tour } from './screens';

for (const colorScheme of ['light', 'dark'])
  test(`axe has no serious finding on any ${colorScheme} screen or sheet`, async ({ app, page }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await tour(app, page, async (name) => {
      const { violations } = await new AxeBuilder({ page }).exclude('iframe').analyze();
      const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
          name,
        )
        .toEqual([]);
    });
  });

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  for (const fontSize of [16, 32]) {
    test(`with text at ${fontSize / 16}×, every control takes a thumb and no text runs off the side`, async ({
      app,
      page,
      context,
    }) => {
      test.slow();
      await (
        await context.newCDPSession(page)
      ).send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
      await tour(app, page, async (name) => {
        const faults = await page.evaluate(() => {
          const shown = (selector) =>
            [...document.querySelectorAll(selector)].filter(
              (element) => element.checkVisibility() && !element.closest('[inert], [aria-hidden=true]'),
            );
          const small = shown(
            'button:not([data-testid^=zone-]):not([data-testid^=pick-]), input, textarea, [role=radio], [role=checkbox]:not([data-testid^=pick-]), [role=switch], [role=tab]',
          ).filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44);
          // The row of device chips scrolls sideways.
          const cut = shown('[dir=auto]').filter(
            (text) =>
              !text.closest('[data-testid^=device-]') && text.getBoundingClientRect().right > innerWidth,
          );
          return [...small, ...cut].map((element) => element.ariaLabel ?? element.textContent);
        });
        expect.soft(faults, name).toEqual([]);
        // A step that takes the place of a scrolled one is read from its top.
        if (['trim', 'zone chooser', 'new mark'].includes(name))
          await expect(app.sheet.getByRole('heading'), name).toBeInViewport({ ratio: 1 });
      });
    });
  }

  test('Save stays in sight with every line unfolded, large text and the keyboard up', async ({
    app,
    page,
    context,
  }) => {
    await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await app.open(logOf([[pump, 'arm-left', 3]]));
    await app.id('recommendation-log').click();
    for (const line of ['log-device', 'log-when', 'log-spot', 'old-site', 'log-note'])
      await app.id(line).click();
    await expect(app.id('log-save')).toBeInViewport({ ratio: 1 });
    await page.setViewportSize({ width: 360, height: 380 });
    await expect(app.id('log-save')).toBeInViewport({ ratio: 1 });
  });

  test('many devices with 30-character names can each be chosen', async ({ app }) => {
    const devices = Array.from({ length: 7 }, (_, index) => ({
      ...pump,
      id: `d${index}`,
      name: `Extended wear infusion set no${index}`,
    }));
    await app.open(logOf([[devices[5], 'arm-left', 3]], { devices }));
    await expect(app.id('device-d5')).toBeInViewport({ ratio: 1 });
    await app.id('device-d6').click();
    await app.zone('thigh-front-left').tap();
    await app.id('log-save').click();
    await app.finish(app.id('other-off-no'));
    expect((await app.stored())[1].deviceTypeId).toBe('d6');
  });
});

test('with reduced motion a sheet appears without sliding', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open(logOf());
  const tops = page.evaluate(async () => {
    const seen = new Set();
    for (let frames = 0; frames < 40;) {
      await new Promise(requestAnimationFrame);
      const top = document.querySelector('[role=dialog] h2')?.getBoundingClientRect().top;
      if (!(top < innerHeight)) continue;
      seen.add(top);
      frames += 1;
    }
    return seen.size;
  });
  await app.id('recommendation-log').click();
  // It may settle once, when the footer has been measured.
  expect(await tops).toBeLessThanOrEqual(2);
});
