import { countOf, formatDate } from '../base/format';
import { bestInBrief, bestInFull } from './bestChannels';
import { MAX_BLOCKS } from './blockColumns';
import { group, paragraph, stack, type Box } from './boxes';
import { footnotesOf } from './channelLines';
import { channelTable } from './channelTable';
import type { Content } from './content';
import type { Area, Draft } from './fitPage';
import { footer, headlinePanel, masthead, warningBar } from './frame';
import { heading, paragraphs, TYPE } from './parts';
import { planSummary, planTable } from './planTable';

export const SHEET_KIND = 'Wireless mic cheat sheet';
/** Stacked tables are wide enough to give each channel's reason. Columns hold more, and a brief list of gear most. */
export const FORMS = ['stacked', 'columns', 'brief'] as const;

const GAP = 9;
const GUTTER = 14;
const CHANNELS_WIDTH = 216;
const MAX_NAMES_LEFT_OFF = 4;

export interface Arrangement {
  form: (typeof FORMS)[number];
  withPlan: boolean;
  /** How many suggestions are shown. */
  shown: number;
  /** The space above and below a table's row. */
  air: number;
  noteLines: number;
}

export function leftOffBy(
  { plan, suggestions, blocks }: Content,
  { withPlan, shown }: Arrangement,
): string[] {
  const names = suggestions.slice(shown).flatMap((suggestion) => suggestion.names);
  const some = names.slice(0, MAX_NAMES_LEFT_OFF).join(', ') + (names.length > MAX_NAMES_LEFT_OFF ? '…' : '');
  return [
    plan &&
      !withPlan &&
      `The plan (${planSummary(plan)}) is too big for this sheet: see its own frequency list.`,
    names.length > 0 &&
      `Left off for room: best channels for ${countOf(names.length, 'gear item')} (${some}). See the app.`,
    blocks.length > MAX_BLOCKS &&
      `The channel table shows the first ${MAX_BLOCKS} of the ${blocks.length} blocks that tune its channels.`,
  ].filter((line) => typeof line === 'string');
}

function venueNote({ outlook: { survey } }: Content, width: number, maxLines: number): Box | null {
  if (!survey.note?.text.trim()) return null;
  const text = survey.note.text
    .trim()
    .split(/[\r\n]+/)
    .join(' · ');
  const words = paragraph(text, TYPE.body, width, { maxLines });
  const isCut = paragraph(text, TYPE.body, width, { maxLines: maxLines + 1 }).height > words.height;
  const aside = `${formatDate(survey.note.writtenAt)}${isCut ? ' · cut short: the rest is in the app' : ''}`;
  return stack([heading('Venue note', width, aside), words], 2.5);
}

/** Returns a function that drafts the page. What arrangements have in common is built once. */
export function drafter(content: Content, area: Area): (arrangement: Arrangement) => Draft {
  const { outlook, headline, powerLimit, warnings, suggestions, plan, notes } = content;
  const top = [masthead(SHEET_KIND, outlook, area.width), headlinePanel(headline, powerLimit, area.width)];
  const foot = footer(notes, area.width);
  const leftWidth = area.width - CHANNELS_WIDTH - GUTTER;
  const footnotes = footnotesOf([...content.uhf, ...content.vhf]);
  const footnotesRight = paragraphs(footnotes, TYPE.small, CHANNELS_WIDTH);
  const footnotesLeft = stack(
    [heading('Channel notes', leftWidth), paragraphs(footnotes, TYPE.small, leftWidth)],
    2.5,
  );

  const built = new Map<string, Box>();
  function once(key: string, build: () => Box): Box {
    const box = built.get(key) ?? build();
    built.set(key, box);
    return box;
  }

  /** The channel table's footnotes go in whichever column makes the page shorter. */
  function columns(left: Box, right: Box): Box {
    const pair = (first: Box, second: Box): Box =>
      group([
        [0, 0, first],
        [leftWidth + GUTTER, 0, second],
      ]);
    const under = pair(left, stack([right, footnotesRight], 2));
    const across = pair(stack([left, footnotesLeft], GAP), right);
    return under.height <= across.height ? under : across;
  }

  return (arrangement) => {
    const { form, withPlan, shown, air, noteLines } = arrangement;
    const [width, tableWidth] = form === 'stacked' ? [area.width, area.width] : [leftWidth, CHANNELS_WIDTH];
    const channels = once(`channels ${width} ${air}`, () => channelTable(content, tableWidth, air));
    const frequencies =
      plan &&
      withPlan &&
      once(`plan ${width} ${air}`, () => {
        const { head, lines } = planTable(plan, width, air);
        return stack([head, ...lines]);
      });
    const best =
      shown > 0 &&
      once(`${form} ${shown} ${air}`, () =>
        (form === 'brief' ? bestInBrief : bestInFull)(suggestions.slice(0, shown), outlook, width, air),
      );
    const note = venueNote(content, width, noteLines);
    const middle =
      form === 'stacked'
        ? [frequencies, best, channels, note]
        : [columns(stack([frequencies, best, note], GAP), channels)];
    const bar = warningBar([...warnings, ...leftOffBy(content, arrangement)], area.width);
    return { body: stack([...top, bar, ...middle], GAP), foot };
  };
}
