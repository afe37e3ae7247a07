import { readFileSync, writeFileSync } from 'node:fs';
import sharp, { type Sharp } from 'sharp';

import { DARK, LIGHT as color } from '@/lib/theme';

const mark = readFileSync('assets/mark.svg', 'utf8');

/** `share` is how much of the picture's width the mark takes. */
function draw(pixels: number, share: number, ink: string): Sharp {
  const side = 100 / share;
  const corner = 50 - side / 2;
  const frame = `width="${pixels}" height="${pixels}" color="${ink}" viewBox="${corner} ${corner} ${side} ${side}"`;
  return sharp(Buffer.from(mark.replace(/viewBox="[^"]*"/, frame)));
}

const onBrand = (pixels: number, share: number): Sharp =>
  draw(pixels, share, color.onBrand).flatten({ background: color.brand });

async function main(): Promise<void> {
  await onBrand(1024, 0.68).toFile('assets/icon.png');
  // Android masks all but the middle 61% of an adaptive icon, and crops the splash to a circle.
  await draw(1024, 0.48, color.onBrand).toFile('assets/icon-foreground.png');
  await draw(512, 0.64, color.brand).toFile('assets/splash.png');
  await draw(512, 0.64, DARK.brand).toFile('assets/splash-dark.png');

  const favicon = await onBrand(32, 0.85).png({ colours: 16 }).toBuffer();
  const page = readFileSync('public/index.html', 'utf8');
  writeFileSync(
    'public/index.html',
    page.replace(/"data:[^"]*"/, `"data:image/png;base64,${favicon.toString('base64')}"`),
  );
}

main();
