import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextButton } from '@/components/ui/Button';
import { SplitLine } from '@/components/ui/Card';
import { Hint, Text } from '@/components/ui/Text';
import { RegionChips } from '@/components/zones/RegionChips';
import type { DeviceKind } from '@/lib/rules/logbook/records';
import { USUAL_ZONES, ZONES } from '@/lib/rules/logbook/zones';
import { space } from '@/lib/theme';
import { counted } from '@/lib/wording/words';

interface WhereFieldProps {
  kind: DeviceKind;
  chosen?: string[];
  /** The picker has the same chips, and a handle must name one element. */
  isCovered: boolean;
  onChange(chosen: string[]): void;
  onPick(): void;
}

const CALVES = ZONES.filter(({ region }) => region === 'calf');

export function WhereField({
  kind,
  chosen = [],
  isCovered,
  onChange,
  onPick,
}: WhereFieldProps): ReactElement {
  // They have no usual zone, so their chip comes once one is picked.
  const calves = CALVES.some(({ id }) => chosen.includes(id)) ? CALVES : [];
  return (
    <View style={{ gap: space.xs }}>
      <SplitLine>
        <View style={{ flexShrink: 1 }}>
          <Text kind="small" bold>
            Where does it go?
          </Text>
          <Hint aria-live="polite">
            {chosen.length > 0
              ? counted(chosen.length, 'zone')
              : `All ${USUAL_ZONES.length} zones until you pick`}
          </Hint>
        </View>
        <TextButton label="Pick on the body" onPress={onPick} testID={`zones-${kind}`} />
      </SplitLine>
      <RegionChips
        offered={[...USUAL_ZONES, ...calves]}
        chosen={chosen}
        onChange={onChange}
        handle={isCovered ? undefined : `region-${kind}`}
      />
    </View>
  );
}
