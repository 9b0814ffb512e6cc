import { useState, type ReactElement } from 'react';
import { withDistancesIn } from '@/core/base/distancesInText';
import { formatRanges } from '@/core/base/format';
import { rangesKhzOf, type RuleBand, type RuleStatus } from '@/core/regions/regionRules';
import { Chip } from '@/ui/Chip';
import { Section } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Text } from '@/ui/Text';
import { useSettings } from '@/state/useSettings';
import { RowHeading } from './RowHeading';
import { Swatch } from './statuses';

const TITLES: Record<RuleStatus, string> = {
  permitted: 'Permitted ranges',
  licensed: 'Ranges that need a licence',
  restricted: 'Restricted ranges',
};

function BandRow({ band }: { band: RuleBand }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const { units } = useSettings();
  return (
    <ListItem expanded={isOpen} onPress={() => setOpen(!isOpen)}>
      <RowHeading title={formatRanges(rangesKhzOf(band))} detail={band.name}>
        {band.unconfirmed && <Chip kind="dashed" label="Unconfirmed" />}
      </RowHeading>
      {band.condition && <Text variant="small">{band.condition}</Text>}
      {isOpen && (
        <>
          {band.power && <Text variant="small">{`Power: ${band.power}`}</Text>}
          <Text variant="small">{withDistancesIn(band.note, units)}</Text>
          <Text variant="label" color="muted">
            {band.citation}
          </Text>
        </>
      )}
    </ListItem>
  );
}

export function BandList({ status, bands }: { status: RuleStatus; bands: RuleBand[] }): ReactElement {
  return (
    <Section title={TITLES[status]} aside={<Swatch status={status} />} gap="none">
      {bands
        .filter((band) => band.status === status)
        .map((band) => (
          <BandRow key={band.name} band={band} />
        ))}
    </Section>
  );
}
