import type { Logbook } from '@/lib/rules/logbook/collections';
import type { Placement, Prefs } from '@/lib/rules/logbook/records';
import type { Place } from '@/lib/rules/logbook/zones';
import { Refusal, refuseStale } from '@/lib/rules/refusal';
import { type PresumedChange, presumedChanges } from '@/lib/rules/sites/presumedChanges';
import { type Clock, DAY, type Now, toIso } from '@/lib/rules/time/instants';

import { type Entry, entryOf, newEntry } from './entry';
import { withRevisions } from './revisions';
import { type EntryRequest, saveEntry } from './saving';
import type { SiteAnswers } from './tiedMarks';

/** When a device went on. A time that the app supplied, or that was picked as a day, is an estimate. */
export interface Since {
  at: number;
  estimated: boolean;
}

export interface CatchUpRequest {
  /** The placement in doubt, as the form found it. */
  original: Placement;
  /** Now, or the start of the entry that Quick Log holds. */
  until: number;
  /** When the last site went on. Without it, none is on. */
  since?: Since;
  place?: Place;
  /** Where the user put earlier changes, by their times. Null is not known. */
  chosen: Record<number, Place | null | undefined>;
  answers?: SiteAnswers;
  newId(): string;
}

/** An earlier change that the user may give a place. Without one it stores nothing. */
export interface CatchUpRow extends PresumedChange {
  end: Since;
  place?: Place;
}

export interface CatchUp {
  /** When the placement in doubt came off. */
  oldEnd: Since;
  rows: CatchUpRow[];
  /** The presumed change that the last site stands for, if one is near enough. */
  current?: PresumedChange;
}

const MOST_UNPLANNED_ROWS = 10;

/** The times that the last site may have gone on. */
export function sinceLimits(
  { placedAt, stillOnAt }: Placement,
  until: number,
): [earliest: number, latest: number] {
  return [Math.max(Date.parse(placedAt) + 1, Date.parse(stillOnAt ?? placedAt)), until];
}

export function sinceError(original: Placement, until: number, at: number): string | undefined {
  const [earliest, latest] = sinceLimits(original, until);
  if (Number.isNaN(at)) return 'Enter a full date and time';
  if (at < earliest)
    return `The old one was ${at <= Date.parse(original.placedAt) ? 'not on yet' : 'still on'} then`;
  return at > latest ? 'That time had not come yet' : undefined;
}

export function catchUpFor(
  prefs: Prefs,
  { original, until, since, chosen }: Omit<CatchUpRequest, 'newId'>,
): CatchUp {
  const wear = original.wearDays * DAY;
  const changes = presumedChanges(prefs, original, until);
  const earlier = since ? changes.filter(({ at }) => at < since.at - wear / 2) : changes;
  const about = (at: number): Since => ({ at, estimated: true });
  const rows = earlier.map((change, index) => ({
    ...change,
    end:
      index < earlier.length - 1
        ? about(change.at + wear)
        : (since ?? about(Math.min(change.at + wear, until))),
    place: chosen[change.at] === undefined ? change.planned : (chosen[change.at] ?? undefined),
  }));
  return {
    oldEnd: earlier.length > 0 ? about(earlier[0].at) : since!,
    rows: rows.filter(({ planned }, index) => planned || index >= rows.length - MOST_UNPLANNED_ROWS),
    current: changes[earlier.length],
  };
}

/** Ends the placement in doubt, and adds the sites that followed it. */
export function catchUp(logbook: Logbook, request: CatchUpRequest, clock: Clock, now: Now): Logbook {
  const { original, until, since, place, answers, newId } = request;
  const problem = since && (place ? sinceError(original, until, since.at) : 'Choose a zone');
  if (problem) throw new Refusal(problem);

  const { oldEnd, rows } = catchUpFor(logbook.prefs, request);
  const ending = ({ at, estimated }: Since): Partial<Entry> => ({ removedAt: at, endEstimated: estimated });
  const starting = (site: Place, { at, estimated }: Since): Entry => ({
    ...newEntry(newId(), original.deviceTypeId, site, at),
    startEstimated: estimated,
  });
  const requests: EntryRequest[] = [
    { original, entry: { ...entryOf(original), ...ending(oldEnd) }, answers },
    ...rows.flatMap((row) =>
      row.place
        ? { entry: { ...starting(row.place, { at: row.at, estimated: true }), ...ending(row.end) } }
        : [],
    ),
    ...(since && place ? [{ entry: starting(place, since) }] : []),
  ];
  // `until` goes by the latest time seen, which is ahead of a clock that has gone back.
  return requests.reduce((log, each) => saveEntry(log, each, Math.max(clock, until), now), logbook);
}

/** "Yes, still on" */
export function confirmStillOn(logbook: Logbook, original: Placement, clock: Clock, now: Now): Logbook {
  refuseStale(logbook.placements, original);
  return withRevisions(logbook, [{ before: original, after: { ...original, stillOnAt: toIso(now) } }], clock);
}
