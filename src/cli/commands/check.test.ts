import { micplan, pipeToMicplan } from '../../../tests/support/cli';
import { listPath, listText } from '../../../tests/support/lists';
import { sheetXml, workbook } from '../../../tests/support/workbook';

const check = (input, ...flags) => pipeToMicplan(input, 'check', '-', ...flags);
const kinds = (input, ...flags) =>
  check(input, '--json', ...flags)
    .json()
    .conflicts.map(({ kind }) => kind);

test('uses a show’s own profiles and zones, unless a flag sets the profile', () => {
  // 350 kHz suits the show's profile and not ours. The zones share 482.350, and are apart.
  const show = listText('show.shw').replace('484900', '482700');
  expect(check(show, '--json').json()).toMatchObject({
    format: 'Wireless Workbench show',
    conflicts: [],
    frequencies: [{ name: 'Zoë & Al', zone: 'Hall' }, {}, {}, { frequencyKhz: 495_700, backup: true }],
  });
  expect(kinds(show, '--profile', 'mic')).toEqual(['spacing']);
  expect(kinds(show, '--spacing', '375')).toEqual(['spacing']);
});

test('takes a report’s profiles from its gear, but not a typed table’s', () => {
  expect(kinds(listText('workbench7-zones.csv').replace('484.900', '482.700'))).toEqual([]);
  expect(
    kinds(
      workbook(
        sheetXml([
          ['Model', 'MHz'],
          ['AD4D', 482.35],
          ['AD4D', 482.7],
        ]),
      ),
    ),
  ).toEqual(['spacing']);
});

test('tells what it passed over, and which conflicts need a backup', () => {
  expect(check('Host 482.350, Guest 485\nSpare 482.5').stdout.split('\n')).toEqual([
    'Host (482.350) and Spare backup (482.500) are 150 kHz apart, and need 400 kHz between them.',
    'Passed over 485.000 in "Host 482.350, Guest 485". A whole number with no unit.',
    '1 conflict among 2 frequencies, counting 1 backup.',
    'Without the backups: 0 conflicts.',
    '',
  ]);
});

test('plan and scan read standard input, under their limits', () => {
  const request = JSON.stringify({ rangesKhz: [[500_000, 500_000]], groups: [{ name: 'Lav', count: 1 }] });
  expect(pipeToMicplan(request, 'plan', '-').stdout).toMatch(/Lav 1 +500\.000/);
  expect(pipeToMicplan(request.padEnd(1_000_001), 'plan', '-').stderr).toMatch(/Standard input is too large/);
  const scan = Array.from({ length: 241 }, (_, index) => `${470 + index / 5},${-100 - (index % 3)}`).join(
    '\n',
  );
  expect(pipeToMicplan(scan, 'scan', '-', '--json').json().points).toBe(241);
});

test('says in plain words why a file can’t be read', () => {
  expect(micplan('check', 'nowhere.txt')).toMatchObject({
    status: 1,
    stderr: 'micplan: There is no file at nowhere.txt.\n',
  });
  expect(micplan('plan', listPath('')).stderr).toMatch(/is a folder/);
  expect(micplan('scan', 'x'.repeat(300)).stderr).toMatch(/can't be read: name too long\./);
});
