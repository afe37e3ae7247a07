import { expect, test } from 'vitest';

import { isoAgo, logOf, NOW, pump, sensor } from '@/test/support/logs';

import { lastBackupAt, offersBackup } from './backups';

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
