import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { editDraft } from '@/components/entry/entryDraft';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { shielded } from '@/components/ui/TapShield';
import { useShowToast } from '@/components/ui/Toast';
import { session } from '@/lib/state/store';

import { PlacementForm } from './PlacementForm';
import { draftLeftBehind } from './useDraftGuard';

export function PlacementScreen({ id }: { id: string }): ReactElement {
  // Looked up once, so that the form does not turn into "not found" while it slides away after a delete.
  const [draft] = useState(() => {
    const placement = session.store.getState().logbook.placements.find((other) => other.id === id);
    return placement && (draftLeftBehind(placement) ?? editDraft(placement));
  });
  const showToast = useShowToast();
  // An Undo left on show could change the placement underneath the form.
  useEffect(() => showToast(null), [showToast]);

  if (draft) return <PlacementForm draft={draft} original={draft.original!} />;
  return (
    <Screen title="Placement" place="pushed">
      <EmptyState
        icon="help-outline"
        title="This placement isn't in the log"
        detail="It may have been deleted."
      >
        <Button label="Open History" onPress={shielded(() => router.dismissTo('/history'))} />
      </EmptyState>
    </Screen>
  );
}
