/** On a phone, React Native applies the text size setting itself. */
export const browserTextScale: number = 1;
