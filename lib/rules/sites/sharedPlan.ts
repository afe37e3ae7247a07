import type { Logbook } from '@/lib/rules/logbook/collections';
import { devicesInUse } from '@/lib/rules/logbook/devices';
import { latestOfType, neighboursOf } from '@/lib/rules/logbook/placements';
import type { Pause, Placement, SharedPlan, SkinMark } from '@/lib/rules/logbook/records';
import { type Place, touchesSpot } from '@/lib/rules/logbook/zones';
import { heldAt, type HeldSkin, heldSkinSince } from '@/lib/rules/skin/heldSkin';
import { DAY, type Now } from '@/lib/rules/time/instants';

type PlanStep = SharedPlan['steps'][number];

/** The steps of the shared plan that the placement's device had yet to take. */
export function stepsToCome(
  { prefs: { sharedPlan }, placements }: Logbook,
  placement: Placement,
): PlanStep[] {
  if (!sharedPlan) return [];
  const own = sharedPlan.steps.filter(({ deviceTypeId }) => deviceTypeId === placement.deviceTypeId);
  const cameAfterSharing = ({ createdAt }: Placement): boolean => createdAt > sharedPlan.sharedAt;
  const wearsAfter = ({ placedAt, wearDays }: Placement, { at }: PlanStep): number =>
    (Date.parse(at) - Date.parse(placedAt)) / (wearDays * DAY);
  const stepTakenBy = (taker: Placement): number =>
    own.findIndex((step) => step.zoneId === taker.zoneId && Math.abs(wearsAfter(taker, step)) <= 1);

  if (!cameAfterSharing(placement)) return own;
  if (stepTakenBy(placement) >= 0) return own.slice(stepTakenBy(placement) + 1);
  // One change off the plan is a slip. After two in a row, nobody is following it.
  const { previous } = neighboursOf(placements, placement);
  if (previous && cameAfterSharing(previous) && stepTakenBy(previous) < 0) return [];
  return own.filter((step) => wearsAfter(placement, step) > 0.5);
}

/** What kept a planned place off at an instant. With no spot, the plan sent its reader anywhere in the zone. */
export function holdsOn(held: HeldSkin, { zoneId, spot }: Place, instant: number): (Pause | SkinMark)[] {
  const { pauses = [], marks = [] } = heldAt(held, zoneId, instant) ?? {};
  return [...pauses, ...marks.filter((mark) => spot === null || touchesSpot(mark, spot))];
}

/** Each step that may yet be taken on held skin, once for each mark or pause that holds it. */
export function heldSteps(logbook: Logbook, now: Now): { step: PlanStep; holdId: string }[] {
  const held = heldSkinSince(logbook, now);
  return devicesInUse(logbook.deviceTypes).flatMap(({ id, wearDays }) => {
    const latest = latestOfType(logbook.placements, id);
    return (latest ? stepsToCome(logbook, latest) : [])
      .filter(({ at }) => Date.parse(at) + wearDays * DAY > now)
      .flatMap((step) =>
        holdsOn(held, step, Math.max(Date.parse(step.at), now)).map((hold) => ({ step, holdId: hold.id })),
      );
  });
}

/** Whether a change to the log put a mark or a pause in the shared plan's way. */
export function holdsPlannedSkin(before: Logbook, after: Logbook, now: Now): boolean {
  const { skinMarks, pauses } = before;
  if (skinMarks === after.skinMarks && pauses === after.pauses) return false;
  const known = heldSteps({ ...after, skinMarks, pauses }, now);
  return heldSteps(after, now).some(
    ({ step, holdId }) => !known.some((other) => other.step === step && other.holdId === holdId),
  );
}
