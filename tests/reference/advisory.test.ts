import { rowOf, venueAt, view } from '../support/advisories';
import { readCsv, referencePath } from '../support/data';

const pointOf = ({ lat, lon }) => ({ lat: Number(lat), lon: Number(lon) });
const VIEWPOINTS = [
  { model: 'worstCase' },
  { model: 'terrain' },
  { model: 'terrain', surroundings: 'indoors' },
];

test('no channel on which TV was received is Recommended or given full reach in the open', async () => {
  const seen = readCsv(referencePath('scans/measured-channels.csv')).filter(
    (row) => row.seen === 'yes' && row.lat,
  );
  expect(seen).toHaveLength(53);
  for (const reading of seen) {
    const venue = await venueAt(pointOf(reading));
    for (const { model, surroundings = 'open' } of VIEWPOINTS) {
      const outlook = view({ ...venue, surroundings }, { model });
      const channel = Number(reading.channel);
      expect(rowOf(outlook, channel).rating).not.toBe('Recommended');
    }
    expect(rowOf(view(venue), Number(reading.channel)).reach).not.toBe('full');
  }
});

test('in the 300 largest cities, Terrain leaves at most 90 all Avoid, and ranks channels in every one', async () => {
  const allAvoid = { worstCase: 0, terrain: 0 };
  const full = [];
  for (const city of readCsv(referencePath('facts/cities-300.csv'))) {
    const venue = await venueAt(pointOf(city));
    for (const model of ['worstCase', 'terrain']) {
      if (
        view(venue, { model })
          .rows.slice(0, 23)
          .every((row) => row.rating === 'Avoid')
      )
        allAvoid[model] += 1;
    }
    const { best: ranked } = view(venue);
    expect(ranked.length).toBeGreaterThanOrEqual(3);
    if (ranked[0].permission !== 'inside') continue;
    expect(view(venue).answer.sentence).toBe('No TV channel is allowed here');
    full.push(city.name);
  }
  process.stdout.write(
    `All Avoid: ${JSON.stringify(allAvoid)}. No channel outside the contours: ${full.length}.\n`,
  );
  expect(allAvoid.terrain).toBeLessThanOrEqual(90);
  expect(full).toEqual(expect.arrayContaining(['Phoenix', 'Denver']));
});

test('in the 100 largest cities, shelter brings a channel of half reach to nearly all', async () => {
  const venues = await Promise.all(
    readCsv(referencePath('facts/cities-300.csv'))
      .slice(0, 100)
      .map((city) => venueAt(pointOf(city))),
  );
  const counts = ['open', 'street', 'indoors'].map(
    (surroundings) =>
      venues.filter((venue) =>
        view({ ...venue, surroundings }).best.some(({ reachShare }) => reachShare >= 0.35),
      ).length,
  );
  expect(counts).toEqual([49, 84, 98]);
});
