import { deviceById } from '@/lib/rules/logbook/devices';
import type { DeviceKind, Placement } from '@/lib/rules/logbook/records';
import type { Caution } from '@/lib/rules/sites/caution';
import type { Concern } from '@/lib/rules/sites/concern';
import type { ZoneState } from '@/lib/rules/sites/status';

import { dateText, shortDayWriter } from './dates';
import { startText } from './entryText';
import { marksSentence } from './skinText';
import { barText, type Explanation, readyWhen, restLeft, type WordingContext } from './statusText';
import { capitalized, counted, deviceInSentence, KIND_NOUNS } from './words';

/** The warning for an entry. `context.at` is the clock. */
export function explainConcern(
  concern: Concern,
  saved: Placement,
  site: ZoneState,
  context: WordingContext,
): Explanation {
  const { at: now, locale, deviceTypes } = context;
  const isPast = Date.parse(saved.placedAt) < now;
  switch (concern.kind) {
    case 'barred': {
      const { kind } = deviceById(deviceTypes, saved.deviceTypeId);
      return { title: `This zone ${isPast ? 'was' : 'is'} ${barText(site, kind, context)}`, detail: '' };
    }
    case 'marked':
      return {
        title: `This ${site.bar === 'marked' ? 'zone' : 'spot'} ${isPast ? 'was' : 'is'} marked`,
        detail: marksSentence(concern.marks, shortDayWriter(locale, now)),
      };
    case 'occupied': {
      const { deviceTypeId, placedAt } = concern.occupant;
      const when =
        placedAt > saved.placedAt ? 'went here meanwhile' : isPast ? 'was here then' : 'is here now';
      return {
        title: `The ${deviceInSentence(deviceById(deviceTypes, deviceTypeId))} ${when}`,
        detail: `Placed ${startText(concern.occupant, context)}.`,
      };
    }
    case 'resting': {
      const { readyAt, bySpot } = concern;
      const [left, unit] = restLeft(readyAt, context);
      const present = unit === 'd' ? `resting for ${counted(left, 'more day')}` : 'still resting';
      const state = isPast ? 'was still resting then' : present;
      return {
        title: bySpot ? `This spot ${isPast ? '' : 'is '}${state}` : capitalized(state),
        detail: `Ready ${readyAt > now ? readyWhen(readyAt, context) : `since ${dateText(readyAt, locale, now)}`}.`,
      };
    }
  }
}

export function cautionText(caution: Caution, kind: DeviceKind, { at, locale }: WordingContext): string {
  const dayOf = shortDayWriter(locale, at);
  switch (caution.kind) {
    case 'planned':
      return `The shared plan had a ${KIND_NOUNS[caution.device.kind]} here about ${dayOf(caution.at)}`;
    case 'lump':
      return `A lump here, avoided until ${dayOf(Date.parse(caution.group.until))}, was never found gone`;
    case 'problems':
      return `${caution.withProblem} of the last ${counted(caution.placements, KIND_NOUNS[kind])} here had a problem`;
  }
}
