import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { description, version } from '../../package.json';
import { addCheckCommand } from './commands/check';
import { addGearCommand } from './commands/gear';
import { addPlacesCommand } from './commands/places';
import { addPlanCommand } from './commands/plan';
import { addScanCommand } from './commands/scan';
import { addScoutCommand } from './commands/scout';
import { addTourCommand } from './commands/tour';
import { diskData } from './diskData';

const data = diskData(fileURLToPath(new URL('../../public/data', import.meta.url)));
const program = new Command('micplan').description(description).version(version);

addScoutCommand(program, data);
addTourCommand(program, data);
addPlacesCommand(program, data);
addGearCommand(program, data);
addPlanCommand(program, data);
addCheckCommand(program, data);
addScanCommand(program, data);
for (const command of program.commands) {
  // Commander would take the next flag for an option's value.
  for (const option of command.options.filter(({ required }) => required)) {
    command.on(`option:${option.name()}`, (value: string) => {
      if (value.startsWith('--'))
        command.error(
          `micplan: ${option.flags} is missing its ${/<file/.test(option.flags) ? 'file name' : 'value'}.`,
        );
    });
  }
  command.option('--json', 'print one JSON value');
}

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => process.exit(error.code === 'EPIPE' ? 0 : 1));

// Coordinates south of the equator start with a minus sign, which would read as an option.
const args = process.argv.map((arg) => (/^-\d.*[,°]/.test(arg) ? ` ${arg}` : arg));

program.parseAsync(args).catch((error: Error) => {
  process.stderr.write(`micplan: ${error.message}\n`);
  process.exitCode = 1;
});
