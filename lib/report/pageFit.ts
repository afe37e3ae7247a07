import type { Paper } from '@/lib/rules/logbook/records';

import { contentSize } from './paper';

/** What is on page one. The report runs no script, so its height is estimated from styles.ts, on the safe side. */
export interface PageContent {
  /** Beside the dates, in larger type. */
  names: string;
  /** Beside the figures. */
  findings: string[];
  score: string;
  /** Across the page. */
  paragraphs: string[];
  devices: number;
  zones: number;
}

export interface PageFit {
  fontSize: number;
  findingsSize: number;
  /** How many rows of each table stay on page one. */
  devices: number;
  zones: number;
}

export const LINE_HEIGHT = 1.25;
export const FIGURES_SHARE = 0.4;

/** The findings are what is read first, so they are larger while there is room. */
const TYPE_SIZES = [
  [11, 13],
  [11, 12],
  [10.5, 11.5],
  [10, 11],
  [10, 10],
  [9.5, 9.5],
  [9, 9],
  [8.5, 8.5],
  [8, 8],
].map(([fontSize, findingsSize]) => ({ fontSize, findingsSize }));
/** Smaller type is used only to keep the promised rows. */
const SMALLEST_FOR_ALL_ROWS = 10;
const PROMISED = { devices: 4, zones: 16 };

/** In ems, for the widest of the phones' system fonts. */
function widthOf(text: string): number {
  const share = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  return (
    0.5 * text.length +
    0.5 * share(/[MW@%\u2e80-\uffff]/g) +
    0.3 * share(/[mw\u0100-\u2e7f]/g) +
    0.2 * share(/[A-Z]/g)
  );
}

function heightOf(
  content: PageContent,
  { fontSize, findingsSize, devices, zones }: PageFit,
  width: number,
): number {
  const line = fontSize * LINE_HEIGHT;
  // A line wraps up to a word short of its room.
  const stacked = (texts: string[], room: number, size = fontSize): number =>
    texts.reduce(
      (height, text) => height + (Math.ceil(widthOf(text) / (room / size - 2)) * LINE_HEIGHT + 0.3) * size,
      0,
    );

  const column = width * (1 - FIGURES_SHARE) - 14;
  const header = 31 + stacked([content.names], width - 230, 1.2 * fontSize);
  const figures = width * FIGURES_SHARE + 3 * line;
  const findings = stacked(content.findings, column - 1.9 * findingsSize, findingsSize);
  const reading = findings + stacked([content.score], column) + 3 * line + 50;
  const tables = (devices + 1) * (line + 3) + (zones + 1) * (Math.max(line + 2, 13.5) + 1) + 2 * line;
  return header + Math.max(figures, reading) + tables + stacked(content.paragraphs, width) + fontSize;
}

/** The largest type in which the page fits, and then as many rows as it has room for. */
export function fitPageOne(content: PageContent, paper: Paper): PageFit {
  const { width, height } = contentSize(paper);
  const fits = (fit: PageFit): boolean => heightOf(content, fit, width) <= height;
  const least = {
    devices: Math.min(content.devices, PROMISED.devices),
    zones: Math.min(content.zones, PROMISED.zones),
  };
  const sizes = TYPE_SIZES.find((type) =>
    fits({ ...(type.fontSize > SMALLEST_FOR_ALL_ROWS ? content : least), ...type }),
  );

  const fit = { ...least, ...(sizes ?? TYPE_SIZES.at(-1)!) };
  for (const table of ['devices', 'zones'] as const) {
    while (fit[table] < content[table] && fits({ ...fit, [table]: fit[table] + 1 })) fit[table] += 1;
  }
  return fit;
}
