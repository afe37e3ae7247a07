import type { Handover } from '@/lib/rules/entry/ends';
import type { Outcome } from '@/lib/rules/entry/saving';
import { deviceById } from '@/lib/rules/logbook/devices';
import type { Placement, Problem } from '@/lib/rules/logbook/records';
import { ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import type { MarkDetails } from '@/lib/rules/skin/marks';
import { DAY } from '@/lib/rules/time/instants';

import { momentText, shortDayWriter } from './dates';
import { avoidedUntil, markNoun, markPhrase } from './skinText';
import type { Explanation, WordingContext } from './statusText';
import { capitalized, counted, deviceInSentence, MARK_NAMES, placeText, PROBLEM_NAMES } from './words';
import { wornText } from './wornText';

const zoneOf = (placement: Placement): string => ZONE_BY_ID[placement.zoneId].label;

const moment = (iso: string, { locale, at }: Pick<WordingContext, 'locale' | 'at'>): string =>
  momentText(Date.parse(iso), locale, at);

function placementText(placement: Placement, { deviceTypes }: WordingContext): string {
  return `the ${deviceInSentence(deviceById(deviceTypes, placement.deviceTypeId))} on ${zoneOf(placement)}`;
}

/** "about Wed 6 Jan, 7:42 am" */
export function startText(
  { placedAt, startEstimated }: Placement,
  context: Pick<WordingContext, 'locale' | 'at'>,
): string {
  return `${startEstimated ? 'about ' : ''}${moment(placedAt, context)}`;
}

/** The same, for a closed placement. */
function endText({ removedAt, endEstimated }: Placement, context: WordingContext): string {
  return `${endEstimated ? 'about ' : ''}${moment(removedAt!, context)}`;
}

/** "2.9 d", "about 3.0 d" or "still on" */
export function timeWornText({
  placedAt,
  removedAt,
  startEstimated,
  endEstimated,
  wearDays,
}: Placement): string {
  if (removedAt === null) return 'still on';
  return `${startEstimated || endEstimated ? 'about ' : ''}${wornText(Date.parse(removedAt) - Date.parse(placedAt), wearDays)}`;
}

/** What saving a new entry does to the placement before it. */
export function explainHandover({ effect, after }: Handover): string {
  return {
    closes: `Ends ${placeText(after)}`,
    cutsEstimate: `Ends ${placeText(after)} earlier than was estimated`,
    trims: `Overlaps ${zoneOf(after)}`,
  }[effect];
}

export function explainOldSite(old: Placement): string {
  return `${placeText(old)}${old.spot ? ',' : ''} comes off after ${timeWornText(old)}.`;
}

/** How a new entry that is dated before another ends. */
export function explainEnd({ saved, next }: Outcome, context: WordingContext): string {
  const reason = saved.endEstimated ? ', when it was due' : '';
  return `This one ends ${endText(saved, context)}${saved.removedAt === next?.placedAt ? ', when the next was placed' : reason}`;
}

/** The question asked before a placement is cut short. */
export function explainTrim(
  { saved, handover, next, overrunsNext }: Outcome,
  context: WordingContext,
): string {
  const earlier = handover?.effect === 'trims' ? handover.before : undefined;
  const until = (placement: Placement): string =>
    placement.removedAt === null ? 'is still on' : `was on until ${endText(placement, context)}`;
  return [
    earlier &&
      `In the log, ${placementText(earlier, context)} ${until(earlier)}. Trim it to end ${moment(saved.placedAt, context)}?`,
    overrunsNext &&
      `This one runs into ${placementText(next!, context)}. Trim this one to end ${endText(saved, context)}?`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Why an end cannot be as late as it was given. */
export function explainOverrun(next: Placement, context: WordingContext): string {
  return `The next one began first: ${zoneOf(next)}, ${startText(next, context)}. This one must end by then.`;
}

/** `other` has the end that a yes would give it. */
export function explainOtherEnding(other: Placement, context: WordingContext): Explanation {
  return {
    title: `Did the ${deviceInSentence(deviceById(context.deviceTypes, other.deviceTypeId))} come off?`,
    detail: `The log still has it on ${placeText(other)}. “Yes” marks it removed ${endText(other, context)}.`,
  };
}

export function explainCorrection(
  original: Placement,
  corrected: Outcome,
  context: WordingContext,
): Explanation {
  const trimmed = corrected.handover
    ? ` ${zoneOf(corrected.handover.after)} then ends at that time too.`
    : '';
  return {
    title: `Already logged here: ${startText(original, context)}`,
    detail: `If that is this one, correct its time to ${startText(corrected.saved, context)}.${trimmed}`,
  };
}

/** `placement` has the end that it would run on to. */
export function explainRunOn(placement: Placement, context: WordingContext): Explanation {
  const name = placementText(placement, context);
  return placement.removedAt === null
    ? { title: `Reopen ${name}`, detail: 'This placement ended it. Reopen it if it is still on.' }
    : {
        title: `Let ${name} run on`,
        detail: `This placement ended it. It then ends ${endText(placement, context)}.`,
      };
}

/** "Bruise at the lower outer spot, avoided until 20 Jan." */
export function explainMarksLeft(marks: MarkDetails[], { locale, at }: WordingContext): string {
  const dayOf = shortDayWriter(locale, at);
  return marks
    .map((mark) => `${capitalized(markPhrase(mark))}, avoided ${avoidedUntil(mark, dayOf)}.`)
    .join(' ');
}

/** "Lump: Back of left arm, upper spot, noted 3 Jan." */
export function explainTiedMark(mark: MarkDetails, { locale, at }: WordingContext): string {
  const noted = shortDayWriter(locale, at)(Date.parse(mark.notedAt));
  return `${MARK_NAMES[mark.kind]}: ${placeText(mark)}${mark.spot ? '' : ', the whole zone'}, noted ${noted}.`;
}

/** "the lump and the rash" */
export function marksInSentence(marks: MarkDetails[]): string {
  return marks.map(({ kind }) => `the ${markNoun(kind)}`).join(' and ');
}

/** "Fell off, lump": what went wrong with a placement, and the marks that it left. */
export function troublesText(problems: Problem[], marks: MarkDetails[]): string {
  return capitalized(
    [
      ...problems.map((problem) => PROBLEM_NAMES[problem]),
      ...new Set(marks.map(({ kind }) => markNoun(kind))),
    ]
      .join(', ')
      .toLowerCase(),
  );
}

/** "After 6 days", or "After about 6 days" from an estimated start. */
export function afterDaysText({ placedAt, startEstimated }: Placement, at: number): string {
  return `After ${startEstimated ? 'about ' : ''}${counted(Math.floor((at - Date.parse(placedAt)) / DAY), 'day')}`;
}
