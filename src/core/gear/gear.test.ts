import fc from 'fast-check';
import { realData } from '../../../tests/support/data';
import { InputError } from '../base/errors';
import { channelRangeKhz } from '../regions/channels';
import { US_BAND_PLAN } from '../regions/bandPlans';
import { gearFromSpec, gearItemFrom, loadCatalogue, searchCatalogue, type CatalogBlock } from './catalogue';
import { blockLabel, coverage } from './coverage';
import { gearItemSchema } from './gearItem';
import { switchCode } from './switchCode';

let catalogue: CatalogBlock[];
beforeAll(async () => {
  catalogue = await loadCatalogue(realData);
});

const item = (id: string) => gearFromSpec(catalogue, id)[0];
const block = (id: string) => item(id).block;
const search = (text: string) => searchCatalogue(catalogue, text);

describe('the catalogue', () => {
  test('covers the seven named makers, with unique ids', () => {
    const named = ['Lectrosonics', 'Shure', 'Sennheiser', 'Zaxcom', 'Wisycom', 'Sound Devices', 'Audio Ltd'];
    expect(catalogue.map((band) => band.maker)).toEqual(expect.arrayContaining(named));
    expect(new Set(catalogue.map((band) => band.id)).size).toBe(catalogue.length);
  });

  test('every band makes a valid item, and is found by its own name', () => {
    for (const band of catalogue) {
      const made = gearItemFrom(band, { id: 'a', createdAt: '2027-01-06T00:00:00.000Z' });
      expect(gearItemSchema.parse(made)).toEqual(made);
      expect(search(`${band.maker} ${band.series} ${band.blockName}`)).toContain(band);
      expect(search(blockLabel(band))).toContain(band);
      expect(search(band.id)).toContain(band);
    }
  });

  test.each([
    ['g50', 'shure-ulx-d-g50'],
    ['Block 21', 'lectrosonics-single-block-block-21'],
    ['block21', 'lectrosonics-single-block-block-21'],
    ['block 606', 'lectrosonics-single-block-block-606'],
    ['lectro a1', 'lectrosonics-wideband-hybrid-a1'],
    ['h50 ulxd', 'shure-ulx-d-h50'],
    ['ew-dx', 'sennheiser-ew-dx-q1-9'],
    ['aw+', 'sennheiser-ew-300-500-g4-aw-plus'],
    ['zaxcom 3.5', 'zaxcom-trx-zmt-3-3-5'],
    ['ulxd 560', 'shure-ulx-d-g57'],
    ['qlxd 470-534', 'shure-qlx-d-g50'],
    ['sennheiser 2000 560 mhz', 'sennheiser-2000-gw1'],
    ['psm 900 g7', 'shure-psm900-g7'],
    ['psm900 520 mhz', 'shure-psm900-g7'],
    ['lectro 537,7mhz', 'lectrosonics-single-block-block-21'],
  ])('"%s" finds %s first', (text, id) => {
    expect(search(text)[0].id).toBe(id);
  });

  test('a frequency finds the bands that tune it, gaps respected', () => {
    expect(search('500 mhz').every((band) => band.lowMHz <= 500 && band.highMHz >= 500)).toBe(true);
    expect(search('k54 655 MHz')).toHaveLength(2);
    expect(search('k54 630 MHz')).toEqual([]);
  });

  test('any text is safe, and current US bands always come first', () => {
    const texts = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('', 'ulxd', 'a', '600', 'shure j5'),
    );
    fc.assert(
      fc.property(texts, (text) => {
        const flags = search(text).map((band) => Number(band.currentInUs));
        expect(flags).toEqual([...flags].sort().reverse());
      }),
      { seed: 1 },
    );
    expect(search('🎤')).toEqual([]);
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
    expect(() => item('ulxd-g50')).toThrow(/Did you mean shure-ulx-d-g50,/);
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
