/** Design tokens. theme.spec.ts checks the contrast of every pairing that the app uses. */
export const color = {
  page: '#F2F8F6',
  card: '#FFFFFF',
  ink: '#17211F',
  inkQuiet: '#53645F',
  divider: '#D8E7E3',
  outline: '#6E8F88',
  landmark: '#B5C9C4',
  brand: '#1F7A68',
  brandPressed: '#155A4C',
  brandTint: '#DDF1EC',
  onBrand: '#FFFFFF',
  alert: '#B0342C',
  alertPressed: '#8A241E',
  alertTint: '#FBE8E6',
  caution: '#6B3A00',
  cautionTint: '#FFF1DC',
  toastAction: '#8CE8B4',
};

export interface Paint {
  fill: string;
  stroke: string;
  ink: string;
}

export const zonePaint = {
  ready: { fill: '#BFE8CB', stroke: '#2B8A4B', ink: '#14532D' },
  recommended: { fill: '#1B7A42', stroke: '#0F5229', ink: '#FFFFFF' },
  resting: { fill: '#FFD899', stroke: '#A86400', ink: '#5C3200' },
  active: { fill: '#E1EBFD', stroke: '#1A56C4', ink: '#1A56C4' },
  disabled: { fill: '#E7EAE9', stroke: '#7F8B88', ink: '#4A5855' },
} satisfies Record<string, Paint>;

/** Unused, then five steps that each get darker, so that they keep their order in grey. */
export const heatPaint: Paint[] = [
  { fill: '#FFFFFF', ink: color.inkQuiet },
  { fill: '#D7EDE6', ink: color.ink },
  { fill: '#A3D3C5', ink: color.ink },
  { fill: '#68AF9C', ink: color.ink },
  { fill: '#277D6A', ink: '#FFFFFF' },
  { fill: '#0D4539', ink: '#FFFFFF' },
].map((step) => ({ ...step, stroke: color.inkQuiet }));

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const corner = { field: 16, card: 24, pill: 999 };

export const typeface = { regular: 'Inter_400Regular', bold: 'Inter_700Bold' };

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

export const softShadow = '0 4px 14px rgba(18, 60, 52, 0.09)';
