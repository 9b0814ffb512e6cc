import type { ReactElement, ReactNode } from 'react';
import { ESTIMATE_NAMES } from '@/core/advisory/advisory';
import { Column, Row } from '@/ui/Layout';
import { Segmented } from '@/ui/Segmented';
import { SPACE } from '@/ui/theme';
import { Toggle } from '@/ui/Toggle';
import { useChangeSettings, useSettings } from '@/state/useSettings';

const MODELS = (['worstCase', 'terrain'] as const).map((value) => ({ value, label: ESTIMATE_NAMES[value] }));

/** Chooses the estimate that the whole app shows. `children` are further switches for the same line. */
export function EstimateControl({ children }: { children?: ReactNode }): ReactElement {
  const { model, indoors } = useSettings();
  const change = useChangeSettings();
  return (
    <Column gap="xs">
      <Segmented
        label="Estimate"
        options={MODELS}
        value={model}
        onChange={(value) => change({ model: value })}
      />
      <Row wrap gap="none" style={{ columnGap: SPACE.xl }}>
        {children}
        {model === 'terrain' && (
          <Toggle label="Indoors" value={indoors} onChange={(value) => change({ indoors: value })} />
        )}
      </Row>
    </Column>
  );
}
