// Tries arrangements from the roomiest to the tightest, and takes the first that fits one page.
import { countOf, formatDate } from '../format';
import { bestInBrief, bestInFull } from './bestChannels';
import { group, lineHeightOf, paragraph, stack, type Box } from './boxes';
import { channelTable, MAX_BLOCKS } from './channelTable';
import { contentOf, type Content, type SheetInput } from './content';
import { areaOf, pageOf, roomLeft, type Area, type Draft } from './fitPage';
import { footer, headlinePanel, masthead, titleOf, warningBar } from './frame';
import { layOutPlanList } from './layOutPlanList';
import type { Page, Paper } from './page';
import { heading, TYPE } from './parts';
import { planSummary, planTable } from './planTable';

const KIND = 'Wireless mic cheat sheet';
const GAP = 9;
const GUTTER = 14;
const CHANNELS_WIDTH = 216;
/** Space above and below a table's row: as much as the page allows. */
const AIRS = [2.6, 1.8, 1.2, 0.7];
const TIGHT = AIRS[AIRS.length - 1];
/** The venue note gets at least this many lines, and any room that is left. */
const NOTE_LINES = 4;
const MAX_NAMES_LEFT_OFF = 4;
/** No page holds more rows than this, so a longer plan need not be tried. */
const MAX_PLAN_ROWS = 45;
/** A plan that would leave room for fewer items' best channels moves to its own list. */
const FEWEST_BESIDE_PLAN = 8;
/** Stacked tables are wide enough to give each channel's reason. Columns hold more, and a brief list of gear most. */
const FORMS = ['stacked', 'columns', 'brief'] as const;

export interface Sheet extends Page {
  /** What did not fit, as the sheet itself says it. */
  leftOff: string[];
  /** The plan's own list, when it is too big for the sheet. Otherwise empty. */
  planPages: Page[];
}

interface Arrangement {
  form: (typeof FORMS)[number];
  withPlan: boolean;
  /** How many suggestions are shown. */
  shown: number;
  air: number;
  noteLines: number;
}

function leftOffBy({ plan, suggestions, blocks }: Content, { withPlan, shown }: Arrangement): string[] {
  const names = suggestions.slice(shown).flatMap((suggestion) => suggestion.names);
  const some = names.slice(0, MAX_NAMES_LEFT_OFF).join(', ') + (names.length > MAX_NAMES_LEFT_OFF ? '…' : '');
  return [
    plan &&
      !withPlan &&
      `The plan (${planSummary(plan)}) is too big for this sheet: see its own frequency list.`,
    names.length > 0 &&
      `Left off for room: best channels for ${countOf(names.length, 'gear item')} (${some}). See the app.`,
    blocks.length > MAX_BLOCKS &&
      `The channel table shows the first ${MAX_BLOCKS} of ${blocks.length} blocks.`,
  ].filter((line) => typeof line === 'string');
}

function venueNote({ outlook: { survey } }: Content, width: number, maxLines: number): Box | null {
  if (!survey.note?.text.trim()) return null;
  const text = survey.note.text.trim().replace(/\s*\n\s*/g, ' · ');
  const words = paragraph(text, TYPE.body, width, { maxLines });
  const isCut = paragraph(text, TYPE.body, width, { maxLines: maxLines + 1 }).height > words.height;
  const aside = `${formatDate(survey.note.writtenAt)}${isCut ? ' · cut short: the rest is in the app' : ''}`;
  return stack([heading('Venue note', width, aside), words], 2.5);
}

/** Returns a function that drafts the page. What arrangements have in common is built once. */
function drafter(content: Content, area: Area): (arrangement: Arrangement) => Draft {
  const { outlook, headline, powerLimit, warnings, suggestions, blocks, withVhf, plan, notes } = content;
  const top = [masthead(KIND, outlook, area.width), headlinePanel(headline, powerLimit, area.width)];
  const foot = footer(notes, area.width);
  const tables = new Map<string, Box>();
  function channels(width: number, air: number): Box {
    const key = `${width} ${air}`;
    const box =
      tables.get(key) ?? channelTable({ outlook, blocks: blocks.slice(0, MAX_BLOCKS), withVhf }, width, air);
    tables.set(key, box);
    return box;
  }

  return (arrangement) => {
    const { form, withPlan, shown, air, noteLines } = arrangement;
    const width = form === 'stacked' ? area.width : area.width - CHANNELS_WIDTH - GUTTER;
    const frequencies = plan && withPlan && planTable(plan, width, air);
    const answers = [
      frequencies && stack([frequencies.head, ...frequencies.lines]),
      (form === 'brief' ? bestInBrief : bestInFull)(suggestions.slice(0, shown), outlook, width, air),
    ];
    const note = venueNote(content, width, noteLines);
    const middle =
      form === 'stacked'
        ? stack([...answers, channels(width, air), note], GAP)
        : group([
            [0, 0, stack([...answers, note], GAP)],
            [width + GUTTER, 0, channels(CHANNELS_WIDTH, air)],
          ]);
    const bar = warningBar([...warnings, ...leftOffBy(content, arrangement)], area.width);
    return { body: stack([...top, bar, middle], GAP), foot };
  };
}

/** The arrangement that gives up least, set tight. Undefined when not even `fewest` suggestions fit. */
function arrange(
  { suggestions }: Content,
  withPlan: boolean,
  fewest: number,
  fits: (arrangement: Arrangement) => boolean,
): Arrangement | undefined {
  const showing = (shown: number, form: Arrangement['form'] = 'brief'): Arrangement => ({
    form,
    withPlan,
    shown,
    air: TIGHT,
    noteLines: NOTE_LINES,
  });
  const whole = FORMS.map((form) => showing(suggestions.length, form)).find(fits);
  if (whole) return whole;
  let [fitting, tooMany] = [fewest - 1, suggestions.length];
  while (tooMany - fitting > 1) {
    const middle = Math.floor((fitting + tooMany) / 2);
    if (fits(showing(middle))) fitting = middle;
    else tooMany = middle;
  }
  return fitting < fewest ? undefined : showing(fitting);
}

function fitSheet(content: Content, paper: Paper, scale: number): Sheet {
  const area = areaOf(paper, scale);
  const draft = drafter(content, area);
  const fits = (arrangement: Arrangement): boolean => roomLeft(draft(arrangement), area) >= 0;
  const planMayFit = content.plan !== null && content.plan.rows.length <= MAX_PLAN_ROWS;
  const tight =
    (planMayFit && arrange(content, true, FEWEST_BESIDE_PLAN, fits)) || arrange(content, false, 0, fits);
  // Warnings are never cut: if they crowd out the channel table, the whole page gets smaller type.
  if (!tight) return fitSheet(content, paper, scale * 0.95);

  const spareLines = content.outlook.survey.note
    ? Math.floor(roomLeft(draft(tight), area) / lineHeightOf(TYPE.body))
    : 0;
  const withNote = { ...tight, noteLines: NOTE_LINES + spareLines };
  const chosen = AIRS.map((air) => ({ ...withNote, air })).find(fits) ?? tight;
  return {
    ...pageOf(titleOf(KIND, content.outlook), draft(chosen), paper, scale),
    leftOff: leftOffBy(content, chosen),
    planPages: content.plan && !chosen.withPlan ? layOutPlanList(content, content.plan, paper) : [],
  };
}

/** The cheat sheet: always one page. */
export function layOutSheet(input: SheetInput): Sheet {
  return fitSheet(contentOf(input), input.paper, 1);
}
