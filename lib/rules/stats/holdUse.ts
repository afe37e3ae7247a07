import type { Records } from '@/lib/rules/logbook/collections';
import type { Pause, Placement } from '@/lib/rules/logbook/records';
import { samePlace } from '@/lib/rules/logbook/zones';
import { compareText } from '@/lib/rules/order';
import { type Hold, holdOfPause, usedWhileHeld, type UseWhileHeld } from '@/lib/rules/skin/holds';
import { lumpsLeftOpen } from '@/lib/rules/skin/lumps';
import { groupMarks, type MarkGroup, wasFoundGone } from '@/lib/rules/skin/markGroups';
import { NO_END, toIso } from '@/lib/rules/time/instants';

import type { Period } from './period';

/** A mark or a pause as of a period. Its use is counted from its own start to then. */
export interface HoldUse<Held extends Hold = Hold> extends UseWhileHeld {
  hold: Held;
  inForce: boolean;
  /** Whether one of the range's own placements began on its skin. */
  usedInRange: boolean;
  /** For a lump that ran out and was not found gone: all use of its skin since it was noted. */
  leftOpen?: UseWhileHeld;
  /** For a lump in force: the one before it on that place, unless it was found gone. They may well be the same. */
  earlier?: MarkGroup;
}

export type MarkUse = HoldUse<MarkGroup>;
export type PauseUse = HoldUse<Hold & { pause: Pause }>;

/**
 * The marks and pauses that held at any time in the range, and the lumps that were left open before it. Each list is
 * oldest first, and holds nothing that was recorded after the range. `suspects` are all that may be on held skin.
 */
export function holdUses(
  { skinMarks, pauses, placements }: Records,
  suspects: Placement[],
  { bounds, asOf }: Period,
): { markUses: MarkUse[]; pauseUses: PauseUse[] } {
  const lastInstant = Math.min(asOf, bounds[1] - 1);
  const [start, end, last] = [...bounds, lastInstant].map(toIso);
  const groups = groupMarks(
    skinMarks
      .filter(({ notedAt }) => notedAt < end)
      .map((mark) =>
        mark.checks.some(({ at }) => at >= end)
          ? { ...mark, checks: mark.checks.filter(({ at }) => at < end) }
          : mark,
      ),
  );
  const open = new Set<Hold>(lumpsLeftOpen(groups, lastInstant));

  function withUse<Held extends Hold>(hold: Held): HoldUse<Held> {
    const { used, maybe } = usedWhileHeld(suspects, hold, end);
    return {
      hold,
      used,
      maybe,
      inForce: hold.until > last,
      usedInRange: used.some(({ placedAt }) => placedAt >= start),
      leftOpen: open.has(hold) ? usedWhileHeld(placements, { ...hold, until: NO_END }, end) : undefined,
    };
  }

  function markUse(group: MarkGroup): MarkUse {
    const use = withUse(group);
    if (!use.inForce || group.kind !== 'lump') return use;
    const earlier = groups.findLast(
      (other) => other.from < group.from && other.kind === 'lump' && samePlace(other, group),
    );
    return earlier && !wasFoundGone(earlier) ? { ...use, earlier } : use;
  }

  return {
    markUses: groups
      .filter((group) => group.until > start || group.from >= start || open.has(group))
      .map(markUse),
    pauseUses: pauses
      .map((pause) => ({ ...holdOfPause(pause), pause }))
      .filter(({ from, until }) => from < end && until > start && until > from)
      .sort((a, b) => compareText(a.from, b.from))
      .map(withUse),
  };
}
