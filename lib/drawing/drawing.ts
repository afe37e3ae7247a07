import type { Point } from '@/lib/rules/logbook/zones';

/** A drawing as plain data, which the screen turns into components and the PDF into markup. */
export interface Drawing {
  /** The top left corner, for a part of a larger drawing. */
  origin?: Point;
  width: number;
  height: number;
  paths: DrawnPath[];
  labels: DrawnLabel[];
}

export interface DrawnPath {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  dashes?: string;
  /** A handle for tests, such as "shape-arm-left". */
  name?: string;
}

export interface DrawnLabel {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  size: number;
  color: string;
  anchor: 'start' | 'middle' | 'end';
  bold?: boolean;
}

/** A sign, and what it means. */
export interface KeyEntry {
  name: string;
  drawing: Drawing;
}

export const DASHES = '2 1.5';

/** Keeps long path data short. */
export function round(value: number): number {
  return Math.round(value * 10) / 10;
}

export function viewBoxOf({ origin = { x: 0, y: 0 }, width, height }: Drawing): string {
  return `${origin.x} ${origin.y} ${width} ${height}`;
}

/** A cross whose top left corner is at the point. */
export function cross({ x, y }: Point, size: number): string {
  return `M${x} ${y}l${size} ${size}m0 ${-size}l${-size} ${size}`;
}

export function circle({ x, y }: Point, radius: number): string {
  return `M${round(x - radius)} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;
}

/** A label with its middle on the point. */
export function centeredLabel(
  text: string,
  { x, y }: Point,
  size: number,
  color: string,
  bold = true,
): DrawnLabel {
  return { text, size, color, bold, x, y: round(y + size * 0.36), anchor: 'middle' };
}
