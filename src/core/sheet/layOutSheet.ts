// Tries arrangements from the roomiest to the tightest, and takes the first that fits one page.
import { contentOf, type Content, type SheetInput } from './content';
import { drafter, leftOffBy, type Arrangement } from './draftSheet';
import { areaOf, pageOf, roomLeft, type Draft } from './fitPage';
import { titleOf } from './frame';
import { layOutPlanList } from './layOutPlanList';
import type { Page, Paper } from './page';
import { linesOf } from './planTable';

/** Rows are set closer than their leading to see what fits, and then get as much air as the page allows. */
const TIGHT = -0.5;
const AIRS = [-0.2, 0.2, 0.7, 1.1, 1.5, 2, 2.6];
/** The channels' reasons are not worth rows tighter than this. */
const AIR_FOR_REASONS = 0.7;
const SLACK = 36;
/** The venue note gets more than the fewest lines where there is room. */
const NOTE_LINES = { fewest: 2, most: 48 };
/** No page holds more frequencies than this, so a longer plan need not be tried. */
const MAX_PLAN_ROWS = 100;
/** A plan that would leave room for fewer items' best channels moves to its own list. */
const FEWEST_BESIDE_PLAN = 8;
/** The second takes the smallest print to 6.5 pt, under which it is hard to read on paper. */
const SCALES = [1, 0.93];
const PICTURES: Arrangement['picture'][] = ['whole', 'bars', 'none'];
const SHRINK = 0.92;

export interface Sheet extends Page {
  /** What did not fit, as the sheet itself says it. */
  leftOff: string[];
  /** The plan's own list, when it is too long for the sheet. Otherwise empty. */
  planPages: Page[];
}

type Fits = (arrangement: Arrangement) => boolean;

interface Fitting {
  scale: number;
  draft: (arrangement: Arrangement) => Draft;
  fits: Fits;
}

/** The arrangement of the largest count from `least` to `most` that fits, found by halving. */
function largest(
  least: number,
  most: number,
  of: (count: number) => Arrangement,
  fits: Fits,
): Arrangement | undefined {
  let [fitting, tooMany] = [least - 1, most + 1];
  while (tooMany - fitting > 1) {
    const middle = Math.floor((fitting + tooMany) / 2);
    if (fits(of(middle))) fitting = middle;
    else tooMany = middle;
  }
  return fitting < least ? undefined : of(fitting);
}

function fittingAt(content: Content, paper: Paper, scale: number): Fitting {
  const area = areaOf(paper, scale);
  const draft = drafter(content, area);
  return { scale, draft, fits: (arrangement) => roomLeft(draft(arrangement), area) >= 0 };
}

/** Gives up the channels' reasons first, then the picture, a little type size, some best channels, and the plan. */
function bestFit(content: Content, paper: Paper, scales: number[]): [Fitting, Arrangement] {
  const { plan, suggestions } = content;
  const fittings = scales.map((scale) => fittingAt(content, paper, scale));
  const smallest = fittings[fittings.length - 1];
  const planMayFit = plan && linesOf(plan).filter(({ tuning }) => tuning).length <= MAX_PLAN_ROWS;
  for (const withPlan of planMayFit ? [true, false] : [false]) {
    const whole: Arrangement = {
      withPlan,
      picture: 'none',
      channelColumns: 2,
      shown: suggestions.length,
      air: TIGHT,
      slack: 0,
      noteLines: NOTE_LINES.fewest,
    };
    const fitting = fittings.find(({ fits }) => fits(whole));
    const pictured = PICTURES.map((picture) => ({ ...whole, picture }));
    const withReasons = { ...pictured[0], channelColumns: 1, air: AIR_FOR_REASONS };
    if (fitting) return [fitting, [withReasons, ...pictured].find(fitting.fits) ?? whole];
    const fewest = withPlan ? FEWEST_BESIDE_PLAN : 1;
    const cut = largest(fewest, suggestions.length - 1, (shown) => ({ ...whole, shown }), smallest.fits);
    if (cut) return [smallest, cut];
  }
  // Warnings are never cut: if they crowd out the rest, the type shrinks until there is room.
  return bestFit(content, paper, [smallest.scale * SHRINK]);
}

/** Spends the room that is left on the venue note, then on whole groups, then on air. */
function loosened(tight: Arrangement, fits: Fits, hasNote: boolean): Arrangement {
  const noting = (noteLines: number): Arrangement => ({ ...tight, noteLines });
  const noted = (hasNote && largest(NOTE_LINES.fewest, NOTE_LINES.most, noting, fits)) || tight;
  const grouped = [{ ...noted, slack: SLACK }].find(fits) ?? noted;
  return largest(0, AIRS.length - 1, (index) => ({ ...grouped, air: AIRS[index] }), fits) ?? grouped;
}

/** The cheat sheet: always one page. */
export function layOutSheet(input: SheetInput): Sheet {
  const { outlook, plan, paper } = input;
  const content = contentOf(input);
  const [{ scale, draft, fits }, tight] = bestFit(content, paper, SCALES);
  const chosen = loosened(tight, fits, Boolean(outlook.venue.survey.note));
  return {
    ...pageOf(titleOf(content.head), draft(chosen), paper, scale),
    leftOff: leftOffBy(content, chosen),
    planPages: plan && !chosen.withPlan ? layOutPlanList({ ...plan, warnings: content.warnings }, paper) : [],
  };
}
