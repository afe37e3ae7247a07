import { forEachList, LIST_NAMES, type Logbook, type ParsedLogbook } from '@/lib/rules/logbook/collections';
import { ZONES } from '@/lib/rules/logbook/zones';
import { Refusal } from '@/lib/rules/refusal';

import { CURRENT_FORMAT, type Format, FORMAT_KEY, formatOf, refuseNewerFormat } from './format';
import { type Changes, createJournal, type Values } from './journal';
import type { KeyValueStore } from './keyValueStore';
import { addPageChanges, pageKey, paginate, readJson, readPages } from './pages';
import { assembleLogbook, parsePage, parseRecords } from './parseLogbook';

export interface Loaded {
  /** Null on first run. */
  logbook: Logbook | null;
  latestSeen: number;
  /** Why its upgrade could not be stored, where the cause is known. */
  warning?: string;
}

/** Each write is all or nothing, and throws if it is nothing. Calls must not overlap. */
export interface Repository {
  /** Also brings an older format up to date. */
  load(): Promise<Loaded>;
  /** Writes the collections that differ from what is stored. Refused until a load has succeeded. */
  save(logbook: Logbook): Promise<void>;
  /** Replaces all that is stored, readable or not. Null erases it. */
  replace(logbook: Logbook | null): Promise<void>;
  saveLatestSeen(instant: number): Promise<void>;
  /** Every stored value as it stands, null where it cannot be read. */
  readRaw(): Promise<Record<string, string | null>>;
}

interface Stored {
  format: Format;
  records: ParsedLogbook;
}

const PREFS_KEY = pageKey('prefs');
const ZONES_KEY = pageKey('zones');
const CLOCK_KEY = pageKey('clock');

// A browser may share its storage with other apps that were served from the same address.
const OWN_KEY = new RegExp(`^(${LIST_NAMES.join('|')}|prefs|zones|clock|format|journal)\\.v\\d`);

function changesBetween(before: Stored | null, after: Logbook): Changes {
  const changes: Changes = new Map();
  for (const name of LIST_NAMES) {
    const old = before?.format.lists.includes(name) ? before.records[name] : undefined;
    if (old !== after[name]) addPageChanges(changes, name, old ? paginate(old) : [], paginate(after[name]));
  }
  if (before?.records.prefs !== after.prefs) changes.set(PREFS_KEY, JSON.stringify(after.prefs));
  const format = JSON.stringify(CURRENT_FORMAT);
  if (JSON.stringify(before?.format) !== format) changes.set(FORMAT_KEY, format);
  if (!before) changes.set(ZONES_KEY, JSON.stringify(ZONES));
  return changes;
}

function readStored(values: Values): Stored {
  const format = formatOf(values);
  if (!format) throw new Refusal(`"${FORMAT_KEY}" is missing or not readable.`);
  const empty = Object.fromEntries(format.lists.map((name) => [name, []]));
  const { prefs } = parseRecords({ ...empty, prefs: readJson(values, PREFS_KEY) });
  const lists = forEachList((name) => (name in empty ? readPages(values, name, parsePage) : []));
  return { format, records: { ...lists, prefs } as ParsedLogbook };
}

function explainFullBrowser(error: Error): never {
  if (error.name !== 'QuotaExceededError') throw error;
  throw new Refusal(
    "This browser's storage is too full to save. Back up the log in Settings, and restore it on a phone.",
  );
}

export function createRepository(store: KeyValueStore): Repository {
  const ownKeys = async (): Promise<string[]> =>
    (await store.getAllKeys()).filter((key) => OWN_KEY.test(key));
  const journal = createJournal(store, ownKeys);
  /** What storage holds: null for nothing, undefined while that is not known. */
  let stored: Stored | null | undefined;
  let lastLoadFailed = false;

  async function load(): Promise<Loaded> {
    // After a failed read iOS reports the key as absent, which must not pass for a first run.
    const emptyIsDamage = lastLoadFailed;
    lastLoadFailed = true;
    stored = undefined;

    const values = await journal.read(refuseNewerFormat);
    const latestSeen = Number(values.get(CLOCK_KEY)) || 0;
    values.delete(CLOCK_KEY);
    const found = values.size === 0 && !emptyIsDamage ? null : readStored(values);
    const logbook = found && assembleLogbook(found.records, found.format.version);
    stored = found;
    lastLoadFailed = false;

    // The log opens even if storage is too full for these: the next save or launch tries again.
    const failure = logbook && (await save(logbook).catch((error: unknown) => error));
    const figure = JSON.stringify(ZONES);
    if (logbook && values.get(ZONES_KEY) !== figure) await store.setItem(ZONES_KEY, figure).catch(() => {});
    return { logbook, latestSeen, warning: failure instanceof Refusal ? failure.message : undefined };
  }

  async function save(logbook: Logbook): Promise<void> {
    if (stored === undefined) throw new Refusal("The log couldn't be read, so nothing can be saved to it.");
    const changes = changesBetween(stored, logbook);
    if (changes.size > 0) await journal.commit(changes).catch(explainFullBrowser);
    stored = { format: CURRENT_FORMAT, records: logbook };
  }

  async function replace(logbook: Logbook | null): Promise<void> {
    // An earlier change is finished first if it can be, so that failing here leaves it whole.
    if (stored === undefined) await journal.read(refuseNewerFormat).catch(() => {});
    await (logbook ? journal.commitOnly(changesBetween(null, logbook)) : journal.removeAll());
    stored = logbook && { format: CURRENT_FORMAT, records: logbook };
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
