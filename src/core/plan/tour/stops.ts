// Changes to a show's list of stops. None plans anything: `planTour` follows each.
import { InputError } from '../../base/errors';
import { sortedBy, unique } from '../../base/lists';
import { MAX_STOPS, type Show, type Stop } from '../show';
import { withOwnGear } from '../shows';
import { withStop } from '../today';

/** Dated stops go in order of date, and the others keep their places. */
function inDateOrder(stops: Stop[]): Stop[] {
  const dated = stops.filter(({ date }) => date);
  const sorted = sortedBy(dated, ({ date }) => [Date.parse(date ?? '')]);
  return stops.map((stop) => sorted[dated.indexOf(stop)] ?? stop);
}

export function checkStopCount(count: number): void {
  if (count > MAX_STOPS)
    throw new InputError(`That makes ${count} stops, and a show holds ${MAX_STOPS}. Split it into legs.`);
}

/** Whether every stop may put units inside the service areas. */
export function usesInside({ stops }: Show): boolean {
  return stops.every(({ choices }) => choices.insideContours);
}

export function withInside(show: Show, insideContours: boolean): Show {
  return {
    ...show,
    stops: show.stops.map((stop) => ({ ...stop, choices: { ...stop.choices, insideContours } })),
  };
}

/** A new stop, with the bad marks and other crews that an earlier plan at its venue knew of. */
export function knowing(stop: Stop, earlier: Stop | undefined): Stop {
  return earlier
    ? { ...stop, badKhz: earlier.badKhz, others: earlier.others.map((other) => ({ ...other, actId: null })) }
    : stop;
}

/** An itinerary often names the venue whose plan it is added to. That lone stop then takes its place and date in the list. */
function joined(old: Stop[], added: readonly Stop[]): Stop[] {
  const [lone] = old;
  const same =
    old.length === 1 &&
    added.find(({ venueId, date }) => venueId && venueId === lone.venueId && date === (lone.date ?? date));
  return same
    ? added.map((stop) => (stop === same ? { ...lone, date: stop.date } : stop))
    : [...old, ...added];
}

/** A choice to use the service areas reaches the new stops only if it was made for a whole tour. */
export function addStops(show: Show, added: readonly Stop[]): Show {
  const stops = inDateOrder(joined(show.stops, added));
  checkStopCount(stops.length);
  const zones = unique([...show.zones, ...added.flatMap(({ others }) => others.map(({ zone }) => zone))]);
  const grown = { ...show, stops, zones };
  return show.stops.length > 1 && usesInside(show) ? withInside(grown, true) : grown;
}

export function removeStop(show: Show, stopId: string): Show {
  const stops = show.stops.filter(({ id }) => id !== stopId);
  if (stops.length === 0) throw new InputError('A show needs a stop. To be rid of it, delete it in Saved.');
  return withOwnGear({ ...show, stops }, []);
}

export function redateStop(show: Show, stopId: string, date: string | null): Show {
  return { ...show, stops: inDateOrder(withStop({ show, stopId }, { date }).stops) };
}

/** Swaps a stop with the one before or after it. Null if there is none, or their dates forbid it. */
export function moveStop(show: Show, stopId: string, by: 1 | -1): Show | null {
  const stops = [...show.stops];
  const from = stops.findIndex(({ id }) => id === stopId);
  if (!stops[from + by]) return null;
  [stops[from], stops[from + by]] = [stops[from + by], stops[from]];
  return inDateOrder(stops).every((stop, index) => stop === stops[index]) ? { ...show, stops } : null;
}
