import { describe, expect, test } from 'vitest';

import { simulateLog } from '@/bench/simulate';
import { entryOf } from '@/lib/rules/entry/entry';
import { STARTING_DETAILS } from '@/lib/rules/logbook/devices';
import { datedInFuture, openOfType } from '@/lib/rules/logbook/placements';
import { compareCreation } from '@/lib/rules/order';
import { zoneStates } from '@/lib/rules/sites/status';
import { ofZone } from '@/lib/rules/skin/availability';
import { saveCheck } from '@/lib/rules/skin/checks';
import { deleteMark, saveMark } from '@/lib/rules/skin/markEdits';
import { savePause } from '@/lib/rules/skin/pauses';
import { clockLooksWrong, DAY, HOUR, toIso } from '@/lib/rules/time/instants';
import { openBackup, writeBackup } from '@/lib/storage/backup';
import { createMemoryStore } from '@/lib/storage/memoryStore';
import { launch, launchWith, relaunch } from '@/test/support/launch';
import { caseLog, entryAt, fileOf, isoAgo, logOf, newYork, NOW, pump } from '@/test/support/logs';

import { prefOf } from './snapshot';

// One short of a full first page, so that logging and deleting both move records between keys.
const log = simulateLog({ count: 249, seed: 3, now: NOW });
const [{ id: pumpId }] = log.deviceTypes;
const open = openOfType(log.placements, pumpId);
const [mark] = log.skinMarks;
const marker = log.placements.find(({ id }) => id === mark.placementId);
const details = { ...STARTING_DETAILS.infusion, name: 'Pod' };
const answers = {
  placementId: open.id,
  problems: ['bled'],
  marks: [{ id: 'lump', kind: 'lump' }],
  wholeZone: false,
};
const editing = (original, patch, choices) => ({
  original,
  entry: { ...entryOf(original), ...patch },
  ...choices,
});
const logNow = ({ actions }) =>
  actions.saveEntry({ entry: entryAt(0, { deviceTypeId: pumpId, place: 'flank-left/upper' }), answers });

const changeMark = ({ actions }) =>
  actions.apply(saveMark, { details: { ...mark, kind: 'scar' }, original: mark });

const UNDOABLE = {
  'log, with a problem, a mark and a new zone': logNow,
  edit: ({ actions }) => actions.saveEntry(editing(log.placements[3], { note: 'lump' })),
  'move a placement and its mark': ({ actions }) =>
    actions.saveEntry(editing(marker, { zoneId: 'calf-left', spot: null })),
  'mark removed': ({ actions }) => actions.saveEntry(editing(open, { removedAt: NOW }, { answers })),
  'delete with its mark': ({ actions }) => actions.deletePlacement({ original: marker, withMarks: true }),
  'delete and reopen': ({ actions }) => actions.deletePlacement({ original: open, runOn: true }),
  'add a mark': ({ actions }) => actions.apply(saveMark, { details: { ...mark, id: 'another' } }),
  'change a mark': changeMark,
  'check a mark': ({ actions }) =>
    actions.apply(saveCheck, { markId: mark.id, answer: 'gone', sizeMm: null }),
  'delete a mark': ({ actions }) => actions.apply(deleteMark, mark.id),
  'pause zones': ({ actions }) =>
    actions.apply(savePause, {
      id: 'pause',
      zoneIds: ['arm-left'],
      until: null,
      note: '',
      calendar: newYork,
    }),
  'add a device': ({ actions }) => actions.addDevice(details),
  'correct earlier placements': ({ actions }) =>
    actions.editDevice({ id: pumpId, patch: { restDays: 20 }, correctEarlier: true }),
  archive: ({ actions }) =>
    actions.editDevice({ id: pumpId, patch: { archived: true } }, editing(open, { removedAt: NOW })),
  'delete a device': ({ actions }) => actions.deleteOrArchiveDevice(pumpId),
  'change a zone': ({ actions }) => actions.updateZone('arm-left', { enabled: false }),
  'pick zones': ({ actions }) => actions.chooseZones('sensor', { 'arm-left': false, 'calf-left': true }),
  'change a preference': ({ actions }) => actions.updatePrefs({ trackSpots: true }),
};

/** `[write, start]`; the write is given whatever the start returns. */
const WRITES = {
  ...Object.fromEntries(Object.entries(UNDOABLE).map(([name, write]) => [name, [write]])),
  'first-run setup': [
    ({ actions }) =>
      actions.setUp({
        devices: [details],
        zoneSettings: logOf([], { only: [] }).zoneSettings,
        prefs: { orientation: 'caregiver' },
      }),
    () => launch(),
  ],
  undo: [
    ({ undo }) => undo(),
    async () => {
      const app = await launchWith(log);
      return { ...app, undo: await logNow(app) };
    },
  ],
  'choose a range': [({ actions }) => actions.choosePrefs({ rangePreset: '30' })],
  restore: [({ actions }) => actions.restore(caseLog('failing-sites'))],
  erase: [({ session }) => session.replace(null)],
};

