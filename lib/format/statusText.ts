import type { Shortage } from '@/lib/rules/capacity';
import { deviceById } from '@/lib/rules/devices';
import type { DeviceType, Placement } from '@/lib/rules/logbook';
import { dueAt, isOverdue } from '@/lib/rules/placements';
import type { Recommendation } from '@/lib/rules/recommendation';
import type { ZoneState, ZoneStatus } from '@/lib/rules/status';
import { DAY, HOUR } from '@/lib/rules/time';

import { dateText, type Locale, momentText } from './dates';
import { counted, daysLeft, deviceInSentence, restText } from './words';

export const STATUS_NAMES: Record<ZoneStatus, string> = {
  ready: 'Ready',
  resting: 'Resting',
  active: 'Active',
  disabled: 'Off',
};

/** What is on now: "Day 2 of 3", "Due today", "1 d overdue" or "Not on". */
export function wearProgress(
  open: Placement | undefined,
  device: DeviceType,
  now: number,
  locale: Locale,
): string {
  if (!open) return 'Not on';
  const due = dueAt(open, device);
  const late = now - due;
  if (late >= DAY) return `${Math.floor(late / DAY)} d overdue`;
  if (late >= HOUR) return `${Math.floor(late / HOUR)} h overdue`;
  if (late >= 0 || locale.calendar.dayOf(due) === locale.calendar.dayOf(now)) return 'Due today';
  const day = Math.floor((now - Date.parse(open.placedAt)) / DAY) + 1;
  return `Day ${Math.max(day, 1)} of ${device.wearDays}`;
}

function offReason({ setting }: ZoneState, device: DeviceType): string {
  return setting.enabled
    ? `not used for ${device.kind === 'sensor' ? 'sensors' : 'infusion sets'}`
    : 'turned off';
}

/** "resting, ready in 9 days" */
export function statusPhrase(
  state: ZoneState,
  device: DeviceType,
  deviceTypes: DeviceType[],
  now: number,
): string {
  const describe = (placement: Placement): string => {
    const worn = deviceById(deviceTypes, placement.deviceTypeId);
    return `${deviceInSentence(worn)} on${isOverdue(placement, worn, now) ? ', overdue' : ''}`;
  };
  const details = {
    ready: [],
    resting: [`ready in ${counted(daysLeft(state.readyAt, now), 'day')}`],
    active: [],
    disabled: [offReason(state, device)],
  }[state.status];
  return [state.status, ...details, ...state.occupants.map(describe)].join(', ');
}

export interface Explanation {
  title: string;
  detail: string;
}

export function explainRecommendation(
  recommendation: Recommendation,
  now: number,
  locale: Locale,
): Explanation {
  if (recommendation.kind === 'none') {
    const cause =
      recommendation.cause === 'allOff' ? 'is off for this device' : 'that is on has a device on it';
    return { title: 'No zone is available', detail: `Every zone ${cause}.` };
  }
  const { zone, lastEnd, readyAt } = recommendation.state;
  if (recommendation.kind === 'waiting') {
    const when = readyAt - now < DAY ? momentText : dateText;
    return { title: zone.label, detail: `Frees up first, on ${when(readyAt, locale, now)}` };
  }
  if (lastEnd === -Infinity) return { title: zone.label, detail: 'Never used' };
  const rested = `Rested ${restText(now - lastEnd)}`;
  return { title: zone.label, detail: recommendation.leastUsed ? `${rested}, least used` : rested };
}

export function explainShortage({ needed, available }: Shortage): string {
  return `The chosen rest needs about ${needed} zones, and ${available} ${available === 1 ? 'is' : 'are'} on.`;
}

/** Why a zone was not ready at `instant`, or nothing if it was. */
export function explainWarning(
  state: ZoneState,
  device: DeviceType,
  deviceTypes: DeviceType[],
  { instant, now }: { instant: number; now: number },
  locale: Locale,
): Explanation | undefined {
  const isPast = instant < now;
  switch (state.status) {
    case 'ready':
      return undefined;
    case 'disabled':
      return { title: `This zone is ${offReason(state, device)}`, detail: '' };
    case 'resting': {
      const left = daysLeft(state.readyAt, instant);
      return {
        title: isPast
          ? `Was resting, ${counted(left, 'day')} to go`
          : `Resting for ${counted(left, 'more day')}`,
        detail: `Ready ${state.readyAt > now ? 'on' : 'since'} ${dateText(state.readyAt, locale, now)}.`,
      };
    }
    case 'active': {
      const [occupant] = state.occupants;
      const name = deviceInSentence(deviceById(deviceTypes, occupant.deviceTypeId));
      return {
        title: `The ${name} ${isPast ? 'was here then' : 'is here now'}`,
        detail: `Placed ${dateText(Date.parse(occupant.placedAt), locale, now)}.`,
      };
    }
  }
}
