import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { formatDate } from '@/core/base/format';
import { COUNTRIES, COUNTRY_NAMES, countrySchema, type Country } from '@/core/regions/countries';
import { REGION_RULES, termsFor } from '@/core/regions/regionRules';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Later } from '@/ui/Later';
import { Panel, Row, Section } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Segmented } from '@/ui/Segmented';
import { EmptyState } from '@/ui/States';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';
import { NoteLink } from '../shared/NoteLink';
import { useGear } from '@/state/useGear';
import { useChangeSettings, useSettings } from '@/state/useSettings';
import { BandChart } from './BandChart';
import { BandList } from './BandList';
import { GearOverlap } from './GearOverlap';
import { STATUSES } from './statuses';

const COUNTRY_OPTIONS = COUNTRIES.map((value) => ({ value, label: value }));

function CountryRules({ country }: { country: Country }): ReactElement {
  const { items } = useGear();
  const { licensed } = useSettings();
  const change = useChangeSettings();
  const { regulator, date, source, summary, licenceNotes, unconfirmed, bands } = REGION_RULES[country];
  return (
    <>
      <Panel>
        <Row wrap>
          <Text variant="title" level={2}>
            {COUNTRY_NAMES[country]}
          </Text>
          {unconfirmed && <Chip kind="dashed" label="Unconfirmed" />}
        </Row>
        <Text>{summary}</Text>
        <Text variant="label" color="muted">{`${regulator} rules, compiled ${formatDate(date)}`}</Text>
        {country === 'US' && (
          <Toggle
            label="I hold a Part 74 licence"
            value={licensed}
            onChange={(value) => change({ licensed: value })}
          />
        )}
      </Panel>
      <Section
        title="UHF band"
        aside={<Text variant="label" color="muted">{`${country} channels above, MHz below`}</Text>}
      >
        <BandChart country={country} items={items} />
      </Section>
      <Later>
        <Section title="Your gear" gap="none">
          {items.map((item) => (
            <GearOverlap key={item.id} item={item} country={country} />
          ))}
          {items.length === 0 && (
            <Button
              kind="plain"
              icon="plus"
              label="Add gear to check it here"
              onPress={() => router.navigate('/gear/new')}
            />
          )}
        </Section>
        {STATUSES.map((status) => (
          <BandList key={status} status={status} bands={bands.map((band) => termsFor(band, licensed))} />
        ))}
        <Section title="Licence notes" gap="md">
          {licenceNotes.map((note) => (
            <Text key={note}>{note}</Text>
          ))}
          {country === 'US' ? (
            <NoteLink note="licensing" label="Licensed and unlicensed use" />
          ) : (
            <NoteLink note="travelling" label="Travelling with wireless" />
          )}
        </Section>
        <Section title="Source">
          <Text variant="small" color="muted">
            {source}
          </Text>
          <Text variant="small" color="muted">
            {`Treat any range that is not listed as closed. This is a summary, not legal advice: the ${regulator} rules decide, and they can change.`}
          </Text>
        </Section>
      </Later>
    </>
  );
}

export function RulesScreen(): ReactElement {
  const { country: param } = useLocalSearchParams<{ country: string }>();
  const country = countrySchema.safeParse(param?.toUpperCase()).data;
  return (
    <Screen title="Region Rules" back="/">
      <Segmented
        label="Rules for"
        options={COUNTRY_OPTIONS}
        value={country}
        onChange={(value) => router.setParams({ country: value })}
      />
      {country ? (
        <CountryRules key={country} country={country} />
      ) : (
        <EmptyState icon="pin" title="No rules for that country" message="Choose one of the four above." />
      )}
    </Screen>
  );
}
