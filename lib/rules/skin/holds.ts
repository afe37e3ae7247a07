import { firstStartingFrom } from '@/lib/rules/logbook/placements';
import type { Pause, Placement } from '@/lib/rules/logbook/records';
import { touchesSpot } from '@/lib/rules/logbook/zones';
import { type Iso, latestAllowed, NO_END, type Now } from '@/lib/rules/time/instants';

import { type MarkDetails, markEnd } from './marks';

/** Skin that is to be kept off for a time, by a mark or a pause. */
export interface Hold {
  zoneIds: string[];
  /** Null is the whole of each zone. */
  spot: string | null;
  from: Iso;
  /** `NO_END` while it has none. */
  until: Iso;
  /** The placement that left the mark, which is never counted against it. */
  placementId?: string | null;
}

/** Whether a placement began on held skin. One with no spot, in a zone with a marked spot, may have. */
export type OnHeldSkin = 'yes' | 'maybe' | 'no';

export function holdOfMark(mark: MarkDetails): Hold {
  const { zoneId, spot, notedAt, placementId } = mark;
  return { zoneIds: [zoneId], spot, from: notedAt, until: markEnd(mark), placementId };
}

export function holdOfPause({ zoneIds, from, until }: Pick<Pause, 'zoneIds' | 'from' | 'until'>): Hold {
  return { zoneIds, spot: null, from, until: until ?? NO_END };
}

export function holdsAt({ from, until }: Hold, at: Iso): boolean {
  return from <= at && at < until;
}

/** As when it was made under a clock that ran ahead. */
export function isInFuture({ from }: Hold, now: Now): boolean {
  return Date.parse(from) > latestAllowed(now);
}

export function onSkinHeldBy(hold: Hold, { id, zoneId, spot, placedAt }: Placement): OnHeldSkin {
  if (!hold.zoneIds.includes(zoneId) || !holdsAt(hold, placedAt) || id === hold.placementId) return 'no';
  if (touchesSpot(hold, spot)) return 'yes';
  return spot === null ? 'maybe' : 'no';
}

/** The placements that began on a hold's skin, and those that may have, each oldest first. */
export interface UseWhileHeld {
  used: Placement[];
  maybe: Placement[];
}

/** `before` leaves out what began later. */
export function usedWhileHeld(placements: Placement[], hold: Hold, before: Iso = NO_END): UseWhileHeld {
  const use: UseWhileHeld = { used: [], maybe: [] };
  const end = before < hold.until ? before : hold.until;
  for (let index = firstStartingFrom(placements, hold.from); placements[index]?.placedAt < end; index += 1) {
    const answer = onSkinHeldBy(hold, placements[index]);
    if (answer !== 'no') use[answer === 'yes' ? 'used' : 'maybe'].push(placements[index]);
  }
  return use;
}
