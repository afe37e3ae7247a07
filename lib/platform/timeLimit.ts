import pTimeout from 'p-timeout';

import { Refusal } from '@/lib/rules/refusal';

export const EXPORT_TIME_LIMIT = 45_000;

/** Printing and capturing have no limit of their own, and can hang. */
export function withTimeLimit<T>(work: Promise<T>): Promise<T> {
  return pTimeout(work, {
    milliseconds: EXPORT_TIME_LIMIT,
    message: new Refusal('Making the file took too long. A shorter range is quicker.'),
  });
}
