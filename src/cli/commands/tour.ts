import type { Command } from 'commander';
import type { DataSource } from '@/core/base/dataSource';
import { addPlanningFlags } from '../planning/flags';
import type { TourOptions } from '../tour/runTour';

export function addTourCommand(program: Command, data: DataSource): void {
  addPlanningFlags(program.command('tour'))
    .description('plan a run of places with the fewest retunes')
    .argument(
      '<itinerary>',
      'a file with a place on each line, or a table (CSV or .xlsx); - for standard input',
    )
    .option('--one-set', 'use the same frequencies at every stop, and say what that costs')
    .action(async (path: string, options: TourOptions) => {
      const { runTour } = await import('../tour/runTour');
      await runTour(data, path, options);
    });
}
