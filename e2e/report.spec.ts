import sharp from 'sharp';

import { simulateLog } from '@/bench/simulate';
import { ZONE_BY_ID, ZONES } from '@/lib/rules/zones';
import { heatPaint } from '@/lib/theme';
import { caseJson, caseLog, logOf, NOW, pump, sensor } from '@/test/support/logs';

import { expect, printToPdf, test } from './app';

const LIST_HEADINGS = 'Placed Removed Worn Device Zone Rest before';
const ROW =
  /(\d+ \w{3} \d{4}, \d+:\d\d [ap]m) (?:\d+ \w{3} \d{4}, \d+:\d\d [ap]m|still on) [\d.]+ (?:d|h|min) (?:Pump set|Sensor) ([A-Za-z -]+?) (?:\d+ d|first use)/g;

const inNewYork = new Intl.DateTimeFormat('en-US', {
  timeZone: 'America/New_York',
  dateStyle: 'medium',
  timeStyle: 'short',
});
const expectedRow = ({ placedAt, zoneId }) => [
  inNewYork
    .format(Date.parse(placedAt))
    .replace(
      /(\w+) (\d+), (\d+), (\S+)\s(\w+)/,
      (_, m, d, y, time, half) => `${d} ${m} ${y}, ${time} ${half.toLowerCase()}`,
    ),
  ZONE_BY_ID[zoneId].label,
];
const rowsIn = (pages) =>
  pages.slice(1).flatMap((text) => [...text.matchAll(ROW)].map(([, placed, zone]) => [placed, zone]));

/** WebKit prints 1.25 CSS pixels to the point: this is A4's width and Letter's height inside the margins. */
const TIGHTEST_PAGE = { width: 654, height: 900 };

async function expectOverviewToFit({ page, pages }) {
  expect(pages[0]).toContain('The log is self-reported');
  await page.setViewportSize(TIGHTEST_PAGE);
  expect((await page.locator('.overview').boundingBox()).height).toBeLessThan(TIGHTEST_PAGE.height - 15);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(TIGHTEST_PAGE.width);
}

for (const [name, { last90Days }] of Object.entries(caseJson('expected').cases)) {
  test(`the PDF for ${name} holds the score of Patterns, every zone and every placement`, async ({
    app,
    context,
  }) => {
    await app.open(caseLog(name), '/patterns');
    await expect(app.id('score')).toHaveText(String(last90Days.score));
    await app.id('export-open').click();
    const pdf = await printToPdf(context, await app.printedHtml());
    const { pages } = pdf;

    await expectOverviewToFit(pdf);
    expect(pages[0]).toContain(`${last90Days.score} of 100`);
    expect(pages[0].includes(`best possible score is ${last90Days.bestPossibleScore}`)).toBe(
      last90Days.bestPossibleScore < 95,
    );
    for (const { id, label } of ZONES)
      expect(pages[0]).toMatch(new RegExp(`${label}( \\(off\\))? ${last90Days.zones[id]?.count ?? 0} `));
    expect(rowsIn(pages)).toEqual(caseLog(name).placements.slice(-last90Days.placements).map(expectedRow));
    expect(pages.length).toBeLessThanOrEqual(3);
    expect(pages.at(-1)).toContain(`Page ${pages.length} of ${pages.length}`);
    for (const text of pages.slice(1)) expect(text).toContain(LIST_HEADINGS);
  });
}

test("one right front thigh placement shades that shape alone, at the page's left whatever the orientation", async ({
  app,
  context,
}) => {
  await app.open(logOf([[pump, 'thigh-front-right', 1]]), '/export');
  const { page, pages } = await printToPdf(context, await app.printedHtml());
  const shaded = page.locator(`[data-zone]:not([fill="${heatPaint[0].fill}"])`);
  await expect(shaded).toHaveAttribute('data-zone', 'thigh-front-right');
  const [shape, figure] = await Promise.all([
    shaded.boundingBox(),
    page.locator('figure').first().boundingBox(),
  ]);
  expect(shape.x + shape.width).toBeLessThan(figure.x + figure.width / 2);
  await expect(page.locator('figure').first()).toContainText('FrontRightLeft');
  expect(pages[0]).toContain('— of 100');
});

test('a range with no placement gives one honest page', async ({ app, page, context }) => {
  await app.open(logOf(), '/patterns');
  await expect(page.getByText('Not enough data in this range')).toBeVisible();
  await app.id('export-open').click();
  const { pages } = await printToPdf(context, await app.printedHtml());
  expect(pages).toEqual([expect.stringMatching(/— of 100.*No placement was logged in this range/)]);
});

