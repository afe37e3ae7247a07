import { useCallback, useRef, useState } from 'react';

import type { Logbook } from '@/lib/rules/logbook/collections';
import type { Clock, Now } from '@/lib/rules/time/instants';

import type { Snapshot } from './snapshot';
import { session, useApp } from './store';

interface FormView {
  logbook: Logbook;
  /** Both are read as the form opens, where the store's can be a minute old, and then at each tick. */
  clock: Clock;
  now: Now;
  /** Keeps all three as they are from a write on, unless it fails. */
  holdFor<T>(write: () => Promise<T>): Promise<T>;
}

/** The log and the time for a form, which must not meet its own entry in the log while it slides away. */
export function useFormView(): FormView {
  const held = useRef<Snapshot>(undefined);
  const logbook = useApp((state) => (held.current ?? state).logbook);
  const ticked = useApp((state) => (held.current ?? state).clock);
  const seen = useApp((state) => (held.current ?? state).now);
  const [opened] = useState(() => ({ ticked, clock: session.clock() }));
  const clock = ticked === opened.ticked ? opened.clock : ticked;

  const holdFor = useCallback(async <T>(write: () => Promise<T>): Promise<T> => {
    held.current = session.store.getState();
    try {
      return await write();
    } catch (error) {
      held.current = undefined;
      throw error;
    }
  }, []);

  return { logbook, clock, now: Math.max(clock, seen), holdFor };
}
