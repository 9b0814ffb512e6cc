import { advisoryAt, rowOf, view } from '../support/advisories';
import { readCsv, referencePath } from '../support/data';

const pointOf = ({ lat, lon }) => ({ lat: Number(lat), lon: Number(lon) });
const VIEWPOINTS = [{ model: 'worstCase' }, { model: 'terrain' }, { model: 'terrain', indoors: true }];

test('no channel on which TV was received is Recommended or called likely clear', async () => {
  const seen = readCsv(referencePath('scans/measured-channels.csv')).filter(
    (row) => row.seen === 'yes' && row.lat,
  );
  expect(seen).toHaveLength(53);
  for (const reading of seen) {
    const advisory = await advisoryAt(pointOf(reading));
    for (const viewpoint of VIEWPOINTS) {
      const outlook = view(advisory, viewpoint);
      const channel = Number(reading.channel);
      expect(rowOf(outlook, channel).rating).not.toBe('Recommended');
      expect(outlook.ranked.find((best) => best.channel === channel)?.verdict ?? '').not.toMatch(
        /likely clear/i,
      );
    }
  }
});

test('in the 300 largest cities, Terrain leaves at most 90 all Avoid, and ranks channels in every one', async () => {
  const allAvoid = { worstCase: 0, terrain: 0 };
  const full = [];
  for (const city of readCsv(referencePath('facts/cities-300.csv'))) {
    const advisory = await advisoryAt(pointOf(city));
    for (const model of ['worstCase', 'terrain']) {
      if (
        view(advisory, { model })
          .rows.slice(0, 23)
          .every((row) => row.rating === 'Avoid')
      )
        allAvoid[model] += 1;
    }
    const { ranked } = view(advisory);
    expect(ranked.length).toBeGreaterThanOrEqual(3);
    if (ranked[0].grade !== 'inside') continue;
    expect(ranked[0].verdict).toMatch(/^Quietest here, but probably inside .+’s service area$/);
    full.push(city.name);
  }
  process.stdout.write(
    `All Avoid: ${JSON.stringify(allAvoid)}. No channel outside the contours: ${full.length}.\n`,
  );
  expect(allAvoid.terrain).toBeLessThanOrEqual(90);
  expect(full).toEqual(expect.arrayContaining(['Phoenix', 'Denver']));
});
