import fc from 'fast-check';
import { realData } from '../../../tests/support/data';
import { InputError } from '../base/errors';
import { channelRangeKhz } from '../regions/channels';
import { US_BAND_PLAN } from '../regions/bandPlans';
import { gearFromSpec, gearItemFrom, loadCatalogue, type CatalogBlock } from './catalogue';
import { blockLabel, coverage } from './coverage';
import { gearItemSchema } from './gearItem';
import { switchCode } from './switchCode';

let catalogue: CatalogBlock[];
beforeAll(async () => {
  catalogue = await loadCatalogue(realData);
});

const item = (id: string) => gearFromSpec(catalogue, id)[0];
const block = (id: string) => item(id).block;

describe('the catalogue', () => {
  test('covers the seven named makers, with unique ids', () => {
    const named = ['Lectrosonics', 'Shure', 'Sennheiser', 'Zaxcom', 'Wisycom', 'Sound Devices', 'Audio Ltd'];
    expect(catalogue.map((band) => band.maker)).toEqual(expect.arrayContaining(named));
    expect(new Set(catalogue.map((band) => band.id)).size).toBe(catalogue.length);
  });

  test('every band makes a valid item', () => {
    for (const band of catalogue) {
      const made = gearItemFrom(band, { id: 'a', createdAt: '2027-01-06T00:00:00.000Z' });
      expect(gearItemSchema.parse(made)).toEqual(made);
    }
  });
});

describe('gear from the command line', () => {
  test('takes quantities, and tells repeats apart', () => {
    const items = gearFromSpec(catalogue, 'shure-ulx-d-g50:4, shure-psm1000-g10,shure-ulx-d-g50');
    expect(items.map(({ nickname, quantity, kind }) => [nickname, quantity, kind])).toEqual([
      ['ULX-D G50', 4, 'mic'],
      ['PSM1000 G10', 1, 'iem'],
      ['ULX-D G50 (2)', 1, 'mic'],
    ]);
  });

  test.each(['0', '65', '1.5', '', '-1', '1e1', '2:3'])('refuses the quantity "%s"', (quantity) => {
    expect(() => item(`shure-ulx-d-g50:${quantity}`)).toThrow('from 1 to 64');
  });

  test('offers near matches for an unknown id', () => {
    expect(() => item('ulxd-g50')).toThrow(/Did you mean shure-ulx-d-g50\?/);
    expect(() => item('P10T')).toThrow(/Did you mean shure-psm1000-g10,/);
    expect(() => item('sony-uwx-14')).toThrow(/Did you mean sony-/);
    expect(() => item('qqq')).toThrow(InputError);
    expect(() => item(' , ')).toThrow(InputError);
  });
});

describe('coverage', () => {
  const on = (id: string, channel: number) => coverage(block(id), [channelRangeKhz(channel)]);

  test('a band that stops just inside a channel still fills it', () => {
    expect([14, 36, 37].map((channel) => on('lectrosonics-digital-a1b1-us', channel))).toEqual([
      'full',
      'full',
      'none',
    ]);
    expect(on('lectrosonics-single-block-block-21', 29)).toBe('partial');
    expect(on('shure-axient-digital-k54', 40)).toBe('none');
  });

  test('agrees with the overlap rule for any range', () => {
    const edge = fc.integer({ min: 460_000, max: 700_000 });
    fc.assert(
      fc.property(
        edge,
        fc.integer({ min: 1, max: 90_000 }),
        fc.constantFrom(...US_BAND_PLAN.uhfChannels),
        (low, width, n) => {
          const [from, to] = channelRangeKhz(n);
          const fills = low - 250 <= from && low + width + 250 >= to;
          const expected = low < to && low + width > from ? (fills ? 'full' : 'partial') : 'none';
          expect(coverage({ rangesKhz: [[low, low + width]] }, [[from, to]])).toBe(expected);
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });

  test('labels are short, and tell the two Block 21s apart', () => {
    const ids = ['lectrosonics-single-block-block-21', 'zaxcom-legacy-block-block-21'];
    expect(ids.map((id) => blockLabel(block(id)))).toEqual(['Block 21', 'Zaxcom Block 21']);
    expect(blockLabel(block('sound-devices-a20-mini-spectraband'))).toBe('A20-Mini');
  });
});

test.each([
  ['single-block-block-21', 537_600, 'Block 21 00'],
  ['single-block-block-21', 563_100, 'Block 21 FF'],
  ['single-block-block-22', 569_000, 'Block 22 3A'],
  ['single-block-block-22', 569_025, 'Block 22 3A.25'],
  ['single-block-block-470', 490_000, 'Block 470 C7'],
  ['single-block-block-19', 490_000, 'Block 19 24'],
  ['single-block-block-606', 606_100, 'Block 606 01'],
  ['wideband-hybrid-a1', 537_575, 'Block 20 FF.75'],
  ['wideband-hybrid-b1-us', 563_200, 'Block 22 00'],
  ['single-block-block-23-us', 610_000, null],
  ['single-block-block-21', 563_200, null],
  ['single-block-block-21', 540_010, null],
  ['single-block-block-944', 945_000, null],
  ['wideband-hybrid-941', 945_000, null],
  ['digital-a1b1-us', 540_000, null],
])('Lectrosonics %s at %i kHz has the switch code %s', (id, frequencyKhz, code) => {
  expect(switchCode(block(`lectrosonics-${id}`), frequencyKhz)).toBe(code);
});
