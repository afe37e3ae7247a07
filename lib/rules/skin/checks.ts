import type { Logbook } from '@/lib/rules/logbook/collections';
import { type Change, CHANGES, type SkinMark } from '@/lib/rules/logbook/records';
import { compareText } from '@/lib/rules/order';
import { Refusal } from '@/lib/rules/refusal';
import { type Clock, DAY, type Iso, latestAllowed, NO_END, type Now, toIso } from '@/lib/rules/time/instants';

import { courseOf, groupOf, isCheck, type MarkGroup, type Sighting, wasFoundGone } from './markGroups';
import { avoidEnd, lengthStart, renewed, STARTING_AVOID_DAYS, widthError, withMark } from './marks';

/** `stillThere` is for a mark that has ended. */
export type Answer = Change | 'stillThere';

export interface CheckRequest {
  /** Any mark of the group. */
  markId: string;
  answer: Answer;
  sizeMm: number | null;
  /** When the skin was looked at, if the user chose a date. */
  at?: number;
  /** For the mark that `stillThere` makes. */
  renewalId: string;
}

const DAYS_AVOIDED_AFTER_CHECK = 14;

/** For a check made at that instant. */
export function answersFor(group: MarkGroup, instant: number): readonly Answer[] {
  if (group.until > toIso(instant)) return CHANGES;
  return wasFoundGone(group) ? ['stillThere'] : ['gone', 'stillThere'];
}

/** The last that was recorded of it, apart from what is dated in the future. */
function lastSighting(group: MarkGroup, now: Now): Sighting {
  const course = courseOf(group);
  return course.findLast(({ at }) => at <= toIso(latestAllowed(now))) ?? course[0];
}

/** A check's date until the user chooses one. It comes last even by a clock that has gone back. */
export function checkDate(group: MarkGroup, clock: Clock, now: Now): number {
  return Math.max(clock, Date.parse(lastSighting(group, now).at));
}

export function checkDateError(group: MarkGroup, at: number, now: Now): string | undefined {
  if (Number.isNaN(at)) return 'Enter a full date and time';
  if (at > latestAllowed(now)) return "A check can't be in the future";
  const last = lastSighting(group, now);
  if (at < Date.parse(last.at))
    return `A check can't be before ${isCheck(last) ? 'the last one' : 'the mark was noted'}`;
}

/** The later end that a check gives a mark that is no better, if the mark would end sooner. */
export function endAfterCheck(until: Iso, answer: Answer | undefined, from: number): Iso | undefined {
  const end = toIso(from + DAYS_AVOIDED_AFTER_CHECK * DAY);
  return (answer === 'same' || answer === 'worse') && until < end ? end : undefined;
}

function groupToChange(marks: SkinMark[], markId: string): MarkGroup {
  const group = groupOf(marks, markId);
  if (!group) throw new Refusal('Not saved: this was deleted elsewhere.');
  return group;
}

export function saveCheck(
  { skinMarks }: Logbook,
  { markId, answer, sizeMm, at: chosen, renewalId }: CheckRequest,
  clock: Clock,
  now: Now,
): Partial<Logbook> {
  const group = groupToChange(skinMarks, markId);
  const date = chosen ?? checkDate(group, clock, now);
  const width = group.kind === 'lump' && answer !== 'gone' ? sizeMm : null;
  const problem = checkDateError(group, date, now) ?? widthError(width);
  if (problem) throw new Refusal(problem);

  const [at, from] = [toIso(date), lengthStart(date, clock, now)];
  const latest = group.marks.findLast(({ notedAt }) => notedAt <= at)!;
  if (answer === 'stillThere') {
    const avoidUntil = avoidEnd(from, STARTING_AVOID_DAYS[group.kind]);
    const again = renewed(latest, { id: renewalId, notedAt: at, avoidUntil, sizeMm: width });
    return { skinMarks: withMark(skinMarks, again, clock) };
  }
  if (answer !== 'gone' && group.until <= toIso(from))
    throw new Refusal('Not saved: this mark has just ended. Open it again.');

  const checked = (mark: SkinMark): SkinMark => {
    const check = { at: at > mark.notedAt ? at : mark.notedAt, change: answer, sizeMm: width };
    return {
      ...mark,
      avoidUntil: endAfterCheck(mark.avoidUntil ?? NO_END, answer, from) ?? mark.avoidUntil,
      checks: [...mark.checks, check].sort((a, b) => compareText(a.at, b.at)),
    };
  };
  const marks = answer === 'gone' ? group.marks : [latest];
  return { skinMarks: marks.reduce((all, mark) => withMark(all, checked(mark), clock), skinMarks) };
}

/** Takes it from each mark of the group that holds it. */
export function deleteCheck(
  { skinMarks }: Logbook,
  { markId, check }: { markId: string; check: Sighting },
  clock: Clock,
): Partial<Logbook> {
  return {
    skinMarks: groupToChange(skinMarks, markId).marks.reduce((all, mark) => {
      const found = mark.checks.find(
        ({ at, change, sizeMm }) => at === check.at && change === check.what && sizeMm === check.sizeMm,
      );
      return found
        ? withMark(all, { ...mark, checks: mark.checks.filter((other) => other !== found) }, clock)
        : all;
    }, skinMarks),
  };
}
