import { useState, type ReactElement } from 'react';
import { formatRanges } from '@/core/base/format';
import type { GearItem } from '@/core/gear/gearItem';
import type { Country } from '@/core/regions/countries';
import { describeChannels } from '@/core/regions/channels';
import { overlapByBand, type BandOverlap } from '@/core/regions/overlap';
import { verdictOn } from '@/core/gear/verdict';
import { Column, Row } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme';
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
  const { status, headline, caveat } = verdictOn(item, country);
  const { block } = item;
  const remarks = [
    `Tunes ${block.extent === 'envelope' ? 'parts of ' : ''}${formatRanges(block.rangesKhz)}${block.unconfirmed ? ' (unconfirmed)' : ''}.`,
    caveat,
  ];
  return (
    <ListItem
      title={item.nickname}
      expanded={isOpen}
      testID={`overlap-${item.nickname}`}
      onPress={() => setOpen(!isOpen)}
    >
      <Row>
        <Swatch status={status} />
        <Text variant="strong">{headline}</Text>
      </Row>
      <Text variant="small" color="muted">
        {remarks.join(' ').trim()}
      </Text>
      {isOpen &&
        overlapByBand(block.rangesKhz, country).map((piece) => (
          <Piece key={piece.rangesKhz[0][0]} piece={piece} country={country} />
        ))}
    </ListItem>
  );
}
