import type { ReactElement } from 'react';

import { ExportFailure } from '@/components/export/ExportFailure';
import { useExportJob } from '@/components/export/useExportJob';
import { LinkRow } from '@/components/ui/LinkRow';
import { Hint, Text } from '@/components/ui/Text';

import { useBackup, useLastExport } from './useBackup';

export function BackupRow(): ReactElement {
  const { date, backupAt } = useLastExport();
  const job = useExportJob({ backup: useBackup() });
  const unconfirmed = date ? `Last exported ${date}, but not known to be saved.` : 'No backup yet.';
  return (
    <>
      <LinkRow
        icon="share-outline"
        title="Back up now"
        detail="Export all data as JSON"
        onPress={() => job.run('backup')}
        testID="backup-export"
      />
      <ExportFailure job={job} />
      <Text testID="last-export">{backupAt ? `Last backup ${date}.` : unconfirmed}</Text>
      <Hint>The log is only on this phone, and in no cloud. A backup keeps it safe, or moves it.</Hint>
    </>
  );
}
