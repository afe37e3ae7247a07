import type { Records } from '@/lib/rules/logbook/collections';
import { openOfType } from '@/lib/rules/logbook/placements';
import type { DeviceType, Placement, Plan } from '@/lib/rules/logbook/records';

import { tally, type Tally, type Wear } from './wears';

export interface DeviceUse extends Tally {
  device: DeviceType;
  /** Those of its placements in the range, or today's if it has none. */
  plans: Plan[];
  medianWear: number | null;
  onNow?: Placement;
}

function medianWearOf(wears: Wear[]): number | null {
  const measured = wears.filter(({ end, placement }) => end !== null && !placement.endEstimated);
  if (measured.length === 0) return null;
  const lengths = new Float64Array(measured.map(({ start, end }) => end! - start)).sort();
  return (lengths[(lengths.length - 1) >> 1] + lengths[lengths.length >> 1]) / 2;
}

/** The devices that are in use or were used in the range, the most used first. */
export function deviceUses({ deviceTypes, placements }: Records, rangeWears: Wear[]): DeviceUse[] {
  return deviceTypes
    .map((device) => {
      const wears = rangeWears.filter((wear) => wear.device === device);
      return {
        ...tally(wears),
        device,
        plans: wears.length > 0 ? wears.map(({ placement }) => placement) : [device],
        medianWear: medianWearOf(wears),
        onNow: openOfType(placements, device.id),
      };
    })
    .filter((use) => !use.device.archived || use.placements > 0 || use.onNow)
    .sort((a, b) => b.placements - a.placements);
}
