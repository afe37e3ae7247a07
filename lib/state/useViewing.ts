import { useShallow } from 'zustand/react/shallow';

import type { Viewing } from '@/lib/format/statusText';

import { useApp } from './store';

/** For statuses, which go by the latest time seen. */
export function useViewing(): Viewing {
  return useApp(
    useShallow(({ latestSeen, locale, logbook }) => ({
      at: latestSeen,
      locale,
      deviceTypes: logbook.deviceTypes,
    })),
  );
}
