import type { Paper } from '@/lib/rules/logbook/records';

import type { MarginSource } from './styles';

/** A document that can be made into a PDF. */
export interface Printable {
  fileName: string;
  paper: Paper;
  html(margins: MarginSource): string;
}
