import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Locale } from '@/lib/format/dates';
import type { Logbook } from '@/lib/rules/logbook';
import { reasonFor, Refusal } from '@/lib/rules/refusal';
import type { Repository } from '@/lib/storage/repository';

import { type AppState, DEFAULT_RANGE, EMPTY_LOGBOOK } from './appState';

export interface Surroundings {
  repository: Repository;
  clock(): number;
  readLocale(current?: Locale): Locale;
}

/** Takes a change back, unless something else has changed the log since. */
export type Undo = () => Promise<void>;

export type Edit = (logbook: Logbook, now: number) => Partial<Logbook>;

/** Keeps the store and storage in step: one write at a time, and the store changes only after it succeeds. */
export interface Session {
  store: StoreApi<AppState>;
  load(): Promise<void>;
  change(edit: Edit): Promise<Undo>;
  /** Null erases everything. */
  replace(logbook: Logbook | null): Promise<void>;
  /** The time this instant, where the store's `now` can be up to a minute old. */
  clock(): number;
  /** Reads the clock and the phone's settings again. */
  tick(): void;
  /** Forgets any later time seen before. */
  trustClock(): Promise<void>;
  readRaw(): Promise<Record<string, string | null>>;
}

export function createSession({ repository, clock, readLocale }: Surroundings): Session {
  const store = createStore<AppState>(() => ({
    phase: 'loading',
    damage: '',
    logbook: EMPTY_LOGBOOK,
    now: clock(),
    latestSeen: clock(),
    locale: readLocale(),
    rangeChoice: DEFAULT_RANGE,
  }));
  const { getState, setState } = store;

  let queue: Promise<unknown> = Promise.resolve();
  function enqueue<T>(task: () => Promise<T>): Promise<T> {
    const result = queue.then(task);
    queue = result.catch(() => {});
    return result;
  }

  function setWithClock(state: Partial<AppState>, seenBefore = getState().latestSeen): void {
    const now = clock();
    setState({ ...state, now, latestSeen: Math.max(now, seenBefore), locale: readLocale(getState().locale) });
    // The user asked for nothing here, and the next tick tries again.
    enqueue(() => repository.saveLatestSeen(getState().latestSeen)).catch(() => {});
  }

  const load = (): Promise<void> =>
    enqueue(async () => {
      try {
        const { logbook, latestSeen } = await repository.load();
        setWithClock({ phase: 'ready', logbook: logbook ?? EMPTY_LOGBOOK }, latestSeen);
      } catch (error) {
        const damage = reasonFor(error, 'The storage did not answer.');
        setState({ phase: 'damaged', damage, logbook: EMPTY_LOGBOOK });
      }
    });

  const change = (edit: Edit): Promise<Undo> =>
    enqueue(async () => {
      const before = getState().logbook;
      const after = { ...before, ...edit(before, clock()) };
      await repository.save(after);
      setWithClock({ logbook: after });

      return async () => {
        await change(({ placements, deviceTypes }) => {
          if (placements !== after.placements || deviceTypes !== after.deviceTypes) {
            throw new Refusal("The log has changed since, so this can't be undone.");
          }
          return { placements: before.placements, deviceTypes: before.deviceTypes };
        });
      };
    });

  const replace = (logbook: Logbook | null): Promise<void> =>
    enqueue(async () => {
      await repository.replace(logbook);
      setWithClock({ phase: 'ready', logbook: logbook ?? EMPTY_LOGBOOK, rangeChoice: DEFAULT_RANGE }, 0);
    });

  const trustClock = (): Promise<void> =>
    enqueue(async () => {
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
    tick: () => setWithClock({}),
    readRaw: () => enqueue(repository.readRaw),
  };
}
