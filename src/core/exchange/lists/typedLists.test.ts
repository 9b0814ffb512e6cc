import fc from 'fast-check';
import { linesOf, readLines } from '../../../../tests/support/lists';
import { readFrequencyFile } from './readFrequencyFile';

const khzOf = (figures) => figures.map(({ frequencyKhz }) => frequencyKhz);
const BOTH = ['Host 482.350', 'Guest 484.900'];

test.each([
  '500.250\n501.3',
  '\ufeff500.250\r\n\r\n501.300\r\n',
  '500.25,501.3',
  '500250,501300',
  '500,250; 501,3',
  '500,250, 501,300',
  '500.250 MHz\t501300kHz',
  'A 500.250M / 0.5013 GHz',
  'A 500.250\nB 501300',
  '500250000 501,300,000 Hz',
  '500 250 kHz, 501\u202f300',
  '500,250.0 kHz\n501.300 kHz',
  '5.0025E+05|501.3000000001',
  '1. 500.250\n2.501.300',
  '５００．２５０ ５０１．３',
  '5OO.250 and 501.30O.',
  'Plan for 6 Jan 2027, 470-608 MHz, 25 kHz steps\n2027-01-06 09:00\n06.01.2027\nName MHz\n500.250 -85.5 dBm\n501.300 500 mW',
  'Block 470 500.250 (64.25)\nSM58 ew500 PSM 1000 501.300',
  'Call 615-555-0100 or (615) 555-0101\n192.168.1.200\n34.052, -118.244\n$450.00 a day\nWi-Fi on 2.4 GHz\nA 500.250 B 501.300',
  'Stay below 608 MHz, between 470 and 512 MHz, out of the 600 MHz band\n500.250, 501.300',
  'Name,Frequency (MHz),Power,Serial,Day rate\nA,500.250,250,523450,475.00\n,,,\nB,"501,300",100,654320,475.00',
  'Name,Frequency\nA,500.250\n501.300',
  'Name,Frequency\nA,500.250\nB,n/a\nC,501.300\nTotal,1001.550',
  'Frequencies, Tuesday\n500.250, 501.300',
  'Frequency, MHz\n500,250\n501,300',
  'Channel;MHz;kHz\n19;500,25;500250\n19;501,3;501300',
])('finds the two frequencies in %j', async (text) => {
  expect(khzOf((await readFrequencyFile(text)).entries)).toEqual([500_250, 501_300]);
});

test.each([
  'Host,482.350\nGuest,484.9',
  '"Host";482,350\nGuest: 484.9 MHz',
  '482.350 Host; 484.900 - Guest',
  '1) 482.350 Host\n2. Guest 484.900',
  '[9/1/27, 10:02] Host is on 482.350 and Guest is at 484.900, thanks',
  '> Host = 482.350 (lav), Guest = 484.900 (handheld)',
  'Hi, our freqs\nHost 482.350, Guest 484.900',
  'Hi, our freqs\nHost 482.350, as before\nGuest 484.900, new',
  'Name,Frequency,Notes\nHost,482,350\nGuest,484,9,on the left',
  'sep=;\nGala, 9 Jan\nHall, Nashville\nName;Frequenz\nHost;482,35\nGuest;484,9',
  'Ch,Talent,Freq,Notes\n1,Host,482.350,"two\nlines; was 500.250"\n2,Guest,484.900,a;b',
  'Name\tOld freq\tNew freq\nHost\t500.250\t482.350\nGuest\t501.300\t484.900',
  'Name,Freq,,Name,Freq\nHost,482.350,,Guest,484.900',
  'Freq,Name,,Freq,Name\n482.350,Host,,484.900,Guest',
  'Name,Freq\nHost,482.350\n\nMHz,Pack,Talent\n484.900,7,Guest',
  '| Who | MHz |\n|---|---|\n| Host | 482.350 |\n| Guest | 484.900 |',
  '<meta charset="utf-8"><ul><li>Host&nbsp;482.350<li>Guest <b>484</b>.900</ul>',
])('reads the names in %j', async (text) => expect(await readLines(text)).toEqual(BOTH));

