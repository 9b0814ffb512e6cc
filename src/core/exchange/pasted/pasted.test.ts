import fc from 'fast-check';
import tables from '../../../../data/gear-presets.json';
import { InputError } from '../../base/errors';
import { gearItemSchema } from '../../gear/gearItem';
import { readNames } from './readNames';
import { readPresets, UnclearLayout } from './readPresets';

test.each([
  'Ana\nBen Lee\n田中\n',
  'Ana, Ben Lee, 田中',
  'Ana\tBen Lee\t田中',
  'Name\r\nAna\r\n\r\nBen Lee\r\n田中',
  '#\tName\tPack\n1\tAna\tSMV\n2\tBen Lee\tSMV\n3\t田中\tLT',
  'Cast for today:\n1. Ana\n2) Ben Lee\n3 - 田中',
  '1 Ana\n2 Ben Lee\n3 田中',
  '1. Ana 2. Ben Lee 3. 田中',
  '• Ana,\n• Ben Lee,\n• 田中',
])('names are read from %j', (text) => {
  expect(readNames(text)).toEqual(['Ana', 'Ben Lee', '田中']);
});

test('a name keeps its own commas and numbers, and twins are told apart', () => {
  expect(readNames('Lee, Ben\n50 Cent\nAna\nAna')).toEqual(['Lee, Ben', '50 Cent', 'Ana', 'Ana (2)']);
  expect(() => readNames(`Ana\n${'x'.repeat(49)}`)).toThrow('Name 2 is too long');
  expect(() => readNames('Ana\n'.repeat(65))).toThrow('65 names');
});

const H10 = [[542_000, 572_000]];
const said = (presets) => presets.map((each) => `${each.group}/${each.channel} ${each.frequencyKhz}`).sort();

test.each([
  'H10: 542.000–572.000 MHz\nGroup 1 Group 2\nCh 1 542.125 550.000\nCh 2 543.500 551.250\nFull range (option 1 of 3)\n12',
  'Channel Bank 1 Bank 2\n1 542,125 550,000\n2 543,500 551,250',
  'PSM 300\n\tCH1\tCH2\n1\t542.125\t543.5\n2\t550\t551.25',
  'Channel 1 2\nBank 1: 542.125 MHz 543.500 MHz\nBank 2: 550.000 MHz 551.250 MHz',
  'Group,Channel,Frequency\n1,1,542.125\n1,2,543.5\n2,1,550\n2,2,551.25',
  'Channel;Group;kHz\n1;1;542125\n2;1;543500\n1;2;550000\n2;2;551250',
  '1\t1\t542.125\n\t2\t543.500\n2\t1\t550.000\n\t2\t551.250',
  'Group 1\n1 542.125\n2 543.500\nGroup 2\n1 550.000\n2 551.250*',
  '1/1/542.125\n1/2/543.500\n2/1/550.000\nCh 2 Group 2 551.250',
])('presets are read from %j', (text) => {
  expect(said(readPresets(text, H10))).toEqual(['1/1 542125', '1/2 543500', '2/1 550000', '2/2 551250']);
});

test('a table that does not say which way its groups run is asked about', () => {
  const text = 'Group 1 2\n3 542.125 550.000';
  expect(() => readPresets(text, H10)).toThrow(UnclearLayout);
  expect(said(readPresets(text, H10, 'rows'))).toEqual(['3/1 542125', '3/2 550000']);
});

test.each([
  ['A B\n\n1 542.125 584.150', 'Line 3 has 584.150, outside this band’s 542–572 MHz.'],
  ['A B\n1 542.125 550.000\n2 551.250', 'Line 3 has 1 frequency under 2 headings. Type a dash'],
  ['A\tB\tC\n1\t542.125\t550.000', 'Line 2 has 2 frequencies under 3 headings'],
  ['A B\n1 542.125 26 550.000 27', 'Line 2 has something else among'],
  ['A,B\n1,542.125,550.000\n2,543.5OO,551.250', 'Line 3 has something else among'],
  ['Group A 542.125 543.500', 'Line 1 needs a group and a channel'],
  ['A 1 542.125\nA 1 543.500', 'Line 2 gives group A, channel 1 a second frequency.'],
  ['See page 12', 'No frequencies were found'],
])('%j is refused', (text, message) => {
  expect(() => readPresets(text, H10)).toThrow(message);
});

test.each(tables)('$series $band reads back from a grid, either way round', ({ groups }) => {
  const presets = groups.flatMap(({ group, channels, frequenciesKhz }) =>
    channels.split(' ').map((channel, index) => ({ group, channel, frequencyKhz: frequenciesKhz[index] })),
  );
  const channels = [...new Set(presets.map(({ channel }) => channel))];
  for (const [between, gap] of [
    [' ', '–'],
    ['\t', ''],
  ]) {
    const cell = (group, channel) => {
      const preset = presets.find((each) => each.group === group && each.channel === channel);
      return preset ? preset.frequencyKhz / 1000 : gap;
    };
    const grid = [
      ['Channel', ...groups.map(({ group }) => `Group ${group}`)],
      ...channels.map((channel) => [channel, ...groups.map(({ group }) => cell(group, channel))]),
    ];
    for (const rows of [grid, grid[0].map((_, column) => grid.map((row) => row[column]))]) {
      const text = rows.map((row) => row.join(between)).join('\n');
      expect(said(readPresets(text, [[470_000, 608_000]]))).toEqual(said(presets));
    }
  }
});

test('any text gives presets that can be stored, or a message', () => {
  const word = fc.constantFrom(
    'Group',
    'Ch',
    'A',
    'b',
    '1',
    '2',
    '-',
    '542.125',
    '550',
    '551,25',
    'of',
    '"',
    '\n',
    '\n',
    '\t',
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 20, size: 'max' }), (words) => {
      try {
        return gearItemSchema.shape.presets.safeParse(readPresets(words.join(' '), H10)).success;
      } catch (error) {
        return error instanceof InputError;
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
