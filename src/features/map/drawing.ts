// The heavy part of the map, which loads as one piece when a map is first shown.
export { loadBasemap } from '@/core/map/basemap';
export { MapCanvas } from './MapCanvas';