test.each([
  ['Name,Frequency\n"Host,482.350\nGuest,484.900', ['"Host 482.350', 'Guest 484.900']],
  ['482.350 (Host), 484.9 (Guest)', BOTH],
  [
    'Zone,Name,MHz\nHall,A,482.35\n,B,now 484.9\nhall,C,491.125\nIFB is on 566.4,,',
    ['A 482.350', 'B 484.900', 'C 491.125', 'IFB 566.400'].map((line) => `${line} @Hall`),
  ],
  ['Host 482\nGuest 485', ['Host 482.000', 'Guest 485.000']],
  ['500 501.3\n500', ['500.000', '501.300', '500.000']],
  ['IFB 72.100\n1445.250\nWalkie 462.5625', ['IFB 72.100', '1445.250', 'Walkie 462.563']],
  ['482.350 - 484.900 - 491.125', ['482.350', '484.900', '491.125']],
  ['Lectro 470 - 482.350\new 300/500 G4: 484.900', ['Lectro 470 482.350', 'ew 300/500 G4 484.900']],
  [
    'Host 482.350 (backup 495.7)\nBackup vocals 484.9',
    ['Host 482.350', 'backup 495.700 backup', 'Backup vocals 484.900'],
  ],
  [
    'Zone: Hall\nHost 482.35\nSpares:\n495.7\n\nZone: Foyer\n484.9',
    ['Host 482.350 @Hall', '495.700 @Hall backup', '484.900 @Foyer'],
  ],
  [
    'Name,Mic freq,IEM\nHost,482,566.4\nGuest,1790,570',
    ['Host 482.000', 'Host 566.400', 'Guest 1790.000', 'Guest 570.000'],
  ],
  [
    'Zone,Name,MHz,Status\nHall,Host,482.35,Live\nHall,,495.7,Spare',
    ['Host 482.350 @Hall', '495.700 @Hall backup'],
  ],
  ['Name,Frequency\nHost,482.350\nLee, Ana,484.900', ['Host 482.350', 'Lee, Ana 484.900']],
  [
    '<table><tr><th>Zone<th>Name<th>MHz<tr><td rowspan=2>Hall<td><p>Host</p><td>482.35<tr><td>Guest<td>484.9</table>',
    ['Host 482.350 @Hall', 'Guest 484.900 @Hall'],
  ],
])('reads %j', async (text, lines) => expect(await readLines(text)).toEqual(lines));

test.each([
  ['Boom 501', [501_000], /whole number/],
  ['537.6-563.1', [537_600, 563_100], /range/],
  ['500.250.000', [500_250], /more than one way/],
  ['500,525,550', [500_525, 500_000, 525_000, 550_000], /more than one way/],
  ['1,445.250', [1_445_250, 445_250], /more than one way/],
  ['Boom 500 250', [500_250], /more than one way/],
  ['Boom 48.2350', [48_235], /Far from/],
])('passes over %j, says why, and reads on', async (line, frequencies, reason) => {
  const file = await readFrequencyFile(`Host 482.350\n${line}\nGuest 484.900`);
  expect([linesOf(file), khzOf(file.passedOver)]).toEqual([BOTH, frequencies]);
  expect(file.passedOver[0]).toMatchObject({ line, reason: expect.stringMatching(reason) });
});

test('a table gives its gear, and names what it passed over and the units that lost their frequency', async () => {
  const file = await readFrequencyFile(
    'Name,Make,Model,Band,Type,Frequency,Notes\nHost,Shure,P10T,G10 (470-542 MHz),IEM,482.350,was 500.250\nBoom,,,,,#REF!,\nLav,,,,,50025,',
  );
  const gear = { maker: 'Shure', model: 'P10T', band: 'G10', kind: 'iem', rangesKhz: [[470_000, 542_000]] };
  expect(file).toMatchObject({
    entries: [{ name: 'Host', gear }],
    passedOver: [{ name: 'Host', frequencyKhz: 500_250, reason: 'In the column “Notes”' }],
    warnings: ['No frequency could be read for 2 units: Boom and Lav.'],
  });
});

test('amid any clutter, a frequency is taken, passed over or kept in a name', async () => {
  const piece = fc.constantFrom(
    ...'0 1 25 500 . , ; " - ( # e+ MHz Freq Band Lav é'.split(' '),
    ' ',
    '\t',
    '\n',
  );
  const clutter = fc.array(piece, { maxLength: 8 }).map((pieces) => pieces.join(''));
  const start = fc.constantFrom('', 'Name,Freq,Band,Notes\nA,500.250,,\n');
  const property = fc.asyncProperty(start, clutter, clutter, async (table, before, after) => {
    const { entries, passedOver } = await readFrequencyFile(`${table}${before} 543.275 MHz ${after}`);
    return /543\.?275/.test(JSON.stringify([entries, khzOf(passedOver)]));
  });
  await fc.assert(property, { seed: 9, numRuns: 3000 });
});

test('reads a table that has its headings down the side', async () => {
  const { entries } = await readFrequencyFile(
    'Gala RF\nUnit,Host,Guest\nFreq,482.350,485\nBackup,495.7,\nTotal,978.05,485',
  );
  expect(entries).toMatchObject([
    { name: 'Host', frequencyKhz: 482_350 },
    { name: 'Host', frequencyKhz: 495_700, backup: true },
    { name: 'Guest', frequencyKhz: 485_000 },
  ]);
});

test('reads a bag’s hops and IFB from columns of their own, and not a band’s ends', async () => {
  const { entries } = await readFrequencyFile(
    'Talent,Freq,Hop to cam,IFB,From,To (MHz)\nAnna,470.350,540.100,216.025,470.100,537.575',
  );
  expect(khzOf(entries)).toEqual([470_350, 540_100, 216_025]);
});
