import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePalette } from '@/components/ui/palette';
import { column } from '@/components/ui/Screen';
import { shielded } from '@/components/ui/TapShield';
import { openLogHere } from '@/lib/state/useLifecycle';

/** Lies over the app, so that a form underneath keeps what was typed in it. */
export function OtherTabCover(): ReactElement {
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.centered, { backgroundColor: usePalette().page }]}
      testID="other-tab"
    >
      <View style={column.width}>
        <EmptyState
          icon="copy-outline"
          title="The app is open in another tab"
          detail="It works in one tab at a time, so that no save is lost."
        >
          <Button label="Use it here" onPress={shielded(openLogHere)} />
        </EmptyState>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });
