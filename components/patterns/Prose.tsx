import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import type { Sentence } from '@/lib/wording/sentences';

export function Prose({ said }: { said: Sentence[] }): ReactElement {
  return (
    <Text kind="small">
      {said.map(({ text, style }, index) =>
        style === 'strong' ? <Text key={index} kind="small" bold>{`${text} `}</Text> : `${text} `,
      )}
    </Text>
  );
}
