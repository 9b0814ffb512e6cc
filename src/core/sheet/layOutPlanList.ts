import { SURROUNDINGS_NAMES } from '../advisory/venue';
import { formatDate } from '../base/format';
import type { StopReview } from '../plan/review/review';
import type { Masthead } from './frame';
import { listPages } from './listPages';
import type { Page, Paper } from './page';
import { planHeading, planTable } from './planTable';

const AIR = 1.8;
const MAX_COLUMNS = 2;
/** A list that fits one page at this size is a card, to be read at arm's length. */
const CARD_SCALE = 1.4;

export function planMasthead(kind: string, { title, stop, venue }: StopReview): Masthead {
  return {
    kind,
    name: title,
    subtitle: venue ? SURROUNDINGS_NAMES[venue.surroundings] : '',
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
