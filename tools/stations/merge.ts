import { distanceKm } from '@/core/base/geo';
import { rowSchema, type Row } from './table';

/** Filings on one channel that lie this close are one transmitter: two could not both work there. */
const SAME_SITE_KM = 0.2;
const KINDS_BEST_KNOWN_FIRST = rowSchema.shape.kind.options;

export type MergedRow = Row & { sharedWith: string[] };

/** Licences first, then the strongest, then the best known. The table does not say which is the host. */
function leaderFirst(a: Row, b: Row): number {
  return (
    Number(a.status === 'cp') - Number(b.status === 'cp') ||
    b.erpKw - a.erpKw ||
    KINDS_BEST_KNOWN_FIRST.indexOf(a.kind) - KINDS_BEST_KNOWN_FIRST.indexOf(b.kind) ||
    Number(a.facility) - Number(b.facility) ||
    a.lat - b.lat ||
    a.lon - b.lon
  );
}

function higher(a: number | null, b: number | null): number | null {
  return a === null || b === null ? (a ?? b) : Math.max(a, b);
}

function addsNothing(permit: Row, licence: Row): boolean {
  return (
    permit.erpKw <= licence.erpKw &&
    higher(permit.haatM, licence.haatM) === licence.haatM &&
    higher(permit.antennaM, licence.antennaM) === licence.antennaM
  );
}

/**
 * One row for each transmitter, with the greatest power and height filed for it. A permit at a licensed
 * transmitter is dropped unless it is stronger or higher, and then stays apart: it is not on the air yet.
 */
export function mergeShared(rows: readonly Row[]): MergedRow[] {
  const byChannel = new Map<number, MergedRow[]>();
  for (const row of [...rows].sort(leaderFirst)) {
    const merged = byChannel.get(row.channel) ?? [];
    byChannel.set(row.channel, merged);
    const atSite = merged.filter((other) => distanceKm(row, other) <= SAME_SITE_KM);
    if (atSite.some((other) => other.status !== row.status && addsNothing(row, other))) continue;
    const leader = atSite.find((other) => other.status === row.status);
    if (leader) {
      leader.haatM = higher(leader.haatM, row.haatM);
      leader.antennaM = higher(leader.antennaM, row.antennaM);
      if (![leader.callsign, ...leader.sharedWith].includes(row.callsign))
        leader.sharedWith.push(row.callsign);
    } else {
      merged.push({ ...row, sharedWith: [] });
    }
  }
  return [...byChannel.values()].flat();
}
