import { deviceById } from '@/lib/rules/log/devices';
import type { Handover } from '@/lib/rules/log/ends';
import type { Outcome } from '@/lib/rules/log/logging';
import type { MarkDetails } from '@/lib/rules/log/marks';
import type { Placement } from '@/lib/rules/log/records';
import { ZONE_BY_ID } from '@/lib/rules/log/zones';

import { momentText, shortDayWriter } from './dates';
import { avoidedUntil, markNoun, markPhrase } from './markText';
import type { Explanation, Viewing } from './statusText';
import { capitalized, deviceInSentence, wearText } from './words';

const zoneOf = (placement: Placement): string => ZONE_BY_ID[placement.zoneId].label;

const moment = (iso: string, { locale, at }: Viewing): string => momentText(Date.parse(iso), locale, at);

function placementText(placement: Placement, { deviceTypes }: Viewing): string {
  return `the ${deviceInSentence(deviceById(deviceTypes, placement.deviceTypeId))} on ${zoneOf(placement)}`;
}

/** "about Wed 6 Jan, 7:42 am", for a closed placement. */
function endText({ removedAt, endEstimated }: Placement, viewing: Viewing): string {
  return `${endEstimated ? 'about ' : ''}${moment(removedAt!, viewing)}`;
}

/** "2.9 d", "about 3.0 d" or "still on" */
export function wornText({ placedAt, removedAt, endEstimated }: Placement): string {
  if (removedAt === null) return 'still on';
  return `${endEstimated ? 'about ' : ''}${wearText(Date.parse(removedAt) - Date.parse(placedAt))}`;
}

/** What saving a new entry does to the placement before it. */
export function explainHandover({ effect, after }: Handover): string {
  return {
    closes: `Ends ${zoneOf(after)}`,
    movesEstimate: `Moves the estimated end of ${zoneOf(after)} to this start`,
    trims: `Overlaps ${zoneOf(after)}`,
  }[effect];
}

export function explainOldSite(old: Placement): string {
  return `${zoneOf(old)} comes off after ${wornText(old)}.`;
}

/** How a new entry that is dated before another ends. */
export function explainEnd({ saved, next }: Outcome, viewing: Viewing): string {
  const reason = saved.removedAt === next?.placedAt ? ', when the next was placed' : '';
  return `This one ends ${endText(saved, viewing)}${saved.endEstimated ? ', when it was due' : reason}`;
}

/** The question asked before a placement is cut short. */
export function explainTrim(
  { saved, handover, next, stopsForNext }: Outcome,
  isNew: boolean,
  viewing: Viewing,
): string {
  const earlier = handover?.effect === 'trims' ? handover.before : undefined;
  const until = (placement: Placement): string =>
    placement.removedAt === null ? 'is still on' : `was on until ${endText(placement, viewing)}`;
  return [
    earlier &&
      `In the log, ${placementText(earlier, viewing)} ${until(earlier)}. Trim it to end ${moment(saved.placedAt, viewing)}?`,
    stopsForNext &&
      !isNew &&
      `This one runs into ${placementText(next!, viewing)}. Trim this one to end ${endText(saved, viewing)}?`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function explainCorrection(original: Placement, corrected: Outcome, viewing: Viewing): Explanation {
  const trimmed = corrected.handover
    ? ` ${zoneOf(corrected.handover.after)} then ends at that time too.`
    : '';
  return {
    title: `Already logged here: ${moment(original.placedAt, viewing)}`,
    detail: `If that is this one, correct its time to ${moment(corrected.saved.placedAt, viewing)}.${trimmed}`,
  };
}

/** `placement` has the end that it would run on to. */
export function explainRunOn(placement: Placement, viewing: Viewing): Explanation {
  const name = placementText(placement, viewing);
  return placement.removedAt === null
    ? { title: `Reopen ${name}`, detail: 'This placement ended it. Reopen it if it is still on.' }
    : {
        title: `Let ${name} run on`,
        detail: `This placement ended it. It then ends ${endText(placement, viewing)}.`,
      };
}

/** "Bruise at the lower outer spot, avoided until 20 Jan." */
export function explainMarksLeft(marks: MarkDetails[], { locale, at }: Viewing): string {
  const dayOf = shortDayWriter(locale, at);
  return marks
    .map((mark) => `${capitalized(markPhrase(mark))}, avoided ${avoidedUntil(mark, dayOf)}.`)
    .join(' ');
}

/** "the lump and the rash" */
export function marksInSentence(marks: MarkDetails[]): string {
  return marks.map(({ kind }) => `the ${markNoun(kind)}`).join(' and ');
}
