import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hint, Overline, Text } from '@/components/ui/Text';
import type { Summary } from '@/lib/rules/stats/summary';
import { space } from '@/lib/theme';
import { describeScore, SCORE_TITLE } from '@/lib/wording/scoreText';

import { Prose } from './Prose';

interface ScoreBlockProps {
  summary: Summary;
  /** For where the score is not the main thing. */
  small?: boolean;
  testID?: string;
}

export function ScoreBlock({ summary, small, testID }: ScoreBlockProps): ReactElement {
  const { value, previous, breakdown } = describeScore(summary);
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
      <Prose said={breakdown} />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  number: { flexShrink: 0 },
  beside: { flex: 1 },
});
