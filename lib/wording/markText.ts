import type { MarkKind } from '@/lib/rules/logbook/records';
import type { MarkDetails } from '@/lib/rules/skin/marks';

import { capitalized, MARK_NAMES, spotName } from './words';

/** Writes an instant's day. */
export type DayWriter = (instant: number) => string;

export function markNoun(kind: MarkKind): string {
  return kind === 'other' ? 'other mark' : MARK_NAMES[kind].toLowerCase();
}

function markPlace({ spot }: MarkDetails): string {
  return spot === null ? 'on the whole zone' : `at the ${spotName(spot)}`;
}

/** "lump at the upper outer spot" */
export function markPhrase(mark: MarkDetails): string {
  return `${markNoun(mark.kind)} ${markPlace(mark)}`;
}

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
