import { finish } from '../base/steps';
import type { Plan, Problem, ShortfallCause, Unit } from './problem';
import { describeShortfall, findCauses } from './shortfall';
import { solveInSteps, type Solution } from './solveInSteps';
import { scaled } from './spacingProfile';

function causesByGroup({ searches, placed, isSettled }: Solution): ShortfallCause[] {
  const causes = placed.map((): ShortfallCause => 'noSpectrum');
  for (const search of searches) {
    const found = findCauses(search);
    search.grids.forEach(
      ({ groupIndex }, index) => (causes[groupIndex] = isSettled ? found[index] : 'tooLarge'),
    );
  }
  return causes;
}

/** Plans without pausing, and says why each unit that is left out has no frequency. */
export function solve(problem: Problem): Plan {
  const solution = finish(solveInSteps(problem));
  const { placed, steps, marginScale } = solution;
  const causes = causesByGroup(solution);
  const margins = problem.groups.map(({ profile }) => scaled(profile, marginScale));
  const plan: Plan = { assignments: [], unplaced: [], steps, marginScale, margins };
  problem.groups.forEach((group, groupIndex) => {
    const unit = (index: number): Unit => ({
      name: `${group.name} ${index + 1}`,
      group: group.name,
      groupIndex,
    });
    const own = placed[groupIndex];
    own.forEach(({ frequencyKhz, tier }, index) =>
      plan.assignments.push({ ...unit(index), frequencyKhz, tier }),
    );
    // A group that asks for `max` falls short only if it gets nothing.
    for (let index = own.length; index < (group.count === 'max' ? 1 : group.count); index++) {
      const cause = causes[groupIndex];
      plan.unplaced.push({ ...unit(index), cause, reason: describeShortfall(cause, group) });
    }
  });
  return plan;
}
