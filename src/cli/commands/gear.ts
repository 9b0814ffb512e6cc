import type { Command } from 'commander';
import type { DataSource } from '@/core/base/dataSource';
import { formatRanges } from '@/core/base/format';
import type { BandMatch } from '@/core/gear/search';
import { US_STANDING_TEXT, usStandingOf, type UsStanding } from '@/core/gear/usStanding';
import { print, table, type OutputOptions } from '../output';

type ListedBand = BandMatch['band'] & Pick<BandMatch, 'model'> & { usStanding: UsStanding };

function listedBand({ band, model }: BandMatch): ListedBand {
  return { ...band, model, usStanding: usStandingOf({ block: band, usCompliant: false }) };
}

function remarksOn(band: ListedBand): string {
  return [
    band.usStanding !== 'ordinary' && US_STANDING_TEXT[band.usStanding].mark.toLowerCase(),
    band.currentInUs && 'current in the US',
    band.extent === 'envelope' && 'outer limit',
    band.unconfirmed && 'unconfirmed',
  ]
    .filter(Boolean)
    .join(', ');
}

function bandTable(bands: ListedBand[]): string {
  return table(
    ['Id', 'Band', 'Tunes', 'Kind', 'Remarks'],
    bands.map((band) => [
      band.id,
      `${band.maker} ${band.series} ${band.blockName}${band.model ? ` (${band.model})` : ''}`,
      formatRanges(band.rangesKhz),
      band.kind,
      remarksOn(band),
    ]),
  );
}

function keyToMarks(bands: ListedBand[]): string {
  return Object.entries(US_STANDING_TEXT)
    .filter(([standing]) => bands.some(({ usStanding }) => usStanding === standing))
    .map(([, { mark, line }]) => `${mark}: ${line}`)
    .join('\n');
}

export function addGearCommand(program: Command, data: DataSource): void {
  program
    .command('gear')
    .description('list catalogue bands, with the ids that scout --gear takes')
    .argument('[text...]', 'a maker, model, band or frequency, such as "ULXD1 G50" or "500 mhz"')
    .action(async (words: string[], options: OutputOptions) => {
      const { loadCatalogue } = await import('@/core/gear/catalogue');
      const { adviceOnNoMatch } = await import('@/core/gear/names');
      const { describeIgnored, searchCatalogue } = await import('@/core/gear/search');
      const text = words.join(' ');
      const matches = searchCatalogue(await loadCatalogue(data), text);
      const bands = matches.map(listedBand);
      print(options, bands, () =>
        bands.length > 0
          ? [describeIgnored(matches), bandTable(bands), keyToMarks(bands)].filter(Boolean).join('\n\n')
          : `No band matches "${text}". ${adviceOnNoMatch(text)}`,
      );
    });
}
