import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setLocked } from '@/core/plan/shows';
import { stopAt } from '../support/plan';
import { openApp, seedGear, seedShow, tap, type, wait } from './support/app';
import { device } from './support/device';
import { disk } from './support/sqlite';

const stored = () =>
  disk.rows('SELECT item FROM gear_items ORDER BY created_at').map((row) => JSON.parse(row.item));
const backOnGear = () => waitFor(() => expect(screen).toHavePathname('/gear'));

async function edit(id: string, fields = {}) {
  const item = await seedGear(id, fields);
  await openApp('/gear');
  await tap(new RegExp(item.nickname));
  await screen.findByText('Edit gear');
}

async function save(label = 'Save') {
  await tap(label);
  await backOnGear();
}

test('maker, band and quantity add an item, and every step closes', async () => {
  await openApp('/gear');
  await tap('Add gear');
  await tap(/^Shure/);
  await tap(/^ULX-D G50/);
  await tap('More');
  await tap('IEM or IFB', 'radio');
  await save('Add to my gear');
  expect(stored()).toMatchObject([
    { catalogBlockId: 'shure-ulx-d-g50', nickname: 'ULX-D G50', quantity: 2, kind: 'iem', profile: null },
  ]);
  expect(await screen.findByText('Shure · 470–534 MHz')).toBeTruthy();
});

test('adding returns to the screen that asked for gear', async () => {
  await openApp('/rules/UK');
  await tap(/^Add gear/);
  await type('Search all makers', 'block 21');
  await tap(/^Lectrosonics Single block Block 21/);
  await tap('Add to my gear');
  expect(await screen.findByText('Needs a licence')).toBeTruthy();
  expect(screen).toHavePathname('/rules/UK');
});

test('a double tap opens a step once, and Back goes one step', async () => {
  await openApp('/gear/new');
  const maker = await screen.findByText('Zaxcom');
  await act(async () => [1, 2].forEach(() => fireEvent.press(maker)));
  await screen.findByLabelText('Search Zaxcom');
  await tap('Back');
  expect(await screen.findByLabelText('Search all makers')).toBeTruthy();
});

test('export bands are one tap away, and a second item gets its own nickname', async () => {
  await seedGear('shure-psm300-k12');
  await openApp('/gear/new?maker=Shure');
  await screen.findByText('PSM300');
  expect(screen.queryByLabelText(/^PSM300 K12/)).toBeNull();
  await type('Search Shure', 'psm300 k12');
  await tap(/PSM300 K12/);
  await save('Add to my gear');
  expect(stored().map((item) => item.nickname)).toEqual(['PSM300 K12', 'PSM300 K12 (2)']);
});

test('a custom range takes decimal commas and gaps', async () => {
  await openApp('/gear/new');
  await tap('Enter a custom range');
  await type('From MHz', '653');
  await type('To MHz', ' 663 ');
  await tap('Add a range after a gap');
  await type('From MHz, range 2', '470,125');
  await type('To MHz, range 2', '607.875');
  await save('Add to my gear');
  expect(stored()[0].catalogBlockId).toBeNull();
  expect(stored()[0].block.rangesKhz).toEqual([
    [470_125, 607_875],
    [653_000, 663_000],
  ]);
});

test.each([
  ['Nickname', '   ', 'Enter a nickname'],
  ['Nickname', 'x'.repeat(41), 'Use 40 characters or fewer'],
  ['Quantity', '65', 'Enter 1 to 64'],
  ['Quantity', '1.5', 'Enter a whole number from 1 to 64'],
  ['From MHz', '', 'Enter MHz, such as 470.1'],
  ['From MHz', '470100', 'Enter 25 to 7200 MHz'],
  ['To MHz', '470', 'Must be above the start'],
])('%s "%s" is refused beside its field', async (label, text, message) => {
  await openApp('/gear/new?band=custom');
  await type('From MHz', '470');
  await type('To MHz', '608');
  await type(label, text);
  await tap('Add to my gear');
  expect(await screen.findByText(message)).toBeTruthy();
  expect(stored()).toEqual([]);
});

