/** A drawing as plain data, which the screen turns into components and the PDF into markup. */
export interface Drawing {
  width: number;
  height: number;
  paths: PathMark[];
  labels: LabelMark[];
}

export interface PathMark {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  dashed?: boolean;
  zoneId?: string;
}

export interface LabelMark {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  size: number;
  color: string;
  anchor: 'start' | 'middle' | 'end';
  bold?: boolean;
}

export const DASHES = '2 1.5';

/** Keeps long path data short. */
export function round(value: number): number {
  return Math.round(value * 10) / 10;
}
