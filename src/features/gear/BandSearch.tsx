import { useState, type ReactElement, type ReactNode } from 'react';
import { countOf, formatRanges } from '@/core/base/format';
import type { CatalogBlock } from '@/core/gear/catalogue';
import { fullName } from '@/core/gear/coverage';
import { adviceOnNoMatch, whereBandIsPrinted } from '@/core/gear/names';
import { describeIgnored, MAX_SEARCH_LENGTH, searchCatalogue, type BandMatch } from '@/core/gear/search';
import { Chip } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Column, Row, Section } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { EmptyState } from '@/ui/States';
import { Text } from '@/ui/Text';
import { BlockMarks } from './BlockMarks';

const MAX_RESULTS = 30;

interface Props {
  bands: CatalogBlock[];
  label: string;
  /** Whose labels to describe until a search finds another maker's bands. */
  maker?: string;
  onPick: (match: BandMatch) => void;
  /** Shown while nothing is typed. */
  children: ReactNode;
}

function Results({ found, onPick }: { found: BandMatch[] } & Pick<Props, 'onPick'>): ReactElement {
  const title =
    found.length > MAX_RESULTS
      ? `First ${MAX_RESULTS} of ${found.length} bands`
      : countOf(found.length, 'band');
  return (
    <Section title={[title, describeIgnored(found)].filter(Boolean).join(' · ')} gap="none">
      {found.slice(0, MAX_RESULTS).map((match) => (
        <ListItem key={match.band.id} title={fullName(match.band)} onPress={() => onPick(match)}>
          <Row wrap>
            {match.model && <Chip kind="accent" label={match.model} />}
            <Text variant="small">{formatRanges(match.band.rangesKhz)}</Text>
            {!match.band.currentInUs && (
              <Text variant="small" color="muted">
                older or export
              </Text>
            )}
          </Row>
          <BlockMarks block={match.band} />
        </ListItem>
      ))}
    </Section>
  );
}

/** A search of the catalogue, over other ways to choose a band. */
export function BandSearch({ bands, label, maker, onPick, children }: Props): ReactElement {
  const [text, setText] = useState('');
  const found = text.trim() === '' ? null : searchCatalogue(bands, text);
  return (
    <>
      <Column>
        <Field
          label={label}
          icon="search"
          placeholder="Model, band or MHz"
          value={text}
          onChangeText={setText}
          maxLength={MAX_SEARCH_LENGTH}
          enterKeyHint="search"
          autoCapitalize="none"
          clearButtonMode="while-editing"
        />
        <Text variant="small" color="muted">
          {whereBandIsPrinted(found?.[0]?.band.maker ?? maker)}
        </Text>
      </Column>
      {!found ? (
        children
      ) : found.length > 0 ? (
        <Results found={found} onPick={onPick} />
      ) : (
        <EmptyState icon="search" title="No band matches" message={adviceOnNoMatch(text)} />
      )}
    </>
  );
}
