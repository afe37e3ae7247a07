import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Hint } from '@/components/ui/Text';
import { STATUS_NAMES } from '@/lib/format/statusText';
import { space, zonePaint } from '@/lib/theme';

const ENTRIES = Object.entries({ recommended: 'Next', ...STATUS_NAMES }) as [
  keyof typeof zonePaint,
  string,
][];

/** Hidden from screen readers, to which each zone says its own status. */
export function StatusLegend({ upright }: { upright?: boolean }): ReactElement {
  return (
    <View aria-hidden style={upright ? styles.upright : styles.level}>
      {ENTRIES.map(([look, name]) => {
        const { fill, stroke, ink } = zonePaint[look];
        return (
          <View key={look} style={styles.entry}>
            <View
              style={[
                styles.swatch,
                { backgroundColor: fill, borderColor: stroke },
                look === 'active' && styles.outlined,
              ]}
            >
              {look === 'recommended' && <Icon name="star" tint={ink} points={10} />}
            </View>
            <Hint>{name}</Hint>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  upright: { gap: 1 },
  level: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: {
    width: 15,
    height: 15,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
    borderWidth: 1,
  },
  outlined: { borderWidth: 2.5 },
});
