export { AddStops } from './adding/AddStops';
export { Overview } from './overview/Overview';
