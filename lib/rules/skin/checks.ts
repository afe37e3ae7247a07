import type { Logbook } from '@/lib/rules/logbook/collections';
import { type Change, CHANGES, type SkinMark } from '@/lib/rules/logbook/records';
import { compareText } from '@/lib/rules/order';
import { Refusal } from '@/lib/rules/refusal';
import { toIso } from '@/lib/rules/time/instants';

import { groupOf, type MarkGroup, type Sighting, wasFoundGone } from './markGroups';
import { renewed, STARTING_AVOID_DAYS, widthError, withMark } from './marks';

/** `stillThere` is for a mark that has ended. */
export type Answer = Change | 'stillThere';

export interface CheckRequest {
  /** Any mark of the group. */
  markId: string;
  answer: Answer;
  sizeMm: number | null;
  /** For the mark that `stillThere` makes. */
  renewalId: string;
}

export function answersFor(group: MarkGroup, now: number): readonly Answer[] {
  if (group.until > toIso(now)) return CHANGES;
  return wasFoundGone(group) ? ['stillThere'] : ['gone', 'stillThere'];
}

function groupToChange(marks: SkinMark[], markId: string): MarkGroup {
  const group = groupOf(marks, markId);
  if (!group) throw new Refusal('Not saved: this was deleted elsewhere.');
  return group;
}

export function saveCheck(
  { skinMarks }: Logbook,
  { markId, answer, sizeMm, renewalId }: CheckRequest,
  now: number,
): Partial<Logbook> {
  const group = groupToChange(skinMarks, markId);
  const latest = group.marks.findLast(({ notedAt }) => notedAt <= toIso(now)) ?? group.marks[0];
  const width = group.kind === 'lump' && answer !== 'gone' ? sizeMm : null;
  const problem = widthError(width);
  if (problem) throw new Refusal(problem);
  if (answer === 'stillThere') {
    const again = renewed(latest, renewalId, STARTING_AVOID_DAYS[group.kind], now);
    return { skinMarks: withMark(skinMarks, { ...again, sizeMm: width }, now) };
  }
  if (answer !== 'gone' && group.until <= toIso(now))
    throw new Refusal('Not saved: this mark has just ended. Open it again.');

  const checked = (mark: SkinMark): SkinMark => {
    const check = { at: toIso(Math.max(now, Date.parse(mark.notedAt))), change: answer, sizeMm: width };
    return { ...mark, checks: [...mark.checks, check].sort((a, b) => compareText(a.at, b.at)) };
  };
  const marks = answer === 'gone' ? group.marks : [latest];
  return { skinMarks: marks.reduce((all, mark) => withMark(all, checked(mark), now), skinMarks) };
}

/** Takes it from each mark of the group that holds it. */
export function deleteCheck(
  { skinMarks }: Logbook,
  { markId, check }: { markId: string; check: Sighting },
  now: number,
): Partial<Logbook> {
  return {
    skinMarks: groupToChange(skinMarks, markId).marks.reduce((all, mark) => {
      const found = mark.checks.find(
        ({ at, change, sizeMm }) => at === check.at && change === check.what && sizeMm === check.sizeMm,
      );
      return found
        ? withMark(all, { ...mark, checks: mark.checks.filter((other) => other !== found) }, now)
        : all;
    }, skinMarks),
  };
}