test('renaming leaves a range unconfirmed, and checking it confirms it', async () => {
  await edit('shure-ulx-d-j50a');
  await type('Nickname', 'José’s <lav> 🎤');
  await save();
  expect(stored()).toMatchObject([{ nickname: 'José’s <lav> 🎤', block: { unconfirmed: true } }]);
  await tap(/José/);
  await tap('It matches my unit', 'checkbox');
  await save();
  expect(stored()[0].block.unconfirmed).toBe(false);
});

test('a corrected envelope becomes what the unit tunes', async () => {
  await edit('wisycom-mcr42-any-option');
  await tap('Correct the range');
  await type('To MHz', '608');
  await save();
  expect(stored()[0].block).toMatchObject({
    rangesKhz: [[470_000, 608_000]],
    extent: 'tuning',
    unconfirmed: false,
  });
});

test('a band that reaches the mobile spectrum is marked until the unit is called compliant', async () => {
  await seedGear('shure-ulx-d-j50');
  await openApp('/gear');
  await tap(/May be barred in the US/);
  await tap('This unit is a US-compliant version', 'switch');
  await save();
  expect(stored()[0].usCompliant).toBe(true);
  await waitFor(() => expect(screen.queryByText('May be barred in the US')).toBeNull());
});

test('the name on a unit finds its bands, and an IFB transmitter is added as one', async () => {
  await openApp('/gear/new');
  await type('Search all makers', 'ifb-t4 blk 26');
  expect(screen.getByText(/^The block \(21\) or band/)).toBeTruthy();
  expect(screen.getByText('Barred in the US')).toBeTruthy();
  await tap(/IFBT4/);
  await screen.findByText('Barred');
  expect(screen.queryByText('This unit is a US-compliant version')).toBeNull();
  await save('Add to my gear');
  expect(stored()).toMatchObject([{ catalogBlockId: 'lectrosonics-single-block-block-26', kind: 'iem' }]);
});

test('changing the band keeps the item, and drops what was said of the old range', async () => {
  await edit('shure-ulx-d-j50', { quantity: 6, usCompliant: true });
  const [{ id }] = stored();
  await tap('Change band');
  await tap(/^ULX-D H50/);
  await tap('Back');
  await tap('Keep editing');
  await save();
  const block = { blockName: 'H50', rangesKhz: [[534_000, 598_000]] };
  expect(stored()).toMatchObject([{ id, block, nickname: 'ULX-D H50', quantity: 6, usCompliant: false }]);

  await tap(/534–598/);
  await type('Nickname', 'Band');
  await tap('Change band');
  await type('Search all makers', 'p10t j8a');
  await tap(/PSM1000 J8A/);
  await save();
  expect(stored()).toMatchObject([
    {
      id,
      catalogBlockId: 'shure-psm1000-j8a',
      nickname: 'Band',
      kind: 'iem',
      block: { modulation: 'analogue' },
    },
  ]);
  expect(stored()[0].block.rangesKhz).toHaveLength(2);
});

test('a profile says whose figures it holds, and can go back to the default', async () => {
  await edit('shure-psm1000-g10');
  await tap(/^Advanced/);
  await screen.findByText(/Wireless Workbench’s Standard figures/);
  await type('Carrier spacing, kHz', '0');
  await tap('Use these figures');
  await screen.findByText('Enter 25 or more');
  await type('Carrier spacing, kHz', '750');
  await tap('Use these figures');
  await screen.findByText('Your own spacing');
  await save();
  expect(stored()[0].profile).toEqual({
    spacingKhz: 750,
    im3TwoKhz: 250,
    im3ThreeKhz: 50,
    im5TwoKhz: 0,
    im7TwoKhz: 0,
    im9TwoKhz: 0,
  });

  await tap(/PSM1000 G10/);
  await tap(/^Advanced/);
  await tap('Load Default');
  await tap('Use these figures');
  await screen.findByText('Standard spacing');
  await save();
  expect(stored()[0].profile).toBeNull();
});

test('pasted names raise the quantity, and are kept with the role and the stars', async () => {
  await openApp('/gear/new?band=shure-ulx-d-g50');
  await tap('Camera hop', 'radio');
  await tap(/^Names and stars/);
  await tap('Paste a list of names');
  device.clipboard = '1. Cam A\n2. Cam B\n3. 田中';
  await tap('Paste');
  await tap('Raise to 3 units');
  await tap('Star Cam B', 'checkbox');
  await type('Unit 3', 'Cam A');
  await tap(/^Names and stars/);
  await tap('Add to my gear');
  await screen.findByText('Another unit is called Cam A');
  await type('Unit 3', '');
  await save('Add to my gear');
  const units = [{ name: 'Cam A', starred: false }, { name: 'Cam B', starred: true }, { name: null }];
  expect(stored()).toMatchObject([{ quantity: 3, cameraHop: true, units }]);
  expect(await screen.findByText('Camera hops')).toBeTruthy();
});

