/** A measurement of a weighted sum of the unknowns. */
export interface Evidence<Name extends string> {
  of: Partial<Record<Name, number>>;
  value: number;
  variance: number;
}

const dot = (a: number[], b: number[]): number =>
  a.reduce((sum, value, at) => sum + value * (b[at] ?? 0), 0);

/**
 * Bayesian linear regression, one measurement at a time. Each unknown starts at zero with the given
 * standard deviation, so it stays near zero while evidence is thin.
 */
export function estimate<Name extends string>(
  deviations: Record<Name, number>,
  evidence: readonly Evidence<Name>[],
): Record<Name, number> {
  const names = Object.keys(deviations) as Name[];
  let means = names.map(() => 0);
  let covariance = names.map(row =>
    names.map(column => (row === column ? deviations[row] ** 2 : 0)),
  );

  for (const { of, value, variance } of evidence) {
    const weights = names.map(name => of[name] ?? 0);
    const gains = covariance.map(row => dot(row, weights));
    const total = dot(weights, gains) + variance;
    const minusGains = (values: number[], scale: number): number[] =>
      values.map((old, at) => old - ((gains[at] ?? 0) * scale) / total);
    means = minusGains(means, dot(weights, means) - value);
    covariance = covariance.map((row, at) => minusGains(row, gains[at] ?? 0));
  }
  return Object.fromEntries(names.map((name, at) => [name, means[at]])) as Record<Name, number>;
}
