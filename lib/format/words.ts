import { STARTING_DETAILS } from '@/lib/rules/devices';
import type { DeviceKind, DeviceType } from '@/lib/rules/logbook';
import { DAY, HOUR, MINUTE } from '@/lib/rules/time';
import { oppositeZone, type Zone } from '@/lib/rules/zones';

export const NO_VALUE = '—';

export const KIND_NAMES: Record<DeviceKind, string> = { infusion: 'Infusion', sensor: 'Sensor' };

export const SIDE_NAMES: Record<Zone['side'], string> = { left: 'Left', right: 'Right' };

export const VIEW_NAMES: Record<Zone['view'], string> = { front: 'Front', back: 'Back' };

/** "1 zone", "1,600 zones" */
export function counted(count: number, noun: string): string {
  return `${String(count).replace(/\B(?=(\d{3})+$)/g, ',')} ${noun}${count === 1 ? '' : 's'}`;
}

export function percent(share: number): string {
  return `${Math.round(share * 100)}%`;
}

/** A rest is rounded down and days left are rounded up, so that neither flatters the skin. */
export function restText(rest: number): string {
  return `${Math.floor(rest / DAY)} d`;
}

export function daysLeft(readyAt: number, now: number): number {
  return Math.ceil((readyAt - now) / DAY);
}

export function averageRestText(rest: number | null): string {
  return rest === null ? NO_VALUE : `${Math.round(rest / DAY)} d`;
}

/** "2.9 d", "5 h" or "14 min" */
export function wearText(worn: number): string {
  if (worn < HOUR) return `${Math.floor(worn / MINUTE)} min`;
  return worn < DAY ? `${Math.floor(worn / HOUR)} h` : `${(worn / DAY).toFixed(1)} d`;
}

/** "the pump set", but "the Omnipod": only the app's own names are known not to be brands. */
export function deviceInSentence({ name }: DeviceType): string {
  return Object.values(STARTING_DETAILS).some((details) => details.name === name) ? name.toLowerCase() : name;
}

export function zoneInSentence(zone: Zone): string {
  return zone.label.toLowerCase();
}

/** "upper chest (both), left outer thigh" */
export function zoneList(zones: Zone[]): string {
  return zones
    .flatMap((zone) => {
      if (!zones.includes(oppositeZone(zone))) return [zoneInSentence(zone)];
      const area = zoneInSentence(zone)
        .replace(/^abdomen (\w+)-left$/, '$1 abdomen')
        .replace('left ', '');
      return zone.side === 'left' ? [`${area} (both)`] : [];
    })
    .join(', ');
}

export function firstLine(text: string): string {
  return text.trim().split(/[\r\n]/, 1)[0];
}
