// ETOPO gives the bed of the sea and of the Great Lakes, but radio travels over their surface.
type Basin = [name: string, south: number, north: number, west: number, east: number, floorM: number];

/** Boxes in which the lowest surface is not sea level. Their dry land lies above that floor. */
const BASINS: Basin[] = [
  ['Lake Superior', 46.4, 49.1, -92.3, -84.4, 183],
  ['Lake Michigan', 41.6, 46.2, -88.1, -84.7, 176],
  ['Lake Huron', 43, 46.4, -84.7, -80, 176],
  ['Lake Erie', 41.3, 42.9, -83.5, -78.8, 174],
  ['Lake Ontario', 43.1, 44.3, -79.9, -76, 75],
  ['Death Valley', 35.8, 36.9, -117.4, -116.5, -86],
  ['Salton Sink', 32.5, 33.9, -116.4, -115.2, -72],
];

/** The lowest that the surface can be at a point: sea level, but for the basins above. */
export function floorM(lat: number, lon: number): number {
  const basin = BASINS.find((box) => lat >= box[1] && lat <= box[2] && lon >= box[3] && lon <= box[4]);
  return basin?.[5] ?? 0;
}
