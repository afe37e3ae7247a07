import { deviceById } from '@/lib/rules/logbook/devices';
import { type DeviceKind, MARK_KINDS, type Placement } from '@/lib/rules/logbook/records';
import { firstIndexWhere } from '@/lib/rules/order';
import type { UseWhileHeld } from '@/lib/rules/skin/holds';
import { progressOf } from '@/lib/rules/skin/lumps';
import { briefCourse, type MarkGroup, wasFoundGone } from '@/lib/rules/skin/markGroups';
import type { MarkFact } from '@/lib/rules/stats/facts';
import type { HoldUse, MarkUse, PauseUse } from '@/lib/rules/stats/holdUse';
import type { Summary } from '@/lib/rules/stats/summary';
import { NO_END, toIso } from '@/lib/rules/time/instants';
import type { DayWriter } from '@/lib/wording/dates';
import { type Sentence, sentences, strong } from '@/lib/wording/sentences';
import { capitalized, counted, KIND_NOUNS, linesOf, placeText, plural } from '@/lib/wording/words';
import { devicesText } from '@/lib/wording/wornText';

import { areaPhrase, markNoun, sightingText, timesText } from './names';

const MOST_PAUSES = 4;
const MOST_NOTE_LETTERS = 40;

const PROGRESS_WORDS = { worse: 'worse', better: 'better', same: 'still there', unchecked: 'not rechecked' };

/** The day on which it ended or is to end, unless that could still change after the range has ended. */
export function holdEndDay(
  { hold, inForce }: HoldUse,
  isPast: boolean,
  dayOf: DayWriter,
): string | undefined {
  return hold.until === NO_END || (inForce && isPast) ? undefined : dayOf(Date.parse(hold.until));
}

/** "14 Oct to 9 Dec" or "since 14 Oct" */
function pauseSpan(pause: PauseUse, isPast: boolean, dayOf: DayWriter): string {
  const [from, until] = [dayOf(Date.parse(pause.hold.from)), holdEndDay(pause, isPast, dayOf)];
  return until ? `${from} to ${until}` : `since ${from}`;
}

/** Use in the range and before it, told apart. */
function describeUse(
  { used, maybe }: UseWhileHeld,
  where: string,
  summary: Summary,
  dayOf: DayWriter,
): Sentence[] {
  const { bounds, deviceTypes, devices, isPast } = summary;
  const start = toIso(bounds[0]);
  const before = used.filter(({ placedAt }) => placedAt < start);
  const inRange = used.slice(before.length);
  const named = (some: Placement[]): string =>
    devicesText(some.map(({ deviceTypeId }) => deviceById(deviceTypes, deviceTypeId).kind));
  const went = (some: Placement[], when: string): string =>
    `${named(some)} went ${where} ${when} this range, ${some.length > 1 ? 'last on' : 'on'} ${dayOf(Date.parse(some.at(-1)!.placedAt))}.`;
  const isOnIt = !isPast && devices.some(({ on, inDoubt }) => on && !inDoubt && used.includes(on.placement));
  return sentences(
    inRange.length > 0 && strong(went(inRange, 'in')),
    before.length > 0 && went(before, 'before'),
    isOnIt && strong(`One is ${where} now.`),
    maybe.length > 0 &&
      `${named(maybe)} with no spot logged may${used.length > 0 ? ' also' : ''} have gone ${where}.`,
    inRange.length + maybe.length === 0 && before.length > 0 && 'No use logged in this range.',
  );
}

/** The kinds of the devices whose removal revealed the marks. */
function kindsThatLeft(marks: MarkUse[], { known }: Summary): DeviceKind[] {
  return marks.flatMap(({ hold: { from, placementId } }) => {
    if (!placementId) return [];
    // It began shortly before the mark, so the search goes back from there.
    let index = firstIndexWhere(known, ({ placement }) => placement.placedAt > from) - 1;
    while (index >= 0 && known[index].placement.id !== placementId) index -= 1;
    return known[index]?.device.kind ?? [];
  });
}

