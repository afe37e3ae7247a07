import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { DrawingView } from '@/components/ui/DrawingView';
import { usePalette } from '@/components/ui/palette';
import { Overline, Text } from '@/components/ui/Text';
import { letterBadge } from '@/lib/drawing/letters';
import { space } from '@/lib/theme';
import { FINDINGS_TITLE, type FindingText } from '@/lib/wording/findingsText';

/** Text whose runs at odd places are strong. */
export function Runs({ runs }: Pick<FindingText, 'runs'>): ReactElement {
  return (
    <Text kind="small">
      {runs.map((run, index) =>
        index % 2 ? (
          <Text key={index} kind="small" bold>
            {run}
          </Text>
        ) : (
          run
        ),
      )}
    </Text>
  );
}

interface FindingListProps {
  texts: FindingText[];
  testID?: string;
  /** Under the last of them. */
  children?: ReactNode;
}

export function FindingList({ texts, testID, children }: FindingListProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.list} testID={testID}>
      <Overline role="heading" aria-level={2}>
        {FINDINGS_TITLE}
      </Overline>
      {texts.map(({ letter, runs }, index) => (
        <View key={index} style={styles.finding}>
          {letter ? (
            <View style={styles.bullet}>
              <DrawingView drawing={letterBadge(letter, palette)} description={letter} />
            </View>
          ) : (
            <Text aria-hidden kind="small" style={styles.bullet}>
              •
            </Text>
          )}
          <Runs runs={runs} />
        </View>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  finding: { flexDirection: 'row', gap: 6 },
  bullet: { width: 19, flexShrink: 0, textAlign: 'center' },
});
