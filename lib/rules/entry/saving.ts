import type { Logbook } from '@/lib/rules/logbook/collections';
import { deviceById } from '@/lib/rules/logbook/devices';
import { firstError } from '@/lib/rules/logbook/fields';
import { endOf, neighboursOf, withPlacements } from '@/lib/rules/logbook/placements';
import type { MarkKind, Placement, SkinMark } from '@/lib/rules/logbook/records';
import { spotFitsZone, ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { withZonesChosen } from '@/lib/rules/logbook/zoneSettings';
import { Refusal, refuseStale } from '@/lib/rules/refusal';
import { availabilityAt, ofZone } from '@/lib/rules/skin/availability';
import { withMark } from '@/lib/rules/skin/marks';
import { type Clock, DAY, latestAllowed, type Now, toIso } from '@/lib/rules/time/instants';

import { endBefore, type Handover, handoverTo, withEstimateFollowing } from './ends';
import { type Entry, entryErrors, entryOf } from './entry';
import { lengthsFor } from './lengths';
import { otherDeviceEnding } from './otherDevice';
import { type Reopening, reopeningIn, type Revision, withRevisions } from './revisions';
import { type RunOn, runOnOffer } from './runOn';
import { marksLeftBy, marksTiedTo, type SiteAnswers, withMarksParted } from './tiedMarks';

/** All that the entry form asks for. */
export interface EntryRequest {
  entry: Entry;
  /** The placement as the form found it. A new entry has none. */
  original?: Placement;
  mayTrim?: boolean;
  /** A mark on its spot may take the whole zone, now that it has no spot. */
  mayWiden?: boolean;
  /** The user chose the removal's time, and so says that it was on until then. */
  removalPicked?: boolean;
  /** The placement before it, which was in doubt, stayed on until this one. */
  wasStillOn?: boolean;
  /** The other device of its kind came off for this one. */
  otherCameOff?: boolean;
  /** Without an answer, the offer stands as it starts. */
  runOn?: boolean;
  /** A placement that is put back on keeps its problems and marks. */
  keepAnswers?: boolean;
  answers?: SiteAnswers;
  /** The kinds of mark that it did not leave after all. */
  dropMarks?: MarkKind[];
}

/** What saving would do. The form shows it and the save applies it, so the two cannot disagree. */
export interface Outcome {
  logbook: Logbook;
  saved: Placement;
  handover?: Handover;
  /** Another device of its kind, which is on, and ends only if the user says so. */
  otherEnding?: Revision;
  /** The next placement of its type, and whether the entry had to end because of it. */
  next?: Placement;
  stopsForNext: boolean;
  /** That cuts short an end which the user gave. */
  overrunsNext: boolean;
  needsConsent: boolean;
  runOn?: RunOn;
  reopening?: Reopening;
  /** Marks on its spot that would take the whole zone. */
  widened: SkinMark[];

  addsZone: boolean;
}

function placementFrom(
  logbook: Logbook,
  { entry, original, removalPicked }: EntryRequest,
  clock: Clock,
): Placement {
  const removedAt = entry.removedAt === null ? null : toIso(entry.removedAt);
  const endEstimated = entry.endEstimated && removedAt !== null;
  // One that is in the future was given while the clock was ahead.
  const stillOnAt =
    entry.stillOnAt && entry.stillOnAt <= toIso(latestAllowed(clock)) ? entry.stillOnAt : null;
  return {
    ...entry,
    ...lengthsFor(logbook, entry, original),
    placedAt: toIso(entry.placedAt),
    removedAt,
    endEstimated,
    stillOnAt: removalPicked && removedAt !== null && !endEstimated ? removedAt : stillOnAt,
    note: entry.note.trim(),
    createdAt: original?.createdAt ?? toIso(clock),
    updatedAt: toIso(clock),
  };
}

/** The entry's times must be whole. */
export function outcomeOf(logbook: Logbook, request: EntryRequest, clock: Clock, now: Now): Outcome {
  const { entry, original, answers, dropMarks = [], wasStillOn } = request;
  const asked = placementFrom(logbook, request, clock);

  const runOn = original && runOnOffer(logbook, original, asked, clock);
  const ranOn = runOn && (request.runOn ?? runOn.likely) ? [runOn] : [];
  const others = ranOn.length > 0 ? withPlacements(logbook.placements, [ranOn[0].after]) : logbook.placements;

  const { previous, next } = neighboursOf(others, asked);
  const wanted = original ? withEstimateFollowing(original, asked, next, clock) : asked;
  const stopsForNext = next !== undefined && next.placedAt < endOf(wanted);
  const overrunsNext =
    stopsForNext && !wanted.endEstimated && (original !== undefined || entry.removedAt !== null);
  const saved = stopsForNext ? { ...wanted, ...endBefore(wanted, next) } : wanted;
  const handover = previous && handoverTo(saved, previous, { isNew: !original, wasStillOn });
  const otherEnding = original ? undefined : otherDeviceEnding(logbook, saved);
  const ended = [handover ?? [], (request.otherCameOff && otherEnding) || []].flat();

  const revisions = [...ranOn, ...ended, { before: original, after: saved }];
  const cameOff = revisions.find(
    ({ after }) => after.id === answers?.placementId && after.removedAt !== null,
  );
  const marksLeft = cameOff ? marksLeftBy(cameOff.after, answers!, clock, now) : [];
  const answered = (revision: Revision): Revision =>
    revision === cameOff
      ? { ...revision, after: { ...revision.after, problems: answers!.problems ?? revision.after.problems } }
      : revision;

  const tied = original ? marksTiedTo(logbook.skinMarks, original.id) : [];
  const dropped = tied.filter(({ kind }) => dropMarks.includes(kind));
  const kept = withMarksParted(logbook.skinMarks, dropped, true, clock);
  const revised = withRevisions(
    { ...logbook, skinMarks: kept },
    revisions.map(answered),
    clock,
    request.keepAnswers,
  );

  const { kind } = deviceById(logbook.deviceTypes, entry.deviceTypeId);
  const addsZone =
    ZONE_BY_ID[entry.zoneId].extra &&
    entry.zoneId !== original?.zoneId &&
    ofZone(availabilityAt(logbook, clock), entry.zoneId).leftOut;

  return {
    logbook: {
      ...revised,
      zoneSettings: addsZone
        ? withZonesChosen(logbook.zoneSettings, kind, { [entry.zoneId]: true })
        : logbook.zoneSettings,
      skinMarks: marksLeft.reduce((all, mark) => withMark(all, mark, clock), revised.skinMarks),
    },
    saved,
    handover,
    otherEnding,
    next,
    stopsForNext,
    overrunsNext,
    needsConsent: handover?.effect === 'trims' || overrunsNext,
    runOn,
    reopening: reopeningIn(revisions, kept),
    widened: tied.filter(
      ({ id, spot }) => spot !== null && revised.skinMarks.find((mark) => mark.id === id)?.spot === null,
    ),
    addsZone,
  };
}

/** Why the entry cannot be on, if its device is archived and it was not on already. */
export function archivedError(
  { deviceTypes }: Logbook,
  { saved }: Outcome,
  original?: Placement,
): string | undefined {
  const device = deviceById(deviceTypes, saved.deviceTypeId);
  const wasOn = original?.removedAt === null && original.deviceTypeId === device.id;
  return device.archived && saved.removedAt === null && !wasOn
    ? `${device.name} is archived. Bring it back in Settings to put it on again.`
    : undefined;
}

export function saveEntry(logbook: Logbook, request: EntryRequest, clock: Clock, now: Now): Logbook {
  const { entry, original } = request;
  if (original) refuseStale(logbook.placements, original);
  const problem = firstError(entryErrors(entry, clock));
  if (problem) throw new Refusal(problem);
  if (!spotFitsZone(entry)) throw new Refusal('That spot is not in this zone');

  const outcome = outcomeOf(logbook, request, clock, now);
  const archived = archivedError(logbook, outcome, original);
  if (archived) throw new Refusal(archived);
  if (outcome.needsConsent && !request.mayTrim) throw new Refusal('This overlaps another placement');
  if (outcome.widened.length > 0 && !request.mayWiden)
    throw new Refusal('Choose a spot for its mark, or the whole zone');
  return outcome.logbook;
}

/** For a new entry that looks like a second try at the next one: the request that corrects that one instead. */
export function timeCorrection({ saved, next }: Outcome, newNote: string): EntryRequest | undefined {
  const placedAt = Date.parse(saved.placedAt);
  if (next?.zoneId !== saved.zoneId || Date.parse(next.placedAt) - placedAt > (next.wearDays * DAY) / 2)
    return undefined;
  const note = [next.note, newNote.trim()].filter(Boolean).join('\n');
  return {
    original: next,
    entry: {
      ...entryOf(next),
      placedAt,
      startEstimated: saved.startEstimated,
      spot: saved.spot ?? next.spot,
      note,
    },
  };
}
