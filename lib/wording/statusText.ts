import { deviceById } from '@/lib/rules/logbook/devices';
import { dueAt, isOverdue } from '@/lib/rules/logbook/placements';
import type { DeviceKind, DeviceType, Placement } from '@/lib/rules/logbook/records';
import { type Capacity, type PlaceCount, suffices } from '@/lib/rules/sites/capacity';
import type { Recommendation } from '@/lib/rules/sites/recommendation';
import type { SkinState, SpotState, ZoneState, ZoneStatus } from '@/lib/rules/sites/status';
import { DAY, HOUR } from '@/lib/rules/time/instants';

import {
  calendarDaysTo,
  dateText,
  dayText,
  type Locale,
  nearTimeText,
  shortDayWriter,
  timeText,
  weekdayText,
} from './dates';
import { markNoun, markPhrase } from './skinText';
import { capitalized, counted, deviceInSentence, KIND_NOUNS, restText, spotName } from './words';

export const STATUS_NAMES: Record<ZoneStatus, string> = {
  ready: 'Ready',
  resting: 'Resting',
  active: 'Active',
  disabled: 'Off',
};

export function statusName({ status, bar }: ZoneState): string {
  return bar === 'paused' || bar === 'marked' ? capitalized(bar) : STATUS_NAMES[status];
}

/** What statuses are worded against. */
export interface WordingContext<Time = number> {
  /** The instant for which the statuses hold. */
  at: Time;
  locale: Locale;
  deviceTypes: DeviceType[];
}

export interface Explanation {
  title: string;
  detail: string;
}

/** What is on now: "Due Fri", "Due 9:40 pm", "1 d overdue" or "Not on". */
export function dueText(open: Placement | undefined, { at, locale }: WordingContext): string {
  if (!open) return 'Not on';
  const due = dueAt(open);
  const about = open.startEstimated ? 'about ' : '';
  if (at - due >= DAY) return capitalized(`${about}${restText(at - due)} overdue`);
  if (due - at < DAY) return `${due < at ? 'Was due' : 'Due'} ${about}${nearTimeText(due, locale, at)}`;
  const day = locale.calendar.dayOf(due);
  return `Due ${about}${calendarDaysTo(due, locale, at) < 7 ? weekdayText(day) : dayText(day, false)}`;
}

/** How long it has been on: "since 3:10 pm" in its first hour, then "for 2 d 21 h" or "for about 3 d". */
export function timeOnText({ placedAt, startEstimated }: Placement, { at, locale }: WordingContext): string {
  const start = Date.parse(placedAt);
  const about = startEstimated ? 'about ' : '';
  const hours = Math.floor((at - start) / HOUR);
  if (hours < 1) return `since ${about}${timeText(start, locale)}`;
  if (hours < 24) return `for ${about}${hours} h`;
  if (startEstimated || hours % 24 === 0) return `for ${about}${Math.round(hours / 24)} d`;
  return `for ${Math.floor(hours / 24)} d ${hours % 24} h`;
}

/** "at 3:10 pm" within a day, and otherwise "on Fri 15 Jan". */
export function readyWhen(readyAt: number, { at, locale }: WordingContext): string {
  return readyAt - at < DAY
    ? nearTimeText(readyAt, locale, at, 'at ')
    : `on ${dateText(readyAt, locale, at)}`;
}

/** For the figure: `[9, 'd']`, or hours on the last day. */
export function restLeft(readyAt: number, { at, locale }: WordingContext): [count: number, unit: 'd' | 'h'] {
  return readyAt - at < DAY
    ? [Math.ceil((readyAt - at) / HOUR), 'h']
    : [Math.max(calendarDaysTo(readyAt, locale, at), 1), 'd'];
}

/** "turned off" or "paused until 3 Mar". Nothing for marks, which have words of their own. */
export function barText(
  { bar, pause }: ZoneState,
  kind: DeviceKind,
  { at, locale }: WordingContext,
): string | undefined {
  if (pause)
    return pause.until ? `paused until ${shortDayWriter(locale, at)(Date.parse(pause.until))}` : 'paused';
  if (bar === 'otherKind') return `not used for ${kind === 'sensor' ? 'sensors' : 'sets or pods'}`;
  return bar === 'off' ? 'turned off' : undefined;
}

function skinDetails({ status, readyAt, occupants }: SkinState, context: WordingContext): string[] {
  if (status === 'resting') {
    const [left, unit] = restLeft(readyAt, context);
    return [`ready ${unit === 'd' ? `in ${counted(left, 'day')}` : readyWhen(readyAt, context)}`];
  }
  const describe = (placement: Placement): string =>
    `${deviceInSentence(deviceById(context.deviceTypes, placement.deviceTypeId))} on${isOverdue(placement, context.at) ? ', overdue' : ''}`;
  return occupants.map(describe);
}

/** "resting, ready in 9 days, lump at the upper outer spot". Only a screen reader, which lacks the grey, gets "disabled". */
export function statusPhrase(
  state: ZoneState,
  kind: DeviceKind,
  context: WordingContext,
  isSpoken = true,
): string {
  const marks = new Set(state.marks.map(markPhrase));
  const status = (isSpoken || !state.bar) && state.status;
  return [status, barText(state, kind, context), ...skinDetails(state, context), ...marks]
    .filter(Boolean)
    .join(', ');
}

