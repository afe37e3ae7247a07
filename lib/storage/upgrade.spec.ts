import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';

import { simulateLog } from '@/bench/simulate';
import { COLLECTIONS, LIST_NAMES } from '@/lib/rules/logbook/collections';
import { prefsSchema } from '@/lib/rules/logbook/records';
import { availabilityAt } from '@/lib/rules/skin/availability';
import { summarize } from '@/lib/rules/stats/summary';
import { daysEndingOn } from '@/lib/rules/time/calendar';
import { firstFormatValues } from '@/test/support/firstFormat';
import { launch, launchWith, relaunch } from '@/test/support/launch';
import { ABDOMEN, ago, fileOf, isoAgo, logOf, newYork, NOW, pump, sensor, TODAY } from '@/test/support/logs';

import { openBackup, writeBackup } from './backup';
import { FORMAT_1 } from './format';
import { settledValues } from './journal';
import { createMemoryStore } from './memoryStore';

const fixture = (name) => readFileSync(`test/stored/${name}.json`, 'utf8');
const storeOf = (release) => createMemoryStore(Object.entries(JSON.parse(fixture(`${release}-keys`))));
const asBackup = (log, version) =>
  openBackup(fileOf(JSON.stringify({ ...JSON.parse(writeBackup(log, NOW)), version }))).then(
    ({ logbook }) => logbook,
  );
const scores = (log) =>
  [30, 90, 365].map((days) => summarize(log, daysEndingOn(TODAY, days), newYork, NOW).score.value);

describe.each([
  ['1.0.0', 261, [63, 75, 75]],
  ['1.1.0', 261, [72, 75, 81]],
  ['1.2.0', 263, [85, 89, 84]],
])('what release %s stored', (release, count, released) => {
  const {
    deviceTypes,
    zoneSettings,
    placements,
    prefs,
    skinMarks = [],
    pauses = [],
    earlierZones = [],
  } = JSON.parse(fixture(`${release}-backup`));

  test('opens and restores whole, with the scores that it gave', async () => {
    const { logbook, now } = (await launch(storeOf(release), () => 0)).state();
    expect(logbook).toMatchObject({ deviceTypes, placements, prefs, skinMarks, pauses, earlierZones });
    expect(logbook.zoneSettings.slice(0, zoneSettings.length)).toEqual(zoneSettings);
    expect([placements.length, now, scores(logbook)]).toEqual([count, NOW, released]);
    expect((await openBackup(fileOf(fixture(`${release}-backup`)))).logbook).toEqual(logbook);
  });
});

test('the latest fixture gives every field a value, so that no later release can drop one unseen', () => {
  const backup = JSON.parse(fixture('1.2.0-backup'));
  const unused = (schema, records) =>
    Object.keys(schema.entries).filter((key) => !records.some((record) => String(record[key] || '')));
  expect(LIST_NAMES.flatMap((name) => unused(COLLECTIONS[name].schema, backup[name]))).toEqual([]);
  expect(Object.keys(backup.prefs).sort()).toEqual(Object.keys(prefsSchema.entries).sort());
});

/** With a mark that was cleared by hand, so that the upgrade has a record to rewrite. */
function secondFormatStore() {
  const store = storeOf('1.1.0');
  const [first, ...others] = JSON.parse(store.values.get('skinMarks.v1'));
  store.values.set(
    'skinMarks.v1',
    JSON.stringify([{ ...first, avoidUntil: isoAgo(0), updatedAt: isoAgo(0) }, ...others]),
  );
  return store;
}

