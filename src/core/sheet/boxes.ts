// Boxes know their height, so a layout can be tried and measured before anything is drawn.
import { widthOf, wrap, type Font } from './measure';
import { rounded, type ShapeStep, type Step } from './page';

const LEADING = 1.22;
/** From the top of a line to its baseline, in type sizes. */
const ASCENT = 0.95;

/** The share of a line's spare room that comes before it. */
const ALIGNMENTS = { centre: 0.5, right: 1 };

export interface Style extends Font {
  color: string;
}

export interface Box {
  height: number;
  steps?: Step[];
  children?: Child[];
  /** Its line in the transcript, which stands for its children too. */
  says?: string;
}

export type Child = [x: number, y: number, box: Box];
export type OptionalBox = Box | false | null | undefined;

export interface TextOptions {
  maxLines?: number;
  align?: keyof typeof ALIGNMENTS;
}

export function lineHeightOf({ size }: Font): number {
  return size * LEADING;
}

/** How far to lower small text so that it stands on the baseline of larger text. */
export function baselineDrop(large: Font, small: Font): number {
  return (large.size - small.size) * ASCENT;
}

export function paragraph(words: string, style: Style, width: number, options: TextOptions = {}): Box {
  const { size, bold = false, color } = style;
  const lines = wrap(words, style, width, options.maxLines);
  const steps = lines.map((text, index): Step => {
    const used = widthOf(text, style);
    const x = options.align ? (width - used) * ALIGNMENTS[options.align] : 0;
    const y = size * ASCENT + index * lineHeightOf(style);
    return { kind: 'text', text, x, y, width: used, size, bold, color };
  });
  return { height: lines.length * lineHeightOf(style), steps, says: lines.join(' ') };
}

export function shape(kind: ShapeStep['kind'], width: number, height: number, color: string): Box {
  return { height, steps: [{ kind, x: 0, y: 0, width, height, color }] };
}

/** Later children are drawn over earlier ones. */
export function group(children: Child[]): Box {
  return { height: children.reduce((bottom, [, y, box]) => Math.max(bottom, y + box.height), 0), children };
}

export function stack(boxes: OptionalBox[], gap = 0): Box {
  const children: Child[] = [];
  let y = 0;
  for (const box of boxes) {
    if (!box || box.height === 0) continue;
    children.push([0, y, box]);
    y += box.height + gap;
  }
  return group(children);
}

export function sideBySide(boxes: Box[], pitch: number): Box {
  return group(boxes.map((box, index) => [index * pitch, 0, box]));
}

export function padded(box: Box, above: number, below = above): Box {
  return { height: above + box.height + below, children: [[0, above, box]] };
}

export function stepsOf(root: Box, left: number, top: number, scale = 1): Step[] {
  const steps: Step[] = [];
  function visit(box: Box, x: number, y: number): void {
    for (const step of box.steps ?? []) {
      const placed = { ...step };
      placed.x = rounded(left + (x + step.x) * scale);
      placed.y = rounded(top + (y + step.y) * scale);
      placed.width = rounded(step.width * scale);
      if (placed.kind === 'text') placed.size = rounded(placed.size * scale);
      else placed.height = rounded(placed.height * scale);
      steps.push(placed);
    }
    for (const [across, down, child] of box.children ?? []) visit(child, x + across, y + down);
  }
  visit(root, 0, 0);
  return steps;
}

export function transcriptOf({ says, children = [] }: Box): string[] {
  if (says !== undefined) return says ? [says] : [];
  return children.flatMap(([, , child]) => transcriptOf(child));
}
