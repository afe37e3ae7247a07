import type { Logbook } from '@/lib/rules/logbook/collections';
import { holdsPlannedSkin } from '@/lib/rules/sites/sharedPlan';
import { session } from '@/lib/state/store';

import { goTo } from './navigation';
import { useSheets } from './SheetHost';

/** Given the log as it was before a save, gives the toast's second line if that save held skin that the shared plan uses. */
export function usePlanWatch(): (
  before: Logbook,
) => { message: string; label: string; onPress(): void } | undefined {
  const { close } = useSheets();

  function onPress(): void {
    close();
    goTo('/coming-up');
  }

  return (before) =>
    holdsPlannedSkin(before, session.store.getState().logbook, session.now())
      ? { message: 'The shared plan uses this skin', label: 'Coming up', onPress }
      : undefined;
}
