import { COLLECTIONS, type ListName, type Logbook } from '@/lib/rules/logbook/collections';
import type { Losses, LostEntry, Setting } from '@/lib/rules/logbook/losses';
import type { Calendar } from '@/lib/rules/time/calendar';

import { dayText, type DayWriter } from './dates';
import { areaName, markNoun } from './skinText';
import { capitalized, counted, listed } from './words';

export function countedRecords(name: ListName, count: number): string {
  return counted(count, COLLECTIONS[name].noun.toLowerCase());
}

/** "96 placements up to 4 Jan 2027, 2 skin marks, 1 pause and 2 device types" */
export function describeLogbook(logbook: Logbook, calendar: Calendar): string {
  const latest = logbook.placements.at(-1);
  const upTo = latest && ` up to ${dayText(calendar.dayOf(Date.parse(latest.placedAt)))}`;
  const counts = (['placements', 'skinMarks', 'pauses', 'deviceTypes'] as const)
    .filter((name) => logbook[name].length > 0)
    .map((name) => countedRecords(name, logbook[name].length) + (name === 'placements' ? upTo : ''));
  return listed(counts) || 'an empty log';
}

const SETTING_NAMES: Record<Setting, string> = {
  zoneSettings: 'zones',
  earlierZones: 'zones',
  trackSpots: 'Track spots',
  orientation: 'orientation',
  defaultView: 'default view',
  rangePreset: 'report range',
  customRange: 'report range',
  reportName: 'name on the report',
  reportReference: 'date of birth or record number',
  reportQuestion: 'question for the visit',
  reportNotes: 'whether reports include notes',
  reportPaper: 'paper size',
  pdfTimes: 'dates of earlier reports',
  sharedPlan: 'shared plan',
};

const NAMED_IN_FULL = 5;

function entryNoun({ of, part }: LostEntry): string {
  const whole = of === 'placement' || of === 'pause' ? of : markNoun(of);
  return part === 'whole' ? whole : part === 'removal' ? part : `${whole} ${part}`;
}

/** "Lump check, 9 Aug · Left flank" for each of the first few, then the others counted by kind, and the settings. */
export function lossLines({ entries, devices, settings }: Losses, dayOf: DayWriter): string[] {
  const others = new Map<string, number>();
  for (const noun of entries.slice(NAMED_IN_FULL).map(entryNoun))
    others.set(noun, (others.get(noun) ?? 0) + 1);
  const groups = {
    'Before those': [...others].map(([noun, count]) => counted(count, noun)),
    'Device settings': devices.map(({ name }) => name),
    Settings: [...new Set(settings.map((setting) => SETTING_NAMES[setting]))],
  };
  return [
    ...entries
      .slice(0, NAMED_IN_FULL)
      .map(
        (entry) =>
          `${capitalized(entryNoun(entry))}, ${dayOf(Date.parse(entry.at))} · ${areaName(entry.zoneIds)}`,
      ),
    ...Object.entries(groups)
      .filter(([, names]) => names.length > 0)
      .map(([heading, names]) => `${heading}: ${names.join(', ')}`),
  ];
}
