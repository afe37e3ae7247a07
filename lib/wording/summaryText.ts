import { ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import type { DeviceUse } from '@/lib/rules/stats/deviceUse';
import type { Summary } from '@/lib/rules/stats/summary';
import { DAY } from '@/lib/rules/time/instants';

import { describeCover } from './coverText';
import type { DayWriter } from './dates';
import { type Sentence, sentences } from './sentences';
import { describeSkin } from './skinText';
import { counted, listed, spreadText } from './words';
import { longWearsText, problemNames, wornText } from './wornText';

export interface SummaryLine {
  label: string;
  said: Sentence[];
}

export const SUMMARY_TITLE = 'Summary';

const PROBLEMS_TO_NAME_A_ZONE = 2;
const MOST_ZONES_NAMED = 3;

function placedText({ wears, medianWear, newLengths }: DeviceUse, since: string): string {
  const placed = `${wears.length} placed${since}`;
  const planned = newLengths.map(({ placement }) => placement.wearDays);
  if (medianWear === null) return `${placed}, planned for ${spreadText(planned)} d.`;
  const worn = `${wornText(medianWear, planned[0])} of ${spreadText(planned)} planned`;
  return `${placed}, ${wears.length === 1 ? 'worn' : 'usually worn'} ${worn}.`;
}

function restedText({ wears, unrested, newLengths }: DeviceUse, dayOf: DayWriter): string {
  const turns = newLengths.filter(
    ({ placement }, index) => placement.restDays !== newLengths[index - 1]?.placement.restDays,
  );
  const rests = turns.map(({ placement }) => placement.restDays);
  const rest =
    turns.length === 2
      ? `${rests[0]}\u00a0d (${rests[1]}\u00a0d from ${dayOf(turns[1].start)})`
      : `${spreadText(rests)}\u00a0d`;
  if (unrested.length > 0) return `${unrested.length} went on skin rested less than ${rest}.`;
  return wears.length === 1 ? `On skin rested ${rest}.` : `All on skin rested ${rest}.`;
}

function problemsText({ troubled }: DeviceUse): string {
  if (troubled.length === 0) return 'No problem noted.';
  const counts: Record<string, number> = {};
  troubled.forEach(({ placement: { zoneId } }) => (counts[zoneId] = (counts[zoneId] ?? 0) + 1));
  const shareOf = (count: number): string =>
    count < troubled.length ? `${count} of them` : count === 2 ? 'both' : 'all';
  const zones = Object.entries(counts)
    .filter(([, count]) => count >= PROBLEMS_TO_NAME_A_ZONE)
    .sort((a, b) => b[1] - a[1])
    .map(
      ([id, count], index) =>
        `${index === 0 ? shareOf(count) : count} in the ${ZONE_BY_ID[id].label.toLowerCase()}`,
    );
  const others = zones.length - MOST_ZONES_NAMED;
  const named =
    others > 1
      ? [...zones.slice(0, MOST_ZONES_NAMED), `2 or more in each of ${counted(others, 'other zone')}`]
      : zones;
  return `${troubled.length} had a problem (${problemNames(troubled)})${named.length > 0 ? `, ${listed(named)}` : ''}.`;
}

function whereText({ on, inDoubt, stopped }: DeviceUse, isPast: boolean, dayOf: DayWriter): string | false {
  if (!on) return stopped !== undefined && `The last came off on ${dayOf(stopped)}.`;
  const zone = ZONE_BY_ID[on.placement.zoneId].label.toLowerCase();
  if (inDoubt) return `Last logged on ${dayOf(on.start)} (${zone}), and may have been changed since.`;
  return isPast ? `On at the range's end: ${zone}.` : `On now: ${zone}.`;
}

function describeDevice(use: DeviceUse, { isPast, bounds }: Summary, dayOf: DayWriter): Sentence[] {
  const { wears, early, long, began } = use;
  const where = whereText(use, isPast, dayOf);
  if (wears.length === 0) return sentences('None placed in this range.', where);
  return sentences(
    placedText(use, began !== undefined && began >= bounds[0] + DAY ? ` since ${dayOf(began)}` : ''),
    restedText(use, dayOf),
    problemsText(use),
    early.length > 0 && `${early.length} came off early.`,
    long.length > 0 && `${long.length} stayed on over a day longer than planned (${longWearsText(long)}).`,
    where,
  );
}

/** A line for each device, then the skin and the log. Only `withNotes` does it hold any of a note. */
export function describeSummary(summary: Summary, dayOf: DayWriter, withNotes = false): SummaryLine[] {
  return [
    ...summary.devices.map((use) => ({ label: use.device.name, said: describeDevice(use, summary, dayOf) })),
    { label: 'Skin', said: describeSkin(summary, dayOf, withNotes) },
    { label: 'Log', said: describeCover(summary, dayOf) },
  ];
}
