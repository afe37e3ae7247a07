/** A request that cannot be met. Its message names the cause and is shown to the user as it stands. */
export class Refusal extends Error {}
