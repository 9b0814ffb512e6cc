import { crc32 } from '@exodus/bytes/crc.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { Show, Stop } from '../../plan/show';

export const DIGEST_LENGTH = 8;

/** Enough to notice damage, and to tell apart the few versions of one record. It is no guard against forgery. */
export function checksumOf(bytes: Uint8Array): string {
  return crc32(bytes).toString(16).padStart(DIGEST_LENGTH, '0');
}

function inKeyOrder(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(inKeyOrder);
  const keys = Object.keys(value).sort();
  return [keys, keys.map((key) => inKeyOrder((value as Record<string, unknown>)[key]))];
}

export const digestOf = (value: unknown): string =>
  checksumOf(utf8fromStringLoose(JSON.stringify(inKeyOrder(value))));

/** An id for something made from a record, the same on every device. A UUID stays one, and keeps most of its randomness. */
export function derivedId(id: string, purpose: string): string {
  return digestOf([id, purpose]) + id.slice(DIGEST_LENGTH);
}

/** The same show with other ids for its gear, and so for its units. */
export function withGearIds(show: Show, idFor: (gearId: string) => string): Show {
  const unitIdFor = (unitId: string): string => {
    const colon = unitId.lastIndexOf(':');
    return idFor(unitId.slice(0, colon)) + unitId.slice(colon);
  };
  const byUnit = <Value>(
    values: Record<string, Value>,
    change = (value: Value): Value => value,
  ): Record<string, Value> =>
    Object.fromEntries(Object.entries(values).map(([unitId, value]) => [unitIdFor(unitId), change(value)]));
  const planOf = ({ choices, frequenciesKhz, spares }: Stop['trials'][number]): Stop['trials'][number] => ({
    choices: {
      ...choices,
      tightGearIds: choices.tightGearIds.map(idFor),
      standIns: byUnit(choices.standIns, idFor),
    },
    frequenciesKhz: byUnit(frequenciesKhz),
    spares: spares.map((spare) => ({
      ...spare,
      gearId: idFor(spare.gearId),
      unitId: spare.unitId && unitIdFor(spare.unitId),
    })),
  });
  return {
    ...show,
    ownGear: show.ownGear.map((item) => ({ ...item, id: idFor(item.id) })),
    units: show.units.map((unit) => ({ ...unit, gearId: idFor(unit.gearId) })),
    stops: show.stops.map((stop) => ({
      ...stop,
      ...planOf(stop),
      lockedIds: stop.lockedIds.map(unitIdFor).sort(),
      dialledKhz: byUnit(stop.dialledKhz),
      spareCounts: Object.fromEntries(
        Object.entries(stop.spareCounts).map(([id, count]) => [idFor(id), count]),
      ),
      trials: stop.trials.map(planOf),
    })),
  };
}
