import * as fc from 'fast-check';

import { simulateLog } from '@/bench/simulate';
import { pageOneHtml, reportHtml } from '@/lib/report/document';
import { ZONE_BY_ID, ZONES } from '@/lib/rules/logbook/zones';
import { LIGHT } from '@/lib/theme';
import { crowdedLog } from '@/test/support/crowdedLog';
import { caseJson, caseLog, logOf, NOW, pump, sensor } from '@/test/support/logs';
import { randomLogs } from '@/test/support/randomLog';
import { findingsIn, reportOf, TABLES, timelineOf } from '@/test/support/reports';
import { WORKED_OUT } from '@/test/support/workedOut';

import { expect, printToPdf, test } from './app';

const RANGE_START = '2026-10-09T04:00:00.000Z';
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

/** `last` is the last thing that must be on page one. */
async function expectOverviewToFit({ page, pages }, paper = 'Letter', last = 'footer') {
  expect(pages[0]).toContain(last === 'footer' ? 'Left and right are the wearer' : 'Zones to pause');
  await page.emulateMedia({ media: 'print' });
  await page.addStyleTag({ content: 'body { zoom: 1 !important }' });
  await page.setViewportSize(IN_WEBKIT[paper]);
  const { y, height } = await page.locator(last).boundingBox();
  expect(y + height).toBeLessThan(IN_WEBKIT[paper].height - 10);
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
      expect(pages[0]).toMatch(new RegExp(`${ZONE_BY_ID[id].label}( \\(\\w+\\))?( ?[A-D])* ${count} `));
    expect(rowsIn(pages)).toEqual(
      caseLog(name)
        .placements.filter(({ removedAt }) => (removedAt ?? '~') > RANGE_START)
        .map(expectedRow),
    );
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

  await expectOverviewToFit(pdf, 'Letter', '.top');
  expect(rowsIn(pdf.pages)).toEqual(log.placements.map(expectedRow));
  for (const text of pdf.pages.filter((each) => each.includes(LIST_HEADINGS))) {
    const rows = text.match(ROW).length;
    expect([text.match(/BEGIN/g).length, text.match(/END/g).length]).toEqual([rows, rows]);
  }
});

const HARD_NOTES = [
  '<b>bold</b> & <script>alert(1)</script>',
  '😀 ألم خفيف 轻微疼痛\nsecond line',
  'W'.repeat(500),
];

async function printWith(app, context, paper, options = {}) {
  await app.id('export-options').click();
  for (const [name, text] of Object.entries(options)) await app.id(`export-${name}`).fill(text);
  await app.choose(paper);
  await app.finish(app.id('export-options-done'));
  const html = await app.printedHtml();
  expect(html).toContain(`size: ${paper}`);
  return printToPdf(context, html);
}

const LONGEST_OPTIONS = {
  reference: '1 January 2016',
  question: 'Is this lump new? '.repeat(11),
  name: `<u>${'Long Name '.repeat(5)}</u>`,
};

for (const paper of ['A4', 'Letter']) {
  test(`on ${paper}, page one holds all of a log with two devices, 16 zones and three letters`, async ({
    app,
    context,
  }) => {
    const log = caseLog('rest-not-followed');
    const zoneSettings = log.zoneSettings.map((setting) =>
      setting.zoneId.startsWith('chest') ? { ...setting, enabled: true } : setting,
    );
    await app.open({ ...log, zoneSettings }, '/export');
    const pdf = await printWith(app, context, paper, { name: 'A. B.', question: 'Is the lump smaller?' });
    await expectOverviewToFit(pdf, paper);
    for (const { label } of ZONES.slice(2, 16)) expect(pdf.pages[0]).toContain(label);
    expect(pdf.pages[0]).toContain('No use logged: upper chest (both).');
    expect(pdf.pages[0]).not.toContain('Marks and pauses');
    for (const text of pdf.pages.slice(1)) expect(text).toContain('A. B. · 9 Oct 2026 – 6 Jan 2027');
  });

  for (const lumpZones of [4, 12]) {
    test(`on ${paper}, page one keeps its figures, findings, score and visit box with 26 zones, 3 pauses and 12 lumps in ${lumpZones}`, async ({
      app,
      context,
    }) => {
      await app.open(crowdedLog(lumpZones), '/export');
      const pdf = await printWith(app, context, paper, LONGEST_OPTIONS);
      await expectOverviewToFit(pdf, paper, '.top');
      expect(pdf.pages[0].match(/better same worse gone/g)).toHaveLength(12);
      expect(pdf.pages[0]).toMatch(
        /<u>Long Name.*Is this lump new.*of 100.*Lump, worse.*Much is missing.*came off early/,
      );
      for (const { label } of ZONES)
        expect(pdf.pages.slice(0, 2).join()).toMatch(
          new RegExp(`${label}( \\(\\w+\\))?( ?[A-D])* \\d+ \\d+%`),
        );
      for (const text of pdf.pages)
        expect(
          text.replace(/<u>Long Name[^·]*· 1 January 2016 · 9 Oct.*|Page \d+ of \d+/g, '').trim(),
        ).not.toMatch(/(Marks and pauses|1 Jan|finished its rest\.|Remarks|Checks Used)$/);
    });
  }
}

