/** A phone runs one copy of the app, so nothing else writes to its storage. */

export async function becomeOnlyWriter(_onTakenOver: () => void): Promise<void> {}

export function onSavedElsewhere(_listener: () => void): () => void {
  return () => {};
}
