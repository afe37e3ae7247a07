import { readFileSync } from 'node:fs';

import { newEntry } from '@/lib/rules/entry/entry';
import { saveEntry } from '@/lib/rules/entry/saving';
import { EMPTY_LOGBOOK } from '@/lib/rules/logbook/collections';
import { withMark } from '@/lib/rules/skin/marks';
import { createCalendar } from '@/lib/rules/time/calendar';
import { DAY, toIso } from '@/lib/rules/time/instants';
import { assembleLogbook, parseRecords } from '@/lib/storage/parseLogbook';

export const NOW = Date.parse('2027-01-06T17:00:00Z');
export const newYork = createCalendar('America/New_York');
export const locale = { calendar: newYork, hour12: true, region: 'US' };
export const TODAY = newYork.dayOf(NOW);

export const daysAgo = (days) => Math.round(NOW - days * DAY);
export const isoAgo = (days) => (days === null ? null : toIso(daysAgo(days)));
export const ago = (iso) => iso && (NOW - Date.parse(iso)) / DAY;

export const caseJson = (name) => JSON.parse(readFileSync(`test/cases/${name}.json`, 'utf8'));
export const caseLog = (name) => assembleLogbook(parseRecords(caseJson(name)), caseJson(name).version);

const device = (id, name, kind, wearDays, year) => ({
  id,
  name,
  kind,
  wearDays,
  restDays: 14,
  archived: false,
  createdAt: `${year}-01-01T00:00:00.000Z`,
  sameSideAsSensor: false,
});
export const pump = device('pump', 'Pump set', 'infusion', 3, 2020);
export const sensor = device('sensor', 'Sensor', 'sensor', 10, 2021);

export const context = { at: NOW, locale, deviceTypes: [pump, sensor] };

export const ABDOMEN = ['upper-left', 'upper-right', 'lower-left', 'lower-right'].map(
  (part) => `abdomen-${part}`,
);

/** "arm-left" or "arm-left/upper" */
function placeOf(text) {
  const [zoneId, spot = null] = text.split('/');
  return { zoneId, spot };
}

/**
 * Each placement is `[device, place, days ago placed, days ago removed, note or other fields]`, with ids p0, p1 and
 * so on. Each mark is `[kind, place, days ago noted, days ago ended, other fields]`, with ids m0, m1 and so on.
 * Each pause is `[zone ids, days ago from, days ago until, other fields]`, with ids z0, z1 and so on.
 */
export function logOf(
  placements = [],
  { devices = [pump, sensor], zones = {}, only, marks = [], pauses = [], prefs } = {},
) {
  const zoneSettings = EMPTY_LOGBOOK.zoneSettings.map((setting) => ({
    ...setting,
    enabled: only ? only.includes(setting.zoneId) : setting.enabled,
    ...zones[setting.zoneId],
  }));
  let log = {
    ...EMPTY_LOGBOOK,
    zoneSettings,
    deviceTypes: devices.map((each) => ({ ...each, archived: false })),
  };
  placements.forEach(([{ id: deviceTypeId }, place, placed, removed = null, fields = ''], index) => {
    const entry = {
      ...newEntry(`p${index}`, deviceTypeId, placeOf(place), daysAgo(placed)),
      removedAt: removed === null ? null : daysAgo(removed),
      ...(typeof fields === 'string' ? { note: fields } : fields),
    };
    log = saveEntry(
      log,
      { entry },
      Math.max(NOW, entry.removedAt ?? entry.placedAt),
      Math.max(NOW, entry.removedAt ?? entry.placedAt),
    );
  });
  const skinMarks = marks.reduce(
    (all, [kind, place, noted, ended = null, fields], index) =>
      withMark(
        all,
        {
          id: `m${index}`,
          ...placeOf(place),
          kind,
          notedAt: isoAgo(noted),
          avoidUntil: isoAgo(ended),
          sizeMm: null,
          checks: [],
          note: '',
          ...fields,
        },
        NOW,
      ),
    [],
  );
  return {
    ...log,
    zoneSettings,
    deviceTypes: devices,
    skinMarks,
    pauses: pauses.map(([zoneIds, from, until = null, fields], index) => ({
      id: `z${index}`,
      zoneIds,
      from: isoAgo(from),
      until: isoAgo(until),
      note: '',
      createdAt: toIso(NOW),
      updatedAt: toIso(NOW),
      ...fields,
    })),
    prefs: { ...log.prefs, onboarded: true, ...prefs },
  };
}

export const entryAt = (days, { place = 'arm-left', ...fields } = {}) => ({
  ...newEntry('new', pump.id, placeOf(place), daysAgo(days)),
  ...fields,
});

export function fileOf(content) {
  const bytes = Buffer.from(content);
  return { size: bytes.length, bytes: async () => bytes };
}
