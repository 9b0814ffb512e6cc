import type { Command } from 'commander';
import type { DataSource } from '@/core/base/dataSource';
import { formatRanges } from '@/core/base/format';
import type { CatalogBlock } from '@/core/gear/catalogue';
import { print, table, type OutputOptions } from '../output';

function remarksOn(block: CatalogBlock): string {
  return [
    block.currentInUs && 'current in the US',
    block.extent === 'envelope' && 'outer limit',
    block.unconfirmed && 'unconfirmed',
  ]
    .filter(Boolean)
    .join(', ');
}

function bandTable(blocks: CatalogBlock[]): string {
  return table(
    ['Id', 'Band', 'Tunes', 'Kind', 'Remarks'],
    blocks.map((block) => [
      block.id,
      `${block.maker} ${block.series} ${block.blockName}`,
      formatRanges(block.rangesKhz),
      block.kind,
      remarksOn(block),
    ]),
  );
}

export function addGearCommand(program: Command, data: DataSource): void {
  program
    .command('gear')
    .description('list catalogue bands, with the ids that scout --gear takes')
    .argument('[text...]', 'a maker, series, band or frequency, such as "ulxd g50" or "500 mhz"')
    .action(async (words: string[], options: OutputOptions) => {
      const { loadCatalogue, searchCatalogue } = await import('@/core/gear/catalogue');
      const text = words.join(' ');
      const blocks = searchCatalogue(await loadCatalogue(data), text);
      print(options, blocks, () => (blocks.length > 0 ? bandTable(blocks) : `No band matches "${text}".`));
    });
}
