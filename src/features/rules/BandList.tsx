import { useState, type ReactElement } from 'react';
import { formatRanges } from '@/core/base/format';
import type { RuleBand, RuleStatus } from '@/core/regions/regionRules';
import { toKhz } from '@/core/base/ranges';
import { Chip } from '@/ui/Chip';
import { Row, Section } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Text } from '@/ui/Text';
import { Swatch } from './statuses';

const TITLES: Record<RuleStatus, string> = {
  permitted: 'Permitted ranges',
  licensed: 'Ranges that need a licence',
  restricted: 'Restricted ranges',
};

function BandRow({ band }: { band: RuleBand }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const ranges = formatRanges(band.rangesMHz.map(([low, high]) => [toKhz(low), toKhz(high)]));
  return (
    <ListItem title={ranges} detail={band.name} expanded={isOpen} onPress={() => setOpen(!isOpen)}>
      {band.power && (
        <Text variant="small">
          {band.licensedPower ? `${band.power}, or ${band.licensedPower} with a Part 74 licence` : band.power}
        </Text>
      )}
      {(band.needsCoordination || band.unconfirmed) && (
        <Row wrap gap="xs">
          {band.needsCoordination && <Chip label="Arrange beforehand" />}
          {band.unconfirmed && <Chip kind="dashed" label="Unconfirmed" />}
        </Row>
      )}
      {isOpen && (
        <>
          <Text variant="small">{band.note}</Text>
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
