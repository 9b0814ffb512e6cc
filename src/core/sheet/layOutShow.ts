import type { Venue } from '../advisory/venue';
import { countOf } from '../base/format';
import { unique } from '../base/lists';
import { asPart, type Steps } from '../base/steps';
import type { Outlook } from '../outlook/outlook';
import type { Review } from '../plan/review/review';
import { retunesIn } from '../plan/tour/overview';
import { stack, type Box } from './boxes';
import { areaOf } from './fitPage';
import { flow } from './flow';
import { layOutSheet } from './layOutSheet';
import { framedPage, numbered, roomIn, type Frame } from './listPages';
import type { Page, Paper } from './page';
import { GAP } from './parts';
import { dateOf, stopList, unitGrid } from './showTables';

export interface ShowInput {
  review: Review;
  outlookAt: (venue: Venue) => Outlook;
  /** What to rent at a hard stop, by the stop's id. */
  advice: Record<string, string | undefined>;
  paper: Paper;
  now: Date;
}

/** Roughly the overview's share of the work. */
const OVERVIEW_SHARE = 0.2;

function frameOf(review: Review): Frame {
  const { title, revision, stops } = review;
  const dates = stops.map(dateOf).filter(Boolean);
  const counts = [
    countOf(stops.length, 'stop'),
    countOf(Math.max(...stops.map(({ tally }) => tally.total)), 'unit'),
    countOf(retunesIn(review), 'retune'),
  ];
  const span = unique([...dates.slice(0, 1), ...dates.slice(-1)]).join(' – ');
  const head = {
    kind: 'Wireless mic show plan',
    name: title,
    subtitle: counts.join(' · '),
    dates: [span, revision],
  };
  return { head, warnings: [], notes: [] };
}

function* overview({ review, advice, paper }: ShowInput): Steps<Page[]> {
  const [frame, area] = [frameOf(review), areaOf(paper)];
  const room = roomIn(frame, area);
  const stops = review.stops.map((stop, index) => ({ ...stop, number: index + 1 }));
  const bodies: Box[] = flow([stopList(stops, advice, area.width)], room);
  const parts = unitGrid(stops, area.width);
  for (const [index, part] of parts.entries()) {
    for (const body of flow([part()], room)) {
      const shared = stack([bodies[bodies.length - 1], body], 2 * GAP);
      if (shared.height <= room) bodies[bodies.length - 1] = shared;
      else bodies.push(body);
    }
    yield (index + 1) / parts.length / 2;
  }
  const pages: Page[] = [];
  for (const [index, body] of bodies.entries()) {
    pages.push(framedPage(numbered(frame, index, bodies.length), body, paper));
    yield (1 + pages.length / bodies.length) / 2;
  }
  return pages;
}

/** The overview, and then each venue's cheat sheet, followed by its frequency list if it needs one. */
export function* layOutShow(input: ShowInput): Steps<Page[]> {
  const { review, outlookAt, paper, now } = input;
  const pages = yield* asPart(overview(input), 0, OVERVIEW_SHARE);
  for (const [index, plan] of review.stops.entries()) {
    if (!plan.venue) continue;
    const sheet = layOutSheet({ outlook: outlookAt(plan.venue), plan, paper, now });
    pages.push(sheet, ...sheet.planPages);
    yield OVERVIEW_SHARE + ((1 - OVERVIEW_SHARE) * (index + 1)) / review.stops.length;
  }
  return pages;
}
