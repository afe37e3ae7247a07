import { parse } from 'papaparse';
import sharp from 'sharp';

import { DAY } from '@/lib/rules/time/instants';
import { LIGHT } from '@/lib/theme';
import { caseLog, logOf, NOW, pump } from '@/test/support/logs';

import { expect, test } from './app';

test('Export opens with the range of Patterns, and remembers it and its options', async ({ app, page }) => {
  await app.open(caseLog('two-devices'), '/patterns');
  await app.id('range-30').click();
  await app.id('export-open').click();
  await app.id('export-options').click();
  await app.id('export-name').click();
  await app.id('export-name').pressSequentially('A. B.');
  await expect(app.id('export-name')).toHaveValue('A. B.');
  await app.id('export-question').fill('Is it a lump?');
  await app.choose('A4');
  await app.finish(app.id('export-options-done'));

  await page.reload();
  await expect(app.id('export-options')).toContainText('A. B.');
  const html = await app.printedHtml();
  for (const text of ['8 Dec 2026 – 6 Jan 2027', 'A. B.', 'size: A4', 'Is it a lump?'])
    expect(html).toContain(text);

  await page.clock.setSystemTime(NOW + 8 * DAY);
  await page.reload();
  expect(await app.printedHtml()).not.toContain('Is it a lump?');
});

test('what is typed in the options outlasts a reload while their sheet is open', async ({ app, page }) => {
  await app.open(caseLog('four-even'), '/export');
  await app.id('export-options').click();
  await app.id('export-name').click();
  await app.id('export-name').pressSequentially('A. B.');
  await expect(app.id('export-name')).toHaveValue('A. B.');
  expect(await app.stored('prefs')).not.toHaveProperty('reportName');
  await page.reload();
  await expect(app.id('export-options')).toContainText('A. B.');
});

test('what is included and page one are in sight, and a tap shows the whole document that is printed', async ({
  app,
  page,
  context,
}) => {
  await page.setViewportSize({ width: 390, height: 763 });
  await app.open(caseLog('failing-sites'), '/export');
  for (const handle of ['export-options', 'preview-pdf', 'export-csv'])
    await expect(app.id(handle)).toBeInViewport({ ratio: 1 });
  const printed = await context.newPage();
  await printed.setContent(await app.printedHtml());
  const markup = (root, selector) => root.locator(selector).innerHTML();

  expect(await markup(app.id('report-page-one').contentFrame(), '.overview')).toBe(
    await markup(printed, '.overview'),
  );
  await app.id('preview-pdf').click();
  expect(await markup(app.id('report-document').contentFrame(), 'body')).toBe(await markup(printed, 'body'));
});

test('the spreadsheet holds the range, and with notes off no output has one', async ({ app, page }) => {
  const log = logOf(
    [
      [pump, 'arm-left', 200, 197],
      [pump, 'arm-right', 91, 88, 'private'],
      [pump, 'chest-left/upper-inner', 5, 2, '=private, "very"'],
    ],
    {
      marks: [['lump', 'arm-left', 9, null, { note: 'private' }]],
      pauses: [[['arm-right'], 9, null, { note: 'private' }]],
    },
  );
  await app.open(log, '/export');
  const { name, bytes } = await app.download('export-csv');
  expect(name).toBe('site-rotation-2026-10-09-to-2027-01-06.csv');
  const { data } = parse(bytes.toString(), { header: true, skipEmptyLines: true });
  expect(data.map(Object.values)).toEqual([
    expect.arrayContaining(['Left upper chest', `'=private, "very"`]),
  ]);
  await expect(app.id('export-options')).toContainText('4 notes in the PDF, 1 in the spreadsheet');
  expect((await app.printedHtml()).match(/private/g)).toHaveLength(5);

  await app.id('export-options').click();
  await page.getByRole('switch', { name: 'Include notes' }).click();
  await app.finish(app.id('export-options-done'));
  expect(`${await app.printedHtml()}${(await app.download('export-csv')).bytes}`).not.toContain('private');
  for (const [button, preview] of [
    ['show-image', 'export-preview'],
    ['show-text', 'text-preview'],
  ]) {
    await app.id(button).click();
    await expect(app.id(preview)).not.toContainText('private');
  }
});

