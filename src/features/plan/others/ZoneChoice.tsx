import type { ReactElement } from 'react';
import { ANOTHER_ZONE } from '@/core/exchange/takeIn/asOthers';
import { Column } from '@/ui/Layout';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';
import { NO_ZONE } from '../../lists/ListPreview';

interface Props {
  zones: string[];
  ourZones: string[];
  /** Undefined until the user has said. */
  theirs: string | null | undefined;
  ours: string;
  onTheirs: (zone: string | null) => void;
  onOurs: (zone: string) => void;
}

const optionOf = (zone: string): { value: string; label: string } => ({
  value: zone,
  label: zone || NO_ZONE,
});

/** Asks which of a list's zones, if any, our units share. */
export function ZoneChoice({ zones, ourZones, theirs, ours, onTheirs, onOurs }: Props): ReactElement {
  const hasZones = zones.length > 1;
  const question = hasZones ? 'Which of its zones are your units in?' : 'Where are they?';
  const options: { value: string | null; label: string }[] = hasZones
    ? [...zones.map(optionOf), { value: null, label: 'None of them' }]
    : [
        { value: zones[0] ?? '', label: 'Beside us' },
        { value: null, label: ANOTHER_ZONE },
      ];
  return (
    <Column gap="xs">
      <Text variant="label" color="muted">
        {question}
      </Text>
      <Segmented
        label={question}
        options={options}
        value={theirs}
        onChange={(zone) => onTheirs(zone ?? null)}
      />
      {ourZones.length > 1 && typeof theirs === 'string' && (
        <>
          <Text variant="label" color="muted">
            In which zone of yours?
          </Text>
          <Segmented label="Your zone" options={ourZones.map(optionOf)} value={ours} onChange={onOurs} />
        </>
      )}
      {theirs !== undefined && (
        <Text variant="small" color="muted">
          {theirs === null
            ? 'Another room or stage: your units keep off their frequencies.'
            : 'The same room or set: your units also keep off what they mix into.'}
        </Text>
      )}
    </Column>
  );
}
