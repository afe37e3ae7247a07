import type { Records } from '@/lib/rules/logbook/collections';
import type { DeviceType, Placement, Lengths } from '@/lib/rules/logbook/records';
import type { Now } from '@/lib/rules/time/instants';

import type { Summary } from './summary';
import { hasEstimate, type Tally, tally, type Wear } from './wears';

export interface DeviceUse extends Tally {
  device: DeviceType;
  /** Those of its placements in the range, or else of the one that ran into it, or else today's. */
  plans: Lengths[];
  medianWear: number | null;
  /** At the range's end, or now if that is sooner. */
  on?: Placement;
}

function medianWearOf(wears: Wear[]): number | null {
  const measured = wears.filter(({ end, placement }) => end !== null && !hasEstimate(placement));
  if (measured.length === 0) return null;
  const lengths = new Float64Array(measured.map(({ start, end }) => end! - start)).sort();
  return (lengths[(lengths.length - 1) >> 1] + lengths[lengths.length >> 1]) / 2;
}

/** The devices worn in the range, the most used first. Until the range has ended, also the others in use. */
export function deviceUses({ deviceTypes }: Records, summary: Summary, now: Now): DeviceUse[] {
  const rangeEnd = summary.bounds[1];
  const isOwn = (device: DeviceType) => (wear: Wear) => wear.device === device;
  return deviceTypes
    .flatMap((device) => {
      const wears = summary.wears.filter(isOwn(device));
      const worn = wears.length > 0 ? wears : summary.carriedOver.filter(isOwn(device));
      const last = worn.at(-1);
      if (!last && (device.archived || rangeEnd <= now)) return [];
      return {
        ...tally(wears),
        device,
        plans: last ? worn.map(({ placement }) => placement) : [device],
        medianWear: medianWearOf(wears),
        on: last && (last.end ?? Infinity) >= rangeEnd ? last.placement : undefined,
      };
    })
    .sort((a, b) => b.placements - a.placements);
}
