import { SURROUNDINGS_NAMES } from '../advisory/venue';
import { formatDate } from '../base/format';
import { unique } from '../base/lists';
import type { StopReview } from '../plan/review/review';
import { stack } from './boxes';
import { areaOf, framed, listPage, roomLeft, type Frame } from './fitPage';
import { chunksOf, flow, inColumns } from './flow';
import type { Page, Paper } from './page';
import { planHeading, planTable } from './planTable';

const AIR = 1.8;
/** A list that fits one column of one page at this size is a card, to be read at arm's length. */
const CARD_SCALE = 1.4;
const SHRINK = 0.9;

function frameOf({ title, stop, venue, groups, warnings, notes }: StopReview): Frame {
  const posts = unique(groups.map(({ post }) => post));
  const whose = posts.length === 1 && posts[0];
  const head = {
    kind: 'Wireless mic frequency list',
    name: whose || title,
    subtitle: [whose && title, venue && SURROUNDINGS_NAMES[venue.surroundings]].filter(Boolean).join(' · '),
    dates: stop.date ? [formatDate(stop.date)] : [],
  };
  return { head, warnings, notes };
}

function pagesAt(plan: StopReview, paper: Paper, scale: number, mostColumns: number): Page[] {
  const [area, frame] = [areaOf(paper, scale), frameOf(plan)];
  const heading = planHeading(plan, area.width);
  const room = roomLeft(framed(frame, heading, area), area);
  const { sections, count, width } = planTable(plan, area.width, mostColumns, AIR);
  const columns = sections.length > 0 ? flow(sections, room) : [stack([])];
  if (columns.some(({ height }) => height > room)) return pagesAt(plan, paper, scale * SHRINK, mostColumns);
  return chunksOf(columns, count).map((some, index, { length }) =>
    listPage(frame, stack([heading, inColumns(some, width)]), [index, length], paper, scale),
  );
}

/** The plan alone, on as many pages as it needs. A review of one act or zone gives a card under that name. */
export function layOutPlanList(plan: StopReview, paper: Paper): Page[] {
  const card = pagesAt(plan, paper, CARD_SCALE, 1);
  return card.length === 1 ? card : pagesAt(plan, paper, 1, 2);
}
