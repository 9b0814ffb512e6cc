import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { gearItemFrom, unusedNickname, type CatalogBlock } from '@/core/gear/catalogue';
import { blockLabel } from '@/core/gear/coverage';
import { gearItemSchema } from '@/core/gear/gearItem';
import { customGearDraft } from '@/core/gear/typedGear';
import { Screen } from '@/ui/Screen';
import { newIdentity } from '@/state/identity';
import { useGear } from '@/state/useGear';
import { BandPicker, CUSTOM_BAND } from './BandPicker';
import { CataloguePending } from './CataloguePending';
import { GearForm } from './GearForm';
import { useCatalogue } from '@/state/useCatalogue';

function NewItemForm({ band }: { band?: CatalogBlock }): ReactElement {
  const navigation = useNavigation();
  const kind = gearItemSchema.shape.kind.safeParse(useLocalSearchParams().kind).data;
  const taken = useGear().items.map((item) => item.nickname);
  const [draft] = useState(() => {
    const fields = {
      ...newIdentity(),
      nickname: unusedNickname(band ? blockLabel(band) : 'My wireless', taken),
    };
    return band ? gearItemFrom(band, { ...fields, kind }) : customGearDraft(fields);
  });

  /** Closes every step, back to wherever the user came from. */
  function finish(): void {
    const routes = navigation.getState()?.routes ?? [];
    const steps = routes.filter((route) => route.name === 'gear/new').length;
    if (steps < routes.length) return router.dismiss(steps);
    if (steps > 1) router.dismissAll();
    router.replace('/gear');
  }

  return <GearForm isNew item={draft} onDone={finish} />;
}

/** Each step is its own entry in the stack, so the system's Back goes back one step. */
export function AddGearScreen(): ReactElement {
  const { maker, band: bandId } = useLocalSearchParams<{ maker?: string; band?: string }>();
  const catalogue = useCatalogue().data;
  const band = catalogue?.find(({ id }) => id === bandId);
  if (band || bandId === CUSTOM_BAND) return <NewItemForm band={band} />;
  const knownMaker = catalogue?.find((block) => block.maker === maker)?.maker;
  return (
    <Screen title={knownMaker ?? 'Add gear'} back="/gear">
      {catalogue ? <BandPicker catalogue={catalogue} maker={knownMaker} /> : <CataloguePending />}
    </Screen>
  );
}
