import type { DeviceType, Placement } from './logbook';
import { compareText, latestOfType } from './placements';
import type { ZoneState } from './status';
import { DAY } from './time';
import { ZONE_BY_ID } from './zones';

export type Recommendation =
  | { kind: 'ready'; state: ZoneState; leastUsed: boolean }
  | { kind: 'waiting'; state: ZoneState }
  | { kind: 'none'; cause: 'allOff' | 'allOccupied' };

const MAX_REST_RATIO = 3;
const SHARE_WEIGHT = 2;
const TIE = 1e-9;

function pickBest(states: ZoneState[], merit: (state: ZoneState) => number, last?: Placement): ZoneState {
  const best = Math.max(...states.map(merit));
  const lastSide = last && ZONE_BY_ID[last.zoneId].side;
  const repeatsSide = (state: ZoneState): number => Number(state.zone.side === lastSide);
  return states
    .filter((state) => best - merit(state) <= TIE)
    .sort((a, b) => repeatsSide(a) - repeatsSide(b) || compareText(a.zone.label, b.zone.label))[0];
}

export function recommend(
  states: ZoneState[],
  placements: Placement[],
  device: DeviceType,
  now: number,
): Recommendation {
  const last = latestOfType(placements, device.id) ?? placements.at(-1);

  const ready = states.filter(({ status }) => status === 'ready');
  if (ready.length > 0) {
    const recentTotal = states.reduce((total, { recentCount }) => total + recentCount, 0);
    const merit = ({ lastEnd, restDays, recentCount }: ZoneState): number =>
      Math.min((now - lastEnd) / DAY / restDays, MAX_REST_RATIO) -
      (SHARE_WEIGHT * recentCount) / Math.max(recentTotal, 1);
    const state = pickBest(ready, merit, last);
    return {
      kind: 'ready',
      state,
      leastUsed: ready.every((other) => other.recentCount >= state.recentCount),
    };
  }

  const resting = states.filter(({ status }) => status === 'resting');
  if (resting.length > 0)
    return { kind: 'waiting', state: pickBest(resting, ({ readyAt }) => -readyAt, last) };

  return { kind: 'none', cause: states.some(({ status }) => status === 'active') ? 'allOccupied' : 'allOff' };
}
