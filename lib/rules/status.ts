import type { DeviceType, Iso, Logbook, Placement, ZoneSetting } from './logbook';
import { endOf } from './placements';
import { DAY, toIso } from './time';
import { allows, restDaysFor, settingOf, type Zone, ZONES } from './zones';

export type ZoneStatus = 'active' | 'resting' | 'ready' | 'disabled';

export interface ZoneState {
  zone: Zone;
  setting: ZoneSetting;
  status: ZoneStatus;
  restDays: number;
  /** The open placements here, of any device type. */
  occupants: Placement[];
  latest?: Placement;
  /** Placements made here in the last 90 × 24 hours. */
  recentCount: number;
  /** -Infinity for a zone that nothing has come off, which has rested for ever. */
  lastEnd: number;
  readyAt: number;
}

interface ZoneUse extends Pick<ZoneState, 'occupants' | 'latest' | 'recentCount'> {
  lastRemoval: Iso;
}

const RECENT_SPAN = 90 * DAY;

function usageByZone(placements: Placement[], now: number): Record<string, ZoneUse> {
  const uses: Record<string, ZoneUse> = {};
  for (const { id } of ZONES) uses[id] = { occupants: [], recentCount: 0, lastRemoval: '' };
  const recentFrom = toIso(now - RECENT_SPAN);
  for (const placement of placements) {
    const use = uses[placement.zoneId];
    use.latest = placement;
    if (placement.placedAt >= recentFrom) use.recentCount += 1;
    if (placement.removedAt === null) use.occupants.push(placement);
    else if (placement.removedAt > use.lastRemoval) use.lastRemoval = placement.removedAt;
  }
  return uses;
}

/** Every zone's state for one device type. Tissue rests alike from any device, so all placements count. */
export function zoneStates(logbook: Logbook, device: DeviceType, now: number): ZoneState[] {
  const uses = usageByZone(logbook.placements, now);
  return ZONES.map((zone) => {
    const { lastRemoval, ...use } = uses[zone.id];
    const setting = settingOf(logbook.zoneSettings, zone.id);
    const restDays = restDaysFor(setting, device);
    const lastEnd = lastRemoval ? Date.parse(lastRemoval) : -Infinity;
    const readyAt = lastEnd + restDays * DAY;
    const freeStatus = now < readyAt ? 'resting' : 'ready';
    const enabledStatus = use.occupants.length > 0 ? 'active' : freeStatus;
    const status = allows(setting, device.kind) ? enabledStatus : 'disabled';
    return { zone, setting, status, restDays, lastEnd, readyAt, ...use };
  });
}

export function stateOfZone(states: ZoneState[], zoneId: string): ZoneState {
  return states[ZONES.findIndex(({ id }) => id === zoneId)];
}

/** A zone as it was at some instant, before anything later had happened. */
export function zoneStateAt(
  logbook: Logbook,
  device: DeviceType,
  zoneId: string,
  instant: number,
): ZoneState {
  const then = toIso(instant);
  const placements = logbook.placements
    .filter((placement) => placement.zoneId === zoneId && placement.placedAt <= then)
    .map((placement) => (endOf(placement) > then ? { ...placement, removedAt: null } : placement));
  return stateOfZone(zoneStates({ ...logbook, placements }, device, instant), zoneId);
}
