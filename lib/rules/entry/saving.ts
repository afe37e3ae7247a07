import type { Logbook } from '@/lib/rules/logbook/collections';
import { deviceById } from '@/lib/rules/logbook/devices';
import { firstError } from '@/lib/rules/logbook/fields';
import { endOf, neighboursOf, withPlacements } from '@/lib/rules/logbook/placements';
import type { MarkKind, Placement, Problem, SkinMark } from '@/lib/rules/logbook/records';
import { samePlace, spotFitsZone } from '@/lib/rules/logbook/zones';
import { todaysPlan, withZonesChosen } from '@/lib/rules/logbook/zoneSettings';
import { Refusal, refuseStale } from '@/lib/rules/refusal';
import { availabilityAt, ofZone } from '@/lib/rules/skin/availability';
import { type MarkDetails, withMark } from '@/lib/rules/skin/marks';
import { HOUR, toIso } from '@/lib/rules/time/instants';

import { endBefore, type Handover, handoverTo } from './ends';
import { type Entry, entryErrors, entryOf, likelyEnd } from './entry';
import { type RunOn, runOnOffer } from './runOn';
import { detached, markLeftBy, marksOfPlacement } from './tiedMarks';

/** What was wrong with a site that came off. */
export interface SiteAnswers {
  placementId: string;
  problems: Problem[];
  marks: { id: string; kind: MarkKind }[];
  wholeZone: boolean;
}

/** All that the entry form asks for. */
export interface EntryRequest {
  entry: Entry;
  /** The placement as the form found it. A new entry has none. */
  original?: Placement;
  mayTrim?: boolean;
  endPreviousAtDue?: boolean;
  /** Without an answer, the offer stands as it starts. */
  runOn?: boolean;
  leaveMarks?: boolean;
  answers?: SiteAnswers;
}

/** What saving would do. The form shows it and the save applies it, so the two cannot disagree. */
export interface Outcome {
  logbook: Logbook;
  saved: Placement;
  handover?: Handover;
  /** The next placement of its type, and whether the entry had to end because of it. */
  next?: Placement;
  stopsForNext: boolean;
  needsConsent: boolean;
  runOn?: RunOn;
  /** Marks that it left on the place from which it is being moved. */
  strandedMarks: SkinMark[];
  /** The marks that the answers make or extend. */
  marksLeft: MarkDetails[];
  addsZone: boolean;
}

const CORRECTION_SPAN = 12 * HOUR;

function placementFrom(logbook: Logbook, { entry, original }: EntryRequest, now: number): Placement {
  const keepsPlan = original?.zoneId === entry.zoneId && original.deviceTypeId === entry.deviceTypeId;
  const { wearDays, restDays } = keepsPlan
    ? original
    : todaysPlan(logbook.zoneSettings, deviceById(logbook.deviceTypes, entry.deviceTypeId), entry.zoneId);
  const placedAt = toIso(entry.placedAt);
  // An estimate is the due time, so it follows a corrected start or wear.
  const estimateStands =
    original?.endEstimated && placedAt === original.placedAt && wearDays === original.wearDays;
  const removedAt =
    entry.endEstimated && !estimateStands
      ? likelyEnd({ placedAt, wearDays }, now).removedAt
      : entry.removedAt;
  return {
    ...entry,
    wearDays,
    restDays,
    placedAt,
    removedAt: removedAt === null ? null : toIso(removedAt),
    note: entry.note.trim(),
    createdAt: original?.createdAt ?? toIso(now),
    updatedAt: toIso(now),
  };
}

function marksAfterMove(
  marks: SkinMark[],
  stranded: SkinMark[],
  request: EntryRequest,
  now: number,
): SkinMark[] {
  const { entry, original, leaveMarks } = request;
  const moved = (mark: SkinMark): MarkDetails => {
    const wasWidened = mark.spot === null && original!.spot !== null;
    return { ...mark, zoneId: entry.zoneId, spot: wasWidened ? null : entry.spot };
  };
  return stranded.reduce((all, mark) => withMark(all, leaveMarks ? detached(mark) : moved(mark), now), marks);
}

