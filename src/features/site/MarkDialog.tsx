import type { ReactElement } from 'react';
import { formatDate } from '@/core/base/format';
import { INSIDE_RULE, toneOf, verdictOf } from '@/core/outlook/prospects';
import { describeFinding, type ChannelRow } from '@/core/outlook/rows';
import { Dialog } from '@/ui/Dialog';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { Verdict } from '@/ui/Verdict';
import { MarkControl } from './MarkControl';

function basisOf({ finding, permission, reason }: ChannelRow): string {
  if (permission === 'barred') return reason;
  if (!finding) return 'Estimated from FCC data';
  return describeFinding(finding) + (finding.source === 'scan' ? ` of ${formatDate(finding.foundAt)}` : '');
}

interface Props {
  venueId: string;
  row: ChannelRow;
  onClose: () => void;
}

export function MarkDialog({ venueId, row, onClose }: Props): ReactElement {
  const { channel, freqLowMHz, freqHighMHz, measurement, permission } = row;
  const lines = [basisOf(row), measurement && `Scan: ${measurement}`, permission === 'inside' && INSIDE_RULE];
  return (
    <Dialog title={`TV ${channel} · ${freqLowMHz}–${freqHighMHz} MHz`} closeLabel="Done" onClose={onClose}>
      <Column gap="xs" aria-live="polite">
        <Verdict variant="heading" text={verdictOf(row)} tone={toneOf(row)} />
        {lines.map(
          (line) =>
            line && (
              <Text key={line} variant="small" color="muted">
                {line}
              </Text>
            ),
        )}
      </Column>
      {(permission !== 'barred' || row.mark) && <MarkControl venueId={venueId} row={row} />}
    </Dialog>
  );
}
