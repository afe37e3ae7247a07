import { type ErrorBoundaryProps, router } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { RawExportButton } from '@/components/export/DataExportButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PhonePalette, usePalette } from '@/components/ui/palette';
import { column } from '@/components/ui/Screen';
import { Hint } from '@/components/ui/Text';
import { DEFAULT_PRESET } from '@/lib/rules/time/ranges';
import { actions } from '@/lib/state/store';

function Crash({ error, retry, children }: ErrorBoundaryProps & { children?: ReactNode }): ReactElement {
  useEffect(() => hideSplash(), []);

  function tryAgain(): void {
    // The chosen range may be the cause. The default holds even if it can't be stored.
    actions.choosePrefs({ rangePreset: DEFAULT_PRESET }).catch(() => {});
    retry();
  }

  return (
    <ScrollView
      style={{ backgroundColor: usePalette().page }}
      contentContainerStyle={[column.width, styles.centered]}
    >
      <EmptyState icon="bandage-outline" title="This screen couldn't be drawn" detail="Your log is safe.">
        <Button label="Try again" onPress={tryAgain} />
        {children}
        <RawExportButton />
        <Hint>{error.message}</Hint>
      </EmptyState>
    </ScrollView>
  );
}

/** Brings its own palette, since what crashed may be the app's shell. */
export function CrashScreen(props: ErrorBoundaryProps): ReactElement {
  return (
    <PhonePalette>
      <Crash {...props} />
    </PhonePalette>
  );
}

/** For a crash in one screen, where navigation still works. */
export function ScreenCrash(props: ErrorBoundaryProps): ReactElement {
  const openBody = (): void => (router.canDismiss() ? router.dismissTo('/') : router.navigate('/'));
  return (
    <Crash {...props}>
      <Button look="outlined" label="Back to Body" onPress={openBody} />
    </Crash>
  );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: 'center' } });
