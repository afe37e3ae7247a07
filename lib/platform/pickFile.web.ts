import { getDocumentAsync } from 'expo-document-picker';

import type { BackupFile } from '@/lib/storage/backup';

export async function withPickedFile<T>(read: (file: BackupFile) => Promise<T>): Promise<T | null> {
  const file = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0].file;
  return file ? read({ size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) }) : null;
}
