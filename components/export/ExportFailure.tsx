import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

import type { ExportJob } from './useExportJob';

export function ExportFailure<Name extends string>({
  job: { failure, isBlocked, run },
}: {
  job: ExportJob<Name>;
}): ReactElement | null {
  if (!failure) return null;
  return (
    <Notice tone="error" title="Couldn't export" detail={failure.reason} testID="export-error">
      <Button
        compact
        look="outlined"
        icon="refresh"
        label="Retry"
        disabled={isBlocked}
        onPress={() => run(failure.name)}
        testID="export-retry"
      />
    </Notice>
  );
}