describe.each(Object.entries(WRITES))('%s', (name, [write, start = () => launchWith(log)]) => {
  test.each([
    ['fails once', 1],
    ['is cut off', Infinity],
  ])('is all or nothing, as the user was told, when storage %s at each write', async (_, count) => {
    const reference = await start();
    const before = reference.state().logbook;
    await write(reference);
    const after = reference.state().logbook;
    expect(after).not.toEqual(before);

    const outcomes = new Set();
    for (let step = 0; ; step += 1) {
      const app = await start();
      await app.idle();
      app.storage.failWrites({ after: step, count });
      const stored = await write(app).then(
        () => true,
        () => false,
      );
      await app.idle();
      if (app.storage.failedWrites === 0) break;
      outcomes.add(stored);

      const expected = stored ? after : before;
      expect(app.state().logbook).toEqual(expected);
      const next = await relaunch(app);
      expect([next.state().phase, next.state().logbook]).toEqual(['ready', expected]);
      expect([...next.storage.values.keys()].filter((key) => /tmp|journal/.test(key))).toEqual([]);

      // Once storage works again, the same run of the app carries on from there.
      app.storage.failWrites({ count: 0 });
      await app.actions.addDevice({ ...details, name: 'Later' });
      expect((await relaunch(app)).state().logbook).toEqual(app.state().logbook);
    }
    // An erase that cannot be journalled goes on without.
    expect(outcomes).toEqual(new Set(name === 'erase' && count === 1 ? [true] : [false, true]));
  });
});

test.each(Object.entries(UNDOABLE))('Undo takes back all of "%s"', async (_, write) => {
  const app = await launchWith(log);
  await (
    await write(app)
  )();
  expect((await relaunch(app)).state().logbook).toEqual(log);
});

test.each(['edit', 'add a device', 'add a mark', 'change a zone'])(
  'Undo is refused after a further "%s"',
  async (name) => {
    const app = await launchWith(log);
    const undo = await logNow(app);
    await UNDOABLE[name](app);
    await expect(undo()).rejects.toThrow("can't be undone");
  },
);

test('Undo leaves a preference that was changed since, and is refused if it would put one back', async () => {
  const app = await launchWith(log);
  const undoLog = await logNow(app);
  const undoPref = await app.actions.updatePrefs({ trackSpots: true });
  await app.actions.updatePrefs({ defaultView: 'back' });
  await expect(undoPref()).rejects.toThrow("can't be undone");
  await undoLog();
  expect(app.state().logbook).toEqual({
    ...log,
    prefs: { ...log.prefs, trackSpots: true, defaultView: 'back' },
  });
});

test('a launch that is cut off while it finishes a cut-off restore still shows and keeps the new log', async () => {
  const app = await launchWith(caseLog('four-even'));
  const { setItem } = app.storage;
  app.storage.setItem = (key, value) =>
    setItem(key, value).then(() => key === 'journal.v1' && app.storage.failWrites({ count: Infinity }));
  await app.actions.restore(log);

  for (let step = 0; step < 20; step += 1) {
    const storage = createMemoryStore(app.storage.values);
    storage.failWrites({ after: step, count: Infinity });
    expect((await launch(storage)).state().logbook).toEqual(log);
    expect((await relaunch({ storage })).state().logbook).toEqual(log);
  }
});

test('a commit that is rejected but lingers, as on iOS, is taken back', async () => {
  const app = await launchWith(log);
  const { setItem } = app.storage;
  app.storage.setItem = (key, value) =>
    setItem(key, value).then(() => key === 'journal.v1' && Promise.reject(new Error('disk')));
  await expect(logNow(app)).rejects.toThrow('disk');
  expect((await relaunch(app)).state().logbook).toEqual(log);
});

test('writes made together are queued, and none is lost', async () => {
  const app = await launchWith(logOf());
  await Promise.all(
    [3, 2, 1].map((days) => app.actions.saveEntry({ entry: entryAt(days, { id: `d${days}` }) })),
  );
  expect((await relaunch(app)).state().logbook.placements.map(({ id }) => id)).toEqual(['d3', 'd2', 'd1']);
});

test('a tab that another has taken over writes nothing', async () => {
  const app = await launchWith(log);
  const before = new Map(app.storage.values);
  app.session.store.setState({ openElsewhere: true });
  await expect(logNow(app)).rejects.toThrow('another tab');
  expect(app.storage.values).toEqual(before);
});

