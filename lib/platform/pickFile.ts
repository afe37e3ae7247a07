import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { BackupFile } from '@/lib/storage/backup';

/** Gives null if the user cancels. Any type may be picked, because Android providers mislabel JSON. */
export async function withPickedFile<T>(read: (file: BackupFile) => Promise<T>): Promise<T | null> {
  const { assets } = await getDocumentAsync({ type: '*/*' });
  if (!assets) return null;
  const copy = new File(assets[0].uri);
  try {
    return await read({ size: copy.size ?? assets[0].size ?? null, bytes: () => copy.bytes() });
  } finally {
    if (copy.exists) copy.delete();
  }
}
