import { act, fireEvent, screen } from '@testing-library/react-native';
import { formatFrequency } from '@/core/base/format';
import { openApp, seedGear, seedVenue, tap, type } from './support/app';
import { device } from './support/device';
import { disk } from './support/sqlite';

const SLOW = { timeout: 30_000 };
const show = () => JSON.parse(disk.rows('SELECT show FROM shows')[0].show);
const says = (words) => screen.findAllByText(words, {}, SLOW);
const tapLast = (name) => act(async () => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)));

async function openPlan() {
  await seedGear('shure-ulx-d-g50', { nickname: 'Host', quantity: 2 });
  await openApp(`/advisory/${(await seedVenue('41.2, -119.2')).id}/plan`);
  await screen.findByTestId('plan-state', {}, SLOW);
  expect(screen.queryByText(/\b(zones?|acts?)\b/i)).toBeNull();
  await tap('Settings');
  return show().stops[0].frequenciesKhz;
}

test('an act comes in from a file, gets its answer and a card of its own, and is undone', async () => {
  const house = await openPlan();
  const [hostKhz] = Object.values(house);
  await tap(/^Add an act/);
  await type('Set time', '7:30-8:15');
  await tap('Add the act');
  await says('Add am or pm');
  await says('Enter a name');
  await type('Name', 'The Rivets');
  await type('Set time', '7:30-8:15pm');
  await tap('Paste or open a list');
  device.toPick = [
    {
      name: 'rider.csv',
      content: `Name,Frequency,Model\nVocal,489.1,ULX-D G50\nSax,${formatFrequency(hostKhz)},ULX-D G50\n`,
    },
  ];
  await tap('Choose a file');
  await tap('Use 2 frequencies');
  await says('2 × ULX-D G50');
  await tap('Cancel');
  await tap('Keep editing');
  await tap('Add the act');
  await says('Keep this one, change this one');
  await says('Too close to Host 1.');
  expect(show().stops[0].frequenciesKhz).toMatchObject(house);
  expect(disk.rows('SELECT id FROM gear_items')).toHaveLength(1);

  await tap('Share their card');
  await tap('Copy as text');
  await says(/^Copied/);
  expect(device.clipboard).toMatch(/The Rivets · 19:30–20:15.*\nVocal: 489.100 MHz/);
  expect(device.clipboard).not.toContain('Host');
  await tap('Close');
  await tap('Done');
  await tap('Undo the last edit');
  await says(/^Undone: Added The Rivets/);
  expect(show()).toMatchObject({ acts: [], ownGear: [], units: { length: 2 } });
});

test('a unit moves to a new zone and back with its frequency, and only meanwhile does Share ask whose', async () => {
  const house = await openPlan();
  await tap(/^Zones/);
  await tap('Add a zone');
  await type('Name', 'main');
  await tapLast('Add the zone');
  await says('Another zone is called Main');
  await type('Name', 'Tent');
  await tap('Add the zone');
  await tap(/^Far from Main/, 'switch');
  await screen.findByRole('switch', { checked: true });
  await tap('Move units here');
  await tap(/^Host 2/, 'checkbox');
  await tap('Move 1 here');
  await says('Remove the zone');
  expect(show()).toMatchObject({ apart: [['Tent', 'Main']], units: [{ zone: 'Main' }, { zone: 'Tent' }] });
  await tap('Done');
  await tap('Close');
  await tapLast('Share');
  await says('Whose frequencies?');
  await tap('Close');

  await tap('Settings');
  await tap(/^Zones/);
  await tap('1 unit · far from Main');
  await tap('Remove the zone');
  await tap('Move all to Main');
  await says('2 units');
  expect(show()).toMatchObject({ zones: ['Main'], apart: [], stops: [{ frequenciesKhz: house }] });
  await tap('Close');
  await tapLast('Share');
  await says('Share the plan');
});
