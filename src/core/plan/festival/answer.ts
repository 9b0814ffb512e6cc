// What to tell a guest's crew. It is worked out from the plan as it stands, so it stays true after any edit.
import { sortedBy, unique } from '../../base/lists';
import { formatFrequency, listOf, shortListOf } from '../../base/format';
import { verdictOf } from '../../outlook/prospects';
import { isWorkable } from '../../outlook/reach';
import { CLASH_ORDER, clashesWith, type Clash } from '../clashes';
import { problemAt } from '../problems';
import type { Line } from '../review/lines';
import type { StopReview } from '../review/review';
import { sceneOf, type Placement, type Scene } from '../scene';
import { meet } from '../slots';
import { arrivalsAt, type At } from '../today';
import { isBandUnknown } from './kits';

export const VERDICTS = ['unsafe', 'change', 'tune', 'none', 'keep'] as const;

const NUMBERS = ['two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];

export interface AnswerRow {
  line: Line;
  /** `tune` arrived on nothing that we know, and `none` has no frequency here. */
  verdict: (typeof VERDICTS)[number];
  fromKhz: number | null;
  /** Why it can't stay where it was. */
  why: string;
}

export interface Answer {
  /** `Keep these three, change these two`. */
  headline: string;
  rows: AnswerRow[];
  /** Why some have no frequency. */
  shortfalls: string[];
}

function describeClashes(unit: Placement, clashes: Clash[]): string {
  const nameOf = (party: Clash['victim']): string => {
    if ('other' in party) return party.other.name ?? formatFrequency(party.frequencyKhz);
    return party.group.actId === unit.group.actId ? party.holder.shortName : party.holder.name;
  };
  const besides = ({ ours, theirs }: Clash, ...known: unknown[]): string[] =>
    [...ours, ...theirs].filter((party) => party !== unit && !known.includes(party)).map(nameOf);
  const neighbours = clashes.filter(({ kind }) => kind === 'spacing').flatMap((clash) => besides(clash));
  if (neighbours.length > 0) return `Too close to ${shortListOf(unique(neighbours))}`;
  const [worst] = sortedBy(clashes, ({ kind, victim }) => [
    CLASH_ORDER.indexOf(kind),
    Number(victim !== unit),
  ]);
  const sources = listOf(besides(worst, worst.victim));
  return worst.victim === unit
    ? `Hit by a mix of ${sources}`
    : `Mixes with ${sources} onto ${nameOf(worst.victim)}`;
}

function whatIsWrong(scene: Scene, unit: Placement, staying: readonly Placement[]): string {
  const problem = problemAt(scene, unit.group, unit.frequencyKhz);
  if (problem) return problem.text;
  const clashes = clashesWith(scene, staying, unit);
  if (clashes.length > 0) return describeClashes(unit, clashes);
  const spot = scene.airwaves.spotAt(unit.frequencyKhz);
  return spot.permission === 'allowed' && isWorkable(spot.reach)
    ? 'The plan has changed since'
    : verdictOf(spot);
}

function headlineOf(rows: readonly AnswerRow[]): string {
  const clauses = (['unsafe', 'keep', 'change', 'tune', 'none'] as const).flatMap((verdict) => {
    const { length } = rows.filter((row) => row.verdict === verdict);
    if (length === 0) return [];
    const count = NUMBERS[length - 2] ?? length;
    const these = length === 1 ? 'this one' : `these ${count}`;
    if (verdict === 'unsafe') return `${these} ${length === 1 ? 'is' : 'are'} not safe`;
    if (verdict === 'none') return `no frequency for ${these}`;
    return `${verdict} ${length === 1 || length < rows.length ? these : length === 2 ? 'both' : `all ${count}`}`;
  });
  const text = clauses.join(', ');
  return text ? text[0].toUpperCase() + text.slice(1) : 'No gear yet';
}

/** `card` is the act's own. A unit that has since become unsafe is never one to keep. */
export function answerFor(at: At, card: StopReview): Answer {
  const scene = sceneOf(at);
  const arrivals = arrivalsAt(at);
  const ownIds = card.groups.map(({ id }) => id);
  const staying = scene.tuned.filter(
    ({ group, holder, frequencyKhz }) => !ownIds.includes(group.id) || arrivals[holder.id] === frequencyKhz,
  );
  const rows = scene.groups.flatMap((group) => {
    const lines = card.groups.find(({ id }) => id === group.id)?.lines;
    if (!lines) return [];
    const [near, onAir] = [staying, scene.tuned].map((units) =>
      units.filter((other) => meet(at.show, group, other.group)),
    );
    return lines.map((line): AnswerRow => {
      const { tuning } = line;
      const fromKhz = arrivals[line.id] ?? null;
      const isKept = tuning?.frequencyKhz === fromKhz;
      const wrongWith = (frequencyKhz: number, among: Placement[]): string =>
        whatIsWrong(
          scene,
          { group, holder: line, frequencyKhz },
          among.filter(({ holder }) => holder.id !== line.id),
        );
      const reasons = tuning?.problem
        ? [wrongWith(tuning.frequencyKhz, onAir)]
        : [
            fromKhz && !isKept && wrongWith(fromKhz, near),
            !isKept &&
              isBandUnknown(group.item) &&
              `Its band is not known: ${tuning ? 'check that it tunes this' : 'choose it under Edit'}`,
          ];
      return {
        line,
        fromKhz,
        verdict: !tuning ? 'none' : tuning.problem ? 'unsafe' : isKept ? 'keep' : fromKhz ? 'change' : 'tune',
        why: reasons.flatMap((reason) => (reason ? reason.replace(/\.?$/, '.') : [])).join(' '),
      };
    });
  });
  return {
    headline: headlineOf(rows),
    rows,
    shortfalls: unique(card.groups.flatMap(({ shortfall }) => shortfall?.text ?? [])),
  };
}
