// Version 1 kept a plan with each advisory, holding copies of its gear and of its other locations.
import * as z from 'zod';
import { groupsOf } from '../../../base/lists';
import { GEAR_DEFAULTS, gearItemSchema, unitNameSchema, type GearItem } from '../../../gear/gearItem';
import { unitName, unitsOf } from '../../../gear/units';
import { MAIN_ZONE, NO_CHOICES, unitIdOf, type Show, type Stop } from '../../../plan/show';
import { newShow, newStop, unitsFor } from '../../../plan/shows';
import { derivedId, withGearIds } from '../ids';

const FAR_ZONE = 'Far away';
const ON_AIR = { zone: MAIN_ZONE, actId: null };

export const upgradedGearSchema = z
  .looseObject({ createdAt: z.string() })
  .transform((item): unknown => ({ ...GEAR_DEFAULTS, ...item, editedAt: item.createdAt }))
  .pipe(gearItemSchema);

const frequencyKhz = z.int().positive();
const tuningSchema = z.object({ frequencyKhz });

/** Only the facts: the verdicts that stood beside them are now worked out afresh. */
export const planSchema = z
  .object({
    createdAt: z.iso.datetime(),
    seed: z.int(),
    insideContours: z.boolean(),
    gear: z.array(upgradedGearSchema),
    units: z.array(
      z.object({
        id: z.string(),
        gearId: z.string(),
        name: unitNameSchema,
        tuning: tuningSchema.nullable(),
        locked: z.boolean(),
      }),
    ),
    spares: z.array(z.object({ gearId: z.string(), tuning: tuningSchema })),
    others: z.array(z.object({ name: z.string().optional(), frequencyKhz, distant: z.boolean() })),
    badKhz: z.array(frequencyKhz),
    otherSites: z.array(z.object({ advisoryId: z.string(), name: z.string() })),
  })
  .refine(({ gear, units, spares }) =>
    [...units, ...spares].every(({ gearId }) => gear.some(({ id }) => id === gearId)),
  );
type Plan = z.infer<typeof planSchema>;

export interface PlannedVenue {
  id: string;
  name: string;
  plan: Plan;
}

/** The plan's copy of an item, with its units' names. It follows today's spacing, so the review flags what now clashes. */
function asPlanned(item: GearItem, plan: Plan): GearItem {
  const planned = plan.units.filter(({ gearId }) => gearId === item.id);
  const units = unitsOf(item).map((unit) => {
    const name = planned.find(({ id }) => id === unitIdOf({ gearId: item.id, ...unit }))?.name ?? null;
    return name === unitName(item, unit) ? unit : { ...unit, name };
  });
  return { ...item, units };
}

/** Whether a plan would show the same if it pointed at the user's item. It may use fewer of the units. */
function agrees(copy: GearItem, item: GearItem): boolean {
  const essence = ({ catalogBlockId, block, nickname, kind, usCompliant, profile }: GearItem): string =>
    JSON.stringify([catalogBlockId, block, nickname, kind, usCompliant, profile]);
  return (
    essence(copy) === essence(item) &&
    copy.quantity <= item.quantity &&
    item.units.slice(0, copy.quantity).every(({ name }, index) => name === copy.units[index].name)
  );
}

/** The plan held at every one of its locations, so each stop gets all of it. */
function stopsOf({ id, name, plan }: PlannedVenue): Stop[] {
  const sparesByItem = groupsOf(plan.spares, ({ gearId }) => gearId);
  const facts: Partial<Stop> = {
    choices: { ...NO_CHOICES, insideContours: plan.insideContours },
    frequenciesKhz: Object.fromEntries(
      plan.units.flatMap((unit) => (unit.tuning ? [[unit.id, unit.tuning.frequencyKhz]] : [])),
    ),
    lockedIds: plan.units.flatMap((unit) => (unit.locked ? unit.id : [])),
    spares: sparesByItem.flatMap((spares) =>
      spares.map(({ gearId, tuning }, index) => ({
        ...ON_AIR,
        gearId,
        number: index + 1,
        unitId: null,
        ...tuning,
      })),
    ),
    spareCounts: Object.fromEntries(sparesByItem.map((spares) => [spares[0].gearId, spares.length])),
    badKhz: plan.badKhz,
    others: plan.others.map((other) => ({
      zone: other.distant ? FAR_ZONE : MAIN_ZONE,
      actId: null,
      profile: null,
      backup: false,
      name: other.name ?? null,
      frequencyKhz: other.frequencyKhz,
    })),
  };
  const sites = groupsOf([{ advisoryId: id, name }, ...plan.otherSites], ({ advisoryId }) => advisoryId);
  return sites.map(([site]) => ({ ...stopAt(site.advisoryId, site.name), ...facts }));
}

const stopAt = (venueId: string, label: string): Stop =>
  newStop(derivedId(venueId, 'stop'), { venueId, label, country: 'US' });

/** The show that a venue's plan becomes, before it has any units. */
export function emptyShowAt({ id, name }: Omit<PlannedVenue, 'plan'>, createdAt: string): Show {
  return newShow({ id: derivedId(id, 'show'), createdAt, stops: [stopAt(id, name)], gear: [] });
}

function showOf(venue: PlannedVenue, copies: GearItem[], ownGear: GearItem[]): Show {
  const { createdAt, seed, others } = venue.plan;
  const show: Show = {
    ...emptyShowAt(venue, createdAt),
    seed,
    ownGear,
    units: unitsFor(copies, ON_AIR),
    stops: stopsOf(venue),
    zones: others.some(({ distant }) => distant) ? [MAIN_ZONE, FAR_ZONE] : [MAIN_ZONE],
  };
  return withGearIds(show, (id) => (ownGear.some((own) => own.id === id) ? derivedId(id, show.id) : id));
}

/**
 * Unit names move to the user's gear, the latest plan's first. A plan that contradicts what is there by its turn
 * keeps the item as its own. The order in which the venues are given makes no difference.
 */
export function upgradePlans(
  items: readonly GearItem[],
  venues: readonly PlannedVenue[],
): { gear: GearItem[]; shows: Show[] } {
  const gear = new Map(items.map((item) => [item.id, item]));
  const age = ({ id, plan }: PlannedVenue): string => `${plan.createdAt} ${id}`;
  const shows = [...venues]
    .sort((a, b) => (age(a) < age(b) ? 1 : -1))
    .map((venue) => {
      const copies = venue.plan.gear.map((item) => asPlanned(item, venue.plan));
      const ownGear: GearItem[] = [];
      for (const copy of copies) {
        const item = gear.get(copy.id);
        if (!item || !agrees(copy, item)) ownGear.push(copy);
        else if (copy.units.length > item.units.length) gear.set(item.id, { ...item, units: copy.units });
      }
      return showOf(venue, copies, ownGear);
    });
  return { gear: [...gear.values()], shows };
}