test('a mark that was deleted elsewhere is not brought back', async () => {
  const app = await launchWith(log);
  await app.actions.apply(deleteMark, mark.id);
  await expect(changeMark(app)).rejects.toThrow('deleted elsewhere');
});

test('a wrong option holds on screen and is not stored', async () => {
  const app = await launchWith(log);
  await app.actions.choosePrefs({ customRange: { from: NaN, to: 5 } });
  expect([prefOf(app.state(), 'customRange'), app.state().logbook]).toEqual([{ from: NaN, to: 5 }, log]);
});

test.each([
  ['20,000 placements', 'placements', 20_000, UNDOABLE['log, with a problem, a mark and a new zone']],
  ['2,000 skin marks', 'skinMarks', 2000, UNDOABLE['add a mark']],
  ['200 device types', 'deviceTypes', 200, UNDOABLE['add a device']],
])(
  'nothing is added past %s, and a stored log that holds more still works',
  async (limit, name, count, add) => {
    const padded = (length) => {
      const filler = Array.from({ length: length - log[name].length }, (_, index) => ({
        ...log[name][0],
        id: `x${index}`,
        name: `x${index}`,
        placedAt: isoAgo(9999),
        removedAt: isoAgo(9999),
      }));
      return launchWith({ ...log, [name]: [...filler, ...log[name]] });
    };
    await add(await padded(count - 1));
    await expect(add(await padded(count))).rejects.toThrow(`The log is full at ${limit}.`);
    await (await padded(count + 1)).actions.updatePrefs({ trackSpots: true });
  },
);

test.each([
  [
    '500 pauses',
    'pause zones',
    500,
    (length) => ({
      pauses: logOf([], { pauses: Array(length).fill([['calf-left'], 9, 2]) }).pauses.sort(compareCreation),
    }),
  ],
  [
    '5,000 checks',
    'check a mark',
    5000,
    (length) => ({
      skinMarks: [
        { ...mark, checks: Array(length).fill({ at: mark.notedAt, change: 'same', sizeMm: null }) },
      ],
    }),
  ],
])('nothing is added past %s, and zones can still be changed', async (limit, add, count, lists) => {
  await UNDOABLE[add](await launchWith({ ...log, ...lists(count - 1) }));
  const full = await launchWith({ ...log, ...lists(count) });
  await expect(UNDOABLE[add](full)).rejects.toThrow(`The log is full at ${limit}.`);
  await UNDOABLE['change a zone'](full);
  expect((await openBackup(fileOf(writeBackup(full.state().logbook, NOW)))).logbook).toEqual(
    full.state().logbook,
  );
});

describe('the clock', () => {
  const status = ({ logbook, now }) => ofZone(zoneStates(logbook, pump, now), 'arm-left').status;

  test('set back, undoes no rest, even after a restart', async () => {
    const app = await launchWith(logOf([[pump, 'arm-left', 17, 14]]));
    const state = (await relaunch(app, () => NOW - 5 * HOUR)).state();
    expect([status(state), state.clock]).toEqual(['ready', NOW - 5 * HOUR]);
  });

  test.each([
    ['a restore', ({ actions }) => actions.restore(log)],
    ['an erase', ({ session, actions }) => session.replace(null).then(() => actions.addDevice(details))],
  ])('once a year ahead, is forgotten by %s', async (_, replace) => {
    const app = await relaunch(await launchWith(logOf(), () => NOW + 365 * DAY));
    expect(app.state().now).toBe(NOW + 365 * DAY);
    await replace(app);
    await app.idle();
    expect([app.state().now, (await relaunch(app)).state().now]).toEqual([NOW, NOW]);
  });

  test('once ahead, puts off no backup and keeps no question or plan in the future after "yes"', async () => {
    const stamped = (at) => ({
      lastExportAt: at,
      backupPutOffAt: at,
      reportQuestion: { text: 'Why?', typedAt: at },
      sharedPlan: { sharedAt: at, steps: [] },
    });
    for (const [days, expected] of [
      [-365, 0],
      [2, 2],
    ]) {
      const app = await launchWith(logOf([], { prefs: stamped(isoAgo(days)) }));
      await app.session.trustClock();
      expect((await relaunch(app)).state().logbook.prefs).toMatchObject(stamped(isoAgo(expected)));
    }
  });

  test('once a year ahead, is asked about, and "yes" resets it and finds the entries made meanwhile', async () => {
    const ahead = await launchWith(logOf([[pump, 'arm-left', 5, 2]]), () => NOW + 365 * DAY);
    await ahead.actions.saveEntry({ entry: entryAt(-365, { place: 'arm-right' }) });
    const app = await relaunch(ahead);
    expect([status(app.state()), clockLooksWrong(NOW, app.state().now)]).toEqual(['ready', true]);

    app.storage.failWrites();
    await expect(app.session.trustClock()).rejects.toThrow('The write failed');
    expect([app.state().now, (await relaunch(app)).state().now]).toEqual([NOW + 365 * DAY, NOW + 365 * DAY]);

    await app.session.trustClock();
    const state = (await relaunch(app)).state();
    expect([status(state), state.now]).toEqual(['resting', NOW]);
    expect(datedInFuture(state.logbook.placements, NOW).map(({ id }) => id)).toEqual(['new']);
  });
});

