import { readFileSync } from 'node:fs';
import sharp from 'sharp';

import { color } from '@/lib/theme';

interface Picture {
  name: string;
  pixels: number;
  /** How much of the picture's width the mark takes. */
  share: number;
  ink: string;
  ground?: string;
}

const PICTURES: Picture[] = [
  { name: 'icon', pixels: 1024, share: 0.68, ink: color.onBrand, ground: color.brand },
  // Android masks all but the middle 61% of an adaptive icon, and crops the splash to a circle.
  { name: 'icon-foreground', pixels: 1024, share: 0.48, ink: color.onBrand },
  { name: 'splash', pixels: 512, share: 0.64, ink: color.brand },
  { name: 'favicon', pixels: 48, share: 0.85, ink: color.onBrand, ground: color.brand },
];

const mark = readFileSync('assets/mark.svg', 'utf8');

for (const { name, pixels, share, ink, ground } of PICTURES) {
  const side = 100 / share;
  const corner = 50 - side / 2;
  const frame = `width="${pixels}" height="${pixels}" color="${ink}" viewBox="${corner} ${corner} ${side} ${side}"`;
  const picture = sharp(Buffer.from(mark.replace(/viewBox="[^"]*"/, frame)));
  (ground ? picture.flatten({ background: ground }) : picture).toFile(`assets/${name}.png`);
}
