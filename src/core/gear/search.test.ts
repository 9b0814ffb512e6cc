import { join } from 'node:path';
import fc from 'fast-check';
import table from '../../../data/gear-names.json';
import { readCsv, realData, ROOT } from '../../../tests/support/data';
import { loadCatalogue, type CatalogBlock } from './catalogue';
import { blockLabel } from './coverage';
import { namesOf } from './names';
import { describeIgnored, MAX_SEARCH_LENGTH, searchCatalogue } from './search';

let catalogue: CatalogBlock[];
beforeAll(async () => {
  catalogue = await loadCatalogue(realData);
});

const matches = (text: string) => searchCatalogue(catalogue, text);
const search = (text: string) => matches(text).map(({ band }) => band);
const seriesOf = (band: { maker: string; series: string }) => `${band.maker} ${band.series}`;
const seriesFound = (text: string) => [...new Set(search(text).map((band) => band.series))];

test.each(readCsv(join(ROOT, 'tests/fixtures/gear-names.csv')))(
  '"$text" is $maker $series',
  ({ text, maker, series }) => {
    expect(search(text)[0]).toMatchObject(series ? { maker, series } : { maker });
  },
);

test('every series has models, and every row of names has a series', () => {
  expect(new Set(table.series.map(seriesOf))).toEqual(new Set(catalogue.map(seriesOf)));
  expect(table.series.filter((row) => namesOf(row).models.length === 0)).toEqual([]);
});

test('every model finds a series that has it first, however it is spaced', () => {
  const onePerSeries = [...new Map(catalogue.map((band) => [seriesOf(band), band])).values()];
  const missed = table.series
    .flatMap((row) => namesOf(row).models)
    .flatMap(({ name }) =>
      [name, name.toLowerCase().replace(/[ /-]/g, ''), name.replace(/([a-z])(\d)/i, '$1-$2')].filter(
        (text) => {
          const [first] = searchCatalogue(onePerSeries, text);
          return !first || !namesOf(first.band).models.some((model) => model.name === name);
        },
      ),
    );
  expect(missed).toEqual([]);
});

test('every band comes first by its full name or id, and is found by its label', () => {
  for (const band of catalogue) {
    expect(search(`${seriesOf(band)} ${band.blockName}`)[0].id.replace(/-us$/, '')).toBe(
      band.id.replace(/-us$/, ''),
    );
    expect(search(band.id)).toEqual([band]);
    expect(search(blockLabel(band))).toContain(band);
  }
});

test.each([
  ['g50', 'shure-ulx-d-g50', null],
  ['Block 21', 'lectrosonics-single-block-block-21', null],
  ['block21', 'lectrosonics-single-block-block-21', null],
  ['block 606', 'lectrosonics-single-block-block-606', null],
  ['lectro a1', 'lectrosonics-wideband-hybrid-a1', null],
  ['h50 ulxd', 'shure-ulx-d-h50', null],
  ['ulxdh50', 'shure-ulx-d-h50', null],
  ['ew-dx', 'sennheiser-ew-dx-q1-9', null],
  ['aw+', 'sennheiser-ew-300-500-g4-aw-plus', null],
  ['G3', 'sennheiser-ew-g3-a1', null],
  ['slxd plus', 'shure-slx-d-plus-g57', null],
  ['zaxcom 3.5', 'zaxcom-trx-zmt-3-3-5', null],
  ['A20-Mini', 'sound-devices-a20-mini-spectraband', null],
  ['ulxd 560', 'shure-ulx-d-g57', null],
  ['qlxd 470-534', 'shure-qlx-d-g50', null],
  ['sennheiser 2000 560 mhz', 'sennheiser-2000-gw1', null],
  ['psm 900 g7', 'shure-psm900-g7', null],
  ['psm900 520 mhz', 'shure-psm900-g7', null],
  ['lectro 537,7mhz', 'lectrosonics-single-block-block-21', null],
  ['ew 300 iem g4', 'sennheiser-ew-iem-g4-a1', null],
  ['4 x ULXD1', 'shure-ulx-d-g50', 'ULXD1'],
  ['Beta 58 QLXD2', 'shure-qlx-d-g50', 'QLXD2'],
  ['SMQVs 21', 'lectrosonics-single-block-block-21', 'SMQV'],
  ['DBSM/E01-A1B1', 'lectrosonics-digital-a1b1-export', 'DBSM'],
  ['L50', 'shure-ulx-d-l50', null],
  ['qlxd j50', 'shure-qlx-d-j50', null],
  ['J8', 'shure-psm1000-j8', null],
  ['P10T J8A', 'shure-psm1000-j8a', 'P10T'],
  ['P10R+', 'shure-psm1000-g10', 'P10R+'],
  ['BLX24/SM58-H10', 'shure-blx-h10', 'BLX24'],
  ['blx288pg58', 'shure-blx-h9', 'BLX288'],
  ['ULXD4Q=-H50', 'shure-ulx-d-h50', 'ULXD4Q'],
  ['Shure SLXD24/SM58 Digital Wireless Handheld System (H55: 514 to 558 MHz)', 'shure-slx-d-h55', 'SLXD24'],
  ['ew112p g4 A1', 'sennheiser-ew-100-g4-a1', 'ew 112P G4'],
  ['EW 112P G4-G', 'sennheiser-ew-100-g4-g', 'ew 112P G4'],
  ['ew 100 G4-835-S', 'sennheiser-ew-100-g4-a1', 'ew 100 G4-835-S'],
  ['EK 100 G3 band B', 'sennheiser-ew-g3-b', 'EK 100 G3'],
  ['EW-DX SK (R1-9)', 'sennheiser-ew-dx-r1-9', 'EW-DX SK'],
  ['SMQV block 21', 'lectrosonics-single-block-block-21', 'SMQV'],
  ['SMQV-22', 'lectrosonics-single-block-block-22', 'SMQV'],
  ['lectro 411 blk 23', 'lectrosonics-single-block-block-23-us', 'UCR411a'],
  ['SMWB-B1', 'lectrosonics-wideband-hybrid-b1-us', 'SMWB'],
  ['MTP40S', 'wisycom-mtp40s-mtp41s-b1', 'MTP40S'],
  ['ZMT4', 'zaxcom-trx-zmt-4-4-5', 'ZMT4'],
  ['TRXLA3.6', 'zaxcom-trx-zmt-3-3-6', 'TRXLA3'],
  ['UWP-D21/25', 'sony-uwp-d-uc25', 'UWP-D21'],
  ['ATW-T3201EE1', 'audio-technica-3000-4th-gen-ee1', 'ATW-T3201'],
])('"%s" finds %s first, by the model %s', (text, id, model) => {
  expect(matches(text)[0]).toMatchObject({ band: { id }, model });
});

