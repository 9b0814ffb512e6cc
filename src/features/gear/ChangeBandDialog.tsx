import type { ReactElement } from 'react';
import type { CatalogBlock } from '@/core/gear/catalogue';
import type { Block } from '@/core/gear/gearItem';
import { Dialog } from '@/ui/Dialog';
import { useCatalogue } from '@/state/useCatalogue';
import { BandSearch } from './BandSearch';
import { CataloguePending } from './CataloguePending';
import { SeriesBands } from './SeriesBands';

interface Props {
  block: Block;
  onPick: (band: CatalogBlock) => void;
  onClose: () => void;
}

/** The other bands of an item's series, under a search of the whole catalogue. */
export function ChangeBandDialog({ block: { maker, series }, onPick, onClose }: Props): ReactElement {
  const catalogue = useCatalogue().data;
  const siblings = catalogue?.filter((band) => band.maker === maker && band.series === series) ?? [];
  return (
    <Dialog title="Change band" onClose={onClose}>
      {catalogue ? (
        <BandSearch
          bands={catalogue}
          label="Search all makers"
          maker={maker}
          onPick={({ band }) => onPick(band)}
        >
          {siblings.length > 0 && <SeriesBands series={series} bands={siblings} onPick={onPick} />}
        </BandSearch>
      ) : (
        <CataloguePending />
      )}
    </Dialog>
  );
}
