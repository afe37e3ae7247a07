import { expect, test } from 'vitest';

import { isoAgo, logOf, NOW, pump, sensor } from '@/test/support/logs';

import { lastBackupAt, offersBackup, restoredLog } from './backups';

/** Thirty sets, all entered now, of which the last has been on for so many days. */
const thirty = (daysOn, options) =>
  logOf(
    Array.from({ length: 30 }, (_, index) => [pump, 'arm-left', daysOn + 3 * (29 - index)]),
    options,
  );

test('a backup is offered from the 30th placement that was added since the last', () => {
  const log = thirty(1);
  expect([undefined, isoAgo(1), isoAgo(0)].map((last) => offersBackup(log, last, NOW))).toEqual([
    true,
    true,
    false,
  ]);
  log.placements[0].createdAt = isoAgo(2);
  expect(offersBackup(log, isoAgo(1), NOW)).toBe(false);
});

test.each([
  [2.49, true],
  [2.5, false],
  [9, false],
])('with a three-day set on for %f days, the offer is %s', (daysOn, offered) => {
  expect(offersBackup(thirty(daysOn), undefined, NOW)).toBe(offered);
});

test('any device in use that is nearly due holds the offer back', () => {
  const log = thirty(1);
  log.placements.push({ ...logOf([[sensor, 'arm-right', 10]]).placements[0], id: 'due' });
  const archived = { ...log, deviceTypes: [pump, { ...sensor, archived: true }] };
  expect([log, archived].map((each) => offersBackup(each, undefined, NOW))).toEqual([false, true]);
});

test('"Later" lasts 30 days', () => {
  const putOff = (days) => thirty(1, { prefs: { backupPutOffAt: isoAgo(days) } });
  expect([29.9, 30].map((days) => offersBackup(putOff(days), undefined, NOW))).toEqual([false, true]);
});

test('an export that nobody confirmed counts only where it was a download', () => {
  const prefs = { lastExportAt: isoAgo(1) };
  expect([
    lastBackupAt(prefs, false),
    lastBackupAt(prefs, true),
    lastBackupAt({ ...prefs, lastExportSaved: true }, false),
  ]).toEqual([undefined, isoAgo(1), isoAgo(1)]);
});

/** A sensor every ten days, each logged on time. */
function sensorsSince(days) {
  const log = logOf(
    Array.from({ length: Math.ceil(days / 10) }, (_, index) => [sensor, 'arm-left', days - 10 * index]),
  );
  const onTime = (each) => ({
    ...each,
    createdAt: each.placedAt,
    updatedAt: each.removedAt ?? each.placedAt,
  });
  return { ...log, placements: log.placements.map(onTime) };
}

test('someone who logs only a sensor is first offered a backup after 45 days', () => {
  expect([0, 44.9, 45].map((days) => offersBackup(sensorsSince(days), undefined, NOW))).toEqual([
    false,
    false,
    true,
  ]);
});

test('the 45 days run from the logging, and not from a date that was typed', () => {
  expect(
    offersBackup(
      logOf([
        [pump, 'arm-left', 90, 87],
        [pump, 'arm-left', 1],
      ]),
      undefined,
      NOW,
    ),
  ).toBe(false);
});

test.each(['placements', 'skinMarks', 'pauses'])(
  '45 days after a backup, a change to the %s makes another due',
  (name) => {
    const log = logOf([[pump, 'arm-left', 60, 57]], {
      marks: [['lump', 'arm-left', 57]],
      pauses: [[['arm-left'], 57]],
    });
    for (const record of [...log.placements, ...log.skinMarks, ...log.pauses])
      Object.assign(record, { createdAt: isoAgo(57), updatedAt: isoAgo(57) });
    expect(offersBackup(log, isoAgo(45), NOW)).toBe(false);
    log[name][0].updatedAt = isoAgo(1);
    expect([44.9, 45].map((days) => offersBackup(log, isoAgo(days), NOW))).toEqual([false, true]);
  },
);

test.each([
  ['its own date', isoAgo(200), isoAgo(200)],
  ['now, if its clock was ahead', isoAgo(-9), isoAgo(0)],
  ['no date, if it gives none', undefined, undefined],
])('a restored file is a backup of %s', (_, exportedAt, expected) => {
  const logbook = logOf([], { prefs: { lastExportAt: isoAgo(300) } });
  expect(lastBackupAt(restoredLog({ logbook, exportedAt }, logOf(), NOW).prefs, false)).toBe(expected);
});

test.each([
  [[pump], 'caregiver'],
  [[], 'mirror'],
])('a phone keeps its point of view only if it has a device: %#', (devices, expected) => {
  const here = logOf([], { devices, prefs: { orientation: 'caregiver' } });
  const logbook = logOf([], { prefs: { orientation: 'mirror' } });
  expect(restoredLog({ logbook }, here, NOW).prefs.orientation).toBe(expected);
});
