import type { Pause } from '@/lib/rules/logbook/records';
import { type Zone, ZONES } from '@/lib/rules/logbook/zones';
import type { Sighting } from '@/lib/rules/skin/markGroups';

import type { DayWriter } from './markText';
import { capitalized, counted, zoneList } from './words';

export const REGION_NAMES: Record<Zone['region'], string> = {
  abdomen: 'Abdomen',
  thigh: 'Thighs',
  arm: 'Arms',
  buttock: 'Buttocks',
  lowerBack: 'Lower back',
  chest: 'Chest',
  calf: 'Calves',
};

const SIGHTING_WORDS: Record<Sighting['what'], string> = {
  noted: 'noted',
  again: 'again',
  better: 'better on',
  same: 'the same on',
  worse: 'worse on',
  gone: 'gone on',
};

/** ", 20 mm", to follow other words. */
export function widthText(sizeMm: number | null): string {
  return sizeMm === null ? '' : `, ${sizeMm} mm`;
}

/** "noted 14 Oct, 20 mm" or "worse on 17 Dec" */
export function sightingText({ at, what, sizeMm }: Sighting, dayOf: DayWriter): string {
  return `${SIGHTING_WORDS[what]} ${dayOf(Date.parse(at))}${widthText(sizeMm)}`;
}

/** "once", "twice" or "3 times" */
export function timesText(count: number): string {
  return ['once', 'twice'][count - 1] ?? counted(count, 'time');
}

/** "Abdomen, front thighs paused". A region is named in place of its zones when all of them are there. */
export function pauseName({ zoneIds }: Pick<Pause, 'zoneIds'>): string {
  const zones = ZONES.filter(({ id }) => zoneIds.includes(id));
  const isWhole = (region: Zone['region']): boolean =>
    ZONES.every((zone) => zone.region !== region || zones.includes(zone));
  const regions = new Set(
    zones.filter(({ region }) => isWhole(region)).map(({ region }) => REGION_NAMES[region].toLowerCase()),
  );
  const others = zoneList(
    zones.filter(({ region }) => !isWhole(region)),
    (pair) => pair.replace(/(arm|thigh|buttock|flank)$/, '$1s'),
  );
  return `${capitalized([...regions, others].filter(Boolean).join(', '))} paused`;
}
