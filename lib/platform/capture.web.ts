import { domToPng } from 'modern-screenshot';
import type { View } from 'react-native';

import { withTimeLimit } from './timeLimit';

// view-shot draws at the screen's density, which on a desktop gives a blurred image.
const SCALE = 4;

/** The CSS properties that the app sets in the image. Copying the browser's hundreds would take most of the time. */
function propertiesSetIn(image: HTMLElement): string[] {
  const { cssRules } = document.querySelector<HTMLStyleElement>('#react-native-stylesheet')!.sheet!;
  const elements = [image, ...image.querySelectorAll<HTMLElement>('*')];
  const classes = new Set(elements.flatMap(({ classList }) => [...classList].map((name) => `.${name}`)));
  const rules = ([...cssRules] as CSSStyleRule[]).filter(({ selectorText }) => classes.has(selectorText));
  return [...new Set([...rules, ...elements].flatMap(({ style }) => [...style]))];
}

export async function capturePng(view: View): Promise<string> {
  const image = view as unknown as HTMLElement;
  const png = domToPng(image, { scale: SCALE, includeStyleProperties: propertiesSetIn(image) });
  return (await withTimeLimit(png)).split(',')[1];
}
