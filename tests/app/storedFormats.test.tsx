// The fixtures are what version 1 stored. They never change: every later version must open them whole.
import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { upgradeSurvey } from '@/core/survey/upgradeSurvey';
import { collectBackup } from '@/storage/backup';
import { openStore } from '@/storage/store';
import { openApp, tap } from './support/app';
import { device } from './support/device';
import { disk } from './support/sqlite';

const backup = readFileSync('tests/fixtures/backup-v1.json', 'utf8');

async function expectEverything() {
  const { settings, gear, jobs } = JSON.parse(backup);
  for (const job of jobs) job.survey = upgradeSurvey(job.survey);
  const byId = (a, b) => a.advisory.id.localeCompare(b.advisory.id);
  const stored = await (await openStore()).read(collectBackup);
  stored.backup.jobs.sort(byId);
  expect(stored).toMatchObject({ damaged: 0, backup: { settings, gear, jobs: jobs.sort(byId) } });

  await openApp('/saved');
  await tap(/^Boardwalk shoot/);
  expect(await screen.findByText(/Power is stage left/)).toBeTruthy();
  await tap('Plan');
  expect(await screen.findByTestId('unit-Lav 1')).toHaveTextContent(/Locked/);
}

test('a version 1 database opens whole', async () => {
  await disk.reset(Uint8Array.from(readFileSync('tests/fixtures/database-v1.sqlite')));
  await expectEverything();
});

test('a version 1 backup restores whole', async () => {
  device.toPick = [{ name: 'backup.json', content: backup }];
  await openApp('/about');
  await tap('Restore');
  await screen.findByText('2 advisories added, 3 gear items added');
  await expectEverything();
});
