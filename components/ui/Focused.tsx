import { StyleSheet, View, type ViewProps } from 'react-native';
import { type ReactElement, useEffect, useRef } from 'react';

import { moveFocusTo } from '@/lib/platform/modalInput';

/** Takes the keyboard's and the screen reader's focus as it appears. */
export function Focused({ style, ...props }: ViewProps): ReactElement {
  const view = useRef<View>(null);
  useEffect(() => {
    const frame = requestAnimationFrame(() => moveFocusTo(view.current!));
    return () => cancelAnimationFrame(frame);
  }, []);
  return <View ref={view} collapsable={false} tabIndex={-1} style={[styles.unringed, style]} {...props} />;
}

const styles = StyleSheet.create({ unringed: { outlineStyle: 'solid', outlineWidth: 0 } });
