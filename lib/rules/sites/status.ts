import type { Records } from '@/lib/rules/logbook/collections';
import type { DeviceType, Placement, SkinMark, ZoneSetting } from '@/lib/rules/logbook/records';
import { touchesSpot, type Zone, ZONES } from '@/lib/rules/logbook/zones';
import { allows, restDaysFor, settingOf } from '@/lib/rules/logbook/zoneSettings';
import { closesZone, marksInForce } from '@/lib/rules/skin/marks';
import { DAY, type Iso, toIso } from '@/lib/rules/time/instants';

export type ZoneStatus = 'active' | 'resting' | 'ready' | 'disabled';

/** How a patch of skin stands: a zone, or a spot. A spot is disabled only by a mark. */
export interface SkinState {
  status: ZoneStatus;
  /** The open placements here, of any device type. */
  occupants: Placement[];
  /** Those in force. */
  marks: SkinMark[];
  /** -Infinity where nothing has come off, which has rested for ever. */
  lastEnd: number;
  readyAt: number;
}

export interface SpotState extends SkinState {
  id: string;
}

export interface ZoneState extends SkinState {
  zone: Zone;
  setting: ZoneSetting;
  restDays: number;
  closedByMarks: boolean;
  latest?: Placement;
  /** Placements made here in the last 90 × 24 hours. */
  recentCount: number;
  spots: SpotState[];
  suggestedSpot?: SpotState;
}

interface ZoneUse extends Pick<ZoneState, 'occupants' | 'latest' | 'recentCount'> {
  /** By spot, and under `NO_SPOT` for placements that have none. */
  lastRemovals: Record<string, Iso | undefined>;
}

const RECENT_SPAN = 90 * DAY;
const NO_SPOT = '';

function usageByZone(placements: Placement[], at: number): Record<string, ZoneUse> {
  const uses: Record<string, ZoneUse> = {};
  for (const { id } of ZONES) uses[id] = { occupants: [], recentCount: 0, lastRemovals: {} };
  const recentFrom = toIso(at - RECENT_SPAN);
  for (const placement of placements) {
    const use = uses[placement.zoneId];
    const spot = placement.spot ?? NO_SPOT;
    use.latest = placement;
    if (placement.placedAt >= recentFrom) use.recentCount += 1;
    if (placement.removedAt === null) use.occupants.push(placement);
    else if (placement.removedAt > (use.lastRemovals[spot] ?? ''))
      use.lastRemovals[spot] = placement.removedAt;
  }
  return uses;
}

/**
 * Every zone's state for one device type at the instant `at`. Tissue rests alike from any device, so all
 * placements count.
 */
export function zoneStates(logbook: Records, device: DeviceType, at: number): ZoneState[] {
  const uses = usageByZone(logbook.placements, at);
  const inForce = marksInForce(logbook.skinMarks, at);

  return ZONES.map((zone) => {
    const { lastRemovals, latest, recentCount, occupants } = uses[zone.id];
    const setting = settingOf(logbook.zoneSettings, zone.id);
    const restDays = restDaysFor(setting, device);
    const marks = inForce.filter(({ zoneId }) => zoneId === zone.id);
    const lastEndOn = (spot: string): number => Date.parse(lastRemovals[spot] ?? '') || -Infinity;

    function skinState(
      disabled: boolean,
      skin: Pick<SkinState, 'occupants' | 'marks' | 'lastEnd'>,
    ): SkinState {
      const readyAt = skin.lastEnd + restDays * DAY;
      const freeStatus = at < readyAt ? 'resting' : 'ready';
      const enabledStatus = skin.occupants.length > 0 ? 'active' : freeStatus;
      return { ...skin, readyAt, status: disabled ? 'disabled' : enabledStatus };
    }

    const spots = zone.spots.map(({ id }) => {
      const own = marks.filter((mark) => touchesSpot(mark, id));
      const skin = {
        marks: own,
        occupants: occupants.filter((placement) => touchesSpot(placement, id)),
        lastEnd: Math.max(lastEndOn(id), lastEndOn(NO_SPOT)),
      };
      return { id, ...skinState(own.length > 0, skin) };
    });
    const free = spots.filter((spot) => spot.marks.length + spot.occupants.length === 0);
    const earliestEnd = Math.min(...free.map(({ id }) => lastEndOn(id)));
    const closedByMarks = closesZone(marks, zone);
    const lastEnd = Math.max(...spots.map((spot) => spot.lastEnd));

    return {
      ...skinState(closedByMarks || !allows(setting, device.kind), { occupants, marks, lastEnd }),
      zone,
      setting,
      restDays,
      closedByMarks,
      latest,
      recentCount,
      spots,
      suggestedSpot: free.find(({ id }) => lastEndOn(id) === earliestEnd),
    };
  });
}

export function stateOfZone(states: ZoneState[], zoneId: string): ZoneState {
  return states.find(({ zone }) => zone.id === zoneId)!;
}