test('a report shared a while ago starts a range of its own', async ({ app, page }) => {
  await app.open(caseLog('two-devices'), '/export');
  await app.printedHtml();
  await expect.poll(() => app.stored('prefs')).toHaveProperty('pdfTimes');
  await page.clock.setSystemTime(NOW + 40 * DAY);
  await page.reload();
  await app.choose('Since 6 Jan');
  expect((await app.download('export-csv')).name).toBe('site-rotation-2027-01-06-to-2027-02-15.csv');
});

test("the last visit's date can be chosen after a trial print", async ({ app, page }) => {
  await app.open(caseLog('two-devices'), '/export');
  for (const [index, days] of [90, 100, 100].entries()) {
    await app.printedHtml();
    await expect.poll(async () => (await app.stored('prefs')).pdfTimes).toHaveLength(index + 1);
    await page.clock.setSystemTime(NOW + days * DAY);
    await page.reload();
  }
  await app.choose('Since 6 Apr');
  await app.choose('Since 6 Jan');
  await expect(app.id('range-custom')).toBeChecked();
  expect((await app.download('export-csv')).name).toBe('site-rotation-2027-01-06-to-2027-04-16.csv');
});

test('the text is shown and copied, and a refusal offers Retry', async ({ app, page, context }) => {
  await page.setViewportSize({ width: 360, height: 560 });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open(caseLog('second-visit'), '/export');
  await page.evaluate(() => {
    navigator.clipboard.writeText = () => Promise.reject(new DOMException('Denied', 'NotAllowedError'));
  });
  await app.id('export-text').click();
  await expect(app.id('text-preview')).toContainText(/lump/i);
  await expect(app.id('show-text')).toBeInViewport();
  await expect(app.id('export-error')).toContainText("The browser didn't allow copying");
  await expect(app.id('toast')).toHaveCount(0);

  await page.evaluate(() => delete navigator.clipboard.writeText);
  await expect(app.id('export-text')).toBeEnabled();
  await app.id('export-retry').click();
  await expect(app.id('toast')).toContainText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    await app.id('text-preview').textContent(),
  );
});

test('while a device is in doubt, Export says that the log may be behind and leads to catching up', async ({
  app,
}) => {
  await app.open(logOf([[pump, 'arm-left', 5]]), '/export');
  await app.id('range-custom').click();
  await app.field('End date').fill('2027-01-03');
  await expect(app.id('export-behind')).toHaveCount(0);
  await app.id('range-30').click();
  await expect(app.id('export-behind')).toContainText(/The log may be behind.*Pump set was due 4.Jan/);
  await app.id('export-behind').click();
  await app.id('choose-chest-left').click();
  await app.finish(app.id('catch-up-save'));
  await expect(app.id('export-behind')).toHaveCount(0);
});

test('a double tap makes one file', async ({ app, page }) => {
  await app.open(caseLog('four-even'), '/export');
  const files = [];
  page.on('download', (file) => files.push(file.suggestedFilename().split('.').pop()));
  await app.id('export-csv').evaluate(async (button) => {
    button.click();
    await new Promise((resolve) => setTimeout(resolve, 250));
    button.click();
  });
  // Downloads arrive in order, so a second spreadsheet would come before the image.
  await app.id('export-image').click();
  await expect.poll(() => files).toContain('png');
  expect(files).toEqual(['csv', 'png']);
});

test('a lump that is due a check can be checked before the report is made', async ({ app }) => {
  const marks = [
    ['lump', 'arm-right/upper', 40],
    ['lump', 'chest-left', 35],
    ['lump', 'chest-right', 29],
  ];
  await app.open(logOf([[pump, 'arm-left', 2]], { marks }), '/export');
  for (const text of [
    /2 lumps are due a check.*Back of right arm/,
    /A lump is due a check.*Left upper chest/,
  ]) {
    await expect(app.id('export-check')).toHaveText(text);
    await app.id('export-check').click();
    await app.id('check-better').click();
    await app.finish(app.id('check-save'));
  }
  await expect(app.id('export-check')).toHaveCount(0);
  expect(await app.printedHtml()).toMatch(/better on 6.Jan/);
});

