import { devicesInUse } from './devices';
import type { DeviceKind, Records } from './logbook';
import type { Wear } from './wears';
import { allows } from './zones';

export interface Score {
  placements: number;
  rested: number;
  enabledZones: ReadonlySet<string>;
  /** From 0 to 1. */
  evenness: number;
  /** From 0 to 100, or null with fewer than 2 placements. */
  value: number | null;
}

const MIN_PLACEMENTS = 2;

function evennessOf(counts: number[], zoneCount: number): number {
  let total = 0;
  let weighted = 0;
  for (const count of counts) {
    total += count;
    if (count > 1) weighted += count * Math.log(count);
  }
  if (total === 0 || zoneCount < 2) return 0;
  const entropy = Math.log(total) - weighted / total;
  return Math.min(1, Math.max(0, entropy / Math.log(zoneCount)));
}

function combine(restedShare: number, evenness: number): number {
  return Math.round(100 * (0.6 * restedShare + 0.4 * evenness) + 1e-9);
}

/** Gives a function that scores any stretch of this logbook's placements. */
export function createScorer({ deviceTypes, zoneSettings }: Records): (wears: Wear[]) => Score {
  const zonesFor = (kind: DeviceKind): string[] =>
    zoneSettings.filter((setting) => allows(setting, kind)).map(({ zoneId }) => zoneId);
  const zonesByKind = { infusion: zonesFor('infusion'), sensor: zonesFor('sensor') };
  const zonesInUse = new Set(devicesInUse(deviceTypes).flatMap(({ kind }) => zonesByKind[kind]));

  return (wears) => {
    const counts = new Map<string, number>();
    let enabledZones = zonesInUse;
    let rested = 0;
    const archivedKinds: DeviceKind[] = [];
    for (const { placement, device, rested: wasRested } of wears) {
      counts.set(placement.zoneId, (counts.get(placement.zoneId) ?? 0) + 1);
      if (wasRested) rested += 1;
      if (device.archived && !archivedKinds.includes(device.kind)) {
        archivedKinds.push(device.kind);
        enabledZones = new Set([...enabledZones, ...zonesByKind[device.kind]]);
      }
    }
    const enabledCounts: number[] = [];
    counts.forEach((count, zoneId) => enabledZones.has(zoneId) && enabledCounts.push(count));
    const evenness = evennessOf(enabledCounts, enabledZones.size);
    const value = wears.length < MIN_PLACEMENTS ? null : combine(rested / wears.length, evenness);
    return { placements: wears.length, rested, enabledZones, evenness, value };
  };
}

/** The score of as many placements, all rested and spread as evenly as they can be. */
export function bestPossible({ placements, enabledZones: { size } }: Score): number {
  const counts = Array.from({ length: size }, (_, index) => Math.floor((placements + index) / size));
  return combine(1, evennessOf(counts, size));
}
