import { Option, type Command } from 'commander';
import type { Surroundings } from '@/core/advisory/venue';
import type { Paper } from '@/core/sheet/page';
import type { OutputOptions } from '../output';

/** What every command that plans for real gear at real places takes. */
export interface PlanningFlags extends OutputOptions {
  gear?: string;
  surroundings?: Surroundings;
  indoors?: boolean;
  licensed?: boolean;
  compliant?: boolean;
  insideContours?: boolean;
  spacing?: 'standard' | 'tight';
  pdf?: string;
  paper: Paper;
}

export function addPlanningFlags(command: Command): Command {
  return command
    .option('--gear <id[:quantity],…>', 'your gear, by the ids that "micplan gear" lists')
    .addOption(
      new Option('--surroundings <kind>', 'where the receivers stand (default: open)').choices([
        'open',
        'street',
        'indoors',
      ]),
    )
    .option('--indoors', 'the same as --surroundings indoors, and rates by Terrain')
    .option('--licensed', 'you hold a Part 74 licence')
    .option('--compliant', 'gear whose band reaches the US mobile bands is a compliant version')
    .addOption(
      new Option('--spacing <kind>', 'how close units may sit (default: standard)').choices([
        'standard',
        'tight',
      ]),
    )
    .option('--inside-contours', 'plan what does not fit on the quietest channels inside service areas')
    .option('--pdf <file>', 'write the sheet')
    .addOption(
      new Option('--paper <size>', 'the paper for --pdf').choices(['letter', 'a4']).default('letter'),
    );
}
