/** A "no" whose message is written for the rider. Trying again unchanged will not help. */
export class Refusal extends Error {
  override name = 'Refusal';
}
