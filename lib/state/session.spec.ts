import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { simulateLog } from '@/bench/simulate';
import { entryOf } from '@/lib/rules/logging';
import { comparePlacements, datedInFuture, openOfType } from '@/lib/rules/placements';
import { Refusal } from '@/lib/rules/refusal';
import { stateOfZone, zoneStates } from '@/lib/rules/status';
import { clockLooksWrong, DAY, HOUR } from '@/lib/rules/time';
import { launch, launchWith, relaunch } from '@/test/support/launch';
import { caseLog, daysAgo, entryAt, logOf, NOW, pump, sensor } from '@/test/support/logs';

// One short of a full second page, so that logging and deleting both move records between keys.
const log = simulateLog({ count: 499, seed: 3, now: NOW });
const [{ id: pumpId }] = log.deviceTypes;
const open = openOfType(log.placements, pumpId);
const details = { name: 'Pod', kind: 'infusion', wearDays: 3, restDays: 14 };
const logNow = ({ actions }) => actions.saveEntry(entryAt(0, { deviceTypeId: pumpId }), false);

/** `[start, write]`; the write is given whatever the start returns. */
const WRITES = {
  'first-run setup': [() => launch(), ({ actions }) => actions.addDevices([details])],
  log: [undefined, logNow],
  undo: [
    async () => {
      const app = await launchWith(log);
      return { ...app, undo: await logNow(app) };
    },
    ({ undo }) => undo(),
  ],
  edit: [
    undefined,
    ({ actions }) => actions.saveEntry({ ...entryOf(log.placements[3]), note: 'lump' }, false),
  ],
  'mark removed': [
    undefined,
    ({ actions }) => actions.saveEntry({ ...entryOf(open), removedAt: NOW }, false),
  ],
  delete: [undefined, ({ actions }) => actions.deletePlacement(log.placements[0].id, false)],
  'delete and reopen': [undefined, ({ actions }) => actions.deletePlacement(open.id, true)],
  'add a device': [undefined, ({ actions }) => actions.addDevices([details])],
  'edit a device': [undefined, ({ actions }) => actions.updateDevice(pumpId, { restDays: 20 })],
  archive: [undefined, ({ actions }) => actions.deleteDevice(pumpId, { ...entryOf(open), removedAt: NOW })],
  'change a zone': [undefined, ({ actions }) => actions.updateZone('arm-left', { enabled: false })],
  'change a preference': [undefined, ({ actions }) => actions.updatePrefs({ orientation: 'mirror' })],
  restore: [undefined, ({ actions }) => actions.restore(caseLog('two-devices'))],
  erase: [undefined, ({ session }) => session.replace(null)],
};

describe.each(Object.entries(WRITES))('%s', (_, [start = () => launchWith(log), write]) => {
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
      expect(next.state()).toMatchObject({ phase: 'ready', logbook: expected });
      expect([...next.storage.values.keys()].filter((key) => /tmp|journal/.test(key))).toEqual([]);

      // Once storage works again, the same run of the app carries on from there.
      app.storage.failWrites({ count: 0 });
      await app.actions.addDevices([{ ...details, name: 'Later' }]);
      expect((await relaunch(app)).state().logbook).toEqual(app.state().logbook);
    }
    expect(outcomes).toEqual(new Set([false, true]));
  });
});

test('a launch that is cut off while it finishes a cut-off restore still shows and keeps the new log', async () => {
  const app = await launchWith(caseLog('four-even'));
  const { setItem } = app.storage;
  app.storage.setItem = (key, value) =>
    setItem(key, value).then(() => key === 'journal.v1' && app.storage.failWrites({ count: Infinity }));
  await app.actions.restore(log);

  for (let step = 0; step < 20; step += 1) {
    const { storage } = await launch();
    app.storage.values.forEach((value, key) => storage.values.set(key, value));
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
  await Promise.all([3, 2, 1].map((days) => app.actions.saveEntry(entryAt(days, { id: `d${days}` }), false)));
  expect((await relaunch(app)).state().logbook.placements.map(({ id }) => id)).toEqual(['d3', 'd2', 'd1']);
});

test('Undo is refused once the log has changed again', async () => {
  const { actions } = await launchWith(logOf());
  const undo = await actions.saveEntry(entryAt(1), false);
  await actions.saveEntry(entryAt(0, { id: 'later' }), false);
  await expect(undo()).rejects.toThrow("can't be undone");
});

test('no sequence of logs, removals, edits, deletions and undos breaks the log', async () => {
  const step = fc.record({
    action: fc.constantFrom('log', 'log', 'log', 'remove', 'edit', 'delete'),
    deviceTypeId: fc.constantFrom(pump.id, sensor.id),
    // Few distinct times, so that ties and touching ends are common.
    days: fc.nat(6),
    length: fc.option(fc.nat(4)),
    pick: fc.nat(),
    agree: fc.boolean(),
    undo: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
      const app = await launchWith(logOf());
      for (const [serial, { action, deviceTypeId, days, length, pick, agree, undo }] of steps.entries()) {
        const before = app.state().logbook.placements;
        const target = action === 'remove' ? openOfType(before, deviceTypeId) : before[pick % before.length];
        if (action !== 'log' && !target) continue;
        const removedAt = length === null ? null : daysAgo(days - length);
        const takeBack = await {
          log: () =>
            app.actions.saveEntry(entryAt(days, { id: `${pick % 7}-${serial}`, deviceTypeId }), agree),
          remove: () => app.actions.saveEntry({ ...entryOf(target), removedAt: daysAgo(days) }, false),
          edit: () => app.actions.saveEntry(entryAt(days, { id: target.id, deviceTypeId, removedAt }), agree),
          delete: () => app.actions.deletePlacement(target.id, agree),
        }
          [action]()
          .catch((error) => void expect(error).toBeInstanceOf(Refusal));
        if (undo) await takeBack?.();

        const { placements } = app.state().logbook;
        if (undo || !takeBack) expect(placements).toEqual(before);
        expect(placements).toEqual([...placements].sort(comparePlacements));
        const end = (placement) => placement.removedAt ?? 'never';
        const faults = placements.filter(
          (a) =>
            end(a) < a.placedAt ||
            placements.some(
              (b) =>
                a !== b && a.deviceTypeId === b.deviceTypeId && a.placedAt < end(b) && b.placedAt < end(a),
            ),
        );
        expect(faults).toEqual([]);
      }
      expect((await relaunch(app)).state().logbook).toEqual(app.state().logbook);
    }),
    { seed: 11, numRuns: 250 },
  );
});

describe('the clock', () => {
  const status = ({ logbook, latestSeen }) =>
    stateOfZone(zoneStates(logbook, pump, latestSeen), 'arm-left').status;

  test('set back, undoes no rest, even after a restart', async () => {
    const app = await launchWith(logOf([[pump, 'arm-left', 17, 14]]));
    const state = (await relaunch(app, () => NOW - 5 * HOUR)).state();
    expect([status(state), state.now, clockLooksWrong(state.now, state.latestSeen)]).toEqual([
      'ready',
      NOW - 5 * HOUR,
      false,
    ]);
  });

  test('once a year ahead, is asked about, and "yes" resets it and finds the entries made meanwhile', async () => {
    const ahead = await launchWith(logOf([[pump, 'arm-left', 5, 2]]), () => NOW + 365 * DAY);
    await ahead.actions.saveEntry(entryAt(-365, { zoneId: 'arm-right' }), false);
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
