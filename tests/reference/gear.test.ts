import { gearFromSpec, loadCatalogue } from '@/core/gear/catalogue';
import { profileOf, tightProfileOf } from '@/core/gear/profiles';
import { readCsv, realData, referencePath } from '../support/data';

test('the catalogue holds every reference band, with its ranges and its confidence', async () => {
  const bands = (await loadCatalogue(realData)).map((band) => [
    band.id,
    band.rangesKhz.map(([low, high]) => `${low / 1000}-${high / 1000}`).join(';'),
    band.extent,
    band.kind,
    String(band.stepKhz ?? ''),
    band.unconfirmed ? 'recalled' : 'sourced',
  ]);
  const rows = readCsv(referencePath('facts/gear-bands.csv'));
  expect(bands).toEqual(rows.map((r) => [r.id, r.ranges_mhz, r.extent, r.kind, r.step_khz, r.confidence]));
});

async function itemsOf(maker: string, series: string) {
  const catalogue = await loadCatalogue(realData);
  const bands = catalogue.filter((band) => band.maker === maker && band.series === series);
  return gearFromSpec(catalogue, bands.map((band) => band.id).join());
}

const workbenchRows = () => readCsv(referencePath('facts/workbench-profiles.csv'));

test('every Workbench profile reaches every band of its series', async () => {
  expect(workbenchRows()).toHaveLength(16);
  for (const row of workbenchRows()) {
    for (const band of await itemsOf(row.maker, row.series.replace(/ \(.*/, ''))) {
      const item = row.series.endsWith('(IEMs)') ? { ...band, kind: 'iem' as const } : band;
      expect((row.level === 'Standard' ? profileOf : tightProfileOf)(item)?.profile).toEqual({
        spacingKhz: Number(row.spacing_khz),
        im3TwoKhz: Number(row.im3_2tx_khz),
        im3ThreeKhz: Number(row.im3_3tx_khz),
        im5TwoKhz: Number(row.im5_2tx_khz),
        im7TwoKhz: Number(row.im7_2tx_khz),
        im9TwoKhz: Number(row.im9_2tx_khz),
        filterKhz: row.filter_kind === 'tracking' ? Number(row.filter_khz) : undefined,
      });
    }
  }
});

test('every other published spacing is a series’ standard, its tight one, or in its note', async () => {
  const replaced = workbenchRows().map((row) => row.series + row.mode);
  const rows = readCsv(referencePath('facts/gear-spacing.csv')).filter(
    (row) =>
      row.min_spacing_khz !== '' &&
      row.series !== 'Any analogue' &&
      !replaced.includes(row.series + row.mode),
  );
  expect(rows.length).toBeGreaterThan(20);
  for (const row of rows) {
    const [item] = await itemsOf(row.maker, row.series);
    const tight = tightProfileOf(item);
    const found = tight?.mode === row.mode ? { ...tight, note: tight.cost } : profileOf(item);
    if (found.note.includes(`${row.mode} needs ${row.min_spacing_khz} kHz`)) continue;
    expect(found.profile.spacingKhz).toBe(Number(row.min_spacing_khz));
    expect(found.note.includes('unconfirmed')).toBe(row.confidence === 'recalled');
  }
});
