import type { Logbook } from '@/lib/rules/logbook';
import { Refusal } from '@/lib/rules/refusal';
import { ZONES } from '@/lib/rules/zones';

import { type Changes, createJournal } from './journal';
import type { KeyValueStore } from './keyValueStore';
import { addPageChanges, pageKey, paginate, readJson, readPages } from './pages';
import { assembleLogbook, parseRecords } from './parseLogbook';

export interface Loaded {
  /** Null on first run. */
  logbook: Logbook | null;
  latestSeen: number;
}

/** Each write is all or nothing, and throws if it is nothing. Calls must not overlap. */
export interface Repository {
  load(): Promise<Loaded>;
  /** Writes the collections that differ from what is stored. Refused until a load has succeeded. */
  save(logbook: Logbook): Promise<void>;
  /** Replaces all that is stored, readable or not. Null erases it. */
  replace(logbook: Logbook | null): Promise<void>;
  saveLatestSeen(instant: number): Promise<void>;
  /** Every stored value as it stands, null where it cannot be read. */
  readRaw(): Promise<Record<string, string | null>>;
}

const LISTS = ['deviceTypes', 'zoneSettings', 'placements'] as const;
const PREFS_KEY = pageKey('prefs');
const ZONES_KEY = pageKey('zones');
const CLOCK_KEY = pageKey('clock');

// A browser may share its storage with other apps that were served from the same address.
const OWN_KEY = /^(deviceTypes|zoneSettings|placements|prefs|zones|clock|journal)\.v\d/;

function changesBetween(before: Logbook | null, after: Logbook): Changes {
  const changes: Changes = new Map();
  for (const name of LISTS) {
    if (before?.[name] === after[name]) continue;
    addPageChanges(changes, name, before ? paginate(before[name]) : [], paginate(after[name]));
  }
  if (before?.prefs !== after.prefs) changes.set(PREFS_KEY, JSON.stringify(after.prefs));
  if (!before) changes.set(ZONES_KEY, JSON.stringify(ZONES));
  return changes;
}

export function createRepository(store: KeyValueStore): Repository {
  const ownKeys = async (): Promise<string[]> =>
    (await store.getAllKeys()).filter((key) => OWN_KEY.test(key));
  const journal = createJournal(store, ownKeys);
  /** What storage holds: null for nothing, undefined while that is not known. */
  let stored: Logbook | null | undefined;
  let lastLoadFailed = false;

  async function load(): Promise<Loaded> {
    // After a failed read iOS reports the key as absent, which must not pass for a first run.
    const emptyIsDamage = lastLoadFailed;
    lastLoadFailed = true;
    stored = undefined;

    const values = await journal.read();
    const latestSeen = Number(values.get(CLOCK_KEY)) || 0;
    values.delete(CLOCK_KEY);
    const records =
      values.size === 0 && !emptyIsDamage
        ? null
        : parseRecords({
            ...Object.fromEntries(LISTS.map((name) => [name, readPages(values, name)])),
            prefs: readJson(values, PREFS_KEY),
          });
    const logbook = records && assembleLogbook(records);

    const figure = JSON.stringify(ZONES);
    if (logbook && values.get(ZONES_KEY) !== figure) {
      // The app draws from its own figure, so a refresh that fails can wait for the next launch.
      await store.setItem(ZONES_KEY, figure).catch(() => {});
    }
    stored = records;
    lastLoadFailed = false;
    return { logbook, latestSeen };
  }

  async function save(logbook: Logbook): Promise<void> {
    if (stored === undefined) throw new Refusal("The log couldn't be read, so nothing can be saved to it.");
    const changes = changesBetween(stored, logbook);
    if (changes.size > 0) await journal.commit(changes);
    stored = logbook;
  }

  async function replace(logbook: Logbook | null): Promise<void> {
    // An earlier change is finished first if it can be, so that failing here leaves it whole.
    if (stored === undefined) await journal.read().catch(() => {});
    await journal.commitOnly(logbook ? changesBetween(null, logbook) : new Map());
    stored = logbook;
    lastLoadFailed = false;
  }

  async function saveLatestSeen(instant: number): Promise<void> {
    if (stored) await store.setItem(CLOCK_KEY, String(instant));
  }

  async function readRaw(): Promise<Record<string, string | null>> {
    const raw: Record<string, string | null> = {};
    for (const key of await ownKeys()) {
      raw[key] = await store.multiGet([key]).then(
        ([[, value]]) => value,
        () => null,
      );
    }
    return raw;
  }

  return { load, save, replace, saveLatestSeen, readRaw };
}
