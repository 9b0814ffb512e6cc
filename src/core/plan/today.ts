import type { Venue } from '../advisory/venue';
import type { GearItem } from '../gear/gearItem';
import type { Frequencies, Show, Stop } from './show';
import { unitIdOf } from './show';

/** All that a show points at, as it is now. */
export interface Today {
  venues: readonly Venue[];
  gear: readonly GearItem[];
  licensed: boolean;
}

/** One stop of a show: what every change to a plan starts from. */
export interface At {
  show: Show;
  today: Today;
  stopId: string;
}

export function stopOf({ show, stopId }: Pick<At, 'show' | 'stopId'>): Stop {
  const stop = show.stops.find(({ id }) => id === stopId);
  if (!stop) throw new RangeError('The show has no such stop');
  return stop;
}

export function withStop({ show, stopId }: Pick<At, 'show' | 'stopId'>, changes: Partial<Stop>): Show {
  return { ...show, stops: show.stops.map((stop) => (stop.id === stopId ? { ...stop, ...changes } : stop)) };
}

export function venueAt({ venueId }: Stop, { venues }: Pick<Today, 'venues'>): Venue | undefined {
  return venues.find(({ id }) => id === venueId);
}

export function gearItemOf(gearId: string, show: Show, today: Pick<Today, 'gear'>): GearItem | undefined {
  const isIt = ({ id }: GearItem): boolean => id === gearId;
  return today.gear.find(isIt) ?? show.ownGear.find(isIt);
}

/** What each unit is tuned to as it arrives: its frequency at the last stop that gave it one. A stand-in has its own. */
export function arrivalsAt({ show, stopId }: Pick<At, 'show' | 'stopId'>): Frequencies {
  const stop = stopOf({ show, stopId });
  const latestFirst = show.stops.slice(0, show.stops.indexOf(stop)).reverse();
  const { standIns } = stop.choices;
  return Object.fromEntries(
    show.units.flatMap((unit) => {
      const id = unitIdOf(unit);
      const last = latestFirst.find(
        ({ frequenciesKhz, choices }) => frequenciesKhz[id] && choices.standIns[id] === standIns[id],
      );
      const khz = last?.frequenciesKhz[id] ?? (standIns[id] ? null : unit.arrivesKhz);
      return khz ? [[id, khz]] : [];
    }),
  );
}
