// Distance to the contour that microphones must stay outside (47 CFR 15.236(e) and 74.802(b)).
const CONTOUR_DBU = 41;
const MIN_HAAT_M = 30;
const MAX_HAAT_M = 1600;

// The FCC drew its curves in miles and feet.
const DISTANCES_KM = [1, 2, 3, 4, 5, 10, 20, 30, 40, 50, 60, 70, 80, 90, 100, 110, 120, 130].map(
  (miles) => miles * 1.609344,
);
const HEIGHTS_M = [100, 200, 400, 600, 800, 1000, 1250, 1500, 1750, 2000, 3000, 4000, 5000].map(
  (feet) => feet * 0.3048,
);

/** UHF field for 1 kW, by distance and then height: 2 × F(50,50) − F(50,10), from the curves of 47 CFR 73.699. */
const F50_90_DBU = [
  [92, 97.9, 100.7, 101.5, 101.9, 102, 102.1, 102.2, 102.3, 102.4, 102.5, 102.5, 102.5],
  [80, 86, 91, 93, 94.1, 94.8, 95.2, 95.6, 95.9, 96, 96.3, 96.5, 96.5],
  [72.9, 79, 84.7, 87.4, 89, 90, 90.8, 91.3, 91.8, 92, 92.5, 92.8, 93],
  [67.9, 74, 80, 83.3, 85.1, 86.3, 87.3, 88, 88.6, 88.9, 89.6, 90, 90.3],
  [63.8, 70, 76, 79.5, 81.5, 82.9, 84.1, 85, 85.8, 86.2, 87.3, 87.9, 88.1],
  [51.6, 57.7, 63.3, 67.2, 69.5, 71.7, 73.5, 75.2, 76.6, 77, 79.7, 80.3, 80.7],
  [36.4, 43.7, 50, 53.2, 55.9, 57.9, 59.7, 61.3, 62.8, 63.8, 67.1, 68.8, 69.6],
  [20, 29, 36.2, 39.7, 42.6, 45.2, 48.1, 49.7, 51.5, 52.4, 55.9, 58.6, 60.5],
  [5.3, 13.3, 21.1, 25.4, 29, 32.2, 35.5, 38.3, 39.9, 41.4, 45.2, 48.1, 50],
  [-1, 3.7, 8.4, 12, 15.5, 19.9, 24.6, 27.4, 29.6, 31.5, 35.7, 39.4, 41],
  [-3.6, -1.8, 1.2, 4.5, 7.8, 11.4, 14.9, 17.6, 20.7, 23, 27.7, 31.2, 34],
  [-6.8, -5.2, -2.9, -1, 1.2, 4.2, 7.6, 10.4, 12.9, 14.9, 20.4, 23.9, 27.1],
  [-9.4, -8.3, -5.9, -4.4, -2.6, -0.6, 2, 3.8, 5.8, 7.9, 13.2, 17.3, 20.9],
  [-11.6, -10.9, -9.1, -8, -6.2, -4.6, -2.7, -1.2, 0.6, 2.2, 7.6, 11.8, 14.7],
  [-14, -13, -11.8, -10.7, -9.1, -8.3, -6.8, -5.1, -4, -3, 1.7, 6.3, 9.8],
  [-15.6, -14.7, -13.5, -12.6, -11.4, -10.5, -9.4, -8.1, -6.9, -5.9, -1.9, 1.8, 4.7],
  [-16.6, -16.4, -15.3, -14.2, -13.4, -12.8, -11.9, -10.8, -9.7, -8.7, -5.3, -2.1, 0.4],
  [-18.4, -17.7, -16.9, -16.4, -15.8, -15, -14.3, -13.8, -12.8, -11.9, -8.8, -5.6, -3.7],
];

/** Reads `ys` at `x` on straight lines between the points, carrying on past both ends. `xs` rises. */
function interpolate(xs: readonly number[], ys: readonly number[], x: number): number {
  const upper = Math.min(Math.max(xs.filter((known) => known < x).length, 1), xs.length - 1);
  const share = (x - xs[upper - 1]) / (xs[upper] - xs[upper - 1]);
  return ys[upper - 1] + share * (ys[upper] - ys[upper - 1]);
}

/** The radius of a UHF station's 41 dBu contour, taking its power and height as equal in every direction. */
export function contourRadiusKm(erpKw: number, haatM: number): number {
  const logHeights = HEIGHTS_M.map(Math.log);
  const logHaat = Math.log(Math.min(Math.max(haatM, MIN_HAAT_M), MAX_HAAT_M));
  const erpNeededDbk = F50_90_DBU.map((fields) => CONTOUR_DBU - interpolate(logHeights, fields, logHaat));
  return Math.exp(interpolate(erpNeededDbk, DISTANCES_KM.map(Math.log), 10 * Math.log10(erpKw)));
}
