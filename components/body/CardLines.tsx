import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RemovalSheet } from '@/components/entry/RemovalSheet';
import { CheckSheet } from '@/components/skin/CheckSheet';
import { TextButton } from '@/components/ui/Button';
import { themedStyles } from '@/components/ui/palette';
import { useSheets } from '@/components/ui/SheetHost';
import { Hint, Text, useStackedLayout } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { latestOfType } from '@/lib/rules/logbook/placements';
import type { DeviceType, Placement } from '@/lib/rules/logbook/records';
import type { Place } from '@/lib/rules/logbook/zones';
import { cautionAbout } from '@/lib/rules/sites/caution';
import { useApp } from '@/lib/state/store';
import { useWordingContext } from '@/lib/state/useWordingContext';
import { size, space } from '@/lib/theme';
import { cautionText } from '@/lib/wording/concernText';
import { placeText } from '@/lib/wording/words';

/** The lines under the card's place. */

interface LineProps {
  ruled?: boolean;
  children: ReactNode;
  testID?: string;
}

/** Words, with the action that belongs to them at the right. */
export function CardLine({ ruled, children, testID }: LineProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.line, ruled && styles.ruled, useStackedLayout() && styles.wrapped]} testID={testID}>
      {children}
    </View>
  );
}

export function MarkRemoved({ placement }: { placement: Placement }): ReactElement {
  const { open } = useSheets();
  return (
    <TextButton
      label="Mark removed"
      onPress={() => open(<RemovalSheet placement={placement} />)}
      testID="mark-removed"
    />
  );
}

export function OnNow({ device }: { device: DeviceType }): ReactElement {
  const latest = useApp(({ logbook }) => latestOfType(logbook.placements, device.id));
  return (
    <CardLine ruled testID="on-now">
      {latest?.removedAt === null ? (
        <>
          <Text kind="small">
            On now:{' '}
            <Text kind="small" bold>
              {placeText(latest)}
            </Text>
          </Text>
          <MarkRemoved placement={latest} />
        </>
      ) : (
        <Hint>{latest ? 'None is on now.' : 'Wearing one already? Tap where it is now.'}</Hint>
      )}
    </CardLine>
  );
}

/** A lump's caution leads to its check. */
export function CautionLine({ device, place }: { device: DeviceType; place: Place }): ReactElement | null {
  const logbook = useApp((state) => state.logbook);
  const context = useWordingContext();
  const styles = useStyles();
  const stacked = useStackedLayout();
  const { open } = useSheets();
  const caution = cautionAbout(logbook, device, place, context.at);
  if (!caution) return null;
  const text = cautionText(caution, device.kind, context);
  if (caution.kind !== 'lump')
    return (
      <Hint tint="skin" style={styles.caution} testID="recommendation-caution">
        {text}
      </Hint>
    );
  return (
    <Touch
      role="button"
      onPress={() => open(<CheckSheet markId={caution.group.marks[0].id} />)}
      style={[styles.line, styles.link, stacked && styles.wrapped]}
      testID="recommendation-caution"
    >
      <Hint tint="skin">{text}</Hint>
      <Hint bold tint="brand" style={styles.action}>
        Check
      </Hint>
    </Touch>
  );
}

const useStyles = themedStyles(({ divider }) => ({
  line: {
    minHeight: size.compactControl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingRight: space.xs,
  },
  ruled: { minHeight: size.compactControl + 1, borderTopWidth: 1, borderColor: divider },
  wrapped: { flexWrap: 'wrap', paddingTop: space.sm },
  caution: { marginTop: -space.xs, paddingBottom: space.sm },
  link: { borderRadius: space.sm },
  action: { flexShrink: 0 },
}));
