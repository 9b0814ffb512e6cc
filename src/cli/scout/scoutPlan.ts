import type { Venue } from '@/core/advisory/venue';
import { finish, type Steps } from '@/core/base/steps';
import type { CatalogBlock } from '@/core/gear/catalogue';
import type { Change } from '@/core/plan/choices';
import { planOptions, type PlanOption } from '@/core/plan/options';
import { planStop } from '@/core/plan/planStop';
import { reviewOf, type StopReview } from '@/core/plan/review/review';
import { unitIdOf, type Show } from '@/core/plan/show';
import { newShow, newStop, placeOfStop } from '@/core/plan/shows';
import type { At } from '@/core/plan/today';
import type { PlanningFlags } from '../planning/flags';
import { choicesFrom, gearFrom } from '../planning/fromFlags';

export interface ScoutPlan {
  review: StopReview;
  /** `args` are the flags that give that plan when added to the same command. */
  options: (Pick<PlanOption, 'kind' | 'label' | 'detail' | 'placed'> & {
    args: string[];
    reaches: string[];
  })[];
}

function startFrom(flags: PlanningFlags, venue: Venue, catalogue: readonly CatalogBlock[]): At {
  const gear = gearFrom(flags, catalogue);
  const stop = { ...newStop(venue.id, placeOfStop(venue)), choices: choicesFrom(flags, gear) };
  const show = newShow({ id: venue.id, createdAt: venue.advisory.createdAt, stops: [stop], gear });
  return {
    show: { ...show, ownGear: gear },
    today: { venues: [venue], gear: [], licensed: Boolean(flags.licensed) },
    stopId: stop.id,
  };
}

function flagsFor(
  { choices, rentals }: Change,
  { ownGear, units, stops }: Show,
): [Partial<PlanningFlags>, string[]] {
  if (choices.insideContours !== stops[0].choices.insideContours)
    return [{ insideContours: true }, ['--inside-contours']];
  if (!rentals) return [{ spacing: 'tight' }, ['--spacing', 'tight']];
  const gear = [...ownGear, ...rentals]
    .flatMap(({ id, catalogBlockId }) => {
      const count = units.filter((unit) => (choices.standIns[unitIdOf(unit)] ?? unit.gearId) === id).length;
      return count > 0 ? `${catalogBlockId}:${count}` : [];
    })
    .join(',');
  return [{ gear }, ['--gear', gear]];
}

export function scoutPlan(flags: PlanningFlags, venue: Venue, catalogue: readonly CatalogBlock[]): ScoutPlan {
  const start = startFrom(flags, venue, catalogue);
  const show = finish(planStop(start));
  const argsOf = new Map<Show, string[]>();
  // Each option is planned from its own flags, so running them gives exactly its count.
  function* attempt(change: Change): Steps<Show> {
    const [added, args] = flagsFor(change, show);
    const tried = yield* planStop(startFrom({ ...flags, ...added }, venue, catalogue));
    argsOf.set(tried, args);
    return tried;
  }
  const options = finish(planOptions({ ...start, show }, catalogue, { attempt }));
  return {
    review: reviewOf(show, start.today).stops[0],
    options: options.map(({ kind, label, detail, placed, ...option }) => ({
      kind,
      label,
      detail,
      placed,
      reaches: option.reaches.map(({ text }) => text),
      args: argsOf.get(option.show) ?? [],
    })),
  };
}
