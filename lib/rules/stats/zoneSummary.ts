import type { Records } from '@/lib/rules/logbook/collections';
import { firstStartingFrom } from '@/lib/rules/logbook/placements';
import { type Zone, ZONES } from '@/lib/rules/logbook/zones';
import type { Bar } from '@/lib/rules/skin/availability';
import { type Closure, type HeldSkin, type Stretch, timeWithin } from '@/lib/rules/skin/heldSkin';
import type { Bounds } from '@/lib/rules/time/calendar';
import { type Iso, toIso } from '@/lib/rules/time/instants';

import type { MarkUse, PauseUse } from './holdUse';
import { type Score, zonesAtEnd } from './score';
import { ofKind, type Tally, tally, type Wear } from './wears';

/** What is known of a range before it is split by zone. */
export interface RangeFacts {
  bounds: Bounds;
  /** The range's end, or now if that is sooner. */
  asOf: number;
  wears: Wear[];
  /** Began before the range and ran into it. They are drawn, and not counted. */
  carriedOver: Wear[];
  markUses: MarkUse[];
  pauseUses: PauseUse[];
  score: Score;
}

export interface ZoneSummary extends Tally {
  zone: Zone;
  /** Only a zone that is `on` counts for evenness. `otherKind` is on, but for no kind that was worn. */
  standing: 'on' | Bar;
  wears: Wear[];
  /** Those that had a problem. */
  troubled: Wear[];
  /** How many were infusion sets. */
  sets: number;
  carriedOver: Wear[];
  marks: MarkUse[];
  pauses: PauseUse[];
  /** Its stretches of marks and pauses in the range. */
  held: Stretch[];
  share: number;
  /** 0 for an unused zone, else 1 to 5. */
  heatStep: number;
  averageRest: number | null;
  lastUsed: number | null;
}

export const HEAT_STEPS = 5;

export function heatStep(count: number, highestCount: number): number {
  return count === 0 ? 0 : Math.ceil((HEAT_STEPS * count) / highestCount);
}

function averageRestOf(wears: Wear[]): number | null {
  const reuses = wears.filter((wear) => wear.zoneRest !== null);
  return reuses.length > 0 ? reuses.reduce((total, wear) => total + wear.zoneRest!, 0) / reuses.length : null;
}

export function wasWorn({ wears, carriedOver }: ZoneSummary): boolean {
  return wears.length + carriedOver.length > 0;
}

/** Whether a placement, a mark or a pause of the range refers to it. */
export function hasFacts(usage: ZoneSummary): boolean {
  return wasWorn(usage) || usage.marks.length + usage.pauses.length > 0;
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
    const marks = markUses.filter(({ zoneId }) => zoneId === zone.id);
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
      ...tally(own),
      zone,
      standing: standing(),
      wears: own,
      troubled: own.filter((wear) => wear.placement.problems.length > 0),
      sets: ofKind(own, 'infusion').length,
      carriedOver: carriedOver.filter(({ placement }) => placement.zoneId === zone.id),
      marks,
      pauses: pauseUses.filter(({ zoneIds }) => zoneIds.includes(zone.id)),
      held,
      share: own.length / Math.max(wears.length, 1),
      heatStep: heatStep(own.length, highestCount),
      averageRest: averageRestOf(own),
      lastUsed: lastUse ? Date.parse(lastUse) : null,
    };
    return !leftOut || hasFacts(usage) ? usage : [];
  });
  return { zones, highestCount };
}

/** Most used first; equal counts keep the figure's order. */
export function zonesByUse({ zones }: { zones: ZoneSummary[] }): ZoneSummary[] {
  const isIdle = (usage: ZoneSummary): number => Number(!wasWorn(usage)) + Number(usage.standing !== 'on');
  return [...zones].sort((a, b) => b.placements - a.placements || isIdle(a) - isIdle(b));
}
