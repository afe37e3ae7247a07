import { domToPng } from 'modern-screenshot';
import type { View } from 'react-native';

import { withTimeLimit } from './timeLimit';

// view-shot draws at the screen's density, which on a desktop gives a blurred image.
const SCALE = 4;

/** The CSS properties that the app sets. Copying all of the browser's hundreds would take most of the time. */
function propertiesSetIn(image: HTMLElement): string[] {
  const rules = document.querySelector<HTMLStyleElement>('#react-native-stylesheet')!.sheet!.cssRules;
  const styled = [...rules, image, ...image.querySelectorAll('[style]')] as { style?: CSSStyleDeclaration }[];
  return [...new Set(styled.flatMap(({ style }) => [...(style ?? [])]))];
}

export async function capturePng(view: View): Promise<string> {
  const image = view as unknown as HTMLElement;
  const png = domToPng(image, { scale: SCALE, includeStyleProperties: propertiesSetIn(image) });
  return (await withTimeLimit(png)).split(',')[1];
}
