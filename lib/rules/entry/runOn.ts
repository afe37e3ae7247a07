import type { Logbook } from '@/lib/rules/logbook/collections';
import { deviceById } from '@/lib/rules/logbook/devices';
import { outlastsTwoWears } from '@/lib/rules/logbook/placements';
import type { Placement } from '@/lib/rules/logbook/records';
import { compareText } from '@/lib/rules/order';
import { toIso } from '@/lib/rules/time/instants';

/** An offer to let the placement that an entry ended run on, now that the entry has moved or gone. */
export interface RunOn {
  /** That placement, with its new end. */
  placement: Placement;
  /** Whether the offer starts on. */
  likely: boolean;
}

/** `edited` is what `original` becomes, and is absent when it is deleted. */
export function runOnOffer(
  { placements, deviceTypes }: Logbook,
  original: Placement,
  edited: Placement | undefined,
  now: number,
): RunOn | undefined {
  const ofType = placements.filter(({ deviceTypeId }) => deviceTypeId === original.deviceTypeId);
  const index = ofType.findIndex(({ id }) => id === original.id);
  const [previous, next] = [ofType[index - 1], ofType[index + 1]];
  if (previous?.removedAt !== original.placedAt) return undefined;

  const stays = edited?.deviceTypeId === original.deviceTypeId;
  const end = stays
    ? { removedAt: [edited.placedAt, (next ?? edited).placedAt].sort(compareText)[0], endEstimated: false }
    : { removedAt: original.removedAt, endEstimated: original.endEstimated };
  const gainsNothing = end.removedAt !== null && end.removedAt <= original.placedAt;
  const putsArchivedOn = end.removedAt === null && deviceById(deviceTypes, previous.deviceTypeId).archived;
  if (gainsNothing || putsArchivedOn) return undefined;

  return {
    placement: { ...previous, ...end, updatedAt: toIso(now) },
    likely: !outlastsTwoWears(previous, end.removedAt === null ? now : Date.parse(end.removedAt)),
  };
}
