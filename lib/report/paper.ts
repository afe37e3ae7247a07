import type { Paper } from '@/lib/rules/logbook';

/** In points, and whole numbers because Android takes no fractions. */
export const PAPER_SIZES: Record<Paper, { name: string; width: number; height: number }> = {
  a4: { name: 'A4', width: 595, height: 842 },
  letter: { name: 'Letter', width: 612, height: 792 },
};

export const PAGE_MARGIN = 36;

// The regions for which Unicode's CLDR gives US Letter.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function paperFor(region: string | null): Paper {
  return LETTER_REGIONS.includes(region ?? '') ? 'letter' : 'a4';
}
