import type { Logbook } from '@/lib/rules/logbook/collections';
import { withPlacements } from '@/lib/rules/logbook/placements';
import type { Placement } from '@/lib/rules/logbook/records';
import { refuseStale } from '@/lib/rules/refusal';
import { withMark } from '@/lib/rules/skin/marks';

import { runOnOffer } from './runOn';
import { detached, marksOfPlacement } from './tiedMarks';

export interface DeleteRequest {
  original: Placement;
  runOn?: boolean;
  /** Also deletes the skin marks that it left. */
  withMarks?: boolean;
}

export function deletePlacement(
  logbook: Logbook,
  { original, runOn, withMarks }: DeleteRequest,
  now: number,
): Logbook {
  refuseStale(logbook.placements, original);
  const offer = runOn ? runOnOffer(logbook, original, undefined, now) : undefined;
  const rest = logbook.placements.filter(({ id }) => id !== original.id);
  const left = marksOfPlacement(logbook.skinMarks, original.id);
  return {
    ...logbook,
    placements: offer ? withPlacements(rest, [offer.placement]) : rest,
    skinMarks: left.reduce(
      (marks, mark) =>
        withMarks ? marks.filter(({ id }) => id !== mark.id) : withMark(marks, detached(mark), now),
      logbook.skinMarks,
    ),
  };
}
