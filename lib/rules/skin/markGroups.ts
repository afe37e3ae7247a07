import type { Change, MarkKind, SkinMark } from '@/lib/rules/logbook/records';
import type { Place } from '@/lib/rules/logbook/zones';
import { compareText } from '@/lib/rules/order';
import type { Iso } from '@/lib/rules/time/instants';

import { type Hold, holdOfMark } from './holds';
import { goneAt, markEnd } from './marks';

/** Marks of one kind on one place whose times overlap. They are stored apart, and shown and reported as one. */
export interface MarkGroup extends Hold, Place {
  kind: MarkKind;
  /** In the order in which they were noted. */
  marks: SkinMark[];
}

/** One thing that was recorded about a mark. `again` is a later mark of its group. */
export interface Sighting {
  at: Iso;
  what: 'noted' | 'again' | Change;
  sizeMm: number | null;
}

const LATEST_TOLD = 3;

/** In the order in which they began. */
export function groupMarks(marks: SkinMark[]): MarkGroup[] {
  const groups: MarkGroup[] = [];
  const latest = new Map<string, MarkGroup>();
  for (const mark of [...marks].sort((a, b) => compareText(a.notedAt, b.notedAt))) {
    const { kind, zoneId, spot, notedAt } = mark;
    const key = `${kind} ${zoneId} ${spot}`;
    const open = latest.get(key);
    if (open && notedAt < open.until) {
      open.marks.push(mark);
      if (markEnd(mark) > open.until) open.until = markEnd(mark);
    } else {
      const group = Object.assign(holdOfMark(mark), { kind, zoneId, marks: [mark] });
      groups.push(group);
      latest.set(key, group);
    }
  }
  return groups;
}

/** The first group that holds one of those marks. */
export function groupOf(marks: SkinMark[], ...markIds: string[]): MarkGroup | undefined {
  return groupMarks(marks).find((group) => group.marks.some(({ id }) => markIds.includes(id)));
}

/** Whether a check has found it gone since it was last noted. */
export function wasFoundGone({ marks }: MarkGroup): boolean {
  return goneAt(marks.at(-1)!) !== undefined;
}

/** Oldest first. "Gone" is stored on each of the group's marks, and given once. */
export function courseOf({ marks }: MarkGroup): Sighting[] {
  const course: Sighting[] = [];
  marks.forEach((mark, index) => {
    course.push({ at: mark.notedAt, what: index === 0 ? 'noted' : 'again', sizeMm: mark.sizeMm });
    mark.checks.forEach(({ at, change, sizeMm }) => course.push({ at, what: change, sizeMm }));
  });
  return course
    .sort((a, b) => compareText(a.at, b.at))
    .filter(
      ({ at, what }, index, all) =>
        what !== 'gone' || all[index + 1]?.what !== 'gone' || all[index + 1].at !== at,
    );
}

/** When it was noted, its last three checks or repeats, and its greatest width if those leave that out. */
export function briefCourse(group: MarkGroup): Sighting[] {
  const course = courseOf(group);
  const told = [course[0], ...course.slice(-LATEST_TOLD)];
  const widest = [...told, ...course].reduce((a, b) => ((b.sizeMm ?? 0) > (a.sizeMm ?? 0) ? b : a));
  return course.filter((sighting) => sighting === widest || told.includes(sighting));
}

export function isCheck({ what }: Sighting): boolean {
  return what !== 'noted' && what !== 'again';
}
