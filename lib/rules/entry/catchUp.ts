import type { Logbook } from '@/lib/rules/logbook/collections';
import { isInDoubt } from '@/lib/rules/logbook/doubt';
import type { Placement } from '@/lib/rules/logbook/records';
import type { Place } from '@/lib/rules/logbook/zones';
import { Refusal, refuseStale } from '@/lib/rules/refusal';
import { type Concern, concernWith, siteBefore } from '@/lib/rules/sites/concern';
import type { ZoneState } from '@/lib/rules/sites/status';
import { type Clock, type Now, toIso } from '@/lib/rules/time/instants';

import { type Entry, entryOf, newEntry } from './entry';
import { type Account, type MissedSites, missedSites, type Since } from './missedSites';
import { withRevisions } from './revisions';
import { type EntryRequest, outcomeOf, saveEntry } from './saving';
import type { SiteAnswers } from './tiedMarks';

export interface CatchUpRequest extends Account {
  answers?: SiteAnswers;
  newId(): string;
}

/** Stands beside the rows' keys for the site that the user tapped. */
export const LAST_SITE = 'last';

export const NO_TIME_CHOSEN = 'Choose when it went on';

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

/** The end of the placement in doubt, and then each site that followed it. */
function requestsFor(
  { original, place, answers }: Omit<CatchUpRequest, 'newId'>,
  { oldEnd, rows, start }: MissedSites,
  idFor: (key: string) => string,
): EntryRequest[] {
  const ending = ({ at, estimated }: Since): Partial<Entry> => ({ removedAt: at, endEstimated: estimated });
  const site = (key: string, where: Place, { at, estimated }: Since, end?: Since): EntryRequest => ({
    entry: {
      ...newEntry(idFor(key), original.deviceTypeId, where, at),
      startEstimated: estimated,
      ...(end && ending(end)),
    },
  });
  return [
    { original, entry: { ...entryOf(original), ...ending(oldEnd) }, answers },
    ...rows.flatMap((row) =>
      row.place ? site(row.key, row.place, { at: row.at, estimated: true }, row.end) : [],
    ),
    ...(place ? [site(LAST_SITE, place, start)] : []),
  ];
}

interface JudgedSite {
  saved: Placement;
  /** Its zone as it stood when it went on. */
  site: ZoneState;
  concern?: Concern;
}

/** Each site that Save would store, by its key, so that the sheet can warn as Quick Log does. */
export function judgeSites(
  logbook: Logbook,
  account: Account,
  sites: MissedSites,
): Record<string, JudgedSite | undefined> {
  const { until } = account;
  const judged: Record<string, JudgedSite> = {};
  let log = logbook;
  for (const request of requestsFor(account, sites, (key) => key)) {
    const outcome = outcomeOf(log, request, until, until);
    log = outcome.logbook;
    if (request.original) continue;
    const site = siteBefore(outcome, until);
    const concern = concernWith(outcome, site);
    // Another device that is yet to be caught up has most likely moved too.
    const isStale =
      concern?.kind === 'occupied' &&
      concern.occupant.removedAt === null &&
      isInDoubt(concern.occupant, until);
    judged[request.entry.id] = { saved: outcome.saved, site, concern: isStale ? undefined : concern };
  }
  return judged;
}

export function catchUp(logbook: Logbook, request: CatchUpRequest, clock: Clock, now: Now): Logbook {
  const { original, until, place, newId } = request;
  const sites = missedSites(logbook, request);
  const problem = place && (sites.since ? sinceError(original, until, sites.since.at) : NO_TIME_CHOSEN);
  if (problem) throw new Refusal(problem);
  // `until` goes by the latest time seen, which is ahead of a clock that has gone back.
  return requestsFor(request, sites, () => newId()).reduce(
    (log, each) => saveEntry(log, each, Math.max(clock, until), now),
    logbook,
  );
}

/** "Yes, still on" */
export function confirmStillOn(logbook: Logbook, original: Placement, clock: Clock, now: Now): Logbook {
  refuseStale(logbook.placements, original);
  return withRevisions(logbook, [{ before: original, after: { ...original, stillOnAt: toIso(now) } }], clock);
}
