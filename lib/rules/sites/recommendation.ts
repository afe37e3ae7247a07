import type { Logbook } from '@/lib/rules/logbook/collections';
import { deviceById } from '@/lib/rules/logbook/devices';
import { dueAt, latestOfType } from '@/lib/rules/logbook/placements';
import type { DeviceType, Placement } from '@/lib/rules/logbook/records';
import { type Place, type Zone, ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { compareText } from '@/lib/rules/order';
import { sumOf } from '@/lib/rules/sumOf';
import { DAY, type Now } from '@/lib/rules/time/instants';

import type { SpotState, ZoneState, ZoneStatus } from './status';

interface Site {
  state: ZoneState;
  /** The spot that the card names. */
  spot?: SpotState;
}

export type Recommendation =
  | (Site & { kind: 'ready'; leastUsed: boolean; bySensorSide: boolean })
  /** The zone is resting, or only this device is on it, but its named spot is rested. */
  | (Site & { kind: 'restedSpot' })
  /** Not rested. With `inTime`, it will be when the device is due. */
  | (Site & { kind: 'waiting'; inTime: boolean })
  | { kind: 'none'; cause: 'off' | 'paused' | 'marked' | 'pausedOrMarked' | 'occupied' };

const MAX_REST_RATIO = 3;
const SHARE_WEIGHT = 2;
const TIE = 1e-9;

export function placeOf(recommendation: Recommendation): Place | undefined {
  if (recommendation.kind === 'none') return undefined;
  return { zoneId: recommendation.state.zone.id, spot: recommendation.spot?.id ?? null };
}

export function isRested({ kind }: Recommendation): boolean {
  return kind === 'ready' || kind === 'restedSpot';
}

export function isRestedWhenDue(card: Recommendation): boolean {
  return isRested(card) || (card.kind === 'waiting' && card.inTime);
}

/** The spot that the card names in a zone. None is suggested where the device may be on any. */
function namedSpot({ marks, spots, suggestedSpot }: ZoneState, trackSpots: boolean): SpotState | undefined {
  if (!trackSpots && marks.length === 0) return undefined;
  return suggestedSpot ?? spots.find((spot) => spot.marks.length === 0);
}

function pickBest(states: ZoneState[], merit: (state: ZoneState) => number, last?: Placement): ZoneState {
  const best = Math.max(...states.map(merit));
  const lastSide = last && ZONE_BY_ID[last.zoneId].side;
  const repeatsSide = (state: ZoneState): number => Number(state.zone.side === lastSide);
  return states
    .filter((state) => best - merit(state) <= TIE)
    .sort((a, b) => repeatsSide(a) - repeatsSide(b) || compareText(a.zone.label, b.zone.label))[0];
}

/** The side that the device is kept on, if any: that of the sensor placed last among those that are on. */
function sideToKeep({ placements, deviceTypes }: Logbook, device: DeviceType): Zone['side'] | undefined {
  if (device.kind !== 'infusion' || !device.sameSideAsSensor) return undefined;
  const sensor = placements.findLast(
    ({ removedAt, deviceTypeId }) =>
      removedAt === null && deviceById(deviceTypes, deviceTypeId).kind === 'sensor',
  );
  return sensor && ZONE_BY_ID[sensor.zoneId].side;
}

const someOrAll = (states: ZoneState[], test: (state: ZoneState) => boolean): ZoneState[] =>
  states.some(test) ? states.filter(test) : states;

function noZone(states: ZoneState[], device: DeviceType): Recommendation {
  const on = states.filter(({ kinds }) => kinds.includes(device.kind));
  const [paused, marked] = ['paused', 'marked'].map((held) => on.some(({ bar }) => bar === held));
  if (paused) return { kind: 'none', cause: marked ? 'pausedOrMarked' : 'paused' };
  return { kind: 'none', cause: marked ? 'marked' : on.length > 0 ? 'occupied' : 'off' };
}

/** `passedOver` are the ids of zones to leave out. */
export function recommend(
  states: ZoneState[],
  logbook: Logbook,
  device: DeviceType,
  at: Now,
  passedOver: string[] = [],
): Recommendation {
  const latest = latestOfType(logbook.placements, device.id);
  const last = latest ?? logbook.placements.at(-1);
  const siteAt = (state: ZoneState): Site => ({ state, spot: namedSpot(state, logbook.prefs.trackSpots) });
  const having = (wanted: ZoneStatus): ZoneState[] =>
    states.filter(({ status, zone }) => status === wanted && !passedOver.includes(zone.id));

  const ready = having('ready');
  if (ready.length > 0) {
    const recentTotal = sumOf(states, ({ recentCount }) => recentCount);
    const merit = ({ lastEnd, restDays, recentCount }: ZoneState): number =>
      Math.min((at - lastEnd) / DAY / restDays, MAX_REST_RATIO) -
      (SHARE_WEIGHT * recentCount) / Math.max(recentTotal, 1);
    const side = sideToKeep(logbook, device);
    const candidates = someOrAll(ready, ({ zone }) => zone.side === side);
    const best = pickBest(candidates, merit, last);
    return {
      kind: 'ready',
      ...siteAt(best),
      leastUsed: states.every(
        ({ status, recentCount }) => status !== 'ready' || recentCount >= best.recentCount,
      ),
      bySensorSide: candidates.length < ready.length,
    };
  }

  const resting = having('resting');
  const own = having('active').filter(({ occupants }) =>
    occupants.every(({ deviceTypeId }) => deviceTypeId === device.id),
  );
  const hasRestedSpot = (state: ZoneState): boolean => siteAt(state).spot?.status === 'ready';
  const candidates = [resting.filter(hasRestedSpot), own.filter(hasRestedSpot), resting, own].find(
    ({ length }) => length > 0,
  );
  if (!candidates) return noZone(states, device);
  // A zone from which nothing has come off has no time of its own.
  const best = pickBest(candidates, ({ readyAt }) => -Math.max(readyAt, at), last);
  const site = siteAt(best);
  if (hasRestedSpot(best)) return { kind: 'restedSpot', ...site };
  const { status, readyAt } = site.spot ?? best;
  const inTime = status === 'resting' && latest?.removedAt === null && readyAt <= dueAt(latest);
  return { kind: 'waiting', ...site, inTime };
}

/** What the card shows once some zones have been passed over. */
export interface Offer {
  recommendation: Recommendation;
  /** The zones to pass over for the next rested place, or none to start again. Absent if there is only this one. */
  another?: string[];
}

export function offerAfter(passedOver: string[], ...args: [ZoneState[], Logbook, DeviceType, Now]): Offer {
  const recommendation = recommend(...args, passedOver);
  if (!isRested(recommendation)) return passedOver.length > 0 ? offerAfter([], ...args) : { recommendation };
  const further = [...passedOver, placeOf(recommendation)!.zoneId];
  if (isRested(recommend(...args, further))) return { recommendation, another: further };
  return { recommendation, another: passedOver.length > 0 ? [] : undefined };
}
