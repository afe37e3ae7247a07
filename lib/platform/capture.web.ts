import { createContext, domToPng } from 'modern-screenshot';
import type { View } from 'react-native';

import { withTimeLimit } from './timeLimit';

// view-shot draws at the screen's density, which on a desktop gives a blurred image.
const SCALE = 4;

function rulesUsedIn(image: HTMLElement): HTMLStyleElement {
  const { cssRules } = document.querySelector<HTMLStyleElement>('#react-native-stylesheet')!.sheet!;
  const elements = [image, ...image.querySelectorAll('[class]')];
  const classes = new Set(elements.flatMap(({ classList }) => [...classList].map((name) => `.${name}`)));
  const rules = ([...cssRules] as CSSStyleRule[]).filter(({ selectorText }) => classes.has(selectorText));
  return Object.assign(document.createElement('style'), {
    textContent: rules.map(({ cssText }) => cssText).join(''),
  });
}

export async function capturePng(view: View): Promise<string> {
  const image = view as unknown as HTMLElement;
  // Copying each element's computed style would take a third of the time, so the view is copied whole, with its rules.
  const context = await createContext(image, {
    scale: SCALE,
    autoDestruct: true,
    filter: () => false,
    includeStyleProperties: [],
    onCreateForeignObjectSvg: (svg) =>
      svg.querySelector('foreignObject')!.replaceChildren(rulesUsedIn(image), image.cloneNode(true)),
  });
  // It would otherwise open a frame to learn a div's own style, and embed only the fonts of what it had copied.
  context.defaultComputedStyles.set('div', new Map());
  document.fonts.forEach(({ family }) =>
    context.fontFamilies.set(family.replaceAll('"', '').toLowerCase(), new Set()),
  );
  return (await withTimeLimit(domToPng(context))).split(',')[1];
}
