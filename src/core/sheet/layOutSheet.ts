// Tries arrangements from the roomiest to the tightest, and takes the first that fits one page.
import { contentOf, type Content, type SheetInput } from './content';
import { drafter, FORMS, leftOffBy, SHEET_KIND, type Arrangement } from './draftSheet';
import { areaOf, pageOf, roomLeft, type Draft } from './fitPage';
import { titleOf } from './frame';
import { layOutPlanList } from './layOutPlanList';
import type { Page, Paper } from './page';

/** Rows are set tight to see what fits, and then get as much air as the page allows. */
const TIGHT = 0.7;
const AIRS = [2.8, 2, 1.3];
/** The venue note gets more than the fewest lines where there is room. */
const NOTE_LINES = { fewest: 4, most: 48 };
/** No page holds more rows than this, so a longer plan need not be tried. */
const MAX_PLAN_ROWS = 45;
/** A plan that would leave room for fewer items' best channels moves to its own list. */
const FEWEST_BESIDE_PLAN = 8;
/** Slightly smaller type is better than leaving something off. */
const SHRINK = 0.92;

export interface Sheet extends Page {
  /** What did not fit, as the sheet itself says it. */
  leftOff: string[];
  /** The plan's own list, when it is too big for the sheet. Otherwise empty. */
  planPages: Page[];
}

type Fits = (arrangement: Arrangement) => boolean;

const planMayFit = ({ plan }: Content): boolean => plan !== null && plan.rows.length <= MAX_PLAN_ROWS;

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

/** The arrangement that gives up least. Undefined when the page is too small for any. */
function arrange(content: Content, fits: Fits): Arrangement | undefined {
  const { length } = content.suggestions;
  function attempt(withPlan: boolean, fewest: number): Arrangement | undefined {
    const whole = { withPlan, shown: length, air: TIGHT, noteLines: NOTE_LINES.fewest };
    return (
      FORMS.map((form) => ({ ...whole, form })).find(fits) ??
      largest(fewest, length - 1, (shown) => ({ ...whole, form: 'brief', shown }), fits)
    );
  }
  return (planMayFit(content) && attempt(true, FEWEST_BESIDE_PLAN)) || attempt(false, 1);
}

interface Fitting {
  scale: number;
  draft: (arrangement: Arrangement) => Draft;
  fits: Fits;
  tight: Arrangement;
}

/** Warnings are never cut: if they crowd out the rest, the type shrinks until there is room. */
function fitAt(content: Content, paper: Paper, scale: number): Fitting {
  const area = areaOf(paper, scale);
  const draft = drafter(content, area);
  const fits: Fits = (arrangement) => roomLeft(draft(arrangement), area) >= 0;
  const tight = arrange(content, fits);
  return tight ? { scale, draft, fits, tight } : fitAt(content, paper, scale * SHRINK);
}

function bestFit(content: Content, paper: Paper): Fitting {
  const full = fitAt(content, paper, 1);
  const lacksPlan = planMayFit(content) && !full.tight.withPlan;
  if (!lacksPlan && full.tight.shown === content.suggestions.length) return full;
  const small = fitAt(content, paper, SHRINK);
  return (lacksPlan && small.tight.withPlan) || small.tight.shown > full.tight.shown ? small : full;
}

/** The cheat sheet: always one page. */
export function layOutSheet(input: SheetInput): Sheet {
  const { outlook, paper } = input;
  const content = contentOf(input);
  const { scale, draft, fits, tight } = bestFit(content, paper);
  const noting = (noteLines: number): Arrangement => ({ ...tight, noteLines });
  const noted = (outlook.survey.note && largest(NOTE_LINES.fewest, NOTE_LINES.most, noting, fits)) ?? tight;
  const chosen = AIRS.map((air) => ({ ...noted, air })).find(fits) ?? noted;
  return {
    ...pageOf(titleOf(SHEET_KIND, outlook), draft(chosen), paper, scale),
    leftOff: leftOffBy(content, chosen),
    planPages: content.plan && !chosen.withPlan ? layOutPlanList(content, content.plan, paper) : [],
  };
}
