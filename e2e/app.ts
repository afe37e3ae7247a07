import { readFile } from 'node:fs/promises';
import { expect, test as base } from '@playwright/test';
import { extractText } from 'unpdf';

import { writeBackup } from '@/lib/storage/backup';
import { NOW } from '@/test/support/logs';

export { expect };

/** The app as a user drives it. */
export function drive(page) {
  const id = (testId) => page.getByTestId(testId);
  const button = (name) => page.getByRole('button', { name, exact: true });
  const sheet = page.getByRole('dialog');
  const app = {
    id,
    button,
    sheet,
    zone: (zoneId) => id(`zone-${zoneId}`),
    tab: (name) => page.getByRole('tab', { name }).click(),
    choose: (name) => page.getByRole('radio', { name }).click(),
    field: (label) => page.getByLabel(label, { exact: true }),
    stored: (name = 'placements') =>
      page.evaluate((key) => JSON.parse(localStorage.getItem(key)), `${name}.v1`),

    async open(logbook, path) {
      await page.goto('/');
      if (!logbook) return;
      await app.pickBackup(writeBackup(logbook, NOW));
      await button('Dismiss').click();
      await app.settled();
      if (path) await page.goto(path);
    },

    async pickBackup(content, name = 'backup.json') {
      const chooser = page.waitForEvent('filechooser');
      await id('backup-restore').click();
      await (
        await chooser
      ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
    },

    /** Waits until taps are taken again. */
    settled: () => id('tap-shield').waitFor({ state: 'detached' }),

    /** Presses a sheet's button, and waits for the sheet to go. */
    async finish(control) {
      await control.click();
      await expect(sheet).toHaveCount(0);
      await app.settled();
    },

    async log(zoneId) {
      await app.zone(zoneId).tap();
      await app.finish(id('log-save'));
    },

    /** Unfolds Quick Log's time, and types one. */
    async backDate(time) {
      await id('log-when').click();
      await app.field('Placed at').fill(time);
    },

    /** Two taps on one point, whatever is there by the second. */
    async doubleTap(locator) {
      await locator.click({ trial: true });
      const { x, y, width, height } = await locator.boundingBox();
      await page.mouse.dblclick(x + width / 2, y + height / 2, { delay: 40 });
      await app.settled();
    },

    async touch(locator, { holdFor = 0, dragDown = 0 }) {
      await locator.click({ trial: true });
      const box = await locator.boundingBox();
      const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
      const cdp = await page.context().newCDPSession(page);
      const send = (type, touchPoints) => cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
      await send('touchStart', [{ x, y }]);
      await page.waitForTimeout(holdFor);
      for (let moved = 20; moved <= dragDown; moved += 20) await send('touchMove', [{ x, y: y + moved }]);
      await send('touchEnd', []);
    },

    hold: (zoneId) => app.touch(app.zone(zoneId), { holdFor: 900 }),

    async download(testId) {
      const download = page.waitForEvent('download');
      await id(testId).click();
      return {
        name: (await download).suggestedFilename(),
        bytes: await readFile(await (await download).path()),
      };
    },

    /** The document on which Export called `print()`. */
    async printedHtml() {
      await page.evaluate(() => delete window.printed);
      await id('export-pdf').click();
      return (await page.waitForFunction(() => window.printed)).jsonValue();
    },

    failWrites: (failing) => page.evaluate((value) => (window.failWrites = value), failing),
  };
  return app;
}

/** Prints a report as Android's web view does, and reads each page's text back from the PDF. */
export async function printToPdf(context, html) {
  const page = await context.newPage();
  await page.setContent(html);
  const { text } = await extractText(new Uint8Array(await page.pdf({ preferCSSPageSize: true })));
  return { page, pages: text.map((pageText) => pageText.normalize('NFKC').replace(/\s+/g, ' ')) };
}

export const test = base.extend({
  app: [
    async ({ page, context, baseURL }, run) => {
      const faults = [];
      context.on(
        'console',
        (message) => message.type() === 'error' && faults.push(`${message.text()} ${message.location().url}`),
      );
      context.on('weberror', (error) => faults.push(error.error().stack));
      context.on('request', (request) => {
        const url = new URL(request.url());
        if (url.protocol !== 'data:' && url.origin !== baseURL) faults.push(`A request left the app: ${url}`);
      });
      await context.clock.install({ time: NOW });
      await context.addInitScript(() => {
        window.print = () => (window.top.printed = `<!DOCTYPE html>${document.documentElement.outerHTML}`);
        const { setItem } = Storage.prototype;
        Storage.prototype.setItem = function (key, value) {
          if (window.failWrites) throw new Error('The write failed');
          setItem.call(this, key, value);
        };
      });
      await run(drive(page));
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});
