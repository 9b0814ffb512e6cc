import { pathGeometry } from '@/core/propagation/pathGeometry';
import { pathLossDb } from '@/core/propagation/pathLoss';
import { contourRadiusKm } from '../../tools/stations/contour';
import { readCsv, referencePath } from '../support/data';

const read = (name) => readCsv(referencePath(`propagation/${name}.csv`));

test('the path loss matches all 803 vectors of ITU-R P.1812 to 0.001 dB', () => {
  const profiles = new Map(read('profiles').map((profile) => [profile.profile_id, profile]));
  const vectors = [...read('bullington_vectors'), ...read('bullington_itu_cases')];
  const misses = vectors.filter((vector) => {
    const profile = profiles.get(vector.profile_id);
    const groundM = profile.elevations_m.split(' ').map(Number);
    const geometry = pathGeometry({
      lengthKm: (profile.intervals * profile.step_m) / 1000,
      groundM,
      antennaM: groundM[0] + Number(vector.h_tx_m),
      receiverM: groundM.at(-1) + Number(vector.h_rx_m),
    });
    const lossDb = pathLossDb(geometry, Number(vector.f_mhz), vector.n_0 && Number(vector.n_0));
    const errors = [lossDb - vector.loss_db, geometry.scatterAngleMrad - vector.theta_mrad];
    return !errors.every((error) => Math.abs(error) <= 0.001);
  });
  expect(vectors).toHaveLength(803);
  expect(misses).toEqual([]);
});

test("contours are within 2 km or 3 % of the FCC's program", () => {
  const vectors = read('fcc_contour_vectors');
  const misses = vectors.filter(({ erp_kw, haat_m, d41_f50_90_km: expectedKm }) => {
    const errorKm = contourRadiusKm(Number(erp_kw), Number(haat_m)) - expectedKm;
    return !(Math.abs(errorKm) <= Math.max(2, 0.03 * expectedKm));
  });
  expect(vectors.length).toBeGreaterThan(40);
  expect(misses).toEqual([]);
});
