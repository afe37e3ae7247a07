import { ABDOMEN, isoAgo, logOf, pump, sensor } from '@/test/support/logs';

import { expect, test } from './app';

const withLump = (place) =>
  logOf(
    [
      [pump, place, 5, 3, { problems: ['fellOff'] }],
      [pump, 'thigh-front-left', 3],
    ],
    { marks: [['lump', place, 3, null, { placementId: 'p0' }]] },
  );

async function moveTo(app, zoneId) {
  await app.id('detail-zone').click();
  await app.finish(app.id(`choose-${zoneId}`));
}

test('a lump stays on one spot when its zone is corrected, and takes a whole zone only when asked to', async ({
  app,
}) => {
  await app.open(withLump('arm-left/upper'), '/placement/p0');
  await moveTo(app, 'arm-right');
  await expect(app.id('close-up')).toBeInViewport({ ratio: 1 });
  await expect(app.id('marks-left')).toHaveText('Lump: Back of right arm, upper spot, noted 3 Jan.');
  await moveTo(app, 'chest-left');
  await moveTo(app, 'arm-left');
  await expect(app.id('spot-upper')).toBeChecked();

  await moveTo(app, 'chest-left');
  await app.id('detail-save').click();
  await app.finish(app.button('Choose a spot'));
  expect(await app.stored('skinMarks')).toMatchObject([{ zoneId: 'arm-left', spot: 'upper' }]);
  await app.id('detail-save').click();
  await app.finish(app.id('widen-save'));
  expect(await app.stored('skinMarks')).toMatchObject([{ zoneId: 'chest-left', spot: null }]);
});

test('deleting an entry with Reopen on takes back what was said about the one before', async ({
  app,
  page,
}) => {
  await app.open(withLump('arm-left'), '/placement/p1');
  await app.id('detail-delete').click();
  await expect(page.getByRole('switch', { name: 'Take back: fell off, lump' })).toBeChecked();
  await app.finish(app.id('delete-confirm'));
  expect([await app.stored(), await app.stored('skinMarks')]).toMatchObject([
    [{ removedAt: null, problems: [] }],
    [],
  ]);
});

test('deleting an entry keeps the mark that it left, unless that is asked for', async ({ app }) => {
  await app.open(withLump('arm-left'), '/placement/p0');
  await app.id('detail-delete').click();
  await app.finish(app.id('delete-confirm'));
  expect(await app.stored('skinMarks')).toMatchObject([{ kind: 'lump' }]);
});

test('History shows and finds the marks that an entry left, and an old entry gains and loses them', async ({
  app,
}) => {
  await app.open(withLump('arm-left'), '/history');
  await app.id('history-search').fill('lump');
  await expect(app.id('history-row')).toHaveText([/Fell off, lump/]);
  await app.id('history-row').click();
  for (const handle of ['skin-lump', 'skin-rash', 'detail-save']) await app.id(handle).click();
  await expect
    .poll(() => app.stored('skinMarks'))
    .toMatchObject([{ kind: 'rash', notedAt: isoAgo(3), placementId: 'p0' }]);
});

test('an old entry can be corrected to an archived device', async ({ app }) => {
  await app.open(
    logOf([[pump, 'arm-left', 9, 6]], { devices: [pump, { ...sensor, archived: true }] }),
    '/placement/p0',
  );
  await app.choose('Sensor, Archived');
  await app.id('detail-save').click();
  await expect.poll(() => app.stored()).toMatchObject([{ deviceTypeId: sensor.id }]);
});

test('a mark and a pause dated in the future are listed, and lead to their sheets', async ({ app }) => {
  await app.open(logOf([], { marks: [['lump', 'arm-left', -365]], pauses: [[ABDOMEN, -365]] }));
  await expect(app.id('future-notice')).toContainText('1 skin mark and 1 pause dated in the future');
  await app.button('Abdomen paused').click();
  await app.finish(app.id('pause-delete'));
  await app.id('future-mark').click();
  await expect(app.id('mark-save')).toBeVisible();
});

test('with Track spots on, Quick Log has the suggested spot however it was opened, and after Change', async ({
  app,
}) => {
  const only = ['abdomen-upper-left', 'abdomen-upper-right'];
  await app.open(
    logOf(
      only.map((zoneId, index) => [pump, `${zoneId}/upper-outer`, 9 - 3 * index, 6 - 3 * index]),
      { only, prefs: { trackSpots: true } },
    ),
  );
  const isChosen = async () => {
    await expect(app.id('spot-lower-inner')).toBeChecked();
    await expect(app.id('log-save')).toHaveText('Save');
  };
  await app.hold('abdomen-upper-left');
  await app.sheet.getByRole('button', { name: 'Log here' }).click();
  await isChosen();
  await app.finish(app.button('Cancel'));
  await app.zone('abdomen-upper-right').tap();
  await isChosen();
  await app.button('Change zone').click();
  await app.id('choose-abdomen-upper-left').click();
  await isChosen();
});

test('Quick Log says a mark once, and warns about a paused zone without forbidding it', async ({ app }) => {
  await app.open(logOf([], { marks: [['lump', 'chest-left', 3]], pauses: [[['chest-right'], 3, -27]] }));
  await app.zone('chest-left').tap();
  await expect(app.sheet.getByText(/Lump on the whole zone/)).toHaveCount(1);
  await app.finish(app.button('Cancel'));
  await expect(app.zone('chest-right')).toHaveAccessibleName(
    'Right upper chest, disabled, paused until 2 Feb',
  );
  await app.zone('chest-right').tap();
  await expect(app.id('log-warning')).toContainText('This zone is paused until 2 Feb');
  await app.finish(app.id('log-save'));
  expect(await app.stored()).toHaveLength(1);
});

test('unfolding a line moves the focus into it', async ({ app, page }) => {
  await app.open(logOf());
  await app.id('recommendation-log').click();
  await app.id('log-when').click({ trial: true });
  await app.id('log-when').press('Enter');
  await expect(page.getByRole('group', { name: 'Time' })).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('radio', { name: 'Now' })).toBeFocused();
});
