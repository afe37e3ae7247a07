import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useShowToast } from '@/components/ui/Toast';
import { session } from '@/lib/state/store';

import { PlacementForm } from './PlacementForm';

export function PlacementScreen({ id }: { id: string }): ReactElement {
  // Looked up once, so that the form does not turn into "not found" while it slides away after a delete.
  const [placement] = useState(() =>
    session.store.getState().logbook.placements.find((other) => other.id === id),
  );
  const showToast = useShowToast();
  // An Undo left on show could change the placement underneath the form.
  useEffect(() => showToast(null), [showToast]);

  if (placement) return <PlacementForm placement={placement} />;
  return (
    <Screen title="Placement" place="pushed">
      <EmptyState
        icon="help-outline"
        title="This placement isn't in the log"
        detail="It may have been deleted."
      >
        <Button label="Open History" onPress={() => router.dismissTo('/history')} />
      </EmptyState>
    </Screen>
  );
}
