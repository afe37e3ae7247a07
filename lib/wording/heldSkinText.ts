import { courseOf } from '@/lib/rules/skin/markGroups';
import type { HoldUse, MarkUse, PauseUse } from '@/lib/rules/stats/holdUse';
import { isLumpInForce } from '@/lib/rules/stats/zoneFindings';
import { NO_END } from '@/lib/rules/time/instants';

import type { DayWriter } from './dates';
import { markNoun, pauseName, sightingText, timesText } from './skinText';
import { capitalized, counted, spotName } from './words';

/** The report's words for marks and pauses. Text between stars is strong. */

export interface Telling {
  dayOf: DayWriter;
  /** See `Findings`. */
  isPast: boolean;
}

/** The day on which it ended or is to end, unless that could still change after the range has ended. */
export function holdEndDay({ until, inForce }: HoldUse, { dayOf, isPast }: Telling): string | undefined {
  return until === NO_END || (inForce && isPast) ? undefined : dayOf(Date.parse(until));
}

/** "14 Oct to 9 Dec" or "since 14 Oct" */
function spanText(hold: HoldUse, telling: Telling): string {
  const [from, until] = [telling.dayOf(Date.parse(hold.from)), holdEndDay(hold, telling)];
  return until ? `${from} to ${until}` : `since ${from}`;
}

/** "*used twice since*, last on 8 Dec; 1 more in this zone has no spot" */
function usageText(hold: HoldUse, telling: Telling): string {
  const { used, maybe, inForce } = hold;
  const when = !inForce ? 'in that time' : holdEndDay(hold, telling) ? 'so far' : 'since';
  const spotless = `in this zone ${maybe.length === 1 ? 'has' : 'have'} no spot`;
  const last = used.at(-1);
  if (!last) {
    return maybe.length > 0
      ? `*may have been used* ${when}: ${counted(maybe.length, 'placement')} ${spotless}`
      : `not used ${when}`;
  }
  const day = `${used.length > 1 ? 'last ' : ''}on ${telling.dayOf(Date.parse(last.placedAt))}`;
  return `*used ${timesText(used.length)}${inForce ? ` ${when}` : ''}*, ${day}${maybe.length > 0 ? `; ${maybe.length} more ${spotless}` : ''}`;
}

export function usageWords(holds: HoldUse[]): string {
  if (holds.some(({ used }) => used.length > 0)) return 'used';
  return holds.some(({ maybe }) => maybe.length > 0) ? 'may have been used' : 'not used';
}

/** Several at once, for those that have no room of their own. */
function jointUsageText(holds: HoldUse[]): string {
  const { size } = new Set(holds.flatMap(({ used }) => used));
  return size > 0 ? `*used ${timesText(size)}*` : usageWords(holds);
}

/** Its first and latest check, and its latest width. */
export function markUseText(mark: MarkUse, telling: Telling): string {
  const course = courseOf(mark);
  const name = `*${markNoun(mark.kind)}*${mark.spot === null ? '' : ` at the ${spotName(mark.spot)}`}`;
  const use = capitalizedRun(usageText(mark, telling));
  if (course.length === 1 && course[0].sizeMm === null) return `${name}, ${spanText(mark, telling)}. ${use}.`;

  const last = course.at(-1)!;
  const told = [...new Set([course[0], course.findLast(({ sizeMm }) => sizeMm !== null) ?? last, last])];
  const end = last.what !== 'gone' && holdEndDay(mark, telling);
  const parts = [
    ...told.map((sighting) => sightingText(sighting, telling.dayOf)),
    end && `marked until ${end}`,
  ];
  return `${name}. ${capitalized(parts.filter(Boolean).join('; '))}. ${use}.`;
}

export function capitalizedRun(text: string): string {
  return text.replace(/^\*?[a-z]/, (letter) => letter.toUpperCase());
}

/** "1 lump, used twice" or "2 lumps and 1 past rash, not used" */
export function briefMarksText(marks: MarkUse[]): string {
  const sortOf = (mark: MarkUse): number => Number(mark.inForce) + Number(isLumpInForce(mark));
  const parts = [...new Set(marks.map(sortOf))].map((sort) => {
    const alike = marks.filter((mark) => sortOf(mark) === sort);
    const [{ kind, inForce }] = alike;
    const noun = `${inForce ? '' : 'past '}${alike.length === 1 || isLumpInForce(alike[0]) ? markNoun(kind) : 'mark'}`;
    return counted(alike.length, noun);
  });
  return `${parts.join(' and ')}, ${jointUsageText(marks)}`;
}

const MOST_NAME_LETTERS = 60;

export function pauseUseText(pause: PauseUse, telling: Telling): string {
  const name = pauseName(pause);
  const shortName = name.length > MOST_NAME_LETTERS ? `${pause.zoneIds.length} zones paused` : name;
  return `*${shortName}* ${spanText(pause, telling)}: ${usageText(pause, telling)}.`;
}

export function morePausesText(pauses: PauseUse[]): string {
  return `${counted(pauses.length, 'more pause')}: ${jointUsageText(pauses)}.`;
}
