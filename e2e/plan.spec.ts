import { AxeBuilder } from '@axe-core/playwright';

import { contentSize } from '@/lib/report/paper';
import { planPrintable } from '@/lib/report/plan/planPage';
import { ZONE_BY_ID, ZONES } from '@/lib/rules/logbook/zones';
import { forecastOf } from '@/lib/rules/sites/forecast';
import { ABDOMEN, caseJson, caseLog, locale, logOf, newYork, NOW, pump, sensor } from '@/test/support/logs';

import { expect, printToPdf, test } from './app';

async function printedPlan(app, page) {
  await app.id('plan-share').click();
  return (await page.waitForFunction(() => window.printed)).jsonValue();
}

test('the list, the figures, the page and the plan that is kept all have the same steps', async ({
  app,
  page,
  context,
}) => {
  const expected = caseJson('expected-plans').cases['rest-not-followed'].comingUp14Days;
  const labels = expected.map(({ zoneId }) => ZONE_BY_ID[zoneId].label);
  await app.open(caseLog('rest-not-followed'));
  await app.id('open-coming-up').click();
  await expect(app.id('plan-step')).toContainText(labels);
  await expect(app.id('plan-step').first()).toHaveAccessibleName(
    '1, Right outer thigh, upper spot, Thu 7 Jan, Pump set',
  );
  await expect(page.locator('[data-testid^=step-]')).toHaveCount(2 * expected.length);
  expect(
    (await new AxeBuilder({ page }).analyze()).violations.filter(({ impact }) =>
      ['serious', 'critical'].includes(impact),
    ),
  ).toEqual([]);
  expect(await app.stored('prefs')).not.toHaveProperty('sharedPlan');

  const html = await printedPlan(app, page);
  const { pages, page: printed } = await printToPdf(context, html);
  expect(await printed.title()).toBe('site-plan-2027-01-06-to-2027-01-20');
  expect(pages).toHaveLength(1);
  await expect(printed.locator('td b')).toHaveText(labels);
  for (const text of [
    'Simulated log',
    'On now: Pump set, left front thigh, lower spot. Sensor, back of right arm, upper spot.',
    'Keep off: Abdomen lower-left, upper outer spot (lump).',
    'Thu 7 Jan Pump set Right outer thigh, upper spot',
    'If needed Sensor Back of left arm, upper spot',
  ])
    expect(pages[0]).toContain(text);

  const prefs = await app.stored('prefs');
  expect(prefs.sharedPlan.steps).toEqual(expected.map(({ rested, spare, ...step }) => step));
  expect(prefs).not.toHaveProperty('pdfTimes');
});

test('each device in doubt is asked about in turn, before anything is shown', async ({ app, page }) => {
  await app.open(caseLog('back-from-camp'), '/coming-up');
  for (const name of ['Pod', 'Sensor']) {
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await expect(page.locator('[data-testid^=plan-]')).toHaveCount(0);
    await app.id('still-on-yes').click();
    await app.settled();
  }
  await expect(app.id('plan-step').first()).toContainText('Now');
});

test('it says what is left out, not rested or without a place, and holds no note', async ({ app, page }) => {
  const note = { note: 'private' };
  const log = logOf([[pump, 'arm-left', 1, null, note]], {
    only: ['arm-left', 'arm-right', 'chest-left'],
    marks: [['rash', 'arm-right', 2, -12, note]],
    pauses: [
      [['chest-left'], 2, null, note],
      [['arm-left'], 0.5, -3],
    ],
    prefs: {
      reportName: '<b>A',
      reportReference: 'private',
      reportQuestion: { text: 'private', typedAt: new Date(NOW).toISOString() },
    },
  });
  await app.open(log, '/coming-up');
  await app.id('plan-7').click();
  await expect(app.id('plan-left-out')).toHaveText('Not on, so left out: Sensor.');
  await expect(app.id('plan-step')).toContainText([
    /No zone is available/,
    /Back of left arm.*Not fully rested/,
    /If needed/,
  ]);

  const html = await printedPlan(app, page);
  expect(html).not.toContain('private');
  for (const text of [
    '&lt;b&gt;A',
    'No zone is available',
    'Not fully rested',
    'left out',
    'Back of right arm (rash, until 18 Jan)',
    'Left upper chest (paused)',
  ])
    expect(html).toContain(text);
});

test('with nothing on, it leads back to Body', async ({ app, page }) => {
  await app.open(logOf([[pump, 'arm-left', 5, 2]]), '/coming-up');
  await app.button('Back to Body').click();
  await expect(page).toHaveURL('/');
});

/** Twelve steps, with long names and a mark in each of the first zones. */
function busyLog(markCount, deviceCount) {
  const devices = Array.from({ length: deviceCount }, (_, index) => ({
    ...pump,
    id: `d${index}`,
    name: `Extended wear infusion set no${index}`,
    wearDays: deviceCount === 2 ? 3 : 14,
  }));
  const marks = ZONES.slice(0, markCount).map(({ id, spots }) => ['bruise', `${id}/${spots[0].id}`, 2, -40]);
  const on = devices.map((device, index) => [
    device,
    `${ZONES[index].id}/${ZONES[index].spots[1].id}`,
    device.wearDays - 0.5,
  ]);
  return logOf(on, {
    devices: [...devices, sensor],
    marks,
    only: ZONES.slice(0, 8).map(({ id }) => id),
    prefs: { trackSpots: true },
  });
}

for (const paper of ['a4', 'letter'])
  test(`twelve steps fit one ${paper} page in both engines, whatever is to be kept off`, async ({
    context,
  }) => {
    for (const [marks, devices] of [
      [0, 2],
      [4, 2],
      [4, 6],
      [26, 2],
      [26, 6],
    ]) {
      const forecast = forecastOf(busyLog(marks, devices), 14, NOW, newYork);
      expect(forecast.steps).toHaveLength(12);
      const { html } = planPrintable(forecast, { name: 'Wolfeschlegelstein '.repeat(3), paper }, locale);
      const { page, pages } = await printToPdf(context, html('stylesheet'));
      expect(pages).toHaveLength(1);

      await page.setContent(html('printer'));
      await page.emulateMedia({ media: 'print' });
      await page.setViewportSize(contentSize(paper));
      expect((await page.locator('.plan').boundingBox()).height).toBeLessThan(contentSize(paper).height - 10);
    }
  });

test('a longer plan goes on to a second page, with its headings and every step', async ({ context }) => {
  const daily = { ...pump, wearDays: 1 };
  const forecast = forecastOf(
    logOf([[daily, ABDOMEN[0], 0.5]], { devices: [daily], only: ABDOMEN }),
    28,
    NOW,
    newYork,
  );
  const { pages } = await printToPdf(
    context,
    planPrintable(forecast, { name: '', paper: 'letter' }, locale).html('stylesheet'),
  );
  expect(
    pages.map((text) => [text.includes('Due Device Where'), text.match(/Pump set Abdomen/g).length]),
  ).toEqual([
    [true, 12],
    [true, 17],
  ]);
  expect(pages[1]).toMatch(/see \d+ on the figure/);
});
