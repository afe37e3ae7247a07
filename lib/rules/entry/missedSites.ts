import type { Logbook } from '@/lib/rules/logbook/collections';
import { deviceById } from '@/lib/rules/logbook/devices';
import type { Pause, Placement, SkinMark } from '@/lib/rules/logbook/records';
import { type Place, ZONES } from '@/lib/rules/logbook/zones';
import { changesLeadingTo, type PresumedChange, presumedChanges } from '@/lib/rules/sites/presumedChanges';
import { placeOf, recommend } from '@/lib/rules/sites/recommendation';
import { holdsOn } from '@/lib/rules/sites/sharedPlan';
import { withSuggestedSpot, zoneStates } from '@/lib/rules/sites/status';
import { heldAt, heldSkinSince } from '@/lib/rules/skin/heldSkin';
import { DAY } from '@/lib/rules/time/instants';

/** When a device went on or came off. A time that the app supplied, or that was picked as a day, is an estimate. */
export interface Since {
  at: number;
  estimated: boolean;
}

/** A time in which nothing was logged for a device. */
export interface Lapse {
  /** The placement in doubt, as the form found it. */
  original: Placement;
  /** Now, or the start of the entry that Quick Log holds. */
  until: number;
}

/** What the user has said about a lapse. */
export interface Account extends Lapse {
  /** The last site. Without it, none is on. */
  place?: Place;
  /** When that went on, if the user said. */
  since?: Since;
  /** By their keys, where the user put rows. Null is not known. */
  chosen: Record<string, Place | null | undefined>;
  /** The keys of the rows that the user added. */
  added?: string[];
}

/** A change before the last. Without a place it stores nothing. */
export interface MissedRow extends PresumedChange {
  /** It stays the same when the row's time moves. */
  key: string;
  end: Since;
  place?: Place;
  /** What held the planned place at the row's time. */
  heldBy?: Pause | SkinMark;
}

export interface MissedSites {
  /** When the last site would have gone on, had every change been on time. */
  presumed: number;
  /** The user's time or else that one, unless it cannot be right. */
  since?: Since;
  /** The same, with now standing in until there is one. */
  start: Since;
  /** When the placement in doubt came off. */
  oldEnd: Since;
  rows: MissedRow[];
}

const MOST_UNPLANNED_ROWS = 10;

const about = (at: number): Since => ({ at, estimated: true });

/** The zone to star: the plan's for now, or else the card's, and never one that was held. */
export function likeliestZone(logbook: Logbook, { original, until }: Lapse): string | undefined {
  const changes = presumedChanges(logbook, original, until);
  const { at, planned } = changes.at(-1)!;
  const held = heldSkinSince(logbook, at);
  if (planned && [at, until].every((time) => holdsOn(held, planned, time).length === 0))
    return planned.zoneId;

  const device = deviceById(logbook.deviceTypes, original.deviceTypeId);
  const passedOver = ZONES.map(({ id }) => id).filter(
    (id) => heldAt(held, id, at)?.closure || changes.some((change) => change.planned?.zoneId === id),
  );
  return placeOf(recommend(zoneStates(logbook, device, until), logbook, device, until, passedOver))?.zoneId;
}

/** The last site, with the spot that tapping its zone brings. */
export function lastSiteIn(zoneId: string, logbook: Logbook, { original, until }: Lapse): Place {
  const spot = changesLeadingTo(zoneId, logbook, original, until).at(-1)?.planned?.spot ?? null;
  return withSuggestedSpot({ zoneId, spot }, logbook, original.deviceTypeId, until);
}

/** Works out the rest of a lapse from where the device is, which says how far along the shared plan it got. */
export function missedSites(logbook: Logbook, account: Account): MissedSites {
  const { original, until, place, chosen, added = [] } = account;
  const wear = original.wearDays * DAY;
  const due = presumedChanges(logbook, original, until);
  const steps = place ? changesLeadingTo(place.zoneId, logbook, original, until) : [];
  const reached = steps.pop();

  const presumed = (reached ?? due.at(-1)!).at;
  const canBeRight = !reached || (presumed < until && until <= presumed + wear + DAY);
  const since = place && (account.since ?? (canBeRight ? about(presumed) : undefined));
  const start = since ?? about(until);

  const isWellBefore = ({ at }: PresumedChange): boolean => !place || at < start.at - wear / 2;
  const earlier = reached && !(since && since.at > presumed + wear) ? steps : due.filter(isWellBefore);
  const keys = [...earlier.map((_, index) => `change ${index}`), ...added];
  const lastKnown = Date.parse(original.stillOnAt ?? original.placedAt);
  const times =
    added.length === 0 && earlier.every(isWellBefore)
      ? earlier.map(({ at }) => at)
      : keys.map((_, index) =>
          Math.round(lastKnown + ((start.at - lastKnown) * (index + 1)) / (keys.length + 1)),
        );

  const held = heldSkinSince(logbook, lastKnown);
  const rows = keys.map((key, index): MissedRow => {
    const [at, next] = [times[index], times.at(index + 1)];
    const planned = earlier.at(index)?.planned;
    const heldBy = planned && holdsOn(held, planned, at).at(0);
    const end = next !== undefined ? about(next) : place ? start : about(Math.min(at + wear, until));
    const site = chosen[key] === undefined && !heldBy ? planned : (chosen[key] ?? undefined);
    return { key, at, end, planned, heldBy, place: site };
  });
  return {
    presumed,
    since,
    start,
    oldEnd: times.length > 0 ? about(times[0]) : start,
    rows: rows.filter(
      (row, index) => row.planned || row.place || index >= earlier.length - MOST_UNPLANNED_ROWS,
    ),
  };
}
