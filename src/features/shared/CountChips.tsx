import type { ReactElement } from 'react';
import { RATINGS } from '@/core/advisory/advisory';
import type { RatingCounts } from '@/core/outlook/outlook';
import { RatingChip } from '@/ui/Chip';
import { Row } from '@/ui/Layout';

export function CountChips({ counts }: { counts: RatingCounts }): ReactElement {
  return (
    <Row wrap gap="xs">
      {RATINGS.map((rating) => (
        <RatingChip key={rating} rating={rating} label={`${counts[rating]} ${rating}`} />
      ))}
    </Row>
  );
}
