import { JOURNAL_KEY } from '@/lib/storage/journal';

/** Another tab has finished a save. Unless this one reloads, its next save would undo that. */
export function onSavedElsewhere(listener: () => void): () => void {
  const onStorage = ({ key, newValue }: StorageEvent): void => {
    if (key === JOURNAL_KEY && newValue === null) listener();
  };
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
