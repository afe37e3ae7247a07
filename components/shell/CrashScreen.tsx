import { type ErrorBoundaryProps, router } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { DataExportButton } from '@/components/export/DataExportButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { column } from '@/components/ui/Screen';
import { Hint } from '@/components/ui/Text';
import { DEFAULT_RANGE } from '@/lib/state/appState';
import { prepareRawDataFile } from '@/lib/state/dataFiles';
import { actions } from '@/lib/state/store';
import { color } from '@/lib/theme';

/** Needs no provider, since what crashed may be the app's shell. */
export function CrashScreen({
  error,
  retry,
  children,
}: ErrorBoundaryProps & { children?: ReactNode }): ReactElement {
  useEffect(() => hideSplash(), []);

  function tryAgain(): void {
    actions.chooseRange(DEFAULT_RANGE);
    retry();
  }

  return (
    <ScrollView style={styles.page} contentContainerStyle={[column.width, styles.centered]}>
      <EmptyState icon="bandage-outline" title="This screen couldn't be drawn" detail="Your log is safe.">
        <Button label="Try again" onPress={tryAgain} />
        {children}
        <DataExportButton label="Export raw data" prepare={prepareRawDataFile} testID="raw-export" />
        <Hint>{error.message}</Hint>
      </EmptyState>
    </ScrollView>
  );
}

/** For a crash in one screen, where navigation still works. */
export function ScreenCrash(props: ErrorBoundaryProps): ReactElement {
  const openBody = (): void => (router.canDismiss() ? router.dismissTo('/') : router.navigate('/'));
  return (
    <CrashScreen {...props}>
      <Button look="outlined" label="Back to Body" onPress={openBody} />
    </CrashScreen>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: color.page },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
