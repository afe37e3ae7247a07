import type { DeviceType, Placement } from '@/lib/rules/logbook';
import type { Clashes, Entry } from '@/lib/rules/logging';
import { ZONE_BY_ID } from '@/lib/rules/zones';

import { type Locale, momentText } from './dates';
import { deviceInSentence } from './words';

function placementText(placement: Placement, device: DeviceType): string {
  return `the ${deviceInSentence(device)} on ${ZONE_BY_ID[placement.zoneId].label}`;
}

/** What saving a new entry also does. */
export function explainSideEffects(
  { earlier, later }: Clashes,
  device: DeviceType,
  locale: Locale,
  now: number,
): string {
  return [
    earlier && `${earlier.removedAt === null ? 'Ends' : 'Overlaps'} ${placementText(earlier, device)}.`,
    later &&
      `This one ends ${momentText(Date.parse(later.placedAt), locale, now)}, when the next was placed.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** The question asked before a placement is cut short. */
export function explainTrim(
  { earlier, later }: Clashes,
  entry: Entry,
  device: DeviceType,
  locale: Locale,
  now: number,
): string {
  const at = (instant: number): string => momentText(instant, locale, now);
  const until = (placement: Placement): string =>
    placement.removedAt === null ? 'is still on' : `was on until ${at(Date.parse(placement.removedAt))}`;
  return [
    earlier &&
      `In the log, ${placementText(earlier, device)} ${until(earlier)}. Trim it to end ${at(entry.placedAt)}?`,
    later &&
      `This one runs into ${placementText(later, device)}. Trim this one to end ${at(Date.parse(later.placedAt))}?`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function explainReopen(previous: Placement, device: DeviceType): string {
  return `Reopen ${placementText(previous, device)}`;
}

/** Adds a one-tap phrase to a note, or takes it out again. */
export function togglePhrase(note: string, phrase: string): string {
  const lines = note === '' ? [] : note.split('\n');
  return (lines.includes(phrase) ? lines.filter((line) => line !== phrase) : [...lines, phrase]).join('\n');
}
