import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MarkGlyph } from '@/components/figure/MarkGlyph';
import { Icon } from '@/components/ui/Icon';
import { usePalette } from '@/components/ui/palette';
import { Hint } from '@/components/ui/Text';
import { space, type ZoneLook } from '@/lib/theme';
import { STATUS_NAMES } from '@/lib/wording/statusText';

const ENTRIES = Object.entries({ recommended: 'Next', ...STATUS_NAMES }) as [ZoneLook, string][];

const SWATCH = 15;

/** Hidden from screen readers, to which each zone says its own status. */
export const StatusLegend = memo(function StatusLegend({
  upright,
  withMarks,
  withPauses,
}: {
  upright: boolean;
  withMarks: boolean;
  withPauses: boolean;
}): ReactElement {
  const palette = usePalette();
  const off = palette.zone.disabled;
  return (
    <View aria-hidden style={upright ? styles.upright : styles.level}>
      {ENTRIES.map(([look, name]) => {
        const { fill, stroke, ink } = palette.zone[look];
        return (
          <View key={look} style={styles.entry}>
            <View
              style={[
                styles.swatch,
                { backgroundColor: fill, borderColor: stroke },
                look === 'active' && styles.outlined,
              ]}
            >
              {look === 'recommended' && <Icon name="star" ink={ink} points={10} />}
            </View>
            <Hint>{name}</Hint>
          </View>
        );
      })}
      {withPauses && (
        <View style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: off.fill, borderColor: off.stroke }]}>
            <Icon name="pause" ink={off.ink} points={10} />
          </View>
          <Hint>Paused</Hint>
        </View>
      )}
      {withMarks && (
        <View style={styles.entry}>
          <MarkGlyph points={SWATCH} />
          <Hint>Skin</Hint>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  upright: { gap: 1 },
  level: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: {
    width: SWATCH,
    height: SWATCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
    borderWidth: 1,
  },
  outlined: { borderWidth: 2.5 },
});
