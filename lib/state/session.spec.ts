import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { simulateLog } from '@/bench/simulate';
import { entryOf } from '@/lib/rules/entry/entry';
import { STARTING_DETAILS } from '@/lib/rules/logbook/devices';
import { comparePlacements, datedInFuture, openOfType } from '@/lib/rules/logbook/placements';
import { Refusal } from '@/lib/rules/refusal';
import { zoneStates } from '@/lib/rules/sites/status';
import { ofZone } from '@/lib/rules/skin/availability';
import { clockLooksWrong, DAY, HOUR } from '@/lib/rules/time/instants';
import { createMemoryStore } from '@/lib/storage/memoryStore';
import { launch, launchWith, relaunch } from '@/test/support/launch';
import { caseLog, daysAgo, entryAt, isoAgo, logOf, NOW, pump, sensor } from '@/test/support/logs';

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

const UNDOABLE = {
  'log, with a problem, a mark and a new zone': logNow,
  edit: ({ actions }) => actions.saveEntry(editing(log.placements[3], { note: 'lump' })),
  'move a placement and its mark': ({ actions }) =>
    actions.saveEntry(editing(marker, { zoneId: 'calf-left', spot: null })),
  'mark removed': ({ actions }) => actions.saveEntry(editing(open, { removedAt: NOW }, { answers })),
  'delete with its mark': ({ actions }) => actions.deletePlacement({ original: marker, withMarks: true }),
  'delete and reopen': ({ actions }) => actions.deletePlacement({ original: open, runOn: true }),
  'add a mark': ({ actions }) => actions.saveMark({ ...mark, id: 'another' }),
  'change a mark': ({ actions }) => actions.saveMark({ ...mark, kind: 'scar' }, mark),
  'clear a mark': ({ actions }) => actions.clearMark(mark, mark),
  'delete a mark': ({ actions }) => actions.deleteMark(mark.id),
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
  await app.actions.deleteMark(mark.id);
  await expect(app.actions.saveMark(mark, mark)).rejects.toThrow('deleted elsewhere');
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

test('no sequence of logs, removals, edits, changes of device, deletions and undos breaks the log', async () => {
  const step = fc.record({
    action: fc.constantFrom('log', 'log', 'log', 'remove', 'edit', 'move', 'swap', 'delete', 'replan'),
    deviceTypeId: fc.constantFrom(pump.id, sensor.id),
    // Few distinct times, so that ties and touching ends are common, some of them over two wears apart.
    days: fc.constantFrom(0, 1, 2, 3, 6, 9, 12, 21, 30),
    length: fc.option(fc.nat(4)),
    pick: fc.nat(),
    agree: fc.boolean(),
    runOn: fc.option(fc.boolean(), { nil: undefined }),
    undo: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
      const app = await launchWith(logOf());
      const { actions } = app;
      for (const [
        serial,
        { action, deviceTypeId, days, length, pick, agree, runOn, undo },
      ] of steps.entries()) {
        const before = app.state().logbook;
        const target =
          action === 'remove'
            ? openOfType(before.placements, deviceTypeId)
            : before.placements[pick % before.placements.length];
        if (action !== 'log' && !target) continue;
        const removedAt = length === null ? null : daysAgo(days - length);
        const left = { ...answers, placementId: target?.id, marks: [{ id: `m${serial}`, kind: 'rash' }] };
        const choices = { mayTrim: agree, runOn, endPreviousAtDue: runOn, answers: left };
        const change = (patch) => actions.saveEntry(editing(target, patch, choices));
        const takeBack = await {
          log: () =>
            actions.saveEntry({
              entry: entryAt(days, { id: `${pick % 7}-${serial}`, deviceTypeId }),
              ...choices,
            }),
          remove: () => change({ removedAt: daysAgo(days) }),
          edit: () => change({ placedAt: daysAgo(days), removedAt, deviceTypeId, endEstimated: false }),
          move: () => change({ placedAt: daysAgo(days), zoneId: 'arm-right' }),
          swap: () => change({ deviceTypeId }),
          delete: () => actions.deletePlacement({ original: target, runOn, withMarks: agree }),
          replan: () =>
            actions.editDevice({ id: deviceTypeId, patch: { wearDays: days || 1 }, correctEarlier: agree }),
        }
          [action]()
          .catch((error) => void expect(error).toBeInstanceOf(Refusal));
        if (undo) await takeBack?.();

        const { logbook } = app.state();
        const { placements } = logbook;
        if (undo || !takeBack) expect(logbook).toEqual(before);
        expect(placements).toEqual([...placements].sort(comparePlacements));
        const end = (placement) => placement.removedAt ?? 'never';
        const clash = (a, b) =>
          a !== b && a.deviceTypeId === b.deviceTypeId && a.placedAt < end(b) && b.placedAt < end(a);
        expect(placements.filter((a) => end(a) < a.placedAt || placements.some((b) => clash(a, b)))).toEqual(
          [],
        );
        const on = placements
          .filter((placement) => placement.removedAt === null)
          .map((placement) => placement.deviceTypeId);
        expect(new Set(on).size).toBe(on.length);
      }
      expect((await relaunch(app)).state().logbook).toEqual(app.state().logbook);
    }),
    { seed: 11, numRuns: 250 },
  );
});

describe('the clock', () => {
  const status = ({ logbook, latestSeen }) =>
    ofZone(zoneStates(logbook, pump, latestSeen), 'arm-left').status;

  test('set back, undoes no rest, even after a restart', async () => {
    const app = await launchWith(logOf([[pump, 'arm-left', 17, 14]]));
    const state = (await relaunch(app, () => NOW - 5 * HOUR)).state();
    expect([status(state), state.now]).toEqual(['ready', NOW - 5 * HOUR]);
  });

  test('once a year ahead, is asked about, and "yes" resets it and finds the entries made meanwhile', async () => {
    const ahead = await launchWith(logOf([[pump, 'arm-left', 5, 2]]), () => NOW + 365 * DAY);
    await ahead.actions.saveEntry({ entry: entryAt(-365, { place: 'arm-right' }) });
    const app = await relaunch(ahead);
    expect([status(app.state()), clockLooksWrong(NOW, app.state().latestSeen)]).toEqual(['ready', true]);

    app.storage.failWrites();
    await expect(app.session.trustClock()).rejects.toThrow('The write failed');
    expect([app.state().latestSeen, (await relaunch(app)).state().latestSeen]).toEqual([
      NOW + 365 * DAY,
      NOW + 365 * DAY,
    ]);

    await app.session.trustClock();
    const state = (await relaunch(app)).state();
    expect([status(state), state.latestSeen]).toEqual(['resting', NOW]);
    expect(datedInFuture(state.logbook.placements, NOW).map(({ id }) => id)).toEqual(['new']);
  });
});
