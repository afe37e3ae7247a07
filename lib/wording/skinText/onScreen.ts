import type { Pause } from '@/lib/rules/logbook/records';
import { type Hold, isInFuture, type UseWhileHeld } from '@/lib/rules/skin/holds';
import { courseOf, isCheck, type MarkGroup, type Sighting } from '@/lib/rules/skin/markGroups';
import { hasEnded, type MarkDetails, markEnd } from '@/lib/rules/skin/marks';
import { type Iso, NO_END, type Now, toIso } from '@/lib/rules/time/instants';
import type { DayWriter } from '@/lib/wording/dates';
import { capitalized, counted, spotName } from '@/lib/wording/words';

import { areaName, markNoun, markPhrase, sightingText, timesText, widthText } from './names';

/** "until 20 Jan" */
export function avoidedUntil({ avoidUntil }: MarkDetails, dayOf: DayWriter): string {
  return avoidUntil === null ? 'until it has gone' : `until ${dayOf(Date.parse(avoidUntil))}`;
}

/** "Lump at the upper outer spot since 30 Dec." */
export function marksSentence(marks: MarkDetails[], dayOf: DayWriter): string {
  return marks
    .map((mark) => `${capitalized(markPhrase(mark))} since ${dayOf(Date.parse(mark.notedAt))}.`)
    .join(' ');
}

export function pauseName({ zoneIds }: Pick<Pause, 'zoneIds'>): string {
  return `${areaName(zoneIds)} paused`;
}

/** What the pause form promises. `reopenings` are when its zones open again, which other holds can put off. */
export function backOnText(until: Pause['until'], reopenings: number[], dayOf: DayWriter): string {
  if (until === null) return 'Paused until you end it.';
  const first = Math.min(...reopenings);
  if (first === Infinity) return `Still marked or paused after ${dayOf(Date.parse(until))}.`;
  const later = reopenings.filter((end) => end > first).length;
  return `Back on ${dayOf(first)}${later > 0 ? `, except ${counted(later, 'zone')} still marked or paused` : ''}.`;
}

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
  now: Now,
  dayOf: DayWriter,
): string | undefined {
  if (!hasEnded(mark, now)) return mark.avoidUntil ? `Avoided ${avoidedUntil(mark, dayOf)}.` : undefined;
  const ended = `ended on ${dayOf(Date.parse(markEnd(mark)))}`;
  if (!renewal) return `It ${ended}.`;
  const avoided = `avoided ${avoidedUntil(renewal, dayOf)}`;
  return renewal.kind === mark.kind
    ? `It ${ended}. A new mark starts now, ${avoided}.`
    : `The ${markNoun(mark.kind)} ${ended}, and stays in the log. This adds a new mark, ${avoided}.`;
}

/** The check sheet's line. `laterEnd` is where the chosen answer moves the end to. */
export function avoidedAfterCheck(
  { until }: MarkGroup,
  laterEnd: Iso | undefined,
  now: Now,
  dayOf: DayWriter,
): string | undefined {
  if (laterEnd) return `Saving this keeps it marked until ${dayOf(Date.parse(laterEnd))}.`;
  if (until === NO_END) return undefined;
  return `${until <= toIso(now) ? 'Was avoided' : 'Avoided'} until ${dayOf(Date.parse(until))}.`;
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
    ? [`${counted(pause.zoneIds.length, 'zone')} paused`, areaName(pause.zoneIds)]
    : [name];
}

/** "Since 14 Oct", "Since 14 Oct, until 3 Mar" or "17 Nov to 1 Dec" */
export function spanText(hold: Hold, now: Now, dayOf: DayWriter): string {
  const { from, until } = hold;
  const start = dayOf(Date.parse(from));
  if (isInFuture(hold, now)) return `Dated ${start}, in the future`;
  if (until === NO_END) return `Since ${start}`;
  const end = dayOf(Date.parse(until));
  if (until > toIso(now)) return `Since ${start}, until ${end}`;
  return start === end ? `On ${start}` : `${start} to ${end}`;
}

/** "noted again 14 Dec · worse on 3 Jan". Only a lump is said to be "not checked". */
export function latestText(group: MarkGroup, dayOf: DayWriter): string {
  const course = courseOf(group);
  const latest = [course.findLast(({ what }) => what === 'again'), course.findLast(isCheck)];
  const facts = course
    .filter((sighting) => latest.includes(sighting))
    .map((sighting) => sightingText({ ...sighting, sizeMm: null }, dayOf));
  return [...facts, ...(latest[1] || group.kind !== 'lump' ? [] : ['not checked'])].join(' · ');
}

/** "used twice since, perhaps once more" or "no use logged in that time" */
export function heldUseText({ used, maybe }: UseWhileHeld, hasEnded: boolean): string {
  const when = hasEnded ? 'in that time' : 'since';
  const perhaps = maybe.length > 0 && timesText(maybe.length);
  if (used.length > 0)
    return `used ${timesText(used.length)} ${when}${perhaps ? `, perhaps ${perhaps} more` : ''}`;
  return perhaps ? `perhaps used ${perhaps} ${when}, with no spot logged` : `no use logged ${when}`;
}
