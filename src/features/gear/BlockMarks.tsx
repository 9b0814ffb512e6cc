import type { ReactElement } from 'react';
import { mayBeBarredInUs } from '@/core/gear/coverage';
import type { Block } from '@/core/gear/gearItem';
import { Chip } from '@/ui/Chip';
import { Row } from '@/ui/Layout';

export function fullName({ maker, series, blockName }: Block): string {
  return `${maker} ${series} ${blockName}`.trim() || 'Custom range';
}

/** What to know before trusting a block's range. */
export function BlockMarks({
  block,
  usCompliant = false,
}: {
  block: Block;
  usCompliant?: boolean;
}): ReactElement | null {
  const isBarred = mayBeBarredInUs({ block, usCompliant });
  if (!isBarred && !block.unconfirmed && block.extent === 'tuning') return null;
  return (
    <Row wrap gap="xs">
      {isBarred && <Chip label="May be barred in the US" />}
      {block.extent === 'envelope' && <Chip kind="dashed" label="Outer limit" />}
      {block.unconfirmed && <Chip kind="dashed" label="Unconfirmed" />}
    </Row>
  );
}
