import type { Command } from 'commander';
import { InputError } from '@/core/base/errors';
import type { DataSource } from '@/core/base/dataSource';
import { countOf, formatFrequency } from '@/core/base/format';
import type { FrequencyEntry, FrequencyFile } from '@/core/exchange/lists/frequencyFile';
import type { CheckResult, Conflict, explainConflict } from '@/core/solver/conflicts';
import { addProfileOptions, profileFrom, type ProfileOptions } from '../coordinationInput';
import { print, type OutputOptions } from '../output';
import { readInput } from '../readInput';

const MAX_CONFLICTS_EXPLAINED = 200;
const MAX_FIGURES_FOR_A_REASON = 12;

/** The warnings, and a line for each reason that figures were passed over. */
function describeOmissions({ passedOver, warnings }: FrequencyFile): string[] {
  const lines = [...new Set(passedOver.map(({ reason }) => reason))].map((reason) => {
    const figures = passedOver.filter((figure) => figure.reason === reason);
    const shown = figures
      .slice(0, MAX_FIGURES_FOR_A_REASON)
      .map(({ frequencyKhz }) => formatFrequency(frequencyKhz));
    const rest = figures.length > shown.length ? ` and ${figures.length - shown.length} more` : '';
    const where = figures.every(({ line }) => line === figures[0].line) ? ` in "${figures[0].line}"` : '';
    return `Passed over ${shown.join(', ')}${rest}${where}. ${reason}.`;
  });
  return [...lines, ...warnings];
}

function summarise({ conflicts, truncated }: CheckResult, entries: FrequencyEntry[]): string {
  const total = conflicts.length === 0 ? 'No conflicts' : countOf(conflicts.length, 'conflict');
  const backups = entries.filter(({ backup }) => backup).length;
  const zones = new Set(entries.map(({ zone }) => zone)).size;
  return [
    truncated && 'More than ',
    `${total} among ${countOf(entries.length, 'frequency', 'frequencies')}`,
    zones > 1 && ` in ${zones} zones`,
    backups > 0 && `, counting ${countOf(backups, 'backup')}`,
    '.',
    conflicts.length > MAX_CONFLICTS_EXPLAINED && ` The first ${MAX_CONFLICTS_EXPLAINED} are shown.`,
  ]
    .filter(Boolean)
    .join('');
}

/** Conflicts among units on air come first, since a backup is only switched on when needed. */
function describe(result: CheckResult, file: FrequencyFile, explain: typeof explainConflict): string {
  const { entries, format } = file;
  const names = entries.map(({ name, backup }) => (backup ? `${name ?? 'A'} backup` : name));
  const needsBackup = ({ victimIndex, sourceIndexes }: Conflict): boolean =>
    [victimIndex, ...sourceIndexes].some((index) => entries[index].backup);
  const onAir = result.conflicts.filter((conflict) => !needsBackup(conflict));
  const shown = [...onAir, ...result.conflicts.filter(needsBackup)].slice(0, MAX_CONFLICTS_EXPLAINED);
  const outdoesWorkbench =
    format.startsWith('Wireless Workbench') && shown.some(({ kind }) => kind !== 'spacing');
  return [
    ...shown.map((conflict) => explain(conflict, names)),
    ...describeOmissions(file),
    summarise(result, entries),
    !result.truncated &&
      onAir.length < result.conflicts.length &&
      `Without the backups: ${countOf(onAir.length, 'conflict')}.`,
    outdoesWorkbench &&
      'Workbench may count fewer, as it allows for more kinds of receiver filter than we do.',
  ]
    .filter(Boolean)
    .join('\n');
}

async function readList(path: string, data: DataSource): Promise<FrequencyFile> {
  const { checkFrequencyFileSize } = await import('@/core/exchange/lists/limits');
  const { readFrequencyFile } = await import('@/core/exchange/lists/readFrequencyFile');
  const { bytes, name } = await readInput(path, checkFrequencyFileSize);
  const file = await readFrequencyFile(bytes, name);
  if (file.entries.length === 0) {
    const advice = `${name} has no frequencies. List them in MHz, such as "Lav 1 500.250".`;
    throw new InputError([advice, ...describeOmissions(file)].join('\n'));
  }
  if (file.entries.every(({ gear, profile }) => profile || !gear)) return file;
  const { withGearProfiles } = await import('@/core/exchange/lists/gearProfiles');
  const { loadCatalogue } = await import('@/core/gear/catalogue');
  return { ...file, entries: withGearProfiles(file, await loadCatalogue(data)) };
}

export function addCheckCommand(program: Command, data: DataSource): void {
  const command = program
    .command('check')
    .description('list the spacing and intermodulation conflicts among frequencies')
    .argument(
      '<list file>',
      'text, a table, or a Workbench, WSM, IAS or SoundBase file; - for standard input',
    );
  addProfileOptions(command, 'the frequencies', 'the file’s own, or else mic').action(
    async (path: string, options: ProfileOptions & OutputOptions) => {
      const { explainConflict, findConflicts } = await import('@/core/solver/conflicts');
      const file = await readList(path, data);
      const { entries, ...about } = file;
      const carriers = await Promise.all(
        entries.map(async (entry) => ({ ...entry, profile: await profileFrom(options, entry.profile) })),
      );
      const result = findConflicts(carriers, { apart: file.apart });
      const frequencies = entries.map(({ name, frequencyKhz, zone, backup }) => ({
        name,
        frequencyKhz,
        zone,
        ...(backup && { backup }),
      }));
      print(options, { ...result, frequencies, ...about }, () => describe(result, file, explainConflict));
    },
  );
}
