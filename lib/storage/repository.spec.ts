import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { describe, expect, test, vi } from 'vitest';

import { DATABASE_SIZE_MB } from '@/app.config';
import { simulateLog } from '@/bench/simulate';
import { EMPTY_LOGBOOK } from '@/lib/rules/logbook/collections';
import { ZONES } from '@/lib/rules/logbook/zones';
import { firstFormatValues } from '@/test/support/firstFormat';
import { launch, launchWith, relaunch } from '@/test/support/launch';
import { caseLog, entryAt, logOf, NOW, pump } from '@/test/support/logs';

import { createMemoryStore } from './memoryStore';

/** Android takes a value of any size but reads back 2 MB at most, and each platform caps the total. */
function limitedStore(capacity, error = new Error('database or disk is full'), initial = []) {
  const store = createMemoryStore(initial);
  const { setItem, multiGet } = store;
  const sizes = new Map([...initial].map(([key, value]) => [key, Buffer.byteLength(value)]));
  store.setItem = async (key, value) => {
    const others = [...store.values.keys()].reduce(
      (total, other) => total + (other === key ? 0 : sizes.get(other)),
      0,
    );
    if (others + Buffer.byteLength(value) > capacity) throw error;
    sizes.set(key, Buffer.byteLength(value));
    await setItem(key, value);
  };
  store.multiGet = async (keys) => {
    if (keys.some((key) => sizes.get(key) > 2e6)) throw new Error('Row too big to fit into CursorWindow');
    return multiGet(keys);
  };
  return store;
}

const QUOTA = new DOMException('', 'QuotaExceededError');

const nextEntry = (log) => ({ entry: entryAt(0, { deviceTypeId: log.deviceTypes[0].id }) });

describe("within Android's limits", () => {
  test.each([
    [20_000 - 1, undefined],
    [3000, '痛'.repeat(500)],
    [20_000 - 1, '😀'.repeat(500)],
  ])('%i placements are restored over as many, added to and loaded', async (count, note) => {
    const app = await launch(limitedStore(DATABASE_SIZE_MB * 2 ** 20));
    await app.actions.restore(simulateLog({ count, seed: 1, now: NOW, note }));
    await app.actions.restore(simulateLog({ count, seed: 2, now: NOW, note }));
    await app.actions.saveEntry(nextEntry(app.state().logbook));

    const { logbook } = (await launch(app.storage)).state();
    expect(logbook.placements).toHaveLength(count + 1);
    expect(isDeepStrictEqual(logbook, app.state().logbook)).toBe(true);
  });
});

test('a new placement writes only the last page, however long the log is', async () => {
  const app = await launchWith(simulateLog({ count: 1600, seed: 1, now: NOW }));
  const setItem = vi.spyOn(app.storage, 'setItem');
  await app.actions.saveEntry(nextEntry(app.state().logbook));
  const pages = setItem.mock.calls.map(([key]) => key).filter((key) => !/^(journal|clock)/.test(key));
  expect(pages).toEqual(['placements.v1.6.tmp', 'placements.v1.6']);
});

test("whatever a browser's quota, a restore either fits or is refused with that reason, and the log stays usable", async () => {
  const outcomes = new Set();
  for (let capacity = 150_000; capacity < 450_000; capacity += 20_000) {
    const app = await launch(limitedStore(capacity, QUOTA));
    const refusal = await app.actions
      .restore(simulateLog({ count: 600, seed: 1, now: NOW }))
      .catch((error) => error.message);
    outcomes.add(refusal);
    expect((await relaunch(app)).state().logbook.placements).toHaveLength(refusal ? 0 : 600);
    await app.session.replace(null);
    expect(app.storage.values.size).toBe(0);
  }
  expect([...outcomes]).toEqual([expect.stringContaining('a browser stores about 5 MB'), undefined]);
});

const bytesIn = (values) => Buffer.byteLength([...values.values()].join(''));

test('a save that storage has room to commit, it has room to finish', async () => {
  const log = simulateLog({ count: 100, seed: 1, now: NOW });
  const { values } = (await launchWith(log)).storage;
  const page = values.get('placements.v1').length;
  const outcomes = new Set();
  for (let room = page; room < 2 * page + 2000; room += room < page + 2000 ? 100 : 1000) {
    const app = await launch(limitedStore(bytesIn(values) + room, QUOTA, values));
    outcomes.add(
      await app.actions.saveEntry(nextEntry(log)).then(
        () => 'saved',
        ({ message }) => message,
      ),
    );
    expect([...app.storage.values.keys()].filter((key) => /tmp|journal/.test(key))).toEqual([]);
  }
  expect([...outcomes]).toEqual([
    expect.stringContaining("This browser's storage is too full to save."),
    'saved',
  ]);
});

test('a browser too full for an upgrade opens the log, keeps it, and says so at launch and at each save', async () => {
  const log = simulateLog({ count: 600, seed: 1, now: NOW });
  const values = firstFormatValues(log);
  const app = await launch(limitedStore(2 * bytesIn(values), QUOTA, values));
  expect(app.state()).toMatchObject({ phase: 'ready', warning: expect.stringContaining('too full to save') });
  await expect(app.actions.saveEntry(nextEntry(log))).rejects.toThrow('too full to save');
  const roomy = (await relaunch(app)).state();
  expect([roomy.logbook, roomy.warning]).toEqual([app.state().logbook, undefined]);
});

