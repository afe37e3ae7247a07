import type { DeviceKind, Pause } from '@/lib/rules/logbook/records';
import type { Capacity } from '@/lib/rules/sites/capacity';
import { type Hold, isInFuture, type UseWhileHeld } from '@/lib/rules/skin/holds';
import { courseOf, isCheck, type MarkGroup, type Sighting } from '@/lib/rules/skin/markGroups';
import { hasEnded, type MarkDetails, markEnd } from '@/lib/rules/skin/marks';
import { NO_END, toIso } from '@/lib/rules/time/instants';

import { pauseName, sightingText, timesText, widthText } from './holdText';
import { avoidedUntil, type DayWriter, markNoun } from './markText';
import { capitalized, counted, KIND_NOUNS, spotName } from './words';

/** "Upper outer spot" or "Whole zone" */
export function spotTitle(spot: string | null): string {
  return spot ? capitalized(spotName(spot)) : 'Whole zone';
}

/** "3 Dec: worse, 25 mm" */
export function courseLine({ at, what, sizeMm }: Sighting, dayOf: DayWriter): string {
  const words = what === 'same' ? 'the same' : what === 'again' ? 'noted again' : what;
  return `${dayOf(Date.parse(at))}: ${words}${widthText(sizeMm).replace(' mm', '\u00a0mm')}`;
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

/** "Lump, 25 mm", with the latest width that was given. */
export function markTitle(group: MarkGroup): string {
  const widths = courseOf(group).filter(({ sizeMm }) => sizeMm !== null && group.kind === 'lump');
  return `${capitalized(markNoun(group.kind))}${widthText(widths.at(-1)?.sizeMm ?? null)}`;
}

const LONGEST_TITLE = 32;

/** A name that is too long for a title goes below a count. */
export function pauseHeading(pause: Pause): [title: string, zones?: string] {
  const name = pauseName(pause);
  return name.length > LONGEST_TITLE
    ? [`${counted(pause.zoneIds.length, 'zone')} paused`, name.replace(/ paused$/, '')]
    : [name];
}

/** "Since 14 Oct", "Since 14 Oct, until 3 Mar" or "17 Nov to 1 Dec" */
export function spanText(hold: Hold, now: number, dayOf: DayWriter): string {
  const { from, until } = hold;
  const start = dayOf(Date.parse(from));
  if (isInFuture(hold, now)) return `Dated ${start}, in the future`;
  if (until === NO_END) return `Since ${start}`;
  const end = dayOf(Date.parse(until));
  if (until > toIso(now)) return `Since ${start}, until ${end}`;
  return start === end ? `On ${start}` : `${start} to ${end}`;
}

/** "again 14 Dec · worse on 3 Jan". Only a lump is said to be "not checked". */
export function latestText(group: MarkGroup, dayOf: DayWriter): string {
  const course = courseOf(group);
  const latest = [course.findLast(({ what }) => what === 'again'), course.findLast(isCheck)];
  const facts = course
    .filter((sighting) => latest.includes(sighting))
    .map((sighting) => sightingText({ ...sighting, sizeMm: null }, dayOf));
  return [...facts, ...(latest[1] || group.kind !== 'lump' ? [] : ['not checked'])].join(' · ');
}

/** "used twice since, perhaps once more" or "not used in that time" */
export function heldUseText({ used, maybe }: UseWhileHeld, hasEnded: boolean): string {
  const when = hasEnded ? 'in that time' : 'since';
  const perhaps = maybe.length > 0 && timesText(maybe.length);
  if (used.length > 0)
    return `used ${timesText(used.length)} ${when}${perhaps ? `, perhaps ${perhaps} more` : ''}`;
  return perhaps ? `perhaps used ${perhaps} ${when}, with no spot logged` : `not used ${when}`;
}

/** "Enough zones are left: 12 for sets, 2 for sensors." With too few for a kind, it speaks of that one alone. */
export function zonesLeftText(kinds: (Capacity & { kind: DeviceKind; isShort: boolean })[]): string {
  const short = kinds.filter(({ isShort }) => isShort);
  const counts = (short.length > 0 ? short : kinds).map(
    ({ kind, available, needed, isShort }) =>
      `${available || 'none'} for ${KIND_NOUNS[kind]}s${isShort && available > 0 ? ` (about ${needed} needed)` : ''}`,
  );
  return counts.length > 0
    ? `${short.length > 0 ? 'Too few' : 'Enough'} zones are left: ${counts.join(', ')}.`
    : '';
}
