// What is wrong with a plan now, given today's venues, gear and settings. The screen, the sheet, every export and the
// command line draw this value and work nothing out for themselves, so they cannot disagree.
import type { Venue } from '../../advisory/venue';
import { countOf, formatDateTime } from '../../base/format';
import { unique } from '../../base/lists';
import { finish, inTurn, type Steps } from '../../base/steps';
import { clashesOf } from '../clashes';
import { soundUnits } from '../sound';
import { sceneOf } from '../scene';
import type { Post, Show, Stop } from '../show';
import { arrivalsAt, venueAt, type Today } from '../today';
import { groupClashes, type ClashGroup } from './clashGroups';
import { reviewGroups, type GroupReview } from './lines';
import { notesOf, retuneSummary, stateOf, tallyOf, warningsOf, type Tally } from './wording';

const MAX_STOPS_WARNED_OF = 3;

export interface StopReview {
  stop: Stop;
  /** Null abroad, or where the venue was deleted. */
  venue: Venue | null;
  title: string;
  /** `Rev 3, 9 Jan 2027 14:05`. */
  revision: string;
  /** `12 of 14 tuned · 2 need a choice`. */
  state: string;
  tally: Tally;
  groups: GroupReview[];
  clashes: ClashGroup[];
  /** `Keep 7, retune 3`. */
  retunes: string | null;
  /** What is wrong here, and then at the show's other stops. */
  warnings: string[];
  /** The first of those without its units' names, where their lines carry a mark. */
  trouble: string | null;
  notes: string[];
  /** The names of the units that a repair would move, that a lock holds in trouble, and that it would drop. */
  repair: { moving: string[]; heldByLock: string[]; gone: string[] };
}

export interface Review {
  show: Show;
  title: string;
  revision: string;
  stops: StopReview[];
}

/** Picks the groups of one act or zone, for a card of their own. */
export type Whose = (post: Post) => boolean;

type Findings = Omit<StopReview, 'stop' | 'venue' | 'title' | 'revision'>;

function withoutVenue({ venueId, country, label }: Stop): Findings {
  const state = venueId ? 'Venue deleted' : country ? 'Outside the US' : 'Place not found';
  const warnings = venueId ? [`${label} was deleted, so nothing is checked there.`] : [];
  return {
    state,
    warnings,
    tally: tallyOf([]),
    groups: [],
    clashes: [],
    retunes: null,
    trouble: null,
    notes: [],
    repair: { moving: [], heldByLock: [], gone: [] },
  };
}

function atVenue(show: Show, today: Today, stop: Stop, whose: Whose): Findings {
  const scene = sceneOf({ show, today, stopId: stop.id });
  const clashes = clashesOf(scene, scene.tuned).filter(({ ours }) => ours.some(({ group }) => whose(group)));
  const gone = scene.gone.filter(whose);
  const groups = reviewGroups(scene, clashes).filter(whose);
  const lines = groups.flatMap((group) => group.lines);
  const tally = tallyOf(groups);
  const sound = tally.unsafe > 0 ? soundUnits(scene) : scene.tuned;
  const stuck = clashes
    .filter(({ ours }) => ours.every((unit) => sound.includes(unit)))
    .flatMap(({ ours }) => ours);
  const isHeld = ({ id, locked, tuning }: (typeof lines)[number]): boolean =>
    locked &&
    (tuning?.problem?.kind === 'clash'
      ? stuck.some(({ holder }) => holder.id === id)
      : Boolean(tuning?.problem));
  return {
    tally,
    groups,
    state: stateOf(tally),
    clashes: groupClashes(scene, clashes),
    retunes: retuneSummary(lines),
    warnings: warningsOf(gone, groups),
    trouble: lines.flatMap(({ tuning }) => tuning?.problem?.text ?? []).at(0) ?? null,
    notes: notesOf(scene, groups),
    repair: {
      moving: scene.tuned.flatMap((unit) =>
        sound.includes(unit) || !whose(unit.group) ? [] : unit.holder.name,
      ),
      heldByLock: lines.filter(isHeld).map(({ name }) => name),
      gone: gone.map(({ name }) => name),
    },
  };
}

const EVERYONE: Whose = () => true;
/** Enough for a venue's stops, each with the plan before an edit and one that is being weighed against it. */
const MOST_REMEMBERED = 12;
const FOUND = new WeakMap<Venue, { facts: string; findings: Findings }[]>();

/** An edit seldom touches more than a stop or two of a long tour, so the others are not worked out again. */
function asLastFound(show: Show, today: Today, stop: Stop, venue: Venue): Findings {
  const shared = { ...show, name: null, revision: 0, revisedAt: '', stops: [] };
  const facts = JSON.stringify([
    shared,
    stop,
    arrivalsAt({ show, stopId: stop.id }),
    today.gear,
    today.licensed,
  ]);
  const known = FOUND.get(venue) ?? [];
  const found = known.find((each) => each.facts === facts) ?? {
    facts,
    findings: atVenue(show, today, stop, EVERYONE),
  };
  FOUND.set(venue, unique([found, ...known]).slice(0, MOST_REMEMBERED));
  return found.findings;
}

export function showTitle<Each>(
  { name, stops }: Pick<Show, 'name'> & { stops: Each[] },
  nameOf: (stop: Each) => string,
): string {
  return name ?? nameOf(stops[0]) + (stops.length > 1 ? ` + ${countOf(stops.length - 1, 'stop')}` : '');
}

export function* reviewInSteps(show: Show, today: Today, whose?: Whose): Steps<Review> {
  const revision = `Rev ${show.revision}, ${formatDateTime(show.revisedAt)}`;
  const titleOf = (stop: Stop): string => venueAt(stop, today)?.name ?? stop.label;
  const stops = yield* inTurn(show.stops, function* (stop): Steps<StopReview> {
    const venue = venueAt(stop, today) ?? null;
    return {
      stop,
      venue,
      revision,
      title: titleOf(stop),
      ...(!venue
        ? withoutVenue(stop)
        : whose
          ? atVenue(show, today, stop, whose)
          : asLastFound(show, today, stop, venue)),
    };
  });
  const elsewhere = (here: StopReview): string[] => {
    const troubled = stops.filter((other) => other !== here && other.warnings.length > 0);
    if (troubled.length > MAX_STOPS_WARNED_OF)
      return [`${troubled.length} other stops have warnings of their own.`];
    return troubled.flatMap(({ title, venue, tally, warnings }) =>
      venue
        ? tally.unsafe > 0
          ? `At ${title}, ${countOf(tally.unsafe, 'unit is', 'units are')} not safe.`
          : []
        : warnings,
    );
  };
  return {
    show,
    revision,
    title: showTitle(show, titleOf),
    stops: stops.map((here) => ({ ...here, warnings: [...here.warnings, ...elsewhere(here)] })),
  };
}

export function reviewOf(show: Show, today: Today, whose?: Whose): Review {
  return finish(reviewInSteps(show, today, whose));
}
