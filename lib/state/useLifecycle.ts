import { useEffect } from 'react';
import { AppState } from 'react-native';

import { clearExports } from '@/lib/platform/exportFiles';
import { becomeOnlyWriter, onSavedElsewhere } from '@/lib/platform/otherTabs';
import { MINUTE } from '@/lib/rules/time/instants';

import { session } from './store';

/** Takes the log over from any other browser tab, and reads it. */
export async function openLogHere(): Promise<void> {
  await becomeOnlyWriter(() => session.store.setState({ openElsewhere: true }));
  session.store.setState({ openElsewhere: false });
  await session.load();
}

/** Loads the log, and keeps the clock current while the app is open and when it comes back. */
export function useLifecycle(): void {
  useEffect(() => {
    // A file that cannot be deleted now is tried again at the next export, where a failure is shown.
    openLogHere()
      .then(clearExports)
      .catch(() => {});

    let timer: ReturnType<typeof setTimeout>;
    function tickOnTheMinute(): void {
      timer = setTimeout(
        () => {
          session.tick();
          tickOnTheMinute();
        },
        MINUTE - (Date.now() % MINUTE),
      );
    }
    tickOnTheMinute();
    const foreground = AppState.addEventListener('change', session.tick);
    // A tab that has been taken over refuses to load.
    const stopWatchingTabs = onSavedElsewhere(() => session.load().catch(() => {}));

    return () => {
      clearTimeout(timer);
      foreground.remove();
      stopWatchingTabs();
    };
  }, []);
}
