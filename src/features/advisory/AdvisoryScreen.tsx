import { router } from 'expo-router';
import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { countRatings } from '@/core/outlook/outlook';
import { cautionsOf, DISCLAIMER } from '@/core/outlook/cautions';
import { formatCoordinates, formatDate } from '@/core/base/format';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Notice } from '@/ui/Notice';
import { CONTENT_STYLE, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { SPACE, useIsWide } from '@/ui/theme';
import { Toggle } from '@/ui/Toggle';
import { sendJob } from '../backup/useBackup';
import { CountChips } from '../shared/CountChips';
import { EstimateControl } from '../shared/EstimateControl';
import { jobRoute, type JobProps } from '../shared/JobRoute';
import { RenameDialog } from '../shared/RenameDialog';
import { useGear } from '@/state/useGear';
import { useGearAdvice, useOutlook } from '@/state/useOutlook';
import { useChangeSettings, useSettings } from '@/state/useSettings';
import { SiteNotices } from '../site/SiteNotices';
import { Answer } from './Answer';
import { ChannelList } from './ChannelList';
import { distinctBlocks } from '@/core/gear/distinctBlocks';
import { GearGroups } from './GearGroups';
import type { Reveal } from './reveal';
import { SaveProblems } from '../shared/SaveProblems';
import { SidePane } from './SidePane';
import { SpectrumStrip } from '../shared/SpectrumStrip';

function Advisory({ job }: JobProps): ReactElement {
  const { id, name, place, createdAt, dataSnapshot } = job.advisory;
  const { myGearOnly } = useSettings();
  const changeSettings = useChangeSettings();
  const isWide = useIsWide();
  const outlook = useOutlook(job);
  const advice = useGearAdvice(outlook);
  const { items } = useGear();
  const blocks = useMemo(() => distinctBlocks(items), [items]);
  const [naming, setNaming] = useState(false);
  const [reveal, setReveal] = useState<Reveal>();
  const [openedAt] = useState(() => new Date());
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const cautions = cautionsOf(outlook, openedAt);
  const open = (screen: string): void => router.navigate(`/advisory/${id}/${screen}`);

  const isListed = (channel: number): boolean =>
    !myGearOnly || advice.some(({ rows }) => rows.some((row) => row.channel === channel));

  function goToChannel(channel: number): void {
    if (!isListed(channel)) changeSettings({ myGearOnly: false });
    const scrollTo = (row: View): void => {
      if (content.current) row.measureLayout(content.current, (_, y) => scroller.current?.scrollTo({ y }));
    };
    setReveal({ channel, scrollTo });
  }

  // The answer paints first; the long list follows in slices that never hold up a tap.
  const list = useDeferredValue(
    useMemo(
      () =>
        myGearOnly ? (
          <GearGroups outlook={outlook} advice={advice} reveal={reveal} />
        ) : (
          <ChannelList outlook={outlook} advice={advice} blocks={blocks} reveal={reveal} />
        ),
      [myGearOnly, outlook, advice, blocks, reveal],
    ),
    <View />,
  );
  const pastFirstPaint = useDeferredValue(true, false);

  return (
    <Screen
      title={name}
      back="/saved"
      scroll={false}
      wide={isWide}
      action={!job.unsaved && <Button kind="plain" label="Save" onPress={() => setNaming(true)} />}
      footer={
        <>
          <Button grow kind="stacked" icon="map" label="Map" onPress={() => open('map')} />
          <Button grow kind="stacked" icon="scan" label="On site" onPress={() => open('site')} />
          <Button grow kind="stacked" icon="sheet" label="Cheat sheet" onPress={() => open('sheet')} />
          <Button grow kind="primary" icon="faders" label="Plan" onPress={() => open('plan')} />
        </>
      }
    >
      <View style={styles.panes}>
        <ScrollView ref={scroller} style={styles.pane}>
          <View ref={content} collapsable={false} style={[CONTENT_STYLE, styles.content]}>
            <Column>
              <Text variant="small" color="muted">
                {`${name === place.label ? '' : `${place.label} · `}${formatCoordinates(place)}\n`}
                {`Run ${formatDate(createdAt)} · FCC data ${formatDate(dataSnapshot)}`}
              </Text>
              <EstimateControl>
                <Toggle
                  label="My gear only"
                  value={myGearOnly}
                  onChange={(value) => changeSettings({ myGearOnly: value })}
                />
              </EstimateControl>
              <CountChips counts={countRatings(outlook.rows.filter(({ channel }) => isListed(channel)))} />
              <SaveProblems job={job} />
              <SiteNotices outlook={outlook} />
              <Answer outlook={outlook} advice={advice} />
              {cautions.length > 0 && <Notice message={cautions.join('\n')} />}
            </Column>
            {pastFirstPaint && (
              <>
                <SpectrumStrip outlook={outlook} blocks={blocks} onPick={goToChannel} />
                <View>
                  {items.length === 0 && (
                    <ListItem
                      icon="plus"
                      title="Add your gear"
                      detail="See these channels in your own blocks"
                      onPress={() => router.navigate('/gear/new')}
                    />
                  )}
                  <ListItem icon="gear" title="Which band should I bring?" onPress={() => open('bands')} />
                  <ListItem icon="share" title="Send to a colleague’s app" onPress={() => sendJob(job)} />
                </View>
                {list}
                <Text variant="small" color="muted">
                  {DISCLAIMER}
                </Text>
              </>
            )}
          </View>
        </ScrollView>
        {isWide && (
          <View style={styles.pane}>{pastFirstPaint && <SidePane outlook={outlook} advice={advice} />}</View>
        )}
      </View>
      {naming && <RenameDialog id={id} name={name} onClose={() => setNaming(false)} />}
    </Screen>
  );
}

export const AdvisoryScreen = jobRoute('Advisory', Advisory);

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  content: { paddingTop: SPACE.md, gap: SPACE.lg },
});
