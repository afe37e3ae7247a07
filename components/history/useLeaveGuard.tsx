import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';

import { type EntryDraft, holdsInput, useHoldsInput } from '@/components/entry/entryDraft';
import { goTo } from '@/components/ui/navigation';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { useSheets } from '@/components/ui/SheetHost';
import { askBeforeUnload } from '@/lib/platform/unload';
import type { Placement } from '@/lib/rules/logbook/records';

/** A browser's Back cannot be stopped, so the form that it leaves is kept until the user has been asked. */
const leftBehind = new WeakMap<Placement, EntryDraft>();

export function draftLeftBehind(placement: Placement): EntryDraft | undefined {
  return leftBehind.get(placement);
}

function DiscardQuestion({ onKeep, onDiscard }: { onKeep?(): void; onDiscard(): void }): ReactElement {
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

/** Asks before unsaved changes are left behind. The function that it gives leaves without asking. */
export function useLeaveGuard(draft: EntryDraft, leave: () => void): () => void {
  const navigation = useNavigation();
  const sheets = useSheets();
  const [finished, setFinished] = useState(false);
  const wasAnswered = useRef(false);
  const guarded = useHoldsInput(draft) && !finished;

  useEffect(() => (guarded ? askBeforeUnload() : undefined), [guarded]);

  usePreventRemove(guarded, ({ data }) => {
    function discard(): void {
      wasAnswered.current = true;
      navigation.dispatch(data.action);
    }
    sheets.open(<DiscardQuestion onDiscard={discard} />);
  });

  useEffect(() => {
    const original = draft.original!;
    leftBehind.delete(original);
    return () => {
      if (wasAnswered.current || !holdsInput(draft)) return;
      leftBehind.set(original, draft);
      sheets.open(
        <DiscardQuestion
          onKeep={() => goTo({ pathname: '/placement/[id]', params: { id: original.id } })}
          onDiscard={() => leftBehind.delete(original)}
        />,
      );
    };
  }, [draft, sheets]);

  // Leaves only after a render in which the guard is down.
  const onFinished = useEffectEvent(leave);
  useEffect(() => {
    if (!finished) return;
    wasAnswered.current = true;
    onFinished();
  }, [finished]);

  return () => setFinished(true);
}