test.each(
  [
    ['1.0.0', () => storeOf('1.0.0')],
    ['1.1.0', secondFormatStore],
  ].flatMap(([release, oldStore]) => [
    [release, 'fails once', 1, oldStore],
    [release, 'is cut off', Infinity, oldStore],
  ]),
)(
  'an upgrade from %s that %s at each write leaves the old format or the new, whole',
  async (_, __, count, oldStore) => {
    const first = oldStore().values;
    const upgraded = await launch(oldStore());
    const data = (values) =>
      new Map([...settledValues(values)].filter(([key]) => !/^(zones|clock)\./.test(key)));
    const found = new Set();
    for (let step = 0; ; step += 1) {
      const storage = oldStore();
      storage.failWrites({ after: step, count });
      const app = await launch(storage);
      if (storage.failedWrites === 0) break;
      expect(app.state().logbook).toEqual(upgraded.state().logbook);

      const isUpgraded = data(storage.values).get('format.v1') !== first.get('format.v1');
      found.add(isUpgraded);
      expect(data(storage.values)).toEqual(data(isUpgraded ? upgraded.storage.values : first));
      expect((await relaunch(app)).storage.values).toEqual(upgraded.storage.values);

      // The next save finishes it.
      storage.failWrites({ count: 0 });
      await app.actions.updatePrefs({ trackSpots: true });
      expect(JSON.parse(storage.values.get('format.v1')).version).toBe(3);
      expect((await relaunch(app)).state().logbook).toEqual(app.state().logbook);
    }
    expect(found).toEqual(new Set([false, true]));
  },
);

test('a 1.0.0 store with a committed but unfinished journal opens with that change in it', async () => {
  const storage = storeOf('1.0.0');
  const page = JSON.parse(storage.values.get('placements.v1.1'));
  page.at(-1).note = 'committed';
  storage.values.set('placements.v1.1.tmp', JSON.stringify(page));
  storage.values.set('journal.v1', JSON.stringify({ 'placements.v1.1': JSON.stringify(page).length }));
  expect((await relaunch(await launch(storage))).state().logbook.placements.at(-1)).toMatchObject({
    note: 'committed',
    restDays: 21,
  });
});

test('the plan that an upgrade gives is stored, so later settings do not move it', async () => {
  const app = await launch(createMemoryStore(firstFormatValues(logOf([[pump, 'arm-left', 5, 2]]))));
  app.storage.values.set('deviceTypes.v1', JSON.stringify([{ ...pump, restDays: 21 }]));
  expect((await relaunch(app)).state().logbook.placements[0].restDays).toBe(14);
});

describe("the lines that 1.0.0's chips wrote", () => {
  const log = logOf([
    [pump, 'arm-left', 30, 27, 'Fell off\r\nLump\nSore\nBled\nItchy'],
    [pump, 'arm-left', 20, 17, 'Lump'],
    [pump, 'arm-right', 9, 6, 'Bled a lot\nlump\nNo Lump'],
    [sensor, 'chest-left', 1, null, 'Lump\nSore'],
  ]);

  test('become problems and marks, alike at launch and on restore, and only once', async () => {
    const app = await launch(createMemoryStore(firstFormatValues(log)));
    const { logbook } = app.state();
    expect(logbook.placements.map(({ problems }) => problems)).toEqual([
      ['fellOff', 'painful', 'bled'],
      [],
      [],
      [],
    ]);
    expect(logbook.placements.map(({ note }) => note)).toEqual(log.placements.map(({ note }) => note));
    expect(
      logbook.skinMarks.map((mark) => [mark.placementId, ago(mark.notedAt), ago(mark.avoidUntil)]),
    ).toEqual([
      ['p0', 27, 20],
      ['p1', 17, null],
    ]);
    expect([await asBackup(log, 1), (await relaunch(app)).state().logbook]).toEqual([logbook, logbook]);
  });

  const fromFirstFormat = async (logbook) =>
    (await launch(createMemoryStore(firstFormatValues(logbook)))).state().logbook;

  test('close no zone that has been used since, and leave its score alone', async () => {
    const rows = (note) =>
      Array.from({ length: 80 }, (_, index) => [
        pump,
        ABDOMEN[index % 4],
        480 - 6 * index,
        477 - 6 * index,
        index < 4 || index === 76 ? note : '',
      ]);
    const [lumpy, plain] = await Promise.all(
      ['Lump', ''].map((note) => fromFirstFormat(logOf(rows(note), { only: ABDOMEN }))),
    );
    expect(lumpy.skinMarks).toHaveLength(5);
    expect(availabilityAt(lumpy, NOW).flatMap(({ marks }) => marks)).toMatchObject([
      { kind: 'lump', placementId: 'p76' },
    ]);
    expect(scores(lumpy).slice(1)).toEqual(scores(plain).slice(1));
  });

  test('end at a start after the removal, by any device, and not at one before or with it', async () => {
    const { skinMarks } = await fromFirstFormat(
      logOf([
        [sensor, 'arm-left', 30, 20, 'Lump'],
        [pump, 'arm-left', 25, 20],
        [pump, 'arm-left', 20, 17],
        [pump, 'arm-right', 17, 14],
        [pump, 'arm-left', 9, 6],
        [pump, 'arm-left', 6],
      ]),
    );
    expect(skinMarks.map(({ avoidUntil }) => ago(avoidUntil))).toEqual([9]);
  });

  test('make no more marks than a backup may hold, and keep the latest', async () => {
    const upgraded = await fromFirstFormat(simulateLog({ count: 2100, seed: 1, now: NOW, note: 'Lump' }));
    const marked = new Set(upgraded.skinMarks.map(({ placementId }) => placementId));
    expect(
      upgraded.placements
        .filter(({ removedAt }) => removedAt)
        .slice(-2000)
        .map(({ id }) => marked.has(id)),
    ).toEqual(Array(2000).fill(true));
    expect((await openBackup(fileOf(writeBackup(upgraded, NOW)))).logbook.skinMarks).toHaveLength(2000);
  });

  test('are only text in format 2', async () => {
    expect(await asBackup(log, 2)).toEqual(log);
  });
});

