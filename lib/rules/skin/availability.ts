import type { Records } from '@/lib/rules/logbook/collections';
import { DEVICE_KINDS, type DeviceKind, type Pause, type SkinMark } from '@/lib/rules/logbook/records';
import { type Zone, ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { kindsOn } from '@/lib/rules/logbook/zoneSettings';
import { compareText } from '@/lib/rules/order';
import { NO_END, toIso } from '@/lib/rules/time/instants';

import { holdOfPause, holdsAt } from './holds';
import { closesZone, marksInForce } from './marks';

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
}

/** Why a zone may not be used. `marked` is by marks that leave no spot free. */
export type Bar = 'off' | 'otherKind' | 'paused' | 'marked';

export type AvailabilityRecords = Pick<Records, 'zoneSettings' | 'earlierZones' | 'skinMarks' | 'pauses'>;

/** Every zone at the instant `at`, in the figure's order. Only before `now` can other zones than today's have been on. */
export function availabilityAt(
  records: AvailabilityRecords,
  instant: number,
  now = instant,
): ZoneAvailability[] {
  const at = toIso(instant);
  const earlier = instant < now ? records.earlierZones.find(({ until }) => until > at) : undefined;
  const marks = marksInForce(records.skinMarks, instant);
  const pauses = records.pauses
    .filter((pause) => holdsAt(holdOfPause(pause), at))
    .sort((a, b) => compareText(b.until ?? NO_END, a.until ?? NO_END));

  // The settings are in the figure's order too.
  return records.zoneSettings.map((setting) => {
    const { zoneId, restDaysOverride } = setting;
    const zone = ZONE_BY_ID[zoneId];
    const kinds = earlier ? DEVICE_KINDS.filter((kind) => earlier[kind].includes(zoneId)) : kindsOn(setting);
    return {
      zone,
      kinds,
      leftOut: zone.extra && kinds.length === 0,
      restDaysOverride,
      marks: marks.filter((mark) => mark.zoneId === zoneId),
      pause: pauses.find(({ zoneIds }) => zoneIds.includes(zoneId)),
    };
  });
}

/** The one answer to whether the zone may be used for the kind: nothing if it may. */
export function barTo({ zone, kinds, marks, pause }: ZoneAvailability, kind: DeviceKind): Bar | undefined {
  if (!kinds.includes(kind)) return kinds.length === 0 ? 'off' : 'otherKind';
  if (pause) return 'paused';
  return marks.length > 0 && closesZone(marks, zone) ? 'marked' : undefined;
}

export function ofZone<T extends { zone: Zone }>(zones: T[], zoneId: string): T {
  return zones.find(({ zone }) => zone.id === zoneId)!;
}
