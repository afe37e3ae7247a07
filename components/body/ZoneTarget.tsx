import { type DOMAttributes, type ReactElement, type ReactNode, useState } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { CueAt, frameOf } from '@/components/figure/FigureView';
import { themedStyles } from '@/components/ui/palette';
import type { ZoneShape } from '@/lib/drawing/figure';
import type { Point } from '@/lib/rules/log/zones';
import { corner } from '@/lib/theme';

interface ZoneTargetProps {
  shape: ZoneShape;
  scale: number;
  name: string;
  onLog(zoneId: string): void;
  onInspect(zoneId: string): void;
  /** Where the children are drawn. */
  cueAt: Point;
  children: ReactNode;
}

const ACTIONS = [
  { name: 'activate', label: 'Log a placement' },
  { name: 'details', label: 'Show details' },
];

const FINGER_SLIP = 12;

/** Browsers have no accessibility actions: a screen reader sends a bare click, or asks for the context menu. */
function browserHandlers(log: () => void, inspect: () => void): object {
  return {
    onClick: ({ detail }) => detail === 0 && log(),
    onContextMenu(event) {
      event.preventDefault();
      inspect();
    },
    // The click that follows a touch would land on the sheet that the touch opened.
    onTouchEnd: (event) => event.cancelable && event.preventDefault(),
  } satisfies DOMAttributes<HTMLElement>;
}

export function ZoneTarget({
  shape: { zone, target },
  scale,
  name,
  onLog,
  onInspect,
  cueAt,
  children,
}: ZoneTargetProps): ReactElement {
  const styles = useStyles();
  const [pressed, setPressed] = useState(false);
  const log = (): void => onLog(zone.id);
  const inspect = (): void => onInspect(zone.id);
  const hold = Gesture.LongPress()
    .runOnJS(true)
    .withTestId(`hold-${zone.id}`)
    .minDuration(450)
    .onStart(inspect);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId(`tap-${zone.id}`)
    .maxDistance(FINGER_SLIP)
    .onBegin(() => setPressed(true))
    .onStart(log)
    .onFinalize(() => setPressed(false));

  return (
    <GestureDetector gesture={Gesture.Exclusive(hold, tap)} touchAction="pan-y">
      <View
        accessible
        role="button"
        aria-label={name}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'activate' ? log() : inspect()
        }
        // VoiceOver's double tap sends this, and never `activate`.
        onAccessibilityTap={log}
        {...(Platform.OS === 'web' && browserHandlers(log, inspect))}
        testID={`zone-${zone.id}`}
        style={[frameOf(target, scale), pressed && styles.pressed]}
      >
        <CueAt at={{ x: cueAt.x - target.x, y: cueAt.y - target.y }} scale={scale}>
          {children}
        </CueAt>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles(({ ripple }) => ({
  pressed: { borderRadius: corner.field, backgroundColor: ripple },
}));
