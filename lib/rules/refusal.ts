/** A request that cannot be met. Its message names the cause and is shown to the user as it stands. */
export class Refusal extends Error {}

/** What to tell the user. Any other error's own message is not written for them. */
export function reasonFor(error: unknown, otherwise: string): string {
  return error instanceof Refusal ? error.message : otherwise;
}
