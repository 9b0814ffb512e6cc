import { readFileSync } from 'node:fs';
import { withGearProfiles } from '@/core/exchange/lists/gearProfiles';
import { inventoryOf } from '@/core/exchange/lists/inventory';
import { readFrequencyFile } from '@/core/exchange/lists/readFrequencyFile';
import { loadCatalogue } from '@/core/gear/catalogue';
import { findConflicts } from '@/core/solver/conflicts';
import { realData, referencePath } from '../support/data';
import { linesOf } from '../support/lists';

const read = (name) => readFrequencyFile(readFileSync(referencePath(`exchange/${name}`)), name);
const WORKBENCH_GEAR = ['20 Axient Digital G56 mic', '20 Axient Digital PSM G57 iem', '4 ew IEM G4 GB iem'];
const WSM_GEAR = ['1 2000 Aw iem', '2 custom EM 3731/3732 mic', '4 EW-DX Q1-9 mic', '4 ew IEM G4 A iem'];

test.each([
  ['workbench7.shw', 61, WORKBENCH_GEAR],
  ['workbench7-zones.cws', 247, WORKBENCH_GEAR],
  ['workbench7-report.csv', 247, WORKBENCH_GEAR],
  ['wsm.wsm', 1, WSM_GEAR],
  ['wsm-report.html', 0, WSM_GEAR],
])('%s gives its gear and %i backups', async (name, backups, gear) => {
  const { entries, warnings } = await read(name);
  const groups = inventoryOf(entries, await loadCatalogue(realData));
  expect(
    groups
      .map(({ units, block, label, kind }) => `${units.length} ${block ? '' : 'custom '}${label} ${kind}`)
      .sort(),
  ).toEqual(gear);
  expect([entries.filter(({ backup }) => backup).length, warnings]).toEqual([backups, []]);
});

test('each report agrees with the file that it was made from', async () => {
  const [workspace, report] = [await read('workbench7-zones.cws'), await read('workbench7-report.csv')];
  expect(linesOf(report).sort()).toEqual(linesOf(workspace).sort());
  const sizeOf = (name) => report.entries.filter(({ zone }) => zone === name).length;
  expect([...['Default', 'Zone 1', 'Zone 2'].map(sizeOf), report.passedOver.length]).toEqual([
    87, 103, 101, 116,
  ]);
  const units = async (name) =>
    (await read(name)).entries
      .flatMap((entry) => (entry.backup ? [] : `${entry.name} ${entry.frequencyKhz}`))
      .sort();
  expect(await units('wsm-report.html')).toEqual(await units('wsm.wsm'));
});

// Workbench also applies two kinds of filter that we don't, and these files tell it that the ew IEMs make no products.
test.each(['workbench7.shw', 'workbench7-zones.cws', 'workbench7-report.csv'])(
  'in %s, nothing is too close, and no product of Shure gear hits a tracking filter',
  async (name) => {
    const carriers = withGearProfiles(await read(name), await loadCatalogue(realData));
    const unexplained = findConflicts(carriers).conflicts.filter(
      ({ kind, victimIndex, sourceIndexes }) =>
        kind === 'spacing' ||
        (carriers[victimIndex].gear.series === 'AD' &&
          sourceIndexes.every((index) => carriers[index].gear.series !== 'EW IEM G4')),
    );
    expect(unexplained).toEqual([]);
  },
);
