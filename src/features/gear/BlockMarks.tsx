import type { ReactElement } from 'react';
import type { Block } from '@/core/gear/gearItem';
import { US_STANDING_TEXT, usStandingOf } from '@/core/gear/usStanding';
import { Chip } from '@/ui/Chip';
import { Row } from '@/ui/Layout';

/** What to know before trusting a block's range. */
export function BlockMarks({
  block,
  usCompliant = false,
}: {
  block: Block;
  usCompliant?: boolean;
}): ReactElement | null {
  const standing = usStandingOf({ block, usCompliant });
  if (standing === 'ordinary' && !block.unconfirmed && block.extent === 'tuning') return null;
  return (
    <Row wrap gap="xs">
      {standing !== 'ordinary' && <Chip label={`${US_STANDING_TEXT[standing].mark} in the US`} />}
      {block.extent === 'envelope' && <Chip kind="dashed" label="Outer limit" />}
      {block.unconfirmed && <Chip kind="dashed" label="Unconfirmed" />}
    </Row>
  );
}
