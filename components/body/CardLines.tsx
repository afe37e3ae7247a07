import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RemovalSheet } from '@/components/entry/RemovalSheet';
import { CheckSheet } from '@/components/skin/CheckSheet';
import { TextButton } from '@/components/ui/Button';
import { themedStyles } from '@/components/ui/palette';
import { useSheets } from '@/components/ui/SheetHost';
import { Hint, useStackedLayout } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import type { DeviceType, Placement } from '@/lib/rules/logbook/records';
import { type Place, ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { cautionsAbout } from '@/lib/rules/sites/caution';
import { useApp } from '@/lib/state/store';
import { useWordingContext } from '@/lib/state/useWordingContext';
import { size, space } from '@/lib/theme';
import { cautionText } from '@/lib/wording/concernText';
import { timeOnText } from '@/lib/wording/statusText';
import { capitalized, spotName } from '@/lib/wording/words';

import { CardRow } from './CardRow';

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

/** `latest` is the device's latest placement. */
export function OnNow({ latest, hasWeight }: { latest?: Placement; hasWeight: boolean }): ReactElement {
  const context = useWordingContext();
  const open = latest?.removedAt === null ? latest : undefined;
  const none = latest ? 'None is on.' : 'Wearing one? Tap where it is now.';
  return (
    <View style={useStyles().ruled}>
      <CardRow
        overline="On now"
        aside={open && timeOnText(open, context)}
        title={open ? ZONE_BY_ID[open.zoneId].label : none}
        detail={open?.spot ? capitalized(spotName(open.spot)) : undefined}
        hasWeight={hasWeight}
        testID="on-now"
      >
        {open && <MarkRemoved placement={open} />}
      </CardRow>
    </View>
  );
}

/** A lump's caution leads to its check. */
export function CautionLine({ device, place }: { device: DeviceType; place: Place }): ReactElement | null {
  const logbook = useApp((state) => state.logbook);
  const context = useWordingContext();
  const styles = useStyles();
  const stacked = useStackedLayout();
  const { open } = useSheets();
  const [caution] = cautionsAbout(logbook, device, place, context.at);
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
      style={[styles.link, stacked && styles.wrapped]}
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
  link: {
    minHeight: size.compactControl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    borderRadius: space.sm,
  },
  ruled: { borderBottomWidth: 1, borderColor: divider },
  wrapped: { flexWrap: 'wrap', paddingTop: space.sm },
  caution: { marginTop: -space.xs, paddingBottom: space.sm },
  action: { flexShrink: 0 },
}));
