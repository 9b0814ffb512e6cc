import { Option, type Command } from 'commander';
import type { DataSource } from '@/core/base/dataSource';
import type { Country } from '@/core/regions/countries';
import { print, table, type OutputOptions } from '../output';

const COUNTRY_CODES: Country[] = ['US', 'CA', 'UK', 'MX'];

export function addPlacesCommand(program: Command, data: DataSource): void {
  program
    .command('places')
    .description('find a city, ZIP code, venue, airport, address, coordinates or map link')
    .argument('<text...>', 'what to look for')
    .addOption(
      new Option('--country <code>', 'the country to rank first').choices(COUNTRY_CODES).default('US'),
    )
    .action(async (words: string[], options: OutputOptions & { country: Country }) => {
      const { gazetteerGeocoder } = await import('@/core/places/gazetteerGeocoder');
      const places = await gazetteerGeocoder(data).search(words.join(' '), options.country);
      print(options, places, () => {
        const rows = places.map(({ label, kind, lat, lon }) => [label, kind, lat.toFixed(4), lon.toFixed(4)]);
        const notes = new Set(places.flatMap(({ note }) => note ?? []));
        return [table(['Place', 'Kind', 'Latitude', 'Longitude'], rows), ...notes].join('\n');
      });
    });
}
