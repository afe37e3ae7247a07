import type { View } from 'react-native';

/** Moves the focus into a sheet and lets Escape dismiss it, until released. */
export function claimInput(heading: View, dismiss: () => void): () => void {
  const opener = document.activeElement as HTMLElement | null;
  (heading as unknown as HTMLElement).focus({ preventScroll: true });
  const onKey = ({ key }: KeyboardEvent): void => {
    if (key === 'Escape') dismiss();
  };
  document.addEventListener('keydown', onKey, true);
  return () => {
    document.removeEventListener('keydown', onKey, true);
    opener?.focus({ preventScroll: true });
  };
}
