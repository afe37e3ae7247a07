import { useCallback, useRef, useState } from 'react';

import type { Logbook } from '@/lib/rules/logbook/collections';

import type { Snapshot } from './snapshot';
import { session, useApp } from './store';

interface FormView {
  logbook: Logbook;
  /** Read as the form opens, where the store's can be a minute old, and then at each tick. */
  now: number;
  /** Keeps both as they are from a write on, unless it fails. */
  holdFor<T>(write: () => Promise<T>): Promise<T>;
}

/** The log and the clock for a form, which must not meet its own entry in the log while it slides away. */
export function useFormView(): FormView {
  const held = useRef<Snapshot>(undefined);
  const logbook = useApp((state) => (held.current ?? state).logbook);
  const ticked = useApp((state) => (held.current ?? state).now);
  const [opened] = useState(() => ({ ticked, now: session.clock() }));

  const holdFor = useCallback(async <T>(write: () => Promise<T>): Promise<T> => {
    held.current = session.store.getState();
    try {
      return await write();
    } catch (error) {
      held.current = undefined;
      throw error;
    }
  }, []);

  return { logbook, now: ticked === opened.ticked ? opened.now : ticked, holdFor };
}
