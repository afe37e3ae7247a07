import { simulateLog } from '@/bench/simulate';
import { ZONE_BY_ID, ZONES } from '@/lib/rules/logbook/zones';
import { LIGHT } from '@/lib/theme';
import { caseJson, caseLog, logOf, NOW, pump, sensor } from '@/test/support/logs';
import { findingsIn, TABLES, timelineOf } from '@/test/support/reports';
import { WORKED_OUT } from '@/test/support/workedOut';

import { expect, printToPdf, test } from './app';

const LIST_HEADINGS = 'Placed Removed Worn Device Zone';
const ROW = new RegExp(
  String.raw`(\d+ \w{3} \d{4}, \d+:\d\d [ap]m) (?:\d+ \w{3} \d{4}, \d+:\d\d [ap]m|still on) [\d.]+ (?:d|h|min) (?:\D*?)(${ZONES.map(({ label }) => label).join('|')})`,
  'g',
);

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

/** WebKit prints only 1.25 CSS pixels to the point, and iOS prints without the stylesheet's zoom. */
const IN_WEBKIT = { A4: { width: 654, height: 962 }, Letter: { width: 675, height: 900 } };

async function expectOverviewToFit({ page, pages }, paper = 'Letter') {
  expect(pages[0]).toContain('The log is self-reported');
  await page.emulateMedia({ media: 'print' });
  await page.addStyleTag({ content: 'body { zoom: 1 !important }' });
  await page.setViewportSize(IN_WEBKIT[paper]);
  expect((await page.locator('.overview').boundingBox()).height).toBeLessThan(IN_WEBKIT[paper].height - 10);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(IN_WEBKIT[paper].width);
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
    for (const [id, { count }] of Object.entries(last90Days.zones))
      expect(pages[0]).toMatch(new RegExp(`${ZONE_BY_ID[id].label}( \\(\\w+\\))?( [A-Z])? ${count} `));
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
  const shaded = page.locator(`[data-name^=shape-]:not([fill="${LIGHT.heat[0].fill}"])`);
  await expect(shaded).toHaveAttribute('data-name', 'shape-thigh-front-right');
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
  expect(pages).toEqual([expect.stringMatching(/No placement was logged in this range/)]);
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
        { note: HARD_NOTES[index % 3], problems: index % 4 ? [] : ['blocked', 'highGlucose', 'bled'] },
      ]);
      const only = ZONES.filter((_, index) => index < 15).map(({ id }) => id);
      const marks = ZONES.slice(2, 8).map(({ id, spots }) => ['lump', `${id}/${spots[0].id}`, 40]);
      await app.open(logOf(placements, { devices, only, marks }), '/export');
      await app.id('export-options').click();
      await app.id('export-reference').fill('1 January 2016');
      await app.id('export-question').fill('Is this lump new? '.repeat(11));
      await app.id('export-name').fill(`<u>${'Long Name '.repeat(5)}</u>`);
      await app.choose(paper);
      await app.finish(app.id('export-options-done'));
      const html = await app.printedHtml();
      const pdf = await printToPdf(context, html);

      expect(html).toContain(`size: ${paper}`);
      await expectOverviewToFit(pdf, paper);
      expect(pdf.pages[0]).toMatch(
        /<u>Long Name.*1 January 2016.*Is this lump new.*Worth a look.*lump at the.*came off early.*Gaps in the log.*Zones with notes/i,
      );
      for (const { label } of ZONES.slice(0, 16)) expect(pdf.pages[0]).toContain(label);
      for (const { name } of devices) expect(pdf.pages[0]).toContain(name);
      expect(pdf.pages[1]).toContain('<b>bold</b> &');
      await expect(pdf.page.locator('script, u, td b:text("bold")')).toHaveCount(0);
      expect(await pdf.page.locator('.placements .note').nth(1).innerText()).toBe(HARD_NOTES[1]);
    });
  }
}

for (const [name, { findings, score, rows, timelines }] of Object.entries(WORKED_OUT)) {
  test(`the PDF for ${name} prints the findings, rows and timelines that were worked out`, async ({
    app,
    context,
  }) => {
    await app.open(caseLog(name), '/export');
    const html = await app.printedHtml();
    const { pages } = await printToPdf(context, html);
    // A line may break anywhere, so the pages are compared without their spaces.
    const bare = (text) => text.replace(/[\s|•]/g, '');
    expect(findingsIn(html.replaceAll('&nbsp;', ' '))).toEqual(findings);
    for (const text of [...findings, score, ...rows.devices, ...rows.zones.slice(1)])
      expect(bare(pages[0])).toContain(bare(text));
    for (const row of [...rows.marks, ...rows.placements])
      expect(bare(pages.slice(1).join(''))).toContain(bare(row));
    for (const [table, expected] of Object.entries(rows))
      expect(TABLES[table](html)).toEqual(expect.arrayContaining(expected));
    for (const [zone, layer, starts] of timelines) expect(timelineOf(html, zone, layer)).toEqual(starts);
  });
}

test('with all 26 zones in use, the least used move to page two and none is lost', async ({
  app,
  context,
}) => {
  const devices = [pump, sensor, { ...pump, id: 'c', name: 'C' }, { ...sensor, id: 'd', name: 'D' }];
  const placements = ZONES.map(({ id }, index) => [devices[index % 4], id, 80 - index * 3, 79 - index * 3]);
  const marks = ZONES.slice(0, 12).map(({ id }) => ['lump', id, 1]);
  await app.open(logOf(placements, { devices, marks, only: ZONES.map(({ id }) => id) }), '/export');
  const pdf = await printToPdf(context, await app.printedHtml());
  await expectOverviewToFit(pdf);
  for (const { label } of ZONES)
    expect(pdf.pages.slice(0, 2).join()).toMatch(new RegExp(`${label}( \\(\\w+\\))?( [A-Z])? 1 `));
});

test('a note of 120 short lines stays with its row, and leaves no page nearly empty', async ({
  app,
  context,
}) => {
  const note = Array.from({ length: 120 }, (_, line) => line).join('\n');
  await app.open(logOf([9, 6, 3].map((days) => [pump, 'arm-left', days, null, note])), '/export');
  const { pages } = await printToPdf(context, await app.printedHtml());
  expect(pages).toHaveLength(2);
  expect(pages[1].match(/\b119\b/g)).toHaveLength(3);
});
