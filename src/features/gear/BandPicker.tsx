import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { countOf, formatRanges } from '@/core/base/format';
import { searchCatalogue, type CatalogBlock } from '@/core/gear/catalogue';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Section } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { EmptyState } from '@/ui/States';
import { Text } from '@/ui/Text';
import { BlockMarks, fullName } from './BlockMarks';
import { SeriesBands } from './SeriesBands';

export const CUSTOM_BAND = 'custom';
const MAX_RESULTS = 30;
const MAX_SEARCH_LENGTH = 80;

function openStep(params: { maker: string } | { band: string }): void {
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

function Results({ found }: { found: CatalogBlock[] }): ReactElement {
  if (found.length === 0) {
    const message =
      'Try the band code or a frequency in MHz, or enter the range that is printed on the unit.';
    return <EmptyState icon="search" title="No band matches" message={message} />;
  }
  const title =
    found.length > MAX_RESULTS
      ? `First ${MAX_RESULTS} of ${found.length} bands`
      : countOf(found.length, 'band');
  return (
    <Section title={title} gap="none">
      {found.slice(0, MAX_RESULTS).map((band) => (
        <ListItem
          key={band.id}
          title={fullName(band)}
          detail={`${formatRanges(band.rangesKhz)}${band.currentInUs ? ' · current in the US' : ''}`}
          onPress={() => openStep({ band: band.id })}
        >
          <BlockMarks block={band} />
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
  const [text, setText] = useState('');
  const blocks = maker ? catalogue.filter((block) => block.maker === maker) : catalogue;

  function choices(): ReactElement | ReactElement[] {
    if (text.trim() !== '') return <Results found={searchCatalogue(blocks, text)} />;
    if (!maker) return <Makers blocks={blocks} />;
    return groupBy(blocks, 'series').map(([series, bands]) => (
      <SeriesBands key={series} series={series} bands={bands} onPick={({ id }) => openStep({ band: id })} />
    ));
  }

  return (
    <>
      <Field
        label={maker ? `Search ${maker}` : 'Search all makers'}
        icon="search"
        placeholder={maker ? 'Series, band or MHz' : 'G50, block 21 or 540 MHz'}
        value={text}
        onChangeText={setText}
        maxLength={MAX_SEARCH_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        clearButtonMode="while-editing"
      />
      {choices()}
      <Button icon="edit" label="Enter a custom range" onPress={() => openStep({ band: CUSTOM_BAND })} />
    </>
  );
}