test('250 placements with 500-character notes lose no row, and split none', async ({ app, context }) => {
  const log = simulateLog({
    count: 250,
    seed: 2,
    now: NOW,
    note: `BEGIN ${'sore and red '.repeat(37)}${'x'.repeat(9)} END`,
  });
  await app.open(log, '/export');
  await app.id('range-custom').click();
  await app.field('Start date').fill('2025-01-01');
  const pdf = await printToPdf(context, await app.printedHtml());

  await expectOverviewToFit(pdf);
  expect(rowsIn(pdf.pages)).toEqual(log.placements.map(expectedRow));
  for (const text of pdf.pages.slice(1)) {
    const rows = text.match(ROW).length;
    expect([text.match(/BEGIN/g).length, text.match(/END/g).length]).toEqual([rows, rows]);
  }
});

const HARD_NOTES = [
  '<b>bold</b> & <script>alert(1)</script>',
  '😀 ألم خفيف 轻微疼痛\nsecond line',
  'W'.repeat(500),
];

for (const paper of ['A4', 'Letter']) {
  for (const deviceCount of [2, 4]) {
    test(`on ${paper}, page one holds ${deviceCount} devices and every kind of fact, and text stays text`, async ({
      app,
      context,
    }) => {
      const devices = [pump, sensor, { ...pump, id: 'c' }, { ...sensor, id: 'd' }]
        .slice(0, deviceCount)
        .map((device, index) => ({ ...device, name: `<i>Extended wear set no. ${index}</i>` }));
      const placements = Array.from({ length: 30 }, (_, index) => [
        devices[index % deviceCount],
        ZONES[index < 11 ? index + 5 : 8 + (index % 3)].id,
        88 - index * 2,
        87 - index * 2,
        HARD_NOTES[index % 3],
      ]);
      const only = ZONES.filter((_, index) => index < 5 || index % 2).map(({ id }) => id);
      await app.open(logOf(placements, { devices, only }), '/export');
      await app.id('export-name').fill(`<u>${'Long Name '.repeat(5)}</u>`);
      await app.choose(paper);
      const html = await app.printedHtml();
      const pdf = await printToPdf(context, html);

      expect(html).toContain(`size: ${paper}`);
      await expectOverviewToFit(pdf);
      expect(pdf.pages[0]).toMatch(
        /<u>Long Name.*overused.*Not used.*Turned off.*Gaps in the log.*Zones with notes/,
      );
      expect(pdf.pages[1]).toContain('<b>bold</b> &');
      await expect(pdf.page.locator('script, u, td b:text("bold")')).toHaveCount(0);
      expect(await pdf.page.locator('.list .note').nth(1).innerText()).toBe(HARD_NOTES[1]);
    });
  }
}

test('Export opens with the range of Patterns, and remembers its options', async ({ app, page }) => {
  await app.open(caseLog('two-devices'), '/patterns');
  await app.id('range-30').click();
  await app.id('export-open').click();
  await expect(app.id('export-preview')).toContainText(/8 Dec 2026 – 6 Jan 2027.*61of 100/);
  await app.id('export-name').pressSequentially('A. B.');
  await page.getByRole('switch', { name: 'Include notes' }).click();
  await app.choose('A4');

  await page.reload();
  await expect(app.id('export-preview')).toContainText('A. B.');
  const html = await app.printedHtml();
  expect([html.includes('A. B.'), html.includes('size: A4'), html.includes('itchy')]).toEqual([
    true,
    true,
    false,
  ]);
});

test('a custom range that ends before it starts is refused', async ({ app, page }) => {
  await app.open(caseLog('two-devices'), '/patterns');
  await app.id('range-custom').click();
  await app.field('End date').fill('2026-10-08');
  await expect(page.getByText("The start can't be after the end")).toBeVisible();
  await app.field('Start date').fill('2026-07-11');
  await expect(app.id('score')).toHaveText('58');
});

test('the image is a sharp, opaque PNG that shows the heatmap', async ({ app }) => {
  await app.open(caseLog('two-devices'), '/export');
  const { name, bytes } = await app.download('export-image');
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
  expect(`#${data.subarray(pixel, pixel + 3).toString('hex')}`).toBe(heatPaint[5].fill.toLowerCase());
});
