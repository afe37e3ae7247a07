import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';

import { Refusal } from '@/lib/rules/refusal';

import type { Delivery, FileContent } from './delivery';

const EXPORTS = 'exports';

/** With the folders where expo-print and expo-document-picker leave copies. */
const CACHE_FOLDERS = [EXPORTS, 'Print', 'DocumentPicker'];

let openShares = 0;

function deleteFolder(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

/** For launch and erase. Not done straight after sharing or printing, when the file may still be read. */
export function clearExports(): void {
  CACHE_FOLDERS.forEach(deleteFolder);
}

/** Where the next export goes. Earlier ones are deleted, unless a share sheet still has one. */
export function exportFile(name: string): File {
  if (openShares === 0) deleteFolder(EXPORTS);
  const folder = new Directory(Paths.cache, EXPORTS);
  folder.create({ idempotent: true });
  return new File(folder, name);
}

/** Someone who leaves the app through the share sheet may not come back before the app is ended. */
function closedOrLeft(sheet: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const leaving = AppState.addEventListener('change', (status) => status === 'background' && resolve());
    sheet.then(resolve, reject).finally(() => leaving.remove());
  });
}

export async function shareFile(file: File, mimeType: string): Promise<Delivery> {
  if (!(await isAvailableAsync())) throw new Refusal("Sharing isn't available on this phone.");
  return async (onTaken) => {
    openShares += 1;
    try {
      const sheet = shareAsync(file.uri, { mimeType });
      await Promise.all([sheet, closedOrLeft(sheet).then(onTaken)]);
    } catch (error) {
      const isBusy = Object(error).code === 'ERR_SHARING_IN_PROGRESS';
      throw isBusy ? new Refusal('The last share is still open. Finish or close it first.') : error;
    } finally {
      openShares -= 1;
    }
  };
}

export async function prepareFile({ name, mimeType, content, encoding }: FileContent): Promise<Delivery> {
  const file = exportFile(name);
  file.write(content, { encoding });
  return shareFile(file, mimeType);
}