export function describeMark({ what, mark }: MarkFact, summary: Summary, dayOf: DayWriter): Sentence[] {
  const { hold, leftOpen, earlier } = mark;
  const courseText = (group: MarkGroup): string[] =>
    briefCourse(group).map((sighting) => sightingText(sighting, dayOf));
  const noun = markNoun(hold.kind);
  const verdict = {
    lump: `Lump, ${PROGRESS_WORDS[progressOf(hold)]}`,
    markUsed: `${mark.inForce || leftOpen ? capitalized(noun) : `Past ${noun}`}, used while marked`,
    markInForce: capitalized(noun),
    lumpNotFoundGone: 'Lump, not found gone',
  }[what];
  const course = courseText(hold);
  const [leftBy] = kindsThatLeft([mark], summary);
  const end = !wasFoundGone(hold) && holdEndDay(mark, summary.isPast, dayOf);
  const use = leftOpen ?? mark;
  return sentences(
    strong(`${verdict}: ${placeText(hold).toLowerCase()}.`),
    `${capitalized(course.join('; '))}.`,
    leftBy && `Found after a ${KIND_NOUNS[leftBy]} came off.`,
    end && (leftOpen ? `Marked until ${end}, and no check says that it has gone.` : `Marked until ${end}.`),
    what === 'lumpNotFoundGone' && use.used.length > 0 && strong('Used since it was noted.'),
    ...describeUse(use, 'on it', summary, dayOf),
    use.used.length + use.maybe.length === 0 &&
      (course.length > 1 || end ? 'No use logged since it was noted.' : 'No use logged since.'),
    earlier && `An earlier lump here was never found gone: ${courseText(earlier).join('; ')}.`,
  );
}

export function describeUsedPause(pause: PauseUse, summary: Summary, dayOf: DayWriter): Sentence[] {
  return sentences(
    strong(`Used while paused: ${areaPhrase(pause.hold.zoneIds)}.`),
    `Paused ${pauseSpan(pause, summary.isPast, dayOf)}.`,
    ...describeUse(pause, 'there', summary, dayOf),
  );
}

export function describeRepeats(marks: MarkUse[], places: number, summary: Summary): Sentence[] {
  const leftBy = devicesText(kindsThatLeft(marks, summary));
  const where = areaPhrase([...new Set(marks.map(({ hold }) => hold.zoneId))]);
  return sentences(
    strong(`Repeated ${plural(markNoun(marks[0].hold.kind))}: ${where}.`),
    `Noted on ${places} places in this range${leftBy && `, after ${leftBy}`}.`,
  );
}

/** "1 bruise, gone." or "7 lumps (1 gone, 1 not found gone)." */
function markTotal(marks: MarkUse[]): string {
  const { kind } = marks[0].hold;
  const states = marks
    .filter(({ inForce }) => !inForce)
    .map(({ hold, leftOpen }) =>
      leftOpen ? 'not found gone' : wasFoundGone(hold) ? 'gone' : 'no longer marked',
    );
  const total = counted(marks.length, markNoun(kind));
  const counts = [...new Set(states)].map(
    (state) => `${states.filter((each) => each === state).length} ${state}`,
  );
  if (states.length === 0) return `${total}.`;
  return states.length === marks.length && counts.length === 1
    ? `${total}, ${states[0]}.`
    : `${total} (${counts.join(', ')}).`;
}

function pauseUseText({ used, usedInRange }: PauseUse): string {
  if (used.length === 0) return 'no use logged';
  return `used ${timesText(used.length)}${usedInRange ? '' : ', before this range'}`;
}

function noteStart(note: string): Sentence | false {
  const letters = [...linesOf(note).join(' ')];
  const start = letters.slice(0, MOST_NOTE_LETTERS).join('').trim();
  return (
    start !== '' && { text: `“${start}${letters.length > MOST_NOTE_LETTERS ? '…' : ''}”`, style: 'quoted' }
  );
}

/** The Summary's line: the marks by kind, and the latest pauses. */
export function describeSkin(
  { markUses, pauseUses, isPast }: Summary,
  dayOf: DayWriter,
  withNotes: boolean,
): Sentence[] {
  const byKind = MARK_KINDS.map((kind) => markUses.filter(({ hold }) => hold.kind === kind));
  const earlier = pauseUses.slice(0, -MOST_PAUSES);
  const earlierUsed = earlier.filter(({ used }) => used.length > 0).length;
  return sentences(
    markUses.length === 0 && 'No mark noted.',
    ...byKind.map((marks) => marks.length > 0 && markTotal(marks)),
    ...pauseUses
      .slice(-MOST_PAUSES)
      .flatMap((pause) => [
        `${capitalized(areaPhrase(pause.hold.zoneIds))} paused ${pauseSpan(pause, isPast, dayOf)}: ${pauseUseText(pause)}.`,
        withNotes && noteStart(pause.hold.pause.note),
      ]),
    earlier.length > 0 &&
      `${counted(earlier.length, 'earlier pause')}: ${earlierUsed > 0 ? `${earlierUsed} used` : 'no use logged'}.`,
  );
}
