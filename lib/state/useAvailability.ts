import { useMemo } from 'react';

import { availabilityAt, type ZoneAvailability } from '@/lib/rules/skin/availability';

import { useApp } from './store';

/** Every zone as it may be used now. */
export function useAvailability(): ZoneAvailability[] {
  const logbook = useApp((state) => state.logbook);
  const now = useApp((state) => state.now);
  return useMemo(() => availabilityAt(logbook, now), [logbook, now]);
}