test('custom dates outlast a preset, an end after today means today, and wrong ones block the export', async ({
  app,
  page,
}) => {
  await app.open(caseLog('two-devices'), '/export');
  await app.id('range-custom').click();
  await app.field('End date').fill('2026-11-06');
  await app.id('range-30').click();
  await app.id('range-custom').click();
  await expect(page.getByText('This range ended 61 days ago.')).toBeVisible();

  await app.field('End date').fill('2027-03-01');
  await expect(page.getByText('so the range ends today')).toBeVisible();
  expect((await app.download('export-csv')).name).toBe('site-rotation-2026-10-09-to-2027-01-06.csv');

  await app.field('End date').fill('2026-10-08');
  await expect(app.id('export-obstacle')).toContainText("The start can't be after the end");
  for (const kind of ['pdf', 'image', 'csv', 'text']) await expect(app.id(`export-${kind}`)).toBeDisabled();
});

test("wrong dates give no score on Patterns, and block History's filter", async ({ app, page }) => {
  await app.open(caseLog('two-devices'), '/patterns');
  await app.id('range-custom').click();
  await app.field('End date').fill('2026-10-08');
  await expect(page.getByText("The start can't be after the end")).toBeVisible();
  await expect(app.id('score')).toHaveCount(0);
  await app.field('Start date').fill('2026-07-11');
  await expect(app.id('score')).toHaveText('58');

  await app.tab('History');
  await app.id('history-filter').click();
  await app.sheet.getByRole('switch', { name: 'Between dates' }).click();
  await app.sheet.getByLabel('End date').fill('2026-10-08');
  await app.button('Show placements').click();
  await expect(app.id('toast')).toContainText("The start can't be after the end");
  await expect(app.sheet).toHaveAttribute('aria-modal', 'true');
});

test('Patterns shows the marks in force, and its table holds its columns at 320 points', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.open(caseLog('failing-sites'), '/patterns');
  await expect(page.locator('[data-testid^=mark-]:visible')).toHaveAttribute(
    'data-testid',
    'mark-abdomen-lower-left',
  );
  const rightEdges = await app
    .id('zone-table')
    .getByRole('group')
    .evaluateAll((rows) =>
      rows.map((row) =>
        [...row.children].map((cell) => Math.round(cell.getBoundingClientRect().right)).join(),
      ),
    );
  expect(rightEdges.length).toBeGreaterThan(16);
  expect(new Set(rightEdges).size).toBe(1);
});

test('the image is a sharp, opaque PNG that has its fonts and the heatmap, light even in the dark', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.open(caseLog('two-devices'), '/export');
  await app.id('export-image').waitFor();
  await page.context().setOffline(true);
  const drawn = page.evaluate(
    () =>
      new Promise((resolve) => {
        const { drawImage } = CanvasRenderingContext2D.prototype;
        CanvasRenderingContext2D.prototype.drawImage = function (image, ...box) {
          resolve(decodeURIComponent(image.src));
          drawImage.call(this, image, ...box);
        };
      }),
  );
  const { name, bytes } = await app.download('export-image');
  expect((await drawn).match(/@font-face {[^}]*Inter[^}]*url\("?data:/g)).toHaveLength(2);
  expect(name).toBe('site-rotation-2026-10-09-to-2027-01-06.png');
  expect((await sharp(bytes).stats()).isOpaque).toBe(true);
  const { data, info } = await sharp(bytes).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  expect(info.width).toBeGreaterThan(1200);

  const [card, shape] = await Promise.all([
    app.id('export-preview').boundingBox(),
    app.id('export-preview').getByTestId('shape-abdomen-lower-left').boundingBox(),
  ]);
  const scale = info.width / card.width;
  const [x, y] = [shape.x + shape.width * 0.5 - card.x, shape.y + shape.height * 0.15 - card.y].map((value) =>
    Math.round(value * scale),
  );
  const pixel = (y * info.width + x) * 3;
  expect(`#${data.subarray(pixel, pixel + 3).toString('hex')}`).toBe(LIGHT.heat[5].fill.toLowerCase());
});
