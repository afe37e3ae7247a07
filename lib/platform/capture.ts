import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { withTimeLimit } from './timeLimit';

/** A PNG in base64, at the screen's density. A temporary file would have a different form of path on each platform. */
export async function capturePng(view: View): Promise<string> {
  // Layout is reported before the view has been drawn.
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  return withTimeLimit(captureRef(view, { format: 'png', result: 'base64' }));
}
