import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { Delivery } from '@/lib/platform/delivery';
import { prepareRawDataFile } from '@/lib/state/dataFiles';

import { ExportFailure } from './ExportFailure';
import { useExportJob } from './useExportJob';

interface DataExportButtonProps {
  label: string;
  prepare(): Promise<Delivery>;
  testID: string;
}

export function DataExportButton({ label, prepare, testID }: DataExportButtonProps): ReactElement {
  const job = useExportJob({ data: prepare });
  return (
    <>
      <Button
        look="outlined"
        icon="share-outline"
        label={label}
        busy={Boolean(job.running)}
        onPress={() => job.run('data')}
        testID={testID}
      />
      <ExportFailure job={job} />
    </>
  );
}

export function RawExportButton(): ReactElement {
  return <DataExportButton label="Export raw data" prepare={prepareRawDataFile} testID="raw-export" />;
}
