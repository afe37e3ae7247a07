import { useRef } from 'react';

import { reasonFor, Refusal } from '@/lib/rules/refusal';
import type { Undo } from '@/lib/state/session';
import { session } from '@/lib/state/store';

import { shieldFromSecondTap } from './TapShield';
import { useShowToast } from './Toast';
import { usePlanWatch } from './usePlanWatch';

/** `undoable` adds Undo to the toast, for a write that gives one. */
interface Confirmation {
  message: string;
  undoable?: boolean;
}

/** Resolves to whether the write was stored. */
export type Save = (write: () => Promise<Undo | void>, confirmation?: Confirmation) => Promise<boolean>;

/** Runs a write, and tells the user how it went. */
export function useSave(): Save {
  const show = useShowToast();
  const planNoticeSince = usePlanWatch();

  function showFailure(error: unknown, undo?: () => void): void {
    show({
      message: reasonFor(error, "Couldn't save, try again"),
      failed: true,
      undo: error instanceof Refusal ? undefined : undo,
    });
  }

  function takeBack(undo: Undo): void {
    undo().then(
      () => show({ message: 'Undone' }),
      (error) => showFailure(error, () => takeBack(undo)),
    );
  }

  return async (write, confirmation) => {
    const { logbook } = session.store.getState();
    try {
      const undo = await write();
      const offer = confirmation?.undoable && undo ? () => takeBack(undo) : undefined;
      show(
        confirmation
          ? { message: confirmation.message, undo: offer, sequel: planNoticeSince(logbook) }
          : null,
      );
      return true;
    } catch (error) {
      showFailure(error);
      return false;
    }
  };
}

/** For a form that closes when saved: it saves once, however often it is tapped. */
export function useSaveOnce(): Save {
  const save = useSave();
  const taken = useRef(false);
  return async (write, confirmation) => {
    if (taken.current) return false;
    taken.current = true;
    taken.current = await save(write, confirmation);
    if (taken.current) shieldFromSecondTap();
    return taken.current;
  };
}
