import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Overline } from '@/components/ui/Text';
import type { Digest } from '@/lib/report/digest';
import { space } from '@/lib/theme';
import { asPlainText, sentences, strong } from '@/lib/wording/sentences';
import { describeSummary, SUMMARY_TITLE } from '@/lib/wording/summaryText';

import { Prose } from './Prose';

export function SummaryList({ digest, testID }: { digest: Digest; testID?: string }): ReactElement {
  return (
    <View style={styles.list} testID={testID}>
      <Overline role="heading" aria-level={2}>
        {SUMMARY_TITLE}
      </Overline>
      {describeSummary(digest.summary, digest.dayOf).map(({ label, said }, index) => (
        <Prose key={index} said={sentences(strong(`${label}:`), asPlainText(said))} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
