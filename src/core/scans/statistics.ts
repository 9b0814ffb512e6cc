export function sorted(values: readonly number[]): number[] {
  return values.slice().sort((a, b) => a - b);
}

/** The value that `share` of an ascending list lies below. NaN for an empty list. */
export function quantile(ascending: readonly number[], share: number): number {
  const position = (ascending.length - 1) * share;
  const below = ascending[Math.floor(position)];
  return below + (ascending[Math.ceil(position)] - below) * (position % 1);
}

export function median(values: readonly number[]): number {
  return quantile(sorted(values), 0.5);
}

export function toTenths(level: number): number {
  return Math.round(level * 10) / 10 || 0;
}
