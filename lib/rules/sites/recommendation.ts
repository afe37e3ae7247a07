import type { Logbook } from '@/lib/rules/logbook/collections';
import { deviceById } from '@/lib/rules/logbook/devices';
import { latestOfType } from '@/lib/rules/logbook/placements';
import type { DeviceType, Placement } from '@/lib/rules/logbook/records';
import { type Place, type Zone, ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { compareText } from '@/lib/rules/order';
import { DAY } from '@/lib/rules/time/instants';

import type { SpotState, ZoneState } from './status';

interface Site {
  state: ZoneState;
  /** The spot that the card names. */
  spot?: SpotState;
}

export type Recommendation =
  | (Site & { kind: 'ready'; leastUsed: boolean; bySensorSide: boolean })
  /** The zone is resting. With `restedSpot`, its named spot is not. */
  | (Site & { kind: 'restedSpot' | 'waiting' })
  | { kind: 'none'; cause: 'allOff' | 'allMarked' | 'allOccupied' };

const MAX_REST_RATIO = 3;
const SHARE_WEIGHT = 2;
const TIE = 1e-9;

export function placeOf(recommendation: Recommendation): Place | undefined {
  if (recommendation.kind === 'none') return undefined;
  return { zoneId: recommendation.state.zone.id, spot: recommendation.spot?.id ?? null };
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

export function recommend(
  states: ZoneState[],
  logbook: Logbook,
  device: DeviceType,
  at: number,
): Recommendation {
  const last = latestOfType(logbook.placements, device.id) ?? logbook.placements.at(-1);
  const namedSpot = ({ marks, suggestedSpot }: ZoneState): SpotState | undefined =>
    logbook.prefs.trackSpots || marks.length > 0 ? suggestedSpot : undefined;

  const ready = states.filter(({ status }) => status === 'ready');
  if (ready.length > 0) {
    const recentTotal = states.reduce((total, { recentCount }) => total + recentCount, 0);
    const merit = ({ lastEnd, restDays, recentCount }: ZoneState): number =>
      Math.min((at - lastEnd) / DAY / restDays, MAX_REST_RATIO) -
      (SHARE_WEIGHT * recentCount) / Math.max(recentTotal, 1);
    const side = sideToKeep(logbook, device);
    const candidates = someOrAll(ready, ({ zone }) => zone.side === side);
    const state = pickBest(candidates, merit, last);
    return {
      kind: 'ready',
      state,
      spot: namedSpot(state),
      leastUsed: ready.every((other) => other.recentCount >= state.recentCount),
      bySensorSide: candidates.length < ready.length,
    };
  }

  const resting = states.filter(({ status }) => status === 'resting');
  if (resting.length > 0) {
    const hasRestedSpot = (state: ZoneState): boolean => namedSpot(state)?.status === 'ready';
    const state = pickBest(someOrAll(resting, hasRestedSpot), ({ readyAt }) => -readyAt, last);
    return { kind: hasRestedSpot(state) ? 'restedSpot' : 'waiting', state, spot: namedSpot(state) };
  }

  const allowed = states.filter(({ kinds }) => kinds.includes(device.kind));
  if (allowed.length === 0) return { kind: 'none', cause: 'allOff' };
  return {
    kind: 'none',
    cause: allowed.some(({ bar }) => bar === 'marked') ? 'allMarked' : 'allOccupied',
  };
}
