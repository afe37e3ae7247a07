import { useEffect } from 'react';

import { type EntryDraft, holdsInput, useHoldsInput } from '@/components/entry/entryDraft';
import { goTo } from '@/components/ui/navigation';
import { useSheets } from '@/components/ui/SheetHost';
import { DiscardQuestion, useLeaveGuard } from '@/components/ui/useLeaveGuard';
import type { Placement } from '@/lib/rules/logbook/records';

/** A browser's Back cannot be stopped, so the form that it leaves is kept until the user has been asked. */
const leftBehind = new WeakMap<Placement, EntryDraft>();

export function draftLeftBehind(placement: Placement): EntryDraft | undefined {
  return leftBehind.get(placement);
}

/** Asks before an edit is left behind. The function that it gives leaves without asking. */
export function useDraftGuard(draft: EntryDraft, leave: () => void): () => void {
  const sheets = useSheets();
  const { finish, wasAnswered } = useLeaveGuard(useHoldsInput(draft), leave);

  useEffect(() => {
    const original = draft.original!;
    leftBehind.delete(original);
    return () => {
      if (wasAnswered() || !holdsInput(draft)) return;
      leftBehind.set(original, draft);
      sheets.open(
        <DiscardQuestion
          onKeep={() => goTo({ pathname: '/placement/[id]', params: { id: original.id } })}
          onDiscard={() => leftBehind.delete(original)}
        />,
      );
    };
  }, [draft, sheets, wasAnswered]);

  return finish;
}
