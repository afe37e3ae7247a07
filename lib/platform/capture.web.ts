import html2canvas from 'html2canvas';
import type { View } from 'react-native';

import { withTimeLimit } from './timeLimit';

// view-shot calls html2canvas at the screen's density, which on a desktop gives a blurred image.
const SCALE = 4;

export async function capturePng(view: View): Promise<string> {
  const canvas = await withTimeLimit(
    html2canvas(view as unknown as HTMLElement, {
      scale: SCALE,
      logging: false,
      // It copies the whole page first, and would copy a report's frame with it.
      ignoreElements: ({ tagName }) => tagName === 'IFRAME',
    }),
  );
  return canvas.toDataURL('image/png').split(',')[1];
}
