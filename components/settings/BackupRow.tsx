import type { ReactElement } from 'react';

import { DataExportButton } from '@/components/export/DataExportButton';
import { Hint, Text } from '@/components/ui/Text';

import { useBackup, useLastExport } from './useBackup';

export function BackupRow(): ReactElement {
  const { date, backupAt } = useLastExport();
  const prepare = useBackup();
  const unconfirmed = date ? `Last exported ${date}, but not known to be saved.` : 'No backup yet.';
  return (
    <>
      <Text>The log is only on this phone, and in no cloud. A backup keeps it safe, or moves it.</Text>
      <DataExportButton label="Back up (Export all data as JSON)" prepare={prepare} testID="backup-export" />
      <Hint testID="last-export">{backupAt ? `Last backup ${date}.` : unconfirmed}</Hint>
    </>
  );
}
