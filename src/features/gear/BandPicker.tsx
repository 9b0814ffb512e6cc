import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { CatalogBlock } from '@/core/gear/catalogue';
import type { GearItem } from '@/core/gear/gearItem';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Text } from '@/ui/Text';
import { BandSearch } from './BandSearch';
import { SeriesBands } from './SeriesBands';

export const CUSTOM_BAND = 'custom';

function openStep(params: { maker: string } | { band: string; kind?: GearItem['kind'] }): void {
  // Every step has the same path, so it takes a push. An id for each step keeps a double tap from opening it twice.
  router.push(
    { pathname: '/gear/new', params },
    { dangerouslySingular: (_, step) => `${step.maker} ${step.band}` },
  );
}

function groupBy(blocks: CatalogBlock[], field: 'maker' | 'series'): [string, CatalogBlock[]][] {
  const names = [...new Set(blocks.map((block) => block[field]))];
  return names.map((name) => [name, blocks.filter((block) => block[field] === name)]);
}

function Makers({ blocks }: { blocks: CatalogBlock[] }): ReactElement {
  return (
    <Section title="Makers" gap="none">
      {groupBy(blocks, 'maker').map(([maker, bands]) => (
        <ListItem key={maker} title={maker} onPress={() => openStep({ maker })}>
          <Text variant="small" color="muted" numberOfLines={1}>
            {[...new Set(bands.map((band) => band.series))].join(' · ')}
          </Text>
        </ListItem>
      ))}
    </Section>
  );
}

/** The makers, or one maker's series and bands, under a search of the same. */
export function BandPicker({
  catalogue,
  maker,
}: {
  catalogue: CatalogBlock[];
  maker?: string;
}): ReactElement {
  const blocks = maker ? catalogue.filter((block) => block.maker === maker) : catalogue;

  return (
    <>
      <BandSearch
        bands={blocks}
        label={maker ? `Search ${maker}` : 'Search all makers'}
        maker={maker}
        onPick={({ band, kind }) => openStep({ band: band.id, kind })}
      >
        {maker ? (
          groupBy(blocks, 'series').map(([series, bands]) => (
            <SeriesBands
              key={series}
              series={series}
              bands={bands}
              onPick={({ id }) => openStep({ band: id })}
            />
          ))
        ) : (
          <Makers blocks={blocks} />
        )}
      </BandSearch>
      <Button icon="edit" label="Enter a custom range" onPress={() => openStep({ band: CUSTOM_BAND })} />
    </>
  );
}
