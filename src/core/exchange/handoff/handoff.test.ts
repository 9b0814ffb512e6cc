import fc from 'fast-check';
import { asciiText } from './asciiText';
import type { ExclusionRow } from './rows';
import { spreadsheetCsv } from './spreadsheetCsv';
import { workbenchExclusions, workbenchFrequencyList } from './workbench';
import { wsmExclusionList, wsmFrequencyList } from './wsm';

const WSM_HEADER = 'name;type;frequency;tolerance;minfrequency;maxfrequency;priority;squelchlevel\n';
const BOOM = { name: 'Boom 1', frequencyKhz: 476_350 };
const TV_22: ExclusionRow = { name: 'TV 22 occupied', rangeKhz: [518_000, 524_000] };

test('Workbench frequency list', () => {
  expect(workbenchFrequencyList([BOOM, { frequencyKhz: 1_435_000 }])).toBe('476.350\r\n1435.000\r\n');
});

test('Workbench exclusions', () => {
  expect(workbenchExclusions([{ ...TV_22, name: 'TV 22 <A&É>' }], new Date(2027, 0, 6, 9, 5, 0))).toBe(
    `<global_exclusions version="1.1" appl_version="6.15" source="Wireless Mic Frequency Planner" date="Wed Jan 06 2027" time="09:05:00">
  <freq_range_exclusions>
    <range>
      <frequency units="kHz">
        <start>518000</start>
        <end>524000</end>
      </frequency>
      <source>User defined</source>
      <notes>TV 22 &lt;A&amp;E&gt;</notes>
      <exclude>1</exclude>
    </range>
  </freq_range_exclusions>
</global_exclusions>
`,
  );
});

test('WSM lists', () => {
  expect(wsmFrequencyList([BOOM])).toBe(`${WSM_HEADER}Boom 1;0;476350;0;476350;476350;2;5\n`);
  expect(wsmExclusionList([TV_22])).toBe(`${WSM_HEADER}TV 22 occupied;3;0;0;518000;524000;4;5\n`);
});

test('any name leaves a WSM row one unquoted ASCII line of eight fields', () => {
  const name = fc.oneof(
    fc.string(),
    fc.string({ unit: 'binary' }),
    fc.constantFrom('a；b', '= ;+x\n', '“x”'),
  );
  const property = fc.property(name, (text) => {
    const row = wsmFrequencyList([{ ...BOOM, name: text }]).slice(WSM_HEADER.length);
    expect(row).toMatch(/^(?![=+@-])[ !#-:<-~]*(;\d+){7}\n$/);
  });
  fc.assert(property, { seed: 10, numRuns: 500 });
});

test('CSV is UTF-8, and no cell can run as a formula', () => {
  expect(spreadsheetCsv([['=1+1', ' \n@a\nb', '＝x', '田中', 'a,"b"', -85]])).toBe(
    `\ufeff"'=1+1","'@a b","'＝x",田中,"a,""b""",-85\r\n`,
  );
});

test('folds text to ASCII', () => {
  expect(asciiText(' Zoë’s Straße\r\n−78 dBµV 🎤 ')).toBe("Zoe's Strasse -78 dBuV ?");
});
