import fc from 'fast-check';
import Papa from 'papaparse';
import { realData } from '../../../../tests/support/data';
import { formatFrequency, formatRanges } from '../../base/format';
import { loadCatalogue } from '../../gear/catalogue';
import { blockLabel } from '../../gear/coverage';
import { workbenchFrequencyList } from '../handoff/workbench';
import { wsmExclusionList, wsmFrequencyList } from '../handoff/wsm';
import { readFrequencyFile } from './readFrequencyFile';

const COLUMNS =
  'Name,Frequency (MHz),Display,Gear,Zone,Use,TV channel,Reach,Permission,Power limit,Note'.split(',');
const AWKWARD = [
  '田中',
  'Lectro 470',
  'ew 300/500 G4 Aw+ 1',
  '518.200',
  'a: b',
  '=Ana;',
  "'=x",
  'Total',
  'Frequency',
  'Spare',
].concat(['x: 500.250 MHz (spare)', 'Frequency plan: 2', 'RF zone: A', '"Al", <b>', 'a|b|c;d;e']);
const name = fc.oneof(
  fc.constantFrom(...AWKWARD),
  fc
    .oneof(fc.string(), fc.string({ unit: 'grapheme' }))
    .map((text) => text.trim())
    .filter(Boolean),
);
const unit = fc.record({
  name,
  share: fc.nat(100),
  backup: fc.boolean(),
  zone: fc.constantFrom(undefined, 'Hall (east)', 'Spare'),
});

function message(units, block) {
  const lines = units.map(({ name, frequencyKhz, backup, zone }) => {
    const note = [backup && 'spare', zone && `TV 19, zone ${zone}`].filter(Boolean).join(', ');
    return `${name}: ${formatFrequency(frequencyKhz)} MHz${note && ` (${note})`}`;
  });
  const heading = `Lavs · ${blockLabel(block)} · Half reach`;
  return [
    'Frequency plan: Studio 520',
    'Revision 3',
    heading,
    ...lines,
    `It tunes ${formatRanges(block.rangesKhz)}.`,
  ].join('\n');
}

function csv(units, block) {
  const rows = units.map(({ name, frequencyKhz, backup, zone }) => {
    const megahertz = formatFrequency(frequencyKhz);
    return [
      name,
      megahertz,
      megahertz,
      blockLabel(block),
      zone,
      backup ? 'Spare' : 'Unit',
      19,
      'Half',
      'Allowed',
      '50 mW',
      '',
    ];
  });
  const note = [...Array(10).fill(''), `It tunes ${formatRanges(block.rangesKhz)}.`];
  return `\ufeff${Papa.unparse([COLUMNS, ...rows, note], { escapeFormulae: /^'*[=+\-@\t\r]/ })}`;
}

test('our text and CSV read back exactly, for every band and any name', async () => {
  for (const [seed, block] of (await loadCatalogue(realData)).entries()) {
    const [low, high] = block.rangesKhz[0];
    const units = fc.sample(unit, { seed, numRuns: 1 + (seed % 6) }).map(({ share, ...rest }) => ({
      ...rest,
      frequencyKhz: low + Math.round(((high - low) * share) / 100),
    }));
    for (const text of [message(units, block), csv(units, block)]) {
      const { entries, passedOver } = await readFrequencyFile(Buffer.from(text));
      expect([entries.map(({ gear, ...entry }) => entry), passedOver]).toEqual([units, []]);
    }
    for (const text of [workbenchFrequencyList(units), wsmFrequencyList(units)]) {
      const { entries } = await readFrequencyFile(text);
      expect(entries).toMatchObject(units.map(({ frequencyKhz }) => ({ frequencyKhz })));
    }
  }
});

test('what holds no carrier gives none, and a line added by hand is passed over', async () => {
  const empty = 'Frequency plan: Hall\nLavs · Lectro 470\nLectro 470: no frequency';
  for (const text of [empty, wsmExclusionList([{ name: 'TV 22', rangeKhz: [518_000, 524_000] }])]) {
    expect((await readFrequencyFile(text)).entries).toEqual([]);
  }
  expect(await readFrequencyFile('Frequency plan: Hall\nHost: 482.350 MHz\nGuest 484.9')).toMatchObject({
    title: 'Hall',
    entries: [{ name: 'Host' }],
    passedOver: [{ frequencyKhz: 484_900 }],
  });
});
