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

/** A small swatch gets closer lines, or it would read as a ticked box. */
const HATCH = { pitch: 3.2, fewestAcross: 2.5 };
/** Every shape is filled, so a slanting line is a sliver this wide. */
const SLANT_WIDTH = { hatch: 0.6, cross: 1.2 };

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
  kind: 'rectangle' | 'disc' | 'triangle' | 'hatch' | 'cross' | 'arrow';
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

export const rounded = (length: number): number => Math.round(length * 100) / 100;

type Point = [x: number, y: number];

function hatchLines(width: number, height: number): Point[][] {
  const lower = (at: number): Point => [Math.max(0, at - height), Math.min(at, height)];
  const upper = (at: number): Point => [Math.min(at, width), Math.max(0, at - width)];
  const lines: Point[][] = [];
  const pitch = Math.min(HATCH.pitch, width / HATCH.fewestAcross);
  for (let at = pitch / 2; at + SLANT_WIDTH.hatch < width + height; at += pitch) {
    lines.push([lower(at), upper(at), upper(at + SLANT_WIDTH.hatch), lower(at + SLANT_WIDTH.hatch)]);
  }
  return lines;
}

/** From the shape's top left corner. */
// prettier-ignore
export function polygonsOf(kind: Exclude<ShapeStep['kind'], 'disc'>, w: number, h: number): Point[][] {
  const [arm, neck] = [SLANT_WIDTH.cross, w - 0.8 * h];
  switch (kind) {
    case 'rectangle': return [[[0, 0], [w, 0], [w, h], [0, h]]];
    case 'triangle': return [[[w / 2, 0], [w, h], [0, h]]];
    case 'cross': return [[[0, 0], [arm, 0], [w, h], [w - arm, h]], [[w - arm, 0], [w, 0], [arm, h], [0, h]]];
    case 'arrow': return [[[0, 0.4 * h], [neck, 0.4 * h], [neck, 0], [w, h / 2], [neck, h], [neck, 0.6 * h], [0, 0.6 * h]]];
    case 'hatch': return hatchLines(w, h);
  }
}

/** The shape's outline as SVG path data. */
export function pathOf({ kind, x, y, width, height }: ShapeStep): string {
  if (kind === 'disc') {
    const arc = `a${width / 2} ${height / 2} 0 0 0`;
    return `M${x} ${y}m0 ${height / 2}${arc} ${width} 0${arc} ${-width} 0z`;
  }
  const placed = ([across, down]: Point): string => `${rounded(x + across)} ${rounded(y + down)}`;
  return polygonsOf(kind, width, height)
    .map((points) => `M${points.map(placed).join('L')}z`)
    .join('');
}
