import { useSave } from '@/components/ui/useSave';
import { actions } from '@/lib/state/store';

const CONFIRMATION = { message: 'Tracking spots. The card now names one.', undoable: true };

/** Turns Track spots on, from wherever the zones turn out to be too few. */
export function useTrackSpots(): () => void {
  const save = useSave();
  return () => save(() => actions.updatePrefs({ trackSpots: true }), CONFIRMATION);
}
