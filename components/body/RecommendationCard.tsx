import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Hint, Overline, Text, useLargeText } from '@/components/ui/Text';
import { explainRecommendation, explainShortage } from '@/lib/format/statusText';
import type { Shortage } from '@/lib/rules/capacity';
import type { BodyView, DeviceType } from '@/lib/rules/logbook';
import type { Recommendation } from '@/lib/rules/recommendation';
import { useApp } from '@/lib/state/store';
import { color, corner, size, space } from '@/lib/theme';

interface RecommendationCardProps {
  device: DeviceType;
  recommendation: Recommendation;
  shortage?: Shortage;
  view: BodyView;
  onLog(zoneId: string): void;
}

// Below this the longest zone name and the button do not share a line at the larger size.
const ROOMY_WIDTH = 385;

const openSettings = (): void => router.navigate('/settings');

function ShortageLink({ shortage }: { shortage: Shortage }): ReactElement {
  return (
    <Pressable
      role="link"
      onPress={openSettings}
      style={({ pressed }) => [styles.shortage, pressed && styles.pressed]}
      testID="zone-shortage"
    >
      <Hint tint={color.caution} style={styles.grow}>
        {explainShortage(shortage)}{' '}
        <Hint bold tint={color.caution}>
          Open Settings
        </Hint>
      </Hint>
      <Icon name="chevron-forward" tint={color.caution} points={18} />
    </Pressable>
  );
}

export function RecommendationCard(props: RecommendationCardProps): ReactElement {
  const { device, recommendation, shortage, view, onLog } = props;
  const now = useApp((state) => state.latestSeen);
  const locale = useApp((state) => state.locale);
  const roomy = useWindowDimensions().width >= ROOMY_WIDTH;
  const largeText = useLargeText();
  const { title, detail } = explainRecommendation(recommendation, now, locale);
  const zone = recommendation.kind === 'none' ? undefined : recommendation.state.zone;
  const line = largeText ? styles.stack : styles.row;

  return (
    <Card style={styles.card} testID="recommendation">
      <View style={line}>
        <Overline numberOfLines={largeText ? undefined : 1}>
          {recommendation.kind === 'waiting' ? 'No zone is ready' : `Next ${device.name}`}
        </Overline>
        {zone && zone.view !== view && (
          <View style={styles.otherView}>
            <Icon name="sync-outline" tint={color.brand} points={16} />
            <Hint bold tint={color.brand}>
              On the {zone.view}
            </Hint>
          </View>
        )}
      </View>
      <View style={line}>
        <View style={!largeText && styles.grow}>
          <Text role="heading" kind={roomy ? 'lead' : 'body'} bold>
            {title}
          </Text>
          <Hint>{detail}</Hint>
        </View>
        {zone ? (
          <Button
            label="Log here"
            spoken={`Log here: ${device.name} on ${zone.label}`}
            onPress={() => onLog(zone.id)}
            style={styles.button}
            testID="recommendation-log"
          />
        ) : (
          <Button compact look="outlined" label="Settings" spoken="Open Settings" onPress={openSettings} />
        )}
      </View>
      {shortage && <ShortageLink shortage={shortage} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 10, paddingRight: space.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  stack: { gap: space.xs },
  grow: { flex: 1 },
  otherView: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.xs },
  button: { paddingHorizontal: 14 },
  shortage: {
    minHeight: size.compactControl,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: space.xs,
    marginLeft: -space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: corner.field,
    backgroundColor: color.cautionTint,
  },
  pressed: { opacity: 0.6 },
});
