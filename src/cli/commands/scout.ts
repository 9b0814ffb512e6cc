import { Option, type Command } from 'commander';
import type { DataSource } from '@/core/base/dataSource';
import { addPlanningFlags } from '../planning/flags';
import type { ScoutOptions } from '../scout/runScout';

function collectFiles(value: string, earlier: string[] = []): string[] {
  return [...earlier, value];
}

export function addScoutCommand(program: Command, data: DataSource): void {
  addPlanningFlags(program.command('scout'))
    .description('say where to tune at a US place')
    .argument('<place...>', 'a city, ZIP code, venue, airport, address, map link or lat,lon')
    .option('--plan', 'give each unit of the gear a frequency')
    .addOption(new Option('--model <name>', 'the estimate to rate by').choices(['worst-case', 'terrain']))
    .option('--scan <file>', 'a scan from the site; repeat it to merge several', collectFiles)
    .option('--trust-scan', 'use a scan that saw none of the strong stations')
    .action(async (words: string[], options: ScoutOptions) => {
      const { runScout } = await import('../scout/runScout');
      await runScout(data, words.join(' '), options);
    });
}
