// What a show of several stops says of itself, worded once for the screen, the exports and the command line.
import { countOf, listOf } from '../../base/format';
import type { Steps } from '../../base/steps';
import type { CatalogBlock } from '../../gear/catalogue';
import type { Tone } from '../../outlook/prospects';
import { isWorkable, REACHES } from '../../outlook/reach';
import { channelAt, isAboveTv } from '../../regions/channels';
import { isInside } from '../airwaves';
import type { Change } from '../choices';
import { planOptions } from '../options';
import { demandsBeside, narrowed } from '../placing/demands';
import { solveFor } from '../placing/solveFor';
import { frequenciesOf } from '../planStop';
import type { Line } from '../review/lines';
import type { Review, StopReview } from '../review/review';
import { sceneOf } from '../scene';
import type { Show } from '../show';
import { withOwnGear } from '../shows';
import { stopOf, withStop, type At } from '../today';

const linesOf = ({ groups }: StopReview): Line[] => groups.flatMap(({ lines }) => lines);

export const retunedAt = (stop: StopReview): Line[] => linesOf(stop).filter(({ fromKhz }) => fromKhz);

export const retunesIn = ({ stops }: Review): number => stops.flatMap(retunedAt).length;

/** Its gear does not all fit in allowed spectrum. */
export const isHard = ({ tally }: StopReview): boolean => tally.needChoice + tally.inside > 0;

/** That of its worst unit. Null where nothing is planned. */
export function toneAt(stop: StopReview): Tone | null {
  const tones = linesOf(stop).map(({ tuning }) => tuning?.tone);
  if (stop.tally.needChoice > 0) return 'poor';
  return (['poor', 'fair', 'good'] as const).find((tone) => tones.includes(tone)) ?? null;
}

/** `5 stops, 6 retunes`, and then what is not well. */
export function summaryOf(review: Review): { sentence: string; detail: string } {
  const { stops } = review;
  const retunes = retunesIn(review);
  const at = (words: string, holds: (stop: StopReview) => unknown): string[] => {
    const count = stops.filter(holds).length;
    return count === 0
      ? []
      : [`${words} at ${count === stops.length ? 'every stop' : countOf(count, 'stop')}`];
  };
  const troubles = [
    ...at('not safe', ({ tally }) => tally.unsafe),
    ...at('left out', ({ tally }) => tally.needChoice),
    ...at('inside TV areas', ({ tally }) => tally.inside),
    ...at('short of reach', ({ tally }) => tally.weak),
    ...at('to tune by hand', ({ tally }) => tally.byHand),
  ];
  const sentences = [
    ...(troubles.length > 0 ? [`Units are ${listOf(troubles)}`] : []),
    ...at('Nothing is planned', ({ tally }) => tally.total === 0),
  ];
  return {
    sentence: `${countOf(stops.length, 'stop')}, ${retunes === 0 ? 'no retunes' : countOf(retunes, 'retune')}`,
    detail: `${sentences.join('. ') || 'Every unit has an allowed frequency at every stop'}.`,
  };
}

const worstReachAt = (stop: StopReview): number =>
  Math.max(...linesOf(stop).flatMap(({ tuning }) => (tuning ? REACHES.indexOf(tuning.reach) : [])));

/** What one set gives up against the plan with the fewest retunes. Both are of the same stops. */
export function costOfOneSet(fewest: Review, oneSet: Review): string {
  const lossOf = (figureOf: (stop: StopReview) => number, say: (units: string) => string): string[] => {
    const losses = oneSet.stops
      .map((stop, index) => figureOf(stop) - figureOf(fewest.stops[index]))
      .filter((loss) => loss > 0);
    const [least, most] = [Math.min(...losses), Math.max(...losses)];
    const units = `${least < most ? 'up to ' : ''}${countOf(most, 'more unit')}`;
    return losses.length === 0 ? [] : [`${say(units)} at ${countOf(losses.length, 'stop')}`];
  };
  const weaker = lossOf(
    ({ tally }) => tally.weak,
    (units) => `leaves ${units} short of reach`,
  );
  const losses = [
    ...lossOf(
      ({ tally }) => -tally.tuned,
      (units) => `leaves out ${units}`,
    ),
    ...lossOf(
      ({ tally }) => tally.inside,
      (units) => `puts ${units} inside TV areas`,
    ),
    ...(weaker.length > 0 ? weaker : lossOf(worstReachAt, () => 'has less reach')),
  ];
  const saved = retunesIn(fewest) - retunesIn(oneSet);
  const saves = saved > 0 ? `saves ${countOf(saved, 'retune')}` : 'saves no retunes';
  return losses.length === 0
    ? `One set ${saves}, and loses no units or reach.`
    : `One set ${saves}, ${saved > 0 ? 'but' : 'and'} ${listOf(losses)}.`;
}

export interface GridRow extends Pick<Line, 'id' | 'name'> {
  /** One for each of the stops. */
  lines: (Line | undefined)[];
}

/** Units by stops. */
export function gridOf(stops: readonly StopReview[]): GridRow[] {
  const byStop = stops.map((stop) => new Map(linesOf(stop).map((line) => [line.id, line])));
  const units = new Map(byStop.flatMap((lines) => [...lines]));
  return [...units.values()].map(({ id, name }) => ({
    id,
    name,
    lines: byStop.map((lines) => lines.get(id)),
  }));
}

/** The stop with only those of its units that are outside the service areas. */
function allowedOnly(at: At): At {
  const { stop, tuned, airwaves } = sceneOf(at);
  const allowed = tuned.filter(({ frequencyKhz }) => !isInside(airwaves.spotAt(frequencyKhz)));
  const choices = { ...stop.choices, insideContours: false };
  return { ...at, show: withStop(at, { choices, frequenciesKhz: frequenciesOf(allowed) }) };
}

/** A brief search around the plan as it stands. The stop's own options search longer, and may fit a few more. */
function* withRentals(at: At, { choices, rentals }: Change): Steps<Show> {
  if (!rentals) return at.show;
  const scene = sceneOf({ ...at, show: withOwnGear(withStop(at, { choices }), rentals) });
  const demands = narrowed(demandsBeside(scene, scene.tuned), { holder: ({ id }) => id in choices.standIns });
  const added = yield* solveFor(scene, scene.tuned, demands, 'quick');
  return withStop(scene, { frequenciesKhz: frequenciesOf([...scene.tuned, ...added]) });
}

/** The bands that would place more of a hard stop's units outside the service areas. */
export function* whatToRent(start: At, catalogue: readonly CatalogBlock[]): Steps<string> {
  const at = allowedOnly(start);
  const options = yield* planOptions(at, catalogue, { attempt: (change) => withRentals(at, change) });
  const rental = options.filter(({ kind }) => kind === 'otherBand').at(-1);
  if (!rental) return 'No other band helps.';
  const isAdded = ([id]: [string, number]): boolean => !(id in stopOf(at).frequenciesKhz);
  const added = Object.entries(stopOf({ ...at, show: rental.show }).frequenciesKhz).filter(isAdded);
  const drawbacks = [
    rental.reach && !isWorkable(rental.reach) ? ', some short of reach' : '',
    added.some(([, khz]) => isAboveTv(channelAt(khz) ?? 0)) ? ', some at low power' : '',
  ];
  return `${rental.label.replace('Swap', 'Rent and swap')} allowed${drawbacks.join('')}.`;
}
