import { useState, type ReactElement } from 'react';
import { formatDateTime } from '@/core/base/format';
import type { Entry } from '@/core/exchange/backup/settle';
import type { Choice } from '@/core/exchange/backup/standing';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';
import { DIFFERENCES, KIND_NAMES } from './wording';

const FIRST_ROWS = 2;
const MORE_ROWS = 20;

const CHOICES = [
  { value: 'mine', label: 'Keep mine' },
  { value: 'both', label: 'Keep both' },
  { value: 'theirs', label: 'Replace' },
] as const;

interface Props {
  entries: Entry[];
  neededIds: string[];
  onChoose(entries: Entry[], choice: Choice): void;
}

function datesOf({ editedAt, oursEditedAt }: Entry): string {
  const theirs = `File ${formatDateTime(editedAt)}`;
  return oursEditedAt ? `Yours ${formatDateTime(oursEditedAt)} · ${theirs}` : theirs;
}

/** The records of which the device has another version, each with what to do. */
export function Differences({ entries, neededIds, onChoose }: Props): ReactElement {
  const [shown, setShown] = useState(FIRST_ROWS);
  const [{ choice: first }] = entries;
  return (
    <Section title="Different from yours" gap="none">
      {entries.length > FIRST_ROWS && (
        <ListItem title={`All ${entries.length}`}>
          <Segmented<Choice | null>
            label="All that differ"
            options={CHOICES}
            value={entries.every(({ choice }) => choice === first) ? first : null}
            onChange={(choice) => choice && onChoose(entries, choice)}
          />
        </ListItem>
      )}
      {entries.slice(0, shown).map((entry) => {
        const title = `${KIND_NAMES[entry.kind]}: ${entry.name}`;
        return (
          <ListItem key={entry.id} title={title} detail={datesOf(entry)}>
            <Text variant="small">
              {neededIds.includes(entry.id)
                ? 'A plan that you are importing needs the file’s version.'
                : DIFFERENCES[entry.standing]}
            </Text>
            <Segmented
              label={title}
              options={CHOICES}
              value={entry.choice}
              onChange={(choice) => onChoose([entry], choice)}
            />
          </ListItem>
        );
      })}
      {entries.length > shown && (
        <Button
          kind="plain"
          label={`Show ${Math.min(MORE_ROWS, entries.length - shown)} more`}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </Section>
  );
}
