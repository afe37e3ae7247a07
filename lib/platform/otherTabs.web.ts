import { JOURNAL_KEY } from '@/lib/storage/journal';

/** One tab writes at a time: the last to ask. Tabs see each other's writes late, so they could not take turns safely. */
export function becomeOnlyWriter(onTakenOver: () => void): Promise<void> {
  return new Promise((resolve) => {
    const holdForGood = (): Promise<never> => new Promise(() => resolve());
    navigator.locks.request('site-rotation', { steal: true }, holdForGood).catch(onTakenOver);
  });
}

/** The last save of the tab that wrote before can arrive after this one has read the log. */
export function onSavedElsewhere(listener: () => void): () => void {
  const onStorage = ({ key, newValue }: StorageEvent): void => {
    if (key === JOURNAL_KEY && newValue === null) listener();
  };
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
