import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import { askBeforeUnload } from '@/lib/platform/unload';

import { Sheet } from './Sheet';
import { SheetButtons } from './SheetButtons';
import { useSheets } from './SheetHost';

export function DiscardQuestion({ onKeep, onDiscard }: { onKeep?(): void; onDiscard(): void }): ReactElement {
  const { close } = useSheets();
  const closeAnd = (answer?: () => void) => (): void => {
    close();
    answer?.();
  };
  return (
    <Sheet
      title="Discard your changes?"
      onBack={closeAnd(onKeep)}
      footer={
        <SheetButtons
          cancelLabel="Keep editing"
          onCancel={closeAnd(onKeep)}
          label="Discard"
          look="destructive"
          onPress={closeAnd(onDiscard)}
        />
      }
    />
  );
}

interface LeaveGuard {
  /** Leaves without asking. */
  finish(): void;
  /** Whether the screen was left with the user's consent. A browser's Back cannot be stopped. */
  wasAnswered(): boolean;
}

/** Asks before a screen that holds unsaved input is left. */
export function useLeaveGuard(holdsInput: boolean, leave: () => void): LeaveGuard {
  const navigation = useNavigation();
  const sheets = useSheets();
  const [finished, setFinished] = useState(false);
  const answered = useRef(false);
  const guarded = holdsInput && !finished;

  useEffect(() => (guarded ? askBeforeUnload() : undefined), [guarded]);

  usePreventRemove(guarded, ({ data }) => {
    function discard(): void {
      answered.current = true;
      navigation.dispatch(data.action);
    }
    sheets.open(<DiscardQuestion onDiscard={discard} />);
  });

  // Leaves only after a render in which the guard is down.
  const onFinished = useEffectEvent(leave);
  useEffect(() => {
    if (!finished) return;
    answered.current = true;
    onFinished();
  }, [finished]);

  return useMemo(() => ({ finish: () => setFinished(true), wasAnswered: () => answered.current }), []);
}
