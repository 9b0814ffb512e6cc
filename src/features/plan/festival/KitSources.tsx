// The two ways in which an act's gear comes in: a search of the catalogue, or their list.
import type { ReactElement } from 'react';
import { countOf } from '@/core/base/format';
import { asKits } from '@/core/exchange/takeIn/asKits';
import { gearItemFrom, type CatalogBlock } from '@/core/gear/catalogue';
import { fullName } from '@/core/gear/coverage';
import type { GearItem } from '@/core/gear/gearItem';
import { adopt, type TypedKit } from '@/core/plan/festival/typedKits';
import { useFileDrop } from '@/services/fileDrop';
import { newIdentity } from '@/state/identity';
import { useCatalogue } from '@/state/useCatalogue';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Section } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Text } from '@/ui/Text';
import { BandSearch } from '../../gear/BandSearch';
import { CataloguePending } from '../../gear/CataloguePending';
import type { ListEntry } from '../../lists/list';
import { ListPreview } from '../../lists/ListPreview';
import { ListSource } from '../../lists/ListSource';
import type { ListReader } from '../../lists/useListReader';

interface Props {
  kits: TypedKit[];
  onDone: (kits: TypedKit[]) => void;
}

interface SearchProps extends Props {
  /** The kit whose band is being chosen, if it isn't a new one. */
  stray?: TypedKit;
  /** Offered before anything is typed, as acts tend to bring the same. */
  known: readonly GearItem[];
}

export function KitSearch({ kits, stray, known, onDone }: SearchProps): ReactElement {
  const catalogue = useCatalogue().data;
  const usual =
    catalogue?.filter(({ id }) => known.some(({ catalogBlockId }) => catalogBlockId === id)) ?? [];

  function pick(band: CatalogBlock, kind?: GearItem['kind']): void {
    const item = gearItemFrom(band, {
      ...newIdentity(),
      kind: band.kind === 'both' ? (stray?.item.kind ?? kind) : kind,
    });
    if (!stray) return onDone([...kits, { item, arrivals: {} }]);
    const { kit, stray: left } = adopt({ item, arrivals: {} }, stray);
    onDone(kits.flatMap((each) => (each.item.id !== stray.item.id ? each : left ? [kit, left] : kit)));
  }

  return (
    <Dialog tall title="Their gear" onClose={() => onDone(kits)}>
      {catalogue ? (
        <BandSearch bands={catalogue} label="Search all makers" onPick={({ band, kind }) => pick(band, kind)}>
          {usual.length > 0 && (
            <Section title="Already in this plan" gap="none">
              {usual.map((band) => (
                <ListItem key={band.id} title={fullName(band)} onPress={() => pick(band)} />
              ))}
            </Section>
          )}
        </BandSearch>
      ) : (
        <CataloguePending />
      )}
    </Dialog>
  );
}

export function KitList({ kits, reader, onDone }: Props & { reader: ListReader }): ReactElement {
  const { preview } = reader;
  useFileDrop(reader.read);
  if (!preview) return <ListSource title="Their list" reader={reader} onClose={() => onDone(kits)} />;
  const { list, switched } = preview;
  const isOn = (entry: ListEntry): boolean => switched.get(entry) ?? !(entry.passedOver || entry.backup);
  const used = list.entries.filter(isOn);

  function take(): void {
    onDone(asKits(used, kits, list.catalogue, newIdentity));
    reader.finish();
  }

  const footer = (
    <Button
      grow
      kind="primary"
      label={`Use ${countOf(used.length, 'frequency', 'frequencies')}`}
      disabled={used.length === 0}
      onPress={take}
    />
  );
  return (
    <ListPreview {...preview} isOn={isOn} footer={footer}>
      <Text variant="small" color="muted">
        Each becomes a unit of the act’s.
      </Text>
    </ListPreview>
  );
}
