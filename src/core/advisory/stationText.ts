// One wording of a transmitter's figures, so that a map marker always agrees with its channel's row.
import { formatBearing, formatDistance, formatPower, type Units } from '../base/format';
import type { Estimate, PublicSafetyUser, Station } from './advisory';
import { isInsideContour } from './rating';
import { estimatedLevel } from './reasons';

function inBothUnits(lengthKm: number, units: Units): string {
  return `${formatDistance(lengthKm, units)} (${formatDistance(lengthKm, units === 'km' ? 'mi' : 'km')})`;
}

export function stationTitle({ callsign, sharedWith, status, unconfirmed }: Station): string {
  const marks = [status === 'cp' && 'permit', unconfirmed && 'unconfirmed'].filter(Boolean);
  return [callsign, ...sharedWith].join(' / ') + (marks.length > 0 ? ` (${marks.join(', ')})` : '');
}

export function stationFigures(station: Station, estimate: Estimate, units: Units): string {
  return [
    inBothUnits(station.distanceKm, units),
    formatBearing(station.bearingDeg),
    `${formatPower(station.erpKw)} ERP`,
    estimatedLevel(station.levelsDbm[estimate], estimate),
    ...(isInsideContour(station) ? ['probably inside its service area'] : []),
  ].join(' · ');
}

export function describePublicSafety(
  { distanceKm, bearingDeg, radiusKm }: PublicSafetyUser,
  units: Units,
): string {
  const centre = `${formatDistance(distanceKm, units)} ${formatBearing(bearingDeg)}`;
  return `Police, fire and business radio within about ${formatDistance(radiusKm, units)} of a centre ${centre} from here.`;
}
