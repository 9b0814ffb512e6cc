import { gearFromSpec, loadCatalogue } from '@/core/gear/catalogue';
import { otherModesOf, profileOf } from '@/core/gear/profiles';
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

test('every published spacing of a series is its default or one of its modes', async () => {
  const catalogue = await loadCatalogue(realData);
  const rows = readCsv(referencePath('facts/gear-spacing.csv')).filter(
    (row) => row.min_spacing_khz !== '' && row.series !== 'Any analogue',
  );
  expect(rows.length).toBeGreaterThan(25);
  for (const row of rows) {
    const band = catalogue.find(({ maker, series }) => maker === row.maker && series === row.series)!;
    const [item] = gearFromSpec(catalogue, band.id);
    const found = otherModesOf(item).find(({ mode }) => mode === row.mode) ?? profileOf(item);
    expect(found.origin).not.toBe('ours');
    expect(found.profile.spacingKhz).toBe(Number(row.min_spacing_khz));
    expect(found.note.includes('unconfirmed')).toBe(row.confidence === 'recalled');
  }
});
