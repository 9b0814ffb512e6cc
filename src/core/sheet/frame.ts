// What stands above and below every page's tables. None of it is ever cut.
import { basisOf, type Outlook } from '../outlook/outlook';
import { DISCLAIMER, type Headline } from '../outlook/cautions';
import { formatCoordinates, formatDate } from '../base/format';
import { group, padded, paragraph, shape, stack, type Box } from './boxes';
import { widthOf, wrap } from './measure';
import { INK, paragraphs, rule, TYPE } from './parts';

const DATES_WIDTH = 170;
const SMALLEST_TITLE = 12;
const INSET = 8;

export function masthead(kind: string, outlook: Outlook, width: number): Box {
  const { name, place, createdAt, dataSnapshot } = outlook.advisory;
  const room = width - DATES_WIDTH - INSET;
  const fitting = Math.floor((TYPE.title.size * room) / widthOf(name, TYPE.title));
  const size = Math.max(SMALLEST_TITLE, Math.min(TYPE.title.size, fitting));
  const where = stack(
    [
      paragraph(kind, { ...TYPE.heading, color: INK.muted }, room),
      paragraph(name, { ...TYPE.title, size }, room, { maxLines: 3 }),
      name !== place.label && paragraph(place.label, TYPE.lead, room, { maxLines: 2 }),
      paragraph(formatCoordinates(place), TYPE.lead, room),
    ],
    1,
  );
  const right = { alignRight: true };
  const when = stack(
    [
      paragraph(`Estimate: ${basisOf(outlook)}`, TYPE.strong, DATES_WIDTH, right),
      paragraph(`Run ${formatDate(createdAt)}`, TYPE.lead, DATES_WIDTH, right),
      paragraph(`FCC data ${formatDate(dataSnapshot)}`, TYPE.lead, DATES_WIDTH, right),
    ],
    1,
  );
  const both = group([
    [0, 0, where],
    [width - DATES_WIDTH, where.height - when.height, when],
  ]);
  return stack([both, rule(width, 2, INK.text)], 4);
}

export function headlinePanel({ title, detail }: Headline, powerLimit: string, width: number): Box {
  const titleWidth = widthOf(title, TYPE.headline) + 2.5 * INSET;
  const room = width - titleWidth - INSET;
  const words = stack([paragraph(detail, TYPE.lead, room), paragraph(powerLimit, TYPE.strong, room)], 1);
  const large = paragraph(title, TYPE.headline, titleWidth);
  const height = words.height + 1.5 * INSET;
  return group([
    [0, 0, shape('rectangle', width, height, INK.wash)],
    [INSET, (height - large.height) / 2, large],
    [titleWidth, (height - words.height) / 2, words],
  ]);
}

/** Bold, beside a heavy bar: colour is kept for ratings. */
export function warningBar(warnings: string[], width: number): Box | null {
  if (warnings.length === 0) return null;
  const words = padded(paragraphs(warnings, TYPE.strong, width - INSET), 1);
  return group([
    [0, 0, shape('rectangle', 2.5, words.height, INK.text)],
    [INSET, 0, words],
  ]);
}

export function footer(notes: string[], width: number): Box {
  const disclaimer = paragraph(DISCLAIMER, { ...TYPE.small, bold: true, color: INK.text }, width);
  return stack([paragraphs(notes, TYPE.small, width), rule(width, 0.9, INK.text), disclaimer], 3);
}

/** The document's title, for the PDF's properties and the print queue. */
export function titleOf(kind: string, { advisory }: Outlook): string {
  return wrap(`${advisory.name}: ${kind.toLowerCase()}`, TYPE.body, Infinity).join(' ');
}