test('a mark that format 2 cleared by hand was found gone then, and no other was', async () => {
  const log = logOf([], {
    marks: [
      ['lump', 'arm-left', 9, 0],
      ['rash', 'arm-left', 20, 6],
      ['lump', 'arm-right', 9],
    ],
  });
  const [cleared, ...others] = log.skinMarks;
  expect((await asBackup(log, 2)).skinMarks).toEqual([
    { ...cleared, checks: [{ at: isoAgo(0), change: 'gone', sizeMm: null }] },
    ...others,
  ]);
  expect(await asBackup(log, 3)).toEqual(log);
});

test('devices of 1.0.0 that share a name are told apart', async () => {
  const app = await launch(
    createMemoryStore(firstFormatValues(logOf([], { devices: [sensor, { ...sensor, id: 'twin' }] }))),
  );
  expect(app.state().logbook.deviceTypes.map(({ name }) => name)).toEqual(['Sensor', 'Sensor 2']);
});

test('a list that the stored format does not name is empty, and is then stored', async () => {
  const { storage } = await launchWith(logOf([[pump, 'arm-left', 1]]));
  storage.values.delete('skinMarks.v1');
  storage.values.set('format.v1', JSON.stringify({ ...FORMAT_1, version: 2 }));
  const app = await relaunch({ storage });
  expect([app.state().phase, app.storage.values.get('skinMarks.v1')]).toEqual(['ready', '[]']);
});

test.each([
  ['stored', { 'format.v1': '{"version":4}', 'journal.v1': 'of a new kind', 'placements.v1.tmp': '[]' }],
  ['committed', { 'format.v1.tmp': '{"version":4}', 'journal.v1': '{"format.v1":13}' }],
])('data that a newer version has %s is left untouched', async (_, keys) => {
  const values = new Map([...(await launchWith(logOf())).storage.values, ...Object.entries(keys)]);
  const app = await launch(createMemoryStore(values), () => NOW + 1);
  await expect(app.actions.addDevice(pump)).rejects.toThrow('nothing can be saved');
  app.session.tick();
  await app.idle();
  expect([app.state().phase, app.storage.values]).toEqual(['newer', values]);
  expect(app.state().damage).toContain('newer version');
});
