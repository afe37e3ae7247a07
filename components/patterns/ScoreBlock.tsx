import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hint, Overline, Text } from '@/components/ui/Text';
import type { Summary } from '@/lib/rules/stats/summary';
import { useApp } from '@/lib/state/store';
import { space } from '@/lib/theme';
import { rangeDayWriter } from '@/lib/wording/dates';
import { describeScore, SCORE_TITLE } from '@/lib/wording/scoreText';

import { Runs } from './FindingList';

interface ScoreBlockProps {
  summary: Summary;
  /** For where the score is not the main thing. */
  small?: boolean;
  testID?: string;
}

export function ScoreBlock({ summary, small, testID }: ScoreBlockProps): ReactElement {
  const locale = useApp((state) => state.locale);
  const { value, previous, breakdown, heldSkin } = describeScore(
    summary,
    rangeDayWriter(summary.range, locale),
  );
  // A large bold dash looks like a blot.
  const hasScore = summary.score.value !== null;
  return (
    <View>
      <Overline>{SCORE_TITLE}</Overline>
      <View style={styles.figure}>
        <Text
          kind={hasScore ? (small ? 'page' : 'figure') : 'body'}
          bold={hasScore}
          style={styles.number}
          testID={testID}
        >
          {value}
        </Text>
        <View style={styles.beside}>
          <Text kind={small ? 'small' : 'body'}>of 100</Text>
          {previous !== undefined && <Hint>{previous}</Hint>}
        </View>
      </View>
      <Text kind="small">{breakdown.join(small ? ' ' : '\n')}</Text>
      {heldSkin.length > 0 && <Runs runs={heldSkin} />}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  number: { flexShrink: 0 },
  beside: { flex: 1 },
});
