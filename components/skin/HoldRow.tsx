import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MarkGlyph } from '@/components/figure/MarkGlyph';
import { Icon } from '@/components/ui/Icon';
import { useSheets } from '@/components/ui/SheetHost';
import { Hint, Text, useStackedLayout } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import type { Listed } from '@/lib/rules/skin/holdList';
import { isInFuture, usedWhileHeld } from '@/lib/rules/skin/holds';
import { toIso } from '@/lib/rules/time/instants';
import { useApp } from '@/lib/state/store';
import { size, space } from '@/lib/theme';
import {
  heldUseText,
  latestText,
  markTitle,
  pauseHeading,
  spanText,
  spotTitle,
} from '@/lib/wording/skinText';
import { capitalized, linesOf, placeText, spotWords } from '@/lib/wording/words';

import { CheckSheet } from './CheckSheet';
import { PauseSheet } from './PauseSheet';
import { useDayWriter } from './useDayWriter';

interface HoldRowProps {
  item: Listed;
  /** In the sheet of its zone, which it then does not name. */
  inZone?: boolean;
  /** After a save in the sheet that it opens. Without it, that sheet goes back to the one that holds the row. */
  onDone?(): void;
}

/** A mark or a pause: where, since when, how it was last found and whether the skin was used meanwhile. */
export function HoldRow({ item, inZone, onDone }: HoldRowProps): ReactElement {
  const { push } = useSheets();
  const stacked = useStackedLayout();
  const dayOf = useDayWriter();
  const placements = useApp(({ logbook }) => logbook.placements);
  const now = useApp((state) => state.now);
  const { hold, group, pause } = item;
  const use = usedWhileHeld(placements, hold);
  const wasUsed = use.used.length + use.maybe.length > 0;
  const useText = heldUseText(use, hold.until <= toIso(now));
  const [title, where] = pause
    ? pauseHeading(pause)
    : [markTitle(group), inZone ? spotTitle(group.spot) : placeText(group, spotWords)];
  const facts = [
    spanText(hold, now, dayOf),
    ...(isInFuture(hold, now) ? [] : [group && latestText(group, dayOf), !wasUsed && useText]),
  ];
  const [note] = linesOf(pause ? pause.note : (group.marks.findLast((mark) => mark.note !== '')?.note ?? ''));
  const check = group && item.wantsCheck && (
    <Hint bold tint="brand">
      Check
    </Hint>
  );

  return (
    <Touch
      role="button"
      onPress={() =>
        push(
          pause ? (
            <PauseSheet pause={pause} onDone={onDone} />
          ) : (
            <CheckSheet markId={item.id} onDone={onDone} />
          ),
        )
      }
      style={styles.row}
      testID={inZone ? (pause ? 'pause-row' : 'mark-row') : 'skin-row'}
    >
      {pause ? <Icon name="pause" tint="inkQuiet" /> : <MarkGlyph points={size.icon} />}
      <View style={styles.words}>
        <Text bold>{title}</Text>
        {where !== undefined && <Hint>{where}</Hint>}
        <Hint>{facts.filter(Boolean).join(' · ')}</Hint>
        {wasUsed && (
          <Hint bold tint="skin">
            {capitalized(useText)}
          </Hint>
        )}
        {note !== undefined && <Hint numberOfLines={1}>{note}</Hint>}
        {stacked && check}
      </View>
      {!stacked && (check || <Icon name="chevron-forward" tint="brand" points={20} />)}
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  words: { flex: 1 },
});
