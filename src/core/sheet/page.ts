// A page as plain drawing steps, in points from its top left corner. Every renderer draws these and nothing else.

export const PAPERS = {
  letter: { name: 'Letter', width: 612, height: 792 },
  a4: { name: 'A4', width: 595, height: 842 },
};
export type Paper = keyof typeof PAPERS;

/** Nothing is drawn nearer the paper's edge, which printers cannot reach. */
export const MARGIN = 32;

/** Arial has Helvetica's widths. */
export const FONT_FAMILY = 'Helvetica, Arial, sans-serif';

interface Placed {
  x: number;
  y: number;
  width: number;
  /** `#RRGGBB` */
  color: string;
}

/** One line of Helvetica. `y` is its baseline. */
export interface TextStep extends Placed {
  kind: 'text';
  text: string;
  size: number;
  bold: boolean;
}

export interface ShapeStep extends Placed {
  kind: 'rectangle' | 'disc' | 'triangle';
  height: number;
}

export type Step = TextStep | ShapeStep;

export interface Page {
  title: string;
  width: number;
  height: number;
  steps: Step[];
  /** What the page says, in reading order, for those who cannot see it. */
  transcript: string[];
}

/** The shape's outline as SVG path data. */
export function pathOf({ kind, x, y, width, height }: ShapeStep): string {
  const [across, down] = [width / 2, height / 2];
  if (kind === 'rectangle') return `M${x} ${y}h${width}v${height}h${-width}z`;
  if (kind === 'triangle') return `M${x} ${y}m${across} 0l${across} ${height}h${-width}z`;
  return `M${x} ${y}m0 ${down}a${across} ${down} 0 0 0 ${width} 0a${across} ${down} 0 0 0 ${-width} 0z`;
}