test('on Letter, page one keeps its visit box for untidy logs with many marks and pauses', async ({
  page,
}) => {
  await page.emulateMedia({ media: 'print' });
  await page.setViewportSize(IN_WEBKIT.Letter);
  const bottoms = [];
  for (const log of fc.sample(randomLogs({ marks: 40, pauses: 8 }), { seed: 25, numRuns: 40 })) {
    await page.setContent(pageOneHtml(reportOf(log, { ...LONGEST_OPTIONS, paper: 'letter' }), 'printer'));
    const { y, height } = await page.locator('.visit').boundingBox();
    bottoms.push(Math.round(y + height));
  }
  expect(Math.max(...bottoms)).toBeLessThan(IN_WEBKIT.Letter.height - 10);
});

test('a zone table that does not fit starts on page one, and runs on under its headings', async ({
  app,
  context,
}) => {
  const placements = ZONES.map(({ id }, index) => [index % 2 ? pump : sensor, id, 80 - 3 * index]);
  const marks = ZONES.slice(2, 8).map(({ id }) => ['lump', id, 1]);
  await app.open(logOf(placements, { only: ZONES.map(({ id }) => id), marks }), '/export');
  const { pages } = await printToPdf(context, await app.printedHtml());
  expect(pages[0]).toContain('Left upper chest 1');
  expect(pages[1]).toMatch(/Zone Count Share.*Right calf 1.*Every placement/);
});

test("iOS's document names the wearer and the range on every page, and parts no table from its headings", async ({
  context,
}) => {
  const html = reportHtml(reportOf(crowdedLog(), { name: 'A. B.', paper: 'letter' }), 'printer');
  // As in WebKit: its page, and no `thead` that repeats.
  const { pages } = await printToPdf(
    context,
    `${html}<style>@page { size: 675px 900px; margin: 0 } thead { display: table-row-group }</style>`,
  );
  expect(pages[0]).toContain('Zones to pause');
  expect(pages[1]).toMatch(/Zone Count Share.*1 Nov.*Abdomen upper-left.*Right calf/);
  expect(pages.length).toBeGreaterThan(3);
  for (const text of pages.slice(1))
    expect(text).toMatch(
      /^A\. B\. · 9 Oct 2026 – 6 Jan 2027 (Zone Count|Marks and pauses|From Until|Every placement|Placed Removed)/,
    );
});

test("users' text stays text in the PDF", async ({ app, context }) => {
  const devices = [{ ...pump, name: '<i>Extended wear set no. 1</i>' }];
  const placements = HARD_NOTES.map((note, index) => [pump, 'arm-left', 9 - 3 * index, null, note]);
  await app.open(logOf(placements, { devices }), '/export');
  const pdf = await printWith(app, context, 'A4', { name: '"; } </style><u>A\\' });
  await expectOverviewToFit(pdf, 'A4');
  expect(pdf.pages[0]).toContain(devices[0].name);
  expect(pdf.pages[1]).toContain('<b>bold</b> &');
  expect(pdf.pages[1]).toContain('"; } </style><u>A\\ · 9 Oct 2026');
  await expect(pdf.page.locator('script, u, i, td b:text("bold")')).toHaveCount(0);
  expect(await pdf.page.locator('.placements .note').nth(1).innerText()).toBe(HARD_NOTES[1]);
});

