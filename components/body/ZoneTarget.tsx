import { type DOMAttributes, type ReactElement, type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { ZoneShape } from '@/lib/drawing/figure';
import { corner } from '@/lib/theme';

interface ZoneTargetProps {
  shape: ZoneShape;
  scale: number;
  name: string;
  onLog(): void;
  onInspect(): void;
  /** Drawn at the zone's centre. */
  children: ReactNode;
}

const ACTIONS = [
  { name: 'activate', label: 'Log a placement' },
  { name: 'details', label: 'Show details' },
];

const CUE_BOX = 24;
const FINGER_SLIP = 12;

/** Browsers have no accessibility actions: a screen reader sends a bare click, or asks for the context menu. */
function browserHandlers(onLog: () => void, onInspect: () => void): object {
  return {
    onClick: ({ detail }) => detail === 0 && onLog(),
    onContextMenu(event) {
      event.preventDefault();
      onInspect();
    },
    // The click that follows a touch would land on the sheet that the touch opened.
    onTouchEnd: (event) => event.cancelable && event.preventDefault(),
  } satisfies DOMAttributes<HTMLElement>;
}

export function ZoneTarget({
  shape,
  scale,
  name,
  onLog,
  onInspect,
  children,
}: ZoneTargetProps): ReactElement {
  const { zone, target, center } = shape;
  const [pressed, setPressed] = useState(false);
  const hold = Gesture.LongPress()
    .runOnJS(true)
    .withTestId(`hold-${zone.id}`)
    .minDuration(450)
    .onStart(onInspect);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId(`tap-${zone.id}`)
    .maxDistance(FINGER_SLIP)
    .onBegin(() => setPressed(true))
    .onStart(onLog)
    .onFinalize(() => setPressed(false));

  const frame = {
    left: target.x * scale,
    top: target.y * scale,
    width: target.width * scale,
    height: target.height * scale,
  };
  const cue = {
    left: (center.x - target.x - CUE_BOX / 2) * scale,
    top: (center.y - target.y - CUE_BOX / 2) * scale,
    width: CUE_BOX * scale,
    height: CUE_BOX * scale,
  };
  return (
    <GestureDetector gesture={Gesture.Exclusive(hold, tap)} touchAction="pan-y">
      <View
        accessible
        role="button"
        aria-label={name}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'activate' ? onLog() : onInspect()
        }
        {...(Platform.OS === 'web' && browserHandlers(onLog, onInspect))}
        testID={`zone-${zone.id}`}
        style={[styles.target, frame, pressed && styles.pressed]}
      >
        <View aria-hidden style={[styles.cue, cue]}>
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute' },
  pressed: { borderRadius: corner.field, backgroundColor: 'rgba(23, 33, 31, 0.14)' },
  cue: { position: 'absolute', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
