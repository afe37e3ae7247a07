import type { Bounds } from '@/lib/rules/time/calendar';
import type { Now } from '@/lib/rules/time/instants';

/** A range, and the time from which it is seen. */
export interface Period {
  bounds: Bounds;
  /** Now, or the range's end if that is sooner. */
  asOf: number;
  /** Whether the range has ended. Then nothing that was planned for later is told, since it can still change. */
  isPast: boolean;
}

export function periodOf(bounds: Bounds, now: Now): Period {
  return { bounds, asOf: Math.min(now, bounds[1]), isPast: now >= bounds[1] };
}
