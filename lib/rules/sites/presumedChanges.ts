import { expectedEnd } from '@/lib/rules/logbook/placements';
import type { Placement, Prefs, SharedPlan } from '@/lib/rules/logbook/records';
import type { Place } from '@/lib/rules/logbook/zones';
import { DAY, type Now, toIso } from '@/lib/rules/time/instants';

/** A change that was due and was not logged. */
export interface PresumedChange {
  at: number;
  /** Where the shared plan had it. */
  planned?: Place;
}

/** The shared plan's steps that were still to come for the placement, and the time before which none was taken. */
function stepsToCome(
  plan: SharedPlan | undefined,
  placement: Placement,
  now: Now,
): [SharedPlan['steps'], number] {
  const own = plan?.steps.filter(({ deviceTypeId }) => deviceTypeId === placement.deviceTypeId) ?? [];
  if (!plan || own.length === 0 || plan.sharedAt >= toIso(now)) return [[], -Infinity];
  if (placement.placedAt <= plan.sharedAt) return [own, Date.parse(plan.sharedAt)];
  const taken = own.findIndex(
    ({ zoneId, at }) =>
      zoneId === placement.zoneId &&
      Math.abs(Date.parse(at) - Date.parse(placement.placedAt)) <= placement.wearDays * DAY,
  );
  return [taken < 0 ? [] : own.slice(taken + 1), -Infinity];
}

/** For a placement that is in doubt at `now`, oldest first. There is at least one. */
export function presumedChanges({ sharedPlan }: Prefs, placement: Placement, now: Now): PresumedChange[] {
  const [steps, notBefore] = stepsToCome(sharedPlan, placement, now);
  const changes: PresumedChange[] = [];
  for (let at = Math.max(expectedEnd(placement), notBefore); ; at += placement.wearDays * DAY) {
    const step = steps.at(changes.length);
    // One that nobody planned may only be a little late.
    if (at >= (step ? now : now - DAY)) return changes;
    changes.push({ at, planned: step && { zoneId: step.zoneId, spot: step.spot } });
  }
}
