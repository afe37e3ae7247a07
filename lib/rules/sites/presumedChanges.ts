import type { Logbook } from '@/lib/rules/logbook/collections';
import { expectedEnd, isEarly } from '@/lib/rules/logbook/placements';
import type { Placement } from '@/lib/rules/logbook/records';
import type { Place } from '@/lib/rules/logbook/zones';
import { DAY, type Now, toIso } from '@/lib/rules/time/instants';

import { stepsToCome } from './sharedPlan';

/** A change that would follow a placement, and is not in the log. */
export interface PresumedChange {
  at: number;
  /** Where the shared plan had it. */
  planned?: Place;
}

/** One for each step still to come, one wear apart, whether or not its time has come. */
function plannedChanges(logbook: Logbook, placement: Placement, now: Now): PresumedChange[] {
  const sharedAt = logbook.prefs.sharedPlan?.sharedAt;
  if (!sharedAt || sharedAt >= toIso(now)) return [];
  // What the plan started from was still on when it was shared.
  const first = Math.max(
    expectedEnd(placement),
    placement.createdAt <= sharedAt ? Date.parse(sharedAt) : -Infinity,
  );
  return stepsToCome(logbook, placement).map(({ zoneId, spot }, index) => ({
    at: first + index * placement.wearDays * DAY,
    planned: { zoneId, spot },
  }));
}

/** Those that were due by now, oldest first. A placement that is in doubt has at least one. */
export function presumedChanges(logbook: Logbook, placement: Placement, now: Now): PresumedChange[] {
  const steps = plannedChanges(logbook, placement, now);
  const changes: PresumedChange[] = [];
  for (let at = steps[0]?.at ?? expectedEnd(placement); ; at += placement.wearDays * DAY) {
    const step = steps.at(changes.length);
    // One that nobody planned may only be a little late.
    if (at >= (step ? now : now - DAY)) return changes;
    changes.push(step ?? { at });
  }
}

/** The plan's changes up to the one that put the device in this zone, which is last. None if no step is likely to have. */
export function changesLeadingTo(
  zoneId: string,
  logbook: Logbook,
  placement: Placement,
  now: Now,
): PresumedChange[] {
  const wear = placement.wearDays * DAY;
  const steps = plannedChanges(logbook, placement, now);
  const distances = steps.map(({ at, planned }, index) => {
    const isTooFarAhead =
      at >= now && isEarly((now - Date.parse(placement.placedAt)) / (index + 1), placement.wearDays);
    return planned?.zoneId !== zoneId || isTooFarAhead ? Infinity : Math.max(at - now, now - at - wear, 0);
  });
  const nearest = Math.min(...distances);
  return nearest <= 2 * wear ? steps.slice(0, distances.indexOf(nearest) + 1) : [];
}
