import type { Command } from 'commander';
import { InputError } from '@/core/base/errors';
import type { DataSource } from '@/core/base/dataSource';
import { countOf } from '@/core/base/format';
import { addProfileOptions, profileFrom, readTextFile, type ProfileOptions } from '../coordinationInput';
import { print, type OutputOptions } from '../output';

const MAX_CONFLICTS_EXPLAINED = 200;

export function addCheckCommand(program: Command, _data: DataSource): void {
  const command = program
    .command('check')
    .description('list the spacing and intermodulation conflicts among frequencies')
    .argument('<list file>', 'frequencies in MHz or kHz, with or without names');
  addProfileOptions(command, 'the frequencies').action(
    async (path: string, options: ProfileOptions & OutputOptions) => {
      const { explainConflict, findConflicts } = await import('@/core/solver/conflicts');
      const { readFrequencyList } = await import('@/core/exchange/lists/frequencyList');
      const profile = await profileFrom(options);
      const frequencies = readFrequencyList(await readTextFile(path));
      if (frequencies.length === 0) {
        throw new InputError(`${path} has no frequencies. List them in MHz, such as "Lav 1 500.250".`);
      }
      const { conflicts, truncated } = findConflicts(
        frequencies.map(({ frequencyKhz }) => ({ frequencyKhz, profile })),
      );
      print(options, { conflicts, truncated, frequencies }, () => {
        const names = frequencies.map(({ name }) => name);
        const shown = conflicts
          .slice(0, MAX_CONFLICTS_EXPLAINED)
          .map((conflict) => explainConflict(conflict, names));
        const total = `${truncated ? 'More than ' : ''}${countOf(conflicts.length, 'conflict')}`;
        const among = countOf(frequencies.length, 'frequency', 'frequencies');
        const cut = shown.length < conflicts.length ? ` The first ${shown.length} are shown.` : '';
        return [...shown, `${conflicts.length === 0 ? 'No conflicts' : total} among ${among}.${cut}`].join(
          '\n',
        );
      });
    },
  );
}
