import { useState, type ReactElement } from 'react';
import { formatRanges } from '@/core/base/format';
import type { GearItem } from '@/core/gear/gearItem';
import type { Country } from '@/core/regions/countries';
import { describeChannels } from '@/core/regions/channels';
import { overlapByBand, type BandOverlap } from '@/core/regions/overlap';
import { termsFor } from '@/core/regions/regionRules';
import { verdictOn } from '@/core/gear/verdict';
import { Column, Row } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme';
import { useSettings } from '@/state/useSettings';
import { RowHeading } from './RowHeading';
import { STATUS_NAMES, Swatch } from './statuses';

function Piece({
  piece: { rangesKhz, rule },
  country,
}: {
  piece: BandOverlap;
  country: Country;
}): ReactElement {
  const channels = rule && rule.status !== 'restricted' ? describeChannels(rangesKhz, country) : '';
  const terms = rule
    ? [`${STATUS_NAMES[rule.status]}${rule.unconfirmed ? ' (unconfirmed)' : ''}`, rule.power ?? rule.name]
    : ['Not listed for microphones'];
  return (
    <Column gap="none" style={{ marginTop: SPACE.sm }}>
      <Text variant="label">{[formatRanges(rangesKhz), channels].filter(Boolean).join(', ')}</Text>
      <Text variant="small" color="muted">
        {terms.join(' · ')}
      </Text>
    </Column>
  );
}

/** One item's answer in a country, which opens to show each band that it crosses. */
export function GearOverlap({ item, country }: { item: GearItem; country: Country }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const { licensed } = useSettings();
  const { status, headline, conditions } = verdictOn(item, country, licensed);
  const { block } = item;
  // Barred gear may cross open bands, which must not read as permission.
  const canOpen = status === 'permitted' || status === 'licensed';
  const tunes = `${block.extent === 'envelope' ? 'Parts of ' : ''}${formatRanges(block.rangesKhz)}`;
  return (
    <ListItem
      expanded={canOpen ? isOpen : undefined}
      testID={`overlap-${item.nickname}`}
      onPress={canOpen ? () => setOpen(!isOpen) : undefined}
    >
      <RowHeading title={item.nickname} detail={block.unconfirmed ? `${tunes} (unconfirmed)` : tunes} />
      <Row>
        {status && <Swatch status={status} />}
        <Text grow variant="strong">
          {headline}
        </Text>
      </Row>
      {conditions.map((condition) => (
        <Text key={condition} variant="small">
          {condition}
        </Text>
      ))}
      {isOpen &&
        overlapByBand(block.rangesKhz, country).map((piece) => (
          <Piece
            key={piece.rangesKhz[0][0]}
            piece={{ ...piece, rule: piece.rule && termsFor(piece.rule, licensed) }}
            country={country}
          />
        ))}
    </ListItem>
  );
}
