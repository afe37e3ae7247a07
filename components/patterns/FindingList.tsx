import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { themedStyles } from '@/components/ui/palette';
import { Overline, Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import type { Fact } from '@/lib/rules/stats/facts';
import { size, space, textStyle } from '@/lib/theme';
import { FINDINGS_TITLE, type FindingText } from '@/lib/wording/findingsText';
import type { Sentence } from '@/lib/wording/sentences';

import { Prose } from './Prose';

export interface FactAction {
  label: string;
  onPress(): void;
}

function FactLine({ said, action }: { said: Sentence[]; action?: FactAction }): ReactElement {
  const styles = useStyles();
  if (!action) return <Prose said={said} />;
  return (
    <Touch role="button" onPress={action.onPress} style={styles.touch}>
      <Prose said={said} />
      <View style={styles.action}>
        <Text kind="small" bold tint="brand">
          {action.label}
        </Text>
        <Icon name="chevron-forward" tint="brand" points={16} />
      </View>
    </Touch>
  );
}

interface FindingListProps {
  texts: FindingText[];
  /** After them, or in their place. */
  closing?: string;
  actionFor?(fact: Fact): FactAction | undefined;
  /** The image has none, so that each handle is found once. */
  testID?: string;
}

export function FindingList({ texts, closing, actionFor, testID }: FindingListProps): ReactElement {
  const styles = useStyles();
  const isCalm = texts.length === 0;
  return (
    <View style={styles.list} testID={testID}>
      <Overline role="heading" aria-level={2}>
        {FINDINGS_TITLE}
      </Overline>
      {texts.map(({ letter, facts }, index) => (
        <View key={index} style={styles.finding} testID={testID && 'finding'}>
          <Text
            fixed
            bold
            kind="small"
            tint={letter ? 'card' : 'ink'}
            aria-hidden={!letter}
            style={[styles.bullet, letter !== undefined && styles.letter]}
          >
            {letter ?? '•'}
          </Text>
          <View style={styles.facts}>
            {facts.map(({ fact, said }, place) => (
              <FactLine key={place} said={said} action={actionFor?.(fact)} />
            ))}
          </View>
        </View>
      ))}
      {closing !== undefined && (
        <Text kind={isCalm ? 'body' : 'small'} bold={isCalm}>
          {closing}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ ink }) => ({
  list: { gap: space.sm },
  finding: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  bullet: { width: textStyle.small.line, flexShrink: 0, textAlign: 'center' },
  letter: { borderRadius: textStyle.small.line / 2, overflow: 'hidden', backgroundColor: ink },
  facts: { flex: 1, gap: space.sm },
  touch: { minHeight: size.compactControl, gap: 2 },
  action: { flexDirection: 'row', alignItems: 'center' },
}));
