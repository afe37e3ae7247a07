const DEFAULT_FONT_SIZE = 16;

/** react-native-web ignores the browser's font size setting, so the app applies it. */
export const browserTextScale: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;
