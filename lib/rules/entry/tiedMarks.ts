import type { MarkKind, Placement, SkinMark } from '@/lib/rules/logbook/records';
import { samePlace } from '@/lib/rules/logbook/zones';
import { holdOfMark, holdsAt } from '@/lib/rules/skin/holds';
import { avoidEnd, type MarkDetails, markEnd, STARTING_AVOID_DAYS } from '@/lib/rules/skin/marks';

/** The marks that can be given when a device comes off. */
export const REMOVAL_MARKS = ['lump', 'bruise', 'rash'] as const satisfies MarkKind[];

/**
 * The mark that a closed placement leaves. If one of that kind is in force on the same place, it is that one,
 * extended.
 */
export function markLeftBy(
  marks: SkinMark[],
  placement: Placement,
  { id, kind, wholeZone }: { id: string; kind: MarkKind; wholeZone: boolean },
): MarkDetails {
  const notedAt = placement.removedAt!;
  const left: MarkDetails = {
    id,
    zoneId: placement.zoneId,
    spot: wholeZone ? null : placement.spot,
    kind,
    notedAt,
    avoidUntil: avoidEnd(Date.parse(notedAt), STARTING_AVOID_DAYS[kind]),
    sizeMm: null,
    checks: [],
    note: '',
    placementId: placement.id,
  };
  const same = marks.find(
    (mark) => mark.kind === kind && samePlace(mark, left) && holdsAt(holdOfMark(mark), notedAt),
  );
  if (!same) return left;
  return markEnd(same) < markEnd(left) ? { ...same, avoidUntil: left.avoidUntil } : same;
}

export function marksOfPlacement(marks: SkinMark[], placementId: string): SkinMark[] {
  return marks.filter((mark) => mark.placementId === placementId);
}

/** A mark that stays behind when its placement is moved or deleted. */
export function detached({ placementId: _, ...mark }: SkinMark): MarkDetails {
  return mark;
}