describe('damaged storage', () => {
  test.each([
    ['placements.v1', '[{"id"', '"placements.v1" is not readable.'],
    ['placements.v1.1', undefined, '"placements.v1.1" is missing.'],
    ['placements.v1.2', undefined, '"placements.v1.2" is missing.'],
    ['placements.v1', '[]', '"placements.v1" has lost records.'],
    ['deviceTypes.v1', undefined, '"deviceTypes.v1" is missing.'],
    ['deviceTypes.v1', '[]', 'has an unknown device type'],
    ['placements.v1.2', '{}', '"placements.v1.2" is not a page of records.'],
    ['placements.v1.2', JSON.stringify(Array(251).fill(0)), '"placements.v1.2" is not a page of records.'],
    ['skinMarks.v1', undefined, '"skinMarks.v1" is missing.'],
    ['pauses.v1', undefined, '"pauses.v1" is missing.'],
    ['earlierZones.v1', '[{}]', 'Earlier zone list 1: until is missing.'],
    ['format.v1', undefined, '"format.v1" is missing or not readable.'],
    ['format.v1', '{"version":2}', '"format.v1" is missing or not readable.'],
    ['prefs.v1', '{}', 'prefs.orientation is missing.'],
    ['journal.v1', '{', '"journal.v1" is not readable.'],
    ['journal.v1', '{"placements.v1":12}', 'The last change to "placements.v1" is missing.'],
  ])('%s as %s blocks writes, and can be exported, restored over or erased', async (key, value, damage) => {
    const { storage } = await launchWith(simulateLog({ count: 600, seed: 1, now: NOW }));
    if (value === undefined) storage.values.delete(key);
    else storage.values.set(key, value);

    const app = await relaunch({ storage });
    expect(app.state()).toMatchObject({ phase: 'damaged', damage: expect.stringContaining(damage) });
    await expect(app.actions.addDevice(pump)).rejects.toThrow('nothing can be saved');
    app.session.tick();
    expect(await app.session.readRaw()).toEqual(Object.fromEntries(storage.values));

    await app.actions.restore(caseLog('four-even'));
    expect((await relaunch(app)).state().logbook).toEqual(caseLog('four-even'));

    const erasing = await relaunch({ storage });
    await erasing.session.replace(null);
    await erasing.idle();
    expect([erasing.state().phase, erasing.storage.values.size]).toEqual(['ready', 0]);
  });

  test('a failed read passes on Retry, but never turns into a first run', async () => {
    const { storage } = await launchWith(caseLog('four-even'));
    vi.spyOn(storage, 'multiGet').mockRejectedValueOnce(new Error('Failed to read storage file'));
    const app = await launch(storage);
    const saved = new Map(storage.values);
    expect(app.state().phase).toBe('damaged');

    storage.values.clear();
    await app.session.load();
    expect(app.state().phase).toBe('damaged');

    saved.forEach((value, key) => storage.values.set(key, value));
    await app.session.load();
    expect(app.state()).toMatchObject({ phase: 'ready', logbook: caseLog('four-even') });
  });
});

test('zones are seeded with the first device, and refreshed when the figure has changed', async () => {
  const app = await launch();
  await app.actions.addDevice(pump);
  expect(JSON.parse(app.storage.values.get('zones.v1'))).toEqual(ZONES);
  app.storage.values.set('zones.v1', JSON.stringify([{ ...ZONES[0], path: 'M0 0Z' }]));
  expect(JSON.parse((await relaunch(app)).storage.values.get('zones.v1'))).toEqual(ZONES);
});

test("another app's keys are neither read nor erased", async () => {
  const app = await launch(createMemoryStore([['my.prefs.v1', 'dark']]));
  await app.actions.restore(logOf());
  await app.session.replace(null);
  await app.idle();
  expect([...app.storage.values]).toEqual([['my.prefs.v1', 'dark']]);
});

test('erase works on storage that is too full to take any write', async () => {
  const app = await launchWith(caseLog('failing-sites'));
  app.storage.setItem = () => Promise.reject(new Error('database or disk is full'));
  await app.session.replace(null);
  expect([app.storage.values.size, (await relaunch(app)).state().logbook]).toEqual([0, EMPTY_LOGBOOK]);
});

test('a launch with nothing to upgrade writes only the clock', async () => {
  const storage = createMemoryStore(
    Object.entries(JSON.parse(readFileSync('test/stored/1.2.0-keys.json', 'utf8'))),
  );
  const setItem = vi.spyOn(storage, 'setItem');
  await launch(storage);
  expect(setItem.mock.calls).toEqual([['clock.v1', String(NOW)]]);
});

test('the raw data has null for a key that cannot be read', async () => {
  const app = await launchWith(logOf());
  const { multiGet } = app.storage;
  app.storage.multiGet = (keys) =>
    keys.includes('prefs.v1') ? Promise.reject(new Error('disk')) : multiGet(keys);
  expect(await app.session.readRaw()).toMatchObject({ 'prefs.v1': null, 'placements.v1': '[]' });
});
