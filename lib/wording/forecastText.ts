import { ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import type { Forecast, Step } from '@/lib/rules/sites/forecast';
import { holdOfPause } from '@/lib/rules/skin/holds';
import { groupMarks } from '@/lib/rules/skin/markGroups';
import { type Iso, NO_END } from '@/lib/rules/time/instants';

import { dateText, type Locale, shortDayWriter } from './dates';
import { areaName, markNoun } from './skinText';
import { capitalized, placeText } from './words';

export const NO_PLACE = 'No zone is available';

export function stepZone({ place }: Step): string {
  return place ? ZONE_BY_ID[place.zoneId].label : NO_PLACE;
}

export function stepDay({ at, spare }: Step, locale: Locale): string {
  return spare ? 'If needed' : dateText(at, locale, at);
}

/** What a step says besides its place. `shownBy` is the number that stands for it on the figure. */
export function stepRemarks({ place, rested }: Step, shownBy: number | undefined): string {
  const remarks = [place && !rested && 'not fully rested', shownBy && `see ${shownBy} on the figure`];
  return capitalized(remarks.filter(Boolean).join(' · '));
}

export interface KeepOff {
  sign: 'mark' | 'pause';
  /** "Abdomen lower-left, upper outer spot (bruise, until 20 Jan)" */
  text: string;
}

/** The skin that is held now. */
export function keepOffs({ zones, now }: Forecast, locale: Locale): KeepOff[] {
  const dayOf = shortDayWriter(locale, now);
  const why = (cause: string, until: Iso): string =>
    `(${cause}${until === NO_END ? '' : `, until ${dayOf(Date.parse(until))}`})`;
  const marks = groupMarks(zones.flatMap((zone) => zone.marks)).map((group): KeepOff => ({
    sign: 'mark',
    text: `${placeText(group)} ${why(markNoun(group.kind), group.until)}`,
  }));
  const pauses = [...new Set(zones.flatMap(({ pause }) => pause ?? []))].map((pause): KeepOff => {
    const held = zones.filter((zone) => zone.pause === pause).map(({ zone }) => zone.id);
    return {
      sign: 'pause',
      text: `${areaName(held)} ${why('paused', holdOfPause(pause).until)}`,
    };
  });
  return [...marks, ...pauses];
}
