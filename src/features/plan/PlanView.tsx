import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Layout';
import { CONTENT_STYLE, Screen } from '@/ui/Screen';
import { SPACE, useIsWide } from '@/ui/theme';
import { DIALOGS, type DialogName } from './dialogs';
import { FoldedList } from './festival/FoldedList';
import { Options } from './Options';
import { Others } from './others/Others';
import { PlanMenu } from './PlanMenu';
import { hrefOf, memberOf, type PlannerProps } from './planner';
import { MoreGear, SmallPrint } from './SmallPrint';
import { Summary } from './Summary';
import { Trouble } from './Trouble';
import { UnitDialog } from './unit/UnitDialog';
import { Working } from './Working';

export function PlanView({ planner }: PlannerProps): ReactElement {
  const { plan, venue, undo } = planner;
  const { tuned, byHand, needChoice, weak } = plan.tally;
  const isWide = useIsWide();
  const showsOptions = isWide || tuned === 0;
  const hasOptions = needChoice + weak > 0;
  const cameForOptions = useLocalSearchParams<{ options?: string }>().options !== undefined && needChoice > 0;
  const [dialog, setDialog] = useState<DialogName | 'menu' | 'options' | null>(
    cameForOptions && !showsOptions ? 'options' : null,
  );
  const [memberId, setMemberId] = useState<string>();
  const member = memberOf(plan, memberId);
  const OpenDialog = dialog && dialog !== 'menu' && dialog !== 'options' && DIALOGS[dialog];

  function close(): void {
    setDialog(null);
    if (cameForOptions) router.setParams({ options: undefined });
  }

  function openOptions(): void {
    setMemberId(undefined);
    if (!showsOptions) setDialog('options');
  }

  const head = (
    <Column style={styles.head}>
      <Summary
        planner={planner}
        onRetunes={() => setDialog('retunes')}
        onOptions={hasOptions && !showsOptions ? openOptions : undefined}
      />
      <Trouble planner={planner} onDetails={() => setDialog('trouble')} />
      {hasOptions && showsOptions && <Options planner={planner} place="page" onClose={close} />}
    </Column>
  );
  const smallPrint = <SmallPrint plan={plan} />;

  return (
    <Screen
      title="Plan"
      back={`/advisory/${venue.id}`}
      scroll={false}
      wide={isWide}
      action={
        <>
          {undo && (
            <Button repeats kind="plain" label="Undo" aria-label="Undo the last edit" onPress={undo} />
          )}
          <Button kind="plain" label="Settings" onPress={() => setDialog('menu')} />
        </>
      }
      footer={
        <>
          {!dialog && !member && <Working runner={planner} />}
          {planner.at.show.acts.length > 0 ? (
            <Button grow kind="stacked" icon="clock" label="Acts" onPress={() => setDialog('acts')} />
          ) : (
            <Button
              grow
              kind="stacked"
              icon="sheet"
              label="Cheat sheet"
              onPress={() => router.navigate(hrefOf(planner, 'sheet'))}
            />
          )}
          <Others planner={planner} />
          <Button grow kind="stacked" icon="share" label="Share" onPress={() => setDialog('share')} />
          <Button
            grow
            kind="primary"
            icon="faders"
            label="Tune"
            disabled={tuned + byHand === 0}
            onPress={() => router.navigate(hrefOf(planner, 'tune'))}
          />
        </>
      }
    >
      <View style={styles.panes}>
        {isWide && (
          <ScrollView style={styles.pane} contentContainerStyle={CONTENT_STYLE}>
            {head}
            {smallPrint}
          </ScrollView>
        )}
        <FoldedList
          planner={planner}
          onOpen={setMemberId}
          header={isWide ? null : head}
          footer={
            <>
              <MoreGear at={planner.at} onPress={() => setDialog('gear')} />
              {!isWide && smallPrint}
            </>
          }
        />
      </View>
      {(needChoice > 0 || dialog === 'options') && !showsOptions && (
        <Options planner={planner} place={dialog === 'options' ? 'dialog' : null} onClose={close} />
      )}
      {dialog === 'menu' && <PlanMenu planner={planner} onOpen={setDialog} onClose={close} />}
      {OpenDialog && <OpenDialog planner={planner} onClose={close} />}
      {member && !planner.question && (
        <UnitDialog
          planner={planner}
          {...member}
          onOptions={openOptions}
          onClose={() => setMemberId(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  head: { paddingTop: SPACE.sm },
});
