export function toMilliwatts(levelDbm: number): number {
  return 10 ** (levelDbm / 10);
}

/** Adds signals as powers. With none, the level is −Infinity. */
export function sumDbm(levelsDbm: readonly number[]): number {
  if (levelsDbm.length === 1) return levelsDbm[0];
  return 10 * Math.log10(levelsDbm.reduce((milliwatts, level) => milliwatts + toMilliwatts(level), 0));
}
