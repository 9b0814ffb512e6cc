import { randomUUID } from 'node:crypto';
import { finish } from '../../src/core/base/steps';
import { planStop } from '../../src/core/plan/planStop';
import { newShow, newStop, placeOfStop } from '../../src/core/plan/shows';

/** A show with a planned stop at each venue. */
export function showAt(venues, gear, { dates = [], ...fields } = {}) {
  const stops = venues.map((venue, index) => newStop(randomUUID(), placeOfStop(venue), dates[index]));
  const today = { venues, gear, licensed: false };
  return stops.reduce((show, { id }) => finish(planStop({ show, today, stopId: id })), {
    ...newShow({ id: randomUUID(), createdAt: new Date().toISOString(), stops, gear }),
    ...fields,
  });
}
