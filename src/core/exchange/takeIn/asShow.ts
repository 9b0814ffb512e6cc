import { recordNameSchema, type Venue } from '../../advisory/venue';
import { unusedNickname } from '../../gear/catalogue';
import { MAIN_ZONE, unitIdOf, type Show } from '../../plan/show';
import { newShow, newStop, placeOfStop, withUnits } from '../../plan/shows';
import { stopOf, type At } from '../../plan/today';
import type { FrequencyFile } from '../lists/frequencyFile';
import type { GearFound, Identity } from './asGear';
import { asOthers, ourZonesOf } from './asOthers';
import { apartAs, zoneOf } from './zones';

/** The user's own show, with every unit where the file has it. What is wrong with that is for the review to say. */
export function asShow(
  file: FrequencyFile,
  gear: readonly GearFound[],
  venue: Venue,
  newIdentity: () => Identity,
): Show {
  const zones = gear.flatMap(({ group }) => group.units.map(zoneOf));
  const names = new Map(zones.map((zone) => [zone, zone || unusedNickname(MAIN_ZONE, zones)]));
  const units = gear.flatMap(({ item, group, numbers }) =>
    group.units.map((unit, index) => ({
      gearId: item.id,
      number: numbers[index],
      zone: names.get(zoneOf(unit)) ?? MAIN_ZONE,
      actId: null,
      arrivesKhz: unit.frequencyKhz,
    })),
  );
  const stop = {
    ...newStop(newIdentity().id, placeOfStop(venue)),
    asArrived: true,
    frequenciesKhz: Object.fromEntries(units.map((unit) => [unitIdOf(unit), unit.arrivesKhz])),
  };
  return {
    ...withUnits({ ...newShow({ ...newIdentity(), stops: [], gear: [] }), stops: [stop] }, units),
    name: recordNameSchema.safeParse(file.title).data ?? null,
    zones: [...names.values()],
    apart: apartAs(file, names),
  };
}

/** A show opened over a plan of the same venue keeps its bad marks, and its other crews but for those in the file. */
export function withWhatWasKnown(fresh: Show, file: FrequencyFile, over: Pick<At, 'show' | 'stopId'>): Show {
  const [[stop], known] = [fresh.stops, stopOf(over)];
  if (known.venueId !== stop.venueId) return fresh;
  const strangers = known.others
    .map((other) => ({ ...other, name: other.name ?? undefined, profile: other.profile ?? undefined }))
    .filter(
      (other) =>
        !file.entries.some((own) => own.frequencyKhz === other.frequencyKhz && own.name === other.name),
    );
  const sharing = { theirs: ourZonesOf(over.show)[0], ours: ourZonesOf(fresh)[0] };
  const { show, others } = asOthers(fresh, over.show, strangers, sharing);
  return { ...show, stops: [{ ...stop, others, badKhz: known.badKhz }] };
}
