import type { Logbook } from '@/lib/rules/logbook/collections';
import { latestOfType } from '@/lib/rules/logbook/placements';
import type { DeviceKind } from '@/lib/rules/logbook/records';
import type { ZoneAvailability } from '@/lib/rules/skin/availability';

import { type Capacity, capacityFor, demandsOf, fallsShort } from './capacity';
import { isRestedWhenDue, type Recommendation } from './recommendation';

/** The shortage that Body tells of. Once a kind is in use, an estimate is no reason to warn while the card has a place. */
export function shortageToTell(
  logbook: Logbook,
  kind: DeviceKind,
  zones: ZoneAvailability[],
  card: Recommendation,
): Capacity | undefined {
  const { deviceTypes, placements, prefs } = logbook;
  const wasPlaced = deviceTypes.some((device) => device.kind === kind && latestOfType(placements, device.id));
  if (wasPlaced && isRestedWhenDue(card)) return undefined;
  const capacity = capacityFor(kind, demandsOf(logbook), zones);
  return fallsShort(capacity, prefs.trackSpots) ? capacity : undefined;
}
