import { InputError } from '../../base/errors';
import type { Steps } from '../../base/steps';
import { unitIdOf, type Act, type Show, type ShowUnit } from '../show';
import { unitsFor, withOwnGear, withUnits } from '../shows';
import type { At } from '../today';
import { admit } from './admit';
import { kitsOf, type Kit } from './kits';
import { atEachStop, readPartName, reposted } from './posts';

const MAX_ACTS = 100;
const MAX_CHANGEOVER_MINUTES = 240;

type Whole = Pick<At, 'show' | 'today'>;

export function readActName({ acts }: Show, actId: string, text: string): string {
  return readPartName(
    text,
    'act',
    acts.flatMap(({ id, name }) => (id === actId ? [] : name)),
  );
}

/** What is the act's goes with it to a new zone. */
function withAct(show: Show, typed: Act): Show {
  const act = { ...typed, name: readActName(show, typed.id, typed.name) };
  if (!show.zones.includes(act.zone)) throw new InputError(`This plan has no zone called ${act.zone}.`);
  const before = show.acts.find(({ id }) => id === act.id);
  if (!before && show.acts.length >= MAX_ACTS) throw new InputError(`A plan holds ${MAX_ACTS} acts.`);
  const acts = before ? show.acts.map((each) => (each === before ? act : each)) : [...show.acts, act];
  return reposted({ ...show, acts }, ({ actId, zone }) => actId === act.id && zone === before?.zone, {
    zone: act.zone,
  });
}

/** A unit that now arrives on another frequency starts afresh, as a new one does. */
function withKits({ show, today }: Whole, act: Act, kits: readonly Kit[]): Show {
  const oldKits = kitsOf({ show, today }, act.id);
  const listed = kits.flatMap(({ item, arrivesKhz }) =>
    unitsFor([item], { zone: act.zone, actId: act.id }).map((unit) => ({
      ...unit,
      arrivesKhz: arrivesKhz[unit.number] ?? null,
    })),
  );
  const isSame = (a: ShowUnit, b: ShowUnit): boolean =>
    unitIdOf(a) === unitIdOf(b) && a.arrivesKhz === b.arrivesKhz;
  const rest = show.units.filter(({ gearId }) => oldKits.every(({ item }) => item.id !== gearId));
  const staying = listed.filter((unit) => show.units.some((old) => isSame(old, unit)));
  const cleared = withUnits(show, [...rest, ...staying]);
  // The act keeps its place in the plan.
  const index = show.units.findIndex((unit) => !rest.includes(unit));
  const units = index < 0 ? [...rest, ...listed] : [...rest.slice(0, index), ...listed, ...rest.slice(index)];
  return withOwnGear(
    withUnits(cleared, units),
    kits.map(({ item }) => item),
  );
}

/** Adds an act or changes one, and finds frequencies for those of its units that have none. Nobody else moves. */
export function* saveAct({ show, today }: Whole, act: Act, kits: readonly Kit[]): Steps<Show> {
  const listed = withKits({ show: withAct(show, act), today }, act, kits);
  return yield* atEachStop({ show: listed, today }, (at) => admit(at, act.id));
}

/** Its own gear leaves with it. What it had on loan, and its other crews, are then on all day. */
export function removeAct(whole: Whole, act: Act): Show {
  const show = withKits(whole, act, []);
  const acts = show.acts.filter(({ id }) => id !== act.id);
  return reposted({ ...show, acts }, ({ actId }) => actId === act.id, { actId: null });
}

export function setChangeover(show: Show, changeoverMinutes: number): Show {
  if (
    !Number.isInteger(changeoverMinutes) ||
    changeoverMinutes < 0 ||
    changeoverMinutes > MAX_CHANGEOVER_MINUTES
  )
    throw new InputError(`Enter 0 to ${MAX_CHANGEOVER_MINUTES} minutes`);
  return { ...show, changeoverMinutes };
}
