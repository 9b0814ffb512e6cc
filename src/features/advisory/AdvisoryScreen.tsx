import { router } from 'expo-router';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatLatLon, formatRecentDate } from '@/core/base/format';
import { distinctBlocks, type NamedBlock } from '@/core/gear/distinctBlocks';
import { cautionsOf, DISCLAIMER } from '@/core/outlook/cautions';
import type { Outlook } from '@/core/outlook/outlook';
import { useGear } from '@/state/useGear';
import { useOutlook } from '@/state/useOutlook';
import { useChangeSettings, useSettings } from '@/state/useSettings';
import { Button } from '@/ui/Button';
import { Later, useLater } from '@/ui/Later';
import { Column, Row } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { CONTENT_STYLE, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { SPACE, useIsWide } from '@/ui/theme';
import { Toggle } from '@/ui/Toggle';
import { RenameDialog } from '../shared/RenameDialog';
import { SaveProblems } from '../shared/SaveProblems';
import { SurroundingsControl } from '../shared/SurroundingsControl';
import { venueRoute, type VenueProps } from '../shared/VenueRoute';
import { SiteNotices } from '../site/SiteNotices';
import { Answer } from './Answer';
import { ChannelDialog } from './ChannelDialog';
import { ChannelList } from './ChannelList';
import { GearGroups } from './GearGroups';
import { GearLines } from './GearLine';
import { NextSteps } from './NextSteps';
import { RatingBasis } from './RatingBasis';
import { SidePane } from './SidePane';

const [StillGroups, StillPane, StillSteps] = [memo(GearGroups), memo(SidePane), memo(NextSteps)];

const Actions = memo(function Actions({ id }: { id: string }): ReactElement {
  const open = (screen: string): void => router.navigate(`/advisory/${id}/${screen}`);
  return (
    <>
      <Button grow kind="stacked" icon="map" label="Map" onPress={() => open('map')} />
      <Button grow kind="stacked" icon="scan" label="On site" onPress={() => open('site')} />
      <Button grow kind="stacked" icon="sheet" label="Cheat sheet" onPress={() => open('sheet')} />
      <Button grow kind="primary" icon="faders" label="Plan" onPress={() => open('plan')} />
    </>
  );
});

/** What is long, and follows once the answer has painted. */
function Details({ outlook, blocks }: { outlook: Outlook; blocks: NamedBlock[] }): ReactElement {
  const { myGearOnly } = useSettings();
  const later = useLater(outlook);
  return (
    <>
      {myGearOnly && <StillGroups outlook={later ?? outlook} />}
      {later && <StillSteps outlook={later} />}
      {later && <RatingBasis outlook={outlook} />}
      {later && !myGearOnly && <ChannelList outlook={later} blocks={blocks} />}
    </>
  );
}

function Advisory({ venue }: VenueProps): ReactElement {
  const { place, createdAt, dataSnapshot } = venue.advisory;
  const { myGearOnly } = useSettings();
  const changeSettings = useChangeSettings();
  const isWide = useIsWide();
  const outlook = useOutlook(venue);
  const { items } = useGear();
  const blocks = useMemo(() => distinctBlocks(items), [items]);
  const [naming, setNaming] = useState(false);
  const [picked, setPicked] = useState<number>();
  const [now] = useState(() => new Date());
  const cautions = cautionsOf(outlook, now);

  return (
    <Screen
      title={venue.name}
      back="/saved"
      scroll={false}
      wide={isWide}
      action={!venue.unsaved && <Button kind="plain" label="Save" onPress={() => setNaming(true)} />}
      footer={<Actions id={venue.id} />}
    >
      <View style={styles.panes}>
        <ScrollView style={styles.pane} contentContainerStyle={[CONTENT_STYLE, styles.content]}>
          <Column gap="xs">
            <Row wrap>
              <Text grow variant="label" color="muted" style={styles.facts}>
                {`${venue.name === place.label ? '' : `${place.label} · `}${formatLatLon(place)}\n`}
                {`Run ${formatRecentDate(createdAt, now)} · FCC data ${formatRecentDate(dataSnapshot, now)}`}
              </Text>
              <Toggle
                label="My gear only"
                value={myGearOnly}
                onChange={(value) => changeSettings({ myGearOnly: value })}
              />
            </Row>
            <SurroundingsControl venue={venue} />
          </Column>
          <SaveProblems venue={venue} />
          <Answer outlook={outlook} onPick={setPicked} />
          {!myGearOnly && <GearLines outlook={outlook} onPick={setPicked} />}
          {cautions.length > 0 && <Notice message={cautions.join('\n')} />}
          <SiteNotices outlook={outlook} />
          <Details outlook={outlook} blocks={blocks} />
          <Text variant="small" color="muted">
            {DISCLAIMER}
          </Text>
        </ScrollView>
        {isWide && (
          <View style={styles.pane}>
            <Later>
              <StillPane outlook={outlook} />
            </Later>
          </View>
        )}
      </View>
      {picked && <ChannelDialog channel={picked} outlook={outlook} blocks={blocks} onPick={setPicked} />}
      {naming && <RenameDialog id={venue.id} name={venue.name} onClose={() => setNaming(false)} />}
    </Screen>
  );
}

export const AdvisoryScreen = venueRoute('Advisory', Advisory);

const styles = StyleSheet.create({
  facts: { minWidth: '40%' },
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  content: { paddingTop: SPACE.xs, gap: SPACE.md },
});
