import { randomUUID } from 'node:crypto';
import { runAdvisory } from '@/core/advisory/runAdvisory';
import { venueOf, type Venue } from '@/core/advisory/venue';
import type { DataSource } from '@/core/base/dataSource';
import { InputError } from '@/core/base/errors';
import { inTurn } from '@/core/base/steps';
import { matchStops, stopFor, stopName } from '@/core/exchange/itinerary/matchStops';
import { checkItinerarySize, readItinerary } from '@/core/exchange/itinerary/readItinerary';
import { loadCatalogue, type CatalogBlock } from '@/core/gear/catalogue';
import { cautionsOf } from '@/core/outlook/cautions';
import { outlookOf } from '@/core/outlook/outlook';
import type { Viewpoint } from '@/core/outlook/settings';
import { gazetteerGeocoder } from '@/core/places/gazetteerGeocoder';
import { reviewOf, type Review } from '@/core/plan/review/review';
import type { Stop } from '@/core/plan/show';
import { newShow } from '@/core/plan/shows';
import type { Today } from '@/core/plan/today';
import { costOfOneSet, isHard, whatToRent } from '@/core/plan/tour/overview';
import { planTour } from '@/core/plan/tour/planTour';
import { addStops } from '@/core/plan/tour/stops';
import { dayOf } from '@/core/scans/days';
import { print, writeOutput } from '../output';
import type { PlanningFlags } from '../planning/flags';
import { choicesFrom, gearFrom, surroundingsFrom } from '../planning/fromFlags';
import { finishWithProgress, showProgress } from '../progress';
import { readInput } from '../readInput';
import { tourJson, tourText, type TourResult } from './tourOutput';

export interface TourOptions extends PlanningFlags {
  oneSet?: boolean;
}

function viewpointFrom({ indoors, licensed = false }: TourOptions): Viewpoint {
  return { model: indoors ? 'terrain' : 'worstCase', licensed, units: 'km' };
}

async function pdfOf(
  review: Review,
  today: Today,
  catalogue: readonly CatalogBlock[],
  flags: TourOptions,
): Promise<Uint8Array> {
  const [{ layOutShow }, { renderPdf }] = await Promise.all([
    import('@/core/sheet/layOutShow'),
    import('@/core/sheet/renderPdf'),
  ]);
  const advising = inTurn(review.stops.filter(isHard), function* ({ stop }) {
    return [stop.id, yield* whatToRent({ show: review.show, today, stopId: stop.id }, catalogue)];
  });
  const drawing = layOutShow({
    review,
    paper: flags.paper,
    now: new Date(),
    advice: Object.fromEntries(finishWithProgress('Finding what to rent', advising)),
    outlookAt: (venue) => outlookOf(venue, viewpointFrom(flags), today.gear),
  });
  return renderPdf(finishWithProgress('Drawing', drawing));
}

async function tour(data: DataSource, path: string, options: TourOptions): Promise<TourResult> {
  if (!options.gear) throw new InputError('A tour needs --gear. Run "micplan gear <text>" to find an id.');
  const [surroundings, catalogue] = [surroundingsFrom(options), await loadCatalogue(data)];
  const gear = gearFrom(options, catalogue);
  const createdAt = new Date().toISOString();
  const { bytes, name } = await readInput(path, checkItinerarySize);
  const { stops: rows, skipped, title } = await readItinerary(bytes, dayOf(createdAt), name);
  const venues: Venue[] = [];
  const stops: Stop[] = [];
  const matches: TourResult['matches'] = new Map();
  for (const match of await matchStops(gazetteerGeocoder(data), rows)) {
    showProgress(`Finding the stations at stop ${stops.length + 1} of ${rows.length}`);
    const id = randomUUID();
    const advisory =
      match.place?.country === 'US' ? await runAdvisory(data, match.place, { id, createdAt }) : undefined;
    const venue = advisory && { ...venueOf(advisory), name: stopName(match), surroundings };
    if (venue) venues.push(venue);
    stops.push({ ...stopFor(id, match, venue), choices: choicesFrom(options, gear) });
    const cautions = venue ? cautionsOf(outlookOf(venue, viewpointFrom(options), gear), new Date()) : [];
    matches.set(id, { ...match, cautions });
  }
  const show = addStops({ ...newShow({ id: randomUUID(), createdAt, gear, stops: [] }), name: title }, stops);
  const today = { venues, gear, licensed: Boolean(options.licensed) };
  const planned = (oneSet: boolean): Review =>
    reviewOf(finishWithProgress('Planning', planTour({ ...show, oneSet }, today, dayOf(createdAt))), today);
  const fewest = planned(false);
  const review = options.oneSet ? planned(true) : fewest;
  if (options.pdf) await writeOutput(options.pdf, await pdfOf(review, today, catalogue, options));
  return { review, matches, skipped, cost: options.oneSet ? costOfOneSet(fewest, review) : undefined };
}

export async function runTour(data: DataSource, path: string, options: TourOptions): Promise<void> {
  const result = await tour(data, path, options).finally(() => showProgress(''));
  print(options, tourJson(result), () => tourText(result));
}
