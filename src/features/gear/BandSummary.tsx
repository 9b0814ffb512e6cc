import type { ReactElement, ReactNode } from 'react';
import { formatRanges } from '@/core/base/format';
import { fullName } from '@/core/gear/coverage';
import type { Block } from '@/core/gear/gearItem';
import { Chip } from '@/ui/Chip';
import { Column, Panel, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { useCatalogue } from '@/state/useCatalogue';

interface Props {
  block: Block;
  catalogBlockId: string | null;
  children: ReactNode;
}

/** The band that an item tunes, and how far its range can be trusted. */
export function BandSummary({ block, catalogBlockId, children }: Props): ReactElement {
  const listed = useCatalogue().data?.find(({ id }) => id === catalogBlockId);
  const isCorrected = listed && String(listed.rangesKhz) !== String(block.rangesKhz);
  const remarks = [
    isCorrected ? `Your own range. The catalogue lists ${formatRanges(listed.rangesKhz)}.` : listed?.note,
    block.extent === 'envelope' && 'Correct it if yours tunes less.',
    block.unconfirmed && 'Check this range against the label on your unit.',
  ].filter(Boolean);
  return (
    <Panel>
      <Column gap="xs">
        <Text variant="strong">{fullName(block)}</Text>
        <Row wrap>
          <Text variant="title">{formatRanges(block.rangesKhz)}</Text>
          {block.unconfirmed && <Chip kind="dashed" label="Unconfirmed" />}
        </Row>
        {remarks.length > 0 && (
          <Text variant="small" color="muted">
            {remarks.join(' ')}
          </Text>
        )}
      </Column>
      <Column gap="none">{children}</Column>
    </Panel>
  );
}
