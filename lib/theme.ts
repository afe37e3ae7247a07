/** Design tokens. theme.spec.ts checks the contrast of each pairing that it lists, in both palettes. */

const lightColors = {
  page: '#F2F8F6',
  card: '#FFFFFF',
  ink: '#17211F',
  inkQuiet: '#53645F',
  divider: '#D8E7E3',
  outline: '#6E8F88',
  landmark: '#B5C9C4',
  brand: '#1F7A68',
  brandPressed: '#155A4C',
  brandTint: '#E2F3EF',
  onBrand: '#FFFFFF',
  alert: '#B0342C',
  alertPressed: '#8A241E',
  alertTint: '#FBE8E6',
  caution: '#6B3A00',
  cautionTint: '#FFF1DC',
  skin: '#9C2A6E',
  toast: '#17211F',
  toastPressed: '#34423F',
  onToast: '#F2F8F6',
  toastAction: '#8CE8B4',
  toastAlert: '#FFB4AB',
  ripple: 'rgba(23, 33, 31, 0.14)',
};

export type ColorName = keyof typeof lightColors;

export interface Paint {
  fill: string;
  stroke: string;
  ink: string;
}

export type ZoneLook = 'recommended' | 'ready' | 'resting' | 'active' | 'disabled';

export interface Palette extends Record<ColorName, string> {
  scheme: 'light' | 'dark';
  shadow: string;
  zone: Record<ZoneLook, Paint>;
  /** Unused, then five steps that each stand further from the card, so that they keep their order in grey. */
  heat: Omit<Paint, 'stroke'>[];
}

/** Also the palette of the PDF and the image, whatever the phone's setting. */
export const LIGHT: Palette = {
  ...lightColors,
  scheme: 'light',
  shadow: '0 4px 14px rgba(18, 60, 52, 0.09)',
  zone: {
    recommended: { fill: '#1B7A42', stroke: '#0F5229', ink: '#FFFFFF' },
    ready: { fill: '#BFE8CB', stroke: '#2B8A4B', ink: '#14532D' },
    resting: { fill: '#FFD899', stroke: '#A86400', ink: '#5C3200' },
    active: { fill: '#E1EBFD', stroke: '#1A56C4', ink: '#1A56C4' },
    disabled: { fill: '#E7EAE9', stroke: '#7F8B88', ink: '#4A5855' },
  },
  heat: [
    { fill: '#FFFFFF', ink: lightColors.inkQuiet },
    { fill: '#D7EDE6', ink: lightColors.ink },
    { fill: '#A3D3C5', ink: lightColors.ink },
    { fill: '#68AF9C', ink: lightColors.ink },
    { fill: '#277D6A', ink: '#FFFFFF' },
    { fill: '#0D4539', ink: '#FFFFFF' },
  ],
};

export const DARK: Palette = {
  scheme: 'dark',
  page: '#0E1513',
  card: '#1A2522',
  ink: '#E8F1EE',
  inkQuiet: '#A5B8B2',
  divider: '#2E3D39',
  outline: '#6E8F88',
  landmark: '#46605A',
  brand: '#6FCFB6',
  brandPressed: '#9BE3D0',
  brandTint: '#223A34',
  onBrand: '#0B1F1A',
  alert: '#FF9D94',
  alertPressed: '#FFC2BC',
  alertTint: '#42201D',
  caution: '#FFD899',
  cautionTint: '#3A2A10',
  skin: '#F5A0D0',
  toast: '#33443F',
  toastPressed: '#22302C',
  onToast: '#E8F1EE',
  toastAction: '#8CE8B4',
  toastAlert: '#FFB4AB',
  ripple: 'rgba(232, 241, 238, 0.16)',
  shadow: '0 4px 14px rgba(0, 0, 0, 0.3)',
  zone: {
    recommended: { fill: '#74D996', stroke: '#B5F0C8', ink: '#0B1F12' },
    ready: { fill: '#1E4A2E', stroke: '#5DBE7E', ink: '#BFE8CB' },
    resting: { fill: '#553709', stroke: '#E0A040', ink: '#FFDFAA' },
    active: { fill: '#192F57', stroke: '#8AB4FF', ink: '#A9C7FF' },
    disabled: { fill: '#29302F', stroke: '#7F8B88', ink: '#B4C0BD' },
  },
  heat: [
    { fill: '#1A2522', ink: '#A5B8B2' },
    { fill: '#213F38', ink: '#E8F1EE' },
    { fill: '#2A6154', ink: '#E8F1EE' },
    { fill: '#479C86', ink: '#0B1F1A' },
    { fill: '#72C7B0', ink: '#0B1F1A' },
    { fill: '#BDF2E3', ink: '#0B1F1A' },
  ],
};

/** Each pairs what a control is drawn on, at rest and pressed, with what is written on it. */
export const BUTTON_LOOKS = {
  filled: { fill: 'brand', pressed: 'brandPressed', edge: 'brand', ink: 'onBrand' },
  outlined: { fill: 'card', pressed: 'brandTint', edge: 'outline', ink: 'ink' },
  tinted: { fill: 'brandTint', pressed: 'card', edge: 'brandTint', ink: 'brand' },
  plain: { pressed: 'brandTint', ink: 'brand' },
  destructive: { fill: 'alert', pressed: 'alertPressed', edge: 'alert', ink: 'onBrand' },
  wary: { fill: 'card', pressed: 'alertTint', edge: 'alert', ink: 'alert' },
} satisfies Record<string, ButtonLook>;

export interface ButtonLook {
  fill?: ColorName;
  edge?: ColorName;
  pressed: ColorName;
  ink: ColorName;
}

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const corner = { field: 16, card: 24, pill: 999 };

export const typeface = { regular: 'Inter_400Regular', bold: 'Inter_700Bold', icons: 'Ionicons' };

/** `maxScale` caps how far the phone's text size enlarges a style: large styles need less. */
export const textStyle = {
  small: { size: 14, line: 19, maxScale: 2 },
  body: { size: 17, line: 23, maxScale: 2 },
  lead: { size: 20, line: 26, maxScale: 1.7 },
  title: { size: 24, line: 30, maxScale: 1.5 },
  page: { size: 30, line: 36, maxScale: 1.3 },
  figure: { size: 56, line: 62, maxScale: 1.2 },
};

export const size = { control: 56, compactControl: 44, icon: 22, contentWidth: 640 };
