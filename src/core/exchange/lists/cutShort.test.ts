import { listText } from '../../../../tests/support/lists';
import { readFrequencyFile } from './readFrequencyFile';

const warningsOf = async (text) => (await readFrequencyFile(text)).warnings;

test.each(['workbench6-report.csv', 'workbench7-zones.csv'])(
  '%s says that part is missing, wherever it is cut',
  async (name) => {
    const report = listText(name);
    for (let end = report.indexOf('Host'); end < report.indexOf('Generated'); end += 5) {
      expect(await warningsOf(report.slice(0, end))).toEqual([expect.stringContaining('may be missing')]);
    }
  },
);

test.each([
  'Name,Frequency\nHost,482.350\nGuest,484.900\nRoamer,491.12',
  'Host 482.350, Guest 484.900, Roamer 491.1',
  'Name,Frequency (MHz),Display,Gear,Zone,Use\r\n"Lee, Ana, Bo, Cy, Di",482.3',
  'name;type;frequency;tolerance;minfrequency;maxfrequency\r\nHost;0;4823',
  listText('soundbase-report.txt').replace(/(491\.12)[^]*/, '$1'),
])('a list that breaks off inside a frequency says so (%#)', async (text) => {
  expect(await warningsOf(text)).toContainEqual(expect.stringContaining('It seems to break off at'));
});

test.each([
  'Host 482.350\nGuest 484.925\nRoamer 491.1\n',
  'Host 482.35\nGuest 484.925\nBoom 486.125\nRoamer 491.1',
  'Host 482.350\nGuest 484.925\nRoom 512',
  'Name,Frequency,Backup\nHost,482.350,495.700\nGuest,484.900',
])('a list that merely ends is left in peace (%#)', async (text) => {
  expect(await warningsOf(text)).toEqual([]);
});
