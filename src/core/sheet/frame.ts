// What stands above and below every page's tables. None of it is ever cut.
import { DISCLAIMER } from '../outlook/cautions';
import { group, paragraph, shape, stack, type Box } from './boxes';
import { sizeToFit, wrap } from './measure';
import { INK, paragraphs, rule, TYPE } from './parts';

const DATES_WIDTH = 130;
const SMALLEST_TITLE = 12;
const INSET = 8;

export interface Masthead {
  kind: string;
  /** `page 2 of 3`. */
  part?: string;
  name: string;
  subtitle: string;
  /** The first is bold. */
  dates: string[];
}

export function masthead({ kind, part, name, subtitle, dates }: Masthead, width: number): Box {
  const room = width - DATES_WIDTH - INSET;
  const size = sizeToFit(name, TYPE.title, room, SMALLEST_TITLE);
  const where = stack([
    paragraph(part ? `${kind} · ${part}` : kind, { ...TYPE.strong, color: INK.muted }, room),
    paragraph(name, { ...TYPE.title, size }, room, { maxLines: 3 }),
    paragraph(subtitle, TYPE.lead, room, { maxLines: 3 }),
  ]);
  const when = stack(
    dates.map((date, index) =>
      paragraph(date, { ...TYPE.lead, bold: index === 0 }, DATES_WIDTH, { align: 'right' }),
    ),
    1,
  );
  const both = group([
    [0, 0, where],
    [width - DATES_WIDTH, Math.max(0, where.height - when.height), when],
  ]);
  return stack([both, rule(width, 2, INK.text)], 3);
}

/** Bold, beside a heavy bar: colour is kept for how good a channel is. */
export function warningBar(warnings: string[], width: number, detail = ''): Box | null {
  if (warnings.length === 0) return null;
  const room = width - INSET;
  const words = stack([paragraphs(warnings, TYPE.strong, room), paragraph(detail, TYPE.body, room)], 1);
  return group([
    [0, 0, shape('rectangle', 2.5, words.height, INK.text)],
    [INSET, 0, words],
  ]);
}

export function footer(notes: string[], width: number): Box {
  const disclaimer = paragraph(DISCLAIMER, { ...TYPE.small, bold: true, color: INK.text }, width);
  return stack([paragraph(notes.join(' '), TYPE.small, width), rule(width, 0.9, INK.text), disclaimer], 3);
}

/** The document's title, for the PDF's properties and the print queue. */
export function titleOf({ kind, name }: Pick<Masthead, 'kind' | 'name'>): string {
  return wrap(`${name}: ${kind.toLowerCase()}`, TYPE.body, Infinity).join(' ');
}
