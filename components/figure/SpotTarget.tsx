import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, KIND_ICONS } from '@/components/ui/Icon';
import { usePalette } from '@/components/ui/palette';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { deviceById } from '@/lib/rules/logbook/devices';
import type { Point } from '@/lib/rules/logbook/zones';
import type { SpotState } from '@/lib/rules/sites/status';
import { size } from '@/lib/theme';
import { restLeft, spotPhrase, type WordingContext } from '@/lib/wording/statusText';

import { activatedBy } from './activatedBy';
import { MarkGlyph } from './MarkGlyph';

interface SpotTargetProps {
  spot: SpotState;
  at: Point;
  context: WordingContext;
  chosen: boolean;
  suggested: boolean;
  onPress(): void;
}

const SIDE = size.compactControl;

export function SpotTarget({ spot, at, context, chosen, suggested, onPress }: SpotTargetProps): ReactElement {
  const palette = usePalette();
  const { status } = spot;
  const paint = {
    ...palette.zone[status],
    ...(status === 'ready' && { fill: palette.card }),
    ...(status === 'disabled' && { fill: palette.card, stroke: palette.skin }),
    ...(chosen && { fill: palette.brand, stroke: palette.brand, ink: palette.onBrand }),
  };

  function cue(): ReactNode {
    if (chosen) return <Icon name="checkmark" ink={paint.ink} points={24} />;
    if (status === 'disabled') return <MarkGlyph points={28} />;
    if (status === 'active') {
      return (
        <Icon
          name={KIND_ICONS[deviceById(context.deviceTypes, spot.occupants[0].deviceTypeId).kind]}
          ink={paint.ink}
        />
      );
    }
    return (
      <>
        {suggested && <Icon name="star" ink={paint.ink} points={status === 'ready' ? 20 : 10} />}
        {status === 'resting' && (
          <Text fixed bold kind="small" style={{ color: paint.ink, lineHeight: 16 }}>
            {restLeft(spot.readyAt, context).join(' ')}
          </Text>
        )}
      </>
    );
  }

  return (
    <Touch
      role="checkbox"
      aria-checked={chosen}
      aria-label={`${spotPhrase(spot, context)}${suggested ? ', suggested' : ''}`}
      {...activatedBy(onPress, 'Choose this spot')}
      pressedFill="ripple"
      style={centredOn(at)}
      testID={`spot-${spot.id}`}
    >
      <View style={[styles.disc, { backgroundColor: paint.fill, borderColor: paint.stroke }]}>{cue()}</View>
    </Touch>
  );
}

/** A spot that takes no tap. */
export function SpotSign({ at, marked }: { at: Point; marked: boolean }): ReactElement {
  const { card, skin, outline } = usePalette();
  return (
    <View aria-hidden style={centredOn(at)}>
      <View style={[styles.disc, { backgroundColor: card, borderColor: marked ? skin : outline }]}>
        {marked && <MarkGlyph points={28} />}
      </View>
    </View>
  );
}

const centredOn = ({ x, y }: Point): ViewStyle[] => [
  styles.target,
  { left: x - SIDE / 2, top: y - SIDE / 2 },
];

const styles = StyleSheet.create({
  target: { position: 'absolute', width: SIDE, height: SIDE, padding: 2, borderRadius: 12 },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: SIDE / 2, borderWidth: 1.5 },
});
