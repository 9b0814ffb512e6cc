import { SURROUNDINGS_NAMES } from '../advisory/venue';
import { formatDate } from '../base/format';
import { unique } from '../base/lists';
import type { StopReview } from '../plan/review/review';
import type { Masthead } from './frame';
import { listPages } from './listPages';
import type { Page, Paper } from './page';
import { planHeading, planTable } from './planTable';

const AIR = 1.8;
const MAX_COLUMNS = 2;
/** A list that fits one page at this size is a card, to be read at arm's length. */
const CARD_SCALE = 1.4;

/** The plan of one act or zone goes under that name. */
export function planMasthead(kind: string, { title, stop, venue, groups }: StopReview): Masthead {
  const posts = unique(groups.map(({ post }) => post));
  const whose = posts.length === 1 && posts[0];
  return {
    kind,
    name: whose || title,
    subtitle: [whose && title, venue && SURROUNDINGS_NAMES[venue.surroundings]].filter(Boolean).join(' · '),
    dates: stop.date ? [formatDate(stop.date)] : [],
  };
}

/** The plan alone, on as many pages as it needs. */
export function layOutPlanList(plan: StopReview, paper: Paper): Page[] {
  const { warnings, notes } = plan;
  const frame = { head: planMasthead('Wireless mic frequency list', plan), warnings, notes };
  const pagesAt = (scale: number, columns: number): Page[] =>
    listPages(
      frame,
      paper,
      (width) => ({ top: planHeading(plan, width), ...planTable(plan, width, columns, AIR) }),
      scale,
    );
  const card = pagesAt(CARD_SCALE, 1);
  return card.length === 1 ? card : pagesAt(1, MAX_COLUMNS);
}
