import type { Logbook } from '@/lib/rules/logbook/collections';
import type { Prefs } from '@/lib/rules/logbook/records';
import type { Day } from '@/lib/rules/time/calendar';
import type { Clock, Now } from '@/lib/rules/time/instants';
import type { Locale } from '@/lib/wording/dates';

/** All that the screens draw from. */
export interface Snapshot {
  /** `newer` is a log in a format that this version does not know. */
  phase: 'loading' | 'ready' | 'damaged' | 'newer';
  /** Why the log could not be read. */
  damage: string;
  /** Why a log that was read takes no saves. */
  warning?: string;
  /** Another browser tab has taken over, so this one writes nothing. */
  openElsewhere: boolean;
  logbook: Logbook;
  /** How often the whole log has been replaced since launch, for screens that hold choices about the old one. */
  replacements: number;
  /** The range and report options as they stand on screen, which hold even if they are wrong or can't be stored. */
  chosenPrefs: Partial<Prefs>;
  /** Both as of the last tick or action. */
  clock: Clock;
  now: Now;
  /** The user has said since launch that the clock is wrong. */
  clockIsWrong: boolean;
  locale: Locale;
}

export function todayOf({ locale, clock }: Snapshot): Day {
  return locale.calendar.dayOf(clock);
}

export function prefOf<Key extends keyof Prefs>({ logbook, chosenPrefs }: Snapshot, key: Key): Prefs[Key] {
  return key in chosenPrefs ? (chosenPrefs as Prefs)[key] : logbook.prefs[key];
}
