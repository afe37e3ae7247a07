import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { saveEntry } from '@/lib/rules/entry/saving';
import { saveCheck } from '@/lib/rules/skin/checks';
import { HOUR } from '@/lib/rules/time/instants';
import { openBackup, writeBackup } from '@/lib/storage/backup';
import { shortDayWriter } from '@/lib/wording/dates';
import { lossLines } from '@/lib/wording/logbookText';
import { entryAt, fileOf, locale, logOf, NOW, pump, sensor } from '@/test/support/logs';

import { EMPTY_LOGBOOK, LIST_NAMES } from './collections';
import { lossesByRestoring } from './losses';

const LATER = NOW + HOUR;
const lost = (file, here) =>
  lossLines(lossesByRestoring(file, here), shortDayWriter(locale, LATER)).map((line) =>
    line.normalize('NFKC'),
  );

const skin = { marks: [['lump', 'arm-left', 20]], pauses: [[['arm-right'], 10]] };
const filed = logOf(
  [
    [pump, 'chest-left', 6],
    [pump, 'chest-right', 3],
  ],
  skin,
);
const withChange = (log) =>
  saveEntry(log, { entry: entryAt(0, { place: 'thigh-front-left' }) }, LATER, LATER);
const withNote = (log) => ({
  ...log,
  placements: log.placements.with(1, { ...log.placements[1], note: 'Sore' }),
});

test('a check and an edited note are named', () => {
  const check = { markId: 'm0', answer: 'worse', sizeMm: null };
  expect(lost(filed, { ...withNote(filed), ...saveCheck(filed, check, LATER, LATER) })).toEqual([
    'Lump check, 6 Jan · Back of left arm',
    'Placement note, 3 Jan · Right upper chest',
  ]);
});

test('a change is named with the removal that it made', () => {
  expect(lost(filed, withChange(filed)).sort()).toEqual([
    'Placement, 6 Jan · Left front thigh',
    'Removal, 6 Jan · Right upper chest',
  ]);
});

test('a file that has gone on from this log loses nothing, apart from what was typed here meanwhile', () => {
  expect(lost(withChange(filed), filed)).toEqual([]);
  expect(lost(withChange(filed), withNote(filed))).toEqual(['Placement note, 3 Jan · Right upper chest']);
});

test('a new phone has nothing to lose, but one whose only device was deleted has', () => {
  const file = logOf([], { only: ['arm-left'], prefs: { trackSpots: true, orientation: 'mirror' } });
  expect(lost(file, EMPTY_LOGBOOK)).toEqual([]);
  expect(lost(file, logOf([], { ...skin, devices: [] }))).toEqual([
    'Pause, 27 Dec · Back of right arm',
    'Lump, 17 Dec · Back of left arm',
  ]);
});

test('after the latest five, the others are counted by kind, and then come devices and settings', () => {
  const sets = Array.from({ length: 8 }, (_, index) => [pump, 'chest-left', 8 - index]);
  const here = logOf(sets, {
    ...skin,
    only: ['chest-left'],
    devices: [{ ...pump, restDays: 9 }, sensor],
    prefs: { reportNotes: false },
  });
  expect(lost(logOf([], { prefs: { trackSpots: true } }), here).slice(4)).toEqual([
    'Placement, 1 Jan · Left upper chest',
    'Before those: 3 placements, 1 pause, 1 lump',
    'Device settings: Pump set',
    'Settings: zones, Track spots, whether reports include notes',
  ]);
});

const full = (await openBackup(fileOf(readFileSync('test/stored/1.2.0-backup.json')))).logbook;

test("a log's own backup loses nothing", async () => {
  for (const log of [full, withChange(filed)])
    expect(lost((await openBackup(fileOf(writeBackup(log, NOW)))).logbook, log)).toEqual([]);
});

test("of all that can be stored, only the app's own stamps are replaced without a word", () => {
  const unnamed = (record, put) =>
    Object.keys(record).filter((key) => {
      const other = Array.isArray(record[key]) ? [{}] : 'other';
      return lost({ ...full, ...put({ ...record, [key]: other }) }, full).length === 0;
    });
  const keys = LIST_NAMES.flatMap((name) => {
    const index = full[name].findIndex(({ checks }) => checks?.length !== 0);
    return unnamed(full[name][index], (record) => ({ [name]: full[name].with(index, record) }));
  });
  expect(new Set([...keys, ...unnamed(full.prefs, (prefs) => ({ prefs }))])).toEqual(
    new Set(['createdAt', 'updatedAt', 'onboarded', 'lastExportAt', 'lastExportSaved', 'backupPutOffAt']),
  );
});
