import { createStore, type StoreApi } from 'zustand/vanilla';

import { withClockSetRight } from '@/lib/rules/logbook/clockSetRight';
import { EMPTY_LOGBOOK, limitPassed, LIST_NAMES, type Logbook } from '@/lib/rules/logbook/collections';
import { withEarlierZonesKept } from '@/lib/rules/logbook/earlierZones';
import { withoutOldQuestion } from '@/lib/rules/logbook/question';
import { reasonFor, Refusal } from '@/lib/rules/refusal';
import type { Clock, Now } from '@/lib/rules/time/instants';
import { NewerFormat } from '@/lib/storage/format';
import type { Repository } from '@/lib/storage/repository';
import type { Locale } from '@/lib/wording/dates';

import type { Snapshot } from './snapshot';

export interface Surroundings {
  repository: Repository;
  clock(): number;
  readLocale(current?: Locale): Locale;
}

/** Takes a change back, unless something else has changed the log since. */
export type Undo = () => Promise<void>;

export type Edit = (logbook: Logbook, clock: Clock, now: Now) => Partial<Logbook>;

/** Keeps the store and storage in step: one write at a time, and the store changes only after it succeeds. */
export interface Session {
  store: StoreApi<Snapshot>;
  load(): Promise<void>;
  change(edit: Edit): Promise<Undo>;
  /** Null erases everything. */
  replace(logbook: Logbook | null): Promise<void>;
  /** The two times this instant, where the store's can be up to a minute old. */
  clock(): Clock;
  now(): Now;
  /** Reads the clock and the phone's settings again. */
  tick(): void;
  /** Forgets any later time seen before. */
  trustClock(): Promise<void>;
  readRaw(): Promise<Record<string, string | null>>;
}

/** The lists refer to each other, so none may have changed since. Preferences may, unless they are to be put back. */
function undoing(before: Logbook, after: Logbook): (current: Logbook) => Logbook {
  return (current) => {
    const setsPrefs = before.prefs !== after.prefs;
    if (
      LIST_NAMES.some((name) => current[name] !== after[name]) ||
      (setsPrefs && current.prefs !== after.prefs)
    ) {
      throw new Refusal("The log has changed since, so this can't be undone.");
    }
    return setsPrefs ? before : { ...before, prefs: current.prefs };
  };
}

export function createSession({ repository, clock, readLocale }: Surroundings): Session {
  const store = createStore<Snapshot>(() => ({
    phase: 'loading',
    damage: '',
    openElsewhere: false,
    logbook: EMPTY_LOGBOOK,
    replacements: 0,
    chosenPrefs: {},
    clock: clock(),
    now: clock(),
    clockIsWrong: false,
    locale: readLocale(),
  }));
  const { getState, setState } = store;

  const nowAt = (time: Clock): Now => Math.max(time, getState().now);

  let queue: Promise<unknown> = Promise.resolve();
  function enqueue<T>(task: () => Promise<T>): Promise<T> {
    const result = queue.then(() => {
      if (getState().openElsewhere) throw new Refusal('Not saved: the app is open in another tab.');
      return task();
    });
    queue = result.catch(() => {});
    return result;
  }

  function setWithClock(state: Partial<Snapshot>, seenBefore = getState().now): void {
    const time = clock();
    setState({
      ...state,
      clock: time,
      now: Math.max(time, seenBefore),
      locale: readLocale(getState().locale),
    });
    // The user asked for nothing here, and the next tick tries again.
    enqueue(() => repository.saveLatestSeen(getState().now)).catch(() => {});
    enqueue(deleteOldQuestion).catch(() => {});
  }

  async function deleteOldQuestion(): Promise<void> {
    const { logbook } = getState();
    const prefs = withoutOldQuestion(logbook.prefs, getState().clock);
    if (prefs !== logbook.prefs) await write(() => ({ ...logbook, prefs }));
  }

  const opened = (logbook: Logbook | null): Partial<Snapshot> => ({
    phase: 'ready',
    logbook: logbook ?? EMPTY_LOGBOOK,
    chosenPrefs: {},
    warning: undefined,
  });

  const load = (): Promise<void> =>
    enqueue(async () => {
      try {
        const { logbook, latestSeen, warning } = await repository.load();
        setWithClock({ ...opened(logbook), warning }, latestSeen);
      } catch (error) {
        setState({
          phase: error instanceof NewerFormat ? 'newer' : 'damaged',
          damage: reasonFor(error, 'The storage did not answer.'),
          logbook: EMPTY_LOGBOOK,
        });
      }
    });

  async function write(edit: (before: Logbook, clock: Clock) => Logbook): Promise<Undo> {
    const before = getState().logbook;
    const after = edit(before, clock());
    const limit = limitPassed(after, before);
    if (limit) throw new Refusal(`The log is full at ${limit}. Back it up, then delete old ones.`);
    await repository.save(after);
    setWithClock({ logbook: after });
    return async () => void (await enqueue(() => write(undoing(before, after))));
  }

  const change = (edit: Edit): Promise<Undo> =>
    enqueue(() =>
      write((before, time) => {
        const after = { ...before, ...edit(before, time, nowAt(time)) };
        return withEarlierZonesKept(before, after, nowAt(time), getState().locale.calendar);
      }),
    );

  const replace = (logbook: Logbook | null): Promise<void> =>
    enqueue(async () => {
      await repository.replace(logbook);
      setWithClock({ ...opened(logbook), replacements: getState().replacements + 1 }, 0);
    });

  const trustClock = (): Promise<void> =>
    enqueue(async () => {
      await write(withClockSetRight);
      await repository.saveLatestSeen(clock());
      setWithClock({}, 0);
    });

  return {
    store,
    load,
    change,
    replace,
    trustClock,
    clock,
    now: () => nowAt(clock()),
    tick: () => setWithClock({}),
    readRaw: () => enqueue(repository.readRaw),
  };
}
