import type { Logbook } from '@/lib/rules/logbook/collections';
import type { SkinMark } from '@/lib/rules/logbook/records';
import { refuseStale } from '@/lib/rules/refusal';

import { type MarkDetails, withMark } from './marks';

export interface MarkRequest {
  details: MarkDetails;
  /** The mark as the form found it. A new one has none. */
  original?: SkinMark;
}

export function saveMark(
  { skinMarks }: Logbook,
  { details, original }: MarkRequest,
  now: number,
): Partial<Logbook> {
  if (original) refuseStale(skinMarks, original);
  return { skinMarks: withMark(skinMarks, details, now) };
}

export function deleteMark({ skinMarks }: Logbook, id: string): Partial<Logbook> {
  return { skinMarks: skinMarks.filter((mark) => mark.id !== id) };
}
