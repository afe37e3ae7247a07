import html2canvas from 'html2canvas';
import type { View } from 'react-native';

import { withTimeLimit } from './timeLimit';

// view-shot calls html2canvas at the screen's density, which on a desktop gives a blurred image.
const SCALE = 4;

export async function capturePng(view: View): Promise<string> {
  const image = view as unknown as HTMLElement;
  const canvas = await withTimeLimit(
    html2canvas(image, {
      scale: SCALE,
      logging: false,
      // It would first copy the whole page, with every other screen and a report's frame.
      ignoreElements: (other) =>
        !other.contains(image) && !image.contains(other) && !document.head.contains(other),
    }),
  );
  return canvas.toDataURL('image/png').split(',')[1];
}
