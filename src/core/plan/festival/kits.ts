// The gear that an act brings. It is the show's own, and never joins the user's Gear.
import { groupsOf } from '../../base/lists';
import type { GearItem } from '../../gear/gearItem';
import { unitsOf } from '../../gear/units';
import type { At } from '../today';

export interface Kit {
  item: GearItem;
  /** By the unit's number. */
  arrivesKhz: Record<number, number | undefined>;
}

/** Gear that also serves somebody else is on loan, and not among them. */
export function kitsOf({ show, today }: Pick<At, 'show' | 'today'>, actId: string): Kit[] {
  return groupsOf(show.units, ({ gearId }) => gearId).flatMap((members) => {
    const [{ gearId }] = members;
    const own = show.ownGear.find(({ id }) => id === gearId);
    if (!own || members.some((unit) => unit.actId !== actId) || today.gear.some(({ id }) => id === gearId))
      return [];
    const units = unitsOf(own).filter(({ number }) => members.some((member) => member.number === number));
    return {
      item: units.length === own.quantity ? own : { ...own, units, quantity: units.length },
      arrivesKhz: Object.fromEntries(
        members.map(({ number, arrivesKhz }) => [number, arrivesKhz ?? undefined]),
      ),
    };
  });
}

/** Whether an item is some act's own. Such gear is changed with its act. */
export function guestGearTest(whole: Pick<At, 'show' | 'today'>): (item: GearItem) => boolean {
  const kits = whole.show.acts.flatMap(({ id }) => kitsOf(whole, id));
  return ({ id }) => kits.some(({ item }) => item.id === id);
}

/** It came from a list that names no gear of the catalogue's, so its range is only the span of its frequencies. */
export function isBandUnknown({ catalogBlockId, block }: GearItem): boolean {
  return catalogBlockId === null && block.unconfirmed;
}