test('a lower quantity says who goes, spares names and locks, and can be undone', async () => {
  const units = [{ number: 5, name: 'Ana', starred: false }];
  const item = await seedGear('shure-ulx-d-g50', { nickname: 'Lav', quantity: 5, units });
  await seedShow(setLocked(stopAt({ id: 'hall', name: 'Hall' }, [item]), `${item.id}:4`, true));
  await openApp('/gear');
  await tap(/Lav/);
  await wait();
  await type('Quantity', '1');
  await type('Quantity', '13');
  expect(screen.queryByText(/Saving removes/)).toBeNull();
  await type('Quantity', '3');
  await screen.findByText('Saving removes Lav 2 and Lav 3.');
  await save();
  expect(stored()[0].units).toMatchObject([{ number: 1 }, { number: 4 }, { number: 5, name: 'Ana' }]);
  await tap('Undo');
  await screen.findByText('5 units');
  expect(stored()).toMatchObject([{ quantity: 5, units }]);
});

test('a table from the manual replaces the unconfirmed one, and goes with its band', async () => {
  await edit('shure-blx-h9');
  expect(screen.getByText('Unconfirmed')).toBeTruthy();
  await tap(/15 groups, built in/);
  await type('Table from the manual', 'Group 1 2\n1 512.125 584.150');
  await screen.findByText('Line 2 has 584.150, outside this band’s 512–542 MHz.');
  await type('Table from the manual', 'Group 1 2\n1 512.125 530.150');
  await tap('Cancel');
  await tap(/^Groups and channels/);
  await tap('Columns', 'radio');
  await screen.findByText('2 groups, 2 channels');
  await tap('Use this table');
  await save();
  expect(stored()[0].presets[1]).toEqual({ group: '2', channel: '1', frequencyKhz: 530_150 });

  await tap(/512–542/);
  await tap('Correct the range');
  await type('To MHz', '520');
  await tap('Save');
  await screen.findByText(/^The table has frequencies outside this range/);
  await tap('Change band');
  await tap(/^BLX H10/);
  await save();
  expect(stored()[0].presets).toEqual([]);
});

test('going back with changes asks first', async () => {
  await edit('shure-ulx-d-g50');
  await type('Nickname', 'Handhelds');
  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByDisplayValue('Handhelds')).toBeTruthy();
  await tap('Back');
  await tap('Discard');
  await backOnGear();
  expect(stored()[0].nickname).toBe('ULX-D G50');
});

test('a failed save is shown, and the form keeps its text', async () => {
  await edit('shure-ulx-d-g50');
  await type('Nickname', 'Handhelds');
  disk.beforeStatement = (sql) => {
    if (sql.startsWith('INSERT')) throw new Error('database or disk is full');
  };
  await tap('Save');
  expect(await screen.findByText(/out of storage/)).toBeTruthy();
  expect(screen.getByDisplayValue('Handhelds')).toBeTruthy();
});

test('a delete can be undone', async () => {
  await edit('shure-ulx-d-g50', { quantity: 12 });
  const before = stored();
  await save('Delete');
  expect(await screen.findByText('Add your transmitters to see results in your blocks.')).toBeTruthy();
  await tap('Undo');
  await screen.findByText('12 units');
  expect(stored()).toEqual([{ ...before[0], editedAt: expect.any(String) }]);
});

test('a damaged row leaves the others, and can be deleted', async () => {
  await seedGear('shure-ulx-d-g50');
  disk.rows("INSERT INTO gear_items (id, created_at, item) VALUES ('bad', '', '{}')");
  await openApp('/gear');
  expect(await screen.findByText('ULX-D G50')).toBeTruthy();
  await tap('Delete damaged gear');
  await waitFor(() => expect(stored()).toHaveLength(1));
});

test('a link to a deleted item says so', async () => {
  await openApp('/gear/gone');
  expect(screen.getByText('This item is no longer in your gear')).toBeTruthy();
});
