import type { Logbook } from '@/lib/rules/logbook/collections';
import type { Placement } from '@/lib/rules/logbook/records';
import { refuseStale } from '@/lib/rules/refusal';
import type { Clock } from '@/lib/rules/time/instants';

import { withRevisions } from './revisions';
import { runOnOffer } from './runOn';
import type { EntryRequest } from './saving';
import { marksTiedTo, withMarksParted } from './tiedMarks';

export interface DeleteRequest extends Pick<EntryRequest, 'runOn' | 'keepAnswers'> {
  original: Placement;
  /** Also deletes the skin marks that it left. */
  withMarks?: boolean;
}

export function deletePlacement(
  logbook: Logbook,
  { original, runOn, keepAnswers, withMarks = false }: DeleteRequest,
  clock: Clock,
): Logbook {
  refuseStale(logbook.placements, original);
  const offer = runOn ? runOnOffer(logbook, original, undefined, clock) : undefined;
  const rest = {
    ...logbook,
    placements: logbook.placements.filter(({ id }) => id !== original.id),
    skinMarks: withMarksParted(
      logbook.skinMarks,
      marksTiedTo(logbook.skinMarks, original.id),
      withMarks,
      clock,
    ),
  };
  return withRevisions(rest, offer ? [offer] : [], clock, keepAnswers);
}
