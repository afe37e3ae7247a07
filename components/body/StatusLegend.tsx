import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MarkGlyph } from '@/components/figure/MarkGlyph';
import { Icon, type IconName } from '@/components/ui/Icon';
import { usePalette } from '@/components/ui/palette';
import { Hint } from '@/components/ui/Text';
import type { ZoneState } from '@/lib/rules/sites/status';
import { space, type ZoneLook } from '@/lib/theme';
import { STATUS_NAMES } from '@/lib/wording/statusText';

const SWATCH = 15;

const Entry = memo(function Entry({
  look,
  name,
  icon,
}: {
  look: ZoneLook;
  name: string;
  icon?: IconName;
}): ReactElement {
  const { fill, stroke, ink } = usePalette().zone[look];
  return (
    <View style={styles.entry}>
      <View
        style={[
          styles.swatch,
          { backgroundColor: fill, borderColor: stroke },
          look === 'active' && styles.outlined,
        ]}
      >
        {icon && <Icon name={icon} ink={ink} points={10} />}
      </View>
      <Hint>{name}</Hint>
    </View>
  );
});

/**
 * Leaves out a status that no zone has, and "off", which explains itself. It is hidden from screen readers, to
 * which each zone says its own status.
 */
export function StatusLegend({ upright, states }: { upright: boolean; states: ZoneState[] }): ReactElement {
  return (
    <View aria-hidden style={upright ? styles.upright : styles.level}>
      <Entry look="recommended" name="Next" icon="star" />
      {(['ready', 'resting', 'active'] as const).map(
        (look) =>
          states.some(({ status }) => status === look) && (
            <Entry key={look} look={look} name={STATUS_NAMES[look]} />
          ),
      )}
      {states.some(({ pause }) => pause) && <Entry look="disabled" name="Paused" icon="pause" />}
      {states.some(({ marks }) => marks.length > 0) && (
        <View style={styles.entry}>
          <MarkGlyph points={SWATCH} />
          <Hint>Skin</Hint>
        </View>
      )}
    </View>
  );
}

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
