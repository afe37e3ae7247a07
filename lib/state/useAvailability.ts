import { useMemo } from 'react';

import { availabilityAt, type ZoneAvailability } from '@/lib/rules/skin/availability';

import { useApp } from './store';

/** Every zone as it may be used now. */
export function useAvailability(): ZoneAvailability[] {
  const logbook = useApp((state) => state.logbook);
  const latestSeen = useApp((state) => state.latestSeen);
  return useMemo(() => availabilityAt(logbook, latestSeen), [logbook, latestSeen]);
}
