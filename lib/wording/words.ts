import { STARTING_DETAILS } from '@/lib/rules/logbook/devices';
import type { DeviceKind, DeviceType, MarkKind, Problem } from '@/lib/rules/logbook/records';
import { oppositeZone, type Place, type Zone, ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { DAY, HOUR, MINUTE } from '@/lib/rules/time/instants';

export const NO_VALUE = '—';

/** As the spreadsheet has them. */
export const KIND_NAMES: Record<DeviceKind, string> = { infusion: 'Infusion', sensor: 'Sensor' };

/** As people say them. */
export const KIND_LABELS: Record<DeviceKind, string> = {
  infusion: 'Pump set or pod',
  sensor: 'Sensor (CGM)',
};

/** What one device of the kind is called in a sentence. */
export const KIND_NOUNS: Record<DeviceKind, string> = { infusion: 'set', sensor: 'sensor' };

export const SIDE_NAMES: Record<Zone['side'], string> = { left: 'Left', right: 'Right' };

export const VIEW_NAMES: Record<Zone['view'], string> = { front: 'Front', back: 'Back' };

export const REGION_NAMES: Record<Zone['region'], string> = {
  abdomen: 'Abdomen',
  thigh: 'Thighs',
  arm: 'Arms',
  buttock: 'Buttocks',
  lowerBack: 'Lower back',
  chest: 'Chest',
  calf: 'Calves',
};

export const PROBLEM_NAMES: Record<Problem, string> = {
  highGlucose: 'High glucose',
  blocked: 'Blocked or leaking',
  badReadings: 'Failed or bad readings',
  fellOff: 'Fell off',
  painful: 'Painful',
  bled: 'Bled',
};

export const MARK_NAMES: Record<MarkKind, string> = {
  lump: 'Lump',
  bruise: 'Bruise',
  rash: 'Rash',
  scar: 'Scar',
  other: 'Other',
};

export function capitalized(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function plural(noun: string): string {
  return noun === 'rash' ? 'rashes' : noun === 'calf' ? 'calves' : `${noun}s`;
}

/** "1 zone", "1,600 zones" */
export function counted(count: number, noun: string): string {
  return `${String(count).replace(/\B(?=(\d{3})+$)/g, ',')} ${count === 1 ? noun : plural(noun)}`;
}

/** "a, b and c" */
export function listed(parts: string[]): string {
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}

export function percent(share: number): string {
  return share > 0 && share < 0.005 ? '<1%' : `${Math.round(share * 100)}%`;
}

/** Rounded down, so that it does not flatter the skin. */
export function restText(rest: number): string {
  return `${Math.floor(rest / DAY)} d`;
}

export function daysRoundedDown(length: number): string {
  return (Math.floor((10 * length) / DAY) / 10).toFixed(1);
}

/** "2.9 d", "5 h" or "14 min" */
export function wearText(worn: number): string {
  if (worn < HOUR) return `${Math.floor(worn / MINUTE)} min`;
  return worn < DAY ? `${Math.floor(worn / HOUR)} h` : `${(worn / DAY).toFixed(1)} d`;
}

/** "14", or "10–14" where they differ. */
export function spreadText(values: number[]): string {
  const distinct = [...new Set(values)];
  return distinct.length === 1 ? String(distinct[0]) : `${Math.min(...distinct)}–${Math.max(...distinct)}`;
}

/** "the pump set", but "the Omnipod": only the app's own names are known not to be brands. */
export function deviceInSentence({ name }: DeviceType): string {
  return Object.values(STARTING_DETAILS).some((details) => details.name === name) ? name.toLowerCase() : name;
}

/** "upper outer" */
export function spotWords(spot: string): string {
  return spot.replace('-', ' ');
}

/** "upper outer spot" */
export function spotName(spot: string): string {
  return `${spotWords(spot)} spot`;
}

/** "Abdomen lower-left, upper outer spot" */
export function placeText({ zoneId, spot }: Place, nameOf = spotName): string {
  const { label } = ZONE_BY_ID[zoneId];
  return spot === null ? label : `${label}, ${nameOf(spot)}`;
}

/** "High glucose, painful" */
export function problemsText(problems: Problem[]): string {
  return capitalized(problems.map((problem) => PROBLEM_NAMES[problem].toLowerCase()).join(', '));
}

const ONE_ACROSS_THE_BODY = ['upper chest', 'upper abdomen', 'lower abdomen', 'lower back'];

/** "front thighs" or "lower back" */
export function pairName(pair: string): string {
  return ONE_ACROSS_THE_BODY.includes(pair) ? pair : plural(pair);
}

/** "upper chest (both), left outer thigh" */
export function zoneList(zones: Zone[], both = (pair: string): string => `${pair} (both)`): string {
  return zones
    .flatMap((zone) => {
      if (!zones.includes(oppositeZone(zone))) return [zone.label.toLowerCase()];
      return zone.side === 'left' ? [both(zone.pair)] : [];
    })
    .join(', ');
}

export function linesOf(text: string): string[] {
  return text
    .split(/[\r\n\u2028\u2029]+/)
    .map((line) => line.trim())
    .filter(Boolean);
}
