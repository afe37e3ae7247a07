import { useShallow } from 'zustand/react/shallow';

import type { Now } from '@/lib/rules/time/instants';
import type { WordingContext } from '@/lib/wording/statusText';

import { useApp } from './store';

export function useWordingContext(): WordingContext<Now> {
  return useApp(
    useShallow(({ now, locale, logbook }) => ({
      at: now,
      locale,
      deviceTypes: logbook.deviceTypes,
    })),
  );
}
