import { color } from '@/lib/theme';

import type { Figure } from './figure';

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

export function outlinePaths({ silhouette, landmarks }: Figure): PathMark[] {
  return [
    { d: silhouette, fill: color.card, stroke: color.outline, strokeWidth: 0.55 },
    { d: landmarks, stroke: color.landmark, strokeWidth: 0.55 },
  ];
}

/** Keeps long path data short. */
export function round(value: number): number {
  return Math.round(value * 10) / 10;
}
