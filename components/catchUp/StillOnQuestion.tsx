import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/Button';
import { themedStyles } from '@/components/ui/palette';
import { useSheetIsOpen, useSheets } from '@/components/ui/SheetHost';
import { shielded } from '@/components/ui/TapShield';
import { Text, useStackedLayout } from '@/components/ui/Text';
import { useSave } from '@/components/ui/useSave';
import { confirmStillOn } from '@/lib/rules/entry/catchUp';
import { placementsInDoubt } from '@/lib/rules/logbook/doubt';
import type { Placement } from '@/lib/rules/logbook/records';
import { actions, session, useApp } from '@/lib/state/store';
import { corner, size, space } from '@/lib/theme';
import { afterDaysText } from '@/lib/wording/entryText';
import { placeText } from '@/lib/wording/words';

import { CatchUpSheet } from './CatchUpSheet';

interface QuestionProps {
  placement: Placement;
  /** The words before the place. */
  lead: string;
  /** Several screens can hold the question at once, and a handle must name one element. */
  hasHandles?: boolean;
  onYes(): void;
  onNo(): void;
  /** Beside the words. */
  children?: ReactNode;
}

function Question({
  placement,
  lead,
  hasHandles = true,
  onYes,
  onNo,
  children,
}: QuestionProps): ReactElement {
  const styles = useStyles();
  const stacked = useStackedLayout();
  const answer = { compact: true, look: 'outlined', style: styles.answer } as const;
  return (
    <View style={styles.question} testID={hasHandles ? 'still-on' : undefined}>
      <View style={stacked ? styles.stack : styles.row}>
        <Text kind="small" tint="caution" style={!stacked && styles.words}>
          {`${lead} `}
          <Text kind="small" bold tint="caution">
            {placeText(placement)}
          </Text>
          ?
        </Text>
        {children}
      </View>
      <ButtonRow>
        <Button
          {...answer}
          label="Yes, still on"
          onPress={shielded(onYes)}
          testID={hasHandles ? 'still-on-yes' : undefined}
        />
        <Button
          {...answer}
          label="No, changed earlier"
          onPress={onNo}
          testID={hasHandles ? 'still-on-no' : undefined}
        />
      </ButtonRow>
    </View>
  );
}

interface StillOnQuestionProps extends Pick<QuestionProps, 'placement' | 'children'> {
  /** After catching up, if another device is in doubt too. */
  onNextInDoubt?(deviceTypeId: string): void;
}

/** For a screen. "Yes" is saved at once. */
export function StillOnQuestion({ placement, onNextInDoubt, children }: StillOnQuestionProps): ReactElement {
  const at = useApp((state) => state.now);
  const { open } = useSheets();
  const save = useSave();
  const [isFocused, isCovered] = [useIsFocused(), useSheetIsOpen()];
  const confirmation = { message: `Still on: ${placeText(placement)}`, undoable: true };

  function moveOn(): void {
    const next = placementsInDoubt(session.store.getState().logbook, session.now()).find(
      ({ deviceTypeId }) => deviceTypeId !== placement.deviceTypeId,
    );
    if (next) onNextInDoubt?.(next.deviceTypeId);
  }

  return (
    <Question
      placement={placement}
      lead={`${afterDaysText(placement, at)}, is it still on`}
      hasHandles={isFocused && !isCovered}
      onYes={() => save(() => actions.apply(confirmStillOn, placement), confirmation)}
      onNo={() => open(<CatchUpSheet original={placement} onSaved={moveOn} />)}
    >
      {children}
    </Question>
  );
}

/** For Quick Log, whose entry starts at `until` and whose Save stores the "Yes". */
export function WasItStillOn({
  placement,
  until,
  onYes,
}: Pick<QuestionProps, 'placement' | 'onYes'> & { until: number }): ReactElement {
  const { push } = useSheets();
  return (
    <Question
      placement={placement}
      lead={`${afterDaysText(placement, until)}, was the old one still on`}
      onYes={onYes}
      onNo={() => push(<CatchUpSheet original={placement} entryStart={until} />)}
    />
  );
}

const useStyles = themedStyles(({ cautionTint }) => ({
  question: {
    paddingHorizontal: space.md,
    paddingBottom: 10,
    paddingTop: 2,
    borderRadius: corner.card,
    backgroundColor: cautionTint,
  },
  row: {
    minHeight: size.compactControl + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xs,
  },
  stack: { alignItems: 'flex-start', paddingVertical: space.sm },
  words: { flex: 1, paddingVertical: space.xs },
  answer: { flexGrow: 1, paddingHorizontal: space.sm },
}));