describe('the zones that were on', () => {
  const start = logOf([], { only: ['arm-left', 'arm-right'] });
  const BOTH = ['arm-left', 'arm-right'];

  async function living(logbook = start) {
    let now = NOW;
    const app = await launchWith(logbook, () => now);
    const kept = async () => (await relaunch(app)).state().logbook.earlierZones;
    return { ...app, kept, goTo: (instant) => void (now = instant) };
  }

  test("are stored by each calendar day's first change, and by no other", async () => {
    const { actions, kept, goTo } = await living();
    await actions.updateZone('arm-left', { restDaysOverride: 20 });
    expect(await kept()).toEqual([]);

    await actions.chooseZones('sensor', { 'arm-left': false });
    // 23:00 and then midnight in New York.
    goTo(NOW + 11 * HOUR);
    await actions.updateZone('arm-right', { enabled: false });
    goTo(NOW + 12 * HOUR);
    await actions.updateZone('arm-right', { enabled: true });
    expect(await kept()).toEqual([
      { until: toIso(NOW), infusion: BOTH, sensor: BOTH },
      { until: toIso(NOW + 12 * HOUR), infusion: ['arm-left'], sensor: [] },
    ]);
  });

  test('are stored when logging turns an extra zone on', async () => {
    const { actions, kept } = await living();
    await actions.saveEntry({ entry: entryAt(0, { place: 'flank-left' }) });
    expect(await kept()).toEqual([{ until: toIso(NOW), infusion: BOTH, sensor: BOTH }]);
  });

  test('are not stored on the day of set-up', async () => {
    const { actions, kept, goTo } = await living(null);
    await actions.setUp({ devices: [details], zoneSettings: start.zoneSettings, prefs: {} });
    await actions.updateZone('arm-left', { enabled: false });
    expect(await kept()).toEqual([]);
    goTo(NOW + DAY);
    await actions.updateZone('arm-left', { enabled: true });
    expect(await kept()).toMatchObject([{ infusion: ['arm-right'] }]);
  });

  test('are taken back by Undo, with their change', async () => {
    const { actions, kept } = await living();
    const undo = await actions.updateZone('arm-left', { enabled: false });
    expect(await kept()).toHaveLength(1);
    await undo();
    expect(await kept()).toEqual([]);
  });

  test('reach no further back when the clock has been set back', async () => {
    const { actions, kept, goTo } = await living();
    goTo(NOW - 40 * DAY);
    await actions.updateZone('arm-left', { enabled: false });
    expect(await kept()).toMatchObject([{ until: toIso(NOW) }]);
  });

  test('are brought back to now by "the clock is right"', async () => {
    const { actions, session, kept, goTo } = await living();
    for (const [days, zoneId] of [
      [0, 'chest-left'],
      [365, 'chest-right'],
      [366, 'calf-left'],
    ]) {
      goTo(NOW + days * DAY);
      await actions.updateZone(zoneId, { enabled: true });
    }
    goTo(NOW + DAY);
    await session.trustClock();
    expect(await kept()).toMatchObject([
      { until: toIso(NOW), sensor: BOTH },
      { until: toIso(NOW + DAY), sensor: ['chest-left', ...BOTH] },
    ]);
  });
});

describe('the visit question', () => {
  const asked = logOf([], { prefs: { reportQuestion: { text: 'Is it a lump?', typedAt: toIso(NOW) } } });
  const isStored = async (app) => {
    await app.idle();
    return [...app.storage.values.values()].join().includes('Is it a lump?');
  };

  test('is deleted after its 7 days, by a running app, a launch and a restore', async () => {
    let now = NOW + 7 * DAY - 1;
    const app = await launchWith(asked, () => now);
    expect(await isStored(app)).toBe(true);
    now += 1;
    expect(await isStored(await relaunch(app, () => now))).toBe(false);
    app.session.tick();
    expect(await isStored(app)).toBe(false);
    expect(await isStored(await launchWith(asked, () => now))).toBe(false);
  });

  test('is in no later backup, even if storage could not delete it', () => {
    expect([6, 7].map((days) => writeBackup(asked, NOW + days * DAY).includes('Is it a lump?'))).toEqual([
      true,
      false,
    ]);
  });
});
