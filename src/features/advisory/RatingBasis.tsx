import type { ReactElement } from 'react';
import type { Outlook } from '@/core/outlook/outlook';
import { useChangeSettings } from '@/state/useSettings';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';

/** Says what the list's ratings come from, and switches between the two estimates. Reach does not depend on it. */
export function RatingBasis({ outlook: { basis, viewpoint } }: { outlook: Outlook }): ReactElement {
  const changeSettings = useChangeSettings();
  return (
    <Row>
      <Column grow gap="none">
        <Text variant="overline" color="muted" level={2}>{`Rated by ${basis}`}</Text>
        <Text variant="label" color="muted">
          {viewpoint.model === 'terrain'
            ? 'A rule on signal level alone.'
            : 'Unlike reach, it ignores hills and walls.'}
        </Text>
      </Column>
      <Toggle
        label="Terrain"
        value={viewpoint.model === 'terrain'}
        onChange={(on) => changeSettings({ model: on ? 'terrain' : 'worstCase' })}
      />
    </Row>
  );
}
