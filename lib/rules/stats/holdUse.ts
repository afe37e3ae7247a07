import type { Records } from '@/lib/rules/logbook/collections';
import type { Pause, Placement } from '@/lib/rules/logbook/records';
import { compareText } from '@/lib/rules/order';
import { type Hold, holdOfPause, usedWhileHeld, type UseWhileHeld } from '@/lib/rules/skin/holds';
import { groupMarks, type MarkGroup } from '@/lib/rules/skin/markGroups';
import type { Bounds } from '@/lib/rules/time/calendar';
import { type Iso, type Now, toIso } from '@/lib/rules/time/instants';

/** A mark or a pause as it stood at a range's end. Its use is counted from its own start to then. */
export interface HoldUse extends Hold, UseWhileHeld {
  /** At the range's end, or now if that is sooner. */
  inForce: boolean;
  /** Whether one of the range's own placements began on its skin. */
  usedInRange: boolean;
}

export type MarkUse = MarkGroup & HoldUse;
export type PauseUse = HoldUse & { pause: Pause };

function withUse<Held extends Hold>(
  hold: Held,
  placements: Placement[],
  [start, end]: Iso[],
  now: Iso,
): Held & HoldUse {
  const { used, maybe } = usedWhileHeld(placements, hold, end);
  const usedInRange = used.length > 0 && used[used.length - 1].placedAt >= start;
  return { ...hold, used, maybe, usedInRange, inForce: hold.until >= end || hold.until > now };
}

/** Those noted or in force in the bounds, oldest first, without what was recorded of them later. */
export function marksIn({ skinMarks, placements }: Records, bounds: Bounds, now: Now): MarkUse[] {
  const [start, end, present] = [...bounds, now].map(toIso);
  const known = skinMarks
    .filter(({ notedAt }) => notedAt < end)
    .map((mark) =>
      mark.checks.length > 0 ? { ...mark, checks: mark.checks.filter(({ at }) => at < end) } : mark,
    );
  return groupMarks(known)
    .filter(({ from, until }) => until > start || from >= start)
    .map((group) => withUse(group, placements, [start, end], present));
}

/** Those in force at any time in the bounds, oldest first. */
export function pausesIn({ pauses, placements }: Records, bounds: Bounds, now: Now): PauseUse[] {
  const [start, end, present] = [...bounds, now].map(toIso);
  return pauses
    .map((pause) => ({ ...holdOfPause(pause), pause }))
    .filter(({ from, until }) => from < end && until > start && until > from)
    .sort((a, b) => compareText(a.from, b.from))
    .map((hold) => withUse(hold, placements, [start, end], present));
}
