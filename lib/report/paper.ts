import type { Paper } from '@/lib/rules/logbook/records';

/** In points, and whole numbers because Android takes no fractions. */
export const PAPER_SIZES: Record<Paper, { name: string; width: number; height: number }> = {
  a4: { name: 'A4', width: 595, height: 842 },
  letter: { name: 'Letter', width: 612, height: 792 },
};

export const PAGE_MARGIN = 36;

const PIXELS_PER_POINT = 1.25;

/** Inside the margins, in CSS pixels as WebKit prints them. */
export function contentSize(paper: Paper): { width: number; height: number } {
  const inside = (points: number): number => Math.floor((points - 2 * PAGE_MARGIN) * PIXELS_PER_POINT);
  return { width: inside(PAPER_SIZES[paper].width), height: inside(PAPER_SIZES[paper].height) };
}

/** A page in a preview, in CSS pixels. Its margins are slimmer than on paper, to leave the text more of a phone. */
export const SCREEN_PAGE = { width: 724, margin: 24 };

export function screenPageHeight(paper: Paper): number {
  return contentSize(paper).height + 2 * SCREEN_PAGE.margin;
}

// The regions for which Unicode's CLDR gives US Letter.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function paperFor(region: string | null): Paper {
  return LETTER_REGIONS.includes(region ?? '') ? 'letter' : 'a4';
}
