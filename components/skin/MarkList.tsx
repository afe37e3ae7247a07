import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { FoldedLine } from '@/components/ui/FoldedLine';
import { LinkRow } from '@/components/ui/LinkRow';
import { Hint } from '@/components/ui/Text';
import type { SkinMark } from '@/lib/rules/logbook/records';
import { hasEnded } from '@/lib/rules/skin/marks';
import { useApp } from '@/lib/state/store';
import { useWordingContext } from '@/lib/state/useWordingContext';
import { shortDayWriter } from '@/lib/wording/dates';
import { avoidedUntil, markPhrase } from '@/lib/wording/markText';
import { capitalized, counted, linesOf } from '@/lib/wording/words';

/** A zone's marks in force, with its past ones folded below. */
export function MarkList({
  zoneId,
  onEdit,
}: {
  zoneId: string;
  onEdit(mark: SkinMark): void;
}): ReactElement | null {
  const skinMarks = useApp(({ logbook }) => logbook.skinMarks);
  const { at, locale } = useWordingContext();
  const [showsPast, setShowsPast] = useState(false);
  const marks = skinMarks.filter((mark) => mark.zoneId === zoneId).reverse();
  if (marks.length === 0) return null;

  const dayOf = shortDayWriter(locale, at);
  const past = marks.filter((mark) => hasEnded(mark, at));
  const row = (mark: SkinMark): ReactElement => (
    <LinkRow
      key={mark.id}
      title={capitalized(markPhrase(mark))}
      detail={`Noted ${dayOf(Date.parse(mark.notedAt))}, ${past.includes(mark) ? 'was ' : ''}avoided ${avoidedUntil(mark, dayOf)}`}
      onPress={() => onEdit(mark)}
      testID="mark-row"
    >
      {mark.note !== '' && <Hint numberOfLines={1}>{linesOf(mark.note)[0]}</Hint>}
    </LinkRow>
  );
  return (
    <View>
      {marks.filter((mark) => !past.includes(mark)).map(row)}
      {showsPast
        ? past.map(row)
        : past.length > 0 && (
            <FoldedLine
              icon="time-outline"
              text={counted(past.length, 'past mark')}
              onUnfold={() => setShowsPast(true)}
              testID="marks-past"
            />
          )}
    </View>
  );
}
