import type { View } from 'react-native';

/** Lets Escape dismiss a sheet until released, and then gives the focus back. */
export function claimInput(dismiss: () => void): () => void {
  const opener = document.activeElement as HTMLElement | null;
  const onKey = ({ key }: KeyboardEvent): void => {
    if (key === 'Escape') dismiss();
  };
  document.addEventListener('keydown', onKey, true);
  return () => {
    document.removeEventListener('keydown', onKey, true);
    opener?.focus({ preventScroll: true });
  };
}

export function moveFocusTo(view: View): void {
  (view as unknown as HTMLElement).focus({ preventScroll: true });
}
