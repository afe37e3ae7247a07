import { type DOMAttributes, memo, type ReactElement, useState } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { frameOf } from '@/components/figure/FigureView';
import { themedStyles } from '@/components/ui/palette';
import type { ZoneShape } from '@/lib/drawing/figure';
import { corner } from '@/lib/theme';

export type ZoneAction = 'log' | 'inspect';

interface ZoneTargetProps {
  shape: ZoneShape;
  scale: number;
  name: string;
  onAction(action: ZoneAction, zoneId: string): void;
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

/** Drawn again only when its name changes, since setting up its gestures is slow. */
export const ZoneTarget = memo(function ZoneTarget({
  shape: { zone, target },
  scale,
  name,
  onAction,
}: ZoneTargetProps): ReactElement {
  const styles = useStyles();
  const [pressed, setPressed] = useState(false);
  const log = (): void => onAction('log', zone.id);
  const inspect = (): void => onAction('inspect', zone.id);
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
      />
    </GestureDetector>
  );
});

const useStyles = themedStyles(({ ripple }) => ({
  pressed: { borderRadius: corner.field, backgroundColor: ripple },
}));
