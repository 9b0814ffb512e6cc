// What to tell a guest's crew. It is worked out from the plan as it stands, so it stays true after any edit.
import { sortedBy, unique } from '../../base/lists';
import { formatFrequency, listOf, shortListOf } from '../../base/format';
import { verdictOf } from '../../outlook/prospects';
import { isWorkable } from '../../outlook/reach';
import { CLASH_ORDER, clashesOf, type Clash } from '../clashes';
import { problemAt } from '../problems';
import type { Line } from '../review/lines';
import type { StopReview } from '../review/review';
import { sceneOf, type Placement, type Scene } from '../scene';
import { meet } from '../slots';
import { arrivalsAt, type At } from '../today';

export const VERDICTS = ['change', 'tune', 'none', 'keep'] as const;

export interface AnswerRow {
  line: Line;
  /** `tune` arrived on nothing that we know, and `none` has no safe frequency here. */
  verdict: (typeof VERDICTS)[number];
  fromKhz: number | null;
  /** Why it can't stay where it was, and why it has nowhere to go. */
  why: string;
}

export interface Answer {
  /** `Keep these 3, change these 2`. */
  headline: string;
  rows: AnswerRow[];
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

function whyNotKept(scene: Scene, unit: Placement, staying: readonly Placement[]): string {
  const problem = problemAt(scene, unit.group, unit.frequencyKhz);
  if (problem) return problem.text;
  const clashes = clashesOf(scene, [...staying, unit]).filter(({ ours }) => ours.includes(unit));
  if (clashes.length > 0) return describeClashes(unit, clashes);
  const spot = scene.airwaves.spotAt(unit.frequencyKhz);
  return spot.permission === 'allowed' && isWorkable(spot.reach)
    ? 'The plan has changed since'
    : verdictOf(spot);
}

function headlineOf(rows: readonly AnswerRow[]): string {
  const clause = (verdict: AnswerRow['verdict'], verb: string): string[] => {
    const { length } = rows.filter((row) => row.verdict === verdict);
    if (length === 0) return [];
    return [`${verb} ${length === 1 ? 'this one' : `${length === rows.length ? 'all' : 'these'} ${length}`}`];
  };
  const text = [
    ...clause('keep', 'keep'),
    ...clause('change', 'change'),
    ...clause('tune', 'tune'),
    ...clause('none', 'nothing safe for'),
  ].join(', ');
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
    const { lines = [], shortfall } = card.groups.find(({ id }) => id === group.id) ?? {};
    const near = staying.filter((other) => meet(at.show, group, other.group));
    return lines.map((line): AnswerRow => {
      const { tuning } = line;
      const fromKhz = arrivals[line.id] ?? null;
      const isKept = tuning?.frequencyKhz === fromKhz;
      const reasons = [
        fromKhz && !isKept && whyNotKept(scene, { group, holder: line, frequencyKhz: fromKhz }, near),
        tuning ? tuning.problem?.text : shortfall?.text,
      ];
      return {
        ...{ line, fromKhz },
        verdict: !tuning || tuning.problem ? 'none' : isKept ? 'keep' : fromKhz ? 'change' : 'tune',
        why: reasons.flatMap((reason) => (reason ? reason.replace(/\.?$/, '.') : [])).join(' '),
      };
    });
  });
  return { headline: headlineOf(rows), rows };
}
