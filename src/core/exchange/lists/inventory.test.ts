import { realData } from '../../../../tests/support/data';
import { listText } from '../../../../tests/support/lists';
import { loadCatalogue } from '../../gear/catalogue';
import { blockLabel } from '../../gear/coverage';
import { inventoryOf } from './inventory';
import { readFrequencyFile } from './readFrequencyFile';

let catalogue;
beforeAll(async () => (catalogue = await loadCatalogue(realData)));

const groupsOf = (gear, ...frequencies) =>
  inventoryOf(
    frequencies.map((frequencyKhz) => ({ frequencyKhz, backup: false, gear })),
    catalogue,
  );

test('a show becomes gear with its names, zones and profiles, and no backups', async () => {
  const { entries } = await readFrequencyFile(listText('show.shw'));
  expect(inventoryOf(entries, catalogue)).toMatchObject([
    {
      block: { id: 'shure-axient-digital-g57' },
      kind: 'mic',
      profile: { spacingKhz: 350 },
      units: [{ name: 'Zoë & Al', frequencyKhz: 482_350, zone: 'Hall' }, { name: 'Guest' }],
    },
    { label: 'PSM1000 G10', kind: 'iem', units: [{ name: 'Ears' }] },
  ]);
});

test.each([
  [{ model: 'ULXD4Q', band: 'G50' }, 'ULX-D G50'],
  [{ model: 'Shure ULX-D G50' }, 'ULX-D G50'],
  [{ series: 'SLX', band: 'H5' }, 'SLX H5'],
  [{ series: 'ADPSM', model: 'ADTQ', band: 'G57' }, 'Axient Digital PSM G57'],
  [{ model: 'AD4D-A', band: 'G57+' }, 'Axient Digital G57+'],
  [{ model: 'SR IEM G4', rangesKhz: [[516_000, 558_000]] }, 'ew IEM G4 A'],
  [{ model: 'SR 2000/2050-IEM', kind: 'iem', rangesKhz: [[516_000, 558_000]] }, '2000 Aw'],
  [{ model: 'EW-DX EM2/EM4 (LD off)', rangesKhz: [[470_200, 550_000]] }, 'EW-DX Q1-9'],
  [{ model: 'Lectro Standard Block 20' }, 'Block 20'],
  [{ maker: 'Lectrosonics', band: 'A1' }, 'Lectro A1'],
  [{ model: 'ULXD4' }, null],
  [{ model: 'ULXD4', band: 'J50A' }, null],
  [{ model: 'ULXD4', band: 'G5' }, null],
  [{ band: 'G50' }, null],
  [{ model: 'G4', band: 'A' }, null],
  [{ maker: 'Shure', model: 'AXT400', band: 'G1' }, null],
  [{ maker: 'Example', model: '2000', band: 'Aw' }, null],
])('%j on 520 MHz is %s', (gear, label) => {
  const [{ block }] = groupsOf(gear, 520_000);
  expect(block && blockLabel(block)).toBe(label);
});

test('every band is found by its own names, and its label alone never gives another range', () => {
  const entriesOf = (gearOf) =>
    catalogue.map((block) => ({
      name: block.id,
      frequencyKhz: block.rangesKhz[0][0],
      backup: false,
      gear: gearOf(block),
    }));
  const matches = (gearOf) =>
    inventoryOf(entriesOf(gearOf), catalogue).flatMap(({ block, units }) =>
      units.map(({ name }) => [name, block]),
    );
  const named = matches(({ maker, series, blockName }) => ({ maker, series, band: blockName }));
  expect(named.filter(([id, block]) => block?.id !== id).map(([id]) => id)).toEqual([]);
  const rangeOf = (id) => String(catalogue.find((block) => block.id === id).rangesKhz);
  const labelled = matches((block) => ({ model: blockLabel(block) }));
  expect(
    labelled.filter(([id, block]) => block && rangeOf(block.id) !== rangeOf(id)).map(([id]) => id),
  ).toEqual([]);
});

test('unknown gear keeps the file’s range, or else the span of its frequencies, unconfirmed', () => {
  expect(groupsOf({ model: 'Example 5', band: 'Z', rangesKhz: [[470_000, 560_000]] }, 500_005)).toMatchObject(
    [
      {
        block: null,
        label: 'Example 5 Z',
        customBlock: { rangesKhz: [[470_000, 560_000]], stepKhz: 5, unconfirmed: false },
      },
    ],
  );
  expect(groupsOf(undefined, 491_125, 174_200, 482_350)).toMatchObject([
    {
      label: '482.35–491.125 MHz',
      customBlock: { rangesKhz: [[482_350, 491_125]], stepKhz: 25, unconfirmed: true },
    },
    { customBlock: { rangesKhz: [[174_200, 174_225]] } },
  ]);
});

test('no group is larger than a gear item may be', () => {
  const frequencies = Array.from({ length: 70 }, (_, index) => 471_000 + 400 * index);
  expect(
    groupsOf({ series: 'ULXD', band: 'G50' }, ...frequencies).map(({ label, units }) => [
      label,
      units.length,
    ]),
  ).toEqual([
    ['ULX-D G50', 64],
    ['ULX-D G50 (2)', 6],
  ]);
});
