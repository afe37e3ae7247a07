import { StyleSheet, View, type ViewProps } from 'react-native';
import { type ReactElement, useEffect, useRef } from 'react';

import { moveFocusTo } from '@/lib/platform/modalInput';
import { space } from '@/lib/theme';

interface FocusedProps extends ViewProps {
  /** For a view that holds controls, and so cannot be one element itself: a screen reader goes to these words above them. */
  announces?: string;
}

/** Takes the keyboard's and the screen reader's focus as it appears. */
export function Focused({ announces, style, children, ...props }: FocusedProps): ReactElement {
  const view = useRef<View>(null);
  useEffect(() => {
    const frame = requestAnimationFrame(() => moveFocusTo(view.current!));
    return () => cancelAnimationFrame(frame);
  }, []);
  const target = { ref: view, accessible: true, collapsable: false, tabIndex: -1 } as const;
  return announces === undefined ? (
    <View {...target} style={[styles.unringed, style]} {...props}>
      {children}
    </View>
  ) : (
    <View style={style} {...props}>
      <View {...target} role="group" aria-label={announces} style={[styles.unringed, styles.lead]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  unringed: { outlineStyle: 'solid', outlineWidth: 0 },
  lead: { position: 'absolute', top: 0, left: 0, right: 0, height: space.sm },
});
