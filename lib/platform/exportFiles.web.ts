import { fromBase64 } from '@exodus/bytes/base64.js';

import type { Delivery, FileContent } from './delivery';

let cleanUp: (() => void) | undefined;

export function clearExports(): void {
  cleanUp?.();
  cleanUp = undefined;
}

/** Drops the last export, and holds this one until the next. */
export function holdExport(release: () => void): void {
  clearExports();
  cleanUp = release;
}

export async function prepareFile({ name, mimeType, content, encoding }: FileContent): Promise<Delivery> {
  const url = URL.createObjectURL(
    new Blob([encoding === 'base64' ? fromBase64(content) : content], { type: mimeType }),
  );
  holdExport(() => URL.revokeObjectURL(url));
  return async (onTaken) => {
    Object.assign(document.createElement('a'), { href: url, download: name }).click();
    onTaken?.();
  };
}