test.each(['Shure GLXD4', 'XSW-D', 'ew 100 G2', 'PSM 200', 'Shure AXT400', 'AKG lav', 'qqq', '🎤'])(
  '"%s" is not in the catalogue, and passes for nothing that is',
  (text) => expect(search(text)).toEqual([]),
);

test('what is ignored is said', () => {
  expect(describeIgnored(matches('BLX14/P31'))).toBe('Ignoring “P31”');
  expect(describeIgnored(matches('slxd1 g50'))).toBe('Ignoring “G50”');
  expect(describeIgnored(matches('ulxd1 g50 lav'))).toBe('');
});

test('a description narrows a search', () => {
  expect(seriesFound('sennheiser g4 in-ears')).toEqual(['ew IEM G4']);
  expect(seriesFound('sennheiser g4 lav')).toEqual(['ew 100 G4', 'ew 300/500 G4']);
  expect(seriesFound('wisycom handheld')).toEqual(['MTH400']);
  expect(search('wireless')).toHaveLength(catalogue.length);
});

test('a description never empties a search, even half typed', () => {
  const word = fc.constantFrom('lav', 'IEM', 'handheld', 'wireless', 'radio mic', 'plug-on', 'receivers');
  fc.assert(
    fc.property(fc.constantFrom(...catalogue), word, fc.integer({ min: 1, max: 9 }), (band, text, length) => {
      expect(search(`${text} ${blockLabel(band)}`)).not.toEqual([]);
      expect(search(`${band.maker} ${band.blockName} ${text.slice(0, length)}`)).not.toEqual([]);
    }),
    { seed: 1 },
  );
});

test.each([
  ['IFBT4', 'iem'],
  ['SR 2050', 'iem'],
  ['block 21 ifb', 'iem'],
  ['SMQV', 'mic'],
  ['P10T lav', 'iem'],
])('"%s" is used as %s', (text, kind) => expect(matches(text)[0].kind).toBe(kind));

test('a frequency finds the bands that tune it, gaps respected', () => {
  expect(search('500 mhz').every((band) => band.lowMHz <= 500 && band.highMHz >= 500)).toBe(true);
  expect(search('520')).toEqual(expect.arrayContaining(search('520 mhz')));
  expect(search('k54 655 MHz')).toHaveLength(2);
  expect(search('k54 630 MHz')).toEqual([]);
});

test.each(['iem', 'shure', 'ULXD1', '600 mhz'])(
  'among equal matches of "%s", current US bands lead',
  (text) => {
    const flags = search(text).map((band) => Number(band.currentInUs));
    expect(flags).toEqual([...flags].sort().reverse());
  },
);

test('any text lists each band at most once, and too long a text is refused', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.string()), (text) => {
      const found = search(text);
      expect(new Set(found).size).toBe(found.length);
    }),
    { seed: 1 },
  );
  expect(() => search('a'.repeat(MAX_SEARCH_LENGTH + 1))).toThrow('characters or fewer');
});