for (const [name, { findings, summary, score, rows, timelines }] of Object.entries(WORKED_OUT)) {
  test(`the PDF for ${name} prints the findings, rows and timelines that were worked out`, async ({
    app,
    context,
  }) => {
    await app.open(caseLog(name), '/export');
    const html = await app.printedHtml();
    const { pages } = await printToPdf(context, html);
    // A line may break anywhere, so the pages are compared without their spaces.
    const bare = (text) => text.replace(/[\s|•]/g, '');
    expect(findingsIn(html)).toEqual(findings);
    for (const text of [...findings, score, ...Object.values(summary), ...rows.zones.slice(1)])
      expect(bare(pages[0])).toContain(bare(text));
    for (const row of [...rows.marks, ...rows.placements])
      expect(bare(pages.slice(1).join(''))).toContain(bare(row));
    for (const [table, expected] of Object.entries(rows))
      expect(TABLES[table](html)).toEqual(expect.arrayContaining(expected));
    for (const [zone, layer, starts] of timelines) expect(timelineOf(html, zone, layer)).toEqual(starts);
  });
}

const spaced = (text) => text.replace(/\s+/g, ' ');

test('Patterns and the image have the findings and the Summary of the PDF, without its notes', async ({
  app,
  page,
}) => {
  const { findings, summary } = WORKED_OUT['rest-not-followed'];
  const said = findings.map((text) => text.slice(2));
  const lines = Object.entries(summary).map(([label, text]) => `${label}: ${text.split(' “')[0]}`);
  await app.open(caseLog('rest-not-followed'), '/patterns');
  await expect(app.id('findings').getByTestId('finding')).toContainText(said);
  for (const line of lines) await expect(app.id('summary')).toContainText(line);
  expect((await app.id('findings').boundingBox()).y).toBeLessThan((await app.id('score').boundingBox()).y);

  await app.id('export-open').click();
  await app.id('show-image').click();
  const image = spaced(await app.id('export-preview').textContent());
  expect([...said, ...lines].filter((text) => !image.includes(text))).toEqual([]);
  await expect(page.getByText(/at the clinic|itchy/)).toHaveCount(0);
});

test('the image shows a 60-day gap, and not only three old bruises', async ({ app }) => {
  const marks = ZONES.slice(0, 3).map(({ id }) => ['bruise', id, 80, 70]);
  await app.open(
    logOf(
      [
        [pump, 'arm-left', 65, 62],
        [pump, 'arm-right', 2],
      ],
      { marks },
    ),
    '/export',
  );
  await app.id('show-image').click();
  await expect(app.id('export-preview')).toContainText(
    'Much is missing from the log of sets: 60 of 66 days.',
  );
});

test('on Patterns a lump opens its check, and a failing area opens Pause with its zones chosen', async ({
  app,
}) => {
  await app.open(caseLog('second-visit'), '/patterns');
  await app.id('finding').first().click();
  await app.id('check-better').click();
  await app.finish(app.id('check-save'));
  await expect(app.id('finding').first()).toContainText('Lump, better: abdomen lower-left.');

  await app.id('finding').last().click();
  await app.id('pause-save').click();
  await expect(app.id('summary')).toContainText('Front thighs paused');
});

test('without a score, Patterns has no findings that only say how little is logged', async ({
  app,
  page,
}) => {
  await app.open(logOf([[pump, 'arm-left', 1]]), '/patterns');
  await expect(page.getByText('Not enough data in this range')).toBeVisible();
  await expect(app.id('findings')).toHaveCount(0);
});

test('without a score, Patterns tells of a lump', async ({ app, page }) => {
  await app.open(logOf([[pump, 'arm-left', 1]], { marks: [['lump', 'arm-left', 5]] }), '/patterns');
  await expect(page.getByText('Not enough data in this range')).toBeVisible();
  await expect(app.id('findings')).toContainText('1 set went on it in this range');
});

test("a past range on Patterns has that time's marks, not today's", async ({ app, page }) => {
  const marks = [
    ['lump', 'chest-left', 60, 20],
    ['lump', 'chest-right', 5],
  ];
  await app.open(
    logOf(
      [60, 50].map((days) => [pump, 'arm-left', days]),
      { marks },
    ),
    '/patterns',
  );
  await app.id('range-custom').click();
  await app.field('End date').fill('2026-11-30');
  await expect(page.locator('[data-testid^=mark-chest]:visible')).toHaveAttribute(
    'data-testid',
    'mark-chest-left',
  );
});

test('the image has a line for each of 10 devices with long names', async ({ app }) => {
  const devices = Array.from({ length: 10 }, (_, index) => ({
    ...pump,
    id: `d${index}`,
    name: `Extended wear infusion set ${index}`,
  }));
  await app.open(
    logOf(
      devices.map((device) => [device, 'arm-left', 1]),
      { devices },
    ),
    '/export',
  );
  await app.id('show-image').click();
  await expect(app.id('export-preview').getByText(/^Extended wear infusion set \d: .*1 placed/)).toHaveCount(
    10,
  );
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