/** The entry's times must be whole. */
export function outcomeOf(logbook: Logbook, request: EntryRequest, now: number): Outcome {
  const { entry, original, answers } = request;
  const wanted = placementFrom(logbook, request, now);

  const runOn = original && runOnOffer(logbook, original, wanted, now);
  const ranOn = runOn && (request.runOn ?? runOn.likely);
  const others = ranOn ? withPlacements(logbook.placements, [runOn.placement]) : logbook.placements;

  const { previous, next } = neighboursOf(others, wanted);
  const stopsForNext = next !== undefined && next.placedAt < endOf(wanted);
  const saved = stopsForNext ? { ...wanted, ...endBefore(wanted, next) } : wanted;
  const handover =
    previous && handoverTo(saved, previous, { isNew: !original, atDue: request.endPreviousAtDue });

  const touched = handover ? [handover.after, saved] : [saved];
  const cameOff = touched.find(({ id, removedAt }) => id === answers?.placementId && removedAt !== null);
  const answered = (placement: Placement): Placement =>
    placement === cameOff ? { ...placement, problems: answers!.problems } : placement;
  const marksLeft = (cameOff ? answers!.marks : []).map((mark) =>
    markLeftBy(logbook.skinMarks, cameOff!, { ...mark, wholeZone: answers!.wholeZone }),
  );
  const strandedMarks =
    original && !samePlace(original, entry) ? marksOfPlacement(logbook.skinMarks, entry.id) : [];

  const { zoneSettings } = logbook;
  const { kind } = deviceById(logbook.deviceTypes, entry.deviceTypeId);
  const addsZone =
    entry.zoneId !== original?.zoneId && ofZone(availabilityAt(logbook, now), entry.zoneId).leftOut;

  return {
    logbook: {
      ...logbook,
      zoneSettings: addsZone ? withZonesChosen(zoneSettings, kind, { [entry.zoneId]: true }) : zoneSettings,
      placements: withPlacements(others, touched.map(answered)),
      skinMarks: marksLeft.reduce(
        (all, mark) => withMark(all, mark, now),
        marksAfterMove(logbook.skinMarks, strandedMarks, request, now),
      ),
    },
    saved,
    handover,
    next,
    stopsForNext,
    needsConsent:
      handover?.effect === 'trims' || (stopsForNext && (original !== undefined || entry.removedAt !== null)),
    runOn,
    strandedMarks,
    marksLeft,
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

export function saveEntry(logbook: Logbook, request: EntryRequest, now: number): Logbook {
  const { entry, original } = request;
  if (original) refuseStale(logbook.placements, original);
  const problem = firstError(entryErrors(entry, now));
  if (problem) throw new Refusal(problem);
  if (!spotFitsZone(entry)) throw new Refusal('That spot is not in this zone');

  const outcome = outcomeOf(logbook, request, now);
  const archived = archivedError(logbook, outcome, original);
  if (archived) throw new Refusal(archived);
  if (outcome.needsConsent && !request.mayTrim) throw new Refusal('This overlaps another placement');
  return outcome.logbook;
}

/** For a new entry that looks like a second try at the next one: the request that corrects that one instead. */
export function timeCorrection({ saved, next }: Outcome, newNote: string): EntryRequest | undefined {
  const placedAt = Date.parse(saved.placedAt);
  if (next?.zoneId !== saved.zoneId || Date.parse(next.placedAt) - placedAt > CORRECTION_SPAN)
    return undefined;
  const note = [next.note, newNote.trim()].filter(Boolean).join('\n');
  return { original: next, entry: { ...entryOf(next), placedAt, spot: saved.spot ?? next.spot, note } };
}
