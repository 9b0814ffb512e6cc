import fc from 'fast-check';
import { deflateRawSync, gzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { linesOf, listText, readLines } from '../../../../tests/support/lists';
import { sheetXml, workbook } from '../../../../tests/support/workbook';
import { InputError } from '../../base/errors';
import { MAX_FREQUENCY_FILE_BYTES } from './limits';
import { readFrequencyFile } from './readFrequencyFile';
import { readTable } from './readTable';

const THREE = ['Host 482.350', 'Guest 484.900', 'Roamer 491.125'];
const ZONED = ['Host 482.350 @Hall', 'Guest 484.900 @Hall', 'Roamer 491.125 @Foyer'];
const SHOW = listText('show.shw');
const FILES = [
  ['backup-column.csv', [THREE[0], 'Host 495.700 backup', ...THREE.slice(1)], []],
  ['ias-report.html', ZONED, []],
  ['message.txt', [...THREE, 'IFB 566.400'], []],
  ['project.wsm', ['Host 482.350 @Stage', ...THREE.slice(1), '495.700 @Stage backup'], [470]],
  ['show.shw', ['Zoë & Al 482.350 @Hall', ZONED[1], 'Ears 482.350 @Tent', '495.700 @Hall backup'], [470.125]],
  ['side-by-side-groups.csv', ['1 518.400', '1 519.250', '2 521.500', '2 522.550'], [518, 542]],
  ['soundbase-report.txt', THREE, []],
  ['soundbase-site.json', ZONED, [566.4]],
  ['with-address.txt', THREE, [520]],
  [
    'workbench6-report.csv',
    [...THREE.map((line) => `${line} @Default`), '495.700 @Default backup'],
    [520, 470, 530, 533.25],
  ],
  ['workbench7-zones.csv', [...ZONED.slice(0, 2), 'Roamer 487.450 @Foyer'], []],
];

test.each(FILES)('reads %s, pasted or as Windows saves it', async (name, lines, passedOverMHz) => {
  const file = await readFrequencyFile(listText(name));
  expect(linesOf(file)).toEqual(lines);
  expect([file.passedOver.map(({ frequencyKhz }) => frequencyKhz / 1000), file.warnings]).toEqual([
    passedOverMHz,
    [],
  ]);
  const utf16 = Buffer.from(`\ufeff${listText(name).replace(/\r?\n/g, '\r\n')}`, 'utf16le');
  expect(await readFrequencyFile(utf16, 'misnamed.pdf')).toEqual(file);
});

describe('Workbench', () => {
  test('a show gives its gear, profiles, tracking filters, zones apart, exclusions and place', async () => {
    const file = await readFrequencyFile(SHOW);
    expect(file).toMatchObject({
      title: 'Spring Gala',
      place: 'Nashville, TN 37201',
      excludedChannels: [20],
      apart: [['Hall', 'Tent']],
    });
    const [, guest, ears] = file.entries;
    expect(guest.profile).toMatchObject({ spacingKhz: 350, im3TwoKhz: 75, filterKhz: 70_000 });
    expect(ears.profile).toEqual({
      spacingKhz: 375,
      im3TwoKhz: 250,
      im3ThreeKhz: 50,
      im5TwoKhz: 40,
      im7TwoKhz: 30,
      im9TwoKhz: 20,
    });
    expect(ears.gear).toEqual({
      maker: 'Shure',
      series: 'PSM1000',
      model: 'PSM1000',
      band: 'G10',
      kind: 'iem',
    });
  });

  test('zones are never freer than the matrix says, and foreign channels are not ours', async () => {
    expect((await readFrequencyFile(SHOW.replace('<ch-ch>0', '<ch-ch>1'))).apart).toEqual([]);
    const joined = await readFrequencyFile(SHOW.replace('<ch-imd>0', '<ch-imd>1'));
    expect([new Set(joined.entries.map(({ zone }) => zone)), joined.apart]).toEqual([
      new Set(['Hall + Tent']),
      [],
    ]);
    expect((await readFrequencyFile(SHOW.replace('512.000', '514.000'))).excludedChannels).toEqual([]);
  });

  test('a workspace has no inventory', async () => {
    const data = /<coordinated_data_root>[^]*<\/coordinated_data_root>/.exec(SHOW)[0];
    const lines = await readLines(`<coord_workspace_ex_root>${data}</coord_workspace_ex_root>`);
    expect(lines).toEqual(['Zoë & Al 482.350 @Hall', 'Ears 482.350 @Tent', '495.700 @Hall backup']);
  });

  test('a report gives its place, exclusions and names with commas, and notices missing rows', async () => {
    const exclusions =
      '"Exclusions"\n"Active TV Channels (3)"\nType,Channels,,\nDigital,25, 7, 20,,\n"Other Exclusions (1)"\nSingle,Manual,543,350 MHz,';
    const report = listText('workbench6-report.csv')
      .replace('Host', 'Lee, Ana')
      .replace(/.*Guest.*/, '')
      .replace(/"Generated/, `${exclusions}\n$&`);
    expect(await readFrequencyFile(report)).toMatchObject({
      title: 'Spring Gala',
      place: 'Example Hall, 520 Example Road, Sample City, TN 37201',
      excludedChannels: [7, 20, 25],
      entries: [
        { name: 'Lee, Ana', gear: { model: 'ULXD4Q', band: 'G50' } },
        { name: 'Roamer' },
        { gear: { series: 'ULXD' } },
      ],
      warnings: [expect.stringMatching(/holds 4 frequencies, but lists 3/)],
    });
  });

  test('a report reads the same from a spreadsheet, or copied from its PDF', async () => {
    const report = listText('workbench7-zones.csv');
    const sheet = workbook(sheetXml(report.split('\n').map((line) => line.split(','))));
    for (const input of [sheet, report.replace(/,/g, ';'), report.replace(/[, ]/g, '\u00a0')]) {
      expect(await readLines(input)).toEqual(await readLines(report));
    }
  });
});

test('WSM gives ranges, kinds and profiles, and its report’s bands are not carriers', async () => {
  const gear = { model: 'SR 2050', kind: 'iem', rangesKhz: [[470_000, 516_000]] };
  expect((await readFrequencyFile(listText('project.wsm'))).entries[0]).toMatchObject({
    gear: { ...gear, model: 'SR IEM G4' },
    profile: { spacingKhz: 400, im3TwoKhz: 200, im3ThreeKhz: 100 },
  });
  const report = `<html><div>WSM Coordination Report</div>
    <table><tr><th>Name<th>Frequencies / Range<tr><td>Offered<td>510.100 MHz</table>
    <div>Devices:</div><div>IEM Systems:</div>
    <table><tr><th>#<th>Name<th>Stationary device<th>Frequency range<th>Frequency<th>Portable device
    <tr><td>1<td>Host<td>SR 2050<td>470.000 - 516.000 MHz<td>482.350 MHz<td>EK 2000</table></html>`;
  expect(await readFrequencyFile(report)).toMatchObject({
    entries: [{ name: 'Host', frequencyKhz: 482_350, gear }],
    passedOver: [{ frequencyKhz: 510_100 }],
  });
});

test('SoundBase: gzipped, one zone, or its report copied without columns', async () => {
  expect(await readLines(gzipSync(listText('soundbase-site.json')))).toEqual(ZONED);
  const zone = { zone: { _id: 'a', name: 'Hall' }, groups: [], freqs: [{ freq: 482_350_000, name: 'Host' }] };
  expect(await readLines(JSON.stringify(zone))).toEqual([ZONED[0]]);
  const copied =
    'Model Band Name Preset Spacing Frequency\nULXD4 V50 Lav 1 308.150 174.200\nEW IEM G4 A1 Host 2.550 482.350';
  expect(await readLines(copied)).toEqual(['Lav 1 174.200', 'Host 482.350']);
});

test('a workbook’s sheets are all read, as Excel shows their figures', async () => {
  const mics = sheetXml([
    ['Gala'],
    [],
    ['Name', 'Frequency'],
    ['Host', 482.35000000000002 + 6e-14],
    ['Guest', 485],
  ]);
  expect(await readLines(workbook(mics, '', sheetXml([[491.125, 'Roamer']])))).toEqual([
    THREE[0],
    'Guest 485.000',
    THREE[2],
  ]);
});

test('readTable gives the same cells from any kind of table', async () => {
  const rows = [
    ['Date', 'City'],
    ['2027-01-09', 'Nashville, TN'],
  ];
  for (const input of [
    'Date,City\r\n\r\n2027-01-09,"Nashville, TN"\r\n',
    ...['\t', ';', ' | '].map((delimiter) => rows.map((row) => row.join(delimiter)).join('\n')),
    '<table><tr><th>Date<th>City<tr><td>2027-01-09<td>Nashville,<br>TN</table>',
    workbook(sheetXml([['Tour']]), sheetXml([rows[0], [{ days: 46_396 }, rows[1][1]]])),
  ]) {
    expect((await readTable(input, 'tour')).at(-1)).toEqual(rows);
  }
  await expect(readTable(SHOW, 'tour')).rejects.toThrow('tour is XML');
});

describe('bad files', () => {
  const tooLarge = () => Buffer.alloc(MAX_FREQUENCY_FILE_BYTES + 1, ' ');

  /** Deflated data is stored as it is and then marked as deflated, so the archive states a small size. */
  function zipBomb() {
    const archive = zipSync({ 'xl/workbook.xml': Uint8Array.from(deflateRawSync(tooLarge())) }, { level: 0 });
    archive[8] = 8;
    return archive;
  }

  test.each([
    [/is a PDF.*copy its text/, () => Buffer.from('%PDF-1.7\n\0')],
    [/older Office file/, () => Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0)],
    [/not a text file/, () => Uint8Array.of(1, 0, 2)],
    [/not an .xlsx workbook/, () => zipSync({ 'word/document.xml': Uint8Array.of(1) })],
    [/exclusion list/, () => '<global_exclusions><start>518000</start></global_exclusions>'],
    [/not a SoundBase/, () => '{"version":1}'],
    [/damaged: it is cut short/, () => SHOW.slice(0, -200)],
    [/damaged: it is cut short/, () => listText('ias-report.html').slice(0, -200)],
    [/damaged: its <channel> is never closed/, () => SHOW.replace('</channel>', '')],
    [/damaged: its JSON/, () => listText('soundbase-site.json').slice(0, -20)],
    [/damaged: its compressed data/, () => gzipSync(SHOW).subarray(0, 400)],
    [/damaged: its compressed data/, () => workbook(sheetXml([[482.35]])).subarray(0, -30)],
    [/too large\. The limit is 32 MB/, tooLarge],
    [/too large once unpacked/, () => gzipSync(tooLarge())],
    [/too large once unpacked/, zipBomb],
    [/too many cells/, () => workbook('<row r="90000"><c r="XFD90000"><v>1</v></c></row>')],
    [/too many frequencies\. The limit is 10,000/, () => '500.250\n'.repeat(10_001)],
    [/too many levels/, () => `<show>${'<a>'.repeat(300)}`],
  ])('are refused with %s', async (message, make) => {
    const error = await readFrequencyFile(make(), 'gala').catch((thrown) => thrown);
    expect(error).toBeInstanceOf(InputError);
    expect(error.message).toMatch(new RegExp(`^gala .*${message.source}`));
  });

  test('with any stretch cut out, a file is read or refused in plain words', async () => {
    const samples = [
      ...FILES.map(([name]) => Buffer.from(listText(name))),
      gzipSync(SHOW),
      workbook(sheetXml([['Host', 482.35]])),
    ];
    const property = fc.asyncProperty(
      fc.constantFrom(...samples),
      fc.nat(),
      fc.nat(60),
      async (bytes, at, length) => {
        const start = at % bytes.length;
        const cut = Buffer.concat([bytes.subarray(0, start), bytes.subarray(start + length)]);
        return readFrequencyFile(cut).then(
          ({ entries }) => entries.every(({ frequencyKhz }) => frequencyKhz >= 25_000),
          (error) => error instanceof InputError,
        );
      },
    );
    await fc.assert(property, { seed: 11, numRuns: 800 });
  });
});
