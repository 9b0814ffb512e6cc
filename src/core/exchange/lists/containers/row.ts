export interface Row {
  /** Trimmed. */
  cells: string[];
  /** The row as it was written. */
  line: string;
}

export function rowOf(cells: string[]): Row {
  return { cells, line: cells.filter(Boolean).join('\t') };
}

export function isBlank({ cells }: Row): boolean {
  return !cells.some(Boolean);
}
