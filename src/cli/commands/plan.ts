import type { Command } from 'commander';
import type { Plan, Problem } from '@/core/solver/problem';
import type { DataSource } from '@/core/base/dataSource';
import { countOf, formatFrequency, listOf } from '@/core/base/format';
import { addProfileOptions, profileFrom, readTextFile, type ProfileOptions } from '../coordinationInput';
import { print, table, type OutputOptions } from '../output';

function describePlan(
  { assignments, unplaced, steps, marginScale }: Plan,
  { seed, groups }: Problem,
): string {
  const headings = ['Unit', 'MHz', ...(groups.some(({ zone }) => zone) ? ['Zone'] : [])];
  const rows = assignments.map(({ name, frequencyKhz, groupIndex }) =>
    [name, formatFrequency(frequencyKhz), groups[groupIndex].zone ?? ''].slice(0, headings.length),
  );
  const shortfalls = [...new Set(unplaced.map(({ groupIndex }) => groupIndex))].map((groupIndex) => {
    const units = unplaced.filter((unit) => unit.groupIndex === groupIndex);
    const names = units.map(({ name }) => name);
    return `Not placed: ${names.length > 3 ? `${names[0]} to ${names[names.length - 1]}` : listOf(names)}. ${units[0].reason}`;
  });
  const widened = marginScale > 1 ? ` Margins are ${marginScale} times those asked for.` : '';
  const summary = `Placed ${countOf(assignments.length, 'unit')} (seed ${seed}, ${countOf(steps, 'step')}).${widened}`;
  return [...(rows.length > 0 ? [table(headings, rows)] : []), summary, ...shortfalls].join('\n\n');
}

export function addPlanCommand(program: Command, _data: DataSource): void {
  const command = program
    .command('plan')
    .description('give every transmitter a frequency that is free of intermodulation')
    .argument('<request.json>', 'the ranges, groups and locked frequencies, in kHz; - for standard input');
  addProfileOptions(command, 'locked frequencies').action(
    async (path: string, options: ProfileOptions & OutputOptions) => {
      const { readPlanRequest } = await import('@/core/solver/planRequest');
      const { solve } = await import('@/core/solver/solve');
      const problem = readPlanRequest(await readTextFile(path), await profileFrom(options));
      const plan = solve(problem);
      const result = {
        assignments: plan.assignments.map(({ name, group, frequencyKhz, groupIndex }) => ({
          name,
          group,
          frequencyKhz,
          zone: problem.groups[groupIndex].zone,
        })),
        unplaced: plan.unplaced.map(({ name, group, reason, cause }) => ({ name, group, reason, cause })),
        steps: plan.steps,
        ...(problem.widen && { marginScale: plan.marginScale, margins: plan.margins }),
      };
      print(options, result, () => describePlan(plan, problem));
    },
  );
}
