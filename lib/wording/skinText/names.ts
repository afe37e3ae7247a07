import type { MarkKind } from '@/lib/rules/logbook/records';
import { ZONES } from '@/lib/rules/logbook/zones';
import type { Sighting } from '@/lib/rules/skin/markGroups';
import type { MarkDetails } from '@/lib/rules/skin/marks';
import type { DayWriter } from '@/lib/wording/dates';
import {
  capitalized,
  counted,
  listed,
  MARK_NAMES,
  pairName,
  REGION_NAMES,
  spotName,
} from '@/lib/wording/words';

export function markNoun(kind: MarkKind): string {
  return kind === 'other' ? 'other mark' : MARK_NAMES[kind].toLowerCase();
}

function markPlace({ spot }: MarkDetails): string {
  return spot === null ? 'on the whole zone' : `at the ${spotName(spot)}`;
}

/** "lump at the upper outer spot" */
export function markPhrase(mark: MarkDetails): string {
  return `${markNoun(mark.kind)} ${markPlace(mark)}`;
}

const SIGHTING_WORDS: Record<Sighting['what'], string> = {
  noted: 'noted',
  again: 'noted again',
  better: 'better on',
  same: 'the same on',
  worse: 'worse on',
  gone: 'gone on',
};

/** ", 20 mm", to follow other words. */
export function widthText(sizeMm: number | null): string {
  return sizeMm === null ? '' : `, ${sizeMm}\u00a0mm`;
}

/** "noted 14 Oct, 20 mm" or "worse on 17 Dec" */
export function sightingText({ at, what, sizeMm }: Sighting, dayOf: DayWriter): string {
  return `${SIGHTING_WORDS[what]} ${dayOf(Date.parse(at))}${widthText(sizeMm)}`;
}

/** "once", "twice" or "3 times" */
export function timesText(count: number): string {
  return ['once', 'twice'][count - 1] ?? counted(count, 'time');
}

/** A region or a pair is named in place of its zones when all of them are there. */
function areaParts(zoneIds: string[]): string[] {
  const others = ZONES.filter(({ id }) => !zoneIds.includes(id));
  const names = ZONES.filter(({ id }) => zoneIds.includes(id)).map(({ region, pair, label }) => {
    if (others.some((other) => other.pair === pair)) return label.toLowerCase();
    return others.some((other) => other.region === region)
      ? pairName(pair)
      : REGION_NAMES[region].toLowerCase();
  });
  return [...new Set(names)];
}

/** "Abdomen, front thighs" */
export function areaName(zoneIds: string[]): string {
  return capitalized(areaParts(zoneIds).join(', '));
}

/** "abdomen and front thighs", or "9 zones" where that would take more than `mostNames`. */
export function areaPhrase(zoneIds: string[], mostNames = 3): string {
  const parts = areaParts(zoneIds);
  return parts.length > mostNames ? counted(zoneIds.length, 'zone') : listed(parts);
}
