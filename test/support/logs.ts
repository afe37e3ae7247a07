import { readFileSync } from 'node:fs';

import { createCalendar } from '@/lib/rules/calendar';
import { saveEntry } from '@/lib/rules/logging';
import { DAY } from '@/lib/rules/time';
import { completeSettings } from '@/lib/rules/zones';
import { assembleLogbook, parseRecords } from '@/lib/storage/parseLogbook';

export const NOW = Date.parse('2027-01-06T17:00:00Z');
export const newYork = createCalendar('America/New_York');
export const locale = { calendar: newYork, hour12: true, region: 'US' };
export const TODAY = newYork.dayOf(NOW);

export const daysAgo = (days) => Math.round(NOW - days * DAY);

export const caseJson = (name) => JSON.parse(readFileSync(`test/cases/${name}.json`, 'utf8'));
export const caseLog = (name) => assembleLogbook(parseRecords(caseJson(name)));

const device = (id, name, kind, wearDays, year) => ({
  id,
  name,
  kind,
  wearDays,
  restDays: 14,
  archived: false,
  createdAt: `${year}-01-01T00:00:00.000Z`,
});
export const pump = device('pump', 'Pump set', 'infusion', 3, 2020);
export const sensor = device('sensor', 'Sensor', 'sensor', 10, 2021);

/** Each placement is `[device, zone id, days ago placed, days ago removed, note]`, with ids p0, p1 and so on. */
export function logOf(placements = [], { devices = [pump, sensor], zones = {}, only } = {}) {
  const log = {
    deviceTypes: devices,
    zoneSettings: completeSettings([]).map((setting) => ({
      ...setting,
      enabled: !only || only.includes(setting.zoneId),
      ...zones[setting.zoneId],
    })),
    placements: [],
    prefs: { orientation: 'self', defaultView: 'front', onboarded: true },
  };
  placements.forEach(([{ id: deviceTypeId }, zoneId, placed, removed = null, note = ''], index) => {
    const removedAt = removed === null ? null : daysAgo(removed);
    const entry = { id: `p${index}`, deviceTypeId, zoneId, placedAt: daysAgo(placed), removedAt, note };
    log.placements = saveEntry(log, entry, Math.max(NOW, removedAt ?? entry.placedAt), false);
  });
  return log;
}

export const entryAt = (days, fields = {}) => ({
  id: 'new',
  deviceTypeId: pump.id,
  zoneId: 'arm-left',
  placedAt: daysAgo(days),
  removedAt: null,
  note: '',
  ...fields,
});

export function fileOf(content) {
  const bytes = Buffer.from(content);
  return { size: bytes.length, bytes: async () => bytes };
}
