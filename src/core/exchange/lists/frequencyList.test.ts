import fc from 'fast-check';
import { InputError } from '../../base/errors';
import { formatFrequency } from '../../base/format';
import { messageText } from '../handoff/messageText';
import { spreadsheetCsv } from '../handoff/spreadsheetCsv';
import { workbenchFrequencyList } from '../handoff/workbench';
import { wsmExclusionList, wsmFrequencyList } from '../handoff/wsm';
import { readFrequencyList } from './frequencyList';

const khzOf = (text: string) => readFrequencyList(text).map((entry) => entry.frequencyKhz);

test.each([
  '500.250\n501.3',
  '\ufeff500.250\r\n\r\n501.300\r\n',
  '500.25,501.3',
  '500250,501300',
  '500,250; 501,3',
  '500,250, 501,300',
  '500.250 MHz\t501300kHz',
  '500.250M / 0.5013 GHz',
  '500250000 501300000',
  '500 250 kHz, 501\u202f300',
  '500,250.0 kHz\n501,300 kHz',
  '5.0025E+05|501.3000000001',
  '500.250 - 501.300',
  '1. 500.250\n2. 501.300',
  '５００．２５０ ５０１．３',
  'Plan for 6 Jan 2027, 470-608 MHz, 25 kHz steps\n2027-01-06 09:00\n06.01.2027\nName MHz\n500.250 -85.5 dBm\n501.300 250 mW',
  'Block 470 500.250 (64.25)\nSM58 ew500 PSM 1000 501.300',
  'Name,Frequency (MHz),Power,Serial\nA,500.250,250,123456\n,,,\nB,"501,300",100,654321',
  'Name,Frequency,Spare\nA,500.250,501.300',
  'Name,Frequency\nA,500.250\n501.300',
  'Name,Frequency\nA,500.250\nB,n/a\nC,501.300\nTotal,1001.550',
  'Frequencies, Tuesday\n500.250, 501.300',
  'Channel;MHz;kHz\n19;500,25;500250\n19;501,3;501300',
])('reads %j', (text) => expect(khzOf(text)).toEqual([500_250, 501_300]));

test.each([
  'Lav 1 500.250\nCh 24 501',
  'Lav 1,500.250\nCh 24,501.000',
  '"Lav 1";500,250\nCh 24: 501 MHz',
  '500.250 Lav 1\n501 - Ch 24',
  'Lav 1 = 500.250, Ch 24 = 501',
  '500.250 Lav 1; 501.0 Ch 24',
  '1) 500.250 Lav 1\n2) 501.000 Ch 24',
  'Freq\tName\n500250\tLav 1\n501000\tCh 24',
])('reads the names in %j', (text) => {
  expect(readFrequencyList(text)).toEqual([
    { name: 'Lav 1', frequencyKhz: 500_250 },
    { name: 'Ch 24', frequencyKhz: 501_000 },
  ]);
});

test('keeps whole numbers, repeats and other bands', () => {
  expect(khzOf('500 501 502\n500\n500, 501.3\nIFB 72.100\n1445.250\n2405.5')).toEqual([
    500_000, 501_000, 502_000, 500_000, 500_000, 501_300, 72_100, 1_445_250, 2_405_500,
  ]);
});

test.each([
  '500.250.000',
  '500,525,550',
  '1,445.250',
  '500,501.3',
  '500,250.00',
  '500 525',
  '500. 250',
  '5OO.250',
  '500.25O',
  '50025',
  '5.00250',
  '500.2505',
  '500250 MHz',
  '500.250 kHz',
  '537.6-563.1',
  'Boom 501 Lav 502.5',
])('refuses %j and names its line', (line) => {
  expect(() => readFrequencyList(`500.250\n\n${line}`)).toThrow(/^Line 3: "/);
});

test.each(['#REF!', 'NaN', '50'])('refuses %s in a frequency column', (cell) => {
  expect(() => readFrequencyList(`Name,MHz\nBoom,${cell}`)).toThrow(/^Line 2: /);
});

test('reads back every export', () => {
  const row = fc.record({
    name: fc.constantFrom('Lav 1', 'Ch 24', 'Boom', 'Room 512', 'Vox 201', 'SM58', 'Anna, lead', 'IEM 600'),
    frequencyKhz: fc.integer({ min: 169_000, max: 960_000 }),
  });
  const property = fc.property(fc.array(row), (rows) => {
    const cells = rows.map(({ name, frequencyKhz }) => [
      name,
      formatFrequency(frequencyKhz),
      'Block 470',
      '64.25',
    ]);
    const noted = rows.map((one) => ({ ...one, note: 'TV 19, Block 470 code 64.25, 50 mW' }));
    expect(
      readFrequencyList(spreadsheetCsv([['Name', 'Frequency (MHz)', 'Band', 'Code'], ...cells])),
    ).toEqual(rows);
    expect(readFrequencyList(messageText('Plan, 6 Jan 2027', noted))).toEqual(rows);
    expect(readFrequencyList(wsmFrequencyList(rows))).toEqual(rows);
    expect(khzOf(workbenchFrequencyList(rows))).toEqual(rows.map((one) => one.frequencyKhz));
  });
  fc.assert(property, { seed: 8 });
  expect(khzOf(wsmExclusionList([{ name: 'TV 22', rangeKhz: [518_000, 524_000] }]))).toEqual([]);
});

test('amid any clutter, finds a frequency or says why not', () => {
  const piece = fc.constantFrom(...'0 1 25 500 . , ; " - ( # e+ MHz Freq Lav é'.split(' '), ' ', '\t', '\n');
  const clutter = fc.array(piece, { maxLength: 8 }).map((pieces) => pieces.join(''));
  const property = fc.property(clutter, clutter, (before, after) => {
    let found: number[];
    try {
      found = khzOf(`${before} 543.275 MHz ${after}`);
    } catch (error) {
      return error instanceof InputError && error.message.startsWith('Line ');
    }
    return found.includes(543_275);
  });
  fc.assert(property, { seed: 9, numRuns: 5000 });
});

test('refuses what is too long or not text', () => {
  expect(() => readFrequencyList('500.250\n'.repeat(30_000))).toThrow(/too long/);
  expect(() => readFrequencyList('PK\0\0')).toThrow(/not a text file/);
});
