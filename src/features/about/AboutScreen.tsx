import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { DISCLAIMER, staleDataWarning } from '@/core/outlook/cautions';
import { formatDate } from '@/core/base/format';
import { useOfflineStatus } from '@/services/offlineCopy';
import { reviewPages } from '@/services/storeReview';
import { Button } from '@/ui/Button';
import { Row, Section } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Segmented } from '@/ui/Segmented';
import { ProgressBar } from '@/ui/States';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';
import { useBackup } from '../backup/useBackup';
import { EvictionNotice } from '../shared/EvictionNotice';
import { NoteLink } from '../shared/NoteLink';
import { useChangeSettings, useSettings } from '@/state/useSettings';
import { useSnapshotDate } from '@/state/useSnapshotDate';
import { APP_NAME } from '../shell/appName';
import { CREDITS } from './credits';

const UNITS = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
] as const;

/** iOS puts an app's documents, and so the database, in the device's own backups. */
const WHERE_KEPT = Platform.select({
  ios: 'There is no account, so your work is only on this device, and in its iCloud or computer backups if you make them.',
  default: 'There is no account, so this device holds the only copy.',
});

function SettingsSection(): ReactElement {
  const { units, licensed } = useSettings();
  const change = useChangeSettings();
  return (
    <Section title="Settings">
      <Segmented label="Units" options={UNITS} value={units} onChange={(value) => change({ units: value })} />
      <Toggle
        label="I hold a Part 74 licence"
        detail="Opens licensed-only spectrum and the higher power limit"
        value={licensed}
        onChange={(value) => change({ licensed: value })}
      />
      <NoteLink note="licensing" label="Who can hold one" />
    </Section>
  );
}

function BackupSection(): ReactElement {
  const { progress, backUp, importFile, dialog } = useBackup();
  const offlineStatus = useOfflineStatus();
  return (
    <Section title="Your data">
      <Text>
        {`${WHERE_KEPT} Back up writes everything to one file. Restore shows what it would change before it does.`}
      </Text>
      <Row wrap>
        <Button grow icon="share" label="Back up" onPress={backUp} />
        <Button grow icon="import" label="Restore" onPress={importFile} />
      </Row>
      {progress !== null && <ProgressBar label="Working through the venues" done={progress} />}
      {dialog}
      <EvictionNotice onBackUp={backUp} />
      {offlineStatus && <Notice message={offlineStatus} />}
    </Section>
  );
}

function RateTheApp(): ReactElement | ReactElement[] {
  const [asked, setAsked] = useState(false);
  const pages = reviewPages();
  if (pages.length > 0) {
    return pages.map(({ store, url }) => (
      <ListItem key={store} title="Rate the app" detail={store} onPress={() => Linking.openURL(url)} />
    ));
  }
  const detail = asked ? 'The app isn’t listed in a store yet, so there is no review page.' : undefined;
  return <ListItem title="Rate the app" detail={detail} expanded={asked} onPress={() => setAsked(!asked)} />;
}

export function AboutScreen(): ReactElement {
  const snapshot = useSnapshotDate();
  const [openedAt] = useState(() => new Date());
  const stale = snapshot && staleDataWarning(snapshot, openedAt);
  return (
    <Screen title="About">
      <SettingsSection />
      <BackupSection />
      <Section title="Before you rely on it">
        <Text>{DISCLAIMER}</Text>
        <Text>
          {`${APP_NAME} is independent. It is not affiliated with or endorsed by the FCC or any equipment maker that it names. It has no ads or tracking, and sends nothing anywhere.`}
        </Text>
        {stale && <Notice kind="warning" message={stale} />}
      </Section>
      <Section title={APP_NAME} gap="none">
        <ListItem title="Version" trailing={<Text>{Constants.expoConfig?.version}</Text>} />
        <ListItem title="FCC data snapshot" trailing={<Text>{snapshot ? formatDate(snapshot) : '…'}</Text>} />
        <ListItem title="US band rules" onPress={() => router.navigate('/rules/US')} />
        <RateTheApp />
      </Section>
      <Section title="Credits">
        {CREDITS.map((credit) => (
          <Text key={credit} variant="small" color="muted">
            {credit}
          </Text>
        ))}
      </Section>
    </Screen>
  );
}
