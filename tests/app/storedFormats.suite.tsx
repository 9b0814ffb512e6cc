import { fireEvent, screen } from '@testing-library/react-native';
import { databaseIn, fixture } from '../support/fixtures';
import { openApp, tap } from './support/app';
import { device } from './support/device';
import { disk } from './support/sqlite';

async function expectBoardwalk() {
  await openApp('/saved');
  fireEvent.press(await screen.findByText('Boardwalk shoot'));
  expect(await screen.findByText(/Power is stage left/)).toBeTruthy();
  await tap('Plan');
  expect(await screen.findByLabelText(/^Lav 1, .*locked/)).toBeTruthy();
}

test('a version 1 database opens on its venue and plan', async () => {
  await disk.reset(databaseIn('database-v1.sqlite'));
  await expectBoardwalk();
});

test('a version 1 backup restores them too', async () => {
  device.toPick = [{ name: 'backup.json', content: String(fixture('backup-v1.json')) }];
  await openApp('/about');
  await tap('Restore');
  await tap('Import now');
  await screen.findByText('Imported 2 venues, 1 plan and 3 gear items');
  await expectBoardwalk();
});
