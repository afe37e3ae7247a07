import { Platform, type ViewStyle } from 'react-native';

/** A browser scrolls a `hidden` box to show what takes the focus, which would shift all that is in it. */
export const clipped = { overflow: Platform.OS === 'web' ? 'clip' : 'hidden' } as ViewStyle;
