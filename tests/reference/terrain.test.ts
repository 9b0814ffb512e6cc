import { groundAtM, loadTerrain } from '@/core/terrain/terrain';
import { readCsv, realData, referencePath } from '../support/data';

test.each(readCsv(referencePath('terrain/srtm30/checkpoints.csv')))(
  'the ground at $place',
  async (checkpoint) => {
    const point = { lat: Number(checkpoint.lat), lon: Number(checkpoint.lon) };
    for (const radiusKm of [0, 160]) {
      const terrain = await loadTerrain(realData, point, radiusKm);
      expect(Math.abs(groundAtM(terrain, point) - checkpoint.bilinear_m)).toBeLessThan(0.01);
    }
  },
);
