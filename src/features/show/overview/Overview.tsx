import { router } from 'expo-router';
import { useDeferredValue, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { INSIDE_RULE } from '@/core/outlook/prospects';
import { isHard, summaryOf } from '@/core/plan/tour/overview';
import { usesInside, withInside } from '@/core/plan/tour/stops';
import { useShowActions, type OpenShow } from '@/state/useShow';
import { useShowEditor } from '@/state/useShowEditor';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Layout';
import { CONTENT_STYLE, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { SPACE, useIsWide } from '@/ui/theme';
import { Toggle } from '@/ui/Toggle';
import { NameDialog } from '../../shared/RenameDialog';
import { Progress } from '../Progress';
import { ShowMenu, StopMenu } from './menus';
import { ShareDialog } from './ShareDialog';
import { StopList } from './StopList';
import { replanned } from './tour';
import { UnitGrid } from './UnitGrid';
import { Ways } from './Ways';

export function Overview({ open }: { open: OpenShow }): ReactElement {
  const { show, review } = open;
  const tour = { ...open, ...useShowEditor(show) };
  // A plan made from an earlier version would undo whatever has changed since.
  const cancel = useEffectEvent(tour.cancel);
  useEffect(() => () => cancel(), [open]);
  const { save } = useShowActions();
  const isWide = useIsWide();
  // The sentence paints first. A long list of stops follows in slices that never hold up a tap.
  const later = useDeferredValue<OpenShow | null>(open, null);
  const [wantsGrid, setWantsGrid] = useState(false);
  const [dialog, setDialog] = useState<'menu' | 'rename' | 'share'>();
  const [editedId, setEditedId] = useState<string>();
  const edited = review.stops.find(({ stop }) => stop.id === editedId);
  const { sentence, detail } = summaryOf(review);
  const close = (): void => setDialog(undefined);

  const buttons = (
    <>
      <Button
        grow
        kind="stacked"
        icon="plus"
        label="Add stops"
        onPress={() => router.navigate(`/show/new?show=${encodeURIComponent(show.id)}`)}
      />
      {!isWide && (
        <Button
          grow
          kind="stacked"
          icon={wantsGrid ? 'pin' : 'columns'}
          label={wantsGrid ? 'Stops' : 'Frequencies'}
          onPress={() => setWantsGrid(!wantsGrid)}
        />
      )}
      <Button grow kind="primary" icon="share" label="Share" onPress={() => setDialog('share')} />
    </>
  );

  return (
    <Screen
      title={review.title}
      back="/saved"
      scroll={false}
      wide={isWide}
      action={<Button kind="plain" label="More" onPress={() => setDialog('menu')} />}
      footer={
        tour.progress === null ? (
          buttons
        ) : (
          <Progress label="Planning" done={tour.progress} onCancel={tour.cancel} />
        )
      }
    >
      <View style={styles.panes}>
        <ScrollView
          style={wantsGrid && !isWide ? styles.hidden : styles.pane}
          contentContainerStyle={[CONTENT_STYLE, styles.content]}
        >
          <Column gap="xs" aria-live="polite">
            <Text variant="title" level={2}>
              {sentence}
            </Text>
            <Text variant="small">{detail}</Text>
          </Column>
          <Ways tour={tour} />
          {(usesInside(show) || review.stops.some(isHard)) && (
            <Toggle
              label="Inside TV areas, at every stop"
              detail={INSIDE_RULE}
              value={usesInside(show)}
              onChange={(inside) =>
                tour.apply(
                  replanned(tour, withInside(show, inside)),
                  `Inside TV areas ${inside ? 'on' : 'off'}`,
                )
              }
            />
          )}
          {later && <StopList open={later} isPlanning={tour.progress !== null} onEdit={setEditedId} />}
        </ScrollView>
        {(isWide || wantsGrid) && (
          <View style={styles.pane}>{later && <UnitGrid review={later.review} />}</View>
        )}
      </View>
      {dialog === 'menu' && <ShowMenu tour={tour} onRename={() => setDialog('rename')} onClose={close} />}
      {dialog === 'rename' && (
        <NameDialog
          title="Name this show"
          name={review.title}
          onSave={(name) => save({ ...show, name })}
          onClose={close}
        />
      )}
      {dialog === 'share' && <ShareDialog tour={tour} onClose={close} />}
      {edited && <StopMenu tour={tour} plan={edited} onClose={() => setEditedId(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  hidden: { display: 'none' },
  content: { paddingTop: SPACE.md, gap: SPACE.md },
});
