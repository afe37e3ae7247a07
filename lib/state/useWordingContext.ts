import { useShallow } from 'zustand/react/shallow';

import type { WordingContext } from '@/lib/wording/statusText';

import { useApp } from './store';

/** For statuses, which go by the latest time seen. */
export function useWordingContext(): WordingContext {
  return useApp(
    useShallow(({ latestSeen, locale, logbook }) => ({
      at: latestSeen,
      locale,
      deviceTypes: logbook.deviceTypes,
    })),
  );
}
