import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { VIEW_NAMES } from '@/lib/format/words';
import { BODY_VIEWS, type BodyView } from '@/lib/rules/logbook';
import { color, corner, size, softShadow, zonePaint } from '@/lib/theme';

interface ViewSwitchProps {
  view: BodyView;
  /** The view that holds the recommended zone, which gets a star while it is out of sight. */
  starredView?: BodyView;
  upright: boolean;
  onChange(view: BodyView): void;
}

export function ViewSwitch({ view, starredView, upright, onChange }: ViewSwitchProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="View" style={[styles.track, !upright && styles.level]}>
      {BODY_VIEWS.map((option) => {
        const chosen = option === view;
        const starred = option === starredView && !chosen;
        return (
          <Pressable
            key={option}
            role="radio"
            aria-checked={chosen}
            aria-label={`${VIEW_NAMES[option]}${starred ? ', has the recommended zone' : ''}`}
            onPress={() => onChange(option)}
            testID={`view-${option}`}
            style={({ pressed }) => [
              styles.segment,
              !upright && styles.grow,
              chosen && styles.chosen,
              pressed && styles.pressed,
            ]}
          >
            {starred && <Icon name="star" tint={zonePaint.recommended.fill} points={14} />}
            <Text bold kind={upright ? 'small' : 'body'} tint={color.brandPressed}>
              {VIEW_NAMES[option]}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: corner.field + 3, backgroundColor: color.brandTint },
  level: { flexDirection: 'row' },
  segment: {
    minWidth: 54,
    minHeight: size.compactControl + 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.field,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  grow: { flexGrow: 1 },
  chosen: { backgroundColor: color.card, borderColor: color.outline, boxShadow: softShadow },
  pressed: { opacity: 0.6 },
});
