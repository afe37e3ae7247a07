import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hint, Overline, Text } from '@/components/ui/Text';
import { describeScore, SCORE_TITLE } from '@/lib/format/scoreText';
import type { Summary } from '@/lib/rules/summary';
import { space } from '@/lib/theme';

interface ScoreBlockProps {
  summary: Summary;
  fixed?: boolean;
  testID?: string;
}

export function ScoreBlock({ summary, fixed, testID }: ScoreBlockProps): ReactElement {
  const { value, previous, breakdown } = describeScore(summary);
  return (
    <View>
      <Overline fixed={fixed}>{SCORE_TITLE}</Overline>
      <View style={styles.figure}>
        <Text kind="figure" bold fixed={fixed} style={styles.number} testID={testID}>
          {value}
        </Text>
        <View style={styles.beside}>
          <Text fixed={fixed}>of 100</Text>
          {previous !== undefined && <Hint fixed={fixed}>{previous}</Hint>}
        </View>
      </View>
      {breakdown.map((line) => (
        <Text key={line} kind="small" fixed={fixed}>
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  number: { flexShrink: 0 },
  beside: { flex: 1 },
});
