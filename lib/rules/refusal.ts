/** A request that cannot be met. Its message names the cause and is shown to the user as it stands. */
export class Refusal extends Error {}

/** What to tell the user. Any other error's own message is not written for them. */
export function reasonFor(error: unknown, otherwise: string): string {
  return error instanceof Refusal ? error.message : otherwise;
}

/** A form must not write over what has changed since it was opened, nor bring back what has been deleted. */
export function refuseStale<T extends { id: string; updatedAt: string }>(records: T[], original: T): void {
  const current = records.findLast(({ id }) => id === original.id);
  if (current?.updatedAt === original.updatedAt) return;
  throw new Refusal(
    current
      ? 'Not saved: this was changed elsewhere. Go back and open it again.'
      : 'Not saved: this was deleted elsewhere.',
  );
}
