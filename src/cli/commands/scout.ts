import { Option, type Command } from 'commander';
import type { DataSource } from '@/core/base/dataSource';
import type { ScoutOptions } from '../scout/runScout';

function collect(value: string, earlier: string[] = []): string[] {
  return [...earlier, value];
}

export function addScoutCommand(program: Command, data: DataSource): void {
  program
    .command('scout')
    .description('rate the TV channels at a US place, and pick the best')
    .argument('<place...>', 'a city, ZIP code, venue, airport, address, map link or lat,lon')
    .option('--gear <id[:quantity],…>', 'your gear, by the ids that "micplan gear" lists', collect)
    .addOption(new Option('--model <name>', 'the estimate to rate by').choices(['worst-case', 'terrain']))
    .option('--indoors', 'allow for the loss of a building (implies --model terrain)')
    .option('--licensed', 'you hold a Part 74 licence')
    .option('--compliant', 'gear whose band reaches the US mobile bands is a compliant version')
    .option('--scan <file>', 'a scan from the site; repeat it to merge several', collect)
    .option('--trust-scan', 'use a scan that saw none of the strong stations')
    .option('--plan', 'give each unit of the gear a frequency')
    .option('--inside-contours', 'plan what does not fit on the quietest channels inside service areas')
    .option('--pdf <file>', 'write the cheat sheet')
    .addOption(
      new Option('--paper <size>', 'the paper for --pdf').choices(['letter', 'a4']).default('letter'),
    )
    .action(async (words: string[], options: ScoutOptions) => {
      const { runScout } = await import('../scout/runScout');
      await runScout(data, words.join(' '), options);
    });
}
