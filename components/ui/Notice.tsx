import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space } from '@/lib/theme';

import { ButtonRow } from './Button';
import { Icon, type IconName } from './Icon';
import { usePalette } from './palette';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  caution: { fill: 'cautionTint', ink: 'caution' },
  error: { fill: 'alertTint', ink: 'alert' },
} as const;

interface NoticeProps {
  title: string;
  detail?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** Buttons that answer it. */
  children?: ReactNode;
  testID?: string;
}

export function Notice(props: NoticeProps): ReactElement {
  const { title, detail, tone = 'caution', icon = 'alert-circle-outline', children, testID } = props;
  const { fill, ink } = TONES[tone];
  const palette = usePalette();
  useAnnouncement(`${title}. ${detail ?? ''}`);
  return (
    <View style={[styles.notice, { backgroundColor: palette[fill] }]} testID={testID}>
      <View role="alert" style={styles.message}>
        <Icon name={icon} tint={ink} />
        <View style={styles.words}>
          <Text bold tint={ink}>
            {title}
          </Text>
          {!!detail && (
            <Text kind="small" tint={ink}>
              {detail}
            </Text>
          )}
        </View>
      </View>
      {!!children && <ButtonRow>{children}</ButtonRow>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { width: '100%', gap: space.sm, padding: space.md, borderRadius: corner.field },
  message: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
