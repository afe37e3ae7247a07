import type { Sighting } from '@/lib/rules/skin/markGroups';
import { hasEnded, type MarkDetails, markEnd } from '@/lib/rules/skin/marks';

import { widthText } from './holdText';
import { avoidedUntil, type DayWriter } from './markText';
import { capitalized, spotName } from './words';

/** "Upper outer spot" or "Whole zone" */
export function spotTitle(spot: string | null): string {
  return spot ? capitalized(spotName(spot)) : 'Whole zone';
}

/** "3 Dec: worse, 25 mm" */
export function courseLine({ at, what, sizeMm }: Sighting, dayOf: DayWriter): string {
  const words = what === 'same' ? 'the same' : what === 'again' ? 'noted again' : what;
  return `${dayOf(Date.parse(at))}: ${words}${widthText(sizeMm)}`;
}

/** What saving the mark sheet will do. Nothing where the chosen length says it all. */
export function avoidanceText(
  [mark, renewal]: MarkDetails[],
  now: number,
  dayOf: DayWriter,
): string | undefined {
  if (!hasEnded(mark, now)) return mark.avoidUntil ? `Avoided ${avoidedUntil(mark, dayOf)}.` : undefined;
  const ended = `It ended on ${dayOf(Date.parse(markEnd(mark)))}.`;
  return renewal ? `${ended} A new mark starts now, avoided ${avoidedUntil(renewal, dayOf)}.` : ended;
}
