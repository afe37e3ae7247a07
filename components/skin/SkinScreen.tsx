import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, grow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { goTo } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { useSheets } from '@/components/ui/SheetHost';
import { Overline, useStackedLayout } from '@/components/ui/Text';
import { type Listed, listHolds } from '@/lib/rules/skin/holdList';
import { useApp } from '@/lib/state/store';
import { space } from '@/lib/theme';

import { HoldRows } from './HoldRows';

export function SkinScreen(): ReactElement {
  const { skinMarks, pauses } = useApp((state) => state.logbook);
  const now = useApp((state) => state.now);
  const { close } = useSheets();
  const stacked = useStackedLayout();
  const { current, earlier } = useMemo(() => listHolds(skinMarks, pauses, now), [skinMarks, pauses, now]);

  const section = (title: string, items: Listed[], firstShown: number): ReactElement | false =>
    items.length > 0 && (
      <View style={styles.section}>
        <Overline role="heading" aria-level={2}>
          {title}
        </Overline>
        <Card style={styles.card}>
          <HoldRows items={items} firstShown={firstShown} more="more" onDone={close} />
        </Card>
      </View>
    );

  return (
    <Screen
      title="Skin"
      place="pushed"
      footer={
        <ButtonRow>
          <Button
            look="outlined"
            compact={stacked}
            label="Pause zones"
            style={[grow.minor, styles.action]}
            onPress={() => goTo('/pause')}
            testID="pause-add"
          />
          <Button
            compact={stacked}
            label="Add a lump or rash"
            style={[grow.major, styles.action]}
            onPress={() => goTo('/mark')}
            testID="skin-add"
          />
        </ButtonRow>
      }
    >
      {current.length + earlier.length === 0 && (
        <EmptyState
          icon="bandage-outline"
          title="Nothing to keep off"
          detail="Follow a lump or rash until it has gone, or pause an area for a while."
        />
      )}
      {section('Keep off', current, 40)}
      {section('Earlier', earlier, 10)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs },
  card: { paddingVertical: space.xs },
  // So that the two share a line on a small phone.
  action: { paddingHorizontal: space.sm },
});
