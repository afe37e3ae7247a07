import type { Records } from '@/lib/rules/logbook/collections';
import { firstStartingFrom } from '@/lib/rules/logbook/placements';
import { type Zone, ZONES } from '@/lib/rules/logbook/zones';
import type { Bar } from '@/lib/rules/skin/availability';
import { type Closure, type HeldSkin, type Stretch, timeWithin } from '@/lib/rules/skin/heldSkin';
import { type Iso, toIso } from '@/lib/rules/time/instants';

import type { MarkUse, PauseUse } from './holdUse';
import type { Period } from './period';
import { type Score, zonesAtEnd } from './score';
import type { Wear } from './wears';

/** What is known of a range before it is split by zone. */
export interface RangeFacts extends Period {
  wears: Wear[];
  /** Began before the range and ran into it. They are drawn, and not counted. */
  carriedOver: Wear[];
  markUses: MarkUse[];
  pauseUses: PauseUse[];
  score: Score;
}

interface ZoneTotals {
  /** How many of its placements were infusion sets. */
  sets: number;
  withProblem: number;
  averageRest: number | null;
  /** Whether any of the rests behind that counts from an estimated end. */
  restIsEstimated: boolean;
}

export interface ZoneSummary extends ZoneTotals {
  zone: Zone;
  /** Only a zone that is `on` counts for evenness. `otherKind` is on, but for no kind that was worn. */
  standing: 'on' | Bar;
  wears: Wear[];
  carriedOver: Wear[];
  marks: MarkUse[];
  pauses: PauseUse[];
  /** Its stretches of marks and pauses in the range. */
  held: Stretch[];
  share: number;
  /** 0 for an unused zone, else 1 to 5. */
  heatStep: number;
  lastUsed: number | null;
}

export const HEAT_STEPS = 5;

export function heatStep(count: number, highestCount: number): number {
  return count === 0 ? 0 : Math.ceil((HEAT_STEPS * count) / highestCount);
}

function totalsOf(wears: Wear[]): ZoneTotals {
  let [sets, withProblem, reuses, rest, restIsEstimated] = [0, 0, 0, 0, false];
  wears.forEach(({ device, placement, zoneRest, restFrom }) => {
    if (device.kind === 'infusion') sets += 1;
    if (placement.problems.length > 0) withProblem += 1;
    if (zoneRest === null) return;
    reuses += 1;
    rest += zoneRest;
    restIsEstimated ||= restFrom !== 'removal';
  });
  return { sets, withProblem, averageRest: reuses > 0 ? rest / reuses : null, restIsEstimated };
}

export function wasWorn({ wears, carriedOver }: ZoneSummary): boolean {
  return wears.length + carriedOver.length > 0;
}

/** Whether a placement, a mark or a pause of the range refers to it. */
export function hasFacts(usage: ZoneSummary): boolean {
  return wasWorn(usage) || usage.marks.length + usage.pauses.length > 0;
}

/** A zone that is off, and to which nothing refers, is not worth drawing. */
export function isInPlay(usage: ZoneSummary): boolean {
  return usage.standing === 'on' || hasFacts(usage);
}

export function summarizeZones(
  logbook: Records,
  facts: RangeFacts,
  heldSkin: HeldSkin,
): { zones: ZoneSummary[]; highestCount: number } {
  const { bounds, asOf, wears, carriedOver, markUses, pauseUses, score } = facts;
  const byZone = Object.fromEntries(ZONES.map(({ id }): [string, Wear[]] => [id, []]));
  wears.forEach((wear) => byZone[wear.placement.zoneId].push(wear));
  const earlier = logbook.placements.slice(0, firstStartingFrom(logbook.placements, toIso(bounds[0])));
  const lastBefore: Record<string, Iso | undefined> = {};
  earlier.forEach(({ zoneId, placedAt }) => (lastBefore[zoneId] = placedAt));
  const highestCount = Math.max(...ZONES.map(({ id }) => byZone[id].length));

  const zones = zonesAtEnd(logbook, bounds[1]).flatMap(({ zone, kinds, leftOut }) => {
    const own = byZone[zone.id];
    const marks = markUses.filter(({ hold }) => hold.zoneId === zone.id);
    const lastUse = own.at(-1)?.placement.placedAt ?? lastBefore[zone.id];
    const held = heldSkin[zone.id].filter(
      ({ start, end }) => end > bounds[0] && start <= asOf && start < bounds[1],
    );
    const timeClosed = (by: Closure): number =>
      timeWithin(
        held.filter(({ closure }) => closure === by),
        [bounds[0], asOf],
      );
    function standing(): ZoneSummary['standing'] {
      if (score.enabledZones.has(zone.id)) return 'on';
      if (!score.zonesOn.has(zone.id)) return kinds.length === 0 ? 'off' : 'otherKind';
      return timeClosed('marked') > timeClosed('paused') ? 'marked' : 'paused';
    }
    const usage: ZoneSummary = {
      ...totalsOf(own),
      zone,
      standing: standing(),
      wears: own,
      carriedOver: carriedOver.filter(({ placement }) => placement.zoneId === zone.id),
      marks,
      pauses: pauseUses.filter(({ hold }) => hold.zoneIds.includes(zone.id)),
      held,
      share: own.length / Math.max(wears.length, 1),
      heatStep: heatStep(own.length, highestCount),
      lastUsed: lastUse ? Date.parse(lastUse) : null,
    };
    return !leftOut || hasFacts(usage) ? usage : [];
  });
  return { zones, highestCount };
}

/** Most used first; equal counts keep the figure's order. */
export function zonesByUse({ zones }: { zones: ZoneSummary[] }): ZoneSummary[] {
  const isIdle = (usage: ZoneSummary): number => Number(!wasWorn(usage)) + Number(usage.standing !== 'on');
  return [...zones].sort((a, b) => b.wears.length - a.wears.length || isIdle(a) - isIdle(b));
}
