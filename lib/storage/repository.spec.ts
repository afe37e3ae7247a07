import { readFileSync } from 'node:fs';
import { describe, expect, test, vi } from 'vitest';

import { DATABASE_SIZE_MB } from '@/app.config';
import { simulateLog } from '@/bench/simulate';
import { ZONES } from '@/lib/rules/zones';
import { launch, launchWith, relaunch } from '@/test/support/launch';
import { caseLog, entryAt, logOf, NOW, pump } from '@/test/support/logs';

import { createMemoryStore } from './memoryStore';

/** Android takes a value of any size but reads back 2 MB at most, and each platform caps the total. */
function limitedStore(capacity, error = new Error('database or disk is full')) {
  const store = createMemoryStore();
  const { setItem, multiGet } = store;
  const sizes = new Map();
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

const nextEntry = (log) => entryAt(0, { deviceTypeId: log.deviceTypes[0].id });

describe("within Android's limits", () => {
  test.each([
    [20_000 - 1, undefined],
    [3000, '痛'.repeat(500)],
    [20_000 - 1, '😀'.repeat(500)],
  ])('%i placements are restored over as many, added to and loaded', async (count, note) => {
    const app = await launch(limitedStore(DATABASE_SIZE_MB * 2 ** 20));
    await app.actions.restore(simulateLog({ count, seed: 1, now: NOW, note }));
    await app.actions.restore(simulateLog({ count, seed: 2, now: NOW, note }));
    await app.actions.saveEntry(nextEntry(app.state().logbook), false);

    const { logbook } = (await launch(app.storage)).state();
    expect(logbook.placements).toHaveLength(count + 1);
    expect(JSON.stringify(logbook) === JSON.stringify(app.state().logbook)).toBe(true);
  });
});

test('a save writes one page, however long the log is', async () => {
  const app = await launchWith(simulateLog({ count: 1600, seed: 1, now: NOW }));
  const setItem = vi.spyOn(app.storage, 'setItem');
  await app.actions.saveEntry(nextEntry(app.state().logbook), false);
  const pages = setItem.mock.calls.map(([key]) => key).filter((key) => key.startsWith('placements'));
  expect(pages).toEqual(['placements.v1.6.tmp', 'placements.v1.6']);
});

test("whatever a browser's quota, a restore either fits or is refused with that reason, and the log stays usable", async () => {
  const outcomes = new Set();
  for (let capacity = 150_000; capacity < 330_000; capacity += 10_000) {
    const app = await launch(limitedStore(capacity, new DOMException('', 'QuotaExceededError')));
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

describe('damaged storage', () => {
  test.each([
    ['placements.v1', '[{"id"', '"placements.v1" is not readable.'],
    ['placements.v1.1', undefined, '"placements.v1.1" is missing.'],
    ['placements.v1.2', undefined, '"placements.v1.2" is missing.'],
    ['placements.v1', '[]', '"placements.v1" has lost records.'],
    ['deviceTypes.v1', undefined, '"deviceTypes.v1" is missing.'],
    ['deviceTypes.v1', '[]', 'has an unknown device type'],
    ['prefs.v1', '{}', 'prefs.orientation is missing.'],
    ['journal.v1', '{', '"journal.v1" is not readable.'],
    ['journal.v1', '{"placements.v1":12}', 'The last change to "placements.v1" is missing.'],
  ])('%s as %s blocks writes, and can be exported, restored over or erased', async (key, value, damage) => {
    const { storage } = await launchWith(simulateLog({ count: 600, seed: 1, now: NOW }));
    if (value === undefined) storage.values.delete(key);
    else storage.values.set(key, value);

    const app = await relaunch({ storage });
    expect(app.state()).toMatchObject({ phase: 'damaged', damage: expect.stringContaining(damage) });
    await expect(app.actions.addDevices([pump])).rejects.toThrow('nothing can be saved');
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
  await app.actions.addDevices([pump]);
  expect(JSON.parse(app.storage.values.get('zones.v1'))).toEqual(ZONES);
  app.storage.values.set('zones.v1', JSON.stringify([{ ...ZONES[0], path: 'M0 0Z' }]));
  expect(JSON.parse((await relaunch(app)).storage.values.get('zones.v1'))).toEqual(ZONES);
});

test("another app's keys are neither read nor erased", async () => {
  const app = await launch(createMemoryStore([['theme', 'dark']]));
  await app.actions.restore(logOf());
  await app.session.replace(null);
  await app.idle();
  expect([...app.storage.values]).toEqual([['theme', 'dark']]);
});

test('what release 1.0.0 stored opens whole', async () => {
  const fixture = (name) => JSON.parse(readFileSync(`test/stored/1.0.0-${name}.json`, 'utf8'));
  const { logbook, latestSeen } = (
    await launch(createMemoryStore(Object.entries(fixture('keys'))), () => 0)
  ).state();
  const { deviceTypes, zoneSettings, placements, prefs } = fixture('backup');
  expect(logbook).toEqual({ deviceTypes, zoneSettings, placements, prefs });
  expect([placements.length, latestSeen]).toEqual([261, NOW]);
});
