import * as v from 'valibot';

import { Refusal } from '@/lib/rules/refusal';

import type { KeyValueStore } from './keyValueStore';

export type Values = Map<string, string>;

/** New values by key; null removes the key. */
export type Changes = Map<string, string | null>;

/**
 * Makes a change to several keys all or nothing. New values go to temporary keys; one write of the
 * journal key then commits them, and the real keys follow. A read finishes what was cut off.
 */
export interface Journal {
  /** `vet` sees the values before anything is written, and throws to leave them untouched. */
  read(vet: (values: Values) => void): Promise<Values>;
  /** Resolves if the next launch will find the changes, and rejects if it will not. */
  commit(changes: Changes): Promise<void>;
  /** Commits, and removes every key that the changes do not name. */
  commitOnly(changes: Changes): Promise<void>;
  removeAll(): Promise<void>;
}

export const JOURNAL_KEY = 'journal.v1';

const temporaryKey = (key: string): string => `${key}.tmp`;
const isTemporary = (key: string): boolean => key.endsWith('.tmp');

// Holds the room that moving one value needs, so that a full store refuses before the commit and not after.
const RESERVE_KEY = temporaryKey('journal.v1.reserve');

/** The journal lists the length of each new value, which shows up a temporary key that was lost. */
const journalSchema = v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.nullable(v.number())));

function committedChanges(values: Values): Changes {
  const lengths = v.safeParse(journalSchema, values.get(JOURNAL_KEY));
  if (!lengths.success) throw new Refusal(`"${JOURNAL_KEY}" is not readable.`);
  const changes: Changes = new Map();
  for (const [key, length] of Object.entries(lengths.output)) {
    const value = length === null ? null : (values.get(temporaryKey(key)) ?? values.get(key));
    if (value === undefined || (value?.length ?? null) !== length) {
      throw new Refusal(`The last change to "${key}" is missing.`);
    }
    changes.set(key, value);
  }
  return changes;
}

/** The values as they will be once the journal is finished. */
export function settledValues(stored: Values): Values {
  const values = new Map([...stored].filter(([key]) => key !== JOURNAL_KEY && !isTemporary(key)));
  if (stored.has(JOURNAL_KEY)) {
    committedChanges(stored).forEach((value, key) =>
      value === null ? values.delete(key) : values.set(key, value),
    );
  }
  return values;
}

export function createJournal(store: KeyValueStore, listKeys: () => Promise<string[]>): Journal {
  /** What an earlier commit still has to do. No new one starts until it is done. */
  let steps: (() => Promise<void>)[] = [];

  async function finish(): Promise<void> {
    while (steps.length > 0) {
      await steps[0]();
      steps.shift();
    }
  }

  /** The outcome is already settled here, so a failure only leaves the steps for later. */
  function finishOrDefer(newSteps: typeof steps): Promise<void> {
    steps = newSteps;
    return finish().catch(() => {});
  }

  const removal = (key: string) => () => store.removeItem(key);

  const applySteps = (changes: Changes): typeof steps => [
    removal(RESERVE_KEY),
    ...[...changes].flatMap(([key, value]) =>
      value === null ? [removal(key)] : [() => store.setItem(key, value), removal(temporaryKey(key))],
    ),
    removal(JOURNAL_KEY),
  ];

  async function read(vet: (values: Values) => void): Promise<Values> {
    await finish();
    const keys = await listKeys();
    const stored: Values = new Map();
    for (const [key, value] of await store.multiGet(keys)) if (value !== null) stored.set(key, value);

    vet(stored);
    const values = settledValues(stored);
    vet(values);
    const unfinished = stored.has(JOURNAL_KEY) ? applySteps(committedChanges(stored)) : [];
    await finishOrDefer([...unfinished, ...keys.filter(isTemporary).map(removal)]);
    return values;
  }

  async function commit(changes: Changes): Promise<void> {
    await finish();
    const staged = new Map<string, string>();
    const lengths: Record<string, number | null> = {};
    let longest = 0;
    for (const [key, value] of changes) {
      lengths[key] = value?.length ?? null;
      if (value === null) continue;
      staged.set(temporaryKey(key), value);
      longest = Math.max(longest, value.length);
    }
    staged.set(RESERVE_KEY, ' '.repeat(longest));

    try {
      for (const [key, value] of staged) await store.setItem(key, value);
      await store.setItem(JOURNAL_KEY, JSON.stringify(lengths));
    } catch (error) {
      // iOS keeps a rejected value in memory and can write it out later, so it has to be taken back.
      await finishOrDefer([JOURNAL_KEY, ...staged.keys()].map(removal));
      throw error;
    }
    await finishOrDefer(applySteps(changes));
  }

  async function commitOnly(changes: Changes): Promise<void> {
    await finish();
    const inUse = new Set([JOURNAL_KEY, ...changes.keys(), ...[...changes.keys()].map(temporaryKey)]);
    const removals = (await listKeys()).filter((key) => !inUse.has(key));
    await commit(new Map([...removals.map((key): [string, null] => [key, null]), ...changes]));
  }

  async function removeAll(): Promise<void> {
    try {
      await commitOnly(new Map());
    } catch {
      // Full storage has no room even for the journal. Cut off, this leaves a log that reads as damaged.
      for (const key of await listKeys()) {
        await store.removeItem(key);
        steps = [];
      }
    }
  }

  return { read, commit, commitOnly, removeAll };
}
