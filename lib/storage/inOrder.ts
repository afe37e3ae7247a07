import {
  type Collection,
  COLLECTIONS,
  forEachList,
  type ParsedLogbook,
} from '@/lib/rules/logbook/collections';
import { CHANGES, type Check, type Prefs, type SharedPlan, type SkinMark } from '@/lib/rules/logbook/records';
import { compareText } from '@/lib/rules/order';

type Step = SharedPlan['steps'][number];

/** The same list if it is in order, since that needs no write. */
function sorted<T>(list: T[], compare: (a: T, b: T) => number): T[] {
  return list.every((item, index) => index === 0 || compare(list[index - 1], item) <= 0)
    ? list
    : [...list].sort(compare);
}

const compareChecks = (a: Check, b: Check): number =>
  compareText(a.at, b.at) ||
  CHANGES.indexOf(a.change) - CHANGES.indexOf(b.change) ||
  Number(a.sizeMm) - Number(b.sizeMm);

function withChecksInOrder(mark: SkinMark): SkinMark {
  const checks = sorted(mark.checks, compareChecks);
  return checks === mark.checks ? mark : { ...mark, checks };
}

function withStepsInOrder({ prefs, deviceTypes }: ParsedLogbook): Prefs {
  const { sharedPlan } = prefs;
  if (!sharedPlan) return prefs;
  // Sensors come first in a tie, as they do when a plan is made.
  const turns = [...deviceTypes.filter(({ kind }) => kind === 'sensor'), ...deviceTypes].map(({ id }) => id);
  const inFull = ({ deviceTypeId, zoneId, spot }: Step): string => `${deviceTypeId} ${zoneId} ${spot}`;
  const steps = sorted(
    sharedPlan.steps,
    (a, b) =>
      compareText(a.at, b.at) ||
      turns.indexOf(a.deviceTypeId) - turns.indexOf(b.deviceTypeId) ||
      compareText(inFull(a), inFull(b)),
  );
  return steps === sharedPlan.steps ? prefs : { ...prefs, sharedPlan: { ...sharedPlan, steps } };
}

/** As the rules expect the records, whatever their order in the data. */
export function inOrder(records: ParsedLogbook): ParsedLogbook {
  const lists = forEachList((name) => {
    const { compare }: Collection = COLLECTIONS[name];
    return compare ? sorted(records[name] as never[], compare) : records[name];
  });
  return { ...records, ...lists } as ParsedLogbook;
}

/** For records that are in order and sound: an error names a record by the object that was read. */
export function withInnerListsInOrder(records: ParsedLogbook): ParsedLogbook {
  return {
    ...records,
    skinMarks: records.skinMarks.map(withChecksInOrder),
    prefs: withStepsInOrder(records),
  };
}
