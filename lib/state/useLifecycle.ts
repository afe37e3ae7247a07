import { useEffect } from 'react';
import { AppState } from 'react-native';

import { clearExports } from '@/lib/platform/exportFiles';
import { onSavedElsewhere } from '@/lib/platform/otherTabs';
import { MINUTE } from '@/lib/rules/time';

import { session } from './store';

/** Loads the log, and keeps the clock current while the app is open and when it comes back. */
export function useLifecycle(): void {
  useEffect(() => {
    // A file that cannot be deleted now is tried again at the next export, where a failure is shown.
    session
      .load()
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
    const stopWatchingTabs = onSavedElsewhere(session.load);

    return () => {
      clearTimeout(timer);
      foreground.remove();
      stopWatchingTabs();
    };
  }, []);
}
