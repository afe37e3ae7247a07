import type { Logbook } from '@/lib/rules/logbook/collections';
import { deviceById } from '@/lib/rules/logbook/devices';
import { latestOfType, outlastsTwoWears } from '@/lib/rules/logbook/placements';
import type { Placement } from '@/lib/rules/logbook/records';
import type { Clock } from '@/lib/rules/time/instants';

import { endAtStartOf } from './ends';
import type { Revision } from './revisions';

/** An offer to let the placement that an entry ended run on, now that the entry has moved or gone. */
export interface RunOn extends Revision {
  /** Whether the offer starts on. */
  likely: boolean;
}

/** `edited` is what `original` becomes, and is absent when it is deleted. */
export function runOnOffer(
  { placements, deviceTypes }: Logbook,
  original: Placement,
  edited: Placement | undefined,
  clock: Clock,
): RunOn | undefined {
  const ofType = placements.filter(({ deviceTypeId }) => deviceTypeId === original.deviceTypeId);
  const index = ofType.findIndex(({ id }) => id === original.id);
  const next = ofType[index + 1];
  // It may have taken the place of another device of its kind.
  const { kind } = deviceById(deviceTypes, original.deviceTypeId);
  const replaced = deviceTypes
    .filter(
      (other) => other.kind === kind && ![original, edited].some((each) => each?.deviceTypeId === other.id),
    )
    .map(({ id }) => latestOfType(placements, id));
  const previous = [ofType[index - 1], ...replaced].find((each) => each?.removedAt === original.placedAt);
  if (!previous) return undefined;

  const stays = edited?.deviceTypeId === original.deviceTypeId;
  const end = stays
    ? endAtStartOf(next && next.placedAt < edited.placedAt ? next : edited)
    : { removedAt: original.removedAt, endEstimated: original.endEstimated };
  const gainsNothing = end.removedAt !== null && end.removedAt <= original.placedAt;
  const putsArchivedOn = end.removedAt === null && deviceById(deviceTypes, previous.deviceTypeId).archived;
  if (gainsNothing || putsArchivedOn) return undefined;

  return {
    before: previous,
    after: { ...previous, ...end },
    likely: !outlastsTwoWears(previous, end.removedAt === null ? clock : Date.parse(end.removedAt)),
  };
}
