import type { ReactElement } from 'react';

import { DataExportButton } from '@/components/export/DataExportButton';
import { EraseButton } from '@/components/settings/EraseButton';
import { RestoreButton } from '@/components/settings/RestoreButton';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useShowToast } from '@/components/ui/Toast';
import { prepareRawDataFile } from '@/lib/state/dataFiles';
import { session, useApp } from '@/lib/state/store';

export function DamageScreen(): ReactElement {
  const damage = useApp((state) => state.damage);
  const showToast = useShowToast();

  async function retry(): Promise<void> {
    await session.load();
    const failed = session.store.getState().phase === 'damaged';
    showToast(failed ? { message: "It still can't be read", failed } : null);
  }

  return (
    <Screen title="Couldn't read your log" place="alone">
      <Notice tone="error" title="Nothing has been overwritten" detail={damage} testID="load-error" />
      <Button label="Retry" icon="refresh" onPress={retry} />
      <Section title="If it keeps failing">
        <Text>
          First export what is stored, so that it can still be repaired. Then restore a backup, or erase it
          and start again.
        </Text>
        <DataExportButton label="Export raw data" prepare={prepareRawDataFile} testID="raw-export" />
        <RestoreButton />
        <EraseButton />
      </Section>
    </Screen>
  );
}