/** "Upper outer spot, resting, ready in 6 days" */
export function spotPhrase(spot: SpotState, context: WordingContext): string {
  const status = spot.status === 'disabled' ? 'marked' : spot.status;
  const marks = new Set(spot.marks.map(({ kind }) => markNoun(kind)));
  return [capitalized(spotName(spot.id)), status, ...marks, ...skinDetails(spot, context)].join(', ');
}

/** "rested 21 d" */
function restSoFar({ lastEnd }: SkinState, at: number): string {
  return lastEnd === -Infinity ? 'never used' : `rested ${restText(at - lastEnd)}`;
}

/** What stands beside a close-up. */
export function explainSpot(state: ZoneState, spotId: string | null, context: WordingContext): Explanation {
  const spot = state.spots.find(({ id }) => id === spotId);
  if (!spot) return { title: 'No spot chosen', detail: 'Tap the one that you used, or leave it.' };
  const own = spot.status === 'ready' ? [restSoFar(spot, context.at)] : skinDetails(spot, context);
  const zoneRest = context.at - state.lastEnd;
  const zone =
    state.lastEnd > spot.lastEnd
      ? ` The zone was last used ${zoneRest < DAY ? 'within a day' : `${restText(zoneRest)} ago`}.`
      : '';
  return {
    title: capitalized(spotName(spot.id)),
    detail: `${capitalized(own.join(', ') || 'marked')}.${zone}`,
  };
}

const NO_ZONE_CAUSES = {
  off: 'Every zone is off for this device.',
  paused: 'Every zone that is free is paused.',
  marked: 'Every zone that is free has a skin mark.',
  pausedOrMarked: 'Every zone that is free is paused or has a skin mark.',
  occupied: 'Every zone that is on has a device on it.',
};

function waitText({ status, readyAt }: SkinState, saysOnlyWhen: boolean, context: WordingContext): string {
  if (status === 'active') return 'in use now, and no other zone is free';
  return `${saysOnlyWhen ? 'ready' : 'frees up first,'} ${readyWhen(readyAt, context)}`;
}

export function explainRecommendation(recommendation: Recommendation, context: WordingContext): Explanation {
  if (recommendation.kind === 'none') {
    return { title: 'No zone is available', detail: NO_ZONE_CAUSES[recommendation.cause] };
  }
  const { state, spot } = recommendation;
  const rest = restSoFar(spot ?? state, context.at);
  const reasons =
    recommendation.kind === 'ready'
      ? [
          rest,
          recommendation.leastUsed && !spot && state.lastEnd > -Infinity && 'least used',
          recommendation.bySensorSide && "sensor's side",
        ]
      : recommendation.kind === 'restedSpot'
        ? [rest]
        : [waitText(spot ?? state, recommendation.inTime || spot !== undefined, context)];
  return {
    title: state.zone.label,
    detail: capitalized([spot && spotName(spot.id), ...reasons].filter(Boolean).join(', ')),
  };
}

export function explainShortage(capacity: Capacity, kind: DeviceKind, trackSpots: boolean): string {
  const places = trackSpots ? 'spots' : 'zones';
  const { needed, available } = capacity[places];
  return `${capitalized(KIND_NOUNS[kind])}s need about ${needed} ${places} for the skin to rest. You have ${available}.`;
}

/** The picker's line. There are no `restDays` without a device of the kind. */
export function explainCapacity(
  capacity: Capacity,
  restDays: string | undefined,
  trackSpots: boolean,
): string {
  const { needed, available } = capacity.zones;
  const zones = counted(available, 'zone');
  if (available === 0) return 'No zone is chosen.';
  if (restDays === undefined) return `${zones}.`;
  const rest = `${restDays} ${restDays === '1' ? 'day' : 'days'}`;
  if (needed <= available) return `${zones}: each can rest ${rest}.`;
  if (!trackSpots) return `${zones}: resting ${rest} needs about ${needed}.`;
  const { spots } = capacity;
  return suffices(spots)
    ? `${zones}: each spot can rest ${rest}.`
    : `${counted(spots.available, 'spot')}: resting ${rest} needs about ${spots.needed}.`;
}

/** "Enough zones are left: 12 for sets, 2 for sensors." With too few for a kind, it speaks of that one alone. */
export function zonesLeftText(kinds: (PlaceCount & { kind: DeviceKind; isShort: boolean })[]): string {
  const short = kinds.filter(({ isShort }) => isShort);
  const counts = (short.length > 0 ? short : kinds).map(
    ({ kind, available, needed, isShort }) =>
      `${available || 'none'} for ${KIND_NOUNS[kind]}s${isShort && available > 0 ? ` (about ${needed} needed)` : ''}`,
  );
  return counts.length > 0
    ? `${short.length > 0 ? 'Too few' : 'Enough'} zones are left: ${counts.join(', ')}.`
    : '';
}
