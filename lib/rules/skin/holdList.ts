import type { Pause, SkinMark } from '@/lib/rules/logbook/records';
import { compareText } from '@/lib/rules/order';
import { type Now, toIso } from '@/lib/rules/time/instants';

import { type Hold, holdOfPause } from './holds';
import { lumpsToCheck } from './lumps';
import { groupMarks, type MarkGroup } from './markGroups';

/** A group of marks, or a pause, as the user's lists show it. */
export type Listed = { id: string; hold: Hold } & (
  { group: MarkGroup; wantsCheck: boolean; pause?: undefined } | { pause: Pause; group?: undefined }
);

export interface HoldList {
  /** In force or dated in the future: lumps, other marks, then pauses, each newest first. */
  current: Listed[];
  /** The last to end first. */
  earlier: Listed[];
}

export function listHolds(marks: SkinMark[], pauses: Pause[], now: Now): HoldList {
  const groups = groupMarks(marks);
  const toCheck = new Set(lumpsToCheck(marks, now).map((group) => group.marks[0]));
  const all: Listed[] = [
    ...groups.map((group) => ({
      id: group.marks[0].id,
      hold: group,
      group,
      wantsCheck: toCheck.has(group.marks[0]),
    })),
    ...pauses.map((pause) => ({ id: `pause ${pause.id}`, hold: holdOfPause(pause), pause })),
  ];
  const at = toIso(now);
  const rank = ({ group }: Listed): number => (group ? Number(group.kind !== 'lump') : 2);
  return {
    current: all
      .filter(({ hold }) => hold.until > at)
      .sort((a, b) => rank(a) - rank(b) || compareText(b.hold.from, a.hold.from)),
    earlier: all
      .filter(({ hold }) => hold.until <= at)
      .sort((a, b) => compareText(b.hold.until, a.hold.until)),
  };
}
