import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import { Refusal } from '@/lib/rules/refusal';

import type { Delivery, FileContent } from './delivery';

const EXPORTS = 'exports';

/** With the folders where expo-print and expo-document-picker leave copies. */
const CACHE_FOLDERS = [EXPORTS, 'Print', 'DocumentPicker'];

/** Not done straight after sharing, because the receiving app may still be reading the file. */
export function clearExports(): void {
  for (const name of CACHE_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

export function emptyExportFile(name: string): File {
  clearExports();
  const folder = new Directory(Paths.cache, EXPORTS);
  folder.create({ idempotent: true });
  return new File(folder, name);
}

export async function shareFile(file: File, mimeType: string): Promise<Delivery> {
  if (!(await isAvailableAsync())) throw new Refusal("Sharing isn't available on this phone.");
  return () => shareAsync(file.uri, { mimeType });
}

export async function prepareFile({ name, mimeType, content, encoding }: FileContent): Promise<Delivery> {
  const file = emptyExportFile(name);
  file.write(content, { encoding });
  return shareFile(file, mimeType);
}
