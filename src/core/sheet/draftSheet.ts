import { countOf, formatDate, shortListOf } from '../base/format';
import { remembered } from '../base/remembered';
import type { StopReview } from '../plan/review/review';
import { bestChannels } from './bestChannels';
import { MAX_BLOCKS } from './blockColumns';
import { paragraph, stack, type Box } from './boxes';
import { channelTable } from './channelTable';
import type { Content } from './content';
import type { Area, Draft } from './fitPage';
import { balanced, inColumns } from './flow';
import { footer, masthead, warningBar } from './frame';
import { GAP, heading, TYPE } from './parts';
import { answerAndPicture, type PictureSize } from './picture';
import { planHeading, planTable } from './planTable';

const MAX_PLAN_COLUMNS = 3;
/** The picture grows with the air between the rows. */
const BAR_HEIGHT = { usual: 32, perAir: 12 };

export interface Arrangement {
  channelColumns: number;
  picture: PictureSize;
  withPlan: boolean;
  /** How many suggestions are shown. */
  shown: number;
  /** The space above and below a table's row. */
  air: number;
  /** The height that may be spent on keeping the plan's groups whole. */
  slack: number;
  noteLines: number;
}

export function leftOffBy(
  { plan, suggestions, blocks }: Content,
  { withPlan, shown }: Arrangement,
): string[] {
  const names = suggestions.slice(shown).flatMap((suggestion) => suggestion.names);
  return [
    plan &&
      !withPlan &&
      `The plan (${plan.state} · ${plan.revision}) is too long for this sheet: see its own frequency list.`,
    names.length > 0 &&
      `Left off for room: best channels for ${countOf(names.length, 'gear item')} (${shortListOf(names)}).`,
    blocks.length > MAX_BLOCKS &&
      `The channel table shows the first ${MAX_BLOCKS} of ${blocks.length} blocks.`,
  ].filter((line) => typeof line === 'string');
}

function venueNote({ outlook }: Content, width: number, maxLines: number): Box | null {
  const { note } = outlook.venue.survey;
  if (!note?.text.trim()) return null;
  const text = note.text.trim().replace(/[\r\n]+/g, ' · ');
  const words = paragraph(text, TYPE.body, width, { maxLines });
  const isCut = paragraph(text, TYPE.body, width, { maxLines: maxLines + 1 }).height > words.height;
  const aside = `${formatDate(note.writtenAt)}${isCut ? ' · cut short: the rest is in the app' : ''}`;
  return stack([heading('Venue note', width, aside), words], 2.5);
}

function planSection(plan: StopReview, fullWidth: number, { air, slack }: Arrangement): Box {
  const { sections, count, width } = planTable(plan, fullWidth, MAX_PLAN_COLUMNS, air);
  return stack([planHeading(plan, fullWidth), inColumns(balanced(sections, count, slack), width)]);
}

/** Returns a function that drafts the page. What arrangements have in common is built once. */
export function drafter(content: Content, { width }: Area): (arrangement: Arrangement) => Draft {
  const { outlook, head, warnings, suggestions, plan, notes } = content;
  const [top, foot] = [masthead(head, width), footer(notes, width)];
  const tunings = plan?.groups.flatMap(({ lines }) => lines.flatMap(({ tuning }) => tuning ?? [])) ?? [];
  const built = new Map<string, Box>();
  return (arrangement) => {
    const { channelColumns, picture, withPlan, shown, air, slack, noteLines } = arrangement;
    const once = (key: string, build: () => Box): Box => remembered(built, `${key} ${air}`, build);
    const sections = [
      once(`answer ${picture}`, () =>
        answerAndPicture(outlook, tunings, width, BAR_HEIGHT.usual + air * BAR_HEIGHT.perAir, picture),
      ),
      warningBar([...warnings, ...leftOffBy(content, arrangement)], width),
      plan && withPlan && once(`plan ${slack}`, () => planSection(plan, width, arrangement)),
      once(`best ${shown}`, () => bestChannels(suggestions.slice(0, shown), width, air)),
      once(`channels ${channelColumns}`, () => channelTable(content, width, channelColumns, air)),
      venueNote(content, width, noteLines),
    ];
    return { body: stack([top, stack(sections, GAP + 2 * air)], GAP), foot };
  };
}
