import type { Records } from '@/lib/rules/logbook/collections';
import { DEVICE_KINDS, type DeviceKind, type Pause, type SkinMark } from '@/lib/rules/logbook/records';
import { type Zone, ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { kindsOn } from '@/lib/rules/logbook/zoneSettings';
import { compareText } from '@/lib/rules/order';
import { type Clock, NO_END, type Now, toIso } from '@/lib/rules/time/instants';

import { type Closure, heldAt, heldSkinSince } from './heldSkin';

/** All that decides whether a zone may be used at one time. */
export interface ZoneAvailability {
  zone: Zone;
  /** The kinds that it is on for. */
  kinds: DeviceKind[];
  /** An extra zone that is on for none. It is shown only where something refers to it. */
  leftOut: boolean;
  restDaysOverride: number | null;
  /** Those in force. */
  marks: SkinMark[];
  /** Of those in force, the one that ends last. */
  pause?: Pause;
  closure?: Closure;
}

/** Why a zone may not be used. */
export type Bar = 'off' | 'otherKind' | Closure;

export type AvailabilityRecords = Pick<Records, 'zoneSettings' | 'earlierZones' | 'skinMarks' | 'pauses'>;

/** Every zone at the instant `at`, in the figure's order. Only before `now` can other zones than today's have been on. */
export function availabilityAt(
  records: AvailabilityRecords,
  instant: number,
  now: Clock | Now = instant,
): ZoneAvailability[] {
  const at = toIso(instant);
  const earlier = instant < now ? records.earlierZones.find(({ until }) => until > at) : undefined;
  const held = heldSkinSince(records, instant);

  // The settings are in the figure's order too.
  return records.zoneSettings.map((setting) => {
    const { zoneId, restDaysOverride } = setting;
    const zone = ZONE_BY_ID[zoneId];
    const kinds = earlier ? DEVICE_KINDS.filter((kind) => earlier[kind].includes(zoneId)) : kindsOn(setting);
    const stretch = heldAt(held, zoneId, instant);
    return {
      zone,
      kinds,
      leftOut: zone.extra && kinds.length === 0,
      restDaysOverride,
      marks: stretch?.marks ?? [],
      pause: stretch?.pauses.sort((a, b) => compareText(b.until ?? NO_END, a.until ?? NO_END))[0],
      closure: stretch?.closure,
    };
  });
}

/** The one answer to whether the zone may be used for the kind: nothing if it may. */
export function barTo({ kinds, closure }: ZoneAvailability, kind: DeviceKind): Bar | undefined {
  if (!kinds.includes(kind)) return kinds.length === 0 ? 'off' : 'otherKind';
  return closure;
}

export function ofZone<T extends { zone: Zone }>(zones: T[], zoneId: string): T {
  return zones.find(({ zone }) => zone.id === zoneId)!;
}
